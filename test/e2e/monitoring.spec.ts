import { DOOR_BEACON, LOBBY_UUID } from '../support/testPlatform';
import { getButton } from './beaconFlows';
import { addLobbyRegion, getLobbyRegionRow } from './monitoringFlows';
import { expect, test } from './support/fixtures';

test('a region stays inside across a restart, without a second entry', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'Phone' });
  lab.addFixedBeacons([{ ...DOOR_BEACON, uuid: LOBBY_UUID }]);
  await addLobbyRegion(user, phone);
  await expect.poll(() => phone.getNotificationTexts()).toHaveLength(1);

  await phone.relaunch();

  await expect(getLobbyRegionRow(phone)).toHaveAccessibleName(/Inside$/);
  expect(phone.getNotificationTexts()).toHaveLength(1);
});

test('a refused prompt keeps the region and shows a banner', async ({ lab, user }) => {
  const settings = { notificationPermission: 'undetermined' } as const;
  const phone = await lab.openDevice({ name: 'Phone', kind: 'iphone', settings });

  await addLobbyRegion(user, phone);
  await user.activate(getButton(phone, 'Deny'));

  await expect(getLobbyRegionRow(phone)).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Notifications are not allowed');
});
