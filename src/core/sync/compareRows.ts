import { compareCodeUnits } from '../common/text';
import type { SyncRow } from './syncRow';

function serializeCanonically(row: SyncRow): string {
  return JSON.stringify(row, Object.keys(row).sort(compareCodeUnits));
}

/**
 * The conflict rule: a total order over the versions of one row, in which the greater version wins.
 * Returns 0 only for versions with equal content.
 */
export function compareRows(left: SyncRow, right: SyncRow): number {
  return (
    left.updatedAt - right.updatedAt ||
    Number(left.deleted) - Number(right.deleted) ||
    compareCodeUnits(serializeCanonically(left), serializeCanonically(right))
  );
}
