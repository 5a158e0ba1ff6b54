import { prepareDesktopBuild } from '../desktopSupport/openDesktopApp';
import { prepareLabApp } from './labApp';

/** Exports each entry point once for all workers. */
export default async function exportApps() {
  if (process.env.LAB_APP_DIRECTORY) return;
  // Metro leaves one core idle, so on two cores both exports take the time of one.
  await Promise.all([prepareLabApp(), prepareDesktopBuild()]);
}
