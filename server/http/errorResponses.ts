import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorResponseSchema } from '../../src/core/sync/protocol';
import { HTTP_STATUS_BY_ERROR_CODE, SyncError } from '../../src/core/sync/SyncClient';

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

export function sendErrorResponse(
  error: FastifyError | SyncError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof SyncError) {
    const status = HTTP_STATUS_BY_ERROR_CODE[error.code];
    if (status >= 500) request.log.error({ err: error }, 'Request failed');
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    if (error.retryAfterMs > 0) reply.header('retry-after', Math.ceil(error.retryAfterMs / 1000));
    return reply.code(status).send({ error: error.code, message: error.message });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: 'invalid-request', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply
    .code(HTTP_STATUS_BY_ERROR_CODE.unavailable)
    .send({ error: 'unavailable', message: 'The server is not available right now' });
}
