import { randomUUID } from 'node:crypto';

import { createMemoryStore } from '../../../dev/sync/createMemoryStore';
import { MemoryTables } from '../../../dev/sync/MemoryTables';
import { AuthService } from '../../../server/auth/AuthService';
import { SyncService } from '../../../server/sync/SyncService';
import type { Clock } from '../../../src/core/common/Clock';
import type { SyncClient } from '../../../src/core/sync/SyncClient';
import { Inbox } from './Inbox';

/** The server's services on the in-memory store, called without HTTP so that a fake clock works. */
export class MemoryBackend {
  readonly inbox = new Inbox();
  readonly client: SyncClient;
  private readonly tables = new MemoryTables();

  /** A small `pageSize` exercises paging with few rows. */
  constructor(clock: Clock, pageSize = Infinity) {
    const store = createMemoryStore(this.tables);
    const { readChanges } = store.rows;
    store.rows.readChanges = (userId, afterVersion, limit) =>
      readChanges(userId, afterVersion, Math.min(limit, pageSize));
    const auth = new AuthService({ store, clock, mailer: this.inbox, authSecret: randomUUID() });
    const sync = new SyncService({ store, clock });

    this.client = {
      requestCode: (email) => auth.requestSignInCode(email),
      verifyCode: (answer) => auth.verifySignInCode(answer),
      pull: async (token, request, signal) => {
        const page = await sync.pullRows(await auth.authenticateToken(token), request, signal);
        return { ...page, hasMore: page.hasMore || page.rows.length === pageSize };
      },
      push: async (token, rows) => sync.pushRows(await auth.authenticateToken(token), rows),
      signOut: async (token) => auth.signOut(await auth.authenticateToken(token)),
      requestDeletionCode: async (token) =>
        auth.requestDeletionCode(await auth.authenticateToken(token)),
      deleteAccount: async (token, answer) =>
        auth.deleteAccount(await auth.authenticateToken(token), answer),
    };
  }

  listRows(email: string) {
    const accounts = [...this.tables.accountsByUserId.values()];
    const rows = accounts.find(({ user }) => user.email === email)?.rows.values() ?? [];
    return Array.from(rows, ({ row }) => row);
  }

  revokeSessions() {
    this.tables.sessionsByTokenHash.clear();
  }

  createBackup() {
    return structuredClone(this.tables.accountsByUserId);
  }

  restoreBackup(backup: ReturnType<MemoryBackend['createBackup']>) {
    this.tables.accountsByUserId = structuredClone(backup);
    for (const account of this.tables.accountsByUserId.values()) {
      account.user = { ...account.user, epoch: randomUUID() };
    }
  }
}
