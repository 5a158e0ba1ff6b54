import { HOUR_MS, MINUTE_MS } from '../src/core/common/durations';
import { describeError } from '../src/core/common/errors';
import { formatCount } from '../src/core/common/text';
import { SyncError } from '../src/core/sync/SyncClient';

function formatDelay(delayMs: number): string {
  if (delayMs > HOUR_MS) return formatCount(Math.ceil(delayMs / HOUR_MS), 'hour');
  if (delayMs > MINUTE_MS) return formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
  return formatCount(Math.ceil(delayMs / 1000), 'second');
}

export function createRateLimitError(reason: string, retryAfterMs: number): SyncError {
  const message = `${reason}. Try again in ${formatDelay(retryAfterMs)}`;
  return new SyncError('rate-limited', message, { retryAfterMs });
}

export function createUnauthorizedError(): SyncError {
  return new SyncError('unauthorized', 'The session has ended. Sign in again');
}

export function createStartupError(failedStep: string, cause: unknown): Error {
  // A failed connection to a host with several addresses is an AggregateError with no message.
  const firstCause: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
  return new Error(`${failedStep}: ${describeError(firstCause)}`, { cause });
}
