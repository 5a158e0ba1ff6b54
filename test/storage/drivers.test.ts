import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createRawRecord, fetchRows } from '../../src/platform/storage/rawRecords';
import { defineDatabase } from '../../src/platform/storage/tableDefinition';
import { LOBBY_GROUP } from '../support/testPlatform';
import { createLobbyServices, createTestServices } from '../support/testServices';
import { createDatabaseName, createStorages, openIndexedDb, openSqlite } from './drivers';
import { Sqlite } from './sqlite';

afterEach(() => vi.restoreAllMocks());

describe.each([
  ['SQLite', openSqlite],
  ['IndexedDB', openIndexedDb],
])('schema versions: %s', (_, openConnection) => {
  const text = { name: 'text', type: 'string' } as const;
  const isPinned = { name: 'is_pinned', type: 'boolean' } as const;
  const oldTable = { name: 'notes', columns: { text } };
  const newTable = { name: 'notes', columns: { text, isPinned } };
  const migration = { toVersion: 2, steps: [addColumns({ table: 'notes', columns: [isPinned] })] };
  const oldSchema = defineDatabase([oldTable], schemaMigrations({ migrations: [] }));
  const newSchema = defineDatabase([newTable], schemaMigrations({ migrations: [migration] }));
  const note = { id: 'note-1', text: 'Hello', isPinned: false };

  async function createDatabaseWithNote(schema, table) {
    const databaseName = createDatabaseName();
    const { commit } = await openConnection(databaseName, schema);
    await commit([['create', table.name, createRawRecord(table, note)]]);
    return databaseName;
  }

  async function readNotesWithNewSchema(databaseName) {
    return fetchRows((await openConnection(databaseName, newSchema)).database, newTable);
  }

  it('migrates the rows of an older database', async () => {
    const databaseName = await createDatabaseWithNote(oldSchema, oldTable);
    expect(await readNotesWithNewSchema(databaseName)).toEqual([note]);
  });

  it('refuses a newer database and leaves its rows', async () => {
    const databaseName = await createDatabaseWithNote(newSchema, newTable);
    await expect(openConnection(databaseName, oldSchema)).rejects.toThrow('newer version');
    expect(await readNotesWithNewSchema(databaseName)).toEqual([note]);
  });
});

describe('IndexedDB', () => {
  it('keeps the library when a launch fails to read it', async () => {
    const databaseName = createDatabaseName();
    const launchApp = () => createTestServices(createStorages(databaseName, openIndexedDb));
    const { group } = await createLobbyServices(createStorages(databaseName, openIndexedDb));

    const { getAll } = IDBObjectStore.prototype;
    vi.spyOn(IDBObjectStore.prototype, 'getAll').mockImplementation(function () {
      const request = getAll.call(this);
      this.transaction.abort();
      return request;
    });
    await expect(launchApp()).rejects.toThrow('aborted');
    vi.restoreAllMocks();

    expect((await launchApp()).library.groups).toEqual([group]);
  });
});

describe('SQLite', () => {
  it('opens no further connection after a failed write', async () => {
    const openConnection = vi.fn(openSqlite);
    const storages = createStorages(createDatabaseName(), openConnection);
    const { libraryEditor } = await createTestServices(storages);
    openConnection.mockClear();
    vi.spyOn(Sqlite.prototype, 'transaction').mockImplementationOnce(() => {
      throw new Error('disk full');
    });

    await expect(libraryEditor.createGroup(LOBBY_GROUP)).rejects.toThrow('Could not save');
    await libraryEditor.createGroup(LOBBY_GROUP);

    expect(openConnection).not.toHaveBeenCalled();
  });
});
