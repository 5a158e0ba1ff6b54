import { homedir } from 'node:os';
import { join } from 'node:path';

import { UserError } from '../../src/core/common/errors';
import { findExecutable } from '../system/findExecutable';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'brave-browser',
  'chrome',
];
const MAC_APP_NAMES = ['Chromium', 'Google Chrome', 'Microsoft Edge', 'Brave Browser'];
const WINDOWS_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
  'BraveSoftware/Brave-Browser/Application/brave.exe',
];
const FLATPAK_IDS = ['org.chromium.Chromium', 'com.google.Chrome', 'com.brave.Browser'];

function getInstallPaths(environment: NodeJS.ProcessEnv): string[] {
  const joinAll = (roots: string[], paths: string[]): string[] =>
    paths.flatMap((path) => roots.map((root) => join(root, path)));

  switch (process.platform) {
    case 'darwin':
      return joinAll(
        ['/Applications', join(homedir(), 'Applications')],
        MAC_APP_NAMES.map((name) => `${name}.app/Contents/MacOS/${name}`),
      );
    case 'win32':
      return joinAll(
        ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'].flatMap(
          (name) => environment[name] ?? [],
        ),
        WINDOWS_PATHS,
      );
    default:
      return joinAll(
        ['/var/lib', join(homedir(), '.local/share')],
        FLATPAK_IDS.map((id) => `flatpak/exports/bin/${id}`),
      );
  }
}

/** Returns the path of a Chromium-based browser: from CHROMIUM_PATH, PATH or its usual location. */
export function findChromium(environment: NodeJS.ProcessEnv = process.env): string {
  const configuredPath = environment.CHROMIUM_PATH;
  const candidates = configuredPath
    ? [configuredPath]
    : [...COMMAND_NAMES, ...getInstallPaths(environment)];
  for (const candidate of candidates) {
    const path = findExecutable(candidate, environment);
    if (path) return path;
  }
  throw new UserError('No browser was found', {
    detail: configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which is not a program.`
      : 'Install Chromium, Chrome, Edge or Brave, or set CHROMIUM_PATH to its program.',
  });
}
