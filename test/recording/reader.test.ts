import { hex } from '@scure/base';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { describeError } from '../../src/core/common/errors';
import { RecordingReader } from '../../src/core/recording/RecordingReader';
import { RECORDING_HEADER } from '../../src/core/recording/RecordingWriter';
import { PAYLOADS } from '../frames/payloads';
import { DOOR_SIGHTING } from '../scan/scanSupport';
import { LOBBY_UUID } from '../support/testPlatform';

const FIRST_ROW = `2024-01-31T09:30:00.250Z,${LOBBY_UUID},1,7,-59,-65,C0:11:22:33:44:55,${PAYLOADS.door}\n`;
const SECOND_ROW = `2024-01-31T09:30:01.000Z,${LOBBY_UUID},53784,0,,127,,\n`;
const RECORDING = RECORDING_HEADER + FIRST_ROW + SECOND_ROW;
const EXPECTED_ROWS = [
  {
    epochMs: Date.UTC(2024, 0, 31, 9, 30, 0, 250),
    sighting: { ...DOOR_SIGHTING, address: 'C0:11:22:33:44:55', data: hex.decode(PAYLOADS.door) },
  },
  {
    epochMs: Date.UTC(2024, 0, 31, 9, 30, 1),
    sighting: { ...DOOR_SIGHTING, major: 53_784, minor: 0, measuredPower: null, rssi: 127 },
  },
];

function transformCells(transform: (cells: string[]) => string[]) {
  return RECORDING.replace(/.+/g, (line) => transform(line.split(',')).join());
}

const VARIANTS = {
  'no changes': RECORDING,
  'a byte-order mark and CRLF': `\uFEFF${RECORDING.replaceAll('\n', '\r\n')}`,
  'CR line ends': RECORDING.replaceAll('\n', '\r'),
  'no final line end': RECORDING.trimEnd(),
  'semicolons and decimal commas': `sep=;\n${RECORDING.replaceAll(',', ';').replaceAll('.', ',')}`,
  tabs: RECORDING.replaceAll(',', '\t'),
  'quoted cells': `\uFEFF${transformCells((cells) => cells.map((cell) => `"${cell}"`))}`,
  'reordered columns': transformCells((cells) => cells.reverse()),
  'an added column of multi-line notes': transformCells((cells) => [...cells, '"a, ""b""\nc"']),
  'an inch mark in a note': transformCells((cells) => [...cells, '5" away']),
  'a title and empty rows': `Lobby walk,,\n\n${RECORDING},,,,,,,\n\n`,
  'a repeated header': RECORDING_HEADER + FIRST_ROW + RECORDING_HEADER + SECOND_ROW,
  'capital letters': RECORDING.toUpperCase(),
  'formatted numbers': RECORDING.replace('-59', '−59.00').replace('53784', '"53,784"'),
  'times without T and Z': RECORDING.replace(/T(\S{12})Z/g, ' $1'),
  'times in another zone': RECORDING.replace(/T09:30(\S{7})Z/g, 'T15:00$1+05:30'),
};

function readText(text: string, chunkLength = text.length) {
  const reader = new RecordingReader();
  const rows = [];
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    rows.push(...reader.readChunk(text.slice(offset, offset + chunkLength)));
  }
  return [...rows, ...reader.readEnd()];
}

function getRefusal(text: string, chunkLength?: number) {
  try {
    return readText(text, chunkLength);
  } catch (error) {
    return describeError(error);
  }
}

test.each(Object.entries(VARIANTS))('reads a recording with %s', (_name, text) => {
  expect(readText(text)).toEqual(EXPECTED_ROWS);
});

test('gives the same rows for any chunk length', () => {
  const textArbitrary = fc.constantFrom(...Object.values(VARIANTS));
  const property = fc.property(
    textArbitrary,
    fc.integer({ min: 1, max: 200 }),
    (text, chunkLength) => {
      expect(readText(text, chunkLength)).toEqual(EXPECTED_ROWS);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 500 });
});

test.each([
  ['no header row', ''],
  ['no header row', FIRST_ROW],
  ['not UTF-8', Buffer.from(RECORDING, 'utf16le').toString()],
  ['Row 1: the header lacks rssi', RECORDING.replace('rssi', 'level')],
  ['Row 1: the header has rssi twice', RECORDING.replace('address', 'rssi')],
  ['Row 2: time is “1/2/2024 9:30”', RECORDING.replace(/2024\S{20}/, '1/2/2024 9:30')],
  ['Row 2: time is “2024-01-31 09:30:00”', RECORDING.replace(/T(\S{8})\.250Z/, ' $1')],
  ['Row 2: time is “2024-01-31T09:30:00.3”', RECORDING.replace('.250Z', '.3')],
  ['Row 2: time is “2024-02-30', RECORDING.replace('01-31', '02-30')],
  ['Row 2: uuid is “1234”', RECORDING.replace(LOBBY_UUID, '1234')],
  ['🚪”, but must be 32 hex digits', RECORDING.replace(LOBBY_UUID, `a${'🚪'.repeat(60)}`)],
  ['Row 2: rssi is “-65.5”', RECORDING.replace('-65', '-65.5')],
  ['Row 2: rssi is empty', RECORDING.replace('-65', '')],
  ['Row 2: data is “2.01E+59”', RECORDING.replace(PAYLOADS.door, '2.01E+59')],
  ['Row 3: major is “65536”', RECORDING.replace('53784', '65536')],
  ['Row 3: major is “1.000”', RECORDING.replace('53784', '1.000')],
  ['Row 2: it has 9 cells', RECORDING.replace('-65', '-65,0')],
  ['Row 3: a quotation mark', RECORDING.replace('53784', '"53784')],
  ['Row 4: its time is earlier', `${RECORDING_HEADER}${SECOND_ROW}\n${FIRST_ROW}`],
])('refuses a file with "%s"', (expected, text) => {
  expect(getRefusal(text)).toContain(expected);
  expect(getRefusal(text, 7)).toContain(expected);
});

test('refuses an endless row before the end of the file', () => {
  const text = RECORDING_HEADER + 'x'.repeat(200_000);
  expect(() => new RecordingReader().readChunk(text)).toThrow('Not a valid recording');
});
