import { prepareDesktopBuild } from '../desktopSupport/openDesktopApp';
import { prepareLabApp } from './labApp';

/** Exports each entry point once for all workers. */
export default async function exportApps() {
  if (process.env.LAB_APP_DIRECTORY) return;
  await prepareLabApp();
  await prepareDesktopBuild();
}
