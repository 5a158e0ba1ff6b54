import type {
  BeaconModule,
  BluetoothState,
  PermissionName,
} from '../../../modules/beacon/BeaconModule';
import type { IBeacon } from '../../core/beacon/identity';
import { withTimeout, type Clock } from '../../core/common/Clock';
import { Emitter, type Unsubscribe } from '../../core/common/Emitter';
import { UserError } from '../../core/common/errors';
import { SerialQueue } from '../../core/common/SerialQueue';
import { assertUnblocked, findBlocker, type Blocker } from '../../core/radio/blockers';
import type {
  Activity,
  Radio,
  RadioCapabilities,
  RadioStatus,
  ScanListener,
} from '../../core/radio/Radio';
import { RESTART_BLUETOOTH, translateNativeError } from './nativeErrors';
import type { RadioDriver } from './RadioDriver';

const ADVERTISE_TIMEOUT_MS = 10_000;
/** A power-off can fail the scan shortly before the state change that explains the failure. */
const SCAN_ERROR_DELAY_MS = 500;

const PERMISSION_BY_BLOCKER: Partial<Record<Blocker, PermissionName>> = {
  'bluetooth-denied': 'bluetooth',
  'location-denied': 'location',
  'precise-location-off': 'location',
  'always-location-denied': 'backgroundLocation',
  'notifications-denied': 'notifications',
};

interface Dependencies {
  readonly nativeModule: BeaconModule;
  readonly driver: RadioDriver;
  readonly clock: Clock;
}

/** The radio of a phone or tablet: the behavior that iOS and Android share. */
export class PhoneRadio implements Radio {
  readonly capabilities: RadioCapabilities;

  private readonly dependencies: Dependencies;
  private readonly statusQueue = new SerialQueue();
  private readonly promptQueue = new SerialQueue();
  private readonly advertisingQueue = new SerialQueue();
  private readonly scanQueue = new SerialQueue();
  private readonly statusChanges = new Emitter<RadioStatus>();
  /** Increases at each start and stop of a scan, which invalidates a delayed error. */
  private scanGeneration = 0;

  readonly onStatusChange = this.statusChanges.subscribe;

  constructor(dependencies: Dependencies) {
    const { nativeModule, driver } = dependencies;
    this.dependencies = dependencies;
    this.capabilities = { hasRawFrames: driver.hasRawFrames, runsInBackground: false };

    nativeModule.addListener('onPermissionsChange', () => void this.publishStatus());
    driver.onBluetoothStateChange((state) => {
      if (state !== 'on') void this.stopScan();
      // The event's own state is published, since a second read could miss a brief power-off.
      void this.publishStatus(state);
    });
    // Native state outlives a reload of JavaScript, and every launch starts with nothing live.
    void this.stopAdvertising();
    void this.stopScan();
  }

  getStatus(): Promise<RadioStatus> {
    return this.statusQueue.run(() => this.readStatus());
  }

  /** Prompts for one blocker after another, and ends at the first that a prompt does not resolve. */
  requestAccess(activity: Activity): Promise<RadioStatus> {
    return this.promptQueue.run(async () => {
      const requestedPermissions = new Set<PermissionName>();
      while (true) {
        const status = await this.getStatus();
        const blocker = findBlocker(status, activity);
        const permission = blocker && PERMISSION_BY_BLOCKER[blocker];
        if (!permission || requestedPermissions.has(permission)) return status;
        requestedPermissions.add(permission);
        await this.dependencies.nativeModule.requestPermission(permission);
      }
    });
  }

  advertise(beacon: IBeacon): Promise<void> {
    const { nativeModule, driver, clock } = this.dependencies;
    return this.advertisingQueue.run(async () => {
      try {
        await withTimeout(clock, driver.startAdvertising(beacon), ADVERTISE_TIMEOUT_MS, () => {
          return new UserError('Bluetooth did not respond', { detail: RESTART_BLUETOOTH });
        });
      } catch (error) {
        await nativeModule.stopAdvertising();
        throw translateNativeError('Could not broadcast', error);
      }
    });
  }

  stopAdvertising(): Promise<void> {
    return this.advertisingQueue.run(() => this.dependencies.nativeModule.stopAdvertising());
  }

  onAdvertisingLost(listener: (error: Error) => void): Unsubscribe {
    return this.dependencies.driver.onAdvertisingLost(() => {
      listener(new UserError('The system ended the broadcast'));
    });
  }

  startScan(uuids: readonly string[], listener: ScanListener): Promise<void> {
    const { driver } = this.dependencies;
    return this.scanQueue.run(async () => {
      const generation = ++this.scanGeneration;
      try {
        // Both systems accept a blocked scan and then deliver nothing.
        assertUnblocked(await this.getStatus(), 'scan');
        await driver.startScan(uuids, {
          onPacket: (packet) => listener.onPacket(packet),
          onRangedBeacon: (beacon) => listener.onRangedBeacon(beacon),
          onError: (error) => this.handleScanError(error, generation, listener),
        });
      } catch (error) {
        await driver.stopScan();
        throw translateNativeError('Could not scan', error);
      }
    });
  }

  stopScan(): Promise<void> {
    return this.scanQueue.run(() => {
      this.scanGeneration++;
      return this.dependencies.driver.stopScan();
    });
  }

  private handleScanError(error: Error, generation: number, listener: ScanListener): void {
    this.dependencies.clock.setTimeout(() => {
      if (generation !== this.scanGeneration) return;
      // At once, because iOS reports one failure for each ranged UUID.
      this.scanGeneration++;
      void this.stopScan();
      listener.onError(translateNativeError('The scan stopped', error));
    }, SCAN_ERROR_DELAY_MS);
  }

  private publishStatus(state?: BluetoothState): Promise<void> {
    return this.statusQueue.run(async () => this.statusChanges.emit(await this.readStatus(state)));
  }

  private async readStatus(state?: BluetoothState): Promise<RadioStatus> {
    const { nativeModule, driver } = this.dependencies;
    const { bluetooth: authorization, ...permissions } = await nativeModule.getPermissions();
    if (authorization !== 'granted') {
      return { ...permissions, bluetooth: authorization, canAdvertise: true, detail: null };
    }
    const bluetooth = state ?? (await driver.getBluetoothState());
    return { ...permissions, bluetooth, canAdvertise: await driver.canAdvertise(), detail: null };
  }
}
