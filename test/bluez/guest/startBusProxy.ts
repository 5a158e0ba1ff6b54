import { createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

import type { GuestLink } from './GuestLink';

/** A client names its user id on this machine, and the guest's bus expects the one in the guest. */
function createAuthenticationRewriter(userId: number) {
  const authenticationLine = `AUTH EXTERNAL ${Buffer.from(String(userId)).toString('hex')}`;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const text = chunk.toString('latin1').replace(/AUTH EXTERNAL \w+/, authenticationLine);
      callback(null, Buffer.from(text, 'latin1'));
    },
  });
}

/** Offers the guest's system bus on `socketPath`. Every client connects as the guest's `userId`. */
export function startBusProxy(link: GuestLink, socketPath: string, userId: number) {
  const server = createServer((client) => {
    const channel = link.openChannel('bus', String(userId));
    client.on('close', () => channel.destroy());
    pipeline(client, createAuthenticationRewriter(userId), channel, client, () => client.destroy());
  });
  server.listen(socketPath);
  return { address: `unix:path=${socketPath}`, close: () => server.close() };
}
