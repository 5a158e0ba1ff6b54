import { readFileSync } from 'node:fs';

import { hex } from '@scure/base';
import { expect, it } from 'vitest';

import { RecordingReader } from '../../src/core/recording/RecordingReader';
import { parseExportFile } from '../../src/core/transfer/exportFile';
import { DOOR_BEACON, LOBBY_GROUP } from '../support/testPlatform';
import { CAFE_BEACONS, CAFE_GROUP, START_MS, ZERO_UUID } from './deviceSampleV1';

const PAYLOAD_WITHOUT_POWER = `0201061aff4c000215${'00'.repeat(16)}0000ffff`;

function createRecordedRow(offsetMs: number, fields) {
  const sighting = { uuid: ZERO_UUID, major: 0, minor: 65_535, systemEstimate: null, ...fields };
  return { epochMs: START_MS + offsetMs, sighting };
}

it('opens a version 1 export', () => {
  const text = readFileSync('test/fixtures/stored/export-v1.json', 'utf8');
  expect(parseExportFile(text)).toEqual([
    { ...LOBBY_GROUP, beacons: [DOOR_BEACON] },
    { ...CAFE_GROUP, beacons: CAFE_BEACONS },
  ]);
});

it('opens a version 1 recording', () => {
  const text = readFileSync('test/fixtures/stored/recording-v1.csv', 'utf8');
  const reader = new RecordingReader();
  expect([...reader.readChunk(text), ...reader.readEnd()]).toEqual([
    createRecordedRow(4_000, {
      measuredPower: -100,
      rssi: -94,
      address: 'C0:FF:EE:00:00:01',
      data: hex.decode(`${PAYLOAD_WITHOUT_POWER}9c`),
    }),
    createRecordedRow(4_125, {
      measuredPower: 0,
      rssi: -72,
      address: null,
      data: hex.decode(`${PAYLOAD_WITHOUT_POWER}00`),
    }),
    createRecordedRow(5_000, { measuredPower: null, rssi: -65, address: null, data: null }),
  ]);
});
