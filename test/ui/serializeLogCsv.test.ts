import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { serializeLogCsv } from '../../src/features/log/serializeLogCsv';
import { LOBBY_UUID } from '../support/testPlatform';

const EVENT = { at: 1_500, type: 'beacon_found', uuid: LOBBY_UUID, major: 0, minor: null };

function parseRow(message) {
  return Papa.parse(serializeLogCsv([{ ...EVENT, message }]), { header: true }).data[0];
}

test('a row keeps quotes and line breaks, and tells 0 from no value', () => {
  expect(parseRow('Found "入口",\nagain')).toEqual({
    time: '1970-01-01T00:00:01.500Z',
    type: 'beacon_found',
    uuid: LOBBY_UUID,
    major: '0',
    minor: '',
    message: 'Found "入口",\nagain',
  });
});

test.each(['=1+1', '@SUM(A1)', '1/7'])('the message %s stays text in a spreadsheet', (message) => {
  expect(parseRow(message).message).toBe(`'${message}`);
});
