// Readers for the packet path, where a DataView per packet would cost more than the decoding.
// Callers check the bounds.

export const UUID_BYTE_COUNT = 16;

const HEX_DIGITS = '0123456789ABCDEF';
/** For each byte of a UUID, the index of its first digit in the dashed text. */
const UUID_DIGIT_INDEXES = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
/** Reused by `readUuid`, which overwrites everything except the dashes. */
const uuidCharCodes = Array.from({ length: 36 }, () => '-'.charCodeAt(0));

export function readUint8(data: Uint8Array, offset: number): number {
  return data[offset] as number;
}

export function readInt8(data: Uint8Array, offset: number): number {
  return (readUint8(data, offset) << 24) >> 24;
}

export function readUint16BE(data: Uint8Array, offset: number): number {
  return (readUint8(data, offset) << 8) | readUint8(data, offset + 1);
}

export function readUint16LE(data: Uint8Array, offset: number): number {
  return readUint8(data, offset) | (readUint8(data, offset + 1) << 8);
}

export function readUint32BE(data: Uint8Array, offset: number): number {
  return readUint16BE(data, offset) * 0x10000 + readUint16BE(data, offset + 2);
}

/** Returns the 16 bytes at `offset` in uppercase, with dashes. */
export function readUuid(data: Uint8Array, offset: number): string {
  for (let index = 0; index < UUID_BYTE_COUNT; index++) {
    const byte = readUint8(data, offset + index);
    const digitIndex = UUID_DIGIT_INDEXES[index] as number;
    uuidCharCodes[digitIndex] = HEX_DIGITS.charCodeAt(byte >> 4);
    uuidCharCodes[digitIndex + 1] = HEX_DIGITS.charCodeAt(byte & 0x0f);
  }
  return String.fromCharCode(...uuidCharCodes);
}

/** Formats (76, 2) as "0x004C". */
export function formatHexNumber(value: number, byteCount: number): string {
  const digits = value.toString(16).toUpperCase();
  return `0x${digits.padStart(2 * byteCount, '0')}`;
}
