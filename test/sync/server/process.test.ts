import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { systemClock } from '../../../src/platform/systemClock';
import { createDeployment, spawnServerCommand } from '../support/deployment';
import { signIn } from '../support/Inbox';
import { pullAllRows, startLongPoll } from '../support/rows';
import { STORED_SAMPLE } from './storedSample';

const SAMPLE_PATH = join(__dirname, '../../fixtures/stored/server-v1.sql');

async function createTestDeployment() {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.close());
  return deployment;
}

async function runServerCommand(variables, commandArguments = []) {
  const child = spawnServerCommand(variables, commandArguments);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, errorLines: stderr.trim().split('\n') };
}

async function restoreSample() {
  const deployment = await createTestDeployment();
  await deployment.database.query(await readFile(SAMPLE_PATH, 'utf8'));
  const clock = { ...systemClock, getEpochMs: () => STORED_SAMPLE.createdAt };
  return { ...deployment, startServer: () => deployment.startServer({}, clock) };
}

test('missing and bad settings stop the server with one line each', async () => {
  const { exitCode, errorLines } = await runServerCommand({
    DATABASE_URL: '',
    SMTP_URL: 'mail.example.com',
    MAIL_FROM: 'Beacon Sync <sync@example.com>',
    AUTH_SECRET: 'short',
    HOST: '127.0.0.1',
    PORT: 'eighty',
  });

  expect(exitCode).toBe(1);
  expect(errorLines.map((line) => line.split('.')[0])).toEqual([
    'DATABASE_URL is not set',
    'SMTP_URL is not valid',
    'AUTH_SECRET is not valid',
    'PORT is not valid',
  ]);
});

test('a database that refuses connections is reported in one line', async () => {
  const deployment = await createTestDeployment();
  await deployment.database.setConnectionsAllowed(false);

  await expect(deployment.startServer()).rejects.toThrow(
    /^Cannot open the database at DATABASE_URL: .+$/,
  );
});

test('a port in use is reported by the names of its settings', async () => {
  const deployment = await createTestDeployment();
  const { port } = new URL((await deployment.startServer()).url);

  await expect(deployment.startServer({ PORT: port })).rejects.toThrow(
    'Cannot listen on HOST and PORT',
  );
});

test('six instances that start at once on an empty database migrate it once', async () => {
  const deployment = await createTestDeployment();
  await Promise.all(Array.from({ length: 6 }, () => deployment.startServer()));

  const migrations = await deployment.database.query('SELECT name FROM kysely_migration');
  expect(migrations).toEqual([{ name: '0001-initial-schema' }]);
});

test('SIGTERM answers the long polls, and the server exits with 0', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.spawnServer();
  const { token } = await signIn(server.client, deployment.inbox);
  const { page } = await startLongPoll(server.client, token);

  expect(await server.close('SIGTERM')).toBe(0);
  expect((await page).rows).toEqual([]);
});

test('a version 1 database restores, migrates and pulls whole', async () => {
  const { client } = await (await restoreSample()).startServer();
  const { token, rows, cursor } = STORED_SAMPLE;

  expect(await pullAllRows(client, token)).toEqual({ rows, cursor });
});

test('renew-epochs makes a restored database answer "reset" to earlier cursors', async () => {
  const deployment = await restoreSample();
  const result = await runServerCommand({ DATABASE_URL: deployment.database.url }, [
    'renew-epochs',
  ]);
  const { client } = await deployment.startServer();
  const { token, cursor } = STORED_SAMPLE;

  expect(result).toMatchObject({ exitCode: 0, stdout: 'Issued new epochs for 1 account.\n' });
  expect(await client.pull(token, { cursor, waitSeconds: 0 })).toMatchObject({ reset: true });
});
