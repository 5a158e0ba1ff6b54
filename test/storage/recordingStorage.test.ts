import { describe, expect, it } from 'vitest';

import { createRecordingStorage } from '../../src/platform/storage/createRecordingStorage.web';
import { MemoryRecordingStorage } from '../support/MemoryStorage';
import { createDatabaseName, createStorages } from './drivers';

/** Each entry creates an empty device, and returns a function that opens its storage anew. */
const DEVICE_FACTORIES = {
  file: (name) => () => createStorages(name).recordingStorage,
  IndexedDB: (name) => () => createRecordingStorage(name),
  memory() {
    const storage = new MemoryRecordingStorage();
    return () => storage;
  },
};

describe.each(Object.entries(DEVICE_FACTORIES))('RecordingStorage: %s', (_, createDevice) => {
  it('is initially empty', async () => {
    const openStorage = createDevice(createDatabaseName());
    expect(await openStorage().readText()).toBe('');
  });

  it('returns the appended text in order after a relaunch', async () => {
    const openStorage = createDevice(createDatabaseName());
    const storage = openStorage();
    const lines = Array.from({ length: 12 }, (_, index) => `入口 ${index}\n`);
    for (const line of lines) await storage.appendText(line);
    expect(await openStorage().readText()).toBe(lines.join(''));
  });

  it('holds only what was appended since the last clearText', async () => {
    const openStorage = createDevice(createDatabaseName());
    const storage = openStorage();
    for (const text of ['first\n', 'second\n']) {
      await storage.clearText();
      await storage.appendText(text);
    }
    expect(await openStorage().readText()).toBe('second\n');
  });
});
