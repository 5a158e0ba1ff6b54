import { spawn, type ChildProcess } from 'node:child_process';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_OFFLINE_VARIABLES } from '../../scripts/exportApp';
import { findFreePort } from './findFreePort';

const POLL_INTERVAL_MS = 200;

interface Metro {
  readonly url: string;
  readonly process: ChildProcess;
}

/** Starts the bundler for the dev entry on a free loopback port. It ends with this process. */
export async function startMetro(): Promise<Metro> {
  const port = await findFreePort();
  const metroProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd: dirname(__dirname),
      // With CI set, Expo does not watch for file changes.
      env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, CI: undefined },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.once('exit', () => metroProcess.kill());
  return { url: `http://localhost:${port}`, process: metroProcess };
}

export async function waitForMetro({ url }: Metro): Promise<void> {
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}
