import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  doubleDefaultFontSize,
  findAxeViolations,
  listLayoutFaults,
  listTextScales,
  setColorScheme,
} from './audits';
import { findLayoutFaults } from './findLayoutFaults';
import { DESKTOP_VIEWS, openView, PHONE_VIEWS } from './inventory';
import type { Session, View } from './inventory/View';

const DEVICES = [
  { kind: 'android', viewport: { width: 320, height: 568 }, views: PHONE_VIEWS },
  { kind: 'desktop', viewport: { width: 1280, height: 800 }, views: DESKTOP_VIEWS },
] as const;

test.describe.configure({ timeout: 360_000 });

async function auditViews(
  session: Session,
  views: View[],
  auditView: (page: Page) => Promise<void>,
) {
  for (const view of views) {
    await test.step(view.name, async () => {
      await openView(session, view);
      await auditView(session.device.page);
    });
  }
}

for (const { kind, viewport, views } of DEVICES) {
  test(`every ${kind} view passes axe in both themes, with 44-point controls`, async ({
    lab,
    user,
  }) => {
    const device = await lab.openDevice({ name: 'A', kind, viewport });
    const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];

    await auditViews({ lab, user, device }, views, async (page) => {
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        await expect.poll(() => findAxeViolations(page), colorScheme).toEqual([]);
      }
      // The next view starts in the current theme, which saves one render of the whole app.
      colorSchemes.reverse();
      const faults = await page.evaluate(findLayoutFaults);
      expect(faults.filter((fault) => fault.kind === 'too-small')).toEqual([]);
    });
  });
}

test('every view fits a 320-point screen with text at 200%', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', viewport: { width: 320, height: 568 } });
  await doubleDefaultFontSize(device.page);

  await auditViews({ lab, user, device }, PHONE_VIEWS, async (page) => {
    expect(await listTextScales(page)).toEqual([2]);
    await expect.poll(() => listLayoutFaults(page)).toEqual([]);
  });
});
