export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time, for timestamps. It can jump in either direction. */
  getEpochMs(): number;
  /** Time that never decreases, for durations. It does not advance while a phone sleeps. */
  getMonotonicMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimeout(resolve, delayMs));
}

/** Settles like `operation`, or rejects with `createError()` after `timeoutMs`. */
export function withTimeout<T>(
  clock: Clock,
  operation: Promise<T>,
  timeoutMs: number,
  createError: () => Error,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(() => reject(createError()), timeoutMs);
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
