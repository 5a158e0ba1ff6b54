import { UserError } from '../common/errors';

export interface TextFile {
  readonly fileName: string;
  readonly text: string;
}

export interface Files {
  /** Opens the share sheet, or saves a download. Cancelling is not an error. */
  shareTextFile(file: TextFile, mimeType: string): Promise<void>;
  /** Lets the user pick a file and decodes it as UTF-8. Resolves with null on cancel. */
  openTextFile(maxByteCount: number): Promise<TextFile | null>;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new UserError(`The file is larger than ${maxByteCount / BYTES_PER_MEGABYTE} MB`);
  }
}
