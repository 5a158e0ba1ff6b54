import { cpSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { createAppServices } from '../../src/core/createAppServices';
import { createRecordingStorage } from '../../src/platform/storage/createRecordingStorage.web';
import { FakeRegionMonitor } from '../monitoring/FakeRegionMonitor';
import { createDatabaseName, createStorages, openIndexedDb, openSqlite } from '../storage/drivers';
import { createTestPlatform } from '../support/testPlatform';
import { DEVICE_SAMPLE } from './deviceSampleV1';

async function installSqliteSample(directory: string) {
  cpSync('test/fixtures/stored/device-sqlite-v1', directory, { recursive: true });
}

function createIndexedDb(databaseName: string, storeName: string, storeOptions, records) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName, 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(storeName, storeOptions);
      for (const record of records) store.put(record);
    };
    request.onsuccess = () => resolve(request.result.close());
    request.onerror = () => reject(request.error);
  });
}

/** The sample maps each database name to the records of its only object store. */
async function installIndexedDbSample(directory: string) {
  const sample = JSON.parse(readFileSync('test/fixtures/stored/device-indexeddb-v1.json', 'utf8'));
  for (const [databaseName, records] of Object.entries<object[]>(sample)) {
    await createIndexedDb(
      join(directory, databaseName),
      'LokiIncrementalData',
      { keyPath: 'key' },
      records,
    );
  }
}

describe.each([
  ['SQLite', openSqlite, installSqliteSample],
  ['IndexedDB', openIndexedDb, installIndexedDbSample],
])('a version 1 device database: %s', (_, openConnection, installSample) => {
  async function createSampleDatabase() {
    const databaseName = createDatabaseName();
    await installSample(dirname(databaseName));
    return databaseName;
  }

  function launchApp(databaseName: string) {
    const storages = createStorages(databaseName, openConnection);
    return createAppServices(
      createTestPlatform({ ...storages, regionMonitor: new FakeRegionMonitor() }),
    );
  }

  it.each(['groups', 'beacons', 'regions'] as const)('has its %s and tombstones', async (table) => {
    const { database } = await launchApp(await createSampleDatabase());
    expect([...database.getRows(table).values()]).toEqual(DEVICE_SAMPLE[table]);
  });

  it('has its scenario', async () => {
    const { scenarioStore } = await launchApp(await createSampleDatabase());
    expect(scenarioStore.scenarios).toMatchObject([DEVICE_SAMPLE.scenario]);
  });

  it('gives each stored value to the service that wrote it', async () => {
    const app = await launchApp(await createSampleDatabase());
    const cafeGroupId = app.library.groups[1].id;
    await app.broadcastCommands.startGroup(cafeGroupId);
    await app.log.flush();
    expect({
      settings: app.settings.value,
      receiverSetup: app.receiverSetup.value,
      scanTargetUuids: app.scanTargets.chosenUuids,
      regionSlotIds: app.monitoring.monitoredRegions.map(({ id }) => id),
      lastBeaconIdByGroupId: { [cafeGroupId]: app.broadcastCommands.liveBeacon.id },
      clockOffsetMs: app.stamper.clockOffsetMs.value,
      syncOwner: app.ownership.owner,
      syncProgress: { cursor: app.replica.cursor, lastSyncedAt: app.replica.lastSyncedAt },
    }).toEqual(DEVICE_SAMPLE.values);
  });

  it('has its log sessions and their events', async () => {
    const { log } = await launchApp(await createSampleDatabase());
    const sessions = log.earlierSessions.map(async (session) => ({
      ...session,
      events: await log.readEvents(session.id),
    }));
    expect(await Promise.all(sessions)).toEqual(DEVICE_SAMPLE.sessions);
  });

  it('stores an edit beside the existing rows', async () => {
    const databaseName = await createSampleDatabase();
    const { libraryEditor } = await launchApp(databaseName);
    await libraryEditor.updateGroup(DEVICE_SAMPLE.groups[0].id, { name: 'Atrium' });
    const { library } = await launchApp(databaseName);
    expect(library.groups.map(({ name }) => name)).toEqual(['Atrium', 'Café 入口 🚪']);
  });
});

describe('a version 1 recording on a device', () => {
  const expectedText = readFileSync('test/fixtures/stored/recording-v1.csv', 'utf8');

  async function shareRecording(recordingStorage) {
    const platform = createTestPlatform({ recordingStorage });
    const { scanRecorder } = await createAppServices(platform);
    await scanRecorder.loadRecording();
    await scanRecorder.shareRecording();
    return platform.files.sharedFiles[0].text;
  }

  it('is shared from a file', async () => {
    const databaseName = createDatabaseName();
    await installSqliteSample(dirname(databaseName));
    expect(await shareRecording(createStorages(databaseName).recordingStorage)).toBe(expectedText);
  });

  it('is shared from IndexedDB', async () => {
    const databaseName = createDatabaseName();
    const [, ...rows] = expectedText.split(/^/m);
    await createIndexedDb(databaseName, 'chunks', { autoIncrement: true }, rows);
    expect(await shareRecording(createRecordingStorage(databaseName))).toBe(expectedText);
  });
});
