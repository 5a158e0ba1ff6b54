// React Native's own fetch ignores the `redirect` option.
import { fetch } from 'expo/fetch';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { compareShallow } from 'mobx';

import type { SyncPlatform } from '../../core/sync/SyncPlatform';
import { createHttpSyncClient } from './createHttpSyncClient';

const TOKEN_KEY = 'sync-session';
// A region event can launch the app while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSyncPlatform: SyncPlatform = {
  tokenStore: {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
    writeToken: (token) =>
      token === null
        ? SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS)
        : SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  },
  defaultServerUrl: null,
  createClient: (serverUrl) => createHttpSyncClient(serverUrl, fetch),
  onReconnect(listener) {
    // Android repeats the state on each change of signal strength, which would defeat the backoff.
    let lastState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      if (state.isConnected && !compareShallow(state, lastState)) listener();
      lastState = state;
    });
    return () => subscription.remove();
  },
};
