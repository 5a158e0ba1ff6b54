import type { BluetoothState } from '../../../modules/beacon/BeaconModule';
import type { IBeacon } from '../../core/beacon/identity';
import type { Unsubscribe } from '../../core/common/Emitter';
import type { ScanListener } from '../../core/radio/Radio';

/** What differs between iOS and Android. `PhoneRadio` orders the calls and translates the errors. */
export interface RadioDriver {
  readonly hasRawFrames: boolean;

  /** Called only with the Bluetooth permission granted. */
  getBluetoothState(): Promise<BluetoothState>;
  /** The listener stays subscribed for the life of the driver. */
  onBluetoothStateChange(listener: (state: BluetoothState) => void): void;

  canAdvertise(): Promise<boolean>;
  startAdvertising(beacon: IBeacon): Promise<void>;
  onAdvertisingLost(listener: () => void): Unsubscribe;

  /** Starts or replaces the scan. */
  startScan(uuids: readonly string[], listener: ScanListener): Promise<void>;
  stopScan(): Promise<void>;
}
