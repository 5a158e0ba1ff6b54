// Rows are read and written as raw records, never as Model instances. WatermelonDB's Android driver
// keeps the ids of fetched models in a list, which makes fetching n models cost O(n²).
import type { Database, Q } from '@nozbe/watermelondb';
import type { RawRecord } from '@nozbe/watermelondb/RawRecord';
import type { ColumnSchema } from '@nozbe/watermelondb/Schema';

import type { IdentifiedRow, TableDefinition } from './tableDefinition';

export function fetchIds(
  database: Database,
  tableName: string,
  ...where: Q.Clause[]
): Promise<string[]> {
  return database.get(tableName).query(where).fetchIds();
}

export async function fetchRows<Row extends IdentifiedRow>(
  database: Database,
  table: TableDefinition<Row>,
  ...where: Q.Clause[]
): Promise<Row[]> {
  const columns = Object.entries<ColumnSchema>(table.columns);
  const records: Record<string, unknown>[] = await database
    .get(table.name)
    .query(where)
    .unsafeFetchRaw();
  return records.map((record) => {
    const row: Record<string, unknown> = { id: record.id };
    for (const [field, { name, type }] of columns) {
      // SQLite stores a boolean as 0 or 1.
      row[field] = type === 'boolean' ? Boolean(record[name]) : record[name];
    }
    return row as Row;
  });
}

export function createRawRecord<Row extends IdentifiedRow>(
  table: TableDefinition<Row>,
  row: Row,
): RawRecord {
  const record: RawRecord & Record<string, unknown> = {
    id: row.id,
    _status: 'created',
    _changed: '',
  };
  for (const [field, { name }] of Object.entries<ColumnSchema>(table.columns)) {
    record[name] = row[field as keyof Row];
  }
  return record;
}
