import { join } from 'node:path';

import { findChromium } from '../../../desktop/window/findChromium';

/** Each costs a renderer process per browser context, which is a third of a short test's CPU time. */
const UNUSED_RENDERER_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Chromium reads only the last --disable-features, so the two lists below repeat Playwright's.
const BACKGROUND_REQUEST_FEATURES = [
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];
const AUTOMATION_CONFLICT_FEATURES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'msForceBrowserSignIn',
  'PaintHolding',
  'TcpPortRandomizationWin',
];

export function getLaunchOptions() {
  const disabledFeatures = [
    ...UNUSED_RENDERER_FEATURES,
    ...BACKGROUND_REQUEST_FEATURES,
    ...AUTOMATION_CONFLICT_FEATURES,
  ];
  return {
    executablePath: findChromium(),
    // Chromium's sandbox does not start as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: [`--disable-features=${disabledFeatures.join(',')}`],
    // Keeps Chromium away from the user's own configuration directory and D-Bus services.
    env: {
      ...process.env,
      XDG_CONFIG_HOME: join(__dirname, '../../../.cache/config'),
      DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    },
  };
}
