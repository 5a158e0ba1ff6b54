import type { TrackerSettings } from '../scan/BeaconReading';
import { BeaconTracker } from '../scan/BeaconTracker';
import { formatCsv } from './formatCsv';
import type { RecordedSighting } from './recordingFormat';

const SNAPSHOT_INTERVAL_MS = 1000;

export const ANALYSIS_HEADER = formatCsv([
  ['time', 'uuid', 'major', 'minor', 'rssi', 'smoothed_rssi', 'distance_m', 'proximity', 'stale'],
]);

/** Replays a recording through the dashboard's tracker, and lists its readings once a second. */
export class RecordingAnalyzer {
  private readonly tracker: BeaconTracker;
  private startEpochMs: number | null = null;
  // Relative to the first packet.
  private lastPacketMs = 0;
  private nextSnapshotMs = SNAPSHOT_INTERVAL_MS;

  constructor(settings: TrackerSettings) {
    this.tracker = new BeaconTracker(settings);
  }

  get hasExceededBeaconLimit(): boolean {
    return this.tracker.lastOverflowMs !== null;
  }

  get isShorterThanOneSecond(): boolean {
    return this.lastPacketMs < SNAPSHOT_INTERVAL_MS;
  }

  /** Yields the CSV lines of each second that `rows` completes. */
  *analyzeRows(rows: readonly RecordedSighting[]): Generator<string> {
    for (const { epochMs, sighting } of rows) {
      this.startEpochMs ??= epochMs;
      this.lastPacketMs = epochMs - this.startEpochMs;
      while (this.nextSnapshotMs < this.lastPacketMs) yield this.takeSnapshot();
      this.tracker.addSighting(sighting, this.lastPacketMs, epochMs);
    }
  }

  /** Returns the last second's lines if the recording ends exactly on it, else "". */
  analyzeEnd(): string {
    return this.nextSnapshotMs === this.lastPacketMs ? this.takeSnapshot() : '';
  }

  private takeSnapshot(): string {
    const time = new Date((this.startEpochMs ?? 0) + this.nextSnapshotMs).toISOString();
    this.tracker.advanceTo(this.nextSnapshotMs);
    this.nextSnapshotMs += SNAPSHOT_INTERVAL_MS;
    if (this.tracker.beaconCount === 0) {
      // Nothing is listed until the next packet, so the rest of the gap is skipped.
      const gapEndMs = Math.ceil(this.lastPacketMs / SNAPSHOT_INTERVAL_MS) * SNAPSHOT_INTERVAL_MS;
      this.nextSnapshotMs = Math.max(this.nextSnapshotMs, gapEndMs);
    }
    const rows = this.tracker.listReadings().map((reading) => {
      const { uuid, major, minor, rssi, smoothedRssi, distanceM, proximity, stale } = reading;
      return [time, uuid, major, minor, rssi, smoothedRssi, distanceM, proximity, stale];
    });
    return formatCsv(rows);
  }
}
