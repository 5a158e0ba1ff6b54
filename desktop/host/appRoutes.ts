import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { HOST_PATHS, SECRET_STORAGE_KEY } from '../../src/platform/desktop/hostProtocol';

const LAUNCH_SCRIPT_PATH = `${HOST_PATHS.launch}.js`;
const LAUNCH_PAGE = `<!doctype html><title>Ble Beacon Simulator</title><script src="${LAUNCH_SCRIPT_PATH}"></script>`;
const LAUNCH_SCRIPT = `sessionStorage.setItem('${SECRET_STORAGE_KEY}', location.hash.slice(1));
location.replace('/');`;

/** Serves the web build and the launch page. They hold no user data, so they need no secret. */
export async function registerAppRoutes(
  server: FastifyInstance,
  appDirectory: string,
): Promise<void> {
  await server.register(fastifyStatic, { root: appDirectory });
  server.get(HOST_PATHS.launch, (_request, reply) => reply.type('text/html').send(LAUNCH_PAGE));
  server.get(LAUNCH_SCRIPT_PATH, (_request, reply) =>
    reply.type('text/javascript').send(LAUNCH_SCRIPT),
  );
  // The app's router resolves page paths.
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found' }),
  );
}
