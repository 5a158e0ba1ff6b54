import type { Random } from '../../../src/core/common/Random';
import { compareCodeUnits } from '../../../src/core/common/text';
import { createCoreServices } from '../../../src/core/createCoreServices';
import { createSyncServices } from '../../../src/core/sync/createSyncServices';
import { getSyncStatus } from '../../../src/core/sync/getSyncStatus';
import { convertToSyncRow, LOCAL_TABLES } from '../../../src/core/sync/localRows';
import { getRowKey, SYNC_TABLES, type SyncRow } from '../../../src/core/sync/syncRow';
import { createTestPlatform, DOOR_BEACON, LOBBY_GROUP } from '../../support/testPlatform';
import { FakeNetwork } from './FakeNetwork';
import { MemoryBackend } from './MemoryBackend';
import { createSkewedClock, VirtualClock } from './VirtualClock';

export const SERVER_URL = 'https://sync.example.com';
export const OTHER_SERVER_URL = 'https://other.example.com';
export const EMAIL = 'owner@example.com';

/** Long enough for the edit debounce, a restamp and the resulting pulls. */
const SETTLE_MS = 5000;

function sortRows(rows: readonly SyncRow[]) {
  return [...rows].sort((left, right) => compareCodeUnits(getRowKey(left), getRowKey(right)));
}

export type Device = Awaited<ReturnType<Simulation['addDevice']>>;

/** Devices with the real core and sync loop, and two servers, all on one virtual clock. */
export class Simulation {
  readonly clock = new VirtualClock();
  readonly backend: MemoryBackend;
  readonly otherBackend = new MemoryBackend(this.clock);
  private readonly random: Random;

  constructor({ pageSize = Infinity, random = createTestPlatform().random } = {}) {
    this.backend = new MemoryBackend(this.clock, pageSize);
    this.random = random;
  }

  waitForSync() {
    return this.clock.advanceBy(SETTLE_MS);
  }

  addDevice() {
    return this.launchApp(this.createPlatform());
  }

  async addSignedInDevice() {
    const device = await this.addDevice();
    await this.signIn(device);
    return device;
  }

  /** Ends the app's process without warning, and launches it again on the same storage. */
  restartDevice(device: Device) {
    device.getLoop()?.stop();
    return this.launchApp(device.platform);
  }

  async signIn({ account }: Device, { email = EMAIL, serverUrl = SERVER_URL } = {}) {
    await account.requestSignInCode({ serverUrl, email });
    await account.signIn(this.getBackend(serverUrl).inbox.getLastCode(email));
    await this.waitForSync();
  }

  listServerRows(email = EMAIL) {
    return sortRows(this.backend.listRows(email));
  }

  private getBackend(serverUrl: string) {
    return serverUrl === SERVER_URL ? this.backend : this.otherBackend;
  }

  private createPlatform() {
    const network = new FakeNetwork(this.clock);
    const platform = createTestPlatform();
    const syncPlatform = {
      ...platform.syncPlatform,
      onReconnect: network.onReconnect,
      createClient: (url: string) => network.wrapClient(url, this.getBackend(url).client),
    };
    const clock = createSkewedClock(this.clock);
    return { ...platform, clock, random: this.random, syncPlatform, network };
  }

  private async launchApp(platform: ReturnType<Simulation['createPlatform']>) {
    const core = await createCoreServices(platform);
    const sync = await createSyncServices(core);
    const listTable = (table) => [...core.database.getRows(LOCAL_TABLES[table]).values()];
    const getLoop = () => ('loop' in sync.account.state ? sync.account.state.loop : null);
    return {
      ...core,
      ...sync,
      ...platform,
      platform,
      getLoop,
      getStatus: () => getSyncStatus(getLoop(), sync.replica.outbox),
      listDirtyRows: () => SYNC_TABLES.flatMap(listTable).filter((row) => row.dirty),
      listRows: () =>
        sortRows(
          SYNC_TABLES.flatMap((table) =>
            listTable(table).map((row) => convertToSyncRow(table, row)),
          ),
        ),
    };
  }
}

/** Two synced devices of one account, which has the group "Lobby test" with Door 1/7. */
export async function createSyncedPair() {
  const simulation = new Simulation();
  const first = await simulation.addSignedInDevice();
  const second = await simulation.addSignedInDevice();
  const group = await first.libraryEditor.createGroup(LOBBY_GROUP);
  const door = await first.libraryEditor.createBeacon(group.id, DOOR_BEACON);
  await simulation.waitForSync();
  for (const { network } of [first, second]) network.calls.length = 0;
  return { simulation, first, second, group, door };
}
