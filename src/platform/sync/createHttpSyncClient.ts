import { z } from 'zod';

import {
  challengeSchema,
  credentialsSchema,
  errorResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
} from '../../core/sync/protocol';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  SyncError,
  type SyncClient,
  type SyncErrorCode,
} from '../../core/sync/SyncClient';

interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string;
  redirect: 'error';
  credentials: 'omit';
  signal?: AbortSignal;
}

type FetchResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'json'>;
type Fetch = (url: string, options: FetchOptions) => Promise<FetchResponse>;

interface CallOptions {
  readonly token?: string;
  /** A call with a body is a POST. */
  readonly body?: object;
  readonly signal?: AbortSignal;
}

const emptyResponseSchema = z.object({}).transform(() => undefined);

function isErrorCode(code: string): code is SyncErrorCode {
  return code in HTTP_STATUS_BY_ERROR_CODE;
}

/** Retry-After holds either seconds or a date, which is relative to the server's clock. */
function getRetryAfterMs({ headers }: FetchResponse): number {
  const retryAfter = headers.get('retry-after') ?? '';
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * 1000;
  const responseTime = Date.parse(headers.get('date') ?? '') || Date.now();
  return Math.max(0, Date.parse(retryAfter) - responseTime) || 0;
}

function createResponseError(response: FetchResponse, body: unknown): SyncError {
  const options = { retryAfterMs: getRetryAfterMs(response) };
  const { data } = errorResponseSchema.safeParse(body);
  if (
    data &&
    isErrorCode(data.error) &&
    HTTP_STATUS_BY_ERROR_CODE[data.error] === response.status
  ) {
    return new SyncError(data.error, data.message, options);
  }
  // The remaining responses come from a proxy, a captive portal or a different kind of server.
  if (response.status === 401) return new SyncError('unauthorized', 'The server refused access');
  if (response.status === 429) return new SyncError('rate-limited', 'The server is busy', options);
  const message =
    response.status >= 500
      ? `The server is not available (HTTP ${response.status})`
      : `This address did not answer like a sync server (HTTP ${response.status})`;
  return new SyncError('unavailable', message, options);
}

/** `serverUrl` has no trailing slash. The caller applies timeouts, through `signal`. */
export function createHttpSyncClient(serverUrl: string, fetch: Fetch): SyncClient {
  async function sendRequest<Result>(
    path: string,
    responseSchema: z.ZodType<Result>,
    { token, body, signal }: CallOptions,
  ): Promise<Result> {
    const response = await fetch(`${serverUrl}/v1/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // A redirect could carry the token or the rows to another server.
      redirect: 'error',
      credentials: 'omit',
      signal,
    }).catch((cause: unknown) => {
      throw new SyncError('unavailable', 'Could not reach the server', { cause });
    });
    const responseBody: unknown = await response.json().catch(() => undefined);
    const result = responseSchema.safeParse(responseBody);
    if (!response.ok || !result.success) throw createResponseError(response, responseBody);
    return result.data;
  }

  return {
    requestCode: (email, signal) =>
      sendRequest('auth/request-code', challengeSchema, { body: { email }, signal }),
    verifyCode: (answer, signal) =>
      sendRequest('auth/verify-code', credentialsSchema, { body: answer, signal }),
    pull: (token, { cursor, waitSeconds }, signal) => {
      const query = new URLSearchParams({ wait: String(waitSeconds), ...(cursor && { cursor }) });
      return sendRequest(`sync/pull?${query}`, pullResponseSchema, { token, signal });
    },
    push: (token, rows, signal) => {
      const schema = pushResponseSchema.refine(({ results }) => results.length === rows.length);
      return sendRequest('sync/push', schema, { token, body: { rows }, signal });
    },
    signOut: (token, signal) =>
      sendRequest('auth/sign-out', emptyResponseSchema, { token, body: {}, signal }),
    requestDeletionCode: (token, signal) =>
      sendRequest('account/request-deletion-code', challengeSchema, { token, body: {}, signal }),
    deleteAccount: (token, answer, signal) =>
      sendRequest('account/delete', emptyResponseSchema, { token, body: answer, signal }),
  };
}
