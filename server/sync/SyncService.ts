import type { Clock } from '../../src/core/common/Clock';
import {
  MAX_BATCH_ROW_COUNT,
  type PullRequest,
  type PullResponse,
  type PushResponse,
} from '../../src/core/sync/protocol';
import { createUnauthorizedError } from '../errors';
import type { Session, Store, User } from '../Store';
import { formatCursor, parseCursor, type Cursor } from './cursor';
import { isValidRow, parsePushEntries, planPush } from './planPush';

export const MAX_WAIT_SECONDS = 60;

function isUpToDate(cursor: Cursor, user: User): boolean {
  return cursor.epoch === user.epoch && cursor.version === user.version;
}

export class SyncService {
  private readonly store: Store;
  private readonly clock: Clock;

  constructor({ store, clock }: { store: Store; clock: Clock }) {
    this.store = store;
    this.clock = clock;
  }

  async pushRows({ user }: Session, values: readonly unknown[]): Promise<PushResponse> {
    const entries = parsePushEntries(values);
    const now = this.clock.getEpochMs();
    const plan = await this.store.rows.updateRows(
      user,
      entries.filter(isValidRow),
      (storedRows, rowCount) => planPush(entries, { storedRows, rowCount, now }),
    );
    if (!plan) throw createUnauthorizedError();
    return { results: plan.results, serverTime: this.clock.getEpochMs() };
  }

  /** Aborting `signal` ends a long poll early, with an empty page. */
  async pullRows(
    session: Session,
    request: PullRequest,
    signal?: AbortSignal,
  ): Promise<PullResponse> {
    let { user } = session;
    const cursor = request.cursor ? parseCursor(request.cursor) : { epoch: user.epoch, version: 0 };
    let remainingMs = Math.min(request.waitSeconds, MAX_WAIT_SECONDS) * 1000;
    const deadlineMs = this.clock.getMonotonicMs() + remainingMs;
    while (isUpToDate(cursor, user) && remainingMs > 0 && !signal?.aborted) {
      await this.waitForChange(session, cursor, remainingMs, signal);
      user = await this.reloadUser(session);
      remainingMs = deadlineMs - this.clock.getMonotonicMs();
    }
    return { ...(await this.readPage(user, cursor)), serverTime: this.clock.getEpochMs() };
  }

  private async readPage(user: User, cursor: Cursor): Promise<Omit<PullResponse, 'serverTime'>> {
    const { epoch } = user;
    if (isUpToDate(cursor, user)) return { rows: [], cursor: formatCursor(cursor), hasMore: false };
    if (cursor.epoch !== epoch || cursor.version > user.version) {
      return { rows: [], cursor: formatCursor({ epoch, version: 0 }), hasMore: true, reset: true };
    }
    const limit = MAX_BATCH_ROW_COUNT + 1;
    const changes = await this.store.rows.readChanges(user.id, cursor.version, limit);
    const page = changes.slice(0, MAX_BATCH_ROW_COUNT);
    return {
      rows: page.map(({ row }) => row),
      cursor: formatCursor({ epoch, version: page.at(-1)?.version ?? cursor.version }),
      hasMore: changes.length > page.length,
    };
  }

  private async waitForChange(
    session: Session,
    cursor: Cursor,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<void> {
    let endWait = (): void => undefined;
    const waitEnded = new Promise<void>((resolve) => (endWait = resolve));
    const unsubscribe = this.store.onUserChange(session.user.id, endWait);
    const cancelTimer = this.clock.setTimeout(endWait, Math.ceil(timeoutMs));
    signal?.addEventListener('abort', endWait);
    try {
      // A push may have committed before the subscription began.
      if (isUpToDate(cursor, await this.reloadUser(session))) await waitEnded;
    } finally {
      unsubscribe();
      cancelTimer();
      signal?.removeEventListener('abort', endWait);
    }
  }

  private async reloadUser({ tokenHash }: Session): Promise<User> {
    const session = await this.store.accounts.findSession(tokenHash);
    if (!session) throw createUnauthorizedError();
    return session.user;
  }
}
