import { formatCount } from '../common/text';
import type { Outbox } from './Outbox';
import type { SyncLoop } from './SyncLoop';

export interface SyncStatus {
  readonly kind: 'synced' | 'syncing' | 'offline' | 'failed' | 'rejected';
  readonly title: string;
  readonly detail?: string;
}

/** Returns the state of the sync in the user's words. */
export function getSyncStatus({ failure, isSyncing }: SyncLoop, outbox: Outbox): SyncStatus {
  const { pendingCount, rejectedCount } = outbox;
  const pendingText =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} to send` : undefined;
  if (failure) {
    const detail = pendingText ? `${pendingText}. ${failure.reason}` : failure.reason;
    if (failure.code === 'unavailable') {
      return { kind: 'offline', title: 'Offline – will sync', detail };
    }
    // The first sync of a large library on several devices reaches the limit in normal use.
    if (failure.code === 'rate-limited') {
      return { kind: 'syncing', title: 'Server busy – will continue', detail: pendingText };
    }
    return { kind: 'failed', title: 'Sync failed – will retry', detail };
  }
  if (isSyncing || pendingText) return { kind: 'syncing', title: 'Syncing…', detail: pendingText };
  if (rejectedCount > 0) {
    return { kind: 'rejected', title: `${formatCount(rejectedCount, 'item')} not synced` };
  }
  return { kind: 'synced', title: 'Synced' };
}
