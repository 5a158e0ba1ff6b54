import { Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { createNewerVersionError, type Connection } from './Connection';
import { defineDatabase, type DatabaseDefinition } from './tableDefinition';

/** Holds only WatermelonDB's key-value table, so that its own schema version never changes. */
const VERSION_DATABASE = defineDatabase([], schemaMigrations({ migrations: [] }));
const VERSION_KEY = 'schemaVersion';

async function openDatabase(
  dbName: string,
  { schema, migrations, modelClasses }: DatabaseDefinition,
): Promise<Database> {
  // The JSI mode needs manual native setup that the New Architecture no longer supports.
  const adapter = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  return new Database({ adapter, modelClasses });
}

/**
 * Throws if a newer schema has opened `dbName`, and otherwise records `version`. WatermelonDB erases
 * a newer database while opening it, so the version has to be read from a second one.
 */
async function claimSchemaVersion(dbName: string, version: number): Promise<void> {
  const { localStorage } = await openDatabase(`${dbName}-version`, VERSION_DATABASE);
  const storedVersion = (await localStorage.get<number>(VERSION_KEY)) ?? 0;
  if (storedVersion > version) throw createNewerVersionError();
  if (storedVersion < version) await localStorage.set(VERSION_KEY, version);
}

export async function openConnection(
  dbName: string,
  definition: DatabaseDefinition,
): Promise<Connection> {
  await claimSchemaVersion(dbName, definition.schema.version);
  const database = await openDatabase(dbName, definition);
  // A batch is an SQLite transaction: on disk when it resolves, rolled back when it rejects.
  return {
    database,
    commit: (operations) => database.adapter.batch(operations),
    isBroken: () => false,
  };
}
