import { APPLE_COMPANY_ID, encodeManufacturerData } from '../../../src/core/beacon/encode';
import type { IBeacon } from '../../../src/core/beacon/identity';
import { ADVERTISING_MANAGER_INTERFACE, type BluezAdapter } from './BluezAdapter';
import type { InterfaceDescription } from './SystemBus';

const ADVERTISEMENT_PATH = '/blebeaconsimulator/advertisement';
const ADVERTISEMENT_INTERFACE: InterfaceDescription = {
  name: 'org.bluez.LEAdvertisement1',
  methods: { Release: ['', ''] },
  properties: { Type: 's', ManufacturerData: 'a{qv}', MinInterval: 'u', MaxInterval: 'u' },
};
/** The usual iBeacon interval, and the minimum for a Bluetooth 4 non-connectable advertisement. */
const ADVERTISING_INTERVAL_MS = 100;

/** A null `beacon` gives an empty payload. BlueZ calls `onRelease` if it ends the registration. */
export function registerAdvertisement(
  adapter: BluezAdapter,
  beacon: IBeacon | null,
  onRelease: () => void,
): Promise<void> {
  adapter.bus.exportObject(ADVERTISEMENT_PATH, ADVERTISEMENT_INTERFACE, {
    Type: 'broadcast',
    ManufacturerData: beacon ? [[APPLE_COMPANY_ID, ['ay', encodeManufacturerData(beacon)]]] : [],
    MinInterval: ADVERTISING_INTERVAL_MS,
    MaxInterval: ADVERTISING_INTERVAL_MS,
    Release: onRelease,
  });
  return adapter.callMethod({
    interface: ADVERTISING_MANAGER_INTERFACE,
    member: 'RegisterAdvertisement',
    signature: 'oa{sv}',
    body: [ADVERTISEMENT_PATH, []],
  });
}

export function unregisterAdvertisement(adapter: BluezAdapter): Promise<void> {
  return adapter.callMethod({
    interface: ADVERTISING_MANAGER_INTERFACE,
    member: 'UnregisterAdvertisement',
    signature: 'o',
    body: [ADVERTISEMENT_PATH],
  });
}
