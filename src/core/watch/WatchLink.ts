import type { Unsubscribe } from '../common/Emitter';

export interface WatchStatus {
  readonly isAppInstalled: boolean;
  readonly isReachable: boolean;
}

/** The transport to the paired watch. Every message is one JSON string. */
export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  onStatusChange(listener: (status: WatchStatus) => void): Unsubscribe;
  /** Stores `message` as the last known state, and delivers it at once to a reachable watch. */
  publishState(message: string): Promise<void>;
  /** Registers the single command handler. Its result is the reply. */
  onCommand(handler: (message: string) => Promise<string>): Unsubscribe;
}
