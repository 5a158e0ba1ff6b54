import { action, makeObservable, observableRef } from 'mobx';

import type { CancelTimer } from '../common/Clock';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import type { Unsubscribe } from '../common/Emitter';
import { describeError } from '../common/errors';
import type { Platform } from '../Platform';
import { callWithTimeout, waitForAbort } from './abortable';
import { MAX_BATCH_ROW_COUNT, type PullResponse } from './protocol';
import type { Replica } from './Replica';
import { hasErrorCode, SyncError, type SyncClient, type SyncErrorCode } from './SyncClient';

const EDIT_DEBOUNCE_MS = 1000;
/** Below the 30 s after which many proxies close an idle request. */
const LONG_POLL_SECONDS = 25;
/** Limits the request rate when a server ends each long poll early, as during its shutdown. */
const MIN_EMPTY_POLL_INTERVAL_MS = 1000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

interface SyncFailure {
  /** Null for a failure of the device's storage. */
  readonly code: SyncErrorCode | null;
  readonly reason: string;
}

interface Dependencies extends Pick<Platform, 'clock' | 'random' | 'lifecycle' | 'syncPlatform'> {
  readonly replica: Replica;
  readonly client: SyncClient;
  readonly token: string;
  /** Called when the server refuses `token`. The loop has stopped by then. */
  onUnauthorized(): void;
}

/**
 * Syncs for one session, from construction until `stop`. It has at most one call in flight: a
 * trigger aborts the long poll, so responses are always merged in the server's order.
 */
export class SyncLoop {
  isSyncing = true;
  /** The failure of the last sync. Null after a success. */
  failure: SyncFailure | null = null;

  private readonly dependencies: Dependencies;
  private readonly subscriptions: Unsubscribe[];
  private readonly stopController = new AbortController();
  /** Aborted when another sync is due, and replaced when that sync begins. */
  private triggerController = new AbortController();
  private cancelDebounce: CancelTimer | null = null;
  private syncFailureCount = 0;
  private longPollFailureCount = 0;

  constructor(dependencies: Dependencies) {
    const { lifecycle, syncPlatform, replica } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, 'beginSync' | 'endSync'>(this, {
      isSyncing: observableRef,
      failure: observableRef,
      beginSync: action,
      endSync: action,
    });
    this.subscriptions = [
      replica.outbox.onEnqueue(() => this.debounceSync()),
      syncPlatform.onReconnect(() => this.triggerSync()),
      // Also on entering the background, to push the last edit before the app is suspended.
      lifecycle.onForegroundChange(() => this.triggerSync()),
    ];
    replica.outbox.retryRejectedRows();
    void this.runLoop();
  }

  syncNow(): void {
    this.dependencies.replica.outbox.retryRejectedRows();
    this.triggerSync();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.cancelDebounce?.();
    this.stopController.abort();
    this.triggerController.abort();
  }

  private triggerSync(): void {
    this.triggerController.abort();
  }

  private debounceSync(): void {
    const { clock } = this.dependencies;
    this.cancelDebounce?.();
    this.cancelDebounce = clock.setTimeout(() => this.triggerSync(), EDIT_DEBOUNCE_MS);
  }

  private async runLoop(): Promise<void> {
    while (!this.stopController.signal.aborted) {
      this.triggerController = new AbortController();
      const isSynced = await this.runSync();
      if (isSynced) await this.runLongPolls();
    }
  }

  /** Pulls, then pushes. Returns false after a failure and its backoff. */
  private async runSync(): Promise<boolean> {
    this.beginSync();
    try {
      let page: PullResponse;
      do page = await this.pullPage(0, this.stopController.signal);
      while (page.hasMore);
      await this.pushPendingRows();
      await this.dependencies.replica.recordSyncTime();
      this.syncFailureCount = 0;
      this.endSync(null);
      return true;
    } catch (error) {
      this.syncFailureCount += 1;
      const code = error instanceof SyncError ? error.code : null;
      this.endSync({ code, reason: describeError(error) });
      await this.handleFailure(error, this.syncFailureCount);
      return false;
    }
  }

  /** Merges changes as they happen, and returns when a full sync is due. */
  private async runLongPolls(): Promise<void> {
    const { clock, lifecycle, replica } = this.dependencies;
    const { signal } = this.triggerController;
    if (!lifecycle.isForeground()) return waitForAbort(clock, signal);
    try {
      while (!signal.aborted) {
        const earliestEndMs = clock.getMonotonicMs() + MIN_EMPTY_POLL_INTERVAL_MS;
        const page = await this.pullPage(LONG_POLL_SECONDS, signal);
        this.longPollFailureCount = 0;
        if (page.hasMore) return;
        await replica.recordSyncTime();
        const pauseMs = earliestEndMs - clock.getMonotonicMs();
        if (page.rows.length === 0 && pauseMs > 0) await waitForAbort(clock, signal, pauseMs);
      }
    } catch (error) {
      if (signal.aborted) return;
      // The status is left to the sync that follows: a proxy may close only the long polls.
      this.longPollFailureCount += 1;
      await this.handleFailure(error, this.longPollFailureCount);
    }
  }

  private async pullPage(waitSeconds: number, signal: AbortSignal): Promise<PullResponse> {
    const { client, token, clock, replica } = this.dependencies;
    const request = { cursor: replica.cursor, waitSeconds };
    const sentAt = clock.getEpochMs();
    const page = await callWithTimeout(
      clock,
      (callSignal) => client.pull(token, request, callSignal),
      { signal, waitMs: waitSeconds * 1000 },
    );
    await replica.applyPage(page, sentAt);
    return page;
  }

  /** Rows that are edited or restamped meanwhile trigger the next sync. */
  private async pushPendingRows(): Promise<void> {
    const { client, token, clock, replica } = this.dependencies;
    const pendingRows = replica.outbox.listPendingRows();
    for (let start = 0; start < pendingRows.length; start += MAX_BATCH_ROW_COUNT) {
      const rows = pendingRows.slice(start, start + MAX_BATCH_ROW_COUNT);
      const sentAt = clock.getEpochMs();
      const response = await callWithTimeout(clock, (signal) => client.push(token, rows, signal), {
        signal: this.stopController.signal,
      });
      await replica.applyPushResults(rows, response, sentAt);
    }
  }

  private async handleFailure(error: unknown, failureCount: number): Promise<void> {
    const { clock, random } = this.dependencies;
    if (this.stopController.signal.aborted) return;
    if (hasErrorCode(error, 'unauthorized')) {
      this.stop();
      return this.dependencies.onUnauthorized();
    }
    const maxDelayMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    const backoffMs = (maxDelayMs * (1 + random.getFraction())) / 2;
    const retryAfterMs =
      error instanceof SyncError ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS) : 0;
    // A trigger ends the backoff early, but not the delay that the server asked for.
    if (retryAfterMs > 0) await waitForAbort(clock, this.stopController.signal, retryAfterMs);
    await waitForAbort(clock, this.triggerController.signal, Math.max(0, backoffMs - retryAfterMs));
  }

  private beginSync(): void {
    this.isSyncing = true;
  }

  private endSync(failure: SyncFailure | null): void {
    this.isSyncing = false;
    this.failure = failure;
  }
}
