import { spawn, type ChildProcess } from 'node:child_process';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_OFFLINE_VARIABLES } from '../../scripts/exportApp';
import { findFreePort } from './findFreePort';

const POLL_INTERVAL_MS = 200;
/** Expo's banner advertises Metro's own address, at which the lab does not work. */
const STARTUP_BANNER = /Waiting on |Logs for your project|Skipping \w+ setup/;
const METRO_VARIABLES = {
  ...EXPO_OFFLINE_VARIABLES,
  // Expo would otherwise write a tsconfig.json into dev/, which the root's already covers.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // With CI set, Expo does not watch for file changes.
  CI: undefined,
};

interface Metro {
  readonly url: string;
  readonly process: ChildProcess;
}

function forwardOutput(input: Readable, output: Writable): void {
  createInterface({ input }).on('line', (line) => {
    if (line !== '' && !STARTUP_BANNER.test(line)) output.write(`${line}\n`);
  });
}

/** Starts the bundler for the dev entry on a free loopback port. It ends with this process. */
export async function startMetro(): Promise<Metro> {
  const port = await findFreePort();
  const metroProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: dirname(__dirname),
      env: { ...process.env, ...METRO_VARIABLES },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  forwardOutput(metroProcess.stdout, process.stdout);
  forwardOutput(metroProcess.stderr, process.stderr);
  process.once('exit', () => metroProcess.kill());
  return { url: `http://localhost:${port}`, process: metroProcess };
}

export async function waitForMetro({ url }: Metro): Promise<void> {
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

/** Requests the page's script, so that the first visit is not a blank page for a minute. */
export async function prebuildBundle({ url }: Metro): Promise<void> {
  const html = await (await fetch(url)).text();
  const [, scriptPath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(`${url}${scriptPath}`)).arrayBuffer();
}
