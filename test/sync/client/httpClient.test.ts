import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { createHttpSyncClient } from '../../../src/platform/sync/createHttpSyncClient';
import { createGroupRow, FIRST_PULL } from '../support/rows';

async function createClientForHandler(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpSyncClient(`http://127.0.0.1:${server.address().port}`, fetch);
}

test.each([
  { status: 200, body: '<html>Accept the terms</html>', code: 'unavailable' },
  { status: 200, body: '{"rows":[', code: 'unavailable' },
  { status: 200, body: '{"rows":[]}', code: 'unavailable' },
  { status: 404, body: 'Not found', code: 'unavailable' },
  { status: 403, body: '{"error":"unauthorized","message":"Blocked"}', code: 'unavailable' },
  { status: 502, body: '<html>Bad gateway</html>', code: 'unavailable' },
  { status: 429, body: '', code: 'rate-limited' },
  { status: 401, body: '', code: 'unauthorized' },
])('HTTP $status with the body $body is the error $code', async ({ status, body, code }) => {
  const client = await createClientForHandler((_, response) =>
    response.writeHead(status).end(body),
  );

  await expect(client.pull('token', FIRST_PULL)).rejects.toMatchObject({ code });
});

test.each(['90', 'Fri, 01 Jan 2027 00:01:30 GMT'])('Retry-After "%s" is 90 s', async (value) => {
  const headers = { 'retry-after': value, date: 'Fri, 01 Jan 2027 00:00:00 GMT' };
  const client = await createClientForHandler((_, response) =>
    response.writeHead(503, headers).end(),
  );

  await expect(client.pull('token', FIRST_PULL)).rejects.toMatchObject({ retryAfterMs: 90_000 });
});

test('a redirect is not followed', async () => {
  const paths = [];
  const client = await createClientForHandler((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { location: '/elsewhere' }).end();
  });

  await expect(client.push('token', [])).rejects.toMatchObject({ code: 'unavailable' });
  expect(paths).toEqual(['/v1/sync/push']);
});

test('a push response that lacks a result is an error', async () => {
  const body = JSON.stringify({ results: [], serverTime: 1 });
  const client = await createClientForHandler((_, response) => response.end(body));

  await expect(client.push('token', [createGroupRow()])).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('aborting the signal ends a request that gets no response', async () => {
  const controller = new AbortController();
  const client = await createClientForHandler(() => controller.abort());
  const pull = client.pull('token', FIRST_PULL, controller.signal);

  await expect(pull).rejects.toMatchObject({ code: 'unavailable' });
});
