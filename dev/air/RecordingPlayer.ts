import { action, makeObservable, observableStruct } from 'mobx';

import type { CancelTimer, Clock } from '../../src/core/common/Clock';
import { UserError } from '../../src/core/common/errors';
import { getSightingPayload } from '../../src/core/recording/recordingFormat';
import { RecordingReader } from '../../src/core/recording/RecordingReader';
import type { PlaybackState } from '../protocol';
import type { Air } from './Air';

const TICK_INTERVAL_MS = 20;

/** Plays one recording onto the air, once, at its original pace. */
export class RecordingPlayer {
  playback: PlaybackState | null = null;

  private readonly air: Air;
  private readonly clock: Clock;
  private cancelTicks: CancelTimer | null = null;

  constructor(air: Air, clock: Clock) {
    this.air = air;
    this.clock = clock;
    makeObservable<this, 'setPlayback'>(this, { playback: observableStruct, setPlayback: action });
  }

  /** Replaces the current playback. Throws a `UserError`, and changes nothing, for invalid `text`. */
  play(fileName: string, text: string): void {
    const reader = new RecordingReader();
    const rows = [...reader.readChunk(text), ...reader.readEnd()];
    const [firstRow, lastRow] = [rows.at(0), rows.at(-1)];
    if (!firstRow || !lastRow) throw new UserError('The recording has no packets');
    this.stop();

    const durationSeconds = Math.ceil((lastRow.epochMs - firstRow.epochMs) / 1_000);
    const startMs = this.clock.getMonotonicMs();
    let rowIndex = 0;
    this.setPlayback({ fileName, durationSeconds, elapsedSeconds: 0 });
    this.cancelTicks = this.clock.setInterval(() => {
      const elapsedMs = this.clock.getMonotonicMs() - startMs;
      let row = rows[rowIndex];
      while (row && row.epochMs - firstRow.epochMs <= elapsedMs) {
        const { rssi, address } = row.sighting;
        this.air.injectPacket({ data: getSightingPayload(row.sighting), rssi, address });
        row = rows[++rowIndex];
      }
      if (!row) return this.stop();
      this.setPlayback({
        fileName,
        durationSeconds,
        elapsedSeconds: Math.floor(elapsedMs / 1_000),
      });
    }, TICK_INTERVAL_MS);
  }

  stop(): void {
    this.cancelTicks?.();
    this.setPlayback(null);
  }

  private setPlayback(playback: PlaybackState | null): void {
    this.playback = playback;
  }
}
