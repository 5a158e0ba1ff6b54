import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getDistanceM } from '../../dev/air/floor';
import { Lab } from '../../dev/Lab';
import { systemClock } from '../../src/platform/systemClock';
import { DOOR_IBEACON } from '../support/testPlatform';
import { createRoom, DOOR_PAYLOAD, getPayloadHex, recordScan } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the air', () => {
  it('carries the advertisement bytes ten times a second', async () => {
    const { scan } = await createRoom('android');
    vi.advanceTimersByTime(999);
    expect(scan.packets.map(getPayloadHex)).toEqual(Array(10).fill(DOOR_PAYLOAD));
  });

  it('does not deliver a packet to its sender', async () => {
    const { sender } = await createRoom('android');
    const ownScan = await recordScan(sender.radio);
    vi.advanceTimersByTime(1_000);
    expect(ownScan.packets).toEqual([]);
  });

  it.each([
    [0, -39],
    [0.25, -47],
    [1, -59],
    [2, -65],
    [5, -73],
  ])('gives a receiver at %d m an RSSI of %d', async (distanceM, expectedRssi) => {
    const { lab, sender, receiver, scan } = await createRoom('android');
    lab.moveStation(sender.name, { x: 1, y: 1 });
    lab.moveStation(receiver.name, { x: 1 + distanceM, y: 1 });
    vi.advanceTimersByTime(1);
    expect(scan.packets).toMatchObject([{ rssi: expectedRssi }]);
  });

  it('keeps the RSSI when the measured power changes', async () => {
    const { sender, scan } = await createRoom('android');
    await sender.radio.advertise({ ...DOOR_IBEACON, measuredPower: -80 });
    vi.advanceTimersByTime(1);
    expect(scan.packets).toMatchObject([{ rssi: -65 }]);
  });

  it('is silent after the sender is removed', async () => {
    const { lab, sender, scan } = await createRoom('android');
    lab.removeStation(sender.name);
    vi.advanceTimersByTime(1_000);
    expect(scan.packets).toEqual([]);
  });

  it('leaves no timer after dispose', async () => {
    const { lab } = await createRoom('iphone');
    lab.addFixedBeacons(DOOR_PAYLOAD);
    lab.dispose();
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('noise', () => {
  const TRANSMITTED_COUNT = 5_000;

  async function sampleNoisyRssi() {
    const { lab, scan } = await createRoom('android');
    lab.air.setNoisy(true);
    vi.advanceTimersByTime(TRANSMITTED_COUNT * 100 - 1);
    lab.dispose();
    return scan.packets.map(({ rssi }) => rssi);
  }

  it('loses about 11% of the packets', async () => {
    const lossRate = 1 - (await sampleNoisyRssi()).length / TRANSMITTED_COUNT;
    expect(Math.abs(lossRate - 0.11)).toBeLessThan(0.015);
  });

  it('deviates by about 3 dB from the noiseless RSSI', async () => {
    const samples = await sampleNoisyRssi();
    const variance = samples.reduce((sum, rssi) => sum + (rssi + 65) ** 2, 0) / samples.length;
    expect(Math.abs(Math.sqrt(variance) - 3)).toBeLessThan(0.15);
  });

  it('is the same in every run', async () => {
    expect(await sampleNoisyRssi()).toEqual(await sampleNoisyRssi());
  });
});

describe('the floor', () => {
  it('places each new device 2 m from the previous one', () => {
    const lab = new Lab(systemClock);
    let previous = lab.addDevice('android', 'lab-page');
    for (let count = 1; count < 30; count++) {
      const device = lab.addDevice('android', 'lab-page');
      expect(getDistanceM(previous.position, device.position)).toBeCloseTo(2);
      previous = device;
    }
  });

  it('places the third device 2 m from the first too', () => {
    const lab = new Lab(systemClock);
    const [first, , third] = [1, 2, 3].map(() => lab.addDevice('android', 'lab-page'));
    expect(getDistanceM(first.position, third.position)).toBeCloseTo(2);
  });

  it('keeps a moved device inside the walls', () => {
    const lab = new Lab(systemClock);
    const device = lab.addDevice('android', 'lab-page');
    lab.moveStation(device.name, { x: -10, y: 100 });
    expect(device.position).toEqual({ x: 0.25, y: 4.75 });
  });

  it('gives every device a distinct name', () => {
    const lab = new Lab(systemClock);
    const names = Array.from({ length: 30 }, () => lab.addDevice('ipad', 'lab-page').name);
    expect(new Set(names).size).toBe(30);
  });

  it('refuses a second kind for the name of an open device', () => {
    const lab = new Lab(systemClock);
    lab.findOrAddDevice('A', 'android').addConnection();
    expect(() => lab.findOrAddDevice('A', 'iphone')).toThrow('“A” is already open as kind android');
  });

  it('lets a closed device return as another kind', () => {
    const lab = new Lab(systemClock);
    const disconnect = lab.findOrAddDevice('A', 'android').addConnection();
    disconnect();
    expect(lab.findOrAddDevice('A', 'iphone').kind).toBe('iphone');
  });
});
