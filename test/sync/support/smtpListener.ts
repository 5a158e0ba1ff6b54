import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { Inbox } from './Inbox';

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpListener(options: SMTPServerOptions = {}) {
  const inbox = new Inbox();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      readText(stream)
        .then((text) => inbox.sendMail({ to, text }))
        .then(() => callback(), callback);
    },
    ...options,
  });
  // A killed sync server resets its connection.
  server.on('error', () => undefined);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    host: `127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    inbox,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
