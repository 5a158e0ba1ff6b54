import { readFileSync } from 'node:fs';

import { hex } from '@scure/base';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { annotateAdvertisement } from '../../src/core/frames/annotateAdvertisement';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import { parseHexText } from '../../src/core/frames/parseHexText';
import { formatLink, parseLink } from '../../src/core/links/automationLink';
import { RecordingReader } from '../../src/core/recording/RecordingReader';
import { parseScenarioFile, serializeScenarioFile } from '../../src/core/scenario/scenarioFile';
import { parseExportFile, serializeExportFile } from '../../src/core/transfer/exportFile';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';

const INPUT_COUNT = Number(process.env.FUZZ_INPUT_COUNT ?? 10_000);

const IBEACON_HEX = '0201061aff4c000215e2c56db5dffb48d2b060d0f5a71096e000010007c5';
const FRAME_SAMPLES = [
  IBEACON_HEX,
  '1bff1801beace2c56db5dffb48d2b060d0f5a71096e000010007c500',
  '0303aafe1716aafe00ee0102030405060708090a0b0c0d0e0f100000',
  '0303aafe0e16aafe10ee036578616d706c6507',
  '0303aafe1116aafe20000b5415800000006400000fa0',
  '0303aafe0d16aafe30ee0102030405060708',
];

const textTokenArbitrary = fc.oneof(
  fc.constantFrom(
    ...'"\',;:{}[]&=%?#\\/.-+ \t\r\n\0\uFEFF\u00A0“−',
    '\uD83D',
    'null',
    'true',
    '__proto__',
    '1e999',
  ),
  fc.integer({ min: -200, max: 70_000 }).map(String),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const hexTokenArbitrary = fc.uint8Array({ maxLength: 4 }).map(hex.encode);

/** Generates a valid sample with up to three ranges replaced, and sometimes unrelated text. */
function mutateSamples(samples: readonly string[], tokenArbitrary: fc.Arbitrary<string>) {
  const editArbitrary = fc.tuple(fc.noBias(fc.nat()), fc.nat(6), tokenArbitrary);
  const mutatedArbitrary = fc
    .tuple(fc.constantFrom(...samples), fc.array(editArbitrary, { minLength: 1, maxLength: 3 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [position, removedCount, token]) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + token + text.slice(index + removedCount);
      }, sample),
    );
  const unrelatedArbitrary = fc.string({ unit: textTokenArbitrary });
  return fc.oneof({ arbitrary: mutatedArbitrary, weight: 9 }, unrelatedArbitrary);
}

function expectRoundTrip(parse, serialize, text: string) {
  const result = parse(text);
  // A refusal of the parser's own output must fail the test, not count as a clear refusal.
  expect(() => parse(serialize(result))).not.toThrow();
  expect(serialize(parse(serialize(result)))).toBe(serialize(result));
}

it.each([
  {
    name: 'frame',
    inputs: mutateSamples(FRAME_SAMPLES, hexTokenArbitrary),
    parseInput(text) {
      const bytes = parseHexText(text);
      annotateAdvertisement(bytes);
      expect(Object.values(decodeAdvertisement(bytes)).join()).not.toMatch(/NaN|undefined/);
    },
  },
  {
    name: 'export',
    inputs: mutateSamples(
      [serializeExportFile([{ ...LOBBY_GROUP, beacons: [DOOR_BEACON] }])],
      textTokenArbitrary,
    ),
    parseInput: (text) => expectRoundTrip(parseExportFile, serializeExportFile, text),
  },
  {
    name: 'scenario',
    inputs: mutateSamples(
      [readFileSync('examples/walk-in-and-leave.json', 'utf8')],
      textTokenArbitrary,
    ),
    parseInput: (text) => expectRoundTrip(parseScenarioFile, serializeScenarioFile, text),
  },
  {
    name: 'recording',
    inputs: mutateSamples(
      [
        'time,uuid,major,minor,measured_power,rssi,address,data\n' +
          `2027-01-01T09:00:00.000Z,${LOBBY_UUID},1,7,-59,-65,AA:01:00:00:00:01,${IBEACON_HEX}\n` +
          `2027-01-01T09:00:00.100Z,${LOBBY_UUID},1,8,-59,-71,,\n`,
      ],
      textTokenArbitrary,
    ),
    parseInput(text) {
      const reader = new RecordingReader();
      for (const { epochMs, sighting } of [...reader.readChunk(text), ...reader.readEnd()]) {
        expect([epochMs, sighting.rssi].every(Number.isFinite)).toBe(true);
      }
    },
  },
  {
    name: 'link',
    inputs: mutateSamples(
      [
        `blebeacon://broadcast/start?uuid=${LOBBY_UUID}&major=1&minor=7&power=-59&label=Front%20door`,
        `blebeacon://scan/start?uuid=${LOBBY_UUID}`,
        'blebeacon://scenario/start?name=Walk%20in%20and%20leave',
      ],
      textTokenArbitrary,
    ),
    parseInput: (text) => expectRoundTrip(parseLink, formatLink, text),
  },
])('the $name parser gives a result or a UserError for any input', ({ inputs, parseInput }) => {
  const outcomes = new Set<string>();
  fc.assert(
    fc.property(inputs, (text) => {
      try {
        parseInput(text);
        outcomes.add('accepted');
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        outcomes.add('refused');
      }
    }),
    { seed: 11, numRuns: INPUT_COUNT },
  );
  expect(outcomes).toEqual(new Set(['accepted', 'refused']));
});
