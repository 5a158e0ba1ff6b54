import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/core/common/durations';
import { createEmail, requestAnswer, signIn } from '../support/Inbox';
import type { ContractTarget } from './ContractTarget';

function createWrongAnswer({ challengeId, code }) {
  return { challengeId, code: code === '00000000' ? '00000001' : '00000000' };
}

/** Resolves with "ok" or the error code. */
export function getOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    (error) => error.code,
  );
}

export function defineCodeContract(target: ContractTarget) {
  let email: string;
  beforeEach(() => {
    email = createEmail();
  });

  const getAnswer = (address = email) => requestAnswer(target.client, target.inbox, address);
  const requestCode = (address = email) => getOutcome(target.client.requestCode(address));
  const verifyCode = (answer) => getOutcome(target.client.verifyCode(answer));
  const verifyInParallel = (answer, callCount) =>
    Promise.all(Array.from({ length: callCount }, () => verifyCode(answer)));

  test('a code works once', async () => {
    const answer = await getAnswer();

    expect(await verifyCode(answer)).toBe('ok');
    expect(await verifyCode(answer)).toBe('invalid-code');
  });

  test.each([
    { minutes: 9, expected: 'ok' },
    { minutes: 10, expected: 'invalid-code' },
  ])('a code is $expected after $minutes minutes', async ({ minutes, expected }) => {
    const answer = await getAnswer();
    target.clock.skewMs += minutes * MINUTE_MS;

    expect(await verifyCode(answer)).toBe(expected);
  });

  test('a new code invalidates the old one', async () => {
    const oldAnswer = await getAnswer();
    target.clock.skewMs += MINUTE_MS;
    const newAnswer = await getAnswer();

    expect(await verifyCode(oldAnswer)).toBe('invalid-code');
    expect(await verifyCode(newAnswer)).toBe('ok');
  });

  test('a code fails with any other challenge', async () => {
    const { code } = await getAnswer();
    const { challengeId } = await getAnswer(createEmail());

    expect(await verifyCode({ challengeId, code })).toBe('invalid-code');
    expect(await verifyCode({ challengeId: randomUUID(), code })).toBe('invalid-code');
  });

  test('parallel right codes yield one session', async () => {
    const outcomes = await verifyInParallel(await getAnswer(), 12);

    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test.each([
    { failureCount: 4, expected: 'ok' },
    { failureCount: 5, expected: 'invalid-code' },
  ])(
    'the right code is $expected after $failureCount wrong ones',
    async ({ failureCount, expected }) => {
      const answer = await getAnswer();
      await verifyInParallel(createWrongAnswer(answer), failureCount);

      expect(await verifyCode(answer)).toBe(expected);
    },
  );

  test('parallel wrong codes get five tries in all', async () => {
    const wrongAnswer = createWrongAnswer(await getAnswer());
    const errors = await Promise.all(
      Array.from({ length: 30 }, () =>
        target.client.verifyCode(wrongAnswer).catch((error) => error),
      ),
    );

    expect(errors.filter(({ message }) => message.startsWith('Wrong code'))).toHaveLength(5);
  });

  test('20 failures over several codes block the address for 24 hours', async () => {
    for (let codeIndex = 0; codeIndex < 4; codeIndex++) {
      await verifyInParallel(createWrongAnswer(await getAnswer()), 4);
      target.clock.skewMs += HOUR_MS;
    }
    const answer = await getAnswer();
    await verifyInParallel(createWrongAnswer(answer), 4);
    expect(await verifyCode(answer)).toBe('rate-limited');

    target.clock.skewMs += DAY_MS;

    expect(await verifyCode(await getAnswer())).toBe('ok');
  });

  test.each([
    { period: 'minute', maxCount: 1, gapMs: 0 },
    { period: 'hour', maxCount: 5, gapMs: MINUTE_MS },
    { period: 'day', maxCount: 10, gapMs: HOUR_MS },
  ])('an address gets $maxCount codes per $period', async ({ maxCount, gapMs }) => {
    for (let sendIndex = 0; sendIndex < maxCount; sendIndex++) {
      expect(await requestCode()).toBe('ok');
      target.clock.skewMs += gapMs;
    }
    const error = await target.client.requestCode(email).catch((error) => error);
    expect(error.code).toBe('rate-limited');

    target.clock.skewMs += error.retryAfterMs;

    expect(await requestCode()).toBe('ok');
  });

  test('letter case and spaces do not bypass the limit of an address', async () => {
    await requestCode();

    expect(await requestCode(` ${email.toUpperCase()} `)).toBe('rate-limited');
  });

  test('a sign-in clears the send limits, so that a second device can follow', async () => {
    await signIn(target.client, target.inbox, email);

    expect(await requestCode()).toBe('ok');
  });

  test.each([
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    'a@example.com b@example.com',
    'A <a@example.com>',
    'example.com',
  ])('the address %j is refused', async (address) => {
    expect(await requestCode(address)).toBe('invalid-request');
  });

  test('a mail failure is reported, and does not count as a send', async () => {
    target.inbox.refusedAddresses.add(email);
    expect(await requestCode()).toBe('mail-failed');

    target.inbox.refusedAddresses.delete(email);
    expect(await requestCode()).toBe('ok');
  });
}
