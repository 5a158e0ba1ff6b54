import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { MemoryLogStorage } from '../support/MemoryStorage';
import { createTestServices } from '../support/testServices';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function addNumberedEvents(log, eventCount) {
  for (let index = 0; index < eventCount; index++) {
    log.addEvent({ type: 'beacon_found', message: `Event ${index}` });
  }
}

it('drops the oldest events beyond 5,000', async () => {
  const { log } = await createTestServices();
  addNumberedEvents(log, 5_003);
  expect(log.events).toHaveLength(5_000);
  expect(log.events[0].message).toBe('Event 3');
});

it('stores exactly the events that it shows', async () => {
  const { log, logStorage } = await createTestServices();
  for (const eventCount of [3_000, 3_000]) {
    addNumberedEvents(log, eventCount);
    await vi.runAllTimersAsync();
  }
  expect(await logStorage.readEvents(log.session.id)).toEqual(log.events);
});

it('orders a late event by its true time', async () => {
  const { log } = await createTestServices();
  log.addEvent({ type: 'scan_started', message: 'Now' });
  log.addEvent({ type: 'region_enter', message: 'Earlier', at: Date.now() - 60_000 });
  expect(log.events.map(({ message }) => message)).toEqual(['Earlier', 'Now']);
});

it('keeps the last 10 sessions', async () => {
  const logStorage = new MemoryLogStorage();
  const sessions = [];
  for (let launchIndex = 0; launchIndex < 12; launchIndex++) {
    const { log } = await createTestServices({ logStorage });
    sessions.push(log.session);
    addNumberedEvents(log, 1);
    await vi.runAllTimersAsync();
  }
  expect(await logStorage.readSessions()).toEqual(sessions.slice(2));
});

it('stores no session for a launch without events', async () => {
  const { lifecycle, logStorage } = await createTestServices();
  lifecycle.setForeground(false);
  await vi.runAllTimersAsync();
  expect(await logStorage.readSessions()).toEqual([]);
});

it('clears the stored events too', async () => {
  const { log, logStorage } = await createTestServices();
  addNumberedEvents(log, 3);
  await log.flush();
  await log.clearSession(log.session.id);
  expect(log.events).toEqual([]);
  expect(await logStorage.readEvents(log.session.id)).toEqual([]);
});

it('stores an event in the background without a timer', async () => {
  const { lifecycle, log, logStorage } = await createTestServices();
  lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(0);
  addNumberedEvents(log, 1);
  await vi.advanceTimersByTimeAsync(0);
  expect(await logStorage.readEvents(log.session.id)).toHaveLength(1);
});

it('shows a failed write', async () => {
  const { log, logStorage, notices } = await createTestServices();
  logStorage.writeError = new Error('disk full');
  addNumberedEvents(log, 1);
  await vi.runAllTimersAsync();
  expect(notices.items).toMatchObject([{ tone: 'error', message: 'Could not save the log' }]);
});

it('stores the events of a failed write with the next one', async () => {
  const { log, logStorage } = await createTestServices();
  for (const writeError of [new Error('disk full'), null]) {
    logStorage.writeError = writeError;
    addNumberedEvents(log, 1);
    await vi.runAllTimersAsync();
  }
  expect(await logStorage.readEvents(log.session.id)).toHaveLength(2);
});

it('starts the app with a notice if the stored log is unreadable', async () => {
  const logStorage = new MemoryLogStorage();
  vi.spyOn(logStorage, 'readSessions').mockRejectedValue(new Error('malformed database'));
  const { notices } = await createTestServices({ logStorage });
  expect(notices.items).toMatchObject([{ message: 'Could not open earlier logs' }]);
});
