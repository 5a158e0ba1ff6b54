import { join } from 'node:path';

import type { IBeacon } from '../../../src/core/beacon/identity';
import { UserError } from '../../../src/core/common/errors';
import { spawnDetached } from '../../system/spawnDetached';
import type { Advertiser } from '../RadioDriver';
import type { AdapterMonitor } from './AdapterMonitor';
import { registerAdvertisement, unregisterAdvertisement } from './advertisement';
import type { BluezAdapter } from './BluezAdapter';
import { isBusError } from './SystemBus';

/** Without an extension, so that it names both the source file and the built one. */
const CLEANUP_SCRIPT_PATH = join(__dirname, 'advertisementCleanupMain');

/** The process is detached, because Bluetooth can return long after this one has exited. */
async function startCleanupProcess({ name }: BluezAdapter): Promise<void> {
  const args = [...process.execArgv, CLEANUP_SCRIPT_PATH, name];
  await spawnDetached(process.execPath, args);
}

export class BluezAdvertiser implements Advertiser {
  private readonly monitor: AdapterMonitor;
  private registeredAdapter: BluezAdapter | null = null;

  constructor(monitor: AdapterMonitor) {
    this.monitor = monitor;
  }

  async start(beacon: IBeacon, onLost: (error: Error) => void): Promise<void> {
    const adapter = this.monitor.getAdapter();
    // BlueZ also accepts a new payload through PropertiesChanged, but does not confirm that.
    await this.stop();
    try {
      await registerAdvertisement(adapter, beacon, () => {
        if (this.registeredAdapter)
          onLost(new UserError('The Bluetooth service ended the broadcast'));
      });
    } catch (cause) {
      if (!isBusError(cause, 'NotPermitted')) throw cause;
      const detail = 'Stop another program that is broadcasting.';
      throw new UserError('The adapter has no free advertising slot', { detail, cause });
    }
    this.registeredAdapter = adapter;
  }

  async stop(): Promise<void> {
    const adapter = this.registeredAdapter;
    if (!adapter) return;
    this.registeredAdapter = null;
    // BlueZ reports success while the adapter is off, although the kernel refuses the removal.
    const wasPowered = adapter.isPowered;
    const isRemoved = await unregisterAdvertisement(adapter).then(
      () => wasPowered && adapter.isPowered,
      () => false,
    );
    if (!isRemoved) await startCleanupProcess(adapter);
  }
}
