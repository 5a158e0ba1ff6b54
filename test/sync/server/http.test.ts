import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createDeployment, type Deployment } from '../support/deployment';
import { createEmail, signIn } from '../support/Inbox';
import { createBeaconRows, createGroupRow } from '../support/rows';

const DEEP_ARRAY = '['.repeat(200_000) + ']'.repeat(200_000);
const DEEP_OBJECT = `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`;

let deployment: Deployment;
let server;
let session;
beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  session = await signIn(server.client, deployment.inbox);
});
afterAll(() => deployment?.close());

function sendRequest(path: string, { body = undefined, headers = {}, url = server.url } = {}) {
  return fetch(url + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${session.token}`,
      ...headers,
    },
    body,
  });
}

describe('bad requests', () => {
  test.each([
    ['truncated JSON', '{"rows":[', 400],
    ['an empty body', '', 400],
    ['null', 'null', 400],
    ['rows that are not a list', '{"rows":{}}', 400],
    ['a row that is not an object', '{"rows":[1]}', 400],
    ['501 rows', JSON.stringify({ rows: createBeaconRows(501) }), 400],
    ['400,000 tiny rows', JSON.stringify({ rows: Array(400_000).fill(0) }), 400],
    ['deeply nested arrays', `{"rows":${DEEP_ARRAY}}`, 400],
    ['deeply nested objects', `{"rows":[${DEEP_OBJECT}]}`, 400],
    ['a prototype key', '{"rows":[],"__proto__":{"a":1}}', 400],
    [
      'more than 1 MiB',
      JSON.stringify({ rows: [createGroupRow({ name: 'x'.repeat(2 ** 20) })] }),
      413,
    ],
  ])('a push of %s gets a short refusal', async (_problem, body, expectedStatus) => {
    const response = await sendRequest('/v1/sync/push', { body });

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({
      error: 'invalid-request',
      message: expect.stringMatching(/^.{1,200}$/),
    });
  });

  test.each([
    'cursor=x',
    'cursor=a.-1',
    'cursor=%00.1',
    `cursor=a.${'9'.repeat(30)}`,
    'wait=-1',
    'wait=x',
  ])('a pull with %s gets 400', async (query) => {
    expect((await sendRequest(`/v1/sync/pull?${query}`)).status).toBe(400);
  });

  test.each([
    ['request-code', { email: ['a@example.com'] }],
    ['request-code', { email: `${'a'.repeat(500_000)}@example.com` }],
    ['verify-code', { challengeId: '\0', code: '12345678' }],
    ['verify-code', { challengeId: crypto.randomUUID(), code: 12_345_678 }],
  ])('a malformed %s call gets 400 (%#)', async (route, body) => {
    expect((await sendRequest(`/v1/auth/${route}`, { body: JSON.stringify(body) })).status).toBe(
      400,
    );
  });
});

describe('rate limits', () => {
  /** Returns how many requests pass before the first 429. A malformed one counts too. */
  async function countAllowedRequests(path, getOptions) {
    for (let requestCount = 0; requestCount < 1000; requestCount++) {
      const response = await sendRequest(path, getOptions(requestCount));
      await response.text();
      if (response.status !== 429) continue;
      expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
      return requestCount;
    }
    return Infinity;
  }

  test.each([
    ['/v1/auth/request-code', 30, '{}'],
    ['/v1/auth/verify-code', 100, '{}'],
    ['/v1/sync/pull', 300, undefined],
  ])('%s allows %i calls, whatever X-Forwarded-For says', async (path, expectedCount, body) => {
    const { url } = await deployment.startServer();
    const getOptions = (index) => ({
      url,
      body,
      headers: { 'x-forwarded-for': `192.0.2.${index % 250}` },
    });

    expect(await countAllowedRequests(path, getOptions)).toBe(expectedCount);
  });

  test('behind a trusted proxy, each IPv6 /64 has its own limit', async () => {
    const { url } = await deployment.startServer({
      TRUST_PROXY: '127.0.0.1',
      CODE_SENDS_PER_IP_PER_HOUR: '3',
    });

    for (const prefix of ['2001:db8:0:1', '2001:db8:0:2']) {
      const allowedCount = await countAllowedRequests('/v1/auth/request-code', (index) => ({
        url,
        body: '{}',
        headers: { 'x-forwarded-for': `${prefix}::${index + 1}`, 'x-forwarded-proto': 'https' },
      }));
      expect(allowedCount).toBe(3);
    }
  });
});

test('a remote client that reached the proxy without TLS is refused', async () => {
  const { url } = await deployment.startServer({ TRUST_PROXY: '127.0.0.1' });
  const headers = { 'x-forwarded-for': '192.0.2.1', 'x-forwarded-proto': 'http' };
  const response = await sendRequest('/v1/sync/pull', { url, headers });

  expect(await response.json()).toMatchObject({ error: 'tls-required' });
});

test('known and unknown addresses get the same answer', async () => {
  for (const email of [session.email, createEmail()]) {
    const response = await sendRequest('/v1/auth/request-code', {
      body: JSON.stringify({ email }),
    });
    expect(await response.json()).toEqual({ challengeId: expect.any(String) });
  }
});

test.each([
  ['http://127.0.0.1:47821', 'http://127.0.0.1:47821'],
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', null],
])('a preflight from %s allows the origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.url}/v1/sync/push`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'POST' },
  });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});

test('the OpenAPI description lists every route', async () => {
  const { paths } = await (await sendRequest('/openapi.json')).json();

  expect(Object.keys(paths).sort()).toEqual([
    '/healthz',
    '/v1/account/delete',
    '/v1/account/request-deletion-code',
    '/v1/auth/request-code',
    '/v1/auth/sign-out',
    '/v1/auth/verify-code',
    '/v1/sync/pull',
    '/v1/sync/push',
  ]);
});

test('the OpenAPI description has the fields of a row', async () => {
  const { paths } = await (await sendRequest('/openapi.json')).json();

  expect(JSON.stringify(paths['/v1/sync/push'].post.requestBody)).toContain('"measuredPower"');
});
