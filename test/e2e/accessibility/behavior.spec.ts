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

async function openBroadcastingDesktop(lab, user) {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await openLobbyGroup(user, device);
  await startBroadcast(user, device, 'Door');
  return device;
}

async function openNoisyReading(lab, user, device) {
  lab.addFixedBeacons([PAYLOADS.door]);
  lab.model.air.setNoisy(true);
  await startScan(user, device);
  await user.activate(getReadingRow(device, '1/7'));
  await expect(device.page.getByRole('img', { name: 'RSSI chart' })).toBeVisible();
}

test('an error is announced, and describes its field', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop', path: '/beacons/new' });

  await user.type(getField(device, 'UUID'), '1234');

  await expect(getAnnouncement(device.page, 'Not a valid UUID')).toBeVisible();
  await expect(getField(device, 'UUID')).toHaveAccessibleDescription(/^Not a valid UUID/);
});

test('a change of broadcast is announced with its notice', async ({ lab, user }) => {
  const device = await openBroadcastingDesktop(lab, user);

  await startBroadcast(user, device, 'Till');

  await expect(getAnnouncement(device.page, 'Door 1/7 was turned off')).toBeVisible();
  await expect(getAnnouncement(device.page, 'On air Till')).toBeVisible();
});

test('the live indicator pulses unless motion is reduced', async ({ lab, user }) => {
  const { page } = await openBroadcastingDesktop(lab, user);
  const countAnimations = () => page.evaluate(() => document.getAnimations().length);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(countAnimations).toBe(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(countAnimations).toBe(0);
});

test('readings and a countdown change outside live regions', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await importScenario(user, device, { ...WALK, steps: [{ seconds: 600, beacon: DOOR }] });
  await user.activate(getButton(device, 'Play'));
  await openNoisyReading(lab, user, device);

  expect(await listAnnouncedChanges(device.page, 40)).toEqual([]);
});

test('the chart has a text summary', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop', path: '/scan' });

  await openNoisyReading(lab, user, device);

  await expect(
    device.page.getByText(/^Heard in \d+ of the last 60 seconds, .*−\d+ dBm/),
  ).toBeVisible();
});

test('large text leaves one pane', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop', path: '/scan' });
  await openNoisyReading(lab, user, device);

  await doubleDefaultFontSize(device.page);

  await expect(getButton(device, 'Stop scan')).toBeHidden();
  await expect(getButton(device, 'Calibrate')).toBeVisible();
});
