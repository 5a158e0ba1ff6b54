// The server's persistence. Implementations hold no rules, only storage and locking.
import type { Unsubscribe } from '../src/core/common/Emitter';
import type { RowReference, SyncRow } from '../src/core/sync/syncRow';

export interface User {
  readonly id: string;
  readonly email: string;
  /** Identifies the history that `version` counts. A restore from backup replaces it. */
  readonly epoch: string;
  /** The version of the row that changed last. */
  readonly version: number;
  /** Tombstones included. */
  readonly rowCount: number;
}

export interface Session {
  readonly tokenHash: string;
  readonly createdAt: number;
  readonly expiresAt: number;
  readonly user: User;
}

export type NewSession = Omit<Session, 'user'>;
export type CodePurpose = 'sign-in' | 'delete-account';

export interface StoredChallenge {
  readonly id: string;
  readonly purpose: CodePurpose;
  readonly codeHash: string;
  readonly expiresAt: number;
  readonly attemptCount: number;
}

/** The current code of one e-mail address, and the history that its limits count. */
export interface AddressState {
  readonly challenge: StoredChallenge | null;
  readonly sendTimes: readonly number[];
  readonly failureTimes: readonly number[];
}

export interface AddressTransaction {
  readonly state: AddressState;
  saveState(state: AddressState, expiresAt: number): Promise<void>;
  /** Creates the address's user if there is none, and returns the user id. */
  createSession(session: NewSession): Promise<string>;
  /** Deletes the user with all rows and sessions, and the address's state. */
  deleteUser(userId: string): Promise<void>;
}

export interface AccountStore {
  /** Transactions on one address run one at a time. */
  transact<Result>(
    email: string,
    run: (transaction: AddressTransaction) => Promise<Result>,
  ): Promise<Result>;
  findChallengeEmail(challengeId: string): Promise<string | null>;
  findSession(tokenHash: string): Promise<Session | null>;
  extendSession(tokenHash: string, expiresAt: number): Promise<void>;
  deleteSession(session: Session): Promise<void>;
  /** Deletes the sessions and address states whose `expiresAt` is not after `now`. */
  deleteExpired(now: number): Promise<void>;
}

export interface VersionedRow {
  readonly version: number;
  readonly row: SyncRow;
}

export interface RowWrite {
  /** They receive consecutive versions, in this order. */
  readonly changedRows: readonly SyncRow[];
}

/**
 * A pure function of the stored rows and the user's row count. It can be called more than once.
 * If it changes every row when none is stored, it must do so over rows with a lower `updatedAt` too.
 */
export type PlanWrite<Plan extends RowWrite> = (storedRows: SyncRow[], rowCount: number) => Plan;

export interface RowStore {
  /** Returns up to `limit` rows after `afterVersion`, in version order, from one snapshot. */
  readChanges(userId: string, afterVersion: number, limit: number): Promise<VersionedRow[]>;
  /**
   * Reads the rows that `references` name and applies the planned write, as one atomic and durable
   * step. Returns the applied plan, or null if the user no longer exists.
   */
  updateRows<Plan extends RowWrite>(
    user: User,
    references: readonly RowReference[],
    planWrite: PlanWrite<Plan>,
  ): Promise<Plan | null>;
}

export interface Store {
  readonly accounts: AccountStore;
  readonly rows: RowStore;
  /** Reports that the user's rows or sessions may have changed, through any server instance. */
  onUserChange(userId: string, listener: () => void): Unsubscribe;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
