import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import type { Clock } from '../../src/core/common/Clock';
import { MINUTE_MS } from '../../src/core/common/durations';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type Challenge,
  type CodeAnswer,
} from '../../src/core/sync/protocol';
import { SyncError } from '../../src/core/sync/SyncClient';
import { createCodeMail } from '../mail/createCodeMail';
import type { Mailer } from '../mail/Mailer';
import type { AddressState, AddressTransaction, CodePurpose, Store } from '../Store';
import {
  ADDRESS_HISTORY_MS,
  appendEventTime,
  assertFailureLimit,
  assertSendLimits,
} from './addressLimits';

const MAX_ATTEMPT_COUNT = 5;

export interface AuthDependencies {
  readonly store: Store;
  readonly mailer: Mailer;
  readonly clock: Clock;
  /** The HMAC key of the codes. It is never stored in the database. */
  readonly authSecret: string;
}

/** What a code must have been issued for. Without `email`, any address matches. */
interface CodeScope {
  readonly purpose: CodePurpose;
  readonly email?: string;
}

function createInvalidCodeError(): SyncError {
  return new SyncError('invalid-code', 'This code is no longer valid. Ask for a new one');
}

/** Issues and redeems the codes that prove access to an e-mail address. */
export class OneTimeCodes {
  private readonly dependencies: AuthDependencies;

  constructor(dependencies: AuthDependencies) {
    this.dependencies = dependencies;
  }

  async sendCode(email: string, purpose: CodePurpose): Promise<Challenge> {
    const { store, mailer, clock } = this.dependencies;
    const challengeId = randomUUID();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const now = clock.getEpochMs();
    const challenge = {
      id: challengeId,
      purpose,
      codeHash: this.hashCode(email, { challengeId, code }),
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
    };

    await store.accounts.transact(email, async (transaction) => {
      assertFailureLimit(transaction.state, now);
      assertSendLimits(transaction.state, now);
      const sendTimes = appendEventTime(transaction.state.sendTimes, now);
      await this.updateState(transaction, { challenge, sendTimes });
    });
    try {
      await mailer.sendMail(createCodeMail(email, purpose, code));
    } catch (cause) {
      await this.rollBackSend(email, challengeId);
      const message = 'The server could not send the e-mail. Check the address, or try again later';
      throw new SyncError('mail-failed', message, { cause });
    }
    return { challengeId };
  }

  /** Consumes the code and runs `onRedeemed`, in one transaction. */
  async redeemCode<Result>(
    answer: CodeAnswer,
    scope: CodeScope,
    onRedeemed: (transaction: AddressTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { store, clock } = this.dependencies;
    const email = await store.accounts.findChallengeEmail(answer.challengeId);
    if (!email || (scope.email && scope.email !== email)) throw createInvalidCodeError();

    const redemption = await store.accounts.transact(email, async (transaction) => {
      const { challenge, failureTimes } = transaction.state;
      const now = clock.getEpochMs();
      const isUsable =
        challenge?.id === answer.challengeId &&
        challenge.purpose === scope.purpose &&
        challenge.expiresAt > now &&
        challenge.attemptCount < MAX_ATTEMPT_COUNT;
      if (!isUsable) throw createInvalidCodeError();
      assertFailureLimit(transaction.state, now);

      const answerHash = this.hashCode(email, answer);
      if (!timingSafeEqual(Buffer.from(answerHash), Buffer.from(challenge.codeHash))) {
        await this.updateState(transaction, {
          challenge: { ...challenge, attemptCount: challenge.attemptCount + 1 },
          failureTimes: appendEventTime(failureTimes, now),
        });
        // Throwing here would roll back the counted attempt.
        return null;
      }
      await this.updateState(transaction, { challenge: null, sendTimes: [] });
      return { result: await onRedeemed(transaction) };
    });
    if (!redemption) throw new SyncError('invalid-code', 'Wrong code. Check the latest e-mail');
    return redemption.result;
  }

  /** A mail outage must not use up the address's send limits. */
  private rollBackSend(email: string, challengeId: string): Promise<void> {
    return this.dependencies.store.accounts.transact(email, async (transaction) => {
      const { challenge, sendTimes } = transaction.state;
      if (challenge?.id !== challengeId) return;
      await this.updateState(transaction, { challenge: null, sendTimes: sendTimes.slice(0, -1) });
    });
  }

  private updateState(transaction: AddressTransaction, edit: Partial<AddressState>): Promise<void> {
    const expiresAt = this.dependencies.clock.getEpochMs() + ADDRESS_HISTORY_MS;
    return transaction.saveState({ ...transaction.state, ...edit }, expiresAt);
  }

  private hashCode(email: string, { challengeId, code }: CodeAnswer): string {
    return createHmac('sha256', this.dependencies.authSecret)
      .update(JSON.stringify([challengeId, email, code]))
      .digest('hex');
  }
}
