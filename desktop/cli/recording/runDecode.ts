import type { Readable } from 'node:stream';

import { describeError, UserError } from '../../../src/core/common/errors';
import { decodeAdvertisement } from '../../../src/core/frames/decodeAdvertisement';
import type { Frame } from '../../../src/core/frames/Frame';
import { parseHexText } from '../../../src/core/frames/parseHexText';
import type { CliContext } from '../CliContext';
import { writeOutput } from './writeOutput';

const MAX_LINE_LENGTH = 100_000;
const SINGLE_BYTE = /^(0x)?[0-9a-f]{2},?$/i;

/** Yields the non-blank lines of each chunk together, which saves a write call per line. */
async function* readLineBatches(stream: Readable): AsyncGenerator<string[]> {
  let pendingLine = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const lines = `${pendingLine}${chunk}`.split(/[\r\n]/);
    pendingLine = lines.pop() ?? '';
    yield lines.filter((line) => line.trim() !== '');
    if (pendingLine.length > MAX_LINE_LENGTH) {
      throw new UserError('A line is too long for a payload. Put each payload on its own line.');
    }
  }
  if (pendingLine.trim() !== '') yield [pendingLine];
}

/** Rejoins an unquoted "02 01 06 …", which the shell splits into one argument per byte. */
function getArgumentPayloads(args: readonly string[]): readonly string[] {
  return args.length > 2 && args.every((arg) => SINGLE_BYTE.test(arg)) ? [args.join(' ')] : args;
}

export async function runDecode(context: CliContext, args: readonly string[]): Promise<void> {
  let payloadCount = 0;
  let firstError: UserError | undefined;
  function decodePayload(text: string): Frame {
    payloadCount++;
    try {
      return decodeAdvertisement(parseHexText(text));
    } catch (error) {
      // The line is still printed, so that output lines stay aligned with the payloads.
      firstError ??= new UserError(`Payload ${payloadCount}`, { detail: describeError(error) });
      return { type: 'none', reason: describeError(error) };
    }
  }

  const batches = args.length > 0 ? [getArgumentPayloads(args)] : readLineBatches(context.stdin);
  for await (const payloads of batches) {
    const lines = payloads.map((text) => `${JSON.stringify(decodePayload(text))}\n`);
    await writeOutput(context.stdout, lines.join(''));
  }
  if (firstError) throw firstError;
}
