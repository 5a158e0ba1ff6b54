import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../../src/core/common/durations';
import { SyncError } from '../../../src/core/sync/SyncClient';
import { createNetworkError } from '../support/FakeNetwork';
import { createSyncedPair } from '../support/Simulation';

test('a burst of edits causes one pull and then one push, 1 s after the last', async () => {
  const { simulation, first, door } = await createSyncedPair();
  for (const measuredPower of [-60, -61, -62]) {
    await first.libraryEditor.updateBeacon(door.id, { measuredPower });
    await simulation.clock.advanceBy(999);
  }
  expect(first.network.calls).toEqual([]);

  await simulation.waitForSync();

  expect(first.network.calls.slice(0, 2)).toMatchObject([{ method: 'pull' }, { method: 'push' }]);
  expect(first.network.listCalls('push')).toHaveLength(1);
});

test('an idle device in the foreground makes one long poll every 25 s', async () => {
  const { simulation, first } = await createSyncedPair();
  await simulation.clock.advanceBy(250_000);

  expect(first.network.calls).toHaveLength(10);
});

test('entering the background pushes the last edit at once', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  first.lifecycle.setForeground(false);
  await simulation.clock.advanceBy(0);

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('a device makes no long poll in the background, and syncs on its return', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  second.lifecycle.setForeground(false);
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.clock.advanceBy(MINUTE_MS);
  expect(second.library.getBeacon(door.id).label).toBe('Door');

  second.lifecycle.setForeground(true);
  await simulation.clock.advanceBy(0);

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('a call times out after 10 s', async () => {
  const { simulation, first } = await createSyncedPair();
  first.network.responseDelayMs = HOUR_MS;
  first.getLoop().syncNow();

  await simulation.clock.advanceBy(9999);
  expect(first.getStatus().title).toBe('Syncing…');
  await simulation.clock.advanceBy(1);
  expect(first.getStatus().title).toBe('Offline – will sync');
});

test('a long poll times out 10 s after its wait time', async () => {
  const { simulation, first } = await createSyncedPair();
  first.network.responseDelayMs = HOUR_MS;
  await simulation.clock.advanceBy(25_000);
  const [{ startedAtMs, parameters }] = first.network.calls;
  const signal = parameters[2] as AbortSignal;

  await simulation.clock.advanceBy(startedAtMs + 34_999 - simulation.clock.getMonotonicMs());
  expect(signal.aborted).toBe(false);
  await simulation.clock.advanceBy(1);
  expect(signal.aborted).toBe(true);
});

test.each([
  { jitter: 0, expectedSeconds: [1, 2, 4, 8, 16, 32, 64, 128, 150, 150] },
  { jitter: 1, expectedSeconds: [2, 4, 8, 16, 32, 64, 128, 256, 300, 300] },
])('retries back off up to 5 minutes (jitter $jitter)', async ({ jitter, expectedSeconds }) => {
  const { simulation, first } = await createSyncedPair();
  first.random.getFraction = () => jitter;
  first.network.setOffline(true);
  first.getLoop().syncNow();
  await simulation.clock.advanceBy(HOUR_MS);

  const startTimes = first.network.calls.map(({ startedAtMs }) => startedAtMs / 1000);
  const delays = startTimes.slice(1).map((time, index) => time - startTimes[index]);
  expect(delays.slice(0, 10)).toEqual(expectedSeconds);
});

test('Retry-After delays the next call, even one from "Sync now"', async () => {
  const { simulation, first } = await createSyncedPair();
  first.network.getCallError = () =>
    new SyncError('rate-limited', 'Busy', { retryAfterMs: 40_000 });
  first.getLoop().syncNow();
  await simulation.clock.advanceBy(1000);
  first.getLoop().syncNow();

  await simulation.clock.advanceBy(38_999);
  expect(first.network.calls).toHaveLength(1);
  await simulation.clock.advanceBy(1);
  expect(first.network.calls).toHaveLength(2);
});

test.each(['unavailable', 'rate-limited', 'invalid-request', 'tls-required'] as const)(
  'the error "%s" keeps the session and the queue, and the sync recovers unaided',
  async (code) => {
    const { simulation, first, second, door } = await createSyncedPair();
    first.network.getCallError = () => new SyncError(code, 'Failed');
    await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
    await simulation.clock.advanceBy(HOUR_MS);
    expect(first.listDirtyRows()).toHaveLength(1);

    first.network.getCallError = () => null;
    await simulation.clock.advanceBy(5 * MINUTE_MS);

    expect(second.library.getBeacon(door.id).label).toBe('Gate');
  },
);

test('behind a proxy that cuts long polls, a device polls and does not claim to be offline', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  second.network.getCallError = ({ parameters }) =>
    parameters[1].waitSeconds > 0 ? createNetworkError() : null;
  await simulation.clock.advanceBy(HOUR_MS);
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.clock.advanceBy(5 * MINUTE_MS);

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
  expect(second.getStatus().title).toBe('Synced');
  expect(second.network.calls.length).toBeLessThan(60);
});

test('the time of the last sync survives a restart while offline', async () => {
  const { simulation, first } = await createSyncedPair();
  const syncTime = simulation.clock.getEpochMs();
  first.getLoop().syncNow();
  await simulation.waitForSync();
  first.network.setOffline(true);
  const restarted = await simulation.restartDevice(first);
  await simulation.waitForSync();

  expect(restarted.replica.lastSyncedAt).toBe(syncTime);
});
