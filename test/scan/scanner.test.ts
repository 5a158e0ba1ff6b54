import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { BlockedError } from '../../src/core/radio/blockers';
import { RADIO_TIMEOUT_MS } from '../../src/core/radio/radioTimeout';
import { LOBBY_UUID } from '../support/testPlatform';
import {
  createRunningScan,
  createScanFixture,
  deliverBeacon,
  DOOR_SIGHTING,
  OTHER_UUID,
} from './scanSupport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('targets', () => {
  test('without a choice, every UUID is listed', async () => {
    const { radio, scanner } = await createRunningScan();
    deliverBeacon(radio, { uuid: OTHER_UUID });
    expect(scanner.counts.near).toBe(1);
  });

  test('a UUID in any notation is one stored target, and excludes others', async () => {
    const { radio, scanner } = await createRunningScan([
      LOBBY_UUID.toLowerCase(),
      LOBBY_UUID.replaceAll('-', ''),
    ]);
    deliverBeacon(radio);
    deliverBeacon(radio, { uuid: OTHER_UUID });
    await vi.advanceTimersByTimeAsync(1_000);
    expect(scanner).toMatchObject({ targetUuids: [LOBBY_UUID], counts: { near: 1 } });
  });

  test('21 UUIDs are refused', async () => {
    const { scanner } = await createScanFixture();
    const uuids = Array.from({ length: 21 }, () => randomUUID());
    await expect(scanner.startScan(uuids)).rejects.toThrow('up to 20 UUIDs');
  });

  test('a ranging radio defaults to the UUIDs of the groups', async () => {
    const { radio } = await createRunningScan(undefined, { hasRawFrames: false });
    expect(radio.scannedUuids).toEqual([LOBBY_UUID]);
  });

  test('a ranging radio without groups needs a choice', async () => {
    const { scanner, libraryEditor, group } = await createScanFixture({ hasRawFrames: false });
    await libraryEditor.deleteGroup(group.id);
    await expect(scanner.startScan()).rejects.toThrow('Choose a UUID');
  });
});

describe('start and stop', () => {
  test('logs the life cycle in order', async () => {
    const { radio, scanner, getEventTypes } = await createRunningScan();
    deliverBeacon(radio);
    await vi.advanceTimersByTimeAsync(12_000);
    deliverBeacon(radio);
    await scanner.stopScan();
    expect(getEventTypes()).toEqual([
      'scan_started',
      'beacon_found',
      'beacon_stale',
      'beacon_returned',
      'scan_stopped',
    ]);
  });

  test('a stopped scan keeps its readings frozen', async () => {
    const { radio, scanner, session } = await createRunningScan();
    deliverBeacon(radio);
    await scanner.stopScan();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(session.getReading(DOOR_SIGHTING)?.distanceM).toBe(2);
  });

  test('a stopped scan counts no reading as live', async () => {
    const { radio, scanner } = await createRunningScan();
    deliverBeacon(radio);
    await scanner.stopScan();

    expect(scanner.counts.near).toBe(0);
  });

  test('a new scan starts empty', async () => {
    const { radio, scanner } = await createRunningScan();
    deliverBeacon(radio);
    await scanner.stopScan();
    await scanner.startScan();
    expect(scanner).toMatchObject({ session: { beaconCount: 0 }, foundCount: 1 });
  });

  test('is not scanning until a slow radio confirms', async () => {
    const { radio, scanner } = await createScanFixture();
    radio.latencyMs = 500;
    void scanner.startScan();
    await vi.advanceTimersByTimeAsync(499);
    expect(scanner.isScanning).toBe(false);
    await vi.advanceTimersByTimeAsync(1);
    expect(scanner.isScanning).toBe(true);
  });

  test('any burst of toggles, failures and background changes ends in agreement with the radio', async () => {
    const actionArbitrary = fc.constantFrom(
      'start',
      'stop',
      'background',
      'foreground',
      'off',
      'on',
      'refuse',
      'accept',
    );
    const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, fc.nat(200), fc.nat(200)), {
      maxLength: 25,
      size: 'max',
    });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { radio, scanner, lifecycle } = await createScanFixture();
      const actions = {
        start: () => scanner.startScan().catch(() => undefined),
        stop: () => scanner.stopScan(),
        background: () => lifecycle.setForeground(false),
        foreground: () => lifecycle.setForeground(true),
        off: () => radio.setStatus({ bluetooth: 'off' }),
        on: () => radio.setStatus({ bluetooth: 'on' }),
        refuse: () => (radio.scanError = new UserError('Refused')),
        accept: () => (radio.scanError = null),
      };
      for (const [action, latencyMs, delayMs] of steps) {
        radio.latencyMs = latencyMs;
        actions[action]();
        await vi.advanceTimersByTimeAsync(delayMs);
      }
      await vi.advanceTimersByTimeAsync(5_000);
      deliverBeacon(radio);
      vi.clearAllTimers();

      const isExpectedLive = scanner.isRequested && lifecycle.isForeground();
      expect(scanner.isScanning).toBe(scanner.isRequested);
      expect(radio.scanListener !== null).toBe(isExpectedLive);
      expect(scanner.counts.near).toBe(isExpectedLive ? 1 : 0);
    });
    await fc.assert(property, { seed: 8, numRuns: 1_000 });
  });
});

describe('failures', () => {
  test('a missing permission blocks the start', async () => {
    const { radio, scanner } = await createScanFixture();
    radio.setStatus({ location: 'denied' });
    await expect(scanner.startScan()).rejects.toBeInstanceOf(BlockedError);
    expect(scanner.isRequested).toBe(false);
  });

  test('a refused start is logged', async () => {
    const { radio, scanner, log } = await createScanFixture();
    radio.scanError = new UserError('Refused');
    await expect(scanner.startScan()).rejects.toThrow('Refused');
    expect(log.events).toMatchObject([{ type: 'error', message: 'Refused' }]);
  });

  test('a start that the radio never answers times out', async () => {
    const { radio, scanner } = await createScanFixture();
    vi.spyOn(radio, 'startScan').mockReturnValue(new Promise(() => undefined));
    const rejection = expect(scanner.startScan()).rejects.toThrow('did not respond');
    await vi.advanceTimersByTimeAsync(RADIO_TIMEOUT_MS);
    await rejection;
    expect(scanner.isRequested).toBe(false);
  });

  test('a scan that the radio fails to stop still shows as running', async () => {
    const { radio, scanner } = await createRunningScan();
    vi.spyOn(radio, 'stopScan').mockRejectedValue(new UserError('Busy'));
    await expect(scanner.stopScan()).rejects.toThrow('Busy');
    expect(scanner).toMatchObject({ phase: 'scanning', isRequested: true });
  });

  test('a scan that the radio drops is interrupted with the reason', async () => {
    const { radio, scanner } = await createRunningScan();
    radio.scanListener?.onError(new UserError('Adapter reset'));
    expect(scanner).toMatchObject({ isScanning: false, interruptionReason: 'Adapter reset' });
  });

  test('Bluetooth off ends the scan with one error, and nothing restarts it', async () => {
    const { radio, scanner, getEventTypes } = await createRunningScan();
    radio.setStatus({ bluetooth: 'off' });
    radio.setStatus({ bluetooth: 'on' });
    await vi.advanceTimersByTimeAsync(5_000);
    expect(getEventTypes()).toEqual(['scan_started', 'error', 'scan_stopped']);
    expect(scanner).toMatchObject({ isScanning: false, interruptionReason: 'Bluetooth is off' });
  });
});

describe('time', () => {
  test('the background pauses the radio and the stale clock', async () => {
    const { radio, lifecycle, session } = await createRunningScan();
    deliverBeacon(radio);
    await vi.advanceTimersByTimeAsync(4_000);
    lifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(radio.scanListener).toBeNull();

    lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(5_750);
    expect(session.getReading(DOOR_SIGHTING)?.stale).toBe(false);
    await vi.advanceTimersByTimeAsync(250);
    expect(session.getReading(DOOR_SIGHTING)?.stale).toBe(true);
  });

  test('a radio that runs in the background keeps scanning', async () => {
    const { radio, lifecycle, scanner } = await createRunningScan([], { runsInBackground: true });
    lifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(1_000);
    deliverBeacon(radio);
    expect(scanner.counts.near).toBe(1);
  });

  test('a permission revoked in the background interrupts the scan on return', async () => {
    const { radio, lifecycle, scanner } = await createRunningScan();
    lifecycle.setForeground(false);
    radio.status = { ...radio.status, location: 'denied' };
    lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(scanner.interruptionReason).toBe('Location access is not allowed');
  });

  test('a jump of the wall clock makes nothing stale', async () => {
    const { radio, session } = await createRunningScan();
    deliverBeacon(radio);
    vi.setSystemTime(Date.now() + 3_600_000);
    await vi.advanceTimersByTimeAsync(1_000);
    expect(session.getReading(DOOR_SIGHTING)?.stale).toBe(false);
  });
});
