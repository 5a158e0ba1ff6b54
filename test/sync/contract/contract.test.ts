import { beforeAll, describe } from 'vitest';

import { createMemoryStore } from '../../../dev/sync/createMemoryStore';
import { createLogger } from '../../../server/createLogger';
import { createApp } from '../../../server/http/createApp';
import { createHttpSyncClient } from '../../../src/platform/sync/createHttpSyncClient';
import { systemClock } from '../../../src/platform/systemClock';
import { createDeployment, RAISED_RATE_LIMITS } from '../support/deployment';
import { Inbox } from '../support/Inbox';
import { createSkewedClock } from '../support/VirtualClock';
import { defineCodeContract } from './codeContract';
import type { ContractTarget } from './ContractTarget';
import { definePullContract } from './pullContract';
import { definePushContract } from './pushContract';
import { defineSessionContract } from './sessionContract';

async function startMemoryServer(target: ContractTarget) {
  target.inbox = new Inbox();
  const app = await createApp({
    store: createMemoryStore(),
    mailer: target.inbox,
    clock: target.clock,
    authSecret: 'contract-test',
    logger: createLogger('silent'),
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

async function startPostgresServer(target: ContractTarget) {
  const deployment = await createDeployment();
  target.inbox = deployment.inbox;
  target.client = (await deployment.startServer(RAISED_RATE_LIMITS, target.clock)).client;
  return () => deployment.close();
}

describe.each([
  ['in memory', startMemoryServer],
  ['on PostgreSQL and SMTP', startPostgresServer],
])('the sync server %s', (_name, startTarget) => {
  const target = { clock: createSkewedClock(systemClock) } as ContractTarget;
  beforeAll(() => startTarget(target));

  describe('push', () => definePushContract(target));
  describe('pull', () => definePullContract(target));
  describe('one-time codes', () => defineCodeContract(target));
  describe('sessions', () => defineSessionContract(target));
});
