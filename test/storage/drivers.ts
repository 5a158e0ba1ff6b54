import 'fake-indexeddb/auto';
import './sqlite';

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { DATABASE_NAME } from '../../src/platform/storage/createStorages';

export { openConnection as openSqlite } from '../../src/platform/storage/driver';
export { openConnection as openIndexedDb } from '../../src/platform/storage/driver.web';

/** Returns a new name for either driver: a path in a directory that is removed after the test. */
export function createDatabaseName() {
  const directory = mkdtempSync(join(tmpdir(), 'beacon-storage-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, DATABASE_NAME);
}
