import { extractCode } from '../../../dev/sync/extractCode';
import type { Mailer } from '../../../server/mail/Mailer';
import type { SyncClient } from '../../../src/core/sync/SyncClient';

export class Inbox implements Mailer {
  readonly mails: { to: string; text: string }[] = [];
  /** Delivery to these addresses fails. */
  readonly refusedAddresses = new Set<string>();

  async sendMail(mail: { to: string; text: string }) {
    if (this.refusedAddresses.has(mail.to)) throw new Error(`Mailbox ${mail.to} is unavailable`);
    this.mails.push(mail);
  }

  getLastCode(email: string) {
    return extractCode(this.mails.findLast(({ to }) => to === email)?.text ?? '');
  }
}

export async function requestAnswer(client: SyncClient, inbox: Inbox, email: string) {
  const { challengeId } = await client.requestCode(email);
  return { challengeId, code: inbox.getLastCode(email) };
}

export async function requestDeletionAnswer(
  client: SyncClient,
  inbox: Inbox,
  { token, email }: { token: string; email: string },
) {
  const { challengeId } = await client.requestDeletionCode(token);
  return { challengeId, code: inbox.getLastCode(email) };
}

let emailCount = 0;

export function createEmail() {
  emailCount += 1;
  return `user${emailCount}@example.com`;
}

export async function signIn(client: SyncClient, inbox: Inbox, email = createEmail()) {
  return { email, ...(await client.verifyCode(await requestAnswer(client, inbox, email))) };
}
