// An advertising payload is a sequence of elements: a length byte, a type byte, then the value.
// An element is addressed by the offset of its length byte.

export const NOT_FOUND = -1;
/** From the length byte to the value. */
export const VALUE_OFFSET = 2;

type ElementPredicate = (data: Uint8Array, offset: number) => boolean;

export function getElementType(data: Uint8Array, offset: number): number {
  return data[offset + 1] as number;
}

export function getValueLength(data: Uint8Array, offset: number): number {
  return (data[offset] as number) - 1;
}

/** Returns the offset after the element, which exceeds `data.length` if it is truncated. */
export function getElementEnd(data: Uint8Array, offset: number): number {
  return offset + 1 + (data[offset] as number);
}

/** False at the end of `data`, at a truncated element, and at a zero length, which starts padding. */
export function isCompleteElement(data: Uint8Array, offset: number): boolean {
  return offset < data.length && data[offset] !== 0 && getElementEnd(data, offset) <= data.length;
}

/** Returns the offset of the first complete element that matches, or `NOT_FOUND`. */
export function findElement(data: Uint8Array, isMatch: ElementPredicate): number {
  for (let offset = 0; isCompleteElement(data, offset); offset = getElementEnd(data, offset)) {
    if (isMatch(data, offset)) return offset;
  }
  return NOT_FOUND;
}

export function endsInTruncatedElement(data: Uint8Array): boolean {
  let offset = 0;
  while (isCompleteElement(data, offset)) offset = getElementEnd(data, offset);
  return offset < data.length && data[offset] !== 0;
}
