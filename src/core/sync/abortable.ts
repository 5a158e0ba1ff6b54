import type { Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Emitter';
import { SyncError } from './SyncClient';

const CALL_TIMEOUT_MS = 10_000;

interface CallOptions {
  readonly signal?: AbortSignal;
  /** The wait time of a long poll, which is added to the timeout. */
  readonly waitMs?: number;
}

function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Resolves when `signal` aborts or `timeoutMs` has passed, whichever is first. */
export async function waitForAbort(
  clock: Clock,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<void> {
  const cleanups: (() => void)[] = [];
  await new Promise<void>((resolve) => {
    cleanups.push(subscribeToAbort(signal, resolve));
    if (timeoutMs !== undefined) cleanups.push(clock.setTimeout(resolve, timeoutMs));
  });
  for (const cleanup of cleanups) cleanup();
}

/** Runs a `SyncClient` call. After a timeout or an abort it rejects, and drops a late response. */
export function callWithTimeout<Result>(
  clock: Clock,
  call: (signal: AbortSignal) => Promise<Result>,
  { signal, waitMs = 0 }: CallOptions = {},
): Promise<Result> {
  const controller = new AbortController();
  const cleanups: (() => void)[] = [];
  return new Promise<Result>((resolve, reject) => {
    const abortCall = (message: string): void => {
      reject(new SyncError('unavailable', message));
      controller.abort();
    };
    if (signal) cleanups.push(subscribeToAbort(signal, () => abortCall('The call was cancelled')));
    if (controller.signal.aborted) return;
    cleanups.push(
      clock.setTimeout(
        () => abortCall('The server did not answer in time'),
        waitMs + CALL_TIMEOUT_MS,
      ),
    );
    call(controller.signal).then(resolve, reject);
  }).finally(() => {
    for (const cleanup of cleanups) cleanup();
  });
}
