import type { HistoryEntry } from './BeaconReading';

export const HISTORY_SECONDS = 60;

/** Second, RSSI, smoothed RSSI in tenths of a decibel, and packet count. */
const FIELD_COUNT = 4;

/** A ring buffer with one entry per second, in one typed array because there is one per beacon. */
export class RssiHistory {
  private readonly fields = new Int32Array(HISTORY_SECONDS * FIELD_COUNT);

  /** `second` counts from 0, the second in which the beacon was listed. */
  setEntry(second: number, rssi: number, smoothedRssi: number, packetCount: number): void {
    const offset = (second % HISTORY_SECONDS) * FIELD_COUNT;
    this.fields[offset] = second;
    this.fields[offset + 1] = rssi;
    this.fields[offset + 2] = Math.round(smoothedRssi * 10);
    this.fields[offset + 3] = packetCount;
  }

  /** Returns the entries of the 60 seconds that end with `currentSecond`, oldest first. */
  listEntries(currentSecond: number): HistoryEntry[] {
    const entries: HistoryEntry[] = [];
    const firstSecond = Math.max(0, currentSecond - HISTORY_SECONDS + 1);
    for (let second = firstSecond; second <= currentSecond; second++) {
      const offset = (second % HISTORY_SECONDS) * FIELD_COUNT;
      const [storedSecond, rssi = 0, tenths = 0, packetCount = 0] = this.fields.subarray(offset);
      if (storedSecond !== second || packetCount === 0) continue;
      const ageSeconds = currentSecond - second;
      entries.push({ ageSeconds, rssi, smoothedRssi: tenths / 10, packetCount });
    }
    return entries;
  }
}
