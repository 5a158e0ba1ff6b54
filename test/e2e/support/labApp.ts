import { join, resolve } from 'node:path';

import { exportApp } from '../../../scripts/exportApp';

const ROOT_DIRECTORY = resolve(__dirname, '../../..');

/** The static export of the dev entry. LAB_APP_DIRECTORY names one that already exists. */
export const LAB_APP_DIRECTORY = resolve(
  process.env.LAB_APP_DIRECTORY ?? join(ROOT_DIRECTORY, '.cache/lab-app'),
);

export async function prepareLabApp(extraArguments: string[] = []) {
  if (process.env.LAB_APP_DIRECTORY) return;
  await exportApp({
    projectDirectory: join(ROOT_DIRECTORY, 'dev'),
    platform: 'web',
    outputDirectory: LAB_APP_DIRECTORY,
    extraArguments,
  });
}
