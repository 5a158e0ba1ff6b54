import { rename, writeFile } from 'node:fs/promises';

/** Atomically replaces `path` with a file that only its owner can read. */
export async function writePrivateFile(path: string, text: string): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await writeFile(temporaryPath, text, { mode: 0o600, flush: true });
  await rename(temporaryPath, path);
}
