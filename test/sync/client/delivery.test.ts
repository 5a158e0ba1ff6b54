import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../../src/core/common/durations';
import { SyncError } from '../../../src/core/sync/SyncClient';
import { DOOR_BEACON, LOBBY_GROUP } from '../../support/testPlatform';
import { createNetworkError } from '../support/FakeNetwork';
import { signIn } from '../support/Inbox';
import { createBeaconRows, createGroupRow, pushAllRows } from '../support/rows';
import { createSyncedPair, EMAIL, Simulation } from '../support/Simulation';

/** The account has 500 beacons and then their group. The device fails after the first page. */
async function interruptFirstSync(error = createNetworkError()) {
  const simulation = new Simulation();
  const { client, inbox } = simulation.backend;
  const { token } = await signIn(client, inbox, EMAIL);
  const group = createGroupRow();
  const beacons = createBeaconRows(500, { groupId: group.id });
  await pushAllRows(client, token, [...beacons, group]);

  const device = await simulation.addDevice();
  const { network } = device;
  network.getCallError = () => (network.listCalls('pull').length > 1 ? error : null);
  await simulation.signIn(device);
  network.getCallError = () => null;
  return { simulation, device, token, group, beacons };
}

test('an edit reaches the other open device 1 s later', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.clock.advanceBy(1000);

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('an offline edit shows "Offline – will sync", and arrives after the reconnect', async () => {
  const { simulation, first, second, group } = await createSyncedPair();
  first.network.setOffline(true);
  await first.libraryEditor.updateGroup(group.id, { name: 'Atrium' });
  await simulation.waitForSync();
  expect(first.getStatus().title).toBe('Offline – will sync');

  first.network.setOffline(false);
  await simulation.clock.advanceBy(0);

  expect(first.getStatus().title).toBe('Synced');
  expect(second.library.getGroup(group.id).name).toBe('Atrium');
});

test('a week-old offline edit reaches a device that synced a minute ago', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  first.network.setOffline(true);
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  second.lifecycle.setForeground(false);
  await simulation.waitForSync();
  simulation.clock.suspendFor(7 * DAY_MS);
  await second.libraryEditor.createGroup(LOBBY_GROUP);
  second.lifecycle.setForeground(true);
  await simulation.clock.advanceBy(MINUTE_MS);

  first.network.setOffline(false);
  await simulation.waitForSync();

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('after a lost push response, the next pull acknowledges the row', async () => {
  const { simulation, first, door } = await createSyncedPair();
  first.network.dropsPushResponses = true;
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.waitForSync();

  expect(first.listDirtyRows()).toEqual([]);
  expect(first.network.listCalls('push')).toHaveLength(1);
});

test('a row edited during its push stays dirty', async () => {
  const { simulation, first, door } = await createSyncedPair();
  first.network.responseDelayMs = 100;
  await first.libraryEditor.updateBeacon(door.id, { label: 'Sent' });
  await simulation.clock.advanceBy(1150);
  expect(first.network.listCalls('push')).toHaveLength(1);

  await first.libraryEditor.updateBeacon(door.id, { label: 'Edited in flight' });
  await simulation.clock.advanceBy(500);

  expect(first.listDirtyRows()).toMatchObject([{ label: 'Edited in flight' }]);
});

test('unsent edits survive an app restart', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.restartDevice(first);
  await simulation.waitForSync();

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('1,201 unsent rows go out in pushes of at most 500', async () => {
  const { simulation, first, second } = await createSyncedPair();
  const beacons = Array.from({ length: 1200 }, (_, minor) => ({ ...DOOR_BEACON, minor }));
  await first.libraryEditor.importGroups([{ ...LOBBY_GROUP, beacons }]);
  await simulation.waitForSync();

  const pushes = first.network.listCalls('push');
  expect(pushes.map(({ parameters }) => parameters[1].length)).toEqual([500, 500, 201]);
  expect(second.listRows()).toEqual(first.listRows());
});

test('a beacon that arrives before its group is hidden until the group arrives', async () => {
  const { simulation, device, group, beacons } = await interruptFirstSync();
  expect(device.listRows()).toHaveLength(500);
  expect(device.library.getBeacon(beacons[0].id)).toBeUndefined();

  await simulation.clock.advanceBy(MINUTE_MS);

  expect(device.library.getBeacons(group.id)).toHaveLength(500);
});

test('a first sync that reaches the rate limit pauses, and then completes', async () => {
  const error = new SyncError('rate-limited', 'Too many requests', { retryAfterMs: MINUTE_MS });
  const { simulation, device } = await interruptFirstSync(error);
  expect(device.getStatus()).toEqual({ kind: 'syncing', title: 'Server busy – will continue' });

  await simulation.clock.advanceBy(MINUTE_MS);

  expect(device.listRows()).toEqual(simulation.listServerRows());
});

test('after a crash between pages, the pull resumes at the stored cursor', async () => {
  const { simulation, device } = await interruptFirstSync();
  const { cursor } = device.replica;
  device.network.calls.length = 0;
  const restarted = await simulation.restartDevice(device);
  await simulation.waitForSync();

  expect(cursor).not.toBeNull();
  expect(restarted.network.calls[0].parameters[1]).toMatchObject({ cursor });
  expect(restarted.listRows()).toEqual(simulation.listServerRows());
});

test('a page that cannot be stored leaves the cursor, and is pulled again', async () => {
  const { simulation, first, second, door } = await createSyncedPair();
  second.storage.writeError = new Error('ENOSPC');
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.waitForSync();
  expect(second.getStatus().title).toBe('Sync failed – will retry');

  second.storage.writeError = null;
  await simulation.clock.advanceBy(MINUTE_MS);

  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});

test('devices refill a server that was restored from a backup', async () => {
  const { simulation, first, second, group, door } = await createSyncedPair();
  const backup = simulation.backend.createBackup();
  await first.libraryEditor.deleteBeacon(door.id);
  await second.libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, minor: 8 });
  await simulation.waitForSync();
  const expectedRows = simulation.listServerRows();

  simulation.backend.restoreBackup(backup);
  await simulation.clock.advanceBy(MINUTE_MS);

  expect(simulation.listServerRows()).toEqual(expectedRows);
  expect(first.listRows()).toEqual(expectedRows);
});

async function pushInvalidRow() {
  const pair = await createSyncedPair();
  const { simulation, first, group, door } = pair;
  await first.database.transact((changes) => {
    changes.beacons.set(door.id, first.stamper.stampEdit(door, { label: 'Do\0or' }));
  });
  await first.libraryEditor.updateGroup(group.id, { name: 'Atrium' });
  await simulation.waitForSync();
  return pair;
}

test('a rejected row is shown in the status', async () => {
  const { first, door } = await pushInvalidRow();

  expect(first.getStatus().title).toBe('1 item not synced');
  expect(first.replica.outbox.listRejectedRows()).toMatchObject([
    { row: { id: door.id }, reason: expect.stringContaining('label') },
  ]);
});

test('a rejected row does not block the others', async () => {
  const { second, group } = await pushInvalidRow();

  expect(second.library.getGroup(group.id).name).toBe('Atrium');
});

test('a rejected row is sent again by "Sync now", but not by an automatic sync', async () => {
  const { simulation, first } = await pushInvalidRow();
  first.lifecycle.setForeground(true);
  await simulation.waitForSync();
  expect(first.network.listCalls('push')).toHaveLength(1);

  first.getLoop().syncNow();
  await simulation.waitForSync();

  expect(first.network.listCalls('push')).toHaveLength(2);
});

test('a rejected row syncs once it is corrected', async () => {
  const { simulation, first, second, door } = await pushInvalidRow();
  await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
  await simulation.waitForSync();

  expect(first.getStatus().title).toBe('Synced');
  expect(second.library.getBeacon(door.id).label).toBe('Gate');
});
