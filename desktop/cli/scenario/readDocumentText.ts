import { createReadStream } from 'node:fs';

import { wrapError } from '../../../src/core/common/errors';
import { assertFileSize } from '../../../src/core/system/Files';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../../src/core/transfer/jsonDocument';
import type { CliContext } from '../CliContext';

/** Reads `path`, or standard input for "-". It counts bytes as they arrive, since a pipe has no size. */
export async function readDocumentText(context: CliContext, path: string): Promise<string> {
  const stream = path === '-' ? context.stdin : createReadStream(path);
  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    for await (const chunk of stream) {
      byteCount += Buffer.byteLength(chunk);
      assertFileSize(byteCount, MAX_DOCUMENT_BYTE_COUNT);
      chunks.push(Buffer.from(chunk));
    }
  } catch (cause) {
    throw wrapError(`Could not read ${path}`, cause);
  }
  return Buffer.concat(chunks).toString('utf8');
}
