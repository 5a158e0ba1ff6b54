import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, dirname, join } from 'node:path';

const APP_DIRECTORY_NAME = 'ble-beacon-simulator';

function getUserDataRoot(): string {
  switch (process.platform) {
    case 'darwin':
      return join(homedir(), 'Library/Application Support');
    case 'win32':
      return process.env.LOCALAPPDATA || join(homedir(), 'AppData/Local');
    default:
      return process.env.XDG_DATA_HOME || join(homedir(), '.local/share');
  }
}

/** A snap or a Flatpak cannot use the usual data directory, but has one of its own. */
function getBrowserDataRoot(browserPath: string): string {
  const browserName = basename(browserPath);
  if (dirname(browserPath).endsWith('/flatpak/exports/bin')) {
    return join(homedir(), '.var/app', browserName, 'data');
  }
  if (dirname(browserPath).endsWith('/snap/bin')) {
    return join(homedir(), 'snap', browserName, 'common');
  }
  // Ubuntu's chromium-browser is a script that starts the snap.
  if (browserName === 'chromium-browser' && existsSync('/snap/bin/chromium')) {
    return getBrowserDataRoot('/snap/bin/chromium');
  }
  return getUserDataRoot();
}

export function getHostDirectory(instanceName: string): string {
  return join(getUserDataRoot(), APP_DIRECTORY_NAME, instanceName);
}

export function getProfileDirectory(instanceName: string, browserPath: string): string {
  return join(getBrowserDataRoot(browserPath), APP_DIRECTORY_NAME, instanceName, 'profile');
}
