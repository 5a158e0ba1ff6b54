import { createBirpc, type BirpcReturn } from 'birpc';

import { describeError, UserError } from '../../core/common/errors';

/** The members that the browser's WebSocket and that of the `ws` package have in common. */
export interface RpcSocket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
}

export interface SerializedError {
  readonly message: string;
  readonly detail?: string;
}

export function serializeError(error: unknown): SerializedError {
  return error instanceof UserError
    ? { message: error.message, detail: error.detail }
    : { message: describeError(error) };
}

export function deserializeError({ message, detail }: SerializedError): UserError {
  return new UserError(message, { detail });
}

/**
 * Exposes `localFunctions` on an open socket and returns a proxy of the peer's functions. A remote
 * rejection arrives as a `UserError`. A malformed message closes the socket.
 */
export function createSocketRpc<Remote extends object, Local extends object>(
  socket: RpcSocket,
  localFunctions: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localFunctions, {
    // Callers apply their own timeouts; a permission prompt can stay open for any time.
    timeout: -1,
    // birpc carries a rejection in the field `e`.
    post: ({ e, ...message }: { e?: unknown }) => {
      socket.send(JSON.stringify({ ...message, e: e && serializeError(e) }));
    },
    on: (handleMessage) => {
      socket.addEventListener('message', ({ data }) => {
        try {
          const { e, ...message } = JSON.parse(String(data)) as { e?: SerializedError };
          handleMessage({ ...message, e: e && deserializeError(e) });
        } catch {
          socket.close();
        }
      });
    },
  });
}
