import { expect } from '@playwright/test';

import { getButton, getField, openTab, type Device } from './beaconFlows';
import type { User } from './support/user';

/** Its name is like "1/7, Near, 2.00 m, −65 dBm, Door, last seen 14:03:07". */
export function getReadingRow(device: Device, pair: string) {
  return getButton(device, new RegExp(`^${pair}, `));
}

/** From the dashboard, and back to it: adds `uuid` to the targets. */
export async function chooseUuid(user: User, device: Device, uuid: string) {
  await user.activate(getButton(device, /^Scan for: /));
  await user.type(getField(device, 'UUID'), uuid);
  await user.activate(getButton(device, 'Add UUID'));
  await expect(getField(device, 'UUID')).toHaveValue('');
  await user.activate(getButton(device, 'Done'));
  await expect(getButton(device, 'Done')).toBeHidden();
}

/** From any tab. Without `uuid` it keeps the current targets. Returns once the radio has confirmed. */
export async function startScan(user: User, device: Device, uuid?: string) {
  await openTab(user, device, 'Scan');
  if (uuid) await chooseUuid(user, device, uuid);
  await user.activate(getButton(device, 'Start scan'));
  await expect(device.page.getByRole('status').filter({ hasText: /^Scanning$/ })).toBeVisible();
}
