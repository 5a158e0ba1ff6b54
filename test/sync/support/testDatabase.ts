import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

import { createStartupError } from '../../../server/errors';
import { createClientConfig } from '../../../server/postgres/connection';

/** Those of Debian and of macOS. Debian accepts a login without a password only on its socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SETUP_MESSAGE =
  'Cannot create a test database. Start PostgreSQL with a role that may create databases ' +
  '(on Debian: sudo -u postgres createuser --createdb $USER), or set DATABASE_URL or the PG* variables';

/** pg takes whatever the URL omits from the PG* variables. */
function getAdminUrl(environment: NodeJS.ProcessEnv) {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGDATABASE = 'postgres' } = environment;
  if (DATABASE_URL) return DATABASE_URL;
  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgres:///${PGDATABASE}?host=${encodeURIComponent(host)}`;
}

async function connectClient(url: string) {
  const client = new pg.Client({ ...createClientConfig(url), application_name: 'test' });
  await client.connect();
  return client;
}

async function runQuery(url: string, text: string, values?: unknown[]) {
  const client = await connectClient(url);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. */
export async function createTestDatabase() {
  const adminUrl = getAdminUrl(process.env);
  const name = `beacon_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`).catch(
    (cause) => {
      throw createStartupError(SETUP_MESSAGE, cause);
    },
  );
  const url = adminUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  return {
    url,
    connect: () => connectClient(url),
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    async readAllContent() {
      const [{ content }] = await runQuery(
        url,
        `SELECT schema_to_xml('public', true, false, '') AS content`,
      );
      return content as string;
    },
    terminateServerConnections: () =>
      runQuery(
        adminUrl,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> 'test'`,
        [name],
      ),
    setConnectionsAllowed: (isAllowed: boolean) =>
      runQuery(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    async countBlockedQueries() {
      const text = `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
      return (await runQuery(adminUrl, text, [name])).length;
    },
    drop: () => runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
