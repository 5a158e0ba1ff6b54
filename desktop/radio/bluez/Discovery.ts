import { setTimeout as sleep } from 'node:timers/promises';

import { ADAPTER_INTERFACE, type BluezAdapter } from './BluezAdapter';
import { isBusError, SystemBus } from './SystemBus';

/** Both are below any receiver's sensitivity, so neither filters anything out. */
const RSSI_THRESHOLDS = [-120, -121] as const;
const RETRY_DELAY_MS = 500;
/** The kernel finishes a crashed daemon's scan, which takes up to 10.24 s, before it starts another. */
const RETRY_TIMEOUT_MS = 20_000;

/** A discovery session on one adapter. A timeout closes its connection, so it shares none. */
export class Discovery {
  private readonly adapter: BluezAdapter;
  private bus = new SystemBus();
  private filterCount = 0;

  constructor(adapter: BluezAdapter) {
    this.adapter = adapter;
  }

  async start(): Promise<void> {
    const deadlineMs = performance.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      try {
        await this.changeFilter();
        return await this.callAdapter('StartDiscovery');
      } catch (error) {
        const canRetry = isBusError(error, 'InProgress', 'Timeout');
        if (!canRetry || performance.now() > deadlineMs) throw error;
        await sleep(RETRY_DELAY_MS);
        // Of clients that start at the same moment, BlueZ answers only the last.
        if (isBusError(error, 'Timeout')) this.bus = new SystemBus();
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

  async close(): Promise<void> {
    await this.stop();
    this.bus.disconnect();
  }

  private async stop(): Promise<void> {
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
    const { daemonName, path } = this.adapter;
    const target = { destination: daemonName, path, interface: ADAPTER_INTERFACE };
    return this.bus.callMethod({ ...target, member, ...parameters });
  }
}
