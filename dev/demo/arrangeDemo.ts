import { hex } from '@scure/base';

import { encodeAdvertisement } from '../../src/core/beacon/encode';
import type { Lab } from '../Lab';
import { GRANTED_SETTINGS } from '../system/deviceSettings';
import { GIFT_SHOP_BEACON, MUSEUM_UUID, TICKETS_BEACON } from './demoGroups';

// The scanner hears one beacon in each of Immediate, Near and Far.
const BROADCASTER_POSITION = { x: 1.8, y: 3.3 };
const SCANNER_POSITION = { x: 3.4, y: 2.1 };
// These have another UUID than the broadcast, so that stopping it still exits the lobby's region.
const FIXED_BEACONS = [
  { beacon: TICKETS_BEACON, position: { x: 3.6, y: 1.85 } },
  { beacon: GIFT_SHOP_BEACON, position: { x: 6.6, y: 4.5 } },
];

/** The dev process's part of "Load demo". The first device broadcasts, and the others scan. */
export function arrangeDemo(lab: Lab): void {
  lab.air.setNoisy(true);
  for (const { beacon, position } of FIXED_BEACONS) {
    const payload = hex.encode(encodeAdvertisement({ ...beacon, uuid: MUSEUM_UUID }));
    lab.removeStation(beacon.label);
    lab.addFixedBeacons(payload, beacon.label);
    lab.moveStation(beacon.label, position);
  }

  const devices = lab.devices.filter(({ host }) => host === 'lab-page');
  for (const [index, device] of devices.entries()) {
    const position = [BROADCASTER_POSITION, SCANNER_POSITION][index];
    if (position) lab.moveStation(device.name, position);
    device.updateSettings(GRANTED_SETTINGS);
    lab.emitDeviceEvent(device.name, {
      type: 'demo',
      role: index === 0 ? 'broadcaster' : 'scanner',
    });
  }
}
