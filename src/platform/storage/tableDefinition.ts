import { appSchema, Model, tableSchema, type AppSchema } from '@nozbe/watermelondb';
import type { ColumnSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface IdentifiedRow {
  readonly id: string;
}

/** Maps each field of `Row` to a column. */
export interface TableDefinition<Row extends IdentifiedRow> {
  readonly name: string;
  readonly columns: { readonly [Field in Exclude<keyof Row, 'id'>]-?: ColumnSchema };
}

export interface DatabaseDefinition {
  readonly schema: AppSchema;
  readonly migrations: SchemaMigrations;
  readonly modelClasses: (typeof Model)[];
}

export function defineDatabase(
  tables: readonly { name: string; columns: Record<string, ColumnSchema> }[],
  migrations: SchemaMigrations,
): DatabaseDefinition {
  return {
    schema: appSchema({
      version: migrations.maxVersion,
      tables: tables.map(({ name, columns }) =>
        tableSchema({ name, columns: Object.values(columns) }),
      ),
    }),
    migrations,
    modelClasses: tables.map(
      ({ name }) =>
        class extends Model {
          static override table = name;
        },
    ),
  };
}

export function readRow<Row extends IdentifiedRow>(
  table: TableDefinition<Row>,
  record: Model,
): Row {
  const row: Record<string, unknown> = { id: record.id };
  for (const [field, column] of Object.entries<ColumnSchema>(table.columns)) {
    row[field] = record._getRaw(column.name);
  }
  return row as Row;
}

/** Returns the values of `row` by column name, without its id. */
export function getColumnValues<Row extends IdentifiedRow>(
  table: TableDefinition<Row>,
  row: Row,
): Record<string, string | number | boolean | null> {
  return Object.fromEntries(
    Object.entries<ColumnSchema>(table.columns).map(([field, column]) => [
      column.name,
      row[field as keyof Row] as string | number | boolean | null,
    ]),
  );
}
