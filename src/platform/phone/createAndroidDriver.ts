import type { BleManager, State } from 'react-native-ble-plx';

import type { AndroidBeaconModule, BluetoothState } from '../../../modules/beacon/BeaconModule';
import { encodeManufacturerData } from '../../core/beacon/encode';
import type { Clock } from '../../core/common/Clock';
import { Emitter } from '../../core/common/Emitter';
import type { AppLifecycle } from '../../core/system/AppLifecycle';
import { AndroidScanner } from './AndroidScanner';
import type { RadioDriver } from './RadioDriver';

const BLUETOOTH_STATES: Record<`${State}`, BluetoothState> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Resetting: 'off',
  Unknown: 'off',
  Unauthorized: 'unavailable',
  Unsupported: 'unavailable',
};

interface Dependencies {
  readonly nativeModule: AndroidBeaconModule;
  /** Called once, at the first use: the constructor creates the native client. */
  readonly createBleManager: () => BleManager;
  readonly lifecycle: AppLifecycle;
  readonly clock: Clock;
}

export function createAndroidDriver(dependencies: Dependencies): RadioDriver {
  const { nativeModule, createBleManager, lifecycle, clock } = dependencies;
  const stateChanges = new Emitter<BluetoothState>();
  const scanner = new AndroidScanner({ getBleManager, lifecycle, clock });
  let bleManager: BleManager | null = null;

  function getBleManager(): BleManager {
    if (!bleManager) {
      bleManager = createBleManager();
      bleManager.onStateChange((state) => stateChanges.emit(BLUETOOTH_STATES[state]));
    }
    return bleManager;
  }

  stateChanges.subscribe((state) => {
    if (state !== 'on') void scanner.discardScan();
  });

  return {
    hasRawFrames: true,
    getBluetoothState: async () => BLUETOOTH_STATES[await getBleManager().state()],
    onBluetoothStateChange: stateChanges.subscribe,

    canAdvertise: () => nativeModule.canAdvertise(),
    startAdvertising: (beacon) => nativeModule.startAdvertising(encodeManufacturerData(beacon)),
    onAdvertisingLost(listener) {
      const subscription = nativeModule.addListener('onAdvertisingLost', listener);
      return () => subscription.remove();
    },

    startScan: (_uuids, listener) => scanner.setListener(listener),
    stopScan: () => scanner.setListener(null),
  };
}
