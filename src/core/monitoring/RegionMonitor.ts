import type { Unsubscribe } from '../common/Emitter';

export interface RegionSpec {
  readonly id: string;
  readonly proximityUuid: string;
  /** Null matches any value. 0 is a value. */
  readonly major: number | null;
  readonly minor: number | null;
  readonly notifyEntry: boolean;
  readonly notifyExit: boolean;
}

/** Returns a plain object that has only the fields of a `RegionSpec`. */
export function createRegionSpec(region: RegionSpec): RegionSpec {
  const { id, proximityUuid, major, minor, notifyEntry, notifyExit } = region;
  return { id, proximityUuid, major, minor, notifyEntry, notifyExit };
}

export type RegionState = 'unknown' | 'inside' | 'outside';

export interface RegionStatus {
  readonly regionId: string;
  readonly state: RegionState;
  /** Epoch milliseconds of the last entry or exit. */
  readonly lastEventAt: number | null;
}

export interface RegionEvent {
  /** A UUID. It becomes the id of the log event, and the notification carries it. */
  readonly id: string;
  readonly type: 'enter' | 'exit' | 'error';
  readonly regionId: string;
  /** Epoch milliseconds. */
  readonly at: number;
  readonly uuid: string;
  readonly major: number | null;
  readonly minor: number | null;
  /** The notification text, or the failure in the user's words. */
  readonly message: string;
}

/**
 * Background monitoring. It runs outside JavaScript: it stores the regions and their states, posts
 * the notifications, and queues every event whether or not the region notifies for it.
 */
export interface RegionMonitor {
  /** The approximate silence that precedes an exit on this platform. */
  readonly exitDelaySeconds: number;
  /** Replaces the monitored set and never prompts. A region keeps its state until its filter changes. */
  setRegions(regions: readonly RegionSpec[]): Promise<void>;
  getRegionStatuses(): Promise<RegionStatus[]>;
  /** Returns the unacknowledged events, oldest first. */
  getQueuedEvents(): Promise<RegionEvent[]>;
  acknowledgeEvents(eventIds: readonly string[]): Promise<void>;
  /** Returns the event id of the notification that the user tapped, once. */
  takeTappedEventId(): Promise<string | null>;
  /** Reports that a status changed, an event was queued or a notification was tapped. */
  onChange(listener: () => void): Unsubscribe;
}
