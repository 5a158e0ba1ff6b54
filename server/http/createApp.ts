import { setMaxListeners } from 'node:events';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import { HOUR_MS } from '../../src/core/common/durations';
import { isLoopbackHost, parseUrl } from '../../src/core/sync/serverUrl';
import { AuthService } from '../auth/AuthService';
import type { AuthDependencies } from '../auth/OneTimeCodes';
import { SyncService } from '../sync/SyncService';
import { registerAccountRoutes } from './accountRoutes';
import { sendErrorResponse } from './errorResponses';
import { createGuards, requireTls } from './guards';
import type { RateLimits } from './rateLimits';
import { registerSyncRoutes } from './syncRoutes';

const MAX_BODY_BYTE_COUNT = 1024 * 1024;
const REQUEST_READ_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface AppOptions extends AuthDependencies {
  readonly logger: FastifyBaseLogger;
  readonly rateLimits: RateLimits;
  /** The IP addresses and CIDR ranges whose X-Forwarded-* headers are trusted. */
  readonly trustedProxies: string[];
}

/** The desktop window is a page on a loopback origin. Phones send no origin. */
function isAllowedOrigin(origin = ''): boolean {
  return origin !== '' && isLoopbackHost(parseUrl(origin)?.hostname ?? '');
}

function addResponseHooks(app: FastifyInstance, shutdownSignal: AbortSignal): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    // A connection that stayed alive after its last response would delay the shutdown.
    if (shutdownSignal.aborted) reply.header('connection', 'close');
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });
}

/** Builds the HTTP server on any store. Closing the server closes the store. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { store, clock, logger, rateLimits, trustedProxies } = options;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_READ_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give the handlers their types and OpenAPI its description. Rows were validated
  // when they were pushed, so they are not parsed again on the way out.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendErrorResponse);

  const shutdown = new AbortController();
  setMaxListeners(Infinity, shutdown.signal);
  addResponseHooks(app, shutdown.signal);

  await app.register(cors, {
    origin: (origin, callback) => callback(null, isAllowedOrigin(origin)),
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ble Beacon Simulator sync', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.get('/healthz', { schema: { summary: 'Check that the database answers' } }, async () => {
    await store.checkHealth();
    return { status: 'ok' };
  });
  await app.register(
    async (api) => {
      const auth = new AuthService(options);
      const guards = createGuards(api, auth, rateLimits);
      api.addHook('onRequest', requireTls);
      registerAccountRoutes(api, auth, guards);
      registerSyncRoutes(api, new SyncService(options), guards, shutdown.signal);
    },
    { prefix: '/v1' },
  );

  const deleteExpired = (): Promise<void> =>
    store.accounts
      .deleteExpired(clock.getEpochMs())
      .catch((error: unknown) => logger.error({ err: error }, 'Deleting expired records failed'));
  const cancelCleanup = clock.setInterval(() => void deleteExpired(), HOUR_MS);
  app.addHook('onReady', deleteExpired);
  app.addHook('preClose', async () => shutdown.abort());
  app.addHook('onClose', async () => {
    cancelCleanup();
    await store.close();
  });
  return app;
}
