import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RadioOff from 'lucide-react-native/icons/radio-off';

import type { Blocker } from '../../core/radio/blockers';

interface BlockerGuide {
  readonly icon: LucideIcon;
  readonly reason: string;
  readonly remedy: string;
}

export const BLOCKER_GUIDES: Record<Blocker, BlockerGuide> = {
  'bluetooth-unavailable': {
    icon: BluetoothOff,
    reason:
      'Beacons are Bluetooth Low Energy signals, and the app cannot reach a Bluetooth radio on this device.',
    remedy:
      'Connect or enable a Bluetooth adapter. Without one you can still edit, import and export beacons.',
  },
  'bluetooth-denied': {
    icon: BluetoothOff,
    reason: 'The app uses this device’s Bluetooth radio to broadcast beacons and to hear them.',
    remedy:
      'In the system settings for this app, allow Bluetooth. Android calls it Nearby devices.',
  },
  'bluetooth-off': {
    icon: BluetoothOff,
    reason:
      'Beacons are Bluetooth signals, so this device can neither send nor hear them without it.',
    remedy: 'Turn Bluetooth on in the system settings, then come back.',
  },
  'advertising-unsupported': {
    icon: RadioOff,
    reason: 'Its Bluetooth radio or its operating system does not let apps send beacon signals.',
    remedy:
      'Scan with this device, and broadcast from another. Export or sync takes your groups there.',
  },
  'location-service-off': {
    icon: MapPinOff,
    reason:
      'Beacons can reveal where you are, so the system reports none while Location is off. The app never reads your position.',
    remedy:
      'Turn Location on in the system settings. On an iPhone or iPad it is under Privacy & Security, Location Services.',
  },
  'location-denied': {
    icon: MapPinOff,
    reason:
      'Beacons can reveal where you are, so the system reports them only to apps with location access. The app never reads your position.',
    remedy: 'In the system settings for this app, allow Location while using the app.',
  },
  'precise-location-off': {
    icon: LocateOff,
    reason:
      'With only an approximate location the system reports no beacons at all. The app never reads your position.',
    remedy: 'In the system settings for this app, open Location and turn on Precise location.',
  },
  'always-location-denied': {
    icon: MapPinOff,
    reason:
      'Monitoring watches for beacons while the app is closed, which the system allows only with location access at all times.',
    remedy:
      'In the system settings for this app, set Location to Always. Android calls it Allow all the time.',
  },
  'notifications-denied': {
    icon: BellOff,
    reason:
      'Monitoring reports each region entry and exit with a notification that names the beacon.',
    remedy: 'In the system settings for this app, allow Notifications.',
  },
};
