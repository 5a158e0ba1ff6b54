import { getButton } from './beaconFlows';
import { addLobbyRegion, getLobbyRegionRow } from './monitoringFlows';
import { expect, test } from './support/fixtures';

test('a refused prompt keeps the region and shows a banner', async ({ lab, user }) => {
  const settings = { notificationPermission: 'undetermined' } as const;
  const phone = await lab.openDevice({ name: 'Phone', kind: 'iphone', settings });

  await addLobbyRegion(user, phone);
  await user.activate(getButton(phone, 'Deny'));

  await expect(getLobbyRegionRow(phone)).toBeVisible();
  await expect(phone.page.getByRole('alert')).toContainText('Notifications are not allowed');
});
