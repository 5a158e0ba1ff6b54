import { createWriteStream, statSync } from 'node:fs';
import { realpath, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { wrapError } from '../../../src/core/common/errors';
import { formatCount } from '../../../src/core/common/text';
import type { CliContext } from '../CliContext';
import { UsageError } from '../runProgram';
import { openRecording } from './openRecording';
import { encodePcapHeader, encodePcapRecord } from './pcap';

/** Writes through a temporary file, so that a failure leaves an existing `path` unchanged. */
async function replaceFile(path: string, chunks: AsyncIterable<Buffer>): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    await pipeline(chunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw wrapError(`Could not write ${path}`, error);
  }
}

/** Returns the path of the file to replace, with symbolic links resolved. */
async function resolveOutputPath(inputPath: string, outputPath: string): Promise<string> {
  const output = statSync(outputPath, { throwIfNoEntry: false });
  if (!output) return outputPath;
  const input = statSync(inputPath, { throwIfNoEntry: false });
  if (!output.isFile()) throw new UsageError(`error: ${outputPath} is not a regular file`);
  if (input?.dev === output.dev && input.ino === output.ino) {
    throw new UsageError('error: the capture would overwrite the recording');
  }
  // "convert *.csv" with two recordings passes the second one as `outputPath`.
  if (output.size > 0 && !outputPath.toLowerCase().endsWith('.pcap')) {
    throw new UsageError(`error: ${outputPath} exists and is not a .pcap file`);
  }
  return realpath(outputPath);
}

export async function runConvert(
  context: CliContext,
  inputPath: string,
  outputPath: string,
): Promise<void> {
  let packetCount = 0;
  async function* encodeCapture(): AsyncGenerator<Buffer> {
    yield encodePcapHeader();
    for await (const rows of openRecording(context, inputPath)) {
      packetCount += rows.length;
      yield Buffer.concat(rows.map(encodePcapRecord));
    }
  }

  await replaceFile(await resolveOutputPath(inputPath, outputPath), encodeCapture());
  context.stderr.write(`Wrote ${formatCount(packetCount, 'packet')} to ${outputPath}\n`);
}
