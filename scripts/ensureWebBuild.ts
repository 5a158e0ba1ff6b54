import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { exportApp } from './exportApp';
import { hashFiles } from './hashFiles';

const PROJECT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/web');
const HASH_PATH = `${OUTPUT_DIRECTORY}.hash`;
const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'index.tsx',
  'package-lock.json',
  'package.json',
  'public',
  'src',
];

/** Exports the production web build unless it is up to date, and returns its directory. */
export async function ensureWebBuild(): Promise<string> {
  const fileHash = hashFiles(INPUT_PATHS.map((path) => join(PROJECT_DIRECTORY, path)));
  // app.config.ts reads SOURCE_URL.
  const inputHash = `${fileHash} ${process.env.SOURCE_URL ?? ''}`;
  const isBuilt = existsSync(OUTPUT_DIRECTORY) && existsSync(HASH_PATH);
  if (isBuilt && (await readFile(HASH_PATH, 'utf8')) === inputHash) return OUTPUT_DIRECTORY;

  process.stderr.write('Building the app. This takes about a minute the first time.\n');
  await rm(HASH_PATH, { force: true });
  await exportApp({
    projectDirectory: PROJECT_DIRECTORY,
    platform: 'web',
    outputDirectory: OUTPUT_DIRECTORY,
  });
  await writeFile(HASH_PATH, inputHash);
  return OUTPUT_DIRECTORY;
}
