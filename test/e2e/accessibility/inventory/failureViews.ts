import { expect } from '@playwright/test';

import { RADIO_PATH } from '../../../../dev/protocol';
import type { DeviceSettings } from '../../../../dev/system/deviceSettings';
import { getButton } from '../../beaconFlows';
import { LONG_NAME } from './sampleGroups';
import { openPath, pressControl, type Action, type Session, type View } from './View';

const RENDER_ERROR = 'Injected render error';

function updateSettings(change: Partial<DeviceSettings>): Action {
  return async ({ device }) => {
    await device.setBackground(true);
    device.updateSettings(change);
    await device.setBackground(false);
  };
}

function createPermissionView(text: string, ...actions: Action[]): View {
  return { name: `permission: ${text}`, route: '/permission', actions, text };
}

/** Fails the call that formats the default path-loss exponent, and leaves those of axe alone. */
function injectRenderError({ lab, device }: Session) {
  lab.allowConsoleError(new RegExp(RENDER_ERROR));
  return device.page.evaluate((message) => {
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native -- The app has no other way to fail a render.
    Number.prototype.toFixed = function (digitCount) {
      if (Number(this) === 2 && digitCount === 1) throw new Error(message);
      return toFixed.call(this, digitCount);
    };
  }, RENDER_ERROR);
}

/** Reloads the app with a lock request that runs `source` instead. */
function reloadWithLockRequest(source: string): Action {
  return async ({ device }) => {
    await device.page.addInitScript(`navigator.locks.request = ${source}`);
    await device.relaunch();
  };
}

async function interruptBroadcastAndScan({ device }: Session) {
  await expect
    .poll(() => device.getState())
    .toMatchObject({ advertisedBeacon: expect.anything(), isScanning: true });
  device.setBluetooth(false);
}

function dismissLastBanner({ user, device }: Session) {
  return user.activate(getButton(device, 'Dismiss').last());
}

async function relaunchWithoutRadio({ device }: Session) {
  await device.page.routeWebSocket(
    ({ pathname }) => pathname === RADIO_PATH,
    (socket) => socket.close(),
  );
  await device.relaunch('/permission?activity=scan');
}

export const FAILURE_VIEWS: View[] = [
  {
    name: 'interruption banners',
    route: '/settings',
    actions: [
      'Start broadcast',
      ({ device }) => device.openLink('blebeacon://scan/start'),
      'Start scan',
      interruptBroadcastAndScan,
    ],
    text: 'Scan stopped',
  },
  {
    name: 'interruption banners with Resume',
    route: '/settings',
    actions: [({ device }) => device.setBluetooth(true)],
    text: 'Bluetooth is on again',
  },
  {
    name: 'region list with a banner',
    route: '/monitoring',
    actions: [
      dismissLastBanner,
      dismissLastBanner,
      updateSettings({ notificationPermission: 'denied' }),
      openPath('/monitoring'),
    ],
    text: 'Entries and exits go to the log only',
  },
  createPermissionView('Notifications are not allowed', /^Fix: /),
  createPermissionView(
    'Location access is not set to always',
    updateSettings({ locationPermission: 'when-in-use' }),
  ),
  createPermissionView('Precise location is off', updateSettings({ isLocationPrecise: false })),
  createPermissionView(
    'Location access is not allowed',
    updateSettings({ locationPermission: 'denied' }),
  ),
  createPermissionView('Location is switched off', updateSettings({ isLocationServiceOn: false })),
  createPermissionView('Ready to broadcast', openPath('/permission?activity=broadcast')),
  createPermissionView('This device cannot broadcast', updateSettings({ canAdvertise: false })),
  createPermissionView('Bluetooth is off', updateSettings({ isBluetoothOn: false })),
  createPermissionView(
    'Bluetooth access is not allowed',
    updateSettings({ bluetoothPermission: 'denied' }),
  ),
  {
    name: 'group with a pair that sync duplicated',
    route: '/beacons/[groupId]',
    actions: [pressControl('tab', 'Beacons'), pressControl('button', LONG_NAME)],
    text: 'Some beacons share a major and minor',
  },
  {
    name: 'deleted group',
    route: '/beacons/[groupId]',
    actions: [openPath('/beacons/deleted')],
    text: 'This group no longer exists',
  },
  {
    name: 'unknown address',
    route: '/+not-found',
    actions: [openPath('/+not-found')],
    text: 'There is no screen at this address',
  },
  {
    name: 'render error',
    actions: [
      openPath('/settings'),
      'Increase Path-loss exponent',
      injectRenderError,
      'Decrease Path-loss exponent',
    ],
    text: 'This screen could not be shown',
  },
  createPermissionView('Bluetooth is not available', relaunchWithoutRadio),
  {
    name: 'storage locked',
    actions: [
      reloadWithLockRequest(
        '(name, options, callback) => options.ifAvailable ? Promise.resolve(callback(null)) : new Promise(() => {})',
      ),
    ],
    text: 'The app is open in another tab or window',
  },
  {
    name: 'failed start',
    actions: [reloadWithLockRequest('() => Promise.reject(new Error("Storage is unavailable"))')],
    text: 'The app could not start',
  },
];
