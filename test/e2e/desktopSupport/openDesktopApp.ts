import type { Browser } from '@playwright/test';

import { startHost } from '../../../desktop/host/startHost';
import { ensureWebBuild } from '../../../scripts/ensureWebBuild';
import type { Radio } from '../../../src/core/radio/Radio';
import { FakeRadio } from '../../support/FakeRadio';
import { createTestPlatform } from '../../support/testPlatform';

/**
 * Returns the production web build's directory. Playwright's global setup calls it first, so that
 * the workers inherit DESKTOP_APP_DIRECTORY and none exports again.
 */
export async function prepareDesktopBuild() {
  process.env.DESKTOP_APP_DIRECTORY ??= await ensureWebBuild();
  return process.env.DESKTOP_APP_DIRECTORY;
}

/** Opens the production app on the real host, in a browser context of its own. */
export async function openDesktopApp(
  browser: Browser,
  radio: Radio = new FakeRadio({ runsInBackground: true }),
) {
  const { systemSettings, syncPlatform } = createTestPlatform();
  const { tokenStore } = syncPlatform;
  const host = await startHost({
    device: { radio, systemSettings, tokenStore },
    appDirectory: await prepareDesktopBuild(),
    port: 0,
  });
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    baseURL: host.origin,
  });
  const page = await context.newPage();
  await page.goto(host.launchUrl, { waitUntil: 'commit' });
  await page.getByRole('tab', { name: 'Beacons' }).waitFor();

  async function close() {
    await context.close();
    await host.close();
  }
  return { page, context, host, tokenStore, systemSettings, close };
}
