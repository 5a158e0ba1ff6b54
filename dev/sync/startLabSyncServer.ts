import { randomBytes } from 'node:crypto';

import { createLogger } from '../../server/createLogger';
import { createApp } from '../../server/http/createApp';
import { DEFAULT_RATE_LIMITS } from '../../server/http/rateLimits';
import type { Mail } from '../../server/mail/Mailer';
import { openPostgresStore } from '../../server/postgres/openPostgresStore';
import { systemClock } from '../../src/platform/systemClock';
import { createMemoryStore } from './createMemoryStore';
import { extractCode } from './extractCode';

interface LabSyncOptions {
  /** Receives each message instead of an SMTP server. */
  onMail(mail: Mail & { readonly code: string }): void;
  /** Defaults to $DATABASE_URL. Without a value, the data is kept in memory. */
  readonly databaseUrl?: string | null;
}

interface LabSyncServer {
  readonly url: string;
  close(): Promise<void>;
}

/** Starts the real HTTP server, with its default limits, on a free loopback port. */
export async function startLabSyncServer({
  onMail,
  databaseUrl = process.env.DATABASE_URL,
}: LabSyncOptions): Promise<LabSyncServer> {
  const logger = createLogger('error');
  const app = await createApp({
    store: databaseUrl ? await openPostgresStore(databaseUrl, logger) : createMemoryStore(),
    mailer: { sendMail: async (mail) => onMail({ ...mail, code: extractCode(mail.text) }) },
    clock: systemClock,
    authSecret: randomBytes(32).toString('hex'),
    logger,
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxies: [],
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
