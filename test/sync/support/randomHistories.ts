// Random histories of three or four devices, shared by the tests and the benchmark.
import assert from 'node:assert/strict';

import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../../src/core/common/durations';
import { UserError } from '../../../src/core/common/errors';
import { compareRows } from '../../../src/core/sync/compareRows';
import { convertToSyncRow, LOCAL_TABLES } from '../../../src/core/sync/localRows';
import { getRowKey, SYNC_TABLES, type SyncRow } from '../../../src/core/sync/syncRow';
import { pickBeaconId, pickGroupId, pickItem, pickRegionId } from '../../support/pickRows';
import { DOOR_BEACON, LOBBY_GROUP } from '../../support/testPlatform';
import { LOBBY_REGION } from './rows';
import { Simulation, type Device } from './Simulation';

const CLOCK_SKEWS_MS = [0, DAY_MS, -DAY_MS, 2 * MINUTE_MS, -2 * MINUTE_MS];
// The longest delay exceeds the call timeout.
const NETWORK_DELAYS_MS = [0, 50, 700, 3000, 12_000];
const PAUSES_MS = [0, 0, 0, 300, 1100, 1100, 4000, 30_000];

type Action = (device: Device, value: number, history: History) => unknown;

const EDITS: Record<string, Action> = {
  createGroup: (device) => device.libraryEditor.createGroup(LOBBY_GROUP),
  renameGroup: (device, value) =>
    device.libraryEditor.updateGroup(pickGroupId(device, value), { name: `Group ${value}` }),
  // Simultaneous edits produce equal stamps.
  renameGroupOnEveryDevice: async (device, value, { devices }) => {
    const groupId = pickGroupId(device, value);
    for (const [index, { libraryEditor }] of devices.entries()) {
      await libraryEditor.updateGroup(groupId, { name: `Group ${value}.${index}` });
    }
  },
  deleteGroup: (device, value) => device.libraryEditor.deleteGroup(pickGroupId(device, value)),
  createBeacon: (device, value) =>
    device.libraryEditor.createBeacon(pickGroupId(device, value), {
      ...DOOR_BEACON,
      minor: value % 5,
    }),
  relabelBeacon: (device, value) =>
    device.libraryEditor.updateBeacon(pickBeaconId(device, value), { label: `Beacon ${value}` }),
  deleteBeacon: (device, value) => device.libraryEditor.deleteBeacon(pickBeaconId(device, value)),
  createRegion: (device) => device.libraryEditor.createRegion(LOBBY_REGION),
  editRegion: (device, value) =>
    device.libraryEditor.updateRegion(pickRegionId(device, value), { major: value }),
  deleteRegion: (device, value) => device.libraryEditor.deleteRegion(pickRegionId(device, value)),
};

const FAULTS: Record<string, Action> = {
  setOffline: ({ network }, value) => network.setOffline(value % 2 === 0),
  delayRequests: ({ network }, value) =>
    (network.requestDelayMs = pickItem(NETWORK_DELAYS_MS, value)),
  delayResponses: ({ network }, value) =>
    (network.responseDelayMs = pickItem(NETWORK_DELAYS_MS, value)),
  dropPushResponses: ({ network }, value) => (network.dropsPushResponses = value % 2 === 0),
  setClock: ({ clock }, value) => (clock.skewMs = pickItem(CLOCK_SKEWS_MS, value)),
  setForeground: ({ lifecycle }, value) => lifecycle.setForeground(value % 2 === 0),
  failStorage: ({ storage }, value) =>
    (storage.writeError = value % 3 === 0 ? new Error('ENOSPC') : null),
  restartApp: (device, _value, history) => history.restartDevice(device),
  createBackup: (_device, _value, history) => history.createBackup(),
  restoreBackup: (_device, _value, history) => history.restoreBackup(),
  replayPush: ({ network }, value, { simulation }) => {
    const call = pickItem(network.listCalls('push'), value);
    return call && Reflect.apply(simulation.backend.client.push, null, call.parameters);
  },
};

const ACTIONS = { ...EDITS, ...FAULTS };

class History {
  readonly simulation: Simulation;
  readonly devices: Device[] = [];
  /** The last version of each row that each device wrote, by device index and row key. */
  private readonly lastEdits = new Map<string, SyncRow>();
  private readonly allEdits: SyncRow[] = [];
  private backup;

  constructor(pageSize: number) {
    let idCount = 0;
    const random = { createUuid: () => `row-${idCount++}`, getFraction: () => 0.5 };
    this.simulation = new Simulation({ pageSize, random });
  }

  async addDevice() {
    this.trackDevice(this.devices.length, await this.simulation.addSignedInDevice());
  }

  async restartDevice(device: Device) {
    this.trackDevice(this.devices.indexOf(device), await this.simulation.restartDevice(device));
  }

  createBackup() {
    this.backup = this.simulation.backend.createBackup();
  }

  restoreBackup() {
    this.simulation.backend.restoreBackup(this.backup);
  }

  async endFaults() {
    for (const { network, storage, lifecycle } of this.devices) {
      Object.assign(network, { requestDelayMs: 0, responseDelayMs: 0, dropsPushResponses: false });
      storage.writeError = null;
      network.setOffline(false);
      lifecycle.setForeground(true);
    }
    await this.simulation.clock.advanceBy(MINUTE_MS);
  }

  assertConvergence() {
    const serverRows = this.simulation.listServerRows();
    for (const device of this.devices) {
      assert.deepEqual(device.listRows(), serverRows);
      assert.deepEqual(device.listDirtyRows(), []);
      assert.equal(device.getStatus().title, 'Synced');
    }
  }

  /** Each final row is a version that a device wrote, and no device's last edit outranks it. */
  assertNoLostEdit() {
    const finalRows = new Map(this.simulation.listServerRows().map((row) => [getRowKey(row), row]));
    for (const [key, edit] of this.lastEdits) {
      const finalRow = finalRows.get(getRowKey(edit));
      assert.ok(finalRow && compareRows(finalRow, edit) >= 0, `The edit ${key} was lost`);
    }
    for (const [key, finalRow] of finalRows) {
      const isEdit = this.allEdits.some((edit) => compareRows(edit, finalRow) === 0);
      assert.ok(isEdit, `No device wrote the final version of ${key}`);
    }
  }

  private trackDevice(deviceIndex: number, device: Device) {
    this.devices[deviceIndex] = device;
    device.database.onCommit((changes) => {
      for (const table of SYNC_TABLES) {
        for (const localRow of changes[LOCAL_TABLES[table]].values()) {
          if (!localRow?.dirty) continue;
          const edit = convertToSyncRow(table, localRow);
          this.lastEdits.set(`${deviceIndex}:${getRowKey(edit)}`, edit);
          this.allEdits.push(edit);
        }
      }
    });
  }
}

async function runHistory({ deviceCount, pageSize, steps }) {
  const history = new History(pageSize);
  while (history.devices.length < deviceCount) await history.addDevice();
  history.createBackup();
  for (const createRow of [EDITS.createGroup, EDITS.createBeacon, EDITS.createRegion]) {
    await createRow(history.devices[0], 0, history);
  }
  await history.simulation.waitForSync();

  for (const { actionName, deviceIndex, value, pauseMs } of steps) {
    try {
      await ACTIONS[actionName](pickItem(history.devices, deviceIndex), value, history);
    } catch (error) {
      // The editor refuses a missing row, a duplicate pair and a failed write.
      if (!(actionName in EDITS && error instanceof UserError)) throw error;
    }
    await history.simulation.clock.advanceBy(pauseMs);
  }
  await history.endFaults();
  history.assertConvergence();
  history.assertNoLostEdit();
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constantFrom('renameGroupOnEveryDevice', 'relabelBeacon', 'editRegion'),
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom(...Object.keys(FAULTS)),
  ),
  deviceIndex: fc.nat(11),
  value: fc.nat(59),
  pauseMs: fc.constantFrom(...PAUSES_MS),
});

const historyArbitrary = fc.record({
  deviceCount: fc.integer({ min: 3, max: 4 }),
  pageSize: fc.constantFrom(1, 3, Infinity),
  steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
});

/** Resolves with the number of passed histories, or rejects with the seed and a shrunk failure. */
export async function checkRandomHistories(historyCount: number, seed: number) {
  let passedCount = 0;
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    await runHistory(history);
    passedCount += 1;
  });
  await fc.assert(property, { numRuns: historyCount, seed, unbiased: true });
  return passedCount;
}
