import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/** Without these, Expo contacts its servers, announces itself on the LAN and opens a browser. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface ExportOptions {
  readonly projectDirectory: string;
  readonly platform: 'web' | 'ios' | 'android';
  /** Replaced only after the export succeeds. */
  readonly outputDirectory: string;
  /** Further arguments of `expo export`, such as "--source-maps". */
  readonly extraArguments?: readonly string[];
}

/** Writes a production bundle. Rejects with Expo's output if bundling fails. */
export async function exportApp(options: ExportOptions): Promise<void> {
  const { projectDirectory, platform, outputDirectory, extraArguments = [] } = options;
  // Expo empties its output directory first, so a failed export would destroy the previous one.
  const expoDirectory = resolve(projectDirectory, '.expo');
  await mkdir(expoDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(expoDirectory, 'export-'));
  const args = ['--platform', platform, '--output-dir', stagingDirectory, ...extraArguments];
  try {
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', ...args],
      {
        cwd: projectDirectory,
        env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, NODE_ENV: 'production' },
        maxBuffer: Infinity,
      },
    );
    await rm(outputDirectory, { recursive: true, force: true });
    await cp(stagingDirectory, outputDirectory, { recursive: true });
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
