import type { BaseLogger } from 'pino';

import type { Store } from '../Store';
import { ChangeListener } from './ChangeListener';
import { createKysely, createPool } from './connection';
import { migrateDatabase } from './migrations';
import { PostgresAccountStore } from './PostgresAccountStore';
import { PostgresRowStore } from './PostgresRowStore';

/** Connects to the database at `databaseUrl` and migrates it. */
export async function openPostgresStore(databaseUrl: string, logger: BaseLogger): Promise<Store> {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  const listener = new ChangeListener(databaseUrl, logger);
  await listener.connect();

  return {
    accounts: new PostgresAccountStore(createKysely(pool), pool),
    rows: new PostgresRowStore(pool),
    onUserChange: listener.changes.subscribe,
    async checkHealth() {
      await pool.query('SELECT 1');
    },
    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}
