import type { SyncPlatform, TokenStore } from '../../core/sync/SyncPlatform';
import { createHttpSyncClient } from './createHttpSyncClient';

export function createBrowserSyncPlatform(tokenStore: TokenStore): SyncPlatform {
  return {
    tokenStore,
    defaultServerUrl: null,
    createClient: (serverUrl) => createHttpSyncClient(serverUrl, fetch),
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}
