import { describeError, UserError } from '../../../src/core/common/errors';
import type { ScanListener } from '../../../src/core/radio/Radio';
import type { PacketScanner } from '../RadioDriver';
import type { AdapterMonitor } from './AdapterMonitor';
import { ADAPTER_INTERFACE, readObjects, type BluezAdapter } from './BluezAdapter';
import { PacketAssembler } from './PacketAssembler';

/**
 * The kernel keeps the controller's duplicate filter on, which reports a steady beacon only every
 * 10 s. A changed discovery filter restarts the scan and so clears it. Both thresholds are below
 * any receiver's sensitivity.
 */
const RSSI_THRESHOLDS = [-120, -121] as const;
const RESTART_INTERVAL_MS = 500;
/** One failure is normal just before a status change, which then ends the scan. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;

function setDiscoveryFilter(adapter: BluezAdapter, restartCount: number): Promise<void> {
  const filter = [
    ['Transport', ['s', 'le']],
    ['DuplicateData', ['b', true]],
    ['RSSI', ['n', RSSI_THRESHOLDS[restartCount % RSSI_THRESHOLDS.length]]],
  ];
  return adapter.callMethod({
    interface: ADAPTER_INTERFACE,
    member: 'SetDiscoveryFilter',
    signature: 'a{sv}',
    body: [filter],
  });
}

interface ActiveScan {
  readonly adapter: BluezAdapter;
  readonly listener: ScanListener;
  unsubscribe(): void;
  restartTimer?: NodeJS.Timeout;
  restartCount: number;
  failureCount: number;
}

export class BluezScanner implements PacketScanner {
  private readonly monitor: AdapterMonitor;
  private scan: ActiveScan | null = null;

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
      if (packet) listener.onPacket(packet);
    });

    try {
      await setDiscoveryFilter(adapter, 0);
      await adapter.callMethod({ interface: ADAPTER_INTERFACE, member: 'StartDiscovery' });
    } catch (error) {
      unsubscribe();
      throw error;
    }
    this.scan = { adapter, listener, unsubscribe, restartCount: 0, failureCount: 0 };
    this.scheduleRestart(this.scan);
  }

  async stop(): Promise<void> {
    const { scan } = this;
    if (!scan) return;
    this.scan = null;
    scan.unsubscribe();
    clearTimeout(scan.restartTimer);
    try {
      await scan.adapter.callMethod({ interface: ADAPTER_INTERFACE, member: 'StopDiscovery' });
    } catch {
      // The discovery has already ended, with the adapter's power, the daemon or the bus connection.
    }
  }

  private scheduleRestart(scan: ActiveScan): void {
    scan.restartTimer = setTimeout(() => void this.restartDiscovery(scan), RESTART_INTERVAL_MS);
  }

  private async restartDiscovery(scan: ActiveScan): Promise<void> {
    try {
      await setDiscoveryFilter(scan.adapter, ++scan.restartCount);
      scan.failureCount = 0;
    } catch (cause) {
      if (this.scan === scan && ++scan.failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        await this.stop();
        const detail = describeError(cause);
        scan.listener.onError(new UserError('The Bluetooth service ended the scan', { detail }));
      }
    }
    if (this.scan === scan) this.scheduleRestart(scan);
  }
}
