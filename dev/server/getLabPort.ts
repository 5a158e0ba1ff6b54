import { createIntegerSchema, fromIntegerText } from '../../src/core/beacon/fields';
import { UserError } from '../../src/core/common/errors';

const DEFAULT_PORT = '8081';
const MAX_PORT = 65_535;

export function getLabPort(): number {
  const text = process.env.PORT || DEFAULT_PORT;
  const { data: port } = fromIntegerText(createIntegerSchema(0, MAX_PORT)).safeParse(text);
  if (port === undefined) {
    throw new UserError(`PORT is "${text}". Set it to a number from 0 to ${MAX_PORT}.`);
  }
  return port;
}
