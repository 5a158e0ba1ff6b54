// iBeacon and AltBeacon share one layout: company id, type code, UUID, major, minor and power.
import {
  APPLE_COMPANY_ID,
  IBEACON_BODY_LENGTH,
  IBEACON_SUBTYPE,
  MANUFACTURER_DATA_TYPE,
} from '../beacon/encode';
import { readInt8, readUint16BE, readUint16LE, readUint8, readUuid } from './bytes';
import { getElementType, getValueLength, VALUE_OFFSET } from './elements';
import type { AltBeaconFrame, IBeaconFrame } from './Frame';

const IBEACON_TYPE_CODE = (IBEACON_SUBTYPE << 8) | IBEACON_BODY_LENGTH;
/** The bytes between an iBeacon element's length byte and its UUID. */
const IBEACON_PREFIX = [
  MANUFACTURER_DATA_TYPE,
  APPLE_COMPANY_ID & 0xff,
  APPLE_COMPANY_ID >> 8,
  IBEACON_SUBTYPE,
  IBEACON_BODY_LENGTH,
];
const ALTBEACON_TYPE_CODE = 0xbeac;
/** The company id and the type code. */
const HEADER_LENGTH = 4;
const IBEACON_VALUE_LENGTH = HEADER_LENGTH + IBEACON_BODY_LENGTH;
const ALTBEACON_VALUE_LENGTH = IBEACON_VALUE_LENGTH + 1;

// Relative to the element's length byte.
const TYPE_CODE_OFFSET = 4;
export const UUID_OFFSET = 6;
const MAJOR_OFFSET = 22;
const MINOR_OFFSET = 24;
const POWER_OFFSET = 26;
const RESERVED_OFFSET = 27;

function hasTypeCode(data: Uint8Array, offset: number, typeCode: number): boolean {
  return (
    getElementType(data, offset) === MANUFACTURER_DATA_TYPE &&
    getValueLength(data, offset) >= HEADER_LENGTH &&
    readUint16BE(data, offset + TYPE_CODE_OFFSET) === typeCode
  );
}

export function readCompanyId(data: Uint8Array, offset: number): number {
  return readUint16LE(data, offset + VALUE_OFFSET);
}

/** Ignores the company id. Allows trailing bytes: some beacons append a battery level. */
export function hasIBeaconLayout(data: Uint8Array, offset: number): boolean {
  return (
    getValueLength(data, offset) >= IBEACON_VALUE_LENGTH &&
    hasTypeCode(data, offset, IBEACON_TYPE_CODE)
  );
}

/** Also matches an iBeacon that lacks fields. */
export function hasIBeaconPrefix(data: Uint8Array, offset: number): boolean {
  for (let index = 0; index < IBEACON_PREFIX.length; index++) {
    if (data[offset + 1 + index] !== IBEACON_PREFIX[index]) return false;
  }
  return true;
}

export function isIBeaconElement(data: Uint8Array, offset: number): boolean {
  // The length byte also counts the type byte.
  return (data[offset] as number) > IBEACON_VALUE_LENGTH && hasIBeaconPrefix(data, offset);
}

export function isAltBeaconElement(data: Uint8Array, offset: number): boolean {
  return (
    getValueLength(data, offset) >= ALTBEACON_VALUE_LENGTH &&
    hasTypeCode(data, offset, ALTBEACON_TYPE_CODE)
  );
}

/** A caller that has the UUID's text cached passes it as `uuid`. */
export function readIBeacon(
  data: Uint8Array,
  offset: number,
  uuid = readUuid(data, offset + UUID_OFFSET),
): IBeaconFrame {
  return {
    type: 'ibeacon',
    uuid,
    major: readUint16BE(data, offset + MAJOR_OFFSET),
    minor: readUint16BE(data, offset + MINOR_OFFSET),
    measuredPower: readInt8(data, offset + POWER_OFFSET),
  };
}

export function readAltBeacon(data: Uint8Array, offset: number): AltBeaconFrame {
  return {
    ...readIBeacon(data, offset),
    type: 'altbeacon',
    companyId: readCompanyId(data, offset),
    reserved: readUint8(data, offset + RESERVED_OFFSET),
  };
}
