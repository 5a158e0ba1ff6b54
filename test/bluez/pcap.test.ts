import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { RECORDING_HEADER } from '../../src/core/recording/RecordingWriter';
import { runCliToEnd } from '../desktop/support/startCli';
import { PAYLOADS } from '../frames/payloads';
import { LOBBY_UUID } from '../support/testPlatform';

/** Android joins the advertisement and the scan response, and pads them to 62 bytes. */
const ANDROID_PAYLOAD = `${PAYLOADS.door}0509446f6f72`.padEnd(124, '0');
const ROWS = [
  `2024-01-01T00:00:00.250Z,${LOBBY_UUID},1,1,-69,-48,C0:11:22:33:44:55,${PAYLOADS.withBatteryByte}`,
  `2024-01-01T00:00:01.000Z,${LOBBY_UUID},1,7,-59,-101,,`,
  `2024-01-01T00:00:01.999Z,${LOBBY_UUID},1,7,-59,-65,01:02:03:04:05:06,${ANDROID_PAYLOAD}`,
];

let directory: string;

function runTshark(...args: string[]) {
  const options = { cwd: directory, encoding: 'utf8', stdio: 'pipe' } as const;
  return execFileSync('tshark', ['-n', '-r', 'scan.pcap', ...args], options).trim();
}

function readField(field: string) {
  return runTshark('-T', 'fields', '-e', field).split('\n');
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'beacon-pcap-'));
  const stdin = RECORDING_HEADER + ROWS.join('\n');
  const { exitCode } = await runCliToEnd(['convert', '-', join(directory, 'scan.pcap')], { stdin });
  expect(exitCode).toBe(0);
});
afterAll(() => rm(directory, { recursive: true }));

test('tshark finds the recorded bytes', () => {
  const packets = JSON.parse(runTshark('-T', 'json', '-x'));
  const payloads = packets.map(
    ({ _source }) => _source.layers.btle['btcommon.eir_ad.advertising_data_raw'][0],
  );
  expect(payloads).toEqual([PAYLOADS.withBatteryByte, PAYLOADS.door, ANDROID_PAYLOAD]);
});

test('tshark finds the recorded RSSI', () => {
  expect(readField('btle_rf.signal_dbm')).toEqual(['-48', '-101', '-65']);
});

test('tshark finds the recorded times', () => {
  expect(readField('frame.time_epoch').map(Number)).toEqual([
    1704067200.25, 1704067201, 1704067201.999,
  ]);
});

test('tshark finds the recorded addresses', () => {
  expect(readField('btle.advertising_address')).toEqual([
    'c0:11:22:33:44:55',
    '00:00:00:00:00:00',
    '01:02:03:04:05:06',
  ]);
});

test('tshark flags no packet', () => {
  expect(runTshark('-Y', '_ws.malformed || _ws.expert.severity >= "Warning"')).toBe('');
});
