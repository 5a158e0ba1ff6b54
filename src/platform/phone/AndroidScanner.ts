import { base64 } from '@scure/base';
import type { BleError, BleManager, Device, ScanMode } from 'react-native-ble-plx';

import type { CancelTimer, Clock } from '../../core/common/Clock';
import { MINUTE_MS } from '../../core/common/durations';
import { SerialQueue } from '../../core/common/SerialQueue';
import type { ScanListener } from '../../core/radio/Radio';
import type { AppLifecycle } from '../../core/system/AppLifecycle';
import { RESTART_BLUETOOTH } from './nativeErrors';

const LOW_LATENCY: ScanMode.LowLatency = 2;
/** Android ignores an app's sixth scan start in 30 s. `RegionMonitor.kt` uses up to two. */
const MAX_STARTS_PER_WINDOW = 3;
const START_WINDOW_MS = 31_000;
/** Android demotes a long scan to opportunistic, on some builds after 5 minutes. */
const RESTART_INTERVAL_MS = 4 * MINUTE_MS;

interface Dependencies {
  readonly getBleManager: () => BleManager;
  readonly lifecycle: AppLifecycle;
  readonly clock: Clock;
}

/**
 * The foreground scan. When the start limit is reached, a stop leaves the system's scan running
 * without a listener until a start is available again, so that the next scan need not wait.
 */
export class AndroidScanner {
  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();
  private listener: ScanListener | null = null;
  /** Null while the system's scan is not running. */
  private restartAtMs: number | null = null;
  private recentStartTimesMs: number[] = [];
  private cancelTimer: CancelTimer | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    dependencies.lifecycle.onForegroundChange(() => this.requestUpdate());
  }

  /** Null stops the scan. A start beyond the limit resolves at once and takes effect later. */
  setListener(listener: ScanListener | null): Promise<void> {
    this.listener = listener;
    return this.queue.run(() => this.updateSystemScan());
  }

  /** Releases a scan that the system has ended. */
  discardScan(): Promise<void> {
    this.listener = null;
    return this.queue.run(() => this.stopSystemScan());
  }

  private async updateSystemScan(): Promise<void> {
    const { clock, lifecycle } = this.dependencies;
    this.cancelTimer?.();
    const startDelayMs = this.getStartDelayMs();

    if (!this.listener) {
      // Timers do not fire in the background, where the scan would therefore never stop.
      if (startDelayMs > 0 && lifecycle.isForeground()) this.scheduleUpdate(startDelayMs);
      else await this.stopSystemScan();
      return;
    }

    const delayMs =
      this.restartAtMs === null ? startDelayMs : this.restartAtMs - clock.getMonotonicMs();
    if (delayMs > 0) return this.scheduleUpdate(delayMs);
    await this.stopSystemScan();
    await this.startSystemScan();
    this.scheduleUpdate(RESTART_INTERVAL_MS);
  }

  private getStartDelayMs(): number {
    const oldestStartMs = this.recentStartTimesMs[MAX_STARTS_PER_WINDOW - 1];
    if (oldestStartMs === undefined) return 0;
    return oldestStartMs + START_WINDOW_MS - this.dependencies.clock.getMonotonicMs();
  }

  private scheduleUpdate(delayMs: number): void {
    this.cancelTimer = this.dependencies.clock.setTimeout(() => this.requestUpdate(), delayMs);
  }

  private requestUpdate(): void {
    this.setListener(this.listener).catch((error: Error) => this.listener?.onError(error));
  }

  private async startSystemScan(): Promise<void> {
    const { clock, getBleManager } = this.dependencies;
    const nowMs = clock.getMonotonicMs();
    this.recentStartTimesMs = [nowMs, ...this.recentStartTimesMs].slice(0, MAX_STARTS_PER_WINDOW);
    // react-native-ble-plx filters by service UUID only, and an iBeacon has none.
    await getBleManager().startDeviceScan(null, { scanMode: LOW_LATENCY }, (error, device) => {
      if (error) this.handleError(error);
      else if (device) this.handleDevice(device);
    });
    this.restartAtMs = nowMs + RESTART_INTERVAL_MS;
  }

  private async stopSystemScan(): Promise<void> {
    if (this.restartAtMs === null) return;
    this.restartAtMs = null;
    await this.dependencies.getBleManager().stopDeviceScan();
  }

  /** Reads the raw record, because `manufacturerData` holds only the last such element. */
  private handleDevice({ rawScanRecord, rssi, id }: Device): void {
    if (!rawScanRecord || rssi === null) return;
    this.listener?.onPacket({ data: base64.decode(rawScanRecord), rssi, address: id });
  }

  private handleError(error: BleError): void {
    const { listener } = this;
    void this.discardScan();
    const message = `${error.reason ?? error.message}. ${RESTART_BLUETOOTH}`;
    listener?.onError(new Error(message, { cause: error }));
  }
}
