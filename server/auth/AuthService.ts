import { createHash, randomBytes } from 'node:crypto';

import type { Clock } from '../../src/core/common/Clock';
import { DAY_MS, HOUR_MS } from '../../src/core/common/durations';
import type { Challenge, CodeAnswer, Credentials } from '../../src/core/sync/protocol';
import { createUnauthorizedError } from '../errors';
import type { AccountStore, Session } from '../Store';
import { OneTimeCodes, type AuthDependencies } from './OneTimeCodes';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const SESSION_MAX_AGE_MS = 180 * DAY_MS;
/** Extending a session on every call would turn each read into a write. */
const MIN_SESSION_EXTENSION_MS = HOUR_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Accounts and their sessions. */
export class AuthService {
  private readonly accounts: AccountStore;
  private readonly clock: Clock;
  private readonly codes: OneTimeCodes;

  constructor(dependencies: AuthDependencies) {
    this.accounts = dependencies.store.accounts;
    this.clock = dependencies.clock;
    this.codes = new OneTimeCodes(dependencies);
  }

  /** `email` is a result of `emailSchema`. Known and unknown addresses are treated alike. */
  requestSignInCode(email: string): Promise<Challenge> {
    return this.codes.sendCode(email, 'sign-in');
  }

  verifySignInCode(answer: CodeAnswer): Promise<Credentials> {
    return this.codes.redeemCode(answer, { purpose: 'sign-in' }, async (transaction) => {
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      const now = this.clock.getEpochMs();
      const userId = await transaction.createSession({
        tokenHash: hashToken(token),
        createdAt: now,
        expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
      });
      return { token, userId };
    });
  }

  async authenticateToken(token: string): Promise<Session> {
    const session = await this.accounts.findSession(hashToken(token));
    const now = this.clock.getEpochMs();
    if (!session || session.expiresAt <= now) throw createUnauthorizedError();

    const expiresAt = Math.min(
      now + SESSION_IDLE_TIMEOUT_MS,
      session.createdAt + SESSION_MAX_AGE_MS,
    );
    if (expiresAt - session.expiresAt >= MIN_SESSION_EXTENSION_MS) {
      await this.accounts.extendSession(session.tokenHash, expiresAt);
    }
    return session;
  }

  signOut(session: Session): Promise<void> {
    return this.accounts.deleteSession(session);
  }

  requestDeletionCode({ user }: Session): Promise<Challenge> {
    return this.codes.sendCode(user.email, 'delete-account');
  }

  deleteAccount({ user }: Session, answer: CodeAnswer): Promise<void> {
    const scope = { purpose: 'delete-account', email: user.email } as const;
    return this.codes.redeemCode(answer, scope, (transaction) => transaction.deleteUser(user.id));
  }
}
