import { expect, test } from 'vitest';

import { solveAppearAt } from '../../src/core/scenario/appearAt';

const SETUP = { calibratedPower: -59, actualDistanceM: 1, pathLossN: 2 };

test.each([
  { targetM: 10, actualDistanceM: 1, pathLossN: 2, expectedPower: -39 },
  { targetM: 0.2, actualDistanceM: 2, pathLossN: 2, expectedPower: -79 },
  { targetM: 5, actualDistanceM: 0.5, pathLossN: 3, expectedPower: -29 },
  { targetM: 3, actualDistanceM: 3, pathLossN: 4, expectedPower: -59 },
])('solves %o', ({ targetM, expectedPower, ...setup }) => {
  expect(solveAppearAt(targetM, { ...SETUP, ...setup })).toMatchObject({
    measuredPower: expectedPower,
    distanceM: targetM,
    isReachable: true,
  });
});

test('a target out of reach gives the nearest power and the reachable range', () => {
  expect(solveAppearAt(500, SETUP)).toEqual({
    measuredPower: -20,
    distanceM: 89.13,
    isReachable: false,
    minDistanceM: 0.01,
    maxDistanceM: 89.13,
  });
});
