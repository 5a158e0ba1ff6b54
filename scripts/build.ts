import { join } from 'node:path';

import { describeError } from '../src/core/common/errors';
import { buildDesktop, buildServer } from './buildDistributions';
import { ensureWebBuild } from './ensureWebBuild';

const OUTPUT_DIRECTORY = join(__dirname, '../dist');

async function buildAll(): Promise<void> {
  await buildServer(join(OUTPUT_DIRECTORY, 'server'));
  console.log('dist/server: start it with "node server.mjs"');
  await buildDesktop(join(OUTPUT_DIRECTORY, 'desktop'), await ensureWebBuild());
  console.log('dist/desktop: start it with "node beacon.mjs"');
}

buildAll().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
