import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { RECORDING_HEADER } from '../../src/core/recording/RecordingWriter';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { FakeRadio } from '../support/FakeRadio';
import { DOOR_IBEACON } from '../support/testPlatform';
import { LOBBY_ELEMENT_PREFIX } from './support/doorBeacon';
import { runCliToEnd, startCli } from './support/startCli';

const OTHER_UUID = '00000000-0000-0000-0000-000000000001';
const ADDRESS = 'AA:BB:CC:DD:EE:FF';
const START_TIME = '2026-01-02T03:04:05.000Z';
const EXISTING_TEXT = 'an earlier recording';
const CLEAR_SCREEN_DOWN = '\u001B[0J';

beforeEach(() => vi.useFakeTimers({ now: new Date(START_TIME) }));
afterEach(() => vi.useRealTimers());

async function startScan(args: string[] = [], options = {}) {
  const cli = startCli(['scan', ...args], options);
  await cli.firstMessage;
  return {
    ...cli,
    receiveBeacon(fields = {}, rssi = -65) {
      const data = encodeAdvertisement({ ...DOOR_IBEACON, ...fields });
      cli.radio.scanListener.onPacket({ data, rssi, address: ADDRESS });
    },
    getScreenLines: () => cli.output.stdout.split(CLEAR_SCREEN_DOWN).at(-1).trimEnd().split('\n'),
    stop() {
      cli.requestStop();
      return cli.result;
    },
  };
}

function createRecordingPath() {
  return join(createTemporaryDirectory(), 'scan.csv');
}

function createExistingRecording() {
  const path = createRecordingPath();
  writeFileSync(path, EXISTING_TEXT);
  return path;
}

describe('beacon scan', () => {
  it('prints one plain table at the end when the output is not a terminal', async () => {
    const scan = await startScan(['--seconds', '2']);
    scan.receiveBeacon();
    await vi.advanceTimersByTimeAsync(2_000);
    expect((await scan.result).stdout.split('\n')).toEqual([
      'UUID                                 MAJOR MINOR  RSSI   METERS PROXIMITY  SEEN',
      'E2C56DB5-DFFB-48D2-B060-D0F5A71096E0     1     7   -65     2.00 near         2s',
      '1 beacon',
      '',
    ]);
  });

  it('marks a silent beacon as stale in the live table', async () => {
    const scan = await startScan([], { isTTY: true });
    scan.receiveBeacon();
    await vi.advanceTimersByTimeAsync(9_750);
    expect(scan.getScreenLines()[1]).toContain('near');
    await vi.advanceTimersByTimeAsync(250);
    expect(scan.getScreenLines()[1]).toContain('stale');
  });

  it('fits the live table to the terminal', async () => {
    const scan = await startScan([], { isTTY: true });
    for (let minor = 0; minor < 100; minor++) scan.receiveBeacon({ minor });
    await vi.advanceTimersByTimeAsync(250);
    expect(scan.getScreenLines()).toHaveLength(23);
    expect(scan.getScreenLines().at(-1)).toBe('100 beacons, 21 shown');
  });

  it('prints a JSON line for each sighting of the chosen UUID', async () => {
    const scan = await startScan(['--json', '--uuid', DOOR_IBEACON.uuid.toLowerCase()]);
    scan.receiveBeacon({ uuid: OTHER_UUID });
    scan.receiveBeacon();
    expect(JSON.parse((await scan.stop()).stdout)).toEqual({
      time: START_TIME,
      ...DOOR_IBEACON,
      rssi: -65,
      smoothedRssi: -65,
      distanceM: 2,
      proximity: 'near',
      address: ADDRESS,
    });
  });

  it('fails when Bluetooth goes off', async () => {
    const scan = await startScan();
    scan.radio.setStatus({ bluetooth: 'off', detail: 'Turn it on.' });
    expect(await scan.result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Bluetooth is off: Turn it on.\n'),
    });
  });
});

describe('beacon scan --expect', () => {
  it('exits with 0 as soon as it hears the beacon', async () => {
    const scan = await startScan(['--expect', '1/7']);
    scan.receiveBeacon();
    expect((await scan.result).exitCode).toBe(0);
  });

  it.each([
    ['another minor', { minor: 8 }, -65],
    ['another UUID', { uuid: OTHER_UUID }, -65],
    ['a report without a signal', {}, 127],
  ])('exits with 1 after 30 s when it hears only %s', async (_name, fields, rssi) => {
    const scan = await startScan(['--uuid', DOOR_IBEACON.uuid, '--expect', '1/7']);
    scan.receiveBeacon(fields, rssi);
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await scan.result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('1/7 was not heard'),
    });
  });

  it('exits with 1 when it is stopped first', async () => {
    const scan = await startScan(['--expect', '1/7']);
    expect((await scan.stop()).exitCode).toBe(1);
  });

  it.each(['7', '1/', '1/7/9', '1/65536', 'a/b'])('refuses "%s" as wrong usage', async (pair) => {
    expect((await runCliToEnd(['scan', '--expect', pair])).exitCode).toBe(2);
  });
});

describe('beacon scan --record', () => {
  it('keeps the last sighting when the scan fails', async () => {
    const path = createRecordingPath();
    const scan = await startScan(['--record', path]);
    scan.receiveBeacon();
    scan.radio.setStatus({ bluetooth: 'off' });
    await scan.result;
    expect(readFileSync(path, 'utf8').trim().split(/\r?\n/)).toEqual([
      'time,uuid,major,minor,measured_power,rssi,address,data',
      `${START_TIME},${DOOR_IBEACON.uuid},1,7,-59,-65,${ADDRESS},020106${LOBBY_ELEMENT_PREFIX}00010007c5`,
    ]);
  });

  it('replaces an existing file', async () => {
    const path = createExistingRecording();
    const scan = await startScan(['--record', path]);
    for (const minor of [7, 8]) {
      scan.receiveBeacon({ minor });
      await vi.advanceTimersByTimeAsync(1_000);
    }
    await scan.stop();
    const lines = readFileSync(path, 'utf8').trim().split('\n');
    expect(lines.map((line) => line.split(',')[3])).toEqual(['minor', '7', '8']);
  });

  it('writes only the header after a successful scan without sightings', async () => {
    const path = createExistingRecording();
    await (await startScan(['--record', path])).stop();
    expect(readFileSync(path, 'utf8')).toBe(RECORDING_HEADER);
  });

  it('keeps an existing file when the scan does not start', async () => {
    const path = createExistingRecording();
    const radio = new FakeRadio();
    vi.spyOn(radio, 'startScan').mockRejectedValue(new Error('The adapter is busy'));
    await runCliToEnd(['scan', '--record', path], { radio });
    expect(readFileSync(path, 'utf8')).toBe(EXISTING_TEXT);
  });

  it('keeps an existing file when the scan fails before its first sighting', async () => {
    const path = createExistingRecording();
    const scan = await startScan(['--record', path]);
    await vi.advanceTimersByTimeAsync(1_000);
    scan.radio.setStatus({ bluetooth: 'off' });
    await scan.result;
    expect(readFileSync(path, 'utf8')).toBe(EXISTING_TEXT);
  });

  it('fails before scanning when the file cannot be written', async () => {
    const path = join(createRecordingPath(), 'missing/scan.csv');
    expect(await runCliToEnd(['scan', '--record', path])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Could not write the recording: .*\n$/),
    });
  });
});
