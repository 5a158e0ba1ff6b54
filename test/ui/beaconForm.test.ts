import { expect, test } from 'vitest';

import { formatPair } from '../../src/core/beacon/identity';
import { formatInOtherBase, suggestNewBeacon } from '../../src/features/beacons/beaconForm';

test.each([
  { pairs: [], expected: '1/1' },
  { pairs: ['0/0'], expected: '0/1' },
  { pairs: ['1/7', '3/2'], expected: '3/3' },
  { pairs: ['1/3', '2/1', '2/2', '2/65535'], expected: '2/3' },
])('the pair suggested after $pairs is $expected', ({ pairs, expected }) => {
  const beacons = pairs
    .map((pair) => pair.split('/').map(Number))
    .map(([major, minor]) => ({ major, minor }));

  expect(formatPair(suggestNewBeacon(beacons))).toBe(expected);
});

test.each([
  ['0', '0x0000'],
  ['53784', '0xD218'],
  ['0xd218', '53784'],
  ['', undefined],
  ['65536', undefined],
])('%j in the other base is %j', (text, expected) => {
  expect(formatInOtherBase(text)).toBe(expected);
});
