import { expect, test } from 'vitest';

import { classifyDistance, estimateDistance } from '../../src/core/beacon/distance';
import { applyTemplate, SCENARIO_TEMPLATES } from '../../src/core/scenario/templates';
import { DOOR_BEACON, LOBBY_GROUP } from '../support/testPlatform';
import { DOOR, TILL } from './support';

function createScenario(title, beacons = [DOOR_BEACON, TILL]) {
  const template = SCENARIO_TEMPLATES.find((candidate) => candidate.title === title);
  return applyTemplate(template, { ...LOBBY_GROUP, beacons }, 2);
}

test('"Visit each beacon" has a step for each beacon', () => {
  expect(createScenario('Visit each beacon').steps.map(({ beacon }) => beacon)).toEqual([
    DOOR,
    TILL,
  ]);
});

test('"Enter and exit" ends with 90 s of silence', () => {
  expect(createScenario('Enter and exit').steps).toEqual([
    { seconds: 30, beacon: DOOR },
    { seconds: 90 },
  ]);
});

test.each([-53, -59, -65])(
  '"Approach and leave" reads Far, Immediate, Far at an RSSI of %i',
  (rssi) => {
    const [approach, , departure] = createScenario('Approach and leave').steps;
    const powers = [approach.beacon.measuredPower, approach.rampTo, departure.rampTo];
    const proximities = powers.map((power) => classifyDistance(estimateDistance(power, rssi, 2)));
    expect(proximities).toEqual(['far', 'immediate', 'far']);
  },
);

test('a step keeps no reference to the saved beacon', () => {
  const savedBeacon = { ...DOOR_BEACON, id: 'beacon', groupId: 'group' };
  expect(createScenario('Enter and exit', [savedBeacon]).steps[0].beacon).toEqual(DOOR);
});

test('an empty group is refused', () => {
  expect(() => createScenario('Enter and exit', [])).toThrow('This group has no beacons');
});
