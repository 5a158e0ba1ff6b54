import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BeaconTracker, STALE_RETENTION_MS } from '../../src/core/scan/BeaconTracker';
import type { Sighting } from '../../src/core/scan/Sighting';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import { DOOR_SIGHTING } from './scanSupport';

const STALE_MS = DEFAULT_SETTINGS.staleSeconds * 1000;
const NO_DISTANCE = { distanceM: null, proximity: 'unknown' };

function createTracker(settings = {}) {
  const events: string[] = [];
  const tracker = new BeaconTracker({ ...DEFAULT_SETTINGS, ...settings }, (type) =>
    events.push(type),
  );
  function addSighting(nowMs: number, overrides: Partial<Sighting> = {}) {
    tracker.addSighting({ ...DOOR_SIGHTING, ...overrides }, nowMs, nowMs);
  }
  function getReading(nowMs: number) {
    tracker.advanceTo(nowMs);
    return tracker.findBeacon(DOOR_SIGHTING)?.getDetail(tracker.settings, nowMs);
  }
  return { tracker, events, addSighting, getReading };
}

describe('distance', () => {
  test('comes from the formula on the first packet', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    expect(getReading(0)).toMatchObject({ distanceM: 2, proximity: 'near', txPower: -59 });
  });

  test('follows a new measured power at once', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(100, { measuredPower: -70 });
    expect(getReading(100)?.distanceM).toBe(0.56);
  });

  test('ignores one deviating packet, whose RSSI is still shown', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(100, { rssi: -79 });
    expect(getReading(100)).toMatchObject({ rssi: -79, distanceM: 2 });
  });

  test('agrees with the displayed smoothed RSSI and class for any packets', () => {
    const packetArbitrary = fc.record({
      rssi: fc.integer({ min: -78, max: -48 }),
      measuredPower: fc.constantFrom(-52, -59, -70),
    });
    const property = fc.property(fc.array(packetArbitrary, { size: 'medium' }), (packets) => {
      const { addSighting, getReading } = createTracker();
      packets.forEach((packet, index) => {
        addSighting(index * 500, packet);
        const reading = getReading(index * 500)!;
        const lossDb = packet.measuredPower - reading.smoothedRssi!;
        const distanceM = Math.round(100 * 10 ** (lossDb / 20)) / 100;
        const proximity = distanceM < 0.5 ? 'immediate' : distanceM < 3 ? 'near' : 'far';
        expect([reading.distanceM, reading.proximity]).toEqual([distanceM, proximity]);
      });
    });
    fc.assert(property, { seed: 8 });
  });

  test('uses the raw RSSI while smoothing is off', () => {
    const { addSighting, getReading } = createTracker({ smoothRssi: false });
    addSighting(0);
    addSighting(100, { rssi: -79 });
    expect(getReading(100)).toMatchObject({ smoothedRssi: null, distanceM: 10 });
  });

  test.each([-3, 0, 1, -101])('is absent for the measured power %i', (measuredPower) => {
    const { addSighting, getReading } = createTracker();
    addSighting(0, { measuredPower, rssi: -72 });
    expect(getReading(0)).toMatchObject({ ...NO_DISTANCE, basis: 'uncalibrated', rssi: -72 });
  });

  test('is the system’s estimate and class for a ranged beacon', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0, {
      measuredPower: null,
      systemEstimate: { accuracyM: 0.404, proximity: 'near' },
    });
    expect(getReading(0)).toMatchObject({ distanceM: 0.4, proximity: 'near', basis: 'system' });
  });
});

describe.each([
  { rssi: 127 },
  { rssi: 0, systemEstimate: { accuracyM: -1, proximity: 'unknown' as const } },
])('a sighting with RSSI $rssi', (noSignal) => {
  test('is listed without a distance, and is not found', () => {
    const { addSighting, getReading, events } = createTracker();
    addSighting(0, noSignal);
    expect(getReading(0)).toMatchObject({ ...NO_DISTANCE, basis: 'no-signal', lastSeenAt: null });
    expect(events).toEqual([]);
  });

  test('does not delay the stale timeout', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(STALE_MS - 1, noSignal);
    expect(getReading(STALE_MS)?.stale).toBe(true);
  });

  test('enters no average', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(1_000, noSignal);
    addSighting(2_000);
    expect(getReading(2_000)?.history.map((entry) => entry.smoothedRssi)).toEqual([-65, -65]);
  });
});

describe('life cycle', () => {
  test('a 12 s gap is stale, then returned', () => {
    const { addSighting, events } = createTracker();
    addSighting(0);
    addSighting(12_000);
    expect(events).toEqual(['beacon_found', 'beacon_stale', 'beacon_returned']);
  });

  test('a returned beacon starts from its new level', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(12_000, { rssi: -66 });
    expect(getReading(12_000)?.smoothedRssi).toBe(-66);
  });

  test('a beacon is removed 5 minutes after it went stale', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    expect(getReading(309_999)).toMatchObject({ ...NO_DISTANCE, stale: true });
    expect(getReading(310_000)).toBeUndefined();
  });

  test('one identity from changing addresses is one reading', () => {
    const { addSighting, tracker } = createTracker();
    for (const index of [1, 2, 3])
      addSighting(index * 3_000, { address: `C0:00:00:00:00:0${index}` });
    expect(tracker.beaconCount).toBe(1);
  });

  test('states and events match a model for any sequence of packets and gaps', () => {
    const gapArbitrary = fc.oneof(fc.nat(12_000), fc.constantFrom(STALE_MS, STALE_RETENTION_MS));
    const property = fc.property(
      fc.array(fc.tuple(gapArbitrary, fc.boolean()), { size: 'medium' }),
      (steps) => {
        const { addSighting, getReading, events } = createTracker();
        const expectedEvents: string[] = [];
        let [nowMs, lastHeardMs, state] = [0, 0, 'absent'];
        for (const [gapMs, hasPacket] of steps) {
          nowMs += gapMs;
          if (state === 'live' && nowMs - lastHeardMs >= STALE_MS) {
            state = 'stale';
            expectedEvents.push('beacon_stale');
          }
          if (nowMs - lastHeardMs >= STALE_MS + STALE_RETENTION_MS) state = 'absent';
          expect(getReading(nowMs)?.stale).toBe(state === 'absent' ? undefined : state === 'stale');
          if (!hasPacket) continue;

          addSighting(nowMs);
          if (state !== 'live')
            expectedEvents.push(state === 'stale' ? 'beacon_returned' : 'beacon_found');
          [lastHeardMs, state] = [nowMs, 'live'];
        }
        expect(events).toEqual(expectedEvents);
      },
    );
    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});

describe('history', () => {
  test('has one entry for each of the last 60 seconds', () => {
    const { addSighting, getReading } = createTracker();
    for (let nowMs = 0; nowMs <= 150_000; nowMs += 100) addSighting(nowMs);
    const ages = getReading(150_000)?.history.map((entry) => entry.ageSeconds);
    expect(ages).toEqual(Array.from({ length: 60 }, (_, index) => 59 - index));
  });

  test('drops entries as they age without packets', () => {
    const { addSighting, getReading } = createTracker();
    addSighting(0);
    addSighting(5_000, { rssi: -70 });
    expect(getReading(62_000)?.history).toMatchObject([{ ageSeconds: 57, rssi: -70 }]);
  });

  test('gives the packet rate', () => {
    const { addSighting, getReading } = createTracker();
    for (let nowMs = 0; nowMs <= 3_500; nowMs += 250) addSighting(nowMs);
    expect(getReading(3_500)?.packetsPerSecond).toBe(4);
  });
});
