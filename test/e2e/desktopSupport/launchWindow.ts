import { rm } from 'node:fs/promises';
import { delimiter, join } from 'node:path';

import { chromium, expect, type Browser } from '@playwright/test';

import { findChromium } from '../../../desktop/window/findChromium';
import { findFreePort } from '../../../dev/server/findFreePort';
import type { DesktopInstallation } from '../../desktop/support/DesktopInstallation';

const STARTUP_TIMEOUT_MS = 60_000;

interface WindowOptions {
  /** The same port gives the same saved data. */
  port?: number;
  adapter?: string;
  /** The system bus for the radio. By default there is none. */
  busAddress?: string;
}

/** Runs `node beacon.mjs window` without access to the user's adapter, keychain or profile. */
export async function startWindowCommand(
  installation: DesktopInstallation,
  options: WindowOptions,
) {
  const missingBusAddress = 'unix:path=missing-bus';
  const { port = await findFreePort(), adapter, busAddress = missingBusAddress } = options;
  const debuggingPort = await findFreePort();
  const adapterArguments = adapter ? ['--adapter', adapter] : [];
  // Without noble the app has no radio on macOS, where no bus address can redirect it.
  await rm(join(installation.directory, 'node_modules'), { recursive: true, force: true });
  const beacon = installation.startBeacon(['window', '--port', `${port}`, ...adapterArguments], {
    HOME: installation.directory,
    XDG_DATA_HOME: undefined,
    XDG_CONFIG_HOME: undefined,
    XDG_CACHE_HOME: undefined,
    // This directory holds a stand-in for the keychain tool of macOS.
    PATH: `${__dirname}${delimiter}${process.env.PATH}`,
    DBUS_SYSTEM_BUS_ADDRESS: busAddress,
    DBUS_SESSION_BUS_ADDRESS: missingBusAddress,
    CHROMIUM_PATH: join(__dirname, 'headless-chromium'),
    REAL_CHROMIUM_PATH: findChromium(),
    DEBUGGING_PORT: `${debuggingPort}`,
  });
  return { beacon, port, debuggingPort };
}

/** Starts the desktop app as a user does, and attaches Playwright to the window that it opens. */
export async function launchWindow(installation: DesktopInstallation, options: WindowOptions = {}) {
  const { beacon, port, debuggingPort } = await startWindowCommand(installation, options);
  await beacon.waitForOutput('Opening the app');

  let browser!: Browser;
  await expect(async () => {
    browser = await chromium.connectOverCDP(`http://127.0.0.1:${debuggingPort}`);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
  const [context] = browser.contexts();
  const page = context.pages()[0] ?? (await context.waitForEvent('page'));
  await page.getByRole('tab', { name: 'Beacons' }).waitFor({ timeout: STARTUP_TIMEOUT_MS });

  /** A headless browser stays running without a window, so this also quits it. */
  async function closeWindow() {
    const disconnected = new Promise((resolve) => browser.once('disconnected', resolve));
    const session = await browser.newBrowserCDPSession();
    // The browser can exit before it replies.
    session.send('Browser.close').catch(() => undefined);
    await disconnected;
  }
  return { beacon, port, page, closeWindow };
}

export type DesktopWindow = Awaited<ReturnType<typeof launchWindow>>;
