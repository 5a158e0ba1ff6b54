import { z } from 'zod';

import { MINUTE_MS } from '../../src/core/common/durations';
import { formatInteger } from '../../src/core/common/text';
import { MAX_ROW_COUNT } from '../../src/core/library/model';
import { compareRows } from '../../src/core/sync/compareRows';
import type { PushResult } from '../../src/core/sync/protocol';
import { getRowKey, syncRowSchema, type SyncRow } from '../../src/core/sync/syncRow';
import type { RowWrite } from '../Store';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const QUOTA_REASON = `The account is full. It holds up to ${formatInteger(MAX_ROW_COUNT)} items, deleted ones included`;

type Rejection = Extract<PushResult, { status: 'rejected' }>;
type PushEntry = SyncRow | Rejection;

interface PushPlan extends RowWrite {
  readonly results: PushResult[];
}

interface PushContext {
  readonly storedRows: readonly SyncRow[];
  readonly rowCount: number;
  readonly now: number;
}

const identifiedSchema = z.object({ id: z.string() });

function createRejection(value: unknown, reason: string): Rejection {
  return { id: identifiedSchema.safeParse(value).data?.id ?? null, status: 'rejected', reason };
}

export function isValidRow(entry: PushEntry): entry is SyncRow {
  return 'table' in entry;
}

/** Validates each value on its own, so that an invalid row does not block the others. */
export function parsePushEntries(values: readonly unknown[]): PushEntry[] {
  const seenKeys = new Set<string>();
  return values.map((value) => {
    const { data: row, error } = syncRowSchema.safeParse(value);
    if (error) {
      const [issue] = error.issues;
      return createRejection(value, `${issue?.path.join('.') || 'row'}: ${issue?.message}`);
    }
    const key = getRowKey(row);
    if (seenKeys.has(key)) return createRejection(row, 'id: Occurs earlier in the same push');
    seenKeys.add(key);
    return row;
  });
}

function isFromFuture(row: SyncRow, storedRow: SyncRow | null, now: number): boolean {
  // The successor of the stored stamp always passes: after the server's clock is set back, a
  // device would otherwise restamp to it and be refused indefinitely.
  return row.updatedAt > Math.max(now + MAX_CLOCK_LEAD_MS, (storedRow?.updatedAt ?? 0) + 1);
}

/** Decides the result of each entry, and which rows to write. */
export function planPush(entries: readonly PushEntry[], context: PushContext): PushPlan {
  const storedRowsByKey = new Map(context.storedRows.map((row) => [getRowKey(row), row]));
  const changedRows: SyncRow[] = [];
  let { rowCount } = context;

  function planRow(row: SyncRow): PushResult {
    const { id } = row;
    const storedRow = storedRowsByKey.get(getRowKey(row)) ?? null;
    if (isFromFuture(row, storedRow, context.now)) return { id, status: 'future', row: storedRow };
    if (storedRow) {
      const order = compareRows(row, storedRow);
      if (order < 0) return { id, status: 'superseded', row: storedRow };
      if (order > 0) changedRows.push(row);
      return { id, status: 'accepted' };
    }
    if (rowCount >= MAX_ROW_COUNT) {
      // A full account never gains a row, so this tombstone has nothing to suppress. Rejecting it
      // would leave the device with a deleted item that never syncs.
      return row.deleted ? { id, status: 'accepted' } : createRejection(row, QUOTA_REASON);
    }
    rowCount += 1;
    changedRows.push(row);
    return { id, status: 'accepted' };
  }

  const results = entries.map((entry) => (isValidRow(entry) ? planRow(entry) : entry));
  return { results, changedRows };
}
