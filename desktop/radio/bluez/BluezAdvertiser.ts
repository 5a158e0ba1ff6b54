import { APPLE_COMPANY_ID, encodeManufacturerData } from '../../../src/core/beacon/encode';
import type { IBeacon } from '../../../src/core/beacon/identity';
import { UserError } from '../../../src/core/common/errors';
import type { Advertiser } from '../RadioDriver';
import type { AdapterMonitor } from './AdapterMonitor';
import { ADVERTISING_MANAGER_INTERFACE, type BluezAdapter } from './BluezAdapter';
import { isBusError, type InterfaceDescription } from './SystemBus';

const ADVERTISEMENT_PATH = '/blebeaconsimulator/advertisement';
const ADVERTISEMENT_INTERFACE: InterfaceDescription = {
  name: 'org.bluez.LEAdvertisement1',
  methods: { Release: ['', ''] },
  properties: { Type: 's', ManufacturerData: 'a{qv}', MinInterval: 'u', MaxInterval: 'u' },
};
/** The usual iBeacon interval, and the minimum for a Bluetooth 4 non-connectable advertisement. */
const ADVERTISING_INTERVAL_MS = 100;

export class BluezAdvertiser implements Advertiser {
  private readonly monitor: AdapterMonitor;
  private registeredAdapter: BluezAdapter | null = null;

  constructor(monitor: AdapterMonitor) {
    this.monitor = monitor;
  }

  async start(beacon: IBeacon, onLost: (error: Error) => void): Promise<void> {
    const adapter = this.monitor.getAdapter();
    // BlueZ also accepts a new payload through PropertiesChanged, but does not confirm that.
    await this.stop();
    adapter.bus.exportObject(ADVERTISEMENT_PATH, ADVERTISEMENT_INTERFACE, {
      Type: 'broadcast',
      ManufacturerData: [[APPLE_COMPANY_ID, ['ay', encodeManufacturerData(beacon)]]],
      MinInterval: ADVERTISING_INTERVAL_MS,
      MaxInterval: ADVERTISING_INTERVAL_MS,
      Release: () => {
        if (!this.registeredAdapter) return;
        this.registeredAdapter = null;
        onLost(new UserError('The Bluetooth service ended the broadcast'));
      },
    });

    try {
      await adapter.callMethod({
        interface: ADVERTISING_MANAGER_INTERFACE,
        member: 'RegisterAdvertisement',
        signature: 'oa{sv}',
        body: [ADVERTISEMENT_PATH, []],
      });
    } catch (cause) {
      if (!isBusError(cause, 'NotPermitted')) throw cause;
      const detail = 'Stop another program that is broadcasting.';
      throw new UserError('The adapter has no free advertising slot', { detail, cause });
    }
    this.registeredAdapter = adapter;
  }

  async stop(): Promise<void> {
    const adapter = this.registeredAdapter;
    this.registeredAdapter = null;
    try {
      await adapter?.callMethod({
        interface: ADVERTISING_MANAGER_INTERFACE,
        member: 'UnregisterAdvertisement',
        signature: 'o',
        body: [ADVERTISEMENT_PATH],
      });
    } catch {
      // The registration has already ended, with the adapter, the daemon or the bus connection.
    }
  }
}
