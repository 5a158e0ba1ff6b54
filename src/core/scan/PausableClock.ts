import type { Clock } from '../common/Clock';

/** Measures monotonic time from its creation, without the time spent paused. */
export class PausableClock {
  private readonly clock: Clock;
  private originMs: number;
  private elapsedAtPauseMs: number | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
    this.originMs = clock.getMonotonicMs();
  }

  get isPaused(): boolean {
    return this.elapsedAtPauseMs !== null;
  }

  getElapsedMs(): number {
    return this.elapsedAtPauseMs ?? Math.round(this.clock.getMonotonicMs() - this.originMs);
  }

  pause(): void {
    this.elapsedAtPauseMs = this.getElapsedMs();
  }

  resume(): void {
    if (this.elapsedAtPauseMs === null) return;
    this.originMs = this.clock.getMonotonicMs() - this.elapsedAtPauseMs;
    this.elapsedAtPauseMs = null;
  }
}
