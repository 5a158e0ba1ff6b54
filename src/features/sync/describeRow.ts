import { formatPair, getUuidPrefix } from '../../core/beacon/identity';
import type { RegionInput } from '../../core/library/model';
import type { SyncRow } from '../../core/sync/syncRow';

export function describeRegion(region: RegionInput): string {
  return `Region ${getUuidPrefix(region.proximityUuid)}`;
}

/** A tombstone has no name or label, so it is described by its UUID or its pair. */
export function describeRow(row: SyncRow): string {
  switch (row.table) {
    case 'beacon_groups':
      return row.deleted
        ? `Group ${getUuidPrefix(row.proximityUuid)} (deleted)`
        : `Group “${row.name}”`;
    case 'beacon_configs':
      return `Beacon ${formatPair(row)} ${row.deleted ? '(deleted)' : `“${row.label}”`}`;
    case 'monitored_regions':
      return row.deleted ? `${describeRegion(row)} (deleted)` : describeRegion(row);
  }
}
