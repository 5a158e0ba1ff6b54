import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  MAX_BATCH_ROW_COUNT,
  pullResponseSchema,
  pushResponseSchema,
} from '../../src/core/sync/protocol';
import { syncRowSchema } from '../../src/core/sync/syncRow';
import { MAX_WAIT_SECONDS, type SyncService } from '../sync/SyncService';
import { ERROR_RESPONSES } from './errorResponses';
import { getSession, SESSION_SECURITY, type Guards } from './guards';

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function isFlatObject(value: unknown): boolean {
  return isContainer(value) && !Array.isArray(value) && !Object.values(value).some(isContainer);
}

// Only the shape is checked here, because a row with an invalid field gets its own result. The
// metadata gives the OpenAPI description the fields of a valid row.
const pushedRowSchema = z
  .unknown()
  .refine(isFlatObject, 'Expected an object without nested values')
  .meta(z.toJSONSchema(syncRowSchema, { io: 'input' }));

const pushRequestSchema = z.object({
  // The length is checked first, so that an oversized array is refused without visiting its items.
  rows: z.preprocess(
    (rows, context) => {
      if (Array.isArray(rows) && rows.length > MAX_BATCH_ROW_COUNT) {
        context.addIssue(`Expected at most ${MAX_BATCH_ROW_COUNT} rows`);
      }
      return rows;
    },
    z.array(pushedRowSchema).meta({ maxItems: MAX_BATCH_ROW_COUNT }),
  ),
});

const pullQuerySchema = z.object({
  cursor: z.string().optional().describe('From the previous pull. Omit it to pull from the start.'),
  wait: z.coerce
    .number()
    .nonnegative()
    .default(0)
    .describe(`Seconds to hold the request while nothing changes, capped at ${MAX_WAIT_SECONDS}.`),
});

/** Returns a signal that aborts when the client disconnects or the server shuts down. */
function createLongPollSignal(reply: FastifyReply, shutdownSignal: AbortSignal): AbortSignal {
  if (shutdownSignal.aborted || reply.raw.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  const abortLongPoll = (): void => {
    shutdownSignal.removeEventListener('abort', abortLongPoll);
    controller.abort();
  };
  shutdownSignal.addEventListener('abort', abortLongPoll);
  reply.raw.once('close', abortLongPoll);
  return controller.signal;
}

export function registerSyncRoutes(
  app: FastifyInstance,
  sync: SyncService,
  { requireSession, limitDataCalls }: Guards,
  shutdownSignal: AbortSignal,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.post('/sync/push', {
    onRequest: [requireSession, limitDataCalls],
    schema: {
      summary: 'Upsert rows, each by the conflict rule',
      security: SESSION_SECURITY,
      body: pushRequestSchema,
      response: { 200: pushResponseSchema, ...ERROR_RESPONSES },
    },
    handler: (request) => sync.pushRows(getSession(request), request.body.rows),
  });

  routes.get('/sync/pull', {
    onRequest: [requireSession, limitDataCalls],
    schema: {
      summary: 'Read the next page of rows that changed after the cursor',
      security: SESSION_SECURITY,
      querystring: pullQuerySchema,
      response: { 200: pullResponseSchema, ...ERROR_RESPONSES },
    },
    handler: (request, reply) => {
      const { cursor = null, wait: waitSeconds } = request.query;
      const signal = waitSeconds > 0 ? createLongPollSignal(reply, shutdownSignal) : undefined;
      return sync.pullRows(getSession(request), { cursor, waitSeconds }, signal);
    },
  });
}
