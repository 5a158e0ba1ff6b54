import { hex } from '@scure/base';

import { SERVICE_DATA_TYPE } from '../beacon/encode';
import { readInt8, readUint16BE, readUint16LE, readUint32BE, readUint8 } from './bytes';
import { getElementEnd, getElementType, getValueLength, VALUE_OFFSET } from './elements';
import type { EddystoneFrame, NoFrame } from './Frame';

const EDDYSTONE_SERVICE_UUID = 0xfeaa;
const SERVICE_UUID_LENGTH = 2;

const URL_SCHEMES = ['http://www.', 'https://www.', 'http://', 'https://'];
const URL_DOMAINS = ['.com', '.org', '.edu', '.net', '.info', '.biz', '.gov'];
const URL_EXPANSIONS = [...URL_DOMAINS.map((domain) => `${domain}/`), ...URL_DOMAINS];
const PRINTABLE_ASCII = /^[\x21-\x7e]+$/;

const PLAIN_TLM_VERSION = 0;
const NO_BATTERY = 0;
const NO_TEMPERATURE = 0x8000;

function readUid(frame: Uint8Array): EddystoneFrame {
  return {
    type: 'eddystone-uid',
    namespace: hex.encode(frame.subarray(2, 12)),
    instance: hex.encode(frame.subarray(12, 18)),
    txPowerAt0m: readInt8(frame, 1),
  };
}

function readUrl(frame: Uint8Array): EddystoneFrame | NoFrame {
  const scheme = URL_SCHEMES[readUint8(frame, 2)];
  const location = Array.from(
    frame.subarray(3),
    (byte) => URL_EXPANSIONS[byte] ?? String.fromCharCode(byte),
  ).join('');
  if (!scheme || !PRINTABLE_ASCII.test(location)) {
    return { type: 'none', reason: 'The Eddystone-URL frame has bytes that a URL cannot hold' };
  }
  return { type: 'eddystone-url', url: scheme + location, txPowerAt0m: readInt8(frame, 1) };
}

function readTlm(frame: Uint8Array): EddystoneFrame | NoFrame {
  if (frame[1] !== PLAIN_TLM_VERSION) {
    return { type: 'none', reason: 'The Eddystone-TLM frame is encrypted or of a newer version' };
  }
  const batteryMv = readUint16BE(frame, 2);
  // Signed 8.8 fixed point.
  const temperatureC = readInt8(frame, 4) + readUint8(frame, 5) / 256;
  return {
    type: 'eddystone-tlm',
    batteryMv: batteryMv === NO_BATTERY ? null : batteryMv,
    temperatureC: readUint16BE(frame, 4) === NO_TEMPERATURE ? null : temperatureC,
    advCount: readUint32BE(frame, 6),
    uptimeDeciseconds: readUint32BE(frame, 10),
  };
}

function readEid(frame: Uint8Array): EddystoneFrame {
  return {
    type: 'eddystone-eid',
    eid: hex.encode(frame.subarray(2, 10)),
    txPowerAt0m: readInt8(frame, 1),
  };
}

const READERS_BY_FRAME_TYPE = new Map([
  // Some beacons omit the two reserved bytes that end a UID frame.
  [0x00, { minLength: 18, readFrame: readUid }],
  [0x10, { minLength: 4, readFrame: readUrl }],
  [0x20, { minLength: 14, readFrame: readTlm }],
  [0x30, { minLength: 10, readFrame: readEid }],
]);

export function isEddystoneElement(data: Uint8Array, offset: number): boolean {
  return (
    getElementType(data, offset) === SERVICE_DATA_TYPE &&
    getValueLength(data, offset) > SERVICE_UUID_LENGTH &&
    readUint16LE(data, offset + VALUE_OFFSET) === EDDYSTONE_SERVICE_UUID
  );
}

export function readEddystone(data: Uint8Array, offset: number): EddystoneFrame | NoFrame {
  const frameOffset = offset + VALUE_OFFSET + SERVICE_UUID_LENGTH;
  const frame = data.subarray(frameOffset, getElementEnd(data, offset));
  const reader = READERS_BY_FRAME_TYPE.get(readUint8(frame, 0));
  if (!reader) return { type: 'none', reason: 'The Eddystone frame is not UID, URL, TLM or EID' };
  if (frame.length < reader.minLength) {
    return { type: 'none', reason: 'The Eddystone frame is cut short' };
  }
  return reader.readFrame(frame);
}
