// A stand-in for the part of expo-file-system that the recording storage uses, on Node's files.
import { closeSync, constants, existsSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The root, because the tests' database names are absolute paths. */
export const Paths = { document: '/' };

/** Without O_CREAT, because iOS opens only a file that exists. */
export const FileMode = { Append: constants.O_WRONLY | constants.O_APPEND };

export class File {
  private readonly path: string;

  constructor(...segments: string[]) {
    this.path = join(...segments);
  }

  get exists() {
    return existsSync(this.path);
  }

  text() {
    return readFile(this.path, 'utf8');
  }

  create() {
    writeFileSync(this.path, '', { flag: 'wx' });
  }

  open(mode: number) {
    const descriptor = openSync(this.path, mode);
    return {
      writeBytes: (bytes) => writeFileSync(descriptor, bytes),
      close: () => closeSync(descriptor),
    };
  }

  delete() {
    rmSync(this.path);
  }
}
