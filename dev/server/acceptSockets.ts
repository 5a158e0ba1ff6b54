import type { IncomingMessage, Server } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';

import { isSameOriginRequest } from '../../desktop/host/isSameOriginRequest';
import { serveRadio } from '../../desktop/host/serveRadio';
import type { Lab } from '../Lab';
import { CONTROL_PATH, RADIO_PATH } from '../protocol';
import { serveControl } from './serveControl';

const HTTP_FORBIDDEN = 403;
const CONSOLE_MESSAGE_FIELD = '"type":"log"';

function serveDeviceRadio(lab: Lab, socket: WebSocket, deviceName: string): void {
  const device = lab.devices.find(({ name }) => name === deviceName);
  if (device) serveRadio(device.radio, socket);
  else socket.close();
}

/** A command-line process is a desktop that exists for as long as its socket. */
function serveTerminalRadio(lab: Lab, socket: WebSocket): void {
  const device = lab.addDevice('desktop', 'terminal');
  device.addConnection();
  serveRadio(device.radio, socket);
  socket.on('close', () => lab.removeStation(device.name));
}

/** Carries fast refresh messages between a page and Metro. */
function relaySocket(client: WebSocket, upstreamUrl: string): void {
  const upstream = new WebSocket(upstreamUrl);
  client.pause();
  upstream.on('open', () => client.resume());
  upstream.on('message', (data, binary) => client.send(data, { binary }));
  upstream.on('error', () => client.terminate());
  upstream.on('close', () => client.close());
  client.on('message', (data, binary) => {
    // The consoles of all devices would otherwise be interleaved in the terminal.
    if (!String(data).includes(CONSOLE_MESSAGE_FIELD)) upstream.send(data, { binary });
  });
  client.on('close', () => upstream.terminate());
}

/** Handles every WebSocket upgrade of `server`. Paths other than the lab's go to `metroUrl`. */
export function acceptSockets(server: Server, lab: Lab, metroUrl: string | null): WebSocketServer {
  const socketServer = new WebSocketServer({
    server,
    verifyClient: ({ req }: { req: IncomingMessage }, respond) =>
      respond(isSameOriginRequest(req), HTTP_FORBIDDEN),
  });
  socketServer.on('connection', (socket, { url = '' }) => {
    // A "close" event follows every "error" event.
    socket.on('error', () => undefined);
    const [path, query] = url.split('?');
    const deviceName = new URLSearchParams(query).get('device');

    if (path === CONTROL_PATH) serveControl(lab, socket);
    else if (path === RADIO_PATH && deviceName) serveDeviceRadio(lab, socket, deviceName);
    else if (path === RADIO_PATH) serveTerminalRadio(lab, socket);
    else if (metroUrl && url.startsWith('/')) relaySocket(socket, `${metroUrl}${url}`);
    else socket.close();
  });
  return socketServer;
}
