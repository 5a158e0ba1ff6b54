import { createGroup, getHeading, getRow, openTab } from './beaconFlows';
import { expect, test } from './support/fixtures';

test('a device keeps its kind across navigation and a reload', async ({ lab, user }) => {
  const desktop = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await openTab(user, desktop, 'Monitoring');
  await expect(desktop.page).toHaveURL('/monitoring');

  await desktop.relaunch();

  await expect(
    desktop.page.getByText('Background monitoring needs a phone or tablet'),
  ).toBeVisible();
});

test('each device name has its own storage in one browser', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await createGroup(user, device);

  await device.relaunch('/?device=B');
  await expect(getHeading(device, 'No beacon groups yet')).toBeVisible();

  await device.relaunch('/?device=A');
  await expect(getRow(device, 'Lobby test')).toBeVisible();
});

test('an unknown kind is explained', async ({ lab }) => {
  const page = await lab.openPage('/?device=A&kind=toaster');

  await expect(page.getByText('KIND is one of android, iphone, ipad, desktop')).toBeVisible();
});
