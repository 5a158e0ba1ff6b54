import type { IosBeaconModule } from '../../../modules/beacon/BeaconModule';
import type { ScanListener } from '../../core/radio/Radio';
import type { RadioDriver } from './RadioDriver';

export function createIosDriver(nativeModule: IosBeaconModule): RadioDriver {
  let scanListener: ScanListener | null = null;
  nativeModule.addListener('onRangedBeacon', (beacon) => scanListener?.onRangedBeacon(beacon));
  nativeModule.addListener('onRangingError', ({ message }) => {
    scanListener?.onError(new Error(message));
  });

  return {
    hasRawFrames: false,
    getBluetoothState: () => nativeModule.getBluetoothState(),
    onBluetoothStateChange(listener) {
      nativeModule.addListener('onBluetoothStateChange', ({ state }) => listener(state));
    },

    canAdvertise: () => Promise.resolve(true),
    startAdvertising: (beacon) => nativeModule.startAdvertising(beacon),
    // iOS reports the end of an advertisement only as a change of the Bluetooth state.
    onAdvertisingLost: () => () => undefined,

    startScan(uuids, listener) {
      scanListener = listener;
      return nativeModule.startRanging(uuids);
    },
    stopScan() {
      scanListener = null;
      return nativeModule.stopRanging();
    },
  };
}
