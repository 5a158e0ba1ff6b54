import { UserError } from '../common/errors';
import type {
  Challenge,
  CodeAnswer,
  Credentials,
  PullRequest,
  PullResponse,
  PushResponse,
} from './protocol';
import type { SyncRow } from './syncRow';

/** The calls to one sync server. Each rejects with a `SyncError`. */
export interface SyncClient {
  requestCode(email: string, signal?: AbortSignal): Promise<Challenge>;
  verifyCode(answer: CodeAnswer, signal?: AbortSignal): Promise<Credentials>;
  pull(token: string, request: PullRequest, signal?: AbortSignal): Promise<PullResponse>;
  push(token: string, rows: readonly SyncRow[], signal?: AbortSignal): Promise<PushResponse>;
  signOut(token: string, signal?: AbortSignal): Promise<void>;
  requestDeletionCode(token: string, signal?: AbortSignal): Promise<Challenge>;
  deleteAccount(token: string, answer: CodeAnswer, signal?: AbortSignal): Promise<void>;
}

export const HTTP_STATUS_BY_ERROR_CODE = {
  'invalid-request': 400,
  // Not 401, which signs the user out.
  'invalid-code': 400,
  unauthorized: 401,
  'tls-required': 403,
  'rate-limited': 429,
  'mail-failed': 502,
  /** Also a network failure, a timeout, or a response that is not from a sync server. */
  unavailable: 503,
} as const;

export type SyncErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export class SyncError extends UserError {
  readonly code: SyncErrorCode;
  /** 0 if the server named no delay. */
  readonly retryAfterMs: number;

  constructor(
    code: SyncErrorCode,
    message: string,
    options: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function hasErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}
