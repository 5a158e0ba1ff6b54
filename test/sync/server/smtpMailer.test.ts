import { createTransport } from 'nodemailer';
import { expect, test, vi } from 'vitest';

import { createSmtpMailer } from '../../../server/mail/createSmtpMailer';

vi.mock('nodemailer', { spy: true });

// Creating a transport opens no connection.
test.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://127.0.0.1:25', false],
])('the transport for %s has requireTLS: %s', (smtpUrl, expected) => {
  createSmtpMailer(smtpUrl, 'sync@example.com');
  const { transporter } = vi.mocked(createTransport).mock.results.at(-1).value;

  expect(Boolean(transporter.options.requireTLS)).toBe(expected);
});
