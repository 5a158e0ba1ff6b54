import { clearLine, cursorTo } from 'node:readline';

import { formatCountdown } from '../../../src/core/scenario/describe';
import type { ScenarioPlayer } from '../../../src/core/scenario/ScenarioPlayer';
import type { OutputStream } from '../CliContext';
import { truncateLine } from '../truncateLine';

const BAR_WIDTH = 24;

/** A line that is redrawn in place. It writes nothing unless the stream is a terminal. */
export class ProgressLine {
  private readonly stream: OutputStream;

  constructor(stream: OutputStream) {
    this.stream = stream;
  }

  drawProgress(player: ScenarioPlayer): void {
    if (!this.stream.isTTY || !player.playback) return;
    const { current, timeline } = player.playback;
    const elapsedMs = player.getElapsedMs();
    const fraction = (elapsedMs - current.startMs) / (current.endMs - current.startMs);
    const bar = '█'.repeat(Math.round(fraction * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    const total = Number.isFinite(timeline.durationMs)
      ? `${formatCountdown(timeline.durationMs - elapsedMs)} in all`
      : 'repeats until Ctrl-C';
    const line = `${bar} ${formatCountdown(current.endMs - elapsedMs)} left, ${total}`;
    this.clearProgress();
    this.stream.write(truncateLine(line, this.stream));
  }

  clearProgress(): void {
    if (!this.stream.isTTY) return;
    cursorTo(this.stream, 0);
    clearLine(this.stream, 0);
  }
}
