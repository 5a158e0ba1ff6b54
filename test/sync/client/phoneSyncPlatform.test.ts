import { addNetworkStateListener } from 'expo-network';
import { expect, test, vi } from 'vitest';

import { phoneSyncPlatform } from '../../../src/platform/sync/phoneSyncPlatform';

vi.mock('expo/fetch', () => ({ fetch }));
vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));
vi.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));

test.each([
  { types: ['NONE', 'WIFI', 'WIFI', 'WIFI'], expectedCount: 1 },
  { types: ['NONE', 'WIFI', 'NONE', 'WIFI'], expectedCount: 2 },
  { types: ['NONE', 'WIFI', 'CELLULAR'], expectedCount: 2 },
])('the network states $types report $expectedCount reconnects', ({ types, expectedCount }) => {
  const listener = vi.fn();
  phoneSyncPlatform.onReconnect(listener);
  const [emitState] = vi.mocked(addNetworkStateListener).mock.lastCall;
  for (const type of types) emitState({ type, isConnected: type !== 'NONE' });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
