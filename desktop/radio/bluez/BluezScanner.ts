import { setTimeout as sleep } from 'node:timers/promises';

import { wrapError } from '../../../src/core/common/errors';
import type { Packet, ScanListener } from '../../../src/core/radio/Radio';
import type { PacketScanner } from '../RadioDriver';
import type { AdapterMonitor } from './AdapterMonitor';
import { readObjects } from './BluezAdapter';
import { Discovery } from './Discovery';
import { PacketAssembler } from './PacketAssembler';

const RESTART_INTERVAL_MS = 500;
const MAX_INTERVALS_WITHOUT_DUPLICATE = 5;
/** One failure is normal just before a status change, which then ends the scan. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;

/**
 * The kernel keeps the controller's duplicate filter on, so a plain scan reports a steady beacon
 * only every 10 s. This scanner clears that filter by restarting the scan.
 */
export class BluezScanner implements PacketScanner {
  private readonly monitor: AdapterMonitor;
  private abortController = new AbortController();
  private scanEnded = Promise.resolve();
  /** The address and payload of each packet since the last duplicate or forced restart. */
  private readonly packetKeys = new Set<string>();
  private intervalsWithoutDuplicate = 0;

  constructor(monitor: AdapterMonitor) {
    this.monitor = monitor;
  }

  async start(listener: ScanListener): Promise<void> {
    const adapter = this.monitor.getAdapter();
    const assembler = new PacketAssembler();
    // Known devices supply only their last RSSI: the packets built from the cache are discarded.
    for (const update of await readObjects(adapter.bus, adapter.daemonName)) {
      assembler.applyUpdate(update);
    }
    const unsubscribe = adapter.onChildUpdate((update) => {
      const packet = assembler.applyUpdate(update);
      if (!packet) return;
      this.detectDuplicate(packet);
      listener.onPacket(packet);
    });
    const discovery = new Discovery(adapter);
    try {
      await discovery.start();
    } catch (error) {
      unsubscribe();
      await discovery.close();
      throw error;
    }

    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.scanEnded = this.restartRepeatedly(discovery, signal).catch(async (error: unknown) => {
      unsubscribe();
      await discovery.close();
      if (signal.aborted) return;
      listener.onError(wrapError('The Bluetooth service ended the scan', error));
    });
  }

  stop(): Promise<void> {
    this.abortController.abort();
    return this.scanEnded;
  }

  /** Rejects when `signal` aborts or the restarts keep failing. */
  private async restartRepeatedly(discovery: Discovery, signal: AbortSignal): Promise<never> {
    let failureCount = 0;
    for (;;) {
      await sleep(RESTART_INTERVAL_MS, undefined, { signal });
      try {
        await this.restartScan(discovery);
        failureCount = 0;
      } catch (error) {
        if (++failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
      }
    }
  }

  private restartScan(discovery: Discovery): Promise<void> {
    if (++this.intervalsWithoutDuplicate < MAX_INTERVALS_WITHOUT_DUPLICATE) {
      return discovery.changeFilter();
    }
    // Not used for every restart, because it makes BlueZ remove and add every device.
    this.resetDuplicateDetection();
    return discovery.forceRestart();
  }

  /** Only a duplicate proves that restarts take effect: a new device is reported without one. */
  private detectDuplicate({ address, data }: Packet): void {
    const key = `${address} ${Buffer.from(data).toString('hex')}`;
    if (this.packetKeys.has(key)) this.resetDuplicateDetection();
    this.packetKeys.add(key);
  }

  private resetDuplicateDetection(): void {
    this.packetKeys.clear();
    this.intervalsWithoutDuplicate = 0;
  }
}
