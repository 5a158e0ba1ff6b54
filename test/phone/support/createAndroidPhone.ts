import { createActivityLifecycle } from '../../../src/platform/phone/createActivityLifecycle';
import { createAndroidDriver } from '../../../src/platform/phone/createAndroidDriver';
import { PhoneRadio } from '../../../src/platform/phone/PhoneRadio';
import { systemClock as clock } from '../../../src/platform/systemClock';
import { ScriptedModule } from './ScriptedModule';

const SYSTEM_START_LIMIT = 5;
const SYSTEM_START_WINDOW_MS = 30_000;
const SYSTEM_DEMOTION_MS = 5 * 60_000;

export class ScriptedAndroidModule extends ScriptedModule {
  hasAdvertiser = true;

  isForeground() {
    return true;
  }

  async canAdvertise() {
    return this.hasAdvertiser;
  }
}

/** react-native-ble-plx on a system that silently ignores excess starts and demotes long scans. */
export class ScriptedBleManager {
  currentState = 'PoweredOn';
  scan = null;
  stateListener = null;
  readonly startTimesMs: number[] = [];

  async state() {
    return this.currentState;
  }

  onStateChange(listener) {
    this.stateListener = listener;
  }

  async startDeviceScan(serviceUuids, options, listener) {
    if (this.scan) throw new Error('startDeviceScan: the previous scan would leak');
    const startedAtMs = Date.now();
    const recentStarts = this.startTimesMs.filter(
      (ms) => startedAtMs - ms < SYSTEM_START_WINDOW_MS,
    );
    const isIgnored = recentStarts.length >= SYSTEM_START_LIMIT;
    this.startTimesMs.push(startedAtMs);
    this.scan = { serviceUuids, options, listener, startedAtMs, isIgnored };
  }

  async stopDeviceScan() {
    this.scan = null;
  }

  receiveRecord(recordHex: string) {
    const { scan } = this;
    if (!scan || scan.isIgnored || Date.now() - scan.startedAtMs >= SYSTEM_DEMOTION_MS) return;
    const rawScanRecord = Buffer.from(recordHex, 'hex').toString('base64');
    scan.listener(null, { id: '4A:00:00:00:00:01', rssi: -65, rawScanRecord });
  }

  failScan(reason: string) {
    if (!this.scan) return;
    this.scan.isIgnored = true;
    this.scan.listener(
      Object.assign(new Error('Cannot start scanning operation'), { reason }),
      null,
    );
  }
}

/** The real Android adapters over a scripted native module and a scripted react-native-ble-plx. */
export function createAndroidPhone() {
  const nativeModule = new ScriptedAndroidModule();
  const bleManager = new ScriptedBleManager();
  const createBleManager = () => bleManager;
  const lifecycle = createActivityLifecycle(nativeModule);
  const driver = createAndroidDriver({ nativeModule, createBleManager, lifecycle, clock });
  return {
    nativeModule,
    bleManager,
    lifecycle,
    radio: new PhoneRadio({ nativeModule, driver, clock }),
    setPowered(isPowered: boolean) {
      nativeModule.setPowered(isPowered);
      if (!isPowered && bleManager.scan) bleManager.scan.isIgnored = true;
      bleManager.currentState = isPowered ? 'PoweredOn' : 'PoweredOff';
      bleManager.stateListener?.(bleManager.currentState);
    },
    /** Android adds the element header and the company id, and no flags. */
    receiveAdvertisement(manufacturerData: Uint8Array) {
      bleManager.receiveRecord(`1aff4c00${Buffer.from(manufacturerData).toString('hex')}`);
    },
    failScan: (reason: string) => bleManager.failScan(reason),
  };
}
