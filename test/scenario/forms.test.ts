import { expect, test } from 'vitest';

import { createStepFormSchema, formatBeaconValues } from '../../src/core/scenario/forms';
import { DOOR } from './support';

const VALUES = {
  ...formatBeaconValues(DOOR),
  kind: 'beacon',
  powerMode: 'ramp',
  rampTo: '−70',
  seconds: '5',
  stepNumber: '1',
};

function parseStep(change) {
  return createStepFormSchema(1).safeParse({ ...VALUES, ...change }).data?.step;
}

test('a ramp keeps its beacon and its end value', () => {
  expect(parseStep({})).toEqual({ seconds: 5, beacon: DOOR, rampTo: -70 });
});

test('hidden fields are neither validated nor saved', () => {
  expect(parseStep({ kind: 'silence', major: 'x' })).toEqual({ seconds: 5 });
});

test.each([
  [' 1.5 ', 1.5],
  ['1,5', 1.5],
  ['3,600', undefined],
  ['1e3', undefined],
  ['', undefined],
])('the duration "%s" reads as %s', (seconds, expectedSeconds) => {
  expect(parseStep({ seconds })?.seconds).toBe(expectedSeconds);
});
