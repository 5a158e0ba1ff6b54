import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildDesktop } from '../../../scripts/buildDistributions';
import { spawnNode, type NodeProcess } from './spawnNode';

/** The desktop directory of `npm run build`, outside the checkout and away from where it was built. */
export class DesktopInstallation {
  readonly directory: string;
  private readonly processes: NodeProcess[] = [];

  static async create(appDirectory: string) {
    const buildDirectory = await mkdtemp(join(tmpdir(), 'beacon-desktop-'));
    await buildDesktop(buildDirectory, appDirectory);
    await rename(buildDirectory, `${buildDirectory} moved`);
    return new DesktopInstallation(`${buildDirectory} moved`);
  }

  private constructor(directory: string) {
    this.directory = directory;
  }

  startBeacon(args: string[], env: NodeJS.ProcessEnv = {}) {
    const beacon = spawnNode(['beacon.mjs', ...args], { cwd: this.directory, env });
    this.processes.push(beacon);
    return beacon;
  }

  async stopProcesses() {
    await Promise.all(this.processes.splice(0).map((beacon) => beacon.stop()));
  }

  async remove() {
    await this.stopProcesses();
    // A browser's helper processes can still write to its profile just after it has exited.
    await rm(this.directory, { recursive: true, maxRetries: 10 });
  }
}
