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
