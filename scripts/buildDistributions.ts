import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const PROJECT_DIRECTORY = join(__dirname, '..');
const NOBLE = '@stoprocent/noble';
/** What noble loads on macOS and Windows. It finds its binary by path, so it cannot be bundled. */
const NOBLE_PATHS = [
  ...['package.json', 'LICENSE', 'index.js', 'lib'].map((path) => `${NOBLE}/${path}`),
  ...['darwin-x64+arm64', 'win32-ia32', 'win32-x64'].map((name) => `${NOBLE}/prebuilds/${name}`),
  'debug',
  'ms',
  'node-gyp-build',
].map((path) => `node_modules/${path}`);

/** Gives an ES module the CommonJS variables that the bundled sources use. */
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

function copyProjectPath(path: string, destination: string): Promise<void> {
  return cp(join(PROJECT_DIRECTORY, path), destination, { recursive: true });
}

async function bundleProgram(
  entryPath: string,
  outputDirectory: string,
  fileName: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: join(outputDirectory, fileName),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: BANNER },
    external: [NOBLE],
    logLevel: 'warning',
  });
  await copyProjectPath('LICENSE', join(outputDirectory, 'LICENSE'));
}

/** Writes a directory that runs on Linux, macOS and Windows with only Node and a browser. */
export async function buildDesktop(outputDirectory: string, appDirectory: string): Promise<void> {
  await bundleProgram('desktop/bundleMain.ts', outputDirectory, 'beacon.mjs');
  await cp(appDirectory, join(outputDirectory, 'app'), { recursive: true });
  await copyProjectPath('desktop/radio/noble/helpers', join(outputDirectory, 'helpers'));
  await copyProjectPath('examples', join(outputDirectory, 'examples'));

  if (!existsSync(join(PROJECT_DIRECTORY, 'node_modules', NOBLE))) {
    process.stderr.write(`${NOBLE} is not installed, so this build has a radio on Linux only.\n`);
    return;
  }
  for (const path of NOBLE_PATHS) await copyProjectPath(path, join(outputDirectory, path));
}

export function buildServer(outputDirectory: string): Promise<void> {
  return bundleProgram('server/main.ts', outputDirectory, 'server.mjs');
}
