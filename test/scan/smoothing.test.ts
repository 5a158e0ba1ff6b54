import fc from 'fast-check';
import { expect, test } from 'vitest';

import { classifyDistance, estimateDistance } from '../../src/core/beacon/distance';
import { RssiFilter } from '../../src/core/scan/RssiFilter';

const MEASURED_POWER = -59;
const PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };
const rssiArbitrary = fc.integer({ min: -110, max: -20 });
const intervalArbitrary = fc.integer({ min: 20, max: 5_000 });

function smoothSamples([firstRssi, ...samples]: number[], intervalMs: number) {
  const filter = new RssiFilter(firstRssi, 0);
  const outputs = [filter.getSmoothedRssi()];
  for (const rssi of samples) {
    filter.addSample(rssi, outputs.length * intervalMs, MEASURED_POWER, 2);
    outputs.push(filter.getSmoothedRssi());
  }
  return outputs;
}

/** Three advertising channels, 4 dB apart. */
function createNoisySamples(meanRssi: number, sampleCount: number) {
  const offsets = fc.sample(fc.constantFrom(-4, 0, 4), {
    seed: 8,
    numRuns: sampleCount,
    unbiased: true,
  });
  return offsets.map((offset, index) => Math.floor(meanRssi + offset + (index % 2) / 2));
}

function countClassChanges(levels: number[]) {
  const classes = levels.map((rssi) => classifyDistance(estimateDistance(MEASURED_POWER, rssi, 2)));
  return classes.filter((proximity, index) => index > 0 && proximity !== classes[index - 1]).length;
}

test('a constant RSSI is exact from the first sample', () => {
  const property = fc.property(rssiArbitrary, intervalArbitrary, (rssi, intervalMs) => {
    expect(new Set(smoothSamples(Array(200).fill(rssi), intervalMs))).toEqual(new Set([rssi]));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a constant RSSI is exact within 10 s, whatever came before', () => {
  const pastArbitrary = fc.array(rssiArbitrary, { minLength: 1, size: 'medium' });
  const property = fc.property(
    pastArbitrary,
    rssiArbitrary,
    intervalArbitrary,
    (past, rssi, intervalMs) => {
      const sampleCount = Math.floor(10_000 / intervalMs);
      const outputs = smoothSamples([...past, ...Array(2 * sampleCount).fill(rssi)], intervalMs);
      expect(new Set(outputs.slice(-sampleCount - 1))).toEqual(new Set([rssi]));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([100, 455, 1_000, 3_400, 5_000])(
  'a 1 dB step is exact within 10 s at %i ms',
  (intervalMs) => {
    const samples = [...Array(300).fill(-65), ...Array(Math.floor(10_000 / intervalMs)).fill(-66)];
    expect(smoothSamples(samples, intervalMs).at(-1)).toBe(-66);
  },
);

// Around 0.5 m (−53 dBm) and 3 m (−68.5 dBm), and the extremes.
const BOUNDARY_RSSIS = [-20, -52, -53, -54, -68, -69, -110];

test.each([100, 1_000])(
  'a step across a class boundary is exact within 10 s at %i ms',
  (intervalMs) => {
    for (const initialRssi of BOUNDARY_RSSIS) {
      for (const rssi of BOUNDARY_RSSIS) {
        const samples = [...Array(300).fill(initialRssi), ...Array(10_000 / intervalMs).fill(rssi)];
        expect(smoothSamples(samples, intervalMs).at(-1)).toBe(rssi);
      }
    }
  },
);

test('a noisy 12 dB move is followed within 5 s', () => {
  const outputs = smoothSamples(
    [...createNoisySamples(-60, 120), ...createNoisySamples(-72, 10)],
    500,
  );
  expect(outputs.at(-1)).toBeLessThan(-69.6);
});

test('a noisy beacon at rest on the 3 m boundary keeps its class', () => {
  const samples = createNoisySamples(-68.5, 1_200);
  expect(countClassChanges(samples)).toBeGreaterThan(400);
  expect(countClassChanges(smoothSamples(samples, 500).slice(60))).toBeLessThanOrEqual(2);
});
