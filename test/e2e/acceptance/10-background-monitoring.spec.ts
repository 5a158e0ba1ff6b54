import { getHeading, openLobbyGroup, startBroadcast } from '../beaconFlows';
import { addLobbyRegion, getLobbyRegionRow } from '../monitoringFlows';
import { expect, test } from '../support/fixtures';

for (const kind of ['android', 'iphone'] as const) {
  test(`Check 10: a notification names the beacon (${kind})`, async ({ lab, user }) => {
    const phone = await lab.openDevice({ name: 'Phone', kind });
    await addLobbyRegion(user, phone);
    await expect(getLobbyRegionRow(phone)).toBeVisible();
    await phone.setBackground(true);

    const beacon = await lab.openDevice({ name: 'Beacon' });
    await openLobbyGroup(user, beacon);
    await startBroadcast(user, beacon);

    await user.activate(phone.getNotification('Entered region E2C56DB5 · major 1 · minor 7'));
    await expect(getHeading(phone, 'Log')).toBeVisible();
    await expect(phone.page.getByText('Selected event')).toBeVisible();
  });
}
