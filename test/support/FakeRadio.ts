import type { IBeacon } from '../../src/core/beacon/identity';
import { Emitter } from '../../src/core/common/Emitter';
import { UserError } from '../../src/core/common/errors';
import { SerialQueue } from '../../src/core/common/SerialQueue';
import {
  READY_STATUS,
  type Radio,
  type RadioCapabilities,
  type RadioStatus,
  type ScanListener,
} from '../../src/core/radio/Radio';

/** A radio whose status, latency and failures a test controls. */
export class FakeRadio implements Radio {
  readonly capabilities: RadioCapabilities;
  status = READY_STATUS;
  advertisedBeacon: IBeacon | null = null;
  readonly advertiseHistory: IBeacon[] = [];
  /** Non-null while scanning. Tests deliver packets through it. */
  scanListener: ScanListener | null = null;
  scannedUuids: readonly string[] = [];
  accessRequestCount = 0;
  latencyMs = 0;
  advertiseError: Error | null = null;
  stopAdvertisingError: Error | null = null;
  scanError: Error | null = null;

  private readonly queue = new SerialQueue();
  private readonly statusChanges = new Emitter<RadioStatus>();
  private readonly losses = new Emitter<Error>();
  readonly onStatusChange = this.statusChanges.subscribe;
  readonly onAdvertisingLost = this.losses.subscribe;

  constructor(capabilities: Partial<RadioCapabilities> = {}) {
    this.capabilities = { hasRawFrames: true, runsInBackground: false, ...capabilities };
  }

  setStatus(change: Partial<RadioStatus>) {
    this.status = { ...this.status, ...change };
    if (this.status.bluetooth !== 'on') {
      this.advertisedBeacon = null;
      this.scanListener = null;
    }
    this.statusChanges.emit(this.status);
  }

  dropAdvertisement(error: Error) {
    this.advertisedBeacon = null;
    this.losses.emit(error);
  }

  async getStatus() {
    return this.status;
  }

  async requestAccess() {
    this.accessRequestCount++;
    return this.status;
  }

  advertise(beacon: IBeacon) {
    return this.runAfterLatency(() => {
      this.advertisedBeacon = null;
      this.assertPoweredOn();
      if (this.advertiseError) throw this.advertiseError;
      this.advertisedBeacon = beacon;
      this.advertiseHistory.push(beacon);
    });
  }

  stopAdvertising() {
    return this.runAfterLatency(() => {
      if (this.advertisedBeacon && this.stopAdvertisingError) throw this.stopAdvertisingError;
      this.advertisedBeacon = null;
    });
  }

  startScan(uuids: readonly string[], listener: ScanListener) {
    return this.runAfterLatency(() => {
      this.scanListener = null;
      this.assertPoweredOn();
      if (this.scanError) throw this.scanError;
      this.scannedUuids = uuids;
      this.scanListener = listener;
    });
  }

  stopScan() {
    return this.runAfterLatency(() => {
      this.scanListener = null;
    });
  }

  private assertPoweredOn() {
    if (this.status.bluetooth !== 'on') throw new UserError('Bluetooth is off');
  }

  private runAfterLatency(operation: () => void) {
    const { latencyMs } = this;
    return this.queue.run(async () => {
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      operation();
    });
  }
}
