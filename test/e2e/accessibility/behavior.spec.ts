import type { Page } from '@playwright/test';

import { PAYLOADS } from '../../frames/payloads';
import { DOOR, WALK } from '../../scenario/support';
import { getButton, getField, openLobbyGroup, startBroadcast } from '../beaconFlows';
import { getReadingRow, startScan } from '../scanFlows';
import { importScenario } from '../scenarioFlows';
import { expect, test } from '../support/fixtures';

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
          for (const { target } of records)
            elements.push(target instanceof Element ? target : target.parentElement);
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

test('a broadcast and its notice are announced', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await openLobbyGroup(user, device);
  await startBroadcast(user, device, 'Door');

  await startBroadcast(user, device, 'Till');

  await expect(getAnnouncement(device.page, 'Door 1/7 was turned off')).toBeVisible();
  await expect(getAnnouncement(device.page, 'On air Till')).toBeVisible();
});

test('an error is announced, and describes its field', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', path: '/beacons/new' });

  await user.type(getField(device, 'UUID'), '1234');

  await expect(getAnnouncement(device.page, 'Not a valid UUID')).toBeVisible();
  await expect(getField(device, 'UUID')).toHaveAccessibleDescription(/^Not a valid UUID/);
});

test('readings, the chart’s summary and a countdown change outside live regions', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  lab.addFixedBeacons([PAYLOADS.door]);
  lab.model.air.setNoisy(true);
  await importScenario(user, device, { ...WALK, steps: [{ seconds: 600, beacon: DOOR }] });
  await user.activate(getButton(device, 'Play'));
  await startScan(user, device);
  await user.activate(getReadingRow(device, '1/7'));
  await expect(device.page.getByRole('img', { name: 'RSSI chart' })).toBeVisible();

  expect(await listAnnouncedChanges(device.page, 60)).toEqual([]);
  await expect(
    device.page.getByText(/^Heard in \d+ of the last 60 seconds, .*−\d+ dBm/),
  ).toBeVisible();
});

test('the live indicator pulses unless motion is reduced', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', reducedMotion: 'no-preference' });
  const countAnimations = () => device.page.evaluate(() => document.getAnimations().length);
  await openLobbyGroup(user, device);
  await startBroadcast(user, device);
  await expect.poll(countAnimations).toBe(1);

  await device.page.emulateMedia({ reducedMotion: 'reduce' });

  await expect.poll(countAnimations).toBe(0);
});
