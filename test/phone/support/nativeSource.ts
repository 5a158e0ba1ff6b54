import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the concatenated text of the module's files that end in `extension`. */
export function readNativeSource(extension: '.swift' | '.kt') {
  const directory = extension === '.swift' ? 'modules/beacon/ios' : 'modules/beacon/android/src';
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

/** Returns the first capture group of every match. */
export function findAll(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
