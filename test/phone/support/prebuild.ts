import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { EXPO_OFFLINE_VARIABLES } from '../../../scripts/exportApp';

export const BUNDLE_ID = 'org.example.prebuildtest';
export const TEAM_ID = 'ABCDE12345';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'modules',
  'targets',
];

/** Runs `expo prebuild` in a temporary copy of the project. It runs neither CocoaPods nor Gradle. */
export async function prebuildProject() {
  const directory = await mkdtemp(join(tmpdir(), 'beacon-prebuild-'));
  const dispose = () => rm(directory, { recursive: true });
  const env = {
    ...process.env,
    ...EXPO_OFFLINE_VARIABLES,
    APP_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: TEAM_ID,
  };

  async function runExpoTool(name: 'cli' | 'autolinking', args: string[]) {
    const script = resolve('node_modules/expo/bin', name);
    const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
      cwd: directory,
      env,
    });
    return stdout;
  }

  try {
    for (const path of PREBUILD_INPUTS) await cp(path, join(directory, path), { recursive: true });
    await symlink(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
    await runExpoTool('cli', ['prebuild', '--no-install']);
  } catch (error) {
    await dispose();
    throw error;
  }

  return {
    directory,
    dispose,
    readFile: (path: string) => readFileSync(join(directory, path), 'utf8'),
    async runAutolinking(command: 'resolve' | 'react-native-config', platform: string) {
      return JSON.parse(
        await runExpoTool('autolinking', [command, '--platform', platform, '--json']),
      );
    },
  };
}
