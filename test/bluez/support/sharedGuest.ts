import { afterAll, beforeEach, expect } from 'vitest';

import { Guest } from '../guest/Guest';

export const POLL_OPTIONS = { timeout: 60_000 };

/** Boots one guest for the calling test file, and restores its defaults before each test. */
export async function bootSharedGuest() {
  const guest = await Guest.boot();
  beforeEach(() => guest.restoreDefaults());
  afterAll(() => guest.stop());
  return guest;
}

export function expectNothingOnAir({ controllers }: Guest) {
  const isAnyAdvertising = () => controllers.some((controller) => controller?.isAdvertising);
  return expect.poll(isAnyAdvertising, POLL_OPTIONS).toBe(false);
}
