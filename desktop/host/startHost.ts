import { randomBytes } from 'node:crypto';

import fastifyWebsocket from '@fastify/websocket';
import { fastify } from 'fastify';

import { UserError } from '../../src/core/common/errors';
import { HOST_PATHS } from '../../src/platform/desktop/hostProtocol';
import { registerAppRoutes } from './appRoutes';
import { registerDeviceRoutes, type Device } from './deviceRoutes';
import { isSameOriginRequest, LOOPBACK_ADDRESS } from './isSameOriginRequest';

const SERVER_NAME = 'ble-beacon-simulator';
const SECRET_BYTE_COUNT = 32;
const MAX_MESSAGE_BYTE_COUNT = 16_384;
const PROBE_TIMEOUT_MS = 2_000;

const RESPONSE_HEADERS = {
  Server: SERVER_NAME,
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self'",
    "manifest-src 'self'",
    // The sync server's address is a setting that the user can change while the page is open.
    "connect-src 'self' https: http:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

interface HostOptions {
  readonly device: Device;
  /** The absolute path of the web build. */
  readonly appDirectory: string;
  /** 0 selects a free port. */
  readonly port: number;
}

export interface Host {
  readonly origin: string;
  /** Contains the secret, so it must appear on no command line and in no output. */
  readonly launchUrl: string;
  /** Returns the number of pages that are connected to the radio. */
  getClientCount(): number;
  close(): Promise<void>;
}

async function createBusyPortError(port: number): Promise<UserError> {
  const response = await fetch(`http://${LOOPBACK_ADDRESS}:${port}${HOST_PATHS.launch}`, {
    method: 'HEAD',
    redirect: 'manual',
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  }).catch(() => null);
  return response?.headers.get('Server') === SERVER_NAME
    ? new UserError('Ble Beacon Simulator is already running', {
        detail:
          'Switch to its window, or choose another --port for a second one with its own data.',
      })
    : new UserError(`Another program is using port ${port}`, {
        detail: 'Close it, or choose another --port. Each port has its own saved data.',
      });
}

/** Serves the app and the device on the loopback interface. */
export async function startHost({ device, appDirectory, port }: HostOptions): Promise<Host> {
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('hex');
  const server = fastify({ bodyLimit: MAX_MESSAGE_BYTE_COUNT, forceCloseConnections: true });
  await server.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTE_COUNT } });
  server.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
    if (!isSameOriginRequest(request.raw)) {
      return reply.code(403).send({ message: 'Invalid Host or Origin' });
    }
  });
  await registerAppRoutes(server, appDirectory);
  await server.register(registerDeviceRoutes, { device, secret });

  const origin = await server
    .listen({ host: LOOPBACK_ADDRESS, port })
    .catch(async (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? await createBusyPortError(port) : error;
    });
  const { clients } = server.websocketServer;
  return {
    origin,
    launchUrl: `${origin}${HOST_PATHS.launch}#${secret}`,
    getClientCount: () => clients.size,
    async close() {
      // An unresponsive page would delay a closing handshake by 30 s.
      for (const client of clients) client.terminate();
      await server.close();
    },
  };
}
