import { setTimeout as sleep } from 'node:timers/promises';

import { ADAPTER_INTERFACE, type BluezAdapter } from './BluezAdapter';
import { isBusError } from './SystemBus';

/** Both are below any receiver's sensitivity, so neither filters anything out. */
const RSSI_THRESHOLDS = [-120, -121] as const;
const BUSY_RETRY_DELAY_MS = 500;
/** The kernel finishes a crashed daemon's scan, which takes up to 10.24 s, before it starts another. */
const MAX_BUSY_RETRY_COUNT = 24;

/** This bus client's discovery session on one adapter. */
export class Discovery {
  private readonly adapter: BluezAdapter;
  private filterCount = 0;

  constructor(adapter: BluezAdapter) {
    this.adapter = adapter;
  }

  async start(): Promise<void> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        await this.changeFilter();
        return await this.callAdapter('StartDiscovery');
      } catch (error) {
        if (!isBusError(error, 'InProgress') || retryCount === MAX_BUSY_RETRY_COUNT) throw error;
        await sleep(BUSY_RETRY_DELAY_MS);
      }
    }
  }

  /** Sets a filter that differs from the previous one, which makes BlueZ restart a running scan. */
  changeFilter(transport: 'le' | 'auto' = 'le'): Promise<void> {
    return this.setFilter([
      ['Transport', ['s', transport]],
      ['DuplicateData', ['b', true]],
      ['RSSI', ['n', RSSI_THRESHOLDS[this.filterCount++ % RSSI_THRESHOLDS.length]]],
    ]);
  }

  /**
   * BlueZ merges the filters of all clients, so another client's can mask `changeFilter`. Ending
   * the session, or briefly adding the classic transport, changes the merged filter in most cases.
   */
  async forceRestart(): Promise<void> {
    await this.stop();
    await this.start();
    await this.changeFilter('auto');
    await this.changeFilter('le');
  }

  async stop(): Promise<void> {
    try {
      await this.callAdapter('StopDiscovery');
      // If a client disconnects with a filter still set, BlueZ interrupts another client's scan.
      await this.setFilter([]);
    } catch {
      // The session has already ended, with the adapter's power, the daemon or the bus connection.
    }
  }

  private setFilter(entries: readonly unknown[]): Promise<void> {
    return this.callAdapter('SetDiscoveryFilter', { signature: 'a{sv}', body: [entries] });
  }

  private callAdapter(member: string, parameters = {}): Promise<void> {
    return this.adapter.callMethod({ interface: ADAPTER_INTERFACE, member, ...parameters });
  }
}
