import { prepareDesktopBuild } from '../desktopSupport/openDesktopApp';
import { prepareLabApp } from './labApp';

/** Exports each entry point once for all workers. */
export default async function exportApps() {
  if (process.env.LAB_APP_DIRECTORY) return;
  // Metro leaves one core idle, so on two cores both exports take the time of one.
  // The desktop build covers minification, which is a third of an export's time.
  await Promise.all([prepareLabApp(['--no-minify']), prepareDesktopBuild()]);
}
