import type { Unsubscribe } from '../common/Emitter';
import type { SyncClient } from './SyncClient';

/** Secure storage for the session token. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  /** Null removes the token. */
  writeToken(token: string | null): Promise<void>;
}

export interface SyncPlatform {
  readonly tokenStore: TokenStore;
  /** The initial value of the server address setting. No server is built in. */
  readonly defaultServerUrl: string | null;
  createClient(serverUrl: string): SyncClient;
  /** Reports that the device has regained its network connection. */
  onReconnect(listener: () => void): Unsubscribe;
}
