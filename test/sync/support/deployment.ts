import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { createLogger } from '../../../server/createLogger';
import { parseSettings, settingsSchema } from '../../../server/settings';
import { startServer } from '../../../server/startServer';
import { createHttpSyncClient } from '../../../src/platform/sync/createHttpSyncClient';
import { systemClock } from '../../../src/platform/systemClock';
import { startSmtpListener } from './smtpListener';
import { createTestDatabase } from './testDatabase';

type Variables = Record<string, string>;

const PROJECT_DIRECTORY = join(__dirname, '../../..');

export const RAISED_RATE_LIMITS = {
  CODE_SENDS_PER_IP_PER_HOUR: '1000000',
  CODE_CHECKS_PER_IP_PER_HOUR: '1000000',
  CALLS_PER_USER_PER_MINUTE: '10000000',
};

/** Runs the same entry point as `npm run server`. */
export function spawnServerCommand(variables: Variables, commandArguments: string[] = []) {
  return spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
  });
}

async function startServerProcess(variables: Variables) {
  const child = spawnServerCommand(variables);
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const [, url] = /Server listening at (http:[^"]+)/.exec(line) ?? [];
    if (!url) continue;
    // Leaving the loop pauses the stream, and a full pipe would block the server's log.
    setImmediate(() => child.stdout.resume());
    return {
      url,
      /** Resolves with the exit code. */
      async close(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  throw new Error('The server process exited before it listened');
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** A new PostgreSQL database and an SMTP listener, on which any number of real servers can start. */
export async function createDeployment() {
  const database = await createTestDatabase();
  const smtp = await startSmtpListener();
  const servers: { close(): Promise<unknown> }[] = [];
  const variables = {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://${smtp.host}`,
    MAIL_FROM: 'sync@example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
  };

  function registerServer<Server extends { url: string; close(): Promise<unknown> }>(
    server: Server,
  ) {
    servers.push(server);
    return { ...server, client: createHttpSyncClient(server.url, fetch) };
  }

  return {
    database,
    inbox: smtp.inbox,
    variables,
    /** Starts a server in this process. */
    async startServer(overrides: Variables = {}, clock = systemClock) {
      const logLines: string[] = [];
      const logger = createLogger('info', { write: (line) => void logLines.push(line) });
      const settings = parseSettings(settingsSchema, { ...variables, ...overrides });
      return registerServer({ ...(await startServer(settings, { clock, logger })), logLines });
    },
    async spawnServer(overrides: Variables = {}) {
      return registerServer(await startServerProcess({ ...variables, ...overrides }));
    },
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      await Promise.all([smtp.close(), database.drop()]);
    },
  };
}
