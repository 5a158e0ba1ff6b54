import { afterEach, describe, expect, it, vi } from 'vitest';

import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';
import { createLobbyServices, createTestServices } from '../support/testServices';

const REGION = {
  proximityUuid: LOBBY_UUID,
  major: null,
  minor: null,
  notifyEntry: true,
  notifyExit: true,
};

afterEach(() => vi.useRealTimers());

describe('groups', () => {
  it('keeps creation order within one millisecond', async () => {
    vi.useFakeTimers();
    const { library, libraryEditor } = await createTestServices();
    const names = ['C', 'A', 'D', 'B'];
    for (const name of names) await libraryEditor.createGroup({ ...LOBBY_GROUP, name });
    expect(library.groups.map(({ name }) => name)).toEqual(names);
  });

  it('loads stored rows at the next launch', async () => {
    const { storage, group, door, till } = await createLobbyServices();
    const { library } = await createTestServices({ storage });
    expect(library.groups).toEqual([group]);
    expect(library.getBeacons(group.id)).toEqual([door, till]);
  });

  it('leaves blank tombstones for a deleted group and its beacons', async () => {
    const { database, libraryEditor, group, door } = await createLobbyServices();
    await libraryEditor.deleteGroup(group.id);
    expect(database.getRows('groups').get(group.id)).toMatchObject({ deleted: true, name: '' });
    expect(database.getRows('beacons').get(door.id)).toMatchObject({ deleted: true, label: '' });
  });

  it('refuses to edit a deleted group', async () => {
    const { libraryEditor, group } = await createLobbyServices();
    await libraryEditor.deleteGroup(group.id);
    await expect(libraryEditor.updateGroup(group.id, { name: 'Hall' })).rejects.toThrow(
      'This group no longer exists',
    );
  });
});

describe('beacons', () => {
  it('refuses a pair that the group already has', async () => {
    const { libraryEditor, group } = await createLobbyServices();
    await expect(libraryEditor.createBeacon(group.id, DOOR_BEACON)).rejects.toThrow(
      '1/7 already exists in this group',
    );
  });

  it('refuses an edit to a pair that the group already has', async () => {
    const { libraryEditor, till } = await createLobbyServices();
    await expect(libraryEditor.updateBeacon(till.id, { minor: 7 })).rejects.toThrow(
      '1/7 already exists',
    );
  });

  it('accepts only one of two concurrent saves of a pair', async () => {
    const { libraryEditor, group } = await createLobbyServices();
    const saveBeacon = () => libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, minor: 0 });
    const results = await Promise.allSettled([saveBeacon(), saveBeacon()]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('reorders a beacon whose pair changes', async () => {
    const { library, libraryEditor, group, till } = await createLobbyServices();
    await libraryEditor.updateBeacon(till.id, { major: 0 });
    expect(library.getBeacons(group.id).map(({ label }) => label)).toEqual(['Till', 'Door']);
  });

  it('allows a power change on a pair that a sync duplicated', async () => {
    const { database, library, libraryEditor, till } = await createLobbyServices();
    await database.transact((changes) => changes.beacons.set(till.id, { ...till, minor: 7 }));
    await libraryEditor.updateBeacon(till.id, { measuredPower: -70 });
    expect(library.getBeacon(till.id)?.measuredPower).toBe(-70);
  });
});

describe('regions', () => {
  it('refuses a minor without a major', async () => {
    const { libraryEditor } = await createTestServices();
    await expect(libraryEditor.createRegion({ ...REGION, minor: 0 })).rejects.toThrow(
      'A minor needs a major',
    );
  });

  it('refuses the 21st region', async () => {
    const { libraryEditor } = await createTestServices();
    for (let major = 0; major < 20; major++) await libraryEditor.createRegion({ ...REGION, major });
    await expect(libraryEditor.createRegion(REGION)).rejects.toThrow('at most 20 regions');
  });
});

describe('edit stamps', () => {
  it('exceeds the previous stamp after the clock is set back', async () => {
    const { library, libraryEditor, door } = await createLobbyServices();
    vi.setSystemTime(door.updatedAt - 86_400_000);
    await libraryEditor.updateBeacon(door.id, { label: 'Gate' });
    expect(library.getBeacon(door.id)?.updatedAt).toBe(door.updatedAt + 1);
  });

  it('does not stamp a save that changes nothing', async () => {
    const { library, libraryEditor, door } = await createLobbyServices();
    await libraryEditor.updateBeacon(door.id, DOOR_BEACON);
    expect(library.getBeacon(door.id)).toBe(door);
  });
});

describe('a failed write', () => {
  it('rejects and leaves the library unchanged', async () => {
    const { library, libraryEditor, storage, group } = await createLobbyServices();
    storage.writeError = new Error('disk full');
    await expect(libraryEditor.deleteGroup(group.id)).rejects.toThrow('Could not save');
    expect(library.groups).toEqual([group]);
  });

  it('does not block later writes', async () => {
    const { library, libraryEditor, storage, group } = await createLobbyServices();
    storage.writeError = new Error('disk full');
    await Promise.allSettled([libraryEditor.deleteGroup(group.id)]);
    storage.writeError = null;
    await libraryEditor.updateGroup(group.id, { name: 'Hall' });
    expect(library.getGroup(group.id)?.name).toBe('Hall');
  });
});
