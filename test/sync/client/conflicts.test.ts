import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../../src/core/common/durations';
import { DOOR_BEACON } from '../../support/testPlatform';
import { LOBBY_REGION } from '../support/rows';
import { createSyncedPair, type Device, type Simulation } from '../support/Simulation';

async function createOfflinePair() {
  const pair = await createSyncedPair();
  pair.first.network.setOffline(true);
  pair.second.network.setOffline(true);
  return pair;
}

async function reconnectInOrder(simulation: Simulation, devices: Device[]) {
  for (const device of devices) {
    device.network.setOffline(false);
    await simulation.waitForSync();
  }
  for (const device of devices) expect(device.listRows()).toEqual(simulation.listServerRows());
}

/** An undefined label deletes the beacon. */
function writeLabel({ libraryEditor }: Device, beaconId: string, label: string | undefined) {
  return label
    ? libraryEditor.updateBeacon(beaconId, { label })
    : libraryEditor.deleteBeacon(beaconId);
}

describe.each([
  ['first', 'second'],
  ['second', 'first'],
])('when the %s device reconnects before the %s', (...deviceNames) => {
  const reconnectPair = (pair) =>
    reconnectInOrder(
      pair.simulation,
      deviceNames.map((name) => pair[name]),
    );

  test.each([
    { rule: 'a later edit beats an edit', labels: ['B', 'A'], gapMs: 1, expected: 'A' },
    { rule: 'a later deletion beats an edit', labels: ['A', undefined], gapMs: 1 },
    {
      rule: 'a later edit revives a deleted row',
      labels: [undefined, 'A'],
      gapMs: 1,
      expected: 'A',
    },
    { rule: 'a deletion wins a tie', labels: [undefined, 'A'], gapMs: 0 },
    { rule: 'the greater code unit wins a tie', labels: ['a', 'Z'], gapMs: 0, expected: 'a' },
  ])('$rule', async ({ labels, gapMs, expected }) => {
    const pair = await createOfflinePair();
    await writeLabel(pair.first, pair.door.id, labels[0]);
    await pair.simulation.clock.advanceBy(gapMs);
    await writeLabel(pair.second, pair.door.id, labels[1]);
    await reconnectPair(pair);

    expect(pair.first.library.getBeacon(pair.door.id)?.label).toBe(expected);
  });

  test('a later beacon edit does not revive a deleted group', async () => {
    const pair = await createOfflinePair();
    await pair.first.libraryEditor.deleteGroup(pair.group.id);
    await pair.simulation.clock.advanceBy(1);
    await writeLabel(pair.second, pair.door.id, 'Gate');
    await reconnectPair(pair);

    expect(pair.second.library.groups).toEqual([]);
    expect(pair.second.library.getBeacon(pair.door.id)).toBeUndefined();
  });

  test('a new beacon in a deleted group stays hidden', async () => {
    const pair = await createOfflinePair();
    const { first, second, group } = pair;
    await first.libraryEditor.deleteGroup(group.id);
    const till = await second.libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, minor: 8 });
    await reconnectPair(pair);

    expect(second.library.getBeacon(till.id)).toBeUndefined();
  });

  test('a later rename revives a group, with only the beacons that the deletion missed', async () => {
    const pair = await createOfflinePair();
    const { simulation, first, second, group } = pair;
    await first.libraryEditor.deleteGroup(group.id);
    await simulation.clock.advanceBy(1);
    await second.libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, label: 'Till', minor: 8 });
    await second.libraryEditor.updateGroup(group.id, { name: 'Atrium' });
    await reconnectPair(pair);

    expect(first.library.groups).toMatchObject([{ name: 'Atrium' }]);
    expect(first.library.getBeacons(group.id)).toMatchObject([{ label: 'Till' }]);
  });
});

describe('clock skew', () => {
  test.each([DAY_MS, -DAY_MS])('a known skew of %i ms does not affect stamps', async (skewMs) => {
    const { simulation, first, door } = await createSyncedPair();
    first.clock.skewMs = skewMs;
    first.getLoop().syncNow();
    await simulation.waitForSync();
    await writeLabel(first, door.id, 'Gate');

    expect(first.library.getBeacon(door.id).updatedAt).toBe(simulation.clock.getEpochMs());
  });

  test('a response that waited while the app was suspended does not affect stamps', async () => {
    const { simulation, first, door } = await createSyncedPair();
    first.network.responseDelayMs = 100;
    first.lifecycle.setForeground(false);
    await simulation.clock.advanceBy(50);
    simulation.clock.suspendFor(DAY_MS);
    await simulation.clock.advanceBy(50);
    await writeLabel(first, door.id, 'Gate');

    expect(first.library.getBeacon(door.id).updatedAt).toBe(simulation.clock.getEpochMs());
  });

  test('an edit stamped a day ahead is restamped and delivered', async () => {
    const { simulation, first, second, door } = await createOfflinePair();
    first.clock.skewMs = DAY_MS;
    await writeLabel(first, door.id, 'Gate');
    await reconnectInOrder(simulation, [first, second]);

    const beacon = second.library.getBeacon(door.id);
    expect(beacon.label).toBe('Gate');
    expect(beacon.updatedAt).toBeLessThanOrEqual(simulation.clock.getEpochMs());
  });

  test('an edit made after the clock was set back beats the version it was based on', async () => {
    const { simulation, first, second, door } = await createOfflinePair();
    second.clock.skewMs = -DAY_MS;
    await writeLabel(second, door.id, 'Gate');
    await reconnectInOrder(simulation, [first, second]);

    expect(first.library.getBeacon(door.id).label).toBe('Gate');
  });
});

test('a pulled group deletion stops the live broadcast and shows a notice', async () => {
  const { simulation, first, second, group, door } = await createSyncedPair();
  await second.broadcastCommands.startBeacon(door.id);
  expect(second.broadcaster.live).not.toBeNull();

  await first.libraryEditor.deleteGroup(group.id);
  await simulation.waitForSync();

  expect(second.broadcaster.live).toBeNull();
  expect(second.notices.items).toMatchObject([{ message: 'Door 1/7 was deleted' }]);
});

test('a pair created on two devices survives twice on both, marked as a duplicate', async () => {
  const { simulation, first, second, group } = await createOfflinePair();
  for (const { libraryEditor } of [first, second]) {
    await libraryEditor.createBeacon(group.id, { ...DOOR_BEACON, minor: 8 });
  }
  await reconnectInOrder(simulation, [first, second]);

  for (const { library } of [first, second]) {
    expect(library.getBeacons(group.id)).toHaveLength(3);
    expect([...library.findDuplicatePairs(group.id)]).toEqual(['1/8']);
  }
});

test('15 + 15 regions merge into 30', async () => {
  const { simulation, first, second } = await createOfflinePair();
  for (let minor = 0; minor < 15; minor++) {
    await first.libraryEditor.createRegion({ ...LOBBY_REGION, major: 1, minor });
    await second.libraryEditor.createRegion({ ...LOBBY_REGION, major: 2, minor });
  }
  await reconnectInOrder(simulation, [first, second]);

  expect(first.library.regions).toHaveLength(30);
});

test('broadcasting, logged region events and settings cause no call', async () => {
  const { simulation, first, door } = await createSyncedPair();
  await first.broadcastCommands.startBeacon(door.id);
  first.log.addEvent({ type: 'region_enter', message: 'Entered region E2C56DB5' });
  await first.settings.update((settings) => ({ ...settings, theme: 'dark' }));
  await simulation.waitForSync();

  expect(first.network.calls).toEqual([]);
});

test('a push holds the synced fields and no local one', async () => {
  const { simulation, first, group, door } = await createSyncedPair();
  const updatedAt = simulation.clock.getEpochMs();
  await writeLabel(first, door.id, 'Gate');
  await simulation.waitForSync();

  const expectedRow = { ...DOOR_BEACON, id: door.id, groupId: group.id, label: 'Gate', updatedAt };
  expect(first.network.listCalls('push')[0].parameters[1]).toEqual([
    { table: 'beacon_configs', deleted: false, ...expectedRow },
  ]);
});
