import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { RowTypes, TableName } from '../../core/storage/Storage';
import { defineDatabase, type TableDefinition } from './tableDefinition';

const SYNC_COLUMNS = {
  // WatermelonDB reserves "updated_at" for a stamp that it sets itself on every change.
  updatedAt: { name: 'edited_at', type: 'number' },
  deleted: { name: 'deleted', type: 'boolean' },
  dirty: { name: 'dirty', type: 'boolean' },
  syncedAt: { name: 'synced_at', type: 'number', isOptional: true },
} as const;

export const LIBRARY_TABLES: { readonly [T in TableName]: TableDefinition<RowTypes[T]> } = {
  groups: {
    name: 'beacon_groups',
    columns: {
      name: { name: 'name', type: 'string' },
      proximityUuid: { name: 'proximity_uuid', type: 'string' },
      createdAt: { name: 'created_at', type: 'number' },
      ...SYNC_COLUMNS,
    },
  },
  beacons: {
    name: 'beacon_configs',
    columns: {
      groupId: { name: 'group_id', type: 'string' },
      label: { name: 'label', type: 'string' },
      major: { name: 'major', type: 'number' },
      minor: { name: 'minor', type: 'number' },
      measuredPower: { name: 'measured_power', type: 'number' },
      ...SYNC_COLUMNS,
    },
  },
  regions: {
    name: 'monitored_regions',
    columns: {
      proximityUuid: { name: 'proximity_uuid', type: 'string' },
      major: { name: 'major', type: 'number', isOptional: true },
      minor: { name: 'minor', type: 'number', isOptional: true },
      notifyEntry: { name: 'notify_entry', type: 'boolean' },
      notifyExit: { name: 'notify_exit', type: 'boolean' },
      ...SYNC_COLUMNS,
    },
  },
  scenarios: {
    name: 'scenarios',
    columns: {
      createdAt: { name: 'created_at', type: 'number' },
      json: { name: 'json', type: 'string' },
    },
  },
  values: { name: 'stored_values', columns: { json: { name: 'json', type: 'string' } } },
};

/**
 * To change a table, append a migration: the schema version follows the last one. Also append one
 * when older releases cannot parse a stored value, so that they refuse to open the database.
 */
export const LIBRARY_DATABASE = defineDatabase(
  Object.values(LIBRARY_TABLES),
  schemaMigrations({ migrations: [] }),
);
