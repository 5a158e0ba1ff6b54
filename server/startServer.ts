import type { Logger } from 'pino';

import type { Clock } from '../src/core/common/Clock';
import { createStartupError } from './errors';
import { createApp } from './http/createApp';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { openPostgresStore } from './postgres/openPostgresStore';
import type { Settings } from './settings';

interface RunningServer {
  readonly url: string;
  /** Answers the long polls, finishes the requests in progress and closes the connections. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  { clock, logger }: { clock: Clock; logger: Logger },
): Promise<RunningServer> {
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const store = await openPostgresStore(settings.DATABASE_URL, logger).catch((cause: unknown) => {
    throw createStartupError('Cannot open the database at DATABASE_URL', cause);
  });
  const app = await createApp({
    store,
    mailer,
    clock,
    logger,
    authSecret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUST_PROXY,
    rateLimits: {
      codeSendsPerIpPerHour: settings.CODE_SENDS_PER_IP_PER_HOUR,
      codeChecksPerIpPerHour: settings.CODE_CHECKS_PER_IP_PER_HOUR,
      callsPerUserPerMinute: settings.CALLS_PER_USER_PER_MINUTE,
    },
  });
  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, close: () => app.close() };
  } catch (cause) {
    await app.close();
    throw createStartupError('Cannot listen on HOST and PORT', cause);
  }
}
