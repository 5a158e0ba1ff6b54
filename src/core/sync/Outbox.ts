import { createAtom } from 'mobx';

import { Emitter } from '../common/Emitter';
import type { Database } from '../storage/Database';
import { convertToSyncRow, LOCAL_TABLES, type LocalRow } from './localRows';
import { getRowKey, SYNC_TABLES, type SyncRow, type SyncTable } from './syncRow';

export interface RejectedRow {
  readonly row: SyncRow;
  readonly reason: string;
}

/** An observable index of the dirty rows. It follows commits, so a sync never scans the library. */
export class Outbox {
  private readonly atom = createAtom('Outbox');
  private readonly pendingRowsByKey = new Map<string, SyncRow>();
  /** These stay dirty in the database, so the next launch tries them again. */
  private readonly rejectedRowsByKey = new Map<string, RejectedRow>();
  private readonly enqueues = new Emitter();

  readonly onEnqueue = this.enqueues.subscribe;

  constructor(database: Database) {
    for (const table of SYNC_TABLES) {
      this.indexRows(table, database.getRows(LOCAL_TABLES[table]));
      database.onCommit((changes) => this.indexRows(table, changes[LOCAL_TABLES[table]]));
    }
  }

  get pendingCount(): number {
    this.atom.reportObserved();
    return this.pendingRowsByKey.size;
  }

  get rejectedCount(): number {
    this.atom.reportObserved();
    return this.rejectedRowsByKey.size;
  }

  get unsentCount(): number {
    return this.pendingCount + this.rejectedCount;
  }

  listRejectedRows(): RejectedRow[] {
    this.atom.reportObserved();
    return [...this.rejectedRowsByKey.values()];
  }

  listPendingRows(): SyncRow[] {
    return [...this.pendingRowsByKey.values()];
  }

  /** Returns whether a result of `listPendingRows` is still the row's current, unsent version. */
  isPending(row: SyncRow): boolean {
    return this.pendingRowsByKey.get(getRowKey(row)) === row;
  }

  /** Excludes the row from pushes until it is edited or `retryRejectedRows` is called. */
  rejectRow(row: SyncRow, reason: string): void {
    if (!this.isPending(row)) return;
    this.pendingRowsByKey.delete(getRowKey(row));
    this.rejectedRowsByKey.set(getRowKey(row), { row, reason });
    this.atom.reportChanged();
  }

  retryRejectedRows(): void {
    for (const [key, { row }] of this.rejectedRowsByKey) this.pendingRowsByKey.set(key, row);
    this.rejectedRowsByKey.clear();
    this.atom.reportChanged();
  }

  private indexRows(table: SyncTable, rows: ReadonlyMap<string, LocalRow | null>): void {
    if (rows.size === 0) return;
    let hasDirtyRow = false;
    for (const [id, row] of rows) {
      const key = getRowKey({ table, id });
      this.rejectedRowsByKey.delete(key);
      if (row?.dirty) {
        this.pendingRowsByKey.set(key, convertToSyncRow(table, row));
        hasDirtyRow = true;
      } else {
        this.pendingRowsByKey.delete(key);
      }
    }
    this.atom.reportChanged();
    if (hasDirtyRow) this.enqueues.emit();
  }
}
