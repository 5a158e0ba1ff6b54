import httpProxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import { isSameOriginRequest, LOOPBACK_ADDRESS } from '../../desktop/host/isSameOriginRequest';
import { systemClock } from '../../src/platform/systemClock';
import { Lab } from '../Lab';
import { SYNC_PATH } from '../protocol';
import { startLabSyncServer } from '../sync/startLabSyncServer';
import { acceptSockets } from './acceptSockets';

/** Where the dev entry comes from: a running Metro, or a static export. */
type AppSource = { readonly metroUrl: string } | { readonly exportDirectory: string };

interface LabServerOptions {
  /** 0 takes a free port. */
  readonly port: number;
  readonly appSource: AppSource;
  /** Null keeps the sync server's data in memory. */
  readonly databaseUrl: string | null;
}

export interface LabServer {
  readonly url: string;
  readonly lab: Lab;
  close(): Promise<void>;
}

async function serveApp(server: FastifyInstance, source: AppSource): Promise<void> {
  if ('metroUrl' in source) {
    await server.register(httpProxy, {
      upstream: source.metroUrl,
      // Metro builds source map URLs from the Host header.
      replyOptions: {
        rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
      },
    });
    return;
  }
  await server.register(staticFiles, { root: source.exportDirectory });
  // Every route of the app is the same single page.
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
}

/** Serves an empty lab on the loopback interface. */
export async function startLabServer(options: LabServerOptions): Promise<LabServer> {
  const { port, appSource, databaseUrl } = options;
  const lab = new Lab(systemClock);
  const syncServer = await startLabSyncServer({ databaseUrl, onMail: (mail) => lab.addMail(mail) });

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async (request, reply) => {
    if (isSameOriginRequest(request.raw)) return;
    await reply.code(403).send('The lab answers only its own pages on 127.0.0.1');
  });
  await server.register(httpProxy, {
    prefix: SYNC_PATH,
    upstream: syncServer.url,
    destroyAgent: true,
    // A canceled long poll keeps its upstream connection until it expires, so the pool is unbounded.
    undici: { connections: null },
  });
  await serveApp(server, appSource);
  const url = await server.listen({ host: LOOPBACK_ADDRESS, port });
  const metroUrl = 'metroUrl' in appSource ? appSource.metroUrl : null;
  const socketServer = acceptSockets(server.server, lab, metroUrl);

  return {
    url,
    lab,
    async close() {
      for (const socket of socketServer.clients) socket.terminate();
      socketServer.close();
      lab.dispose();
      await Promise.all([server.close(), syncServer.close()]);
    },
  };
}
