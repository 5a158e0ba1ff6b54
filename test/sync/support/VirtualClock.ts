import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Clock } from '../../../src/core/common/Clock';

interface Timer {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** A fake clock that needs no test runner, so that the benchmark can run the histories too. */
export class VirtualClock implements Clock {
  private startEpochMs = Date.UTC(2027, 0, 1);
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  readonly getEpochMs = () => this.startEpochMs + Math.floor(this.elapsedMs);
  readonly getMonotonicMs = () => this.elapsedMs;

  readonly setTimeout = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  readonly setInterval = (callback: () => void, intervalMs: number) => {
    const runTick = () => {
      cancelTimer = this.setTimeout(runTick, intervalMs);
      callback();
    };
    let cancelTimer = this.setTimeout(runTick, intervalMs);
    return () => cancelTimer();
  };

  /** Advances the wall time alone, as when a device sleeps. */
  suspendFor(durationMs: number) {
    this.startEpochMs += durationMs;
  }

  /** Runs the timers that are due within `durationMs` in order, settling promises after each. */
  async advanceBy(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((left, right) => left.dueMs - right.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.elapsedMs = timer.dueMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }
}

/** Returns `clock` with a wall time that is ahead by the adjustable `skewMs`. */
export function createSkewedClock(clock: Clock) {
  const skewedClock = {
    ...clock,
    skewMs: 0,
    getEpochMs: (): number => clock.getEpochMs() + skewedClock.skewMs,
  };
  return skewedClock;
}
