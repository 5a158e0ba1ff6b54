import { expect, it } from 'vitest';

import { classifyDistance, estimateDistance } from '../../src/core/beacon/distance';

it.each([
  { measuredPower: -59, rssi: -59, pathLossN: 2, expectedDistanceM: 1 },
  { measuredPower: -59, rssi: -79, pathLossN: 2, expectedDistanceM: 10 },
  { measuredPower: -59, rssi: -79, pathLossN: 4, expectedDistanceM: 3.16 },
  { measuredPower: -70, rssi: -65, pathLossN: 2, expectedDistanceM: 0.56 },
  { measuredPower: -59, rssi: 0, pathLossN: 2, expectedDistanceM: null },
  { measuredPower: -59, rssi: 127, pathLossN: 2, expectedDistanceM: null },
  { measuredPower: -3, rssi: -72, pathLossN: 2, expectedDistanceM: null },
])(
  'estimates $expectedDistanceM m from power $measuredPower, RSSI $rssi and exponent $pathLossN',
  ({ measuredPower, rssi, pathLossN, expectedDistanceM }) => {
    expect(estimateDistance(measuredPower, rssi, pathLossN)).toBe(expectedDistanceM);
  },
);

it.each([
  [0.49, 'immediate'],
  [0.5, 'near'],
  [2.99, 'near'],
  [3, 'far'],
  [null, 'unknown'],
])('classifies %s m as %s', (distanceM, expectedProximity) => {
  expect(classifyDistance(distanceM)).toBe(expectedProximity);
});
