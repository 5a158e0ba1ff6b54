// BlueZ and noble deliver parsed fields. These functions restore the payload that the decoder reads.
import { MANUFACTURER_DATA_TYPE, SERVICE_DATA_TYPE } from '../../src/core/beacon/encode';

const HEADER_LENGTH = 4;
/** A 16-bit UUID: alone, as noble gives it, or inside the Bluetooth base UUID, as BlueZ does. */
const SHORT_SERVICE_UUID = /^(?:0000)?([0-9a-f]{4})(?:-0000-1000-8000-00805f9b34fb)?$/;

function encodeElement(type: number, id: number, data: Uint8Array): Buffer {
  const element = Buffer.alloc(HEADER_LENGTH + data.length);
  element.set([element.length - 1, type, id & 0xff, id >> 8]);
  element.set(data, HEADER_LENGTH);
  return element;
}

export function encodeManufacturerElement(companyId: number, data: Uint8Array): Buffer {
  return encodeElement(MANUFACTURER_DATA_TYPE, companyId, data);
}

/** Returns no bytes for a 32-bit or 128-bit `serviceUuid`, which no beacon format uses. */
export function encodeServiceElement(serviceUuid: string, data: Uint8Array): Buffer {
  const shortUuid = SHORT_SERVICE_UUID.exec(serviceUuid)?.[1];
  if (!shortUuid) return Buffer.alloc(0);
  return encodeElement(SERVICE_DATA_TYPE, parseInt(shortUuid, 16), data);
}
