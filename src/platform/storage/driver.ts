import { Database } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { Connection } from './Connection';
import type { DatabaseDefinition } from './tableDefinition';

export async function openConnection(
  dbName: string,
  { schema, migrations, modelClasses }: DatabaseDefinition,
): Promise<Connection> {
  // The JSI mode needs manual native setup that the New Architecture no longer supports.
  const adapter = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  // A batch is an SQLite transaction, so it is on disk when it resolves.
  return { database: new Database({ adapter, modelClasses }), persist: () => Promise.resolve() };
}
