import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { CONTROL_PATH, RADIO_PATH, SYNC_PATH } from '../../dev/protocol';
import { startLabServer, type LabServer } from '../../dev/server/startLabServer';
import { DEVICE_PROFILES } from '../../dev/system/deviceKinds';
import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { RemoteRadio } from '../../src/platform/desktop/RemoteRadio';
import { systemClock } from '../../src/platform/systemClock';
import { DOOR_IBEACON } from '../support/testPlatform';
import { DOOR_PAYLOAD, getPayloadHex, recordScan } from './support';

const POLL_OPTIONS = { timeout: 30_000 };

let exportDirectory: string;
let server: LabServer;

beforeEach(async () => {
  exportDirectory = await mkdtemp(join(tmpdir(), 'lab-export-'));
  await writeFile(join(exportDirectory, 'index.html'), 'the page');
  server = await startLabServer({ port: 0, appSource: { exportDirectory }, databaseUrl: null });
});
afterEach(async () => {
  await server.close();
  await rm(exportDirectory, { recursive: true });
});

describe.each([
  ['another origin', { origin: 'http://other.test' }],
  ['another loopback origin', { origin: 'http://127.0.0.1:1' }],
  ['an opaque origin', { origin: 'null' }],
  ['another host', { host: 'other.test', origin: 'http://other.test' }],
])('a request that names %s', (_description, headers) => {
  it.each([CONTROL_PATH, RADIO_PATH])('cannot open the socket %s', async (path) => {
    const [error] = await once(new WebSocket(`${server.url}${path}`, { headers }), 'error');
    expect(error.message).toContain('403');
  });

  it.each(['/', `${SYNC_PATH}/healthz`])('cannot read %s', async (path) => {
    const [response] = await once(get(`${server.url}${path}`, { headers }), 'response');
    expect(response.statusCode).toBe(403);
  });
});

describe('the lab server', () => {
  it('serves the single page for a route of the app', async () => {
    expect(await (await fetch(`${server.url}/scan/targets`)).text()).toBe('the page');
  });

  it('closes a socket that sends a malformed message', async () => {
    const socket = new WebSocket(`${server.url}${CONTROL_PATH}`, { origin: server.url });
    await once(socket, 'open');
    socket.send('{');
    await expect.poll(() => socket.readyState, POLL_OPTIONS).toBe(WebSocket.CLOSED);
  });

  it('puts a sign-in code in the inbox', async () => {
    await fetch(`${server.url}${SYNC_PATH}/v1/auth/request-code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'tester@example.com' }),
    });
    await expect
      .poll(() => server.lab.inbox, POLL_OPTIONS)
      .toMatchObject([{ to: 'tester@example.com', code: expect.stringMatching(/^\d+$/) }]);
  });

  it('delivers every packet of 1,000 beacons over a socket', async () => {
    const payloads = Array.from({ length: 1_000 }, (_, minor) =>
      getPayloadHex({ data: encodeAdvertisement({ ...DOOR_IBEACON, minor }) }),
    );
    const radio = new RemoteRadio({
      capabilities: DEVICE_PROFILES.desktop.capabilities,
      clock: systemClock,
      openSocket: () => new WebSocket(`${server.url}${RADIO_PATH}`),
      disconnectedDetail: '',
    });
    const { packets } = await recordScan(radio);
    server.lab.addFixedBeacons(payloads.join('\n'));
    await expect.poll(() => packets.length, POLL_OPTIONS).toBeGreaterThanOrEqual(10_000);
    await radio.close();
    expect(packets.slice(0, 10_000).map(getPayloadHex)).toEqual(Array(10).fill(payloads).flat());
  });
});

describe('dev:beacon', () => {
  function runDevBeacon(...args: string[]) {
    const env = { ...process.env, PORT: new URL(server.url).port };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/beacon.ts', ...args], {
      env,
    });
  }

  it('hears a beacon on the air', async () => {
    server.lab.addFixedBeacons(DOOR_PAYLOAD);
    const { stdout } = await runDevBeacon('scan', '--json', '--expect', '1/7', '--seconds', '30');
    expect(JSON.parse(stdout.split('\n')[0])).toMatchObject({ ...DOOR_IBEACON, rssi: -65 });
  });

  it('broadcasts onto the air, and leaves the floor when it ends', async () => {
    const { packets } = await recordScan(server.lab.addDevice('desktop', 'lab-page').radio);
    await runDevBeacon(
      'broadcast',
      `--uuid=${DOOR_IBEACON.uuid}`,
      '--major=1',
      '--minor=7',
      '--seconds=1',
    );
    expect(getPayloadHex(packets[0])).toBe(DOOR_PAYLOAD);
    await expect.poll(() => server.lab.devices.length, POLL_OPTIONS).toBe(1);
  });

  it('says how to start the lab if none is running', async () => {
    await server.close();
    await expect(runDevBeacon('scan')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Start it with "npm run dev"'),
    });
  });
});
