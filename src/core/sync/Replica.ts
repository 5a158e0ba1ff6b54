import { z } from 'zod';

import type { CoreServices } from '../createCoreServices';
import type { ChangeSet } from '../storage/Storage';
import { StoredValue } from '../storage/StoredValue';
import { compareRows } from './compareRows';
import { convertToSyncRow, findLocalRow, LOCAL_TABLES, stageSyncRow } from './localRows';
import { Outbox } from './Outbox';
import type { PullResponse, PushResponse, PushResult } from './protocol';
import { SYNC_TABLES, type SyncRow } from './syncRow';

const INITIAL_PROGRESS = { cursor: null, lastSyncedAt: null };

const progressSchema = z
  .object({ cursor: z.string().nullable(), lastSyncedAt: z.number().nullable() })
  .default(INITIAL_PROGRESS);

type Dependencies = Pick<CoreServices, 'database' | 'stamper' | 'clock'>;

/** The device's copy of an account. It merges each server response in one transaction. */
export class Replica {
  readonly outbox: Outbox;
  private readonly dependencies: Dependencies;
  private readonly progress: StoredValue<z.output<typeof progressSchema>>;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.outbox = new Outbox(dependencies.database);
    this.progress = new StoredValue(dependencies.database, 'syncProgress', progressSchema);
  }

  get cursor(): string | null {
    return this.progress.value.cursor;
  }

  get lastSyncedAt(): number | null {
    return this.progress.value.lastSyncedAt;
  }

  /** `sentAt` is the device's epoch time at the start of the call. */
  applyPage(page: PullResponse, sentAt: number): Promise<void> {
    return this.commitResponse(page.serverTime, sentAt, (changes, now) => {
      if (page.reset) this.stageAllAsDirty(changes);
      for (const row of page.rows) this.stageServerRow(changes, row, now);
      this.progress.stage(changes, { ...this.progress.value, cursor: page.cursor });
    });
  }

  applyPushResults(
    sentRows: readonly SyncRow[],
    response: PushResponse,
    sentAt: number,
  ): Promise<void> {
    const { results, serverTime } = response;
    return this.commitResponse(serverTime, sentAt, (changes, now) => {
      for (const [index, result] of results.entries()) {
        const sentRow = sentRows[index];
        if (sentRow) this.stagePushResult(changes, sentRow, result, { serverTime, now });
      }
    });
  }

  recordSyncTime(): Promise<void> {
    const lastSyncedAt = this.dependencies.clock.getEpochMs();
    return this.progress.update((progress) => ({ ...progress, lastSyncedAt }));
  }

  stageProgressReset(changes: ChangeSet): void {
    this.progress.stage(changes, INITIAL_PROGRESS);
  }

  private commitResponse(
    serverTime: number,
    sentAt: number,
    buildChanges: (changes: ChangeSet, now: number) => void,
  ): Promise<void> {
    const { database, stamper, clock } = this.dependencies;
    const now = clock.getEpochMs();
    return database.transact((changes) => {
      // The server read its clock between `sentAt` and `now`, which are hours apart if the app was
      // suspended meanwhile. The offset therefore moves only as far as those bounds prove it wrong.
      const cappedOffsetMs = Math.min(stamper.clockOffsetMs.value, serverTime - sentAt);
      stamper.clockOffsetMs.stage(changes, Math.max(cappedOffsetMs, serverTime - now));
      buildChanges(changes, now);
    });
  }

  private stagePushResult(
    changes: ChangeSet,
    sentRow: SyncRow,
    result: PushResult,
    { serverTime, now }: { serverTime: number; now: number },
  ): void {
    switch (result.status) {
      case 'accepted':
        return this.stageServerRow(changes, sentRow, now);
      case 'superseded':
        return this.stageServerRow(changes, result.row, now);
      case 'rejected':
        return this.outbox.rejectRow(sentRow, result.reason);
      case 'future': {
        const updatedAt = Math.max(serverTime, (result.row?.updatedAt ?? 0) + 1);
        return this.stageNewStamp(changes, sentRow, updatedAt);
      }
    }
  }

  /** Takes the server's version as clean, unless the local one wins the conflict. */
  private stageServerRow(changes: ChangeSet, serverRow: SyncRow, now: number): void {
    const localRow = findLocalRow(this.dependencies.database, serverRow);
    if (localRow) {
      const order = compareRows(serverRow, convertToSyncRow(serverRow.table, localRow));
      if (order < 0 || (order === 0 && !localRow.dirty)) return;
    }
    stageSyncRow(changes, serverRow, { dirty: false, syncedAt: now });
  }

  private stageNewStamp(changes: ChangeSet, sentRow: SyncRow, updatedAt: number): void {
    // A row that was edited during the push gets its own result from the next one.
    if (!this.outbox.isPending(sentRow)) return;
    const syncedAt = findLocalRow(this.dependencies.database, sentRow)?.syncedAt ?? null;
    stageSyncRow(changes, { ...sentRow, updatedAt }, { dirty: true, syncedAt });
  }

  private stageAllAsDirty(changes: ChangeSet): void {
    for (const table of SYNC_TABLES) {
      for (const row of this.dependencies.database.getRows(LOCAL_TABLES[table]).values()) {
        stageSyncRow(changes, convertToSyncRow(table, row), {
          dirty: true,
          syncedAt: row.syncedAt,
        });
      }
    }
  }
}
