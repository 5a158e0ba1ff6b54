// The prepared statements of push and pull. They go to pg directly, since Kysely prepares none.
import type { QueryConfig } from 'pg';

import {
  SYNC_TABLES,
  type RowReference,
  type SyncRow,
  type SyncTable,
} from '../../src/core/sync/syncRow';
import type { User } from '../Store';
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
function buildLookupJoin(table: SyncTable): string {
  return `LATERAL (SELECT * FROM ${table} WHERE user_id = $1 AND id = requested.id LIMIT 1) stored`;
}

function buildLookupQuery(table: SyncTable, tableIndex: number): string {
  return `
    SELECT ${buildRowJson(table)} AS row
    FROM unnest($${2 + tableIndex}::text[]) requested (id), ${buildLookupJoin(table)}`;
}

function buildPushedClause(table: SyncTable, tableIndex: number): string {
  const fields = listColumns(table, ({ field, type }) => `"${field}" ${type}`);
  return `pushed_${table} AS (
    SELECT * FROM json_to_recordset($${6 + tableIndex}) AS (version bigint, ${fields})
  )`;
}

/** Selects one record for each pushed row that replaces a stored one. */
function buildReplacedQuery(table: SyncTable): string {
  return `
    SELECT stored.updated_at < requested."updatedAt" AS is_older
    FROM pushed_${table} requested, ${buildLookupJoin(table)}`;
}

function buildUpsertClause(table: SyncTable): string {
  return `upserted_${table} AS (
    INSERT INTO ${table} (user_id, version, ${listColumns(table, ({ name }) => name)})
    SELECT locked_user.id, pushed.* FROM locked_user, pushed_${table} pushed
    ON CONFLICT (user_id, id) DO UPDATE SET
      version = excluded.version, ${listColumns(table, ({ name }) => `${name} = excluded.${name}`)}
  )`;
}

/** `version = $3` proves that no push has committed since the snapshot that `replaced` reads. */
function buildWriteStatement(tables: readonly SyncTable[]): string {
  return `
    WITH ${tables.map(buildPushedClause).join(', ')},
    replaced AS (${tables.map(buildReplacedQuery).join(' UNION ALL ')}),
    locked_user AS (
      UPDATE users
      SET version = version + $4, row_count = row_count + $4 - (SELECT count(*) FROM replaced)
      WHERE id = $1 AND epoch = $2 AND version = $3
        AND ($5 OR NOT EXISTS (SELECT FROM replaced WHERE NOT is_older))
      RETURNING id
    ), ${tables.map(buildUpsertClause).join(', ')}
    SELECT pg_notify('${USER_CHANGE_CHANNEL}', id::text) FROM locked_user`;
}

const READ_CHANGES = `${SYNC_TABLES.map(buildChangesQuery).join(' UNION ALL ')}
  ORDER BY version LIMIT $3`;

const FIND_ROWS = SYNC_TABLES.map(buildLookupQuery).join(' UNION ALL ');

/** One statement per set of tables, because PostgreSQL opens every table that a statement names. */
const writeStatementsByName: Record<string, string> = {};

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

/**
 * The statement locks the user's row and gives `rows` consecutive versions. It writes nothing and
 * returns no record if `user` is outdated or, unless `isUnconditional`, if any stored row's
 * `updatedAt` is not less than its replacement's. `rows` must not be empty.
 */
export function createWriteRowsQuery(
  user: User,
  rows: readonly SyncRow[],
  { isUnconditional }: { isUnconditional: boolean },
): QueryConfig {
  const versionedRows = rows.map((row, index) => ({ ...row, version: user.version + index + 1 }));
  const tables = SYNC_TABLES.filter((table) => rows.some((row) => row.table === table));
  const rowLists = tables.map((table) =>
    JSON.stringify(versionedRows.filter((row) => row.table === table)),
  );
  const name = `write-${tables.join('-')}`;
  writeStatementsByName[name] ??= buildWriteStatement(tables);
  return {
    name,
    text: writeStatementsByName[name],
    values: [user.id, user.epoch, user.version, rows.length, isUnconditional, ...rowLists],
  };
}
