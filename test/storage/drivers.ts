import 'fake-indexeddb/auto';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import './sqlite';

import { join } from 'node:path';

import { vi } from 'vitest';

import * as storages from '../../src/platform/storage/createStorages';

vi.mock('expo-file-system', () => import('./fileSystem'));

/** Tests import it from here, so that the mock is registered before the module loads. */
export const createStorages = storages.createStorages;
export { openConnection as openSqlite } from '../../src/platform/storage/driver';
export { openConnection as openIndexedDb } from '../../src/platform/storage/driver.web';

/** Returns a new name for either driver: a path in a directory that is removed after the test. */
export function createDatabaseName() {
  return join(createTemporaryDirectory(), storages.DATABASE_NAME);
}
