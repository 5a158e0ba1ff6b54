import { z } from 'zod';

import type { CancelTimer, Clock } from '../../src/core/common/Clock';

/** Below the limit of setTimeout, which is 2^31 − 1 ms. */
const MAX_SECONDS = 2_000_000;
const MESSAGE = `Enter a number of seconds above 0 and up to ${MAX_SECONDS}`;

export const secondsSchema = z.coerce.number(MESSAGE).positive(MESSAGE).max(MAX_SECONDS, MESSAGE);

/** Returns the end of a sentence that announces an activity. */
export function describeTimeLimit(seconds: number | undefined): string {
  return seconds === undefined ? '. Press Ctrl-C to stop.' : ` for ${seconds} s.`;
}

/** Resolves like the first of `events`, or with undefined after `seconds` if that is given. */
export function waitWithTimeLimit<T>(
  clock: Clock,
  seconds: number | undefined,
  events: readonly Promise<T | void>[],
): Promise<T | void> {
  let cancelTimer: CancelTimer | undefined;
  const timeLimit = new Promise<void>((resolve) => {
    if (seconds !== undefined) cancelTimer = clock.setTimeout(resolve, seconds * 1000);
  });
  return Promise.race([...events, timeLimit]).finally(cancelTimer);
}
