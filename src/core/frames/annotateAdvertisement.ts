import { formatCount, formatDbm } from '../common/text';
import { formatHexNumber, UUID_BYTE_COUNT } from './bytes';
import {
  endsInTruncatedElement,
  getElementEnd,
  getElementType,
  getValueLength,
  isCompleteElement,
} from './elements';
import { isIBeaconElement, readCompanyId, readIBeacon } from './manufacturerData';

export interface FrameField {
  readonly name: string;
  /** The meaning of `bytes`, in the user's words. */
  readonly value: string;
  readonly bytes: Uint8Array;
}

const ELEMENT_NAMES: Readonly<Record<number, string>> = {
  0x01: 'Flags',
  0x02: 'Service UUIDs',
  0x03: 'Service UUIDs',
  0x06: 'Service UUIDs',
  0x07: 'Service UUIDs',
  0x08: 'Short name',
  0x09: 'Name',
  0x0a: 'Transmit power',
  0x16: 'Service data',
  0xff: 'Manufacturer data',
};

function annotateOpaqueBytes(name: string, bytes: Uint8Array): FrameField[] {
  return bytes.length > 0 ? [{ name, value: formatCount(bytes.length, 'byte'), bytes }] : [];
}

function annotateIBeacon(element: Uint8Array): FrameField[] {
  const { uuid, major, minor, measuredPower } = readIBeacon(element, 0);
  let offset = 0;
  const takeField = (name: string, byteCount: number, value: string): FrameField => {
    offset += byteCount;
    return { name, value, bytes: element.subarray(offset - byteCount, offset) };
  };
  return [
    takeField('Length', 1, formatCount(getValueLength(element, 0) + 1, 'byte')),
    takeField('Type', 1, 'Manufacturer data'),
    takeField('Company id', 2, `${formatHexNumber(readCompanyId(element, 0), 2)}, Apple`),
    takeField('Beacon type', 2, 'iBeacon'),
    takeField('UUID', UUID_BYTE_COUNT, uuid),
    takeField('Major', 2, String(major)),
    takeField('Minor', 2, String(minor)),
    takeField('Measured power', 1, formatDbm(measuredPower)),
    ...annotateOpaqueBytes('Vendor data', element.subarray(offset)),
  ];
}

function annotateElement(element: Uint8Array): FrameField[] {
  if (isIBeaconElement(element, 0)) return annotateIBeacon(element);
  const type = getElementType(element, 0);
  return annotateOpaqueBytes(ELEMENT_NAMES[type] ?? `Element ${formatHexNumber(type, 1)}`, element);
}

/** Splits a payload into consecutive fields that cover each byte once. */
export function annotateAdvertisement(data: Uint8Array): FrameField[] {
  const fields: FrameField[] = [];
  let offset = 0;
  for (; isCompleteElement(data, offset); offset = getElementEnd(data, offset)) {
    fields.push(...annotateElement(data.subarray(offset, getElementEnd(data, offset))));
  }
  const remainderName = endsInTruncatedElement(data) ? 'Incomplete element' : 'Padding';
  return [...fields, ...annotateOpaqueBytes(remainderName, data.subarray(offset))];
}
