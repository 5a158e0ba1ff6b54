import type { Unsubscribe } from '../common/Emitter';

export interface LinkSource {
  /** Reports each URL that the system opens in the app, including the one that launched it. */
  onLink(listener: (url: string) => void): Unsubscribe;
}
