import { reaction } from 'mobx';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { formatPair } from '../../src/core/beacon/identity';
import { MAX_BEACON_COUNT } from '../../src/core/scan/BeaconTracker';
import { diagnoseScan } from '../../src/core/scan/diagnoseScan';
import { listDashboardItems, type SortOrder } from '../../src/core/scan/listDashboardItems';
import { PAYLOADS } from '../frames/payloads';
import { LOBBY_UUID } from '../support/testPlatform';
import {
  createRunningScan,
  createScanFixture,
  deliverBeacon,
  deliverPayload,
  DOOR_SIGHTING,
  OTHER_UUID,
} from './scanSupport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startScrolling(session, pixelsPerFrame: number) {
  const viewportHeight = 800;
  let offset = 0;
  return setInterval(() => session.reportScroll((offset += pixelsPerFrame), viewportHeight), 16);
}

async function createCrowdedScan(beaconCount: number) {
  const fixture = await createRunningScan();
  for (let minor = 0; minor < beaconCount; minor++) deliverBeacon(fixture.radio, { minor });
  await vi.advanceTimersByTimeAsync(250);
  const onPublication = vi.fn();
  reaction(() => fixture.session.getReading(DOOR_SIGHTING), onPublication);
  return { ...fixture, onPublication };
}

describe('publication', () => {
  test('1,000 packets in a second notify an observer 4 times', async () => {
    const { radio, onPublication } = await createCrowdedScan(10);
    for (let index = 0; index < 1_000; index++) {
      deliverBeacon(radio, { rssi: -60 - (index % 9) });
      vi.advanceTimersByTime(1);
    }
    expect(onPublication).toHaveBeenCalledTimes(4);
  });

  test.each([
    [10, 1],
    [100, 0],
  ])(
    'among %i beacons a new measured power publishes %i times at once',
    async (beaconCount, callCount) => {
      const { radio, onPublication } = await createCrowdedScan(beaconCount);
      deliverBeacon(radio, { measuredPower: -70 });
      expect(onPublication).toHaveBeenCalledTimes(callCount);
    },
  );

  test('a crowded list that scrolls slowly is published every 2 s', async () => {
    const { session, onPublication } = await createCrowdedScan(100);
    startScrolling(session, 1);
    await vi.advanceTimersByTimeAsync(6_000);
    expect(onPublication).toHaveBeenCalledTimes(3);
  });

  test('a crowded list whose rows all scroll out of view is published once it stops', async () => {
    const { session, onPublication } = await createCrowdedScan(100);
    const timer = startScrolling(session, 16);
    await vi.advanceTimersByTimeAsync(5_900);
    clearInterval(timer);
    await vi.advanceTimersByTimeAsync(1_000);
    expect(onPublication).toHaveBeenCalledOnce();
  });

  test('scrolling does not delay the log', async () => {
    const { session, getEventTypes } = await createCrowdedScan(100);
    startScrolling(session, 16);
    await vi.advanceTimersByTimeAsync(10_250);
    expect(getEventTypes()).toContain('beacon_stale');
  });

  test('past the beacon limit it says so, and listed beacons keep updating', async () => {
    const { radio, session } = await createCrowdedScan(MAX_BEACON_COUNT + 1);
    deliverBeacon(radio, { rssi: -50 });
    expect([session.beaconCount, session.isOverLimit]).toEqual([MAX_BEACON_COUNT, true]);
    expect(session.getReading(DOOR_SIGHTING)?.rssi).toBe(-50);
  });

  test('telemetry is one row per address', async () => {
    const { radio, session } = await createRunningScan();
    deliverPayload(radio, PAYLOADS.eddystoneTlm, 'A');
    deliverPayload(radio, PAYLOADS.eddystoneTlm.replace(/00$/, '01'), 'A');
    deliverPayload(radio, PAYLOADS.eddystoneTlm, 'B');
    await vi.advanceTimersByTimeAsync(250);
    expect(session.otherKeys).toHaveLength(2);
  });
});

describe('list', () => {
  async function listItems(searchText: string, sortOrder: SortOrder = 'identity') {
    const fixture = await createRunningScan();
    deliverPayload(fixture.radio, PAYLOADS.eddystoneUrl);
    for (const overrides of [
      { minor: 8, rssi: -60 },
      { uuid: OTHER_UUID, major: 2, minor: 3 },
      { rssi: -62 },
    ]) {
      deliverBeacon(fixture.radio, overrides);
      await vi.advanceTimersByTimeAsync(250);
    }
    return listDashboardItems({ ...fixture, searchText, sortOrder });
  }

  async function listRows(searchText: string, sortOrder?: SortOrder) {
    const items = (await listItems(searchText, sortOrder)).filter(({ kind }) => kind !== 'heading');
    return items.map((item) => (item.kind === 'beacon' ? formatPair(item.beacon) : item.kind));
  }

  test('has other formats apart from the four sections', async () => {
    const headings = (await listItems('')).filter((item) => item.kind === 'heading');
    expect(headings.map(({ key, rowCount }) => `${key} ${rowCount}`)).toEqual([
      'immediate 0',
      'near 3',
      'far 0',
      'unknown 0',
      'other 1',
    ]);
  });

  test.each([
    ['identity', ['2/3', '1/7', '1/8']],
    ['signal', ['1/8', '1/7', '2/3']],
    ['label', ['1/7', '1/8', '2/3']],
    ['newest', ['1/7', '2/3', '1/8']],
  ] as const)('sorts by %s', async (sortOrder, expected) => {
    expect(await listRows('', sortOrder)).toEqual([...expected, 'other']);
  });

  test.each([
    [' DOOR ', ['1/7']],
    ['7', ['1/7']],
    ['2/3', ['2/3']],
    ['e2c56db5dffb till', ['1/8']],
    [LOBBY_UUID, ['1/7', '1/8']],
    ['example.org', ['other']],
    ['(.*', []],
  ])('searches for %j', async (searchText, expected) => {
    expect(await listRows(searchText)).toEqual(expected);
  });
});

describe('saving a heard beacon', () => {
  async function saveBeacons(...overridesList: object[]) {
    const fixture = await createRunningScan();
    const saves = overridesList.map((overrides) => {
      deliverBeacon(fixture.radio, overrides);
      return fixture.savedBeacons.saveReading(
        fixture.session.getReading({ ...DOOR_SIGHTING, ...overrides })!,
      );
    });
    await Promise.all(saves);
    return fixture.library.groups.map(({ id }) => fixture.library.getBeacons(id));
  }

  test('adds it to the group with its UUID', async () => {
    expect(await saveBeacons({ minor: 9, measuredPower: -66 })).toMatchObject([
      [{ minor: 7 }, { minor: 8 }, { minor: 9, measuredPower: -66 }],
    ]);
  });

  test('creates one group for simultaneous saves under a new UUID', async () => {
    const beacon = { uuid: OTHER_UUID };
    const groups = await saveBeacons(beacon, beacon, { ...beacon, minor: 9 });
    expect(groups.slice(1)).toMatchObject([[{ minor: 7 }, { minor: 9 }]]);
  });

  test('replaces an uncalibrated power with the default', async () => {
    const groups = await saveBeacons({ uuid: OTHER_UUID, measuredPower: 0 });
    expect(groups[1]).toMatchObject([{ measuredPower: -59 }]);
  });
});

describe('diagnosis', () => {
  test.each(['E09610A7-F5D0-60B0-D248-FBDFB56DC5E2', 'B56DC5E2-FBDF-D248-B060-D0F5A71096E0'])(
    'recognizes %s as the target byte-reversed',
    async (heardUuid) => {
      const fixture = await createRunningScan([LOBBY_UUID]);
      deliverBeacon(fixture.radio, { uuid: heardUuid });
      expect(diagnoseScan(fixture)).toEqual([
        { kind: 'reversed-uuid', targetUuid: LOBBY_UUID, heardUuid },
      ]);
    },
  );

  test.each([
    [{ kind: 'other-uuids', uuids: [LOBBY_UUID] }, PAYLOADS.door],
    [{ kind: 'wrong-company-id', companyIds: [0x0059] }, PAYLOADS.wrongCompanyId],
    [{ kind: 'other-formats', formats: ['altbeacon'] }, PAYLOADS.altBeacon],
  ])('reports $kind', async (expected, payload) => {
    const fixture = await createRunningScan([OTHER_UUID]);
    deliverPayload(fixture.radio, payload);
    expect(diagnoseScan(fixture)).toEqual([expected]);
  });

  test('reports the device’s own broadcast', async () => {
    const fixture = await createRunningScan();
    await fixture.broadcaster.start({
      source: { kind: 'direct', id: 'test' },
      label: 'Door',
      beacon: DOOR_SIGHTING,
    });
    expect(diagnoseScan(fixture)).toMatchObject([
      { kind: 'own-broadcast' },
      { kind: 'no-packets' },
    ]);
  });

  test('reports a switch that is off', async () => {
    const fixture = await createScanFixture();
    fixture.radio.setStatus({ isLocationServiceOn: false });
    expect(diagnoseScan(fixture)).toEqual([{ kind: 'blocked', blocker: 'location-service-off' }]);
  });

  test('does not report a permission that has not been requested yet', async () => {
    const fixture = await createScanFixture();
    fixture.radio.setStatus({ bluetooth: 'undetermined', location: 'undetermined' });
    expect(diagnoseScan(fixture)).toEqual([{ kind: 'not-scanning' }]);
  });
});
