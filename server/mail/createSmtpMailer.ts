import { createTransport } from 'nodemailer';

import { isLoopbackHost } from '../../src/core/sync/serverUrl';
import type { Mailer } from './Mailer';

/** Short enough that the app learns of a failure before its own 10 s timeout. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const isLoopback = isLoopbackHost(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    // A relay on this machine rarely has a certificate that is valid for a loopback name.
    ...(isLoopback ? { ignoreTLS: true } : { requireTLS: true }),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // As an object, the recipient is not parsed as a list of addresses.
      await transport.sendMail({ from: sender, to: { name: '', address: to }, subject, text });
    },
  };
}
