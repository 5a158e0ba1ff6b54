import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { formatCsv } from '../../src/core/recording/formatCsv';
import { MAX_RECORDED_PACKET_COUNT } from '../../src/core/recording/ScanRecorder';
import { createScanServices } from '../../src/core/scan/createScanServices';
import { PAYLOADS } from '../frames/payloads';
import { createRunningScan, deliverBeacon, OTHER_UUID } from '../scan/scanSupport';
import { LOBBY_UUID } from '../support/testPlatform';
import { createTestServices } from '../support/testServices';

beforeEach(() => void vi.useFakeTimers({ now: Date.UTC(2024, 0, 31, 9, 30) }));
afterEach(() => void vi.useRealTimers());

async function startRecording() {
  const fixture = await createRunningScan([LOBBY_UUID]);
  await fixture.scanRecorder.startRecording();
  async function shareRows() {
    fixture.scanRecorder.stopRecording();
    await fixture.scanRecorder.shareRecording();
    return fixture.files.sharedFiles[0].text.trimEnd().split('\n').slice(1);
  }
  return { ...fixture, shareRows };
}

describe('ScanRecorder', () => {
  test('shares a row for each packet of a target UUID', async () => {
    const { radio, shareRows, files } = await startRecording();
    await vi.advanceTimersByTimeAsync(250);
    deliverBeacon(radio, { address: 'C0:11:22:33:44:55' });
    deliverBeacon(radio, { uuid: OTHER_UUID });
    await shareRows();
    expect(files.sharedFiles[0]).toEqual({
      fileName: 'scan-2024-01-31T09-30-00Z.csv',
      text:
        'time,uuid,major,minor,measured_power,rssi,address,data\n' +
        `2024-01-31T09:30:00.250Z,${LOBBY_UUID},1,7,-59,-65,C0:11:22:33:44:55,${PAYLOADS.door}\n`,
    });
  });

  test('keeps the spacing of rows when the wall clock is set back', async () => {
    const { radio, shareRows } = await startRecording();
    deliverBeacon(radio);
    vi.setSystemTime(Date.now() - 3_600_000);
    await vi.advanceTimersByTimeAsync(100);
    deliverBeacon(radio);
    expect((await shareRows())[1]).toMatch(/^2024-01-31T09:30:00.100Z/);
  });

  test('finishes with the scan, and outlives the next one', async () => {
    const { radio, scanner, scanRecorder } = await startRecording();
    deliverBeacon(radio);
    await scanner.stopScan();
    await scanner.startScan();
    deliverBeacon(radio);
    await vi.advanceTimersByTimeAsync(1_000);
    expect([scanRecorder.phase, scanRecorder.packetCount]).toEqual(['finished', 1]);
  });

  test('continues across a change of targets', async () => {
    const { radio, scanner, shareRows } = await startRecording();
    deliverBeacon(radio);
    await scanner.changeTargets([]);
    deliverBeacon(radio, { uuid: OTHER_UUID });
    expect(await shareRows()).toHaveLength(2);
  });

  test('at its limit it says so and keeps what it has', async () => {
    const { radio, notices, shareRows } = await startRecording();
    const packet = { data: Buffer.from(PAYLOADS.door, 'hex'), rssi: -65, address: null };
    for (let index = 0; index <= MAX_RECORDED_PACKET_COUNT; index++)
      radio.scanListener?.onPacket(packet);
    expect(notices.items).toMatchObject([{ message: 'The recording is full' }]);
    expect((await shareRows()).length).toBe(MAX_RECORDED_PACKET_COUNT);
  });
});

describe('the stored recording', () => {
  async function relaunchApp(recordingStorage) {
    const core = await createTestServices({ recordingStorage });
    return { ...core, ...createScanServices(core) };
  }

  async function getPacketCountAfterRelaunch(recordingStorage) {
    const { scanRecorder } = await relaunchApp(recordingStorage);
    await scanRecorder.loadRecording();
    return scanRecorder.packetCount;
  }

  async function deliverAndFlush(radio) {
    deliverBeacon(radio);
    await vi.advanceTimersByTimeAsync(250);
  }

  test('is shared as the same file after a relaunch', async () => {
    const { radio, recordingStorage, shareRows, files } = await startRecording();
    await deliverAndFlush(radio);
    await shareRows();
    const app = await relaunchApp(recordingStorage);
    await app.scanRecorder.loadRecording();
    await app.scanRecorder.shareRecording();
    expect(app.files.sharedFiles).toEqual(files.sharedFiles);
  });

  test('survives a kill while recording', async () => {
    const { radio, recordingStorage } = await startRecording();
    await deliverAndFlush(radio);
    expect(await getPacketCountAfterRelaunch(recordingStorage)).toBe(1);
  });

  test('includes the packets just before the app entered the background', async () => {
    const { radio, lifecycle, recordingStorage } = await startRecording();
    deliverBeacon(radio);
    lifecycle.setForeground(false);
    expect(await getPacketCountAfterRelaunch(recordingStorage)).toBe(1);
  });

  test('is shared without an incomplete last row', async () => {
    const { radio, recordingStorage } = await startRecording();
    await deliverAndFlush(radio);
    await recordingStorage.appendText('2024-01-31T09:3');
    const { scanRecorder, files } = await relaunchApp(recordingStorage);
    await scanRecorder.loadRecording();
    await scanRecorder.shareRecording();
    expect(files.sharedFiles[0].text).toMatch(new RegExp(`${PAYLOADS.door}\n$`));
  });

  test('is not replaced by a start that precedes its loading', async () => {
    const { radio, recordingStorage } = await startRecording();
    await deliverAndFlush(radio);
    const { scanner, scanRecorder } = await relaunchApp(recordingStorage);
    await scanner.startScan();
    await scanRecorder.startRecording();
    expect([scanRecorder.phase, scanRecorder.packetCount]).toEqual(['finished', 1]);
  });

  test('stays discarded after a relaunch', async () => {
    const { radio, scanRecorder, recordingStorage } = await startRecording();
    deliverBeacon(radio);
    await scanRecorder.discardRecording();
    expect(await getPacketCountAfterRelaunch(recordingStorage)).toBe(0);
  });

  describe('after a failed write', () => {
    async function recordThreePacketsFailingSecond() {
      const fixture = await startRecording();
      for (const writeError of [null, new Error('disk full'), null]) {
        fixture.recordingStorage.writeError = writeError;
        await deliverAndFlush(fixture.radio);
      }
      return fixture;
    }

    test('shows the failure', async () => {
      const { notices } = await recordThreePacketsFailingSecond();
      expect(notices.items).toMatchObject([{ message: 'Could not save the recording' }]);
    });

    test('can still be shared in full', async () => {
      const { shareRows } = await recordThreePacketsFailingSecond();
      expect(await shareRows()).toHaveLength(3);
    });

    test('has no gap after a relaunch', async () => {
      const { recordingStorage } = await recordThreePacketsFailingSecond();
      expect(await getPacketCountAfterRelaunch(recordingStorage)).toBe(1);
    });
  });
});

describe('formatCsv', () => {
  test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =A1', '\tx', '=A1\nB', '007', '1/7', '1e5'])(
    'marks %j as text',
    (text) => {
      expect(formatCsv([[text]])).toBe(`"'${text}"\n`);
    },
  );

  test('leaves numbers and ordinary text unmarked', () => {
    expect(formatCsv([[-59, -65.5, null, false, 'a,b', OTHER_UUID]])).toBe(
      `-59,-65.5,,false,"a,b",${OTHER_UUID}\n`,
    );
  });
});
