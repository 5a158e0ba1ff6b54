import type { IncomingMessage } from 'node:http';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Returns whether Host names this loopback server, which excludes DNS rebinding, and Origin, if
 * present, is the same server, which excludes other pages.
 */
export function isSameOriginRequest({ headers, socket }: IncomingMessage): boolean {
  const { host, origin } = headers;
  const isLoopbackHost = [LOOPBACK_ADDRESS, 'localhost'].some(
    (hostname) => host === `${hostname}:${socket.localPort}`,
  );
  return isLoopbackHost && (origin === undefined || origin === `http://${host}`);
}
