import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, vi } from 'vitest';

import { createStorages } from '../../src/platform/storage/createStorages';
import { openConnection as openSqlite } from '../../src/platform/storage/driver';
import { openConnection as openIndexedDb } from '../../src/platform/storage/driver.web';
import { describeStorageContract } from '../contracts/storageContract';
import { MemoryLogStorage, MemoryStorage } from '../support/MemoryStorage';
import { Sqlite } from './sqlite';

const sqliteDirectory = mkdtempSync(join(tmpdir(), 'beacon-sqlite-'));
afterAll(() => rmSync(sqliteDirectory, { recursive: true }));

function setMethodFailing(prototype, methodName: string, isFailing: boolean) {
  if (!isFailing) return void vi.restoreAllMocks();
  vi.spyOn(prototype, methodName).mockImplementation(() => {
    throw new Error('disk full');
  });
}

describeStorageContract('SQLite', () => {
  const databasePath = join(sqliteDirectory, randomUUID());
  return {
    openStorages: () => createStorages(databasePath, openSqlite),
    setWritesFailing: (isFailing) => setMethodFailing(Sqlite.prototype, 'transaction', isFailing),
  };
});

describeStorageContract('IndexedDB', () => {
  const databaseName = randomUUID();
  return {
    openStorages: () => createStorages(databaseName, openIndexedDb),
    setWritesFailing: (isFailing) => setMethodFailing(IDBObjectStore.prototype, 'put', isFailing),
  };
});

describeStorageContract('memory', () => {
  const storages = { storage: new MemoryStorage(), logStorage: new MemoryLogStorage() };
  return {
    openStorages: () => storages,
    setWritesFailing(isFailing) {
      storages.storage.writeError = isFailing ? new Error('disk full') : null;
    },
  };
});
