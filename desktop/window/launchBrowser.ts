import { spawn } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { UserError } from '../../src/core/common/errors';
import { writePrivateFile } from '../system/writePrivateFile';

const BROWSER_FLAGS = [
  '--no-first-run',
  '--no-default-browser-check',
  // Linux lists the window under this name instead of grouping it with the browser's own.
  '--class=ble-beacon-simulator',
  // The profile holds no password or cookie, so the browser need not ask to unlock a keychain.
  '--password-store=basic',
  '--use-mock-keychain',
  // Exempts the saved data from eviction when the disk runs low.
  '--unlimited-storage',
  // Scenarios and the stale timeout run on the page's timers, also while the window is hidden.
  '--disable-background-timer-throttling',
  '--disable-backgrounding-occluded-windows',
  '--disable-renderer-backgrounding',
  // The app needs none of the browser's own online services.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-features=Translate,AutofillServerCommunication',
];
/** An app window cannot show the download bubble, so an export opens a save dialog instead. */
const INITIAL_PREFERENCES = {
  download: { prompt_for_download: true },
  download_bubble: { partial_view_enabled: false },
};
const MAX_ERROR_OUTPUT_LENGTH = 2_000;
const LOG_PREFIX = /^\[.*?\]\s*/;

interface LaunchOptions {
  readonly browserPath: string;
  readonly profileDirectory: string;
  readonly launchUrl: string;
}

export interface Browser {
  /** Resolves with the failure, or with null after a normal exit. */
  readonly exited: Promise<UserError | null>;
  close(): Promise<void>;
}

function createBrowserError(browserPath: string, errorOutput: string): UserError {
  const lastLines = errorOutput.trim().split('\n').slice(-2);
  const reason = lastLines.map((line) => line.replace(LOG_PREFIX, '')).join(' ');
  return new UserError(`The browser ${browserPath} failed`, {
    detail: `Run this in a graphical session, or set CHROMIUM_PATH to another browser.${reason && ` (${reason})`}`,
  });
}

/** Returns false, and changes nothing, if the profile already exists. */
async function createProfile(profileDirectory: string): Promise<boolean> {
  const preferencesDirectory = join(profileDirectory, 'Default');
  const createdPath = await mkdir(preferencesDirectory, { recursive: true, mode: 0o700 });
  if (!createdPath) return false;
  await writeFile(join(preferencesDirectory, 'Preferences'), JSON.stringify(INITIAL_PREFERENCES));
  return true;
}

/** Opens `launchUrl` in an app window, through a private file that keeps it off the command line. */
export async function launchBrowser(options: LaunchOptions): Promise<Browser> {
  const { browserPath, profileDirectory, launchUrl } = options;
  const isNewProfile = await createProfile(profileDirectory);
  const redirectPath = join(profileDirectory, 'launch.html');
  await writePrivateFile(
    redirectPath,
    `<!doctype html><title>Ble Beacon Simulator</title><meta http-equiv="refresh" content="0;url=${launchUrl}">`,
  );

  const args = [
    // Chromium saves the window's bounds under this URL, and does not find a key that has a dot.
    `--app=${pathToFileURL(redirectPath).href.replaceAll('.', '%2E')}`,
    `--user-data-dir=${profileDirectory}`,
    ...BROWSER_FLAGS,
    // Later launches restore the size that the user chose.
    ...(isNewProfile ? ['--window-size=1280,800'] : []),
    // Chromium refuses to start its sandbox as root.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  const child = spawn(browserPath, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    errorOutput = (errorOutput + text).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });
  const exited = new Promise<UserError | null>((resolve) => {
    child.on('error', (error) => resolve(createBrowserError(browserPath, error.message)));
    child.on('exit', (exitCode) => {
      resolve(exitCode === 0 ? null : createBrowserError(browserPath, errorOutput));
    });
  });

  return {
    exited,
    async close() {
      child.kill();
      await exited;
      // The browser's crash handler inherits the pipe, and would keep this process alive.
      child.stderr.destroy();
      await rm(redirectPath, { force: true });
    },
  };
}
