import type { SyncClient } from '../../../src/core/sync/SyncClient';
import type { Inbox } from '../support/Inbox';
import type { createSkewedClock } from '../support/VirtualClock';

/** One implementation of the sync server. Tests move its time forward through `clock.skewMs`. */
export interface ContractTarget {
  client: SyncClient;
  inbox: Inbox;
  clock: ReturnType<typeof createSkewedClock>;
  /** Sets the counter that the quota checks, without storing that many rows. */
  setRowCount(userId: string, rowCount: number): Promise<unknown>;
}
