// The prepared statements of push and pull. They go to pg directly, since Kysely prepares none.
import type { QueryConfig } from 'pg';

import {
  SYNC_TABLES,
  type RowReference,
  type SyncRow,
  type SyncTable,
} from '../../src/core/sync/syncRow';
import type { RowWrite, User } from '../Store';
import { USER_CHANGE_CHANNEL } from './schema';

type FieldName<Table> = Exclude<keyof Extract<SyncRow, { table: Table }>, 'table'>;

const COMMON_TYPES = { id: 'text', updatedAt: 'bigint', deleted: 'boolean' };

/** The SQL type of each field. Its column has the same name in snake case. */
const FIELD_TYPES: { [Table in SyncTable]: Record<FieldName<Table>, string> } = {
  beacon_groups: { ...COMMON_TYPES, name: 'text', proximityUuid: 'text', createdAt: 'bigint' },
  beacon_configs: {
    ...COMMON_TYPES,
    groupId: 'text',
    label: 'text',
    major: 'integer',
    minor: 'integer',
    measuredPower: 'integer',
  },
  monitored_regions: {
    ...COMMON_TYPES,
    proximityUuid: 'text',
    major: 'integer',
    minor: 'integer',
    notifyEntry: 'boolean',
    notifyExit: 'boolean',
  },
};

interface Column {
  readonly name: string;
  readonly field: string;
  readonly type: string;
}

function listColumns(table: SyncTable, formatColumn: (column: Column) => string): string {
  return Object.entries(FIELD_TYPES[table])
    .map(([field, type]) => ({ field, type, name: field.replace(/[A-Z]/g, '_$&').toLowerCase() }))
    .map(formatColumn)
    .join(', ');
}

/** Returns an expression that builds a `SyncRow` from the relation named `stored`. */
function buildRowJson(table: SyncTable): string {
  const fields = listColumns(table, ({ name, field }) => `stored.${name} AS "${field}"`);
  return `(SELECT row_to_json(fields) FROM (SELECT '${table}' AS "table", ${fields}) fields)`;
}

function buildChangesQuery(table: SyncTable): string {
  return `(
    SELECT version, ${buildRowJson(table)} AS row FROM ${table} stored
    WHERE user_id = $1 AND version > $2 AND version > 0
    ORDER BY version LIMIT $3
  )`;
}

/** LIMIT keeps the subquery from being flattened, so each id costs one primary key lookup. */
function buildLookupQuery(table: SyncTable, tableIndex: number): string {
  return `
    SELECT ${buildRowJson(table)} AS row
    FROM unnest($${2 + tableIndex}::text[]) requested (id),
      LATERAL (SELECT * FROM ${table} WHERE user_id = $1 AND id = requested.id LIMIT 1) stored`;
}

function buildUpsertClause(table: SyncTable, tableIndex: number): string {
  return `upserted_${table} AS (
    INSERT INTO ${table} (user_id, version, ${listColumns(table, ({ name }) => name)})
    SELECT locked_user.id, pushed.*
    FROM locked_user, ROWS FROM (
      unnest($${6 + 2 * tableIndex}::bigint[]),
      json_to_recordset($${7 + 2 * tableIndex})
        AS (${listColumns(table, ({ field, type }) => `"${field}" ${type}`)})
    ) pushed
    ON CONFLICT (user_id, id) DO UPDATE SET
      version = excluded.version, ${listColumns(table, ({ name }) => `${name} = excluded.${name}`)}
  )`;
}

const READ_CHANGES = `${SYNC_TABLES.map(buildChangesQuery).join(' UNION ALL ')}
  ORDER BY version LIMIT $3`;

const FIND_ROWS = SYNC_TABLES.map(buildLookupQuery).join(' UNION ALL ');

const WRITE_ROWS = `
  WITH locked_user AS (
    UPDATE users SET version = $4, row_count = $5
    WHERE id = $1 AND epoch = $2 AND version = $3
    RETURNING id
  ), ${SYNC_TABLES.map(buildUpsertClause).join(', ')}
  SELECT pg_notify('${USER_CHANGE_CHANNEL}', id::text) FROM locked_user`;

export function createReadChangesQuery(
  userId: string,
  afterVersion: number,
  limit: number,
): QueryConfig {
  return { name: 'read-changes', text: READ_CHANGES, values: [userId, afterVersion, limit] };
}

export function createFindRowsQuery(
  userId: string,
  references: readonly RowReference[],
): QueryConfig {
  const idLists = SYNC_TABLES.map((table) =>
    references.filter((reference) => reference.table === table).map(({ id }) => id),
  );
  return { name: 'find-rows', text: FIND_ROWS, values: [userId, ...idLists] };
}

/** The statement locks the user's row first. If `user` is outdated, it writes and returns no row. */
export function createWriteRowsQuery(user: User, { changedRows, rowCount }: RowWrite): QueryConfig {
  const versionedRows = changedRows.map((row, index) => ({
    row,
    version: user.version + index + 1,
  }));
  const tableValues = SYNC_TABLES.flatMap((table) => {
    const tableRows = versionedRows.filter(({ row }) => row.table === table);
    return [
      tableRows.map(({ version }) => version),
      JSON.stringify(tableRows.map(({ row }) => row)),
    ];
  });
  const nextVersion = user.version + changedRows.length;
  return {
    name: 'write-rows',
    text: WRITE_ROWS,
    values: [user.id, user.epoch, user.version, nextVersion, rowCount, ...tableValues],
  };
}
