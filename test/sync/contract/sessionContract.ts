import { expect, test } from 'vitest';

import { DAY_MS } from '../../../src/core/common/durations';
import { requestAnswer, requestDeletionAnswer, signIn } from '../support/Inbox';
import { createGroupRow, FIRST_PULL } from '../support/rows';
import { getOutcome } from './codeContract';
import type { ContractTarget } from './ContractTarget';

export function defineSessionContract(target: ContractTarget) {
  const createSession = (email?: string) => signIn(target.client, target.inbox, email);
  const getDeletionAnswer = (session) =>
    requestDeletionAnswer(target.client, target.inbox, session);
  const checkSession = ({ token }) => getOutcome(target.client.pull(token, FIRST_PULL));
  const deleteAccount = ({ token }, answer) =>
    getOutcome(target.client.deleteAccount(token, answer));

  test('each sign-in gives the same user a new 256-bit token', async () => {
    const first = await createSession();
    const second = await createSession(first.email);

    expect(second.userId).toBe(first.userId);
    expect(second.token).not.toBe(first.token);
    expect(Buffer.from(first.token, 'base64url')).toHaveLength(32);
  });

  test('an unknown token is refused by pull and push', async () => {
    expect(await checkSession({ token: 'unknown' })).toBe('unauthorized');
    expect(await getOutcome(target.client.push('unknown', []))).toBe('unauthorized');
  });

  test('sign-out revokes only its own token', async () => {
    const first = await createSession();
    const second = await createSession(first.email);
    await target.client.signOut(first.token);

    expect(await checkSession(first)).toBe('unauthorized');
    expect(await checkSession(second)).toBe('ok');
  });

  test('a session ends after 30 idle days', async () => {
    const session = await createSession();
    target.clock.skewMs += 30 * DAY_MS;

    expect(await checkSession(session)).toBe('unauthorized');
  });

  test('a session in use ends after 180 days', async () => {
    const session = await createSession();
    for (let day = 20; day < 180; day += 20) {
      target.clock.skewMs += 20 * DAY_MS;
      expect(await checkSession(session)).toBe('ok');
    }
    target.clock.skewMs += 20 * DAY_MS;

    expect(await checkSession(session)).toBe('unauthorized');
  });

  test('account deletion revokes every token', async () => {
    const first = await createSession();
    const second = await createSession(first.email);
    await deleteAccount(first, await getDeletionAnswer(first));

    expect(await checkSession(first)).toBe('unauthorized');
    expect(await checkSession(second)).toBe('unauthorized');
  });

  test('signing up after a deletion gives a new, empty account', async () => {
    const session = await createSession();
    await target.client.push(session.token, [createGroupRow()]);
    await deleteAccount(session, await getDeletionAnswer(session));
    const { token, userId } = await createSession(session.email);

    expect(userId).not.toBe(session.userId);
    expect((await target.client.pull(token, FIRST_PULL)).rows).toEqual([]);
  });

  test('a sign-in code does not delete the account', async () => {
    const session = await createSession();
    const answer = await requestAnswer(target.client, target.inbox, session.email);

    expect(await deleteAccount(session, answer)).toBe('invalid-code');
  });

  test('a deletion code does not sign in', async () => {
    const answer = await getDeletionAnswer(await createSession());

    expect(await getOutcome(target.client.verifyCode(answer))).toBe('invalid-code');
  });

  test('the deletion code of another account deletes nothing', async () => {
    const answer = await getDeletionAnswer(await createSession());

    expect(await deleteAccount(await createSession(), answer)).toBe('invalid-code');
  });
}
