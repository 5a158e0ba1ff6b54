import { beforeAll, describe } from 'vitest';

import { createMemoryStore } from '../../../dev/sync/createMemoryStore';
import { MemoryTables } from '../../../dev/sync/MemoryTables';
import { createLogger } from '../../../server/createLogger';
import { createApp } from '../../../server/http/createApp';
import { openPostgresStore } from '../../../server/postgres/openPostgresStore';
import type { Store } from '../../../server/Store';
import { createHttpSyncClient } from '../../../src/platform/sync/createHttpSyncClient';
import { systemClock } from '../../../src/platform/systemClock';
import { Inbox } from '../support/Inbox';
import { createTestDatabase } from '../support/testDatabase';
import { createSkewedClock } from '../support/VirtualClock';
import { defineCodeContract } from './codeContract';
import type { ContractTarget } from './ContractTarget';
import { definePullContract } from './pullContract';
import { definePushContract } from './pushContract';
import { defineSessionContract } from './sessionContract';

const logger = createLogger('silent');

/** Resolves with a function that stops the server. */
async function startApp(target: ContractTarget, store: Store) {
  const app = await createApp({
    store,
    mailer: target.inbox,
    clock: target.clock,
    authSecret: 'contract-test',
    logger,
    rateLimits: {
      codeSendsPerIpPerHour: 1e6,
      codeChecksPerIpPerHour: 1e6,
      callsPerUserPerMinute: 1e6,
    },
    trustedProxies: [],
  });
  target.client = createHttpSyncClient(await app.listen({ host: '127.0.0.1', port: 0 }), fetch);
  return () => app.close();
}

function startMemoryServer(target: ContractTarget) {
  const tables = new MemoryTables();
  target.setRowCount = async (userId, rowCount) => {
    const account = tables.accountsByUserId.get(userId);
    account.user = { ...account.user, rowCount };
  };
  return startApp(target, createMemoryStore(tables));
}

async function startPostgresServer(target: ContractTarget) {
  const database = await createTestDatabase();
  target.setRowCount = (userId, rowCount) =>
    database.query('UPDATE users SET row_count = $2 WHERE id = $1', [userId, rowCount]);
  const stopApp = await startApp(target, await openPostgresStore(database.url, logger));
  return () => stopApp().then(database.drop);
}

describe.each([
  ['in memory', startMemoryServer],
  ['on PostgreSQL', startPostgresServer],
])('the sync server %s', (_name, startTarget) => {
  const target = { clock: createSkewedClock(systemClock), inbox: new Inbox() } as ContractTarget;
  beforeAll(() => startTarget(target));

  describe('push', () => definePushContract(target));
  describe('pull', () => definePullContract(target));
  describe('one-time codes', () => defineCodeContract(target));
  describe('sessions', () => defineSessionContract(target));
});
