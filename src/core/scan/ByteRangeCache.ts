interface Entry<Value> {
  readonly bytes: Uint8Array;
  readonly value: Value;
}

const FNV_PRIME = 0x01000193;

/** Returns a 30-bit FNV-1a hash, which engines store without allocating. */
function hashRange(data: Uint8Array, offset: number, length: number): number {
  let hash = length;
  for (let index = offset; index < offset + length; index++) {
    hash = Math.imul(hash ^ (data[index] as number), FNV_PRIME);
  }
  return hash >>> 2;
}

function containsAt(data: Uint8Array, offset: number, bytes: Uint8Array): boolean {
  for (let index = 0; index < bytes.length; index++) {
    if (data[offset + index] !== bytes[index]) return false;
  }
  return true;
}

/** Memoizes a function of a byte range. A hit allocates nothing. A full cache is emptied. */
export class ByteRangeCache<Value> {
  private readonly entriesByHash = new Map<number, Entry<Value>>();
  private readonly computeValue: (bytes: Uint8Array) => Value;
  private readonly maxEntryCount: number;

  constructor(computeValue: (bytes: Uint8Array) => Value, maxEntryCount: number) {
    this.computeValue = computeValue;
    this.maxEntryCount = maxEntryCount;
  }

  getValue(data: Uint8Array, offset: number, length: number): Value {
    const hash = hashRange(data, offset, length);
    const entry = this.entriesByHash.get(hash);
    if (entry?.bytes.length === length && containsAt(data, offset, entry.bytes)) return entry.value;

    if (this.entriesByHash.size >= this.maxEntryCount) this.entriesByHash.clear();
    // A copy, because `data` can be a view of a much larger buffer.
    const bytes = new Uint8Array(data.subarray(offset, offset + length));
    const value = this.computeValue(bytes);
    this.entriesByHash.set(hash, { bytes, value });
    return value;
  }
}
