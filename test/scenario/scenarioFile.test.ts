import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { parseScenarioFile, serializeScenarioFile } from '../../src/core/scenario/scenarioFile';
import { createFileText, DOOR, WALK } from './support';

/** Returns null if the text is accepted. Any error but a `UserError` fails the test. */
function getRejectionDetail(text) {
  try {
    parseScenarioFile(text);
    return null;
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return error.detail;
  }
}

test('opens a version 1 file', () => {
  const text = readFileSync('test/fixtures/stored/scenario-v1.json', 'utf8');
  const proximityUuid = '00000000-0000-0000-0000-000000000000';
  expect(parseScenarioFile(text)).toEqual({
    name: 'Café 入口',
    repeat: 3,
    steps: [
      { seconds: 60, beacon: { ...DOOR, measuredPower: -45 }, rampTo: -70 },
      {
        seconds: 1.5,
        beacon: { label: 'Kasse 🛒', proximityUuid, major: 0, minor: 65535, measuredPower: -100 },
      },
      { seconds: 86_400 },
    ],
  });
});

test.each(readdirSync('examples'))('the example %s is valid and normalized', (fileName) => {
  const text = readFileSync(`examples/${fileName}`, 'utf8');
  expect(JSON.parse(serializeScenarioFile(parseScenarioFile(text)))).toEqual(JSON.parse(text));
});

test('repeat defaults to 1', () => {
  expect(parseScenarioFile(createFileText({ steps: WALK.steps })).repeat).toBe(1);
});

test('null fields and annotations make no difference', () => {
  const steps = [{ seconds: 5, beacon: null, rampTo: null, comment: 'Wait for the exit' }];
  expect(parseScenarioFile(createFileText({ author: 'QA', steps })).steps).toEqual([
    { seconds: 5 },
  ]);
});

test.each([
  [{ seconds: 0.5 }, 'Step 2, seconds is 0.5.'],
  [{ seconds: 86_401 }, 'Step 2, seconds is 86401.'],
  [{ seconds: '5' }, 'Step 2, seconds is "5".'],
  [{ beacon: DOOR }, 'Step 2, seconds is missing.'],
  [{ seconds: 5, beacon: { ...DOOR, major: 65_536 } }, 'Step 2, beacon.major is 65536.'],
  [
    { seconds: 5, beacon: { ...DOOR, proximityUuid: '1234' } },
    'Step 2, beacon.proximityUuid is "1234".',
  ],
  [{ seconds: 5, beacon: DOOR, rampTo: 0 }, 'Step 2, rampTo is 0.'],
  [{ seconds: 5, rampTo: -70 }, 'Step 2 has "rampTo" but no "beacon".'],
  [{ seconds: 5, beacon: { ...DOOR, rampTo: -70 } }, 'Step 2, beacon.rampTo is -70. Put it beside'],
  [{ seconds: 5, becon: DOOR }, 'Step 2 has the unknown field "becon".'],
  [{ seconds: 5, ...DOOR }, 'Step 2 has the unknown field "label".'],
  [{ seconds: 5, beacon: DOOR, ramp_to: -70 }, 'Step 2 has the unknown field "ramp_to".'],
  [{ seconds: 5, [`a${'🚪'.repeat(60)}`]: 1 }, '🚪…". A step takes'],
  [null, 'Step 2 is null.'],
])('the step %j is refused by position and field', (step, expectedDetail) => {
  expect(getRejectionDetail(createFileText({ steps: [{ seconds: 1 }, step] }))).toContain(
    expectedDetail,
  );
});

test.each([
  [{ repeat: 0 }, 'repeat is 0.'],
  [{ repeat: 'always' }, 'repeat is "always".'],
  [{ repeats: 3 }, 'unknown field "repeats"'],
  [{ loop: true }, 'unknown field "loop"'],
  [{ steps: [] }, 'It has no steps.'],
  [{ version: 2 }, 'newer version'],
])('a file with %j is refused', (content, expectedDetail) => {
  expect(getRejectionDetail(createFileText({ steps: WALK.steps, ...content }))).toContain(
    expectedDetail,
  );
});

test.each([
  [1000, null],
  [1001, 'It has 1,001 steps, and the limit is 1,000.'],
])('%i steps give the rejection %j', (stepCount, expectedDetail) => {
  const steps = Array(stepCount).fill({ seconds: 1 });
  expect(getRejectionDetail(createFileText({ steps }))).toBe(expectedDetail);
});

test('any scenario survives export and import', () => {
  const name = fc.string({ unit: 'grapheme-composite', maxLength: 8 }).map((text) => `<${text}>`);
  const power = fc.integer({ min: -100, max: -20 });
  const seconds = fc.double({ min: 1, max: 86_400, noNaN: true });
  const beacon = fc.record({
    label: name,
    proximityUuid: fc.uuid().map((uuid) => uuid.toUpperCase()),
    major: fc.nat(65_535),
    minor: fc.nat(65_535),
    measuredPower: power,
  });
  const step = fc.oneof(
    fc.record({ seconds }),
    fc.record({ seconds, beacon }),
    fc.record({ seconds, beacon, rampTo: power }),
  );
  const repeat = fc.oneof(fc.constant('forever'), fc.integer({ min: 1, max: 100_000 }));
  fc.assert(
    fc.property(
      fc.record({ name, repeat, steps: fc.array(step, { minLength: 1 }) }),
      (scenario) => {
        expect(parseScenarioFile(serializeScenarioFile(scenario))).toEqual(scenario);
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

test('any value in any step field is accepted or refused with its step', () => {
  const key = fc.constantFrom('seconds', 'beacon', 'rampTo', 'constructor');
  fc.assert(
    fc.property(key, fc.jsonValue(), (field, value) => {
      const steps = [{ ...WALK.steps[0], [field]: value }];
      const detail = getRejectionDetail(createFileText({ steps }));
      return detail === null || detail.startsWith('Step 1');
    }),
    { seed: 7, numRuns: 1000 },
  );
});
