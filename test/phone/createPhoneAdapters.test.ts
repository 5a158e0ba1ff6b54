import { requireNativeModule } from 'expo';
import { AppState, Linking, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { BLOCKER_TITLES } from '../../src/core/radio/blockers';
import { createPhoneAdapters } from '../../src/platform/phone/createPhoneAdapters';
import { LOBBY_UUID } from '../support/testPlatform';
import { ScriptedAndroidModule, ScriptedBleManager } from './support/createAndroidPhone';
import { ScriptedIosModule } from './support/createIphone';
import { startScan } from './support/startScan';

vi.mock('expo', () => ({ requireNativeModule: vi.fn() }));
vi.mock('react-native-ble-plx', () => ({ BleManager: vi.fn() }));
vi.mock('react-native', () => ({
  AppState: {},
  Linking: { openSettings: vi.fn(), sendIntent: vi.fn() },
  Platform: {},
}));

let adapters: ReturnType<typeof createPhoneAdapters>;
let nativeModule: ScriptedIosModule | ScriptedAndroidModule;

function createAdapters(platformName: string) {
  vi.resetAllMocks();
  Platform.OS = platformName;
  AppState.currentState = 'active';
  vi.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return createPhoneAdapters();
}

describe('createPhoneAdapters on iOS', () => {
  beforeEach(() => {
    nativeModule = new ScriptedIosModule();
    adapters = createAdapters('ios');
  });

  it('scans by ranging', async () => {
    await startScan(adapters.radio);
    expect(nativeModule.rangedUuids).toEqual([LOBBY_UUID]);
  });

  it('never creates a client of react-native-ble-plx', async () => {
    await startScan(adapters.radio);
    expect(BleManager).not.toHaveBeenCalled();
  });

  it('states an exit delay of 30 s', () => {
    expect(adapters.regionMonitor.exitDelaySeconds).toBe(30);
  });

  it('enters the background with AppState', () => {
    AppState.currentState = 'background';
    expect(adapters.lifecycle.isForeground()).toBe(false);
  });

  it.each(Object.keys(BLOCKER_TITLES))("opens the app's settings for %s", async (blocker) => {
    await adapters.systemSettings.openPage(blocker);
    expect(Linking.openSettings).toHaveBeenCalledOnce();
  });
});

describe('createPhoneAdapters on Android', () => {
  beforeEach(() => {
    nativeModule = new ScriptedAndroidModule();
    adapters = createAdapters('android');
  });

  it('scans through react-native-ble-plx', async () => {
    const bleManager = new ScriptedBleManager();
    vi.mocked(BleManager).mockImplementation(function () {
      return bleManager;
    });
    await startScan(adapters.radio);
    expect(bleManager.startTimesMs).toHaveLength(1);
  });

  it('states an exit delay of 60 s', () => {
    expect(adapters.regionMonitor.exitDelaySeconds).toBe(60);
  });

  it('stays in the foreground while a dialog pauses the activity', () => {
    AppState.currentState = 'background';
    expect(adapters.lifecycle.isForeground()).toBe(true);
  });

  it('enters the background when the activity stops', () => {
    nativeModule.emit('onForegroundChange', { isForeground: false });
    expect(adapters.lifecycle.isForeground()).toBe(false);
  });

  it.each([
    ['bluetooth-off', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location-service-off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the system page for %s', async (blocker, expectedAction) => {
    await adapters.systemSettings.openPage(blocker);
    expect(Linking.sendIntent).toHaveBeenCalledExactlyOnceWith(expectedAction);
  });

  it.each([
    'bluetooth-denied',
    'location-denied',
    'precise-location-off',
    'always-location-denied',
    'notifications-denied',
  ])("opens the app's settings for %s", async (blocker) => {
    await adapters.systemSettings.openPage(blocker);
    expect(Linking.openSettings).toHaveBeenCalledOnce();
  });
});
