import { reaction } from 'mobx';

import { Emitter } from '../../src/core/common/Emitter';
import type { SyncPlatform } from '../../src/core/sync/SyncPlatform';
import { createBrowserSyncPlatform } from '../../src/platform/sync/createBrowserSyncPlatform';
import { createHttpSyncClient } from '../../src/platform/sync/createHttpSyncClient';
import { SYNC_PATH } from '../protocol';
import { createTokenStore } from './deviceStorage';

/** The real HTTP client, on a network that fails while the observable `isOnline()` is false. */
export function createLabSyncPlatform(deviceName: string, isOnline: () => boolean): SyncPlatform {
  const browserPlatform = createBrowserSyncPlatform(createTokenStore(deviceName));
  const reconnections = new Emitter();
  browserPlatform.onReconnect(() => reconnections.emit());

  // An aborted signal fails new requests as well as those in flight.
  let network = new AbortController();
  reaction(
    isOnline,
    (isNowOnline) => {
      if (!isNowOnline) return network.abort(new TypeError('The lab device is offline'));
      network = new AbortController();
      reconnections.emit();
    },
    { fireImmediately: true },
  );

  return {
    tokenStore: browserPlatform.tokenStore,
    defaultServerUrl: `${location.origin}${SYNC_PATH}`,
    onReconnect: reconnections.subscribe,
    createClient: (serverUrl) =>
      createHttpSyncClient(serverUrl, (url, { signal = network.signal, ...options }) =>
        fetch(url, { ...options, signal: AbortSignal.any([signal, network.signal]) }),
      ),
  };
}
