import type { RadioStatus } from '../../src/core/radio/Radio';

type Permission = 'undetermined' | 'denied' | 'granted';

/** What a user of the device changes outside the app. */
export interface DeviceSettings {
  /** The app is in the background unless this is "app". */
  readonly screen: 'app' | 'home' | 'settings';
  readonly isOnline: boolean;
  readonly isBluetoothOn: boolean;
  readonly canAdvertise: boolean;
  readonly isLocationServiceOn: boolean;
  readonly isLocationPrecise: boolean;
  readonly bluetoothPermission: Permission;
  readonly locationPermission: RadioStatus['location'];
  readonly notificationPermission: Permission;
}

export const FRESH_INSTALL_SETTINGS: DeviceSettings = {
  screen: 'app',
  isOnline: true,
  isBluetoothOn: true,
  canAdvertise: true,
  isLocationServiceOn: true,
  isLocationPrecise: true,
  bluetoothPermission: 'undetermined',
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
};

export const GRANTED_SETTINGS: DeviceSettings = {
  ...FRESH_INSTALL_SETTINGS,
  bluetoothPermission: 'granted',
  locationPermission: 'always',
  notificationPermission: 'granted',
};

function getBluetoothState(settings: DeviceSettings): RadioStatus['bluetooth'] {
  if (settings.bluetoothPermission !== 'granted') return settings.bluetoothPermission;
  return settings.isBluetoothOn ? 'on' : 'off';
}

export function getRadioStatus(settings: DeviceSettings): RadioStatus {
  return {
    bluetooth: getBluetoothState(settings),
    canAdvertise: settings.canAdvertise,
    location: settings.locationPermission,
    isLocationPrecise: settings.isLocationPrecise,
    isLocationServiceOn: settings.isLocationServiceOn,
    notifications: settings.notificationPermission,
    detail: null,
  };
}
