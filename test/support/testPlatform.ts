// Runs under both vitest and jest. It uses the system clock, so the runner's fake timers control it.
import { randomUUID } from 'node:crypto';

import { Emitter } from '../../src/core/common/Emitter';
import type { Platform } from '../../src/core/Platform';
import type { AppLifecycle } from '../../src/core/system/AppLifecycle';
import type { Files, TextFile } from '../../src/core/system/Files';
import { systemClock } from '../../src/platform/systemClock';
import { FakeRadio } from './FakeRadio';
import { MemoryLogStorage, MemoryRecordingStorage, MemoryStorage } from './MemoryStorage';

export const LOBBY_UUID = 'E2C56DB5-DFFB-48D2-B060-D0F5A71096E0';
export const LOBBY_GROUP = { name: 'Lobby test', proximityUuid: LOBBY_UUID };
export const DOOR_BEACON = { label: 'Door', major: 1, minor: 7, measuredPower: -59 };
/** The advertisement of `DOOR_BEACON` in `LOBBY_GROUP`. */
export const DOOR_IBEACON = { uuid: LOBBY_UUID, major: 1, minor: 7, measuredPower: -59 };

export class FakeLifecycle implements AppLifecycle {
  private foreground = true;
  private readonly changes = new Emitter<boolean>();
  readonly onForegroundChange = this.changes.subscribe;

  isForeground() {
    return this.foreground;
  }

  setForeground(isForeground: boolean) {
    this.foreground = isForeground;
    this.changes.emit(isForeground);
  }
}

class FakeFiles implements Files {
  readonly sharedFiles: TextFile[] = [];
  fileToOpen: TextFile | null = null;

  async shareTextFile(file: TextFile) {
    this.sharedFiles.push(file);
  }

  async openTextFile() {
    return this.fileToOpen;
  }
}

export function createTestPlatform<Overrides extends Partial<Platform>>(overrides?: Overrides) {
  let storedToken: string | null = null;
  const openedPages: string[] = [];
  const links = new Emitter<string>();
  return {
    clock: systemClock,
    random: { createUuid: (): string => randomUUID(), getFraction: () => 0.5 },
    storage: new MemoryStorage(),
    logStorage: new MemoryLogStorage(),
    recordingStorage: new MemoryRecordingStorage(),
    radio: new FakeRadio(),
    lifecycle: new FakeLifecycle(),
    files: new FakeFiles(),
    systemSettings: { openedPages, openPage: async (page) => void openedPages.push(page) },
    linkSource: { onLink: links.subscribe, openLink: (url: string) => links.emit(url) },
    syncPlatform: {
      tokenStore: {
        readToken: async () => storedToken,
        writeToken: async (token) => void (storedToken = token),
      },
      defaultServerUrl: null,
      createClient: () => {
        throw new Error('createTestPlatform: pass a syncPlatform to use a sync client');
      },
      onReconnect: new Emitter().subscribe,
    },
    regionMonitor: null,
    watchLink: null,
    ...overrides,
  };
}
