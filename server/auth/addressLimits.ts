import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/common/durations';
import { createRateLimitError } from '../errors';
import type { AddressState } from '../Store';

interface RollingLimit {
  readonly maxCount: number;
  readonly windowMs: number;
}

/** The longest window of any limit. Older events are forgotten. */
export const ADDRESS_HISTORY_MS = DAY_MS;

const FAILURE_LIMIT: RollingLimit = { maxCount: 20, windowMs: DAY_MS };
const SEND_LIMITS: readonly RollingLimit[] = [
  { maxCount: 1, windowMs: MINUTE_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** Returns the time until `limit` allows another event. `eventTimes` is in ascending order. */
function getDelayMs(eventTimes: readonly number[], limit: RollingLimit, now: number): number {
  const oldestCountedTime = eventTimes.at(-limit.maxCount);
  return oldestCountedTime === undefined ? 0 : oldestCountedTime + limit.windowMs - now;
}

export function appendEventTime(eventTimes: readonly number[], now: number): number[] {
  return [...eventTimes.filter((time) => time > now - ADDRESS_HISTORY_MS), now];
}

export function assertFailureLimit({ failureTimes }: AddressState, now: number): void {
  const delayMs = getDelayMs(failureTimes, FAILURE_LIMIT, now);
  if (delayMs > 0) throw createRateLimitError('Too many wrong codes for this address', delayMs);
}

export function assertSendLimits({ sendTimes }: AddressState, now: number): void {
  const delayMs = Math.max(...SEND_LIMITS.map((limit) => getDelayMs(sendTimes, limit, now)));
  if (delayMs > 0) throw createRateLimitError('A code was sent to this address recently', delayMs);
}
