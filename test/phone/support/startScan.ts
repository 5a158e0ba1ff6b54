import { vi } from 'vitest';

import type { Radio } from '../../../src/core/radio/Radio';
import { LOBBY_UUID } from '../../support/testPlatform';

/** Starts a scan for the lobby's UUID and returns its listener of mock functions. */
export async function startScan(radio: Radio) {
  const listener = { onPacket: vi.fn(), onRangedBeacon: vi.fn(), onError: vi.fn() };
  await radio.startScan([LOBBY_UUID], listener);
  return listener;
}
