import { once } from 'node:events';
import type { Writable } from 'node:stream';

/** Resolves when `stream` can take more, so that a slow reader does not make the output accumulate. */
export async function writeOutput(stream: Writable, chunk: string | Uint8Array): Promise<void> {
  if (!stream.write(chunk)) await once(stream, 'drain');
}
