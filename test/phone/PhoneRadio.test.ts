import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findBlocker } from '../../src/core/radio/blockers';
import { BackgroundError } from '../../src/core/radio/suspension';
import { DOOR_IBEACON, LOBBY_UUID } from '../support/testPlatform';
import { createAndroidPhone } from './support/createAndroidPhone';
import { createIphone, ScriptedIosModule } from './support/createIphone';
import { createNativeError, UNDETERMINED_PERMISSIONS } from './support/ScriptedModule';
import { startScan } from './support/startScan';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each([
  ['iOS', createIphone],
  ['Android', createAndroidPhone],
])('PhoneRadio on %s', (_platform, createPhone) => {
  describe('requestAccess', () => {
    function createFreshInstall() {
      const phone = createPhone();
      phone.nativeModule.permissions = { ...UNDETERMINED_PERMISSIONS };
      return phone;
    }

    it('is not triggered by getStatus', async () => {
      const { radio, nativeModule } = createFreshInstall();
      expect(await radio.getStatus()).toMatchObject({ bluetooth: 'undetermined' });
      expect(nativeModule.prompts).toEqual([]);
    });

    it.each([
      ['broadcast', ['bluetooth']],
      ['scan', ['bluetooth', 'location']],
      ['monitor', ['bluetooth', 'location', 'backgroundLocation', 'notifications']],
    ])('prompts for what %s needs, in order', async (activity, expectedPrompts) => {
      const { radio, nativeModule } = createFreshInstall();
      const status = await radio.requestAccess(activity);
      expect(nativeModule.prompts).toEqual(expectedPrompts);
      expect(findBlocker(status, activity)).toBeNull();
    });

    it.each([
      ['bluetooth-denied', 'bluetooth', { bluetooth: 'denied' }],
      ['location-denied', 'location', { location: 'denied' }],
      ['precise-location-off', 'location', { location: 'when-in-use' }],
      ['always-location-denied', 'backgroundLocation', {}],
      ['notifications-denied', 'notifications', { notifications: 'denied' }],
    ])('ends at %s', async (expectedBlocker, permission, answer) => {
      const { radio, nativeModule } = createFreshInstall();
      nativeModule.answers[permission] = answer;
      const status = await radio.requestAccess('monitor');
      expect(findBlocker(status, 'monitor')).toBe(expectedBlocker);
      expect(nativeModule.prompts.at(-1)).toBe(permission);
    });

    it('does not prompt for location while the location switch is off', async () => {
      const { radio, nativeModule } = createFreshInstall();
      nativeModule.permissions.isLocationServiceOn = false;
      await radio.requestAccess('scan');
      expect(nativeModule.prompts).toEqual(['bluetooth']);
    });

    it('shows each prompt once for concurrent requests', async () => {
      const { radio, nativeModule } = createFreshInstall();
      await Promise.all([radio.requestAccess('scan'), radio.requestAccess('scan')]);
      expect(nativeModule.prompts).toEqual(['bluetooth', 'location']);
    });
  });

  describe('onStatusChange', () => {
    it('reports a power-off that has ended before the status is read', async () => {
      const { radio, setPowered } = createPhone();
      await radio.getStatus();
      const states: string[] = [];
      radio.onStatusChange((status) => states.push(status.bluetooth));
      setPowered(false);
      setPowered(true);
      await vi.advanceTimersByTimeAsync(0);
      expect(states).toEqual(['off', 'on']);
    });

    it('reports the location switch', async () => {
      const { radio, nativeModule } = createPhone();
      const listener = vi.fn();
      radio.onStatusChange(listener);
      nativeModule.permissions.isLocationServiceOn = false;
      nativeModule.emit('onPermissionsChange');
      await vi.advanceTimersByTimeAsync(0);
      expect(listener.mock.lastCall).toMatchObject([{ isLocationServiceOn: false }]);
    });
  });

  describe('advertise', () => {
    it('advertises nothing after a failed update', async () => {
      const { radio, nativeModule } = createPhone();
      await radio.advertise(DOOR_IBEACON);
      const error = createNativeError('ERR_ADVERTISING_FAILED', 'Out of resources.');
      nativeModule.confirmAdvertising = () => Promise.reject(error);
      await expect(radio.advertise(DOOR_IBEACON)).rejects.toMatchObject({
        detail: 'Out of resources.',
      });
      expect(nativeModule.advertisement).toBeNull();
    });

    it('times out when the system never confirms', async () => {
      const { radio, nativeModule } = createPhone();
      nativeModule.confirmAdvertising = () => new Promise(() => undefined);
      const assertion = expect(radio.advertise(DOOR_IBEACON)).rejects.toThrow(
        'Bluetooth did not respond',
      );
      await vi.advanceTimersByTimeAsync(10_000);
      await assertion;
    });

    it('rejects with a BackgroundError when the app left the foreground first', async () => {
      const { radio, nativeModule } = createPhone();
      nativeModule.confirmAdvertising = () => Promise.reject(createNativeError('ERR_BACKGROUND'));
      await expect(radio.advertise(DOOR_IBEACON)).rejects.toBeInstanceOf(BackgroundError);
    });
  });

  describe('startScan', () => {
    it('rejects a scan that would be silent', async () => {
      const { radio, nativeModule } = createPhone();
      nativeModule.permissions.isLocationPrecise = false;
      await expect(startScan(radio)).rejects.toMatchObject({ blocker: 'precise-location-off' });
    });

    it('reports repeated failures of one scan once', async () => {
      const { radio, failScan } = createPhone();
      const { onError } = await startScan(radio);
      failScan('Internal error');
      failScan('Internal error');
      await vi.advanceTimersByTimeAsync(1000);
      expect(onError.mock.calls).toMatchObject([[{ detail: expect.stringMatching(/^Internal/) }]]);
    });

    it('does not report a failure that a power-off explains', async () => {
      const { radio, failScan, setPowered } = createPhone();
      const { onError } = await startScan(radio);
      failScan('Bluetooth disabled');
      await vi.advanceTimersByTimeAsync(100);
      setPowered(false);
      await vi.advanceTimersByTimeAsync(1000);
      expect(onError).not.toHaveBeenCalled();
    });
  });
});

describe('PhoneRadio after a JavaScript reload', () => {
  it('stops the advertisement and the ranging of the previous run', async () => {
    const nativeModule = new ScriptedIosModule();
    Object.assign(nativeModule, { advertisement: DOOR_IBEACON, rangedUuids: [LOBBY_UUID] });
    createIphone(nativeModule);
    await vi.advanceTimersByTimeAsync(0);
    expect(nativeModule).toMatchObject({ advertisement: null, rangedUuids: [] });
  });
});
