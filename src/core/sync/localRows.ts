// Converts between the device's rows and those of the protocol.
import type { SyncFields } from '../library/model';
import type { Database } from '../storage/Database';
import type { ChangeSet, RowTypes } from '../storage/Storage';
import type { RowReference, SyncRow, SyncTable } from './syncRow';

export const LOCAL_TABLES = {
  beacon_groups: 'groups',
  beacon_configs: 'beacons',
  monitored_regions: 'regions',
} as const;

export type LocalRow = RowTypes[(typeof LOCAL_TABLES)[SyncTable]];
type LocalFields = Pick<SyncFields, 'dirty' | 'syncedAt'>;

export function findLocalRow(
  database: Database,
  { table, id }: RowReference,
): LocalRow | undefined {
  return database.getRows(LOCAL_TABLES[table]).get(id);
}

/** `localRow` must be a row of `table`. */
export function convertToSyncRow(table: SyncTable, localRow: LocalRow): SyncRow {
  const { dirty, syncedAt, ...syncedFields } = localRow;
  return { table, ...syncedFields } as SyncRow;
}

export function stageSyncRow(changes: ChangeSet, row: SyncRow, localFields: LocalFields): void {
  const { table, ...syncedFields } = row;
  const tableChanges: Map<string, LocalRow | null> = changes[LOCAL_TABLES[table]];
  tableChanges.set(row.id, { ...syncedFields, ...localFields });
}
