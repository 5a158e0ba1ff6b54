import { join } from 'node:path';

import { WebSocket } from 'ws';

import { startHost } from '../../../desktop/host/startHost';
import { HOST_PATHS } from '../../../src/platform/desktop/hostProtocol';
import { RemoteRadio } from '../../../src/platform/desktop/RemoteRadio';
import { createTestPlatform } from '../../support/testPlatform';

/** Starts the real host with a fake radio and a one-page app. */
export async function startTestHost(port = 0) {
  const { radio, clock, systemSettings, syncPlatform } = createTestPlatform();
  const device = { radio, systemSettings, tokenStore: syncPlatform.tokenStore };
  const host = await startHost({ device, appDirectory: join(__dirname, 'app'), port });
  const secret = new URL(host.launchUrl).hash.slice(1);
  const radioUrl = `${host.origin.replace('http', 'ws')}${HOST_PATHS.radio}`;
  const clients: RemoteRadio[] = [];
  const sockets: WebSocket[] = [];

  function openSocket() {
    const socket = new WebSocket(radioUrl, secret, { origin: host.origin });
    sockets.push(socket);
    return socket;
  }

  function connectClient() {
    const { capabilities } = radio;
    const client = new RemoteRadio({
      capabilities,
      clock,
      openSocket,
      disconnectedDetail: 'No host.',
    });
    clients.push(client);
    return client;
  }

  async function close() {
    await Promise.all(clients.map((client) => client.close()));
    await host.close();
  }
  return { ...device, host, secret, radioUrl, sockets, openSocket, connectClient, close };
}
