import { z } from 'zod';

import type { Clock } from '../common/Clock';
import type { Random } from '../common/Random';
import type { Database } from '../storage/Database';
import { StoredValue } from '../storage/StoredValue';
import type { SyncFields } from './model';

/** Assigns the sync fields of local edits. */
export class EditStamper {
  /** Server time minus device time, as of the last sync. */
  readonly clockOffsetMs: StoredValue<number>;
  private readonly clock: Clock;
  private readonly random: Random;

  constructor(database: Database, clock: Clock, random: Random) {
    this.clockOffsetMs = new StoredValue(database, 'clockOffsetMs', z.number().default(0));
    this.clock = clock;
    this.random = random;
  }

  stampNewRow(): SyncFields {
    return {
      id: this.random.createUuid(),
      updatedAt: this.estimateServerTime(),
      deleted: false,
      dirty: true,
      syncedAt: null,
    };
  }

  /** The new stamp exceeds the previous one even if the device clock is behind. */
  stampEdit<Row extends SyncFields>(row: Row, edit: Partial<NoInfer<Row>>): Row {
    const updatedAt = Math.max(this.estimateServerTime(), row.updatedAt + 1);
    return { ...row, ...edit, updatedAt, dirty: true };
  }

  private estimateServerTime(): number {
    return Math.round(this.clock.getEpochMs() + this.clockOffsetMs.value);
  }
}
