import type { Collection, Database, Model } from '@nozbe/watermelondb';

import {
  TABLE_NAMES,
  type ChangeSet,
  type RowTypes,
  type Storage,
  type TableName,
} from '../../core/storage/Storage';
import type { ConnectionManager } from './Connection';
import { LIBRARY_TABLES } from './librarySchema';
import { getColumnValues, readRow } from './tableDefinition';

type RecordsById = Map<string, Model>;

/** Prepares the operations for one table, and updates `records` to match. */
function prepareOperations<T extends TableName>(
  database: Database,
  table: T,
  changes: ChangeSet,
  records: RecordsById,
): Model[] {
  const definition = LIBRARY_TABLES[table];
  return [...changes[table]].flatMap(([id, row]) => {
    const record = records.get(id);
    if (!row) {
      records.delete(id);
      return record?.prepareDestroyPermanently() ?? [];
    }
    const values = getColumnValues(definition, row);
    if (record) {
      return record.prepareUpdate(() => {
        for (const [column, value] of Object.entries(values)) record._setRaw(column, value);
      });
    }
    const newRecord = database.get(definition.name).prepareCreateFromDirtyRaw({ id, ...values });
    records.set(id, newRecord);
    return newRecord;
  });
}

export class WatermelonStorage implements Storage {
  private readonly connections: ConnectionManager;
  /** Keyed by collection, so that the cache is discarded together with a failed connection. */
  private readonly recordCache = new WeakMap<Collection<Model>, RecordsById>();

  constructor(connections: ConnectionManager) {
    this.connections = connections;
  }

  readTable<T extends TableName>(table: T): Promise<RowTypes[T][]> {
    return this.connections.runRead(async (database) => {
      const records = await this.loadRecords(database, table);
      return Array.from(records.values(), (record) => readRow(LIBRARY_TABLES[table], record));
    });
  }

  commit(changes: ChangeSet): Promise<void> {
    return this.connections.runWrite(async (database) => {
      // WatermelonDB requires that prepared operations reach batch() synchronously, so load first.
      const loadedTables = await Promise.all(
        TABLE_NAMES.map(async (table) => [table, await this.loadRecords(database, table)] as const),
      );
      await database.batch(
        loadedTables.flatMap(([table, records]) =>
          prepareOperations(database, table, changes, records),
        ),
      );
    });
  }

  private async loadRecords(database: Database, table: TableName): Promise<RecordsById> {
    const collection = database.get(LIBRARY_TABLES[table].name);
    let records = this.recordCache.get(collection);
    if (!records) {
      records = new Map((await collection.query().fetch()).map((record) => [record.id, record]));
      this.recordCache.set(collection, records);
    }
    return records;
  }
}
