import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { IBeacon } from '../../src/core/beacon/identity';
import { UserError } from '../../src/core/common/errors';
import type { Packet, Radio, RangedBeacon } from '../../src/core/radio/Radio';
import { DOOR_IBEACON, LOBBY_UUID } from '../support/testPlatform';

/** Two radios in range of each other, powered on, with access granted. */
export interface RadioPair {
  sender: Radio;
  receiver: Radio;
  setPowered(radio: Radio, isPowered: boolean): Promise<void> | void;
  /** Lets `durationMs` pass, on the real clock or a fake one. */
  advanceTime(durationMs: number): Promise<unknown>;
  dispose(): Promise<void> | void;
}

const TILL = { ...DOOR_IBEACON, minor: 8 };
/** Longer than two reports of the slowest radio, which reports once a second. */
const OBSERVATION_MS = 2_500;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;

async function startRecordingScan(radio: Radio) {
  const packets: Packet[] = [];
  const rangedBeacons: RangedBeacon[] = [];
  await radio.startScan([LOBBY_UUID], {
    onPacket: (packet) => packets.push(packet),
    onRangedBeacon: (beacon) => rangedBeacons.push(beacon),
    onError: vi.fn(),
  });
  return {
    clear() {
      packets.length = 0;
      rangedBeacons.length = 0;
    },
    /** Builds the expected bytes without the product's encoder. Ranging does not expose the power. */
    hasHeard({ uuid, major, minor, measuredPower }: IBeacon) {
      const element = Buffer.from(`1aff4c000215${uuid.replaceAll('-', '')}0000000000`, 'hex');
      element.writeUInt16BE(major, 22);
      element.writeUInt16BE(minor, 24);
      element.writeInt8(measuredPower, 26);
      return radio.capabilities.hasRawFrames
        ? packets.some(({ data, rssi }) => rssi < 0 && Buffer.from(data).includes(element))
        : rangedBeacons.some(
            (beacon) =>
              beacon.rssi < 0 &&
              beacon.uuid === uuid &&
              beacon.major === major &&
              beacon.minor === minor,
          );
    },
  };
}

export function describeRadioContract(name: string, createPair: () => Promise<RadioPair>) {
  describe(`Radio contract: ${name}`, () => {
    let pair: RadioPair;

    beforeEach(async () => {
      pair = await createPair();
      await pair.sender.requestAccess('broadcast');
      await pair.receiver.requestAccess('scan');
    });
    afterEach(() => pair.dispose());

    async function pollUntil(condition: () => boolean | Promise<boolean>) {
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        if (await condition()) return true;
        await pair.advanceTime(POLL_INTERVAL_MS);
      }
      return false;
    }

    async function setPowered(radio: Radio, isPowered: boolean) {
      await pair.setPowered(radio, isPowered);
      const expectedState = isPowered ? 'on' : 'off';
      const hasState = async () => (await radio.getStatus()).bluetooth === expectedState;
      expect(await pollUntil(hasState)).toBe(true);
    }

    async function startHeardBroadcast() {
      const scan = await startRecordingScan(pair.receiver);
      await pair.sender.advertise(DOOR_IBEACON);
      expect(await pollUntil(() => scan.hasHeard(DOOR_IBEACON))).toBe(true);
      return scan;
    }

    /** Lets reports in flight arrive, then observes a fresh interval. */
    async function isStillHeard(scan, beacon: IBeacon) {
      await pair.advanceTime(OBSERVATION_MS);
      scan.clear();
      await pair.advanceTime(OBSERVATION_MS);
      return scan.hasHeard(beacon);
    }

    it('reports a powered radio that can advertise', async () => {
      expect(await pair.sender.getStatus()).toMatchObject({ bluetooth: 'on', canAdvertise: true });
    });

    it('reports a steady beacon repeatedly', async () => {
      const scan = await startHeardBroadcast();
      scan.clear();
      expect(await pollUntil(() => scan.hasHeard(DOOR_IBEACON))).toBe(true);
    });

    it('applies a power change to the live advertisement', async () => {
      const scan = await startHeardBroadcast();
      await pair.sender.advertise({ ...DOOR_IBEACON, measuredPower: -70 });
      scan.clear();
      expect(await pollUntil(() => scan.hasHeard({ ...DOOR_IBEACON, measuredPower: -70 }))).toBe(
        true,
      );
    });

    it('replaces the advertisement instead of adding a second', async () => {
      const scan = await startHeardBroadcast();
      await pair.sender.advertise(TILL);
      expect(await pollUntil(() => scan.hasHeard(TILL))).toBe(true);
      expect(await isStillHeard(scan, DOOR_IBEACON)).toBe(false);
    });

    it('does not report a stopped advertisement to a new scan', async () => {
      await startHeardBroadcast();
      await pair.sender.stopAdvertising();
      await pair.receiver.stopScan();
      await pair.advanceTime(OBSERVATION_MS);
      const scan = await startRecordingScan(pair.receiver);
      await pair.advanceTime(OBSERVATION_MS);
      expect(scan.hasHeard(DOOR_IBEACON)).toBe(false);
    });

    it('applies unawaited calls in call order', async () => {
      const scan = await startRecordingScan(pair.receiver);
      await Promise.all([pair.sender.advertise(DOOR_IBEACON), pair.sender.stopAdvertising()]);
      expect(await isStillHeard(scan, DOOR_IBEACON)).toBe(false);
    });

    it('delivers nothing after stopScan', async () => {
      const scan = await startHeardBroadcast();
      await pair.receiver.stopScan();
      scan.clear();
      await pair.advanceTime(OBSERVATION_MS);
      expect(scan.hasHeard(DOOR_IBEACON)).toBe(false);
    });

    it('notifies listeners of a power-off', async () => {
      const states: string[] = [];
      pair.sender.onStatusChange((status) => states.push(status.bluetooth));
      await pair.setPowered(pair.sender, false);
      expect(await pollUntil(() => states.includes('off'))).toBe(true);
    });

    it('rejects starts with a UserError while powered off', async () => {
      await setPowered(pair.sender, false);
      await expect(pair.sender.advertise(DOOR_IBEACON)).rejects.toBeInstanceOf(UserError);
      await expect(startRecordingScan(pair.sender)).rejects.toBeInstanceOf(UserError);
    });

    it('resolves stops while idle and powered off', async () => {
      await setPowered(pair.sender, false);
      await expect(pair.sender.stopAdvertising()).resolves.toBeUndefined();
      await expect(pair.sender.stopScan()).resolves.toBeUndefined();
    });

    it.each(['sender', 'receiver'])('does not resume the %s after a power cycle', async (role) => {
      const scan = await startHeardBroadcast();
      await setPowered(pair[role], false);
      await setPowered(pair[role], true);
      expect(await isStillHeard(scan, DOOR_IBEACON)).toBe(false);
    });
  });
}
