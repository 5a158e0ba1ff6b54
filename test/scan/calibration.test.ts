import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Calibration, CALIBRATION_DURATION_MS } from '../../src/core/scan/Calibration';
import { createScanFixture, deliverBeacon, DOOR_SIGHTING, OTHER_UUID } from './scanSupport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startCalibration() {
  const fixture = await createScanFixture();
  const calibration = new Calibration(DOOR_SIGHTING, fixture);
  await calibration.startSampling();
  return { ...fixture, calibration };
}

/** Delivers each of `sightings` `repeatCount` times, and returns the final state. */
async function runCalibration(repeatCount: number, sightings: object[]) {
  const { radio, calibration } = await startCalibration();
  for (let round = 0; round < repeatCount; round++) {
    for (const sighting of sightings) deliverBeacon(radio, sighting);
  }
  await vi.advanceTimersByTimeAsync(CALIBRATION_DURATION_MS);
  return calibration.state;
}

test('gives the mean and the spread after 30 s', async () => {
  expect(await runCalibration(10, [{ rssi: -60 }, { rssi: -64 }])).toEqual({
    phase: 'done',
    result: { measuredPower: -62, spreadDb: 2, sampleCount: 20, isClamped: false },
  });
});

test('trims deep fades from the value', async () => {
  const state = await runCalibration(3, [...Array(9).fill({ rssi: -60 }), { rssi: -100 }]);
  expect(state).toMatchObject({ result: { measuredPower: -60 } });
});

test('clamps the value to the range of a measured power', async () => {
  const state = await runCalibration(20, [{ rssi: -12 }]);
  expect(state).toMatchObject({ result: { measuredPower: -20, isClamped: true } });
});

test('counts neither other beacons nor sightings without a signal', async () => {
  const state = await runCalibration(19, [{}, { rssi: 127 }, { minor: 8 }, { uuid: OTHER_UUID }]);
  expect(state).toEqual({ phase: 'too-few-packets', sampleCount: 19 });
});

test('reports its progress', async () => {
  const { radio, calibration } = await startCalibration();
  deliverBeacon(radio);
  await vi.advanceTimersByTimeAsync(12_000);
  expect(calibration.state).toEqual({ phase: 'sampling', elapsedMs: 12_000, sampleCount: 1 });
});

test('is interrupted when the scan pauses', async () => {
  const { lifecycle, calibration } = await startCalibration();
  lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(CALIBRATION_DURATION_MS);
  expect(calibration.state).toEqual({ phase: 'interrupted' });
});

test.each([
  ['everything nearby', [], []],
  ['another UUID', [OTHER_UUID], [OTHER_UUID, DOOR_SIGHTING.uuid]],
])('its scan keeps the stored choice of %s', async (_, chosenUuids, expectedUuids) => {
  const fixture = await createScanFixture();
  await fixture.scanTargets.storeChoice(chosenUuids);
  await new Calibration(DOOR_SIGHTING, fixture).startSampling();
  await vi.advanceTimersByTimeAsync(0);
  expect(fixture.scanTargets.chosenUuids).toEqual(expectedUuids);
});
