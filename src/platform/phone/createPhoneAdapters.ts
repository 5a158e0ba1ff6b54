import { Linking, Platform as ReactNativePlatform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { requireBeaconModule } from '../../../modules/beacon';
import type { AndroidBeaconModule, IosBeaconModule } from '../../../modules/beacon/BeaconModule';
import type { Platform } from '../../core/Platform';
import type { Blocker } from '../../core/radio/blockers';
import { appStateLifecycle } from '../appLifecycle';
import { systemClock as clock } from '../systemClock';
import { createActivityLifecycle } from './createActivityLifecycle';
import { createAndroidDriver } from './createAndroidDriver';
import { createIosDriver } from './createIosDriver';
import { createRegionMonitor } from './createRegionMonitor';
import { PhoneRadio } from './PhoneRadio';

type PhoneAdapters = Pick<Platform, 'radio' | 'regionMonitor' | 'lifecycle' | 'systemSettings'>;

const IOS_EXIT_DELAY_SECONDS = 30;
const ANDROID_EXIT_DELAY_SECONDS = 60;

/** Every other blocker is resolved on the app's own settings page. */
const ANDROID_SETTINGS_ACTIONS: Partial<Record<Blocker, string>> = {
  'bluetooth-off': 'android.settings.BLUETOOTH_SETTINGS',
  'location-service-off': 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function createIosAdapters(): PhoneAdapters {
  const nativeModule = requireBeaconModule<IosBeaconModule>();
  return {
    radio: new PhoneRadio({ nativeModule, driver: createIosDriver(nativeModule), clock }),
    regionMonitor: createRegionMonitor(nativeModule, IOS_EXIT_DELAY_SECONDS),
    lifecycle: appStateLifecycle,
    // iOS has no public link to its Bluetooth or Location Services page.
    systemSettings: { openPage: () => Linking.openSettings() },
  };
}

function createAndroidAdapters(): PhoneAdapters {
  const nativeModule = requireBeaconModule<AndroidBeaconModule>();
  const lifecycle = createActivityLifecycle(nativeModule);
  // react-native-ble-plx is not linked on iOS. Importing it there is safe, and this call is not.
  const createBleManager = (): BleManager => new BleManager();
  const driver = createAndroidDriver({ nativeModule, createBleManager, lifecycle, clock });
  return {
    radio: new PhoneRadio({ nativeModule, driver, clock }),
    regionMonitor: createRegionMonitor(nativeModule, ANDROID_EXIT_DELAY_SECONDS),
    lifecycle,
    systemSettings: {
      openPage(blocker) {
        const action = ANDROID_SETTINGS_ACTIONS[blocker];
        return action ? Linking.sendIntent(action) : Linking.openSettings();
      },
    },
  };
}

export function createPhoneAdapters(): PhoneAdapters {
  return ReactNativePlatform.OS === 'android' ? createAndroidAdapters() : createIosAdapters();
}
