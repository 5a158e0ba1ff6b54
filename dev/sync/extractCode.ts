import { CODE_LENGTH } from '../../src/core/sync/protocol';

const CODE_PATTERN = new RegExp(`code is (\\d{${CODE_LENGTH}})`);

/** Returns the one-time code in the text of a message from the server. */
export function extractCode(mailText: string): string {
  const [, code] = CODE_PATTERN.exec(mailText) ?? [];
  if (!code) throw new Error(`mailText does not match ${CODE_PATTERN}`);
  return code;
}
