import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { DAY_MS } from '../../../src/core/common/durations';
import { systemClock } from '../../../src/platform/systemClock';
import { createDeployment, type Deployment } from '../support/deployment';
import { createEmail, requestAnswer, signIn } from '../support/Inbox';
import { createGroupRow } from '../support/rows';
import { createSkewedClock } from '../support/VirtualClock';

vi.mock('node:crypto', async (importOriginal) => ({
  ...(await importOriginal()),
  randomInt: () => 987_654,
}));

const CODE = '00987654';

let deployment: Deployment;
let server;
beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
});
afterAll(() => deployment?.close());

test('a code with leading zeros is mailed whole and accepted', async () => {
  const answer = await requestAnswer(server.client, deployment.inbox, createEmail());

  expect(answer.code).toBe(CODE);
  expect(await server.client.verifyCode(answer)).toHaveProperty('token');
});

test('the log holds no code, token, address or client IP address', async () => {
  const { client, logLines, url } = server;
  logLines.length = 0;
  const { token, email } = await signIn(client, deployment.inbox);
  await client.push(token, [createGroupRow()]);
  await fetch(`${url}/unknown/${email}?token=${token}`);
  await fetch(`${url}/%zz/${email}`);
  deployment.inbox.refusedAddresses.add(email);
  await expect(client.requestCode(email)).rejects.toThrow();

  const log = logLines.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0 })).join('\n');
  expect(log).toContain('/v1/sync/push');
  expect(log).toContain('mail-failed');
  for (const secret of [CODE, token, email, '127.0.0.1']) expect(log).not.toContain(secret);
});

test('the database holds no plain code, token or IP address', async () => {
  const { token, email } = await signIn(server.client, deployment.inbox);
  await server.client.requestCode(email);

  const content = await deployment.database.readAllContent();
  expect(content).toContain(email);
  for (const secret of [CODE, token, '127.0.0.1']) expect(content).not.toContain(secret);
});

test('a code request creates no user', async () => {
  const email = createEmail();
  await server.client.requestCode(email);

  expect(await deployment.database.query('SELECT FROM users WHERE email = $1', [email])).toEqual(
    [],
  );
});

test('a server deletes expired sessions and code records', async () => {
  await signIn(server.client, deployment.inbox);
  const clock = createSkewedClock(systemClock);
  clock.skewMs = 31 * DAY_MS;
  await deployment.startServer({}, clock);

  const records = await deployment.database.query(
    'SELECT FROM sessions UNION ALL SELECT FROM email_codes',
  );
  expect(records).toEqual([]);
});
