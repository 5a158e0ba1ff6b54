import type { Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import {
  TABLE_NAMES,
  type ChangeSet,
  type RowTypes,
  type Storage,
  type TableName,
} from '../../core/storage/Storage';
import type { ConnectionManager } from './Connection';
import { LIBRARY_TABLES } from './librarySchema';
import { createRawRecord, fetchIds, fetchRows } from './rawRecords';

function createOperations<T extends TableName>(
  table: T,
  changes: ChangeSet,
  storedIds: ReadonlySet<string>,
): BatchOperation[] {
  const definition = LIBRARY_TABLES[table];
  return Array.from(changes[table], ([id, row]): BatchOperation => {
    if (!row) return ['destroyPermanently', definition.name, id];
    const type = storedIds.has(id) ? 'update' : 'create';
    return [type, definition.name, createRawRecord(definition, row)];
  });
}

async function fetchIdsByTable(database: Database): Promise<Map<TableName, Set<string>>> {
  const idsByTable = new Map<TableName, Set<string>>();
  for (const table of TABLE_NAMES) {
    idsByTable.set(table, new Set(await fetchIds(database, LIBRARY_TABLES[table].name)));
  }
  return idsByTable;
}

export class WatermelonStorage implements Storage {
  private readonly connections: ConnectionManager;
  /** WatermelonDB has no upsert, so these decide between an insert and an update. */
  private storedIdsByTable: Map<TableName, Set<string>> | null = null;

  constructor(connections: ConnectionManager) {
    this.connections = connections;
  }

  readTable<T extends TableName>(table: T): Promise<RowTypes[T][]> {
    return this.connections.runTask(({ database }) => fetchRows(database, LIBRARY_TABLES[table]));
  }

  commit(changes: ChangeSet): Promise<void> {
    return this.connections.runTask(async ({ database, commit }) => {
      this.storedIdsByTable ??= await fetchIdsByTable(database);
      await commit(
        [...this.storedIdsByTable].flatMap(([table, ids]) => createOperations(table, changes, ids)),
      );
      for (const [table, storedIds] of this.storedIdsByTable) {
        for (const [id, row] of changes[table]) {
          if (row) storedIds.add(id);
          else storedIds.delete(id);
        }
      }
    });
  }
}
