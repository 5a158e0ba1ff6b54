import { accessSync, constants, statSync } from 'node:fs';
import { basename, delimiter, resolve } from 'node:path';

function isExecutableFile(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

/** Returns the absolute path of `command`, which is a path or a name to look up in PATH. */
export function findExecutable(
  command: string,
  environment: NodeJS.ProcessEnv = process.env,
): string | undefined {
  const directories =
    basename(command) === command
      ? (environment.PATH ?? '').split(delimiter).filter(Boolean)
      : ['.'];
  return directories.map((directory) => resolve(directory, command)).find(isExecutableFile);
}
