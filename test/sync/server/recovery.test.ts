// Concurrency and failures that only the real database can show.
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createDeployment, type Deployment } from '../support/deployment';
import { createEmail, requestAnswer, requestDeletionAnswer, signIn } from '../support/Inbox';
import {
  createBeaconRow,
  createGroupRow,
  createRegionRow,
  FIRST_PULL,
  pullAllRows,
  startLongPoll,
} from '../support/rows';

const POLL_OPTIONS = { timeout: 30_000 };

let deployment: Deployment;
beforeAll(async () => {
  deployment = await createDeployment();
});
afterAll(() => deployment?.close());

function waitForBlockedQueries(queryCount: number) {
  return expect
    .poll(() => deployment.database.countBlockedQueries(), POLL_OPTIONS)
    .toBe(queryCount);
}

/**
 * Starts a push that stalls inside its transaction, between its first and last beacon, on an
 * uncommitted row with the same key. `resume` lets it continue.
 */
async function startStalledPush(client, { token, userId }) {
  const rows = [
    createGroupRow(),
    createRegionRow(),
    createBeaconRow(),
    createBeaconRow({ id: 'last' }),
  ];
  const blocker = await deployment.database.connect();
  await blocker.query('BEGIN');
  await blocker.query(
    `INSERT INTO beacon_configs VALUES ($1, 'last', 1, 1, false, 'g', 'l', 1, 1, -59)`,
    [userId],
  );
  const outcome = client.push(token, rows).catch((error) => error);
  await waitForBlockedQueries(1);
  return { rows, outcome, resume: () => blocker.end() };
}

async function startSignedInServer() {
  const server = await deployment.startServer();
  onTestFinished(() => server.close());
  const session = await signIn(server.client, deployment.inbox);
  return { ...server, session, token: session.token };
}

test('a pull during a delayed commit and a later push misses no row', async () => {
  const { client, session, token } = await startSignedInServer();
  const stalledPush = await startStalledPush(client, session);
  const laterRow = createGroupRow();
  const laterPush = client.push(token, [laterRow]);
  await waitForBlockedQueries(2);

  const { rows, cursor } = await client.pull(token, FIRST_PULL);
  await Promise.all([stalledPush.resume(), stalledPush.outcome, laterPush]);

  expect(rows).toEqual([]);
  expect((await pullAllRows(client, token, cursor)).rows).toEqual([...stalledPush.rows, laterRow]);
});

test('a server killed mid-push keeps every acknowledged row, and none of that push', async () => {
  const server = await deployment.spawnServer();
  const session = await signIn(server.client, deployment.inbox);
  const acknowledgedRow = createGroupRow();
  await server.client.push(session.token, [acknowledgedRow]);
  const stalledPush = await startStalledPush(server.client, session);

  await server.close('SIGKILL');
  await deployment.database.terminateServerConnections();
  await stalledPush.resume();

  const { client } = await startSignedInServer();
  expect(await stalledPush.outcome).toMatchObject({ code: 'unavailable' });
  expect((await pullAllRows(client, session.token)).rows).toEqual([acknowledgedRow]);
});

test('a push whose database connection is cut stores nothing, and its retry succeeds', async () => {
  const { client, session, token } = await startSignedInServer();
  const stalledPush = await startStalledPush(client, session);

  await deployment.database.terminateServerConnections();
  await stalledPush.resume();

  expect(await stalledPush.outcome).toMatchObject({ code: 'unavailable' });
  await expect.poll(() => pullAllRows(client, token), POLL_OPTIONS).toMatchObject({ rows: [] });
  await client.push(token, stalledPush.rows);
  expect((await pullAllRows(client, token)).rows).toEqual(stalledPush.rows);
});

async function recoverFromDatabaseOutage() {
  const server = await startSignedInServer();
  const getHealthStatus = async () => (await fetch(`${server.url}/healthz`)).status;

  await deployment.database.setConnectionsAllowed(false);
  await deployment.database.terminateServerConnections();
  const statusDuringOutage = await getHealthStatus();
  await deployment.database.setConnectionsAllowed(true);
  await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
  return { ...server, statusDuringOutage };
}

test('the health check fails during a database outage', async () => {
  expect((await recoverFromDatabaseOutage()).statusDuringOutage).toBe(503);
});

test('long polls work after a database outage', async () => {
  const { client, token } = await recoverFromDatabaseOutage();
  const { page } = await startLongPoll(client, token);

  await client.push(token, [createGroupRow()]);

  expect((await page).rows).toHaveLength(1);
});

test('account deletion during a push leaves no rows', async () => {
  const { client, session, token } = await startSignedInServer();
  const answer = await requestDeletionAnswer(client, deployment.inbox, session);
  const stalledPush = await startStalledPush(client, session);
  const deletion = client.deleteAccount(token, answer);
  await waitForBlockedQueries(2);
  const laterPush = client.push(token, [createGroupRow()]).catch((error) => error);
  await waitForBlockedQueries(3);

  await Promise.all([stalledPush.resume(), stalledPush.outcome, deletion, laterPush]);

  const content = await deployment.database.readAllContent();
  expect(content).not.toContain(session.userId);
  expect(content).not.toContain(session.email);
});

test('a push to one instance completes a long poll on another instance', async () => {
  const { client, token } = await startSignedInServer();
  const otherInstance = await startSignedInServer();
  const { page } = await startLongPoll(otherInstance.client, token);
  const row = createGroupRow();
  await client.push(token, [row]);

  expect((await page).rows).toEqual([row]);
});

test('more long polls than pooled connections do not delay a push', async () => {
  const { client, token } = await startSignedInServer();
  const pulls = await Promise.all(Array.from({ length: 50 }, () => startLongPoll(client, token)));
  await client.push(token, [createGroupRow()]);

  for (const { page } of pulls) expect((await page).rows).toHaveLength(1);
});

test('a code and its address limit survive a restart', async () => {
  const email = createEmail();
  const server = await deployment.startServer();
  const answer = await requestAnswer(server.client, deployment.inbox, email);
  await server.close();
  const { client } = await startSignedInServer();

  await expect(client.requestCode(email)).rejects.toMatchObject({ code: 'rate-limited' });
  expect(await client.verifyCode(answer)).toHaveProperty('token');
});
