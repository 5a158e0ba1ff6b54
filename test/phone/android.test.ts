import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { Broadcaster } from '../../src/core/broadcast/Broadcaster';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import { RadioAccess } from '../../src/core/radio/RadioAccess';
import { systemClock as clock } from '../../src/platform/systemClock';
import { DOOR_IBEACON } from '../support/testPlatform';
import { createAndroidPhone } from './support/createAndroidPhone';
import { createNativeError, UNDETERMINED_PERMISSIONS } from './support/ScriptedModule';
import { startScan } from './support/startScan';

const DOOR_RECORD = '1aff4c000215e2c56db5dffb48d2b060d0f5a71096e000010007c5';

let phone: ReturnType<typeof createAndroidPhone>;

beforeEach(() => {
  vi.useFakeTimers();
  phone = createAndroidPhone();
});
afterEach(() => void vi.useRealTimers());

function enterBackground() {
  phone.nativeModule.advertisement = null;
  phone.nativeModule.emit('onForegroundChange', { isForeground: false });
  return vi.advanceTimersByTimeAsync(0);
}

describe('scanning', () => {
  function isReceiving({ onPacket }) {
    onPacket.mockClear();
    phone.bleManager.receiveRecord(DOOR_RECORD);
    return onPacket.mock.calls.length === 1;
  }

  async function startAndStopScans(count: number) {
    for (let index = 0; index < count; index++) {
      await startScan(phone.radio);
      await phone.radio.stopScan();
      await vi.advanceTimersByTimeAsync(1000);
    }
  }

  it('leaves react-native-ble-plx unused until Bluetooth is permitted', async () => {
    phone.nativeModule.permissions = UNDETERMINED_PERMISSIONS;
    await phone.radio.getStatus();
    await phone.radio.stopScan();
    expect(phone.bleManager.stateListener).toBeNull();
  });

  it('scans without a filter in low-latency mode', async () => {
    await startScan(phone.radio);
    expect(phone.bleManager.scan).toMatchObject({ serviceUuids: null, options: { scanMode: 2 } });
  });

  it('delivers an iBeacon that a second manufacturer element follows', async () => {
    const { onPacket } = await startScan(phone.radio);
    phone.bleManager.receiveRecord(`${DOOR_RECORD}05ff59000102`.padEnd(124, '0'));
    expect(decodeAdvertisement(onPacket.mock.lastCall[0].data)).toMatchObject(DOOR_IBEACON);
  });

  it('receives at once on the seventh start in 30 s', async () => {
    await startAndStopScans(6);
    expect(isReceiving(await startScan(phone.radio))).toBe(true);
  });

  it('leaves two starts in 30 s for the background scan', async () => {
    await startAndStopScans(20);
    expect(phone.bleManager.startTimesMs).toHaveLength(3);
  });

  it('receives throughout an 11-minute scan', async () => {
    const listener = await startScan(phone.radio);
    for (let minute = 1; minute <= 11; minute++) {
      await vi.advanceTimersByTimeAsync(60_000);
      expect(isReceiving(listener), `minute ${minute}`).toBe(true);
    }
  });

  it('stops an unused system scan once a start is available', async () => {
    await startAndStopScans(6);
    await vi.advanceTimersByTimeAsync(31_000);
    expect(phone.bleManager.scan).toBeNull();
  });

  it('stops an unused system scan on entering the background', async () => {
    await startAndStopScans(6);
    await enterBackground();
    expect(phone.bleManager.scan).toBeNull();
  });

  it('delays a start beyond the limit when a power cycle ended the system scan', async () => {
    await startAndStopScans(6);
    phone.setPowered(false);
    phone.setPowered(true);
    const listener = await startScan(phone.radio);
    expect(isReceiving(listener)).toBe(false);
    await vi.advanceTimersByTimeAsync(31_000);
    expect(isReceiving(listener)).toBe(true);
  });

  it('starts a new system scan after a failure', async () => {
    await startScan(phone.radio);
    phone.failScan('Internal error');
    expect(isReceiving(await startScan(phone.radio))).toBe(true);
  });
});

describe('broadcasting', () => {
  const broadcast = { source: { kind: 'direct', id: 'door' }, label: 'Door', beacon: DOOR_IBEACON };
  let broadcaster: Broadcaster;
  let logEvents: { type: string; message: string }[];

  beforeEach(async () => {
    logEvents = [];
    const { radio, lifecycle } = phone;
    const log = { addEvent: (event) => logEvents.push(event) };
    const access = await RadioAccess.create({ radio, lifecycle, log });
    broadcaster = new Broadcaster({ radio, access, lifecycle, clock, log });
  });

  it.each([
    ['ERR_DATA_TOO_LARGE', 'size of an iBeacon packet'],
    ['ERR_TOO_MANY_ADVERTISERS', 'all broadcast slots'],
    ['ERR_ALREADY_STARTED', 'earlier broadcast'],
    ['ERR_INTERNAL_ERROR', 'internal error'],
    ['ERR_FEATURE_UNSUPPORTED', 'cannot broadcast'],
    ['ERR_UNEXPECTED', 'native message of ERR_UNEXPECTED'],
  ])('is not live after %s, and logs the reason', async (code, expectedText) => {
    phone.nativeModule.confirmAdvertising = () => Promise.reject(createNativeError(code));
    await expect(broadcaster.start(broadcast)).rejects.toThrow('Could not broadcast');
    expect(broadcaster.live).toBeNull();
    expect(logEvents).toEqual([{ type: 'error', message: expect.stringContaining(expectedText) }]);
  });

  it('is not live after the system drops the advertisement, and logs the reason', async () => {
    await broadcaster.start(broadcast);
    phone.nativeModule.emit('onAdvertisingLost');
    expect(broadcaster.live).toBeNull();
    expect(logEvents).toContainEqual({ type: 'error', message: 'The system ended the broadcast' });
  });

  it('is blocked on a chip without an advertiser', async () => {
    phone.nativeModule.hasAdvertiser = false;
    await expect(broadcaster.start(broadcast)).rejects.toThrow('This device cannot broadcast');
  });

  it('logs a stop and no error on entering the background', async () => {
    await broadcaster.start(broadcast);
    await enterBackground();
    expect(logEvents.map(({ type }) => type)).toEqual(['broadcast_started', 'broadcast_stopped']);
  });
});
