import { hex } from '@scure/base';

import type { Clock } from '../common/Clock';
import type { Sighting } from '../scan/Sighting';
import { formatCsv, type CsvCell } from './formatCsv';
import { RECORDING_COLUMNS, type RecordedSighting } from './recordingFormat';

export const RECORDING_HEADER = formatCsv([RECORDING_COLUMNS]);

function getCells({ epochMs, sighting }: RecordedSighting): CsvCell[] {
  const { uuid, major, minor, measuredPower, rssi, address, data } = sighting;
  const time = new Date(epochMs).toISOString();
  return [time, uuid, major, minor, measuredPower, rssi, address, data && hex.encode(data)];
}

/** Timestamps sightings as they arrive, and formats them in batches, off the packet path. */
export class RecordingWriter {
  private readonly clock: Clock;
  private pendingRows: RecordedSighting[] = [];
  private epochOffsetMs = -Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  addSighting(sighting: Sighting): void {
    const monotonicMs = this.clock.getMonotonicMs();
    // The offset never decreases, so rows keep their order and spacing if the wall clock is set back.
    this.epochOffsetMs = Math.max(this.epochOffsetMs, this.clock.getEpochMs() - monotonicMs);
    this.pendingRows.push({ epochMs: Math.round(this.epochOffsetMs + monotonicMs), sighting });
  }

  /** Returns the CSV lines added since the last call. A file starts with `RECORDING_HEADER`. */
  takeText(): string {
    const rows = this.pendingRows;
    this.pendingRows = [];
    return formatCsv(rows.map(getCells));
  }
}
