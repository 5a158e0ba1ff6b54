import type { Page } from '@playwright/test';

import { PAYLOADS } from '../../frames/payloads';
import { DOOR, WALK } from '../../scenario/support';
import { getButton, getField, openLobbyGroup, startBroadcast } from '../beaconFlows';
import { getReadingRow, startScan } from '../scanFlows';
import { importScenario } from '../scenarioFlows';
import { expect, test } from '../support/fixtures';
import { doubleDefaultFontSize } from './audits';

const LIVE_REGION = '[role=alert], [role=status], [role=log], [aria-live]:not([aria-live=off])';

function getAnnouncement(page: Page, text: string) {
  return page.locator(LIVE_REGION).filter({ hasText: text }).first();
}

/** Waits for `changeCount` changes of text, and returns those that lie in a live region. */
function listAnnouncedChanges(page: Page, changeCount: number) {
  return page.evaluate(
    async ([selector, minCount]) => {
      const elements: Element[] = [];
      await new Promise<void>((resolve) => {
        new MutationObserver((records) => {
          for (const { type, addedNodes, target } of records) {
            // A removal, such as that of an expired notice, is not spoken.
            if (type === 'childList' && addedNodes.length === 0) continue;
            elements.push(target instanceof Element ? target : target.parentElement);
          }
          if (elements.length >= minCount) resolve();
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
      });
      return elements
        .filter((element) => element?.closest(selector))
        .map(({ textContent }) => textContent);
    },
    [LIVE_REGION, changeCount] as const,
  );
}

// Steps of one test, because loading the app costs more than any of them.
test('the app works with assistive technology and settings', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop', path: '/beacons/new' });
  const { page } = device;

  await test.step('an error is announced, and describes its field', async () => {
    await user.type(getField(device, 'UUID'), '1234');

    await expect(getAnnouncement(page, 'Not a valid UUID')).toBeVisible();
    await expect(getField(device, 'UUID')).toHaveAccessibleDescription(/^Not a valid UUID/);
    await user.type(getField(device, 'UUID'), '');
  });

  await test.step('a broadcast and its notice are announced', async () => {
    await openLobbyGroup(user, device);
    await startBroadcast(user, device, 'Door');
    await startBroadcast(user, device, 'Till');

    await expect(getAnnouncement(page, 'Door 1/7 was turned off')).toBeVisible();
    await expect(getAnnouncement(page, 'On air Till')).toBeVisible();
  });

  await test.step('the live indicator pulses unless motion is reduced', async () => {
    const countAnimations = () => page.evaluate(() => document.getAnimations().length);

    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await expect.poll(countAnimations).toBe(1);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await expect.poll(countAnimations).toBe(0);
  });

  await test.step('readings and a countdown change outside live regions', async () => {
    lab.addFixedBeacons([PAYLOADS.door]);
    lab.model.air.setNoisy(true);
    await importScenario(user, device, { ...WALK, steps: [{ seconds: 600, beacon: DOOR }] });
    await user.activate(getButton(device, 'Play'));
    await startScan(user, device);
    await user.activate(getReadingRow(device, '1/7'));
    await expect(page.getByRole('img', { name: 'RSSI chart' })).toBeVisible();

    expect(await listAnnouncedChanges(page, 40)).toEqual([]);
  });

  await test.step('the chart has a text summary', async () => {
    await expect(page.getByText(/^Heard in \d+ of the last 60 seconds, .*−\d+ dBm/)).toBeVisible();
  });

  await test.step('large text leaves one pane', async () => {
    await doubleDefaultFontSize(page);

    await expect(getButton(device, 'Stop scan')).toBeHidden();
    await expect(getButton(device, 'Calibrate')).toBeVisible();
  });
});
