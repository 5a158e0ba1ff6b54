// Exports the production bundle of each platform, and fails if one contains development code.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportApp } from './exportApp';

const PLATFORMS = ['web', 'ios', 'android'] as const;
const TOOLING_SOURCE = /^\/(dev|test|bench)\//;
const ROOT_SOURCE = '/src/Root.tsx';

/** Returns the paths of the bundled modules, from the project root, with a leading slash. */
async function readBundledSources(outputDirectory: string): Promise<string[]> {
  const paths = await readdir(outputDirectory, { recursive: true });
  const sources: string[] = [];
  for (const path of paths.filter((path) => path.endsWith('.map'))) {
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(join(outputDirectory, path), 'utf8'),
    );
    sources.push(...sourceMap.sources);
  }
  return sources;
}

async function checkBundle(platform: (typeof PLATFORMS)[number]): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'beacon-bundle-'));
  try {
    const projectDirectory = join(__dirname, '..');
    await exportApp({
      projectDirectory,
      platform,
      outputDirectory,
      extraArguments: ['--source-maps'],
    });
    const sources = await readBundledSources(outputDirectory);
    // If the path format changed, TOOLING_SOURCE would match nothing and the check could not fail.
    if (!sources.includes(ROOT_SOURCE)) {
      throw new Error(`The ${platform} source maps do not list ${ROOT_SOURCE}`);
    }
    const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
    if (toolingSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function checkBundles(): Promise<void> {
  for (const platform of PLATFORMS) await checkBundle(platform);
}

void checkBundles();
