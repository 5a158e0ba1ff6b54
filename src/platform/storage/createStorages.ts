import type { Platform } from '../../core/Platform';
import { ConnectionManager } from './Connection';
import { createRecordingStorage } from './createRecordingStorage';
import { openConnection as openPlatformConnection } from './driver';
import { LIBRARY_DATABASE } from './librarySchema';
import { LOG_DATABASE } from './logSchema';
import { WatermelonLogStorage } from './WatermelonLogStorage';
import { WatermelonStorage } from './WatermelonStorage';

export const DATABASE_NAME = 'ble-beacon-simulator';

/** In a browser, call `acquireStorageLock(databaseName)` first. */
export function createStorages(
  databaseName: string,
  openConnection = openPlatformConnection,
): Pick<Platform, 'storage' | 'logStorage' | 'recordingStorage'> {
  return {
    storage: new WatermelonStorage(
      new ConnectionManager(() => openConnection(databaseName, LIBRARY_DATABASE)),
    ),
    logStorage: new WatermelonLogStorage(
      new ConnectionManager(() => openConnection(`${databaseName}-log`, LOG_DATABASE)),
    ),
    recordingStorage: createRecordingStorage(`${databaseName}-recording`),
  };
}
