import type { CreatePlatform } from '../core/AppStartup';
import { appStateLifecycle } from './appLifecycle';
import { createHostAdapters } from './desktop/createHostAdapters';
import { files } from './files';
import { acquireStorageLock } from './storage/acquireStorageLock';
import { createStorages, DATABASE_NAME } from './storage/createStorages';
import { createBrowserSyncPlatform } from './sync/createBrowserSyncPlatform';
import { systemClock } from './systemClock';
import { systemRandom } from './systemRandom';

export const createPlatform: CreatePlatform = async (onStorageLocked) => {
  // Connects before waiting for the lock: the host stops when no window is connected.
  const { radio, systemSettings, tokenStore } = createHostAdapters();
  await acquireStorageLock(DATABASE_NAME, onStorageLocked);

  return {
    ...createStorages(DATABASE_NAME),
    clock: systemClock,
    random: systemRandom,
    radio,
    lifecycle: appStateLifecycle,
    files,
    systemSettings,
    syncPlatform: createBrowserSyncPlatform(tokenStore),
    linkSource: null,
    regionMonitor: null,
    watchLink: null,
  };
};
