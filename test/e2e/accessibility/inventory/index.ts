import { expect } from '@playwright/test';

import { BEACON_VIEWS } from './beaconViews';
import { EMPTY_VIEWS } from './emptyViews';
import { FAILURE_VIEWS } from './failureViews';
import { LOG_VIEWS } from './logViews';
import { MONITORING_VIEWS } from './monitoringViews';
import { SCAN_VIEWS } from './scanViews';
import { SCENARIO_VIEWS } from './scenarioViews';
import { SETTINGS_VIEWS } from './settingsViews';
import { runAction, type Session, type View } from './View';

export { DESKTOP_VIEWS } from './desktopViews';

/** Every screen and dialog, in the order in which one fresh install reaches them. */
export const PHONE_VIEWS: View[] = [
  ...EMPTY_VIEWS,
  ...BEACON_VIEWS,
  ...SCENARIO_VIEWS,
  ...MONITORING_VIEWS,
  ...SCAN_VIEWS,
  ...LOG_VIEWS,
  ...SETTINGS_VIEWS,
  ...FAILURE_VIEWS,
];

function matchesRoute({ pathname }: URL, route: string) {
  const pattern = route.replace('+', '\\+').replace(/\[\w+\]/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(pathname);
}

/** Runs the view's actions, and asserts that they led to what it declares. */
export async function openView(session: Session, { actions, text, route, dialog }: View) {
  const { page } = session.device;
  for (const action of actions) await runAction(session, action);

  const container = dialog ? page.getByRole('dialog') : page;
  await expect(container.getByText(text).filter({ visible: true }).first()).toBeVisible();
  if (route) await expect(page).toHaveURL((url) => matchesRoute(url, route));
}
