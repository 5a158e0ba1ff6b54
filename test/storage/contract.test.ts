import { vi } from 'vitest';

import { describeStorageContract } from '../contracts/storageContract';
import { MemoryLogStorage, MemoryStorage } from '../support/MemoryStorage';
import { createDatabaseName, createStorages, openIndexedDb, openSqlite } from './drivers';
import { Sqlite } from './sqlite';

function setMethodFailing(prototype, methodName: string, isFailing: boolean) {
  if (!isFailing) return void vi.restoreAllMocks();
  vi.spyOn(prototype, methodName).mockImplementation(() => {
    throw new Error('disk full');
  });
}

describeStorageContract('SQLite', () => {
  const databaseName = createDatabaseName();
  return {
    openStorages: () => createStorages(databaseName, openSqlite),
    setWritesFailing: (isFailing) => setMethodFailing(Sqlite.prototype, 'transaction', isFailing),
  };
});

describeStorageContract('IndexedDB', () => {
  const databaseName = createDatabaseName();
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
