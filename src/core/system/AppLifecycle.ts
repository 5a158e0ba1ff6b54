import type { Unsubscribe } from '../common/Emitter';

/** A permission dialog or a share sheet that covers the app does not count as the background. */
export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
