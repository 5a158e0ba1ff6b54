import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HOUR_MS, MINUTE_MS } from '../../src/core/common/durations';
import { isLoopbackHost } from '../../src/core/sync/serverUrl';
import { SyncError } from '../../src/core/sync/SyncClient';
import type { AuthService } from '../auth/AuthService';
import { createUnauthorizedError } from '../errors';
import type { Session } from '../Store';
import { createRateLimitHook, type RateLimits, type RequestHook } from './rateLimits';

/** `onRequest` hooks, which refuse a request before its body is read. */
export interface Guards {
  readonly requireSession: RequestHook;
  /** Must follow `requireSession`. */
  readonly limitDataCalls: RequestHook;
  readonly limitCodeSends: RequestHook;
  readonly limitCodeChecks: RequestHook;
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** The OpenAPI security requirement of a route that uses `requireSession`. */
export const SESSION_SECURITY = [{ session: [] }];

/** Returns the session that `requireSession` found. */
export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

export async function requireTls(request: FastifyRequest): Promise<void> {
  if (request.protocol === 'https' || isLoopbackHost(request.ip)) return;
  throw new SyncError(
    'tls-required',
    'The server accepts only HTTPS, through a proxy that its TRUST_PROXY setting lists',
  );
}

export function createGuards(app: FastifyInstance, auth: AuthService, limits: RateLimits): Guards {
  app.decorateRequest('session', null);
  return {
    async requireSession(request) {
      const [, token] = BEARER_PATTERN.exec(request.headers.authorization ?? '') ?? [];
      if (!token) throw createUnauthorizedError();
      request.setDecorator('session', await auth.authenticateToken(token));
    },
    limitDataCalls: createRateLimitHook(app, {
      max: limits.callsPerUserPerMinute,
      timeWindow: MINUTE_MS,
      keyGenerator: (request) => getSession(request).user.id,
    }),
    limitCodeSends: createRateLimitHook(app, {
      max: limits.codeSendsPerIpPerHour,
      timeWindow: HOUR_MS,
    }),
    limitCodeChecks: createRateLimitHook(app, {
      max: limits.codeChecksPerIpPerHour,
      timeWindow: HOUR_MS,
    }),
  };
}
