import type { TokenStore } from '../../src/core/sync/SyncPlatform';

/** The prefix of a device's databases. An encoded name has no "/", so no two prefixes overlap. */
export function getStorageName(deviceName: string): string {
  return `lab/${encodeURIComponent(deviceName)}/data`;
}

export function createTokenStore(deviceName: string): TokenStore {
  const key = `${getStorageName(deviceName)}-token`;
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async (token) =>
      token === null ? localStorage.removeItem(key) : localStorage.setItem(key, token),
  };
}

/** Waits for the device's page to unload, so that the next device of this name is a fresh install. */
export async function eraseDeviceStorage(deviceName: string): Promise<void> {
  const storageName = getStorageName(deviceName);
  await navigator.locks.request(storageName, async () => {
    await createTokenStore(deviceName).writeToken(null);
    for (const { name } of await indexedDB.databases()) {
      // Not awaited: IndexedDB queues any later open request behind the deletion.
      if (name?.startsWith(storageName)) indexedDB.deleteDatabase(name);
    }
  });
}
