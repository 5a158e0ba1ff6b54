import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createSmtpMailer } from '../../../server/mail/createSmtpMailer';
import { startSmtpListener } from '../support/smtpListener';

// The mailer then treats the loopback listener as a remote mail server.
vi.mock('../../../src/core/sync/serverUrl', () => ({ isLoopbackHost: () => false }));

const MAIL = { to: 'user@example.com', subject: 'Code', text: 'Your code is 12345678' };
const PASSWORD = 'p@ss:w/rd%';
/** The listener's certificate is self-signed. */
const SKIP_VERIFICATION = '?tls.rejectUnauthorized=false';

async function startListener(options = {}) {
  const listener = await startSmtpListener(options);
  onTestFinished(listener.close);
  return listener;
}

function sendMail(smtpUrl: string) {
  return createSmtpMailer(smtpUrl, 'sync@example.com').sendMail(MAIL);
}

describe.each([
  { name: 'implicit TLS', scheme: 'smtps', secure: true },
  { name: 'STARTTLS', scheme: 'smtp', secure: false },
])('with $name', ({ scheme, secure }) => {
  test('the mailer logs in over TLS and delivers', async () => {
    const logins = [];
    const { host, inbox } = await startListener({
      secure,
      disabledCommands: [],
      onAuth({ username, password }, session, callback) {
        logins.push({ username, password, isSecure: session.secure });
        callback(null, { user: username });
      },
    });
    await sendMail(`${scheme}://sync:${encodeURIComponent(PASSWORD)}@${host}${SKIP_VERIFICATION}`);

    expect(logins).toEqual([{ username: 'sync', password: PASSWORD, isSecure: true }]);
    expect(inbox.getLastCode(MAIL.to)).toBe('12345678');
  });

  test('the mailer refuses an untrusted certificate', async () => {
    const { host } = await startListener({ secure, disabledCommands: ['AUTH'] });

    await expect(sendMail(`${scheme}://${host}`)).rejects.toThrow('certificate');
  });
});

test('the mailer refuses a remote server without TLS', async () => {
  const { host } = await startListener();

  await expect(sendMail(`smtp://${host}`)).rejects.toMatchObject({ code: 'ETLS' });
});
