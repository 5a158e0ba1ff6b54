import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { HOST_PATHS } from '../../src/platform/desktop/hostProtocol';
import { startTestHost } from './support/startTestHost';

let server;

beforeEach(async () => {
  server = await startTestHost();
});
afterEach(() => server.close());

/** Uses node:http, because fetch does not let a caller set Host. */
async function sendRequest(path: string, { method = 'GET', headers = {}, body = undefined } = {}) {
  const defaultHeaders = {
    authorization: `Bearer ${server.secret}`,
    'content-type': 'application/json',
  };
  const options = { path, method, headers: { ...defaultHeaders, ...headers } };
  const pendingRequest = request(server.host.origin, options).end(JSON.stringify(body));
  const [response] = await once(pendingRequest, 'response');
  return { status: response.statusCode, headers: response.headers, text: await text(response) };
}

async function getHandshakeError(secret: string | undefined, origin: string) {
  const [error] = await once(new WebSocket(server.radioUrl, secret, { origin }), 'error');
  return error.message;
}

describe('the desktop host', () => {
  it('listens on the loopback address', () => {
    expect(new URL(server.host.origin).hostname).toBe('127.0.0.1');
  });

  it('serves the app at any page path', async () => {
    const response = await sendRequest('/beacons/new', { headers: { accept: 'text/html' } });
    expect(response).toMatchObject({ status: 200, text: expect.stringContaining('Test app') });
  });

  it('serves the app under a content security policy', async () => {
    const response = await sendRequest('/beacons/new', { headers: { accept: 'text/html' } });
    expect(response.headers['content-security-policy']).toContain("script-src 'self';");
  });

  it('serves no file outside the app directory', async () => {
    expect((await sendRequest('/../doorBeacon.ts')).status).toBeOneOf([403, 404]);
  });

  it.each([
    { host: 'other.example' },
    { host: '127.0.0.1:1' },
    { origin: 'https://other.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
  ])('refuses a request with the secret and %o', async (headers) => {
    expect((await sendRequest(HOST_PATHS.token, { headers })).status).toBe(403);
  });

  it.each([
    ['GET', HOST_PATHS.token],
    ['PUT', HOST_PATHS.token],
    ['POST', HOST_PATHS.systemSettings],
  ])('refuses %s %s without the secret', async (method, path) => {
    const response = await sendRequest(path, { method, headers: { authorization: '' } });
    expect(response.status).toBe(401);
  });

  it('refuses a radio connection without the secret', async () => {
    expect(await getHandshakeError(undefined, server.host.origin)).toContain('401');
  });

  it("refuses a radio connection with another launch's secret", async () => {
    const otherServer = await startTestHost();
    onTestFinished(() => otherServer.close());
    expect(await getHandshakeError(otherServer.secret, server.host.origin)).toContain('401');
  });

  it('refuses a radio connection from another origin', async () => {
    expect(await getHandshakeError(server.secret, 'https://other.example')).toContain('403');
  });

  it('stores the token and returns it uncached', async () => {
    await sendRequest(HOST_PATHS.token, { method: 'PUT', body: { token: 'abc' } });
    expect(await sendRequest(HOST_PATHS.token)).toMatchObject({
      text: '{"token":"abc"}',
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('opens no settings page for an unknown blocker', async () => {
    const options = { method: 'POST', body: { blocker: 'other' } };
    expect((await sendRequest(HOST_PATHS.systemSettings, options)).status).toBe(400);
    expect(server.systemSettings.openedPages).toEqual([]);
  });

  it('names a port that another program uses', async () => {
    const otherProgram = createServer((_request, response) => response.end());
    await once(otherProgram.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void otherProgram.close());
    const { port } = otherProgram.address();
    await expect(startTestHost(port)).rejects.toThrow(`Another program is using port ${port}`);
  });
});
