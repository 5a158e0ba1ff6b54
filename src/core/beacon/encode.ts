import { hex } from '@scure/base';

import type { IBeacon } from './identity';

export const APPLE_COMPANY_ID = 0x004c;
export const MANUFACTURER_DATA_TYPE = 0xff;
export const SERVICE_DATA_TYPE = 0x16;
export const IBEACON_SUBTYPE = 0x02;
/** The byte count of UUID, major, minor and measured power. */
export const IBEACON_BODY_LENGTH = 0x15;

const FLAGS_ELEMENT = [0x02, 0x01, 0x06];

/** Returns the 23 bytes that follow the company id, which is the form that BlueZ and Windows take. */
export function encodeManufacturerData(beacon: IBeacon): Uint8Array {
  const bytes = new Uint8Array(2 + IBEACON_BODY_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set([IBEACON_SUBTYPE, IBEACON_BODY_LENGTH]);
  bytes.set(hex.decode(beacon.uuid.replaceAll('-', '')), 2);
  view.setUint16(18, beacon.major);
  view.setUint16(20, beacon.minor);
  view.setInt8(22, beacon.measuredPower);
  return bytes;
}

/** Returns the complete 30-byte advertising payload: flags, then the manufacturer element. */
export function encodeAdvertisement(beacon: IBeacon): Uint8Array {
  const element = [
    MANUFACTURER_DATA_TYPE,
    APPLE_COMPANY_ID & 0xff,
    APPLE_COMPANY_ID >> 8,
    ...encodeManufacturerData(beacon),
  ];
  return Uint8Array.from([...FLAGS_ELEMENT, element.length, ...element]);
}
