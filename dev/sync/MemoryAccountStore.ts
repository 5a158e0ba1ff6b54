import { randomUUID } from 'node:crypto';

import type {
  AccountStore,
  AddressState,
  AddressTransaction,
  Session,
  User,
} from '../../server/Store';
import type { UserChanges } from '../../server/sync/UserChanges';
import { SerialQueue } from '../../src/core/common/SerialQueue';
import type { MemoryTables } from './MemoryTables';

const INITIAL_STATE: AddressState = { challenge: null, sendTimes: [], failureTimes: [] };

function deleteEntries<Value>(map: Map<string, Value>, matches: (value: Value) => boolean): void {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}

export class MemoryAccountStore implements AccountStore {
  private readonly tables: MemoryTables;
  private readonly changes: UserChanges;
  private readonly queue = new SerialQueue();

  constructor(tables: MemoryTables, changes: UserChanges) {
    this.tables = tables;
    this.changes = changes;
  }

  transact<Result>(
    email: string,
    run: (transaction: AddressTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.run(() => run(this.createTransaction(email)));
  }

  async findChallengeEmail(challengeId: string): Promise<string | null> {
    for (const [email, { state }] of this.tables.addressesByEmail) {
      if (state.challenge?.id === challengeId) return email;
    }
    return null;
  }

  async findSession(tokenHash: string): Promise<Session | null> {
    const session = this.tables.sessionsByTokenHash.get(tokenHash);
    const account = session && this.tables.accountsByUserId.get(session.userId);
    return account ? { ...session, user: account.user } : null;
  }

  async extendSession(tokenHash: string, expiresAt: number): Promise<void> {
    const session = this.tables.sessionsByTokenHash.get(tokenHash);
    if (session) this.tables.sessionsByTokenHash.set(tokenHash, { ...session, expiresAt });
  }

  async deleteSession({ tokenHash, user }: Session): Promise<void> {
    this.tables.sessionsByTokenHash.delete(tokenHash);
    this.changes.notifyUser(user.id);
  }

  async deleteExpired(now: number): Promise<void> {
    deleteEntries(this.tables.sessionsByTokenHash, ({ expiresAt }) => expiresAt <= now);
    deleteEntries(this.tables.addressesByEmail, ({ expiresAt }) => expiresAt <= now);
  }

  private createTransaction(email: string): AddressTransaction {
    const { accountsByUserId, addressesByEmail, sessionsByTokenHash } = this.tables;
    return {
      state: addressesByEmail.get(email)?.state ?? INITIAL_STATE,
      saveState: async (state, expiresAt) => {
        addressesByEmail.set(email, { state, expiresAt });
      },
      createSession: async (session) => {
        const userId = this.findOrCreateUser(email).id;
        sessionsByTokenHash.set(session.tokenHash, { ...session, userId });
        return userId;
      },
      deleteUser: async (userId) => {
        accountsByUserId.delete(userId);
        addressesByEmail.delete(email);
        deleteEntries(sessionsByTokenHash, (session) => session.userId === userId);
        this.changes.notifyUser(userId);
      },
    };
  }

  private findOrCreateUser(email: string): User {
    for (const { user } of this.tables.accountsByUserId.values()) {
      if (user.email === email) return user;
    }
    const user = { id: randomUUID(), email, epoch: randomUUID(), version: 0, rowCount: 0 };
    this.tables.accountsByUserId.set(user.id, { user, rows: new Map() });
    return user;
  }
}
