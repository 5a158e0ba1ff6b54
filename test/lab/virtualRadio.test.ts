import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { Lab } from '../../dev/Lab';
import { systemClock } from '../../src/platform/systemClock';
import { describeRadioContract } from '../contracts/radioContract';
import { DOOR_IBEACON } from '../support/testPlatform';
import { createRoom, recordScan } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

for (const kind of ['android', 'iphone'] as const) {
  describeRadioContract(`lab ${kind}`, async () => {
    const lab = new Lab(systemClock);
    return {
      sender: lab.addDevice(kind, 'window').radio,
      receiver: lab.addDevice(kind, 'window').radio,
      setPowered: (radio, isBluetoothOn) =>
        lab.devices.find((device) => device.radio === radio).updateSettings({ isBluetoothOn }),
      advanceTime: (durationMs) => vi.advanceTimersByTimeAsync(durationMs),
      dispose: () => lab.dispose(),
    };
  });
}

describe('an iPhone', () => {
  it('reports once a second, with a class and without the measured power', async () => {
    const { scan } = await createRoom('iphone');
    vi.advanceTimersByTime(3_000);
    const report = {
      uuid: DOOR_IBEACON.uuid,
      major: 1,
      minor: 7,
      rssi: -65,
      accuracyM: 2,
      proximity: 'near',
    };
    expect(scan).toEqual({ packets: [], rangedBeacons: [report, report, report] });
  });

  it('ignores a UUID that it was not given', async () => {
    const { receiver } = await createRoom('iphone');
    const scan = await recordScan(receiver.radio, ['11111111-1111-1111-1111-111111111111']);
    vi.advanceTimersByTime(3_000);
    expect(scan.rangedBeacons).toEqual([]);
  });

  it('takes about 30 s to follow a power change', async () => {
    const { sender, scan } = await createRoom('iphone');
    vi.advanceTimersByTime(1_000);
    await sender.radio.advertise({ ...DOOR_IBEACON, measuredPower: -65 });
    vi.advanceTimersByTime(2_000);
    expect(scan.rangedBeacons.at(-1).accuracyM).toBeGreaterThan(1.75);
    vi.advanceTimersByTime(28_000);
    expect(scan.rangedBeacons.at(-1).accuracyM).toBeCloseTo(1, 1);
  });

  it('lists a vanished beacon with an RSSI of 0 for 5 s', async () => {
    const { sender, scan } = await createRoom('iphone');
    vi.advanceTimersByTime(950);
    await sender.radio.stopAdvertising();
    vi.advanceTimersByTime(20_000);
    expect(scan.rangedBeacons.slice(1)).toMatchObject(
      Array(5).fill({ rssi: 0, accuracyM: -1, proximity: 'unknown' }),
    );
  });

  it('has no estimate for an uncalibrated beacon', async () => {
    const { sender, scan } = await createRoom('iphone');
    await sender.radio.advertise({ ...DOOR_IBEACON, measuredPower: 0 });
    vi.advanceTimersByTime(1_000);
    expect(scan.rangedBeacons).toMatchObject([{ rssi: -65, accuracyM: -1, proximity: 'unknown' }]);
  });
});

describe('a radio', () => {
  it.each([
    { locationPermission: 'denied' },
    { isLocationPrecise: false },
    { isLocationServiceOn: false },
  ])('scans without results after %o', async (change) => {
    const { receiver, scan } = await createRoom('android');
    receiver.updateSettings(change);
    vi.advanceTimersByTime(1_000);
    expect(receiver.radio.isScanning).toBe(true);
    expect(scan.packets).toEqual([]);
  });

  it('reports a lost advertisement when its chip can no longer broadcast', async () => {
    const { sender } = await createRoom('android');
    const onLost = vi.fn();
    sender.radio.onAdvertisingLost(onLost);
    sender.updateSettings({ canAdvertise: false });
    expect(onLost).toHaveBeenCalledOnce();
    expect(sender.radio.advertisedBeacon).toBeNull();
  });
});
