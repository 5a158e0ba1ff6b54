import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build, type BuildOptions } from 'esbuild';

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
const BANNER = `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

const BUNDLE_OPTIONS: BuildOptions = {
  absWorkingDir: PROJECT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  banner: { js: BANNER },
  logLevel: 'warning',
};

function copyProjectPath(path: string, destination: string): Promise<void> {
  return cp(join(PROJECT_DIRECTORY, path), destination, { recursive: true });
}

async function resetOutputDirectory(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await copyProjectPath('LICENSE', join(outputDirectory, 'LICENSE'));
}

/** Writes a directory that needs only Node, and a browser for the window. */
export async function buildDesktop(outputDirectory: string, appDirectory: string): Promise<void> {
  const libraryDirectory = join(outputDirectory, 'lib');
  await resetOutputDirectory(outputDirectory);
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: {
      main: 'desktop/bundleMain.ts',
      advertisementCleanupMain: 'desktop/radio/bluez/advertisementCleanupMain.ts',
    },
    outdir: libraryDirectory,
    // A command then parses only the code that it uses.
    splitting: true,
    external: [NOBLE],
  });
  await writeFile(
    join(outputDirectory, 'beacon.mjs'),
    "#!/usr/bin/env node\nimport './lib/main.js';\n",
    { mode: 0o755 },
  );
  await writeFile(join(libraryDirectory, 'package.json'), JSON.stringify({ type: 'module' }));
  await cp(appDirectory, join(libraryDirectory, 'app'), { recursive: true });
  await copyProjectPath('desktop/radio/noble/helpers', join(libraryDirectory, 'helpers'));
  await copyProjectPath('examples', join(outputDirectory, 'examples'));

  if (!existsSync(join(PROJECT_DIRECTORY, 'node_modules', NOBLE))) {
    process.stderr.write(`${NOBLE} is not installed, so this build has a radio on Linux only.\n`);
    return;
  }
  for (const path of NOBLE_PATHS) await copyProjectPath(path, join(outputDirectory, path));
}

export async function buildServer(outputDirectory: string): Promise<void> {
  await resetOutputDirectory(outputDirectory);
  const outfile = join(outputDirectory, 'server.mjs');
  await build({ ...BUNDLE_OPTIONS, entryPoints: ['server/main.ts'], outfile });
}
