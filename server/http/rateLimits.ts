import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createRateLimitError } from '../errors';

/** Each server instance counts these in its own memory, so that no IP address is stored. */
export interface RateLimits {
  readonly codeSendsPerIpPerHour: number;
  readonly codeChecksPerIpPerHour: number;
  readonly callsPerUserPerMinute: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  codeSendsPerIpPerHour: 30,
  codeChecksPerIpPerHour: 100,
  callsPerUserPerMinute: 300,
};

/** `cache` is the number of keys whose counters each hook remembers. */
const STORE_OPTIONS = { cache: 50_000 };

export type RequestHook = (request: FastifyRequest) => Promise<void>;

/** Routes that use the same hook share its counters. The default key is the IP address or /64. */
export function createRateLimitHook(
  app: FastifyInstance,
  options: CreateRateLimitOptions,
): RequestHook {
  const countRequest = app.createRateLimit({ ...STORE_OPTIONS, ...options });
  return async (request) => {
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw createRateLimitError('Too many requests', usage.ttl);
    }
  };
}
