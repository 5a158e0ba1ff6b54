import { describe, expect, test, vi } from 'vitest';

import { HOUR_MS } from '../../../src/core/common/durations';
import { DOOR_BEACON, LOBBY_GROUP } from '../../support/testPlatform';
import { FIRST_PULL, LOBBY_REGION } from '../support/rows';
import {
  createSyncedPair,
  EMAIL,
  OTHER_SERVER_URL,
  SERVER_URL,
  Simulation,
} from '../support/Simulation';

const OTHER_EMAIL = 'other@example.com';

test('an app that never signed in makes no call', async () => {
  const simulation = new Simulation();
  const device = await simulation.addDevice();
  await device.libraryEditor.createGroup(LOBBY_GROUP);
  device.lifecycle.setForeground(true);
  device.network.setOffline(false);
  await simulation.clock.advanceBy(HOUR_MS);

  expect(device.network.calls).toEqual([]);
});

test('the first sign-in uploads the library', async () => {
  const simulation = new Simulation();
  const device = await simulation.addDevice();
  const group = await device.libraryEditor.createGroup(LOBBY_GROUP);
  await simulation.signIn(device);

  expect(simulation.listServerRows()).toMatchObject([{ id: group.id }]);
});

test('the first sign-in uploads no tombstone', async () => {
  const simulation = new Simulation();
  const device = await simulation.addDevice();
  const group = await device.libraryEditor.createGroup(LOBBY_GROUP);
  await device.libraryEditor.deleteGroup(group.id);
  await simulation.signIn(device);

  expect(device.getStatus().title).toBe('Synced');
  expect(simulation.listServerRows()).toEqual([]);
});

test('the token is in secure storage and not in the database', async () => {
  const { first } = await createSyncedPair();
  const { token } = first.account.state.session;

  expect(await first.syncPlatform.tokenStore.readToken()).toContain(token);
  expect(JSON.stringify(await first.storage.readTable('values'))).not.toContain(token);
});

test('a token that outlived a reinstall is not used', async () => {
  const { simulation, first } = await createSyncedPair();
  const device = await simulation.addDevice();
  await device.syncPlatform.tokenStore.writeToken(await first.syncPlatform.tokenStore.readToken());
  const reinstalled = await simulation.restartDevice(device);

  expect(reinstalled.account.state.phase).toBe('signed-out');
});

test('unreadable secure storage starts the app signed out, with a notice', async () => {
  const { simulation, first } = await createSyncedPair();
  first.syncPlatform.tokenStore.readToken = () => Promise.reject(new Error('Keychain is locked'));
  const restarted = await simulation.restartDevice(first);

  expect(restarted.account.state.phase).toBe('signed-out');
  expect(restarted.notices.items).toMatchObject([{ message: 'Could not read the saved sign-in' }]);
});

test('the session listener reports sign-in and sign-out', async () => {
  const simulation = new Simulation();
  const device = await simulation.addDevice();
  const listener = vi.fn();
  device.account.onSessionChange(listener);
  await simulation.signIn(device);
  await device.account.signOut();

  const user = { serverUrl: SERVER_URL, email: EMAIL, userId: expect.any(String) };
  expect(listener.mock.calls).toEqual([[user], [null]]);
});

test('a sign-in that is cancelled while its code is being checked does not complete', async () => {
  const simulation = new Simulation();
  const { account } = await simulation.addDevice();
  await account.requestSignInCode({ serverUrl: SERVER_URL, email: EMAIL });
  const signIn = account.signIn(simulation.backend.inbox.getLastCode(EMAIL));
  account.cancelCodeRequest();
  await signIn;

  expect(account.state.phase).toBe('signed-out');
});

describe('sign-out', () => {
  test('revokes the token and removes it from the device', async () => {
    const { simulation, first } = await createSyncedPair();
    const { token } = first.account.state.session;
    await first.account.signOut();

    expect(await first.syncPlatform.tokenStore.readToken()).toBeNull();
    const pull = simulation.backend.client.pull(token, FIRST_PULL);
    await expect(pull).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('works offline, and no call follows it', async () => {
    const { simulation, first, door } = await createSyncedPair();
    first.network.setOffline(true);
    await first.libraryEditor.updateBeacon(door.id, { label: 'Gate' });
    await first.account.signOut();
    first.network.setOffline(false);
    await simulation.clock.advanceBy(HOUR_MS);

    expect(first.network.calls).toMatchObject([{ method: 'signOut' }]);
  });
});

describe('a 401', () => {
  async function receiveUnauthorized() {
    const pair = await createSyncedPair();
    pair.simulation.backend.revokeSessions();
    await pair.first.libraryEditor.updateBeacon(pair.door.id, { label: 'Gate' });
    await pair.simulation.waitForSync();
    return pair;
  }

  test('signs the user out, and keeps the data, the queue and the cursor', async () => {
    const { first, second } = await receiveUnauthorized();

    expect(first.account.state.phase).toBe('signed-out');
    expect(first.notices.items).toMatchObject([{ message: 'You were signed out' }]);
    expect(first.listDirtyRows()).toMatchObject([{ label: 'Gate' }]);
    expect(first.replica.cursor).toBe(second.replica.cursor);
  });

  test('lets the same owner resume with the queue', async () => {
    const { simulation, first } = await receiveUnauthorized();
    await simulation.signIn(first);

    expect(simulation.listServerRows()).toContainEqual(expect.objectContaining({ label: 'Gate' }));
  });
});

describe('a late response to an earlier session', () => {
  async function signOutDuringSlowPull({ simulation, first }) {
    first.network.responseDelayMs = 8000;
    first.getLoop().syncNow();
    await simulation.clock.advanceBy(0);
    first.network.responseDelayMs = 0;
    await first.account.signOut();
  }

  test('does not sign the user out when it is a 401', async () => {
    const pair = await createSyncedPair();
    pair.simulation.backend.revokeSessions();
    await signOutDuringSlowPull(pair);
    await pair.simulation.signIn(pair.first);
    await pair.simulation.waitForSync();

    expect(pair.first.account.state.phase).toBe('signed-in');
  });

  test('does not add its rows to the next account', async () => {
    const pair = await createSyncedPair();
    const { simulation, first, second } = pair;
    first.lifecycle.setForeground(false);
    await second.libraryEditor.createRegion(LOBBY_REGION);
    await simulation.waitForSync();
    await signOutDuringSlowPull(pair);
    await simulation.signIn(first, { email: OTHER_EMAIL });
    await first.account.transferLibrary('replace');
    await simulation.waitForSync();

    expect(first.listRows()).toEqual([]);
  });
});

describe.each([
  { name: 'user', email: OTHER_EMAIL, serverUrl: SERVER_URL, backendName: 'backend' },
  { name: 'server', email: EMAIL, serverUrl: OTHER_SERVER_URL, backendName: 'otherBackend' },
])('signing in with another $name', ({ email, serverUrl, backendName }) => {
  /** The new account has the group "Theirs". The device also has a region and a tombstone. */
  async function signInToOtherAccount() {
    const { simulation, first: device, group } = await createSyncedPair();
    const theirDevice = await simulation.addDevice();
    await theirDevice.libraryEditor.createGroup({ ...LOBBY_GROUP, name: 'Theirs' });
    await simulation.signIn(theirDevice, { email, serverUrl });

    const oldToken = device.account.state.session.token;
    await device.account.signOut();
    await device.libraryEditor.createRegion(LOBBY_REGION);
    const till = await device.libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, minor: 8 });
    await device.libraryEditor.deleteBeacon(till.id);
    device.network.calls.length = 0;
    await simulation.signIn(device, { email, serverUrl });
    return { simulation, device, oldToken, oldRows: device.listRows() };
  }

  test('sends nothing before the choice', async () => {
    const { simulation, device } = await signInToOtherAccount();
    await device.libraryEditor.createGroup(LOBBY_GROUP);
    await simulation.clock.advanceBy(HOUR_MS);

    expect(device.account.state.phase).toBe('choosing');
    expect(device.network.calls.map(({ method }) => method)).toEqual(['requestCode', 'verifyCode']);
  });

  test('copy uploads the visible rows under new ids', async () => {
    const { simulation, device, oldRows } = await signInToOtherAccount();
    await device.account.transferLibrary('copy');
    await simulation.waitForSync();

    const serverRows = simulation[backendName].listRows(email);
    expect(serverRows.map(({ deleted }) => deleted)).toEqual([false, false, false, false]);
    expect(serverRows.filter(({ id }) => oldRows.some((row) => row.id === id))).toEqual([]);
    expect(device.library.groups).toMatchObject([{ name: 'Lobby test' }, { name: 'Theirs' }]);
    expect(device.library.getBeacons(device.library.groups[0].id)).toMatchObject([DOOR_BEACON]);
  });

  test('replace shows the new account, and uploads nothing', async () => {
    const { simulation, device } = await signInToOtherAccount();
    await device.account.transferLibrary('replace');
    await simulation.waitForSync();

    expect(device.listRows()).toMatchObject([{ name: 'Theirs' }]);
    expect(device.network.listCalls('push')).toEqual([]);
  });

  test('cancel keeps the library and its owner', async () => {
    const { device, oldRows } = await signInToOtherAccount();
    await device.account.signOut();

    expect(device.listRows()).toEqual(oldRows);
    expect(device.ownership.owner).toMatchObject({ email: EMAIL, serverUrl: SERVER_URL });
  });

  test('a restart before the choice starts signed out', async () => {
    const { simulation, device } = await signInToOtherAccount();

    expect((await simulation.restartDevice(device)).account.state.phase).toBe('signed-out');
  });

  test('after a kill between the copy and the token write, the next sign-in uploads one copy', async () => {
    const { simulation, device } = await signInToOtherAccount();
    await device.ownership.transferLibrary(device.account.state.session, 'copy');
    const restarted = await simulation.restartDevice(device);
    await simulation.signIn(restarted, { email, serverUrl });

    expect(restarted.library.groups).toMatchObject([{ name: 'Lobby test' }, { name: 'Theirs' }]);
    expect(simulation[backendName].listRows(email)).toHaveLength(4);
  });

  test('never sends the earlier token', async () => {
    const { simulation, device, oldToken } = await signInToOtherAccount();
    await device.account.transferLibrary('copy');
    await simulation.waitForSync();

    expect(JSON.stringify(device.network.calls)).not.toContain(oldToken);
  });
});

test('an empty library changes its owner without a question', async () => {
  const simulation = new Simulation();
  const device = await simulation.addSignedInDevice();
  await device.account.signOut();
  await simulation.signIn(device, { email: OTHER_EMAIL });

  expect(device.getStatus().title).toBe('Synced');
});

test('a library whose first group is still being saved does not count as empty', async () => {
  const device = await new Simulation().addSignedInDevice();
  await device.account.signOut();
  await Promise.all([
    device.libraryEditor.createGroup(LOBBY_GROUP),
    device.ownership.claimLibrary({ serverUrl: SERVER_URL, userId: 'other', email: OTHER_EMAIL }),
  ]);

  expect(device.library.groups).toMatchObject([LOBBY_GROUP]);
});

describe('account deletion', () => {
  async function deleteAccount() {
    const pair = await createSyncedPair();
    await pair.first.account.requestDeletionCode();
    await pair.first.account.deleteAccount(pair.simulation.backend.inbox.getLastCode(EMAIL));
    await pair.simulation.waitForSync();
    return pair;
  }

  test('signs every device out, and leaves their data', async () => {
    const { first, second } = await deleteAccount();

    for (const device of [first, second]) {
      expect(device.account.state.phase).toBe('signed-out');
      expect(device.listRows()).toHaveLength(2);
    }
  });

  test('is not undone silently by signing up again', async () => {
    const { simulation, second } = await deleteAccount();
    await simulation.signIn(second);

    expect(second.account.state.phase).toBe('choosing');
    expect(simulation.listServerRows()).toEqual([]);
  });
});
