import type { RowStore, Store } from '../../server/Store';
import { UserChanges } from '../../server/sync/UserChanges';
import { getRowKey } from '../../src/core/sync/syncRow';
import { MemoryAccountStore } from './MemoryAccountStore';
import { MemoryTables } from './MemoryTables';

function createRowStore(tables: MemoryTables, changes: UserChanges): RowStore {
  return {
    async readChanges(userId, afterVersion, limit) {
      const rows = tables.accountsByUserId.get(userId)?.rows.values() ?? [];
      return [...rows].filter(({ version }) => version > afterVersion).slice(0, limit);
    },

    async updateRows({ id: userId }, references, planWrite) {
      const account = tables.accountsByUserId.get(userId);
      if (!account) return null;
      const { user, rows } = account;
      const storedRows = references.flatMap(
        (reference) => rows.get(getRowKey(reference))?.row ?? [],
      );
      const plan = planWrite(storedRows, user.rowCount);

      let { version, rowCount } = user;
      for (const row of plan.changedRows) {
        version += 1;
        if (!rows.has(getRowKey(row))) rowCount += 1;
        // Deleting first moves the entry to the end, which keeps the map in version order.
        rows.delete(getRowKey(row));
        rows.set(getRowKey(row), { version, row });
      }
      account.user = { ...user, version, rowCount };
      changes.notifyUser(userId);
      return plan;
    },
  };
}

/** Stands in for PostgreSQL. Every rule above it is the real server's. */
export function createMemoryStore(tables = new MemoryTables()): Store {
  const changes = new UserChanges();
  return {
    accounts: new MemoryAccountStore(tables, changes),
    rows: createRowStore(tables, changes),
    onUserChange: changes.subscribe,
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
