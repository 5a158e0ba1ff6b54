import { describe, expect, it } from 'vitest';

import { compareEvents } from '../../src/core/log/LogEvent';
import type { Platform } from '../../src/core/Platform';
import { createChangeSet, TABLE_NAMES } from '../../src/core/storage/Storage';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';

/** One device's disk, initially empty. */
export interface StorageDevice {
  /** Opens the storages anew, as a launch does. */
  openStorages(): Pick<Platform, 'storage' | 'logStorage'>;
  setWritesFailing(isFailing: boolean): void;
}

const SYNC_FIELDS = { updatedAt: 1_800_000_000_123, deleted: false, dirty: true, syncedAt: null };
const ROWS = {
  groups: { id: 'group-1', ...LOBBY_GROUP, name: `入口 🚪 '"; --`, createdAt: 5, ...SYNC_FIELDS },
  beacons: {
    id: 'beacon-1',
    groupId: 'group-1',
    ...DOOR_BEACON,
    label: '007',
    major: 0,
    ...SYNC_FIELDS,
  },
  regions: {
    id: 'region-1',
    proximityUuid: LOBBY_UUID,
    major: 0,
    minor: null,
    notifyEntry: true,
    notifyExit: false,
    ...SYNC_FIELDS,
  },
  scenarios: { id: 'scenario-1', createdAt: 9, json: '{"steps":[]}' },
  values: { id: 'settings', json: '{"theme":"dark"}' },
};

const SESSION = { id: 'session-1', startedAt: 1_800_000_000_000 };
const OTHER_SESSION = { id: 'session-2', startedAt: 1_800_000_100_000 };

function createEvents(session, sequences: number[]) {
  return sequences.map((sequence) => ({
    id: `${session.id}-${sequence}`,
    sessionId: session.id,
    sequence,
    at: session.startedAt + sequence,
    type: 'beacon_found',
    uuid: LOBBY_UUID,
    major: 0,
    minor: null,
    message: 'Found',
  }));
}

function commitRow(storage, table, id, row) {
  const changes = createChangeSet();
  changes[table].set(id, row);
  return storage.commit(changes);
}

export function describeStorageContract(name: string, createDevice: () => StorageDevice) {
  describe(`Storage contract: ${name}`, () => {
    const group = ROWS.groups;

    async function createDeviceWithGroup() {
      const device = createDevice();
      const { storage } = device.openStorages();
      await commitRow(storage, 'groups', group.id, group);
      const readGroupsAfterRelaunch = () => device.openStorages().storage.readTable('groups');
      return { device, storage, readGroupsAfterRelaunch };
    }

    it.each(TABLE_NAMES)('returns a row of %s unchanged after a relaunch', async (table) => {
      const device = createDevice();
      await commitRow(device.openStorages().storage, table, ROWS[table].id, ROWS[table]);
      expect(await device.openStorages().storage.readTable(table)).toEqual([ROWS[table]]);
    });

    it('replaces a row that has the same id', async () => {
      const { storage, readGroupsAfterRelaunch } = await createDeviceWithGroup();
      const editedGroup = { ...group, name: 'Hall', dirty: false, syncedAt: 7 };
      await commitRow(storage, 'groups', group.id, editedGroup);
      expect(await readGroupsAfterRelaunch()).toEqual([editedGroup]);
    });

    it('removes a row', async () => {
      const { storage, readGroupsAfterRelaunch } = await createDeviceWithGroup();
      await commitRow(storage, 'groups', group.id, null);
      expect(await readGroupsAfterRelaunch()).toEqual([]);
    });

    it('accepts the id of a removed row again', async () => {
      const { storage, readGroupsAfterRelaunch } = await createDeviceWithGroup();
      await commitRow(storage, 'groups', group.id, null);
      await commitRow(storage, 'groups', group.id, group);
      expect(await readGroupsAfterRelaunch()).toEqual([group]);
    });

    it.each([
      ['update', { ...group, name: 'Hall' }],
      ['removal', null],
    ])('does not persist a failed %s with a later commit', async (_, failedRow) => {
      const { device, storage, readGroupsAfterRelaunch } = await createDeviceWithGroup();
      device.setWritesFailing(true);
      await expect(commitRow(storage, 'groups', group.id, failedRow)).rejects.toThrow();
      device.setWritesFailing(false);
      await commitRow(storage, 'values', ROWS.values.id, ROWS.values);
      expect(await readGroupsAfterRelaunch()).toEqual([group]);
    });
  });

  describe(`LogStorage contract: ${name}`, () => {
    async function createDeviceWithSessions() {
      const device = createDevice();
      const { logStorage } = device.openStorages();
      for (const session of [SESSION, OTHER_SESSION]) {
        await logStorage.appendEvents(session, createEvents(session, [0, 1]), 0);
      }
      const readEventsAfterRelaunch = async (session) =>
        (await device.openStorages().logStorage.readEvents(session.id)).sort(compareEvents);
      return { logStorage, readEventsAfterRelaunch };
    }

    it('drops events below minSequence from that session only', async () => {
      const { logStorage, readEventsAfterRelaunch } = await createDeviceWithSessions();
      await logStorage.appendEvents(SESSION, createEvents(SESSION, [2]), 1);
      expect(await readEventsAfterRelaunch(SESSION)).toEqual(createEvents(SESSION, [1, 2]));
      expect(await readEventsAfterRelaunch(OTHER_SESSION)).toHaveLength(2);
    });

    it('finds events across sessions', async () => {
      const { logStorage } = await createDeviceWithSessions();
      const [event] = createEvents(OTHER_SESSION, [1]);
      expect(await logStorage.findEvents([event.id, 'unknown'])).toEqual([event]);
    });

    it('removes a session together with its events', async () => {
      const { logStorage, readEventsAfterRelaunch } = await createDeviceWithSessions();
      await logStorage.removeSessions([SESSION.id]);
      expect(await logStorage.readSessions()).toEqual([OTHER_SESSION]);
      expect(await readEventsAfterRelaunch(SESSION)).toEqual([]);
    });
  });
}
