import { createReadStream } from 'node:fs';

import { wrapError } from '../../../src/core/common/errors';
import type { RecordedSighting } from '../../../src/core/recording/recordingFormat';
import { readRecording } from '../../../src/core/recording/RecordingReader';
import type { CliContext } from '../CliContext';

/** The rows of a chunk are alive together, and larger batches make the heap grow. */
const CHUNK_BYTE_COUNT = 16_384;

/** Streams the rows of the file at `path`, or of standard input if `path` is "-". */
export async function* openRecording(
  context: CliContext,
  path: string,
): AsyncGenerator<RecordedSighting[]> {
  const stream =
    path === '-' ? context.stdin : createReadStream(path, { highWaterMark: CHUNK_BYTE_COUNT });
  try {
    yield* readRecording(stream.setEncoding('utf8'));
  } catch (error) {
    throw wrapError(`Could not read ${path}`, error);
  }
}
