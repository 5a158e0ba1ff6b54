import { LOBBY_UUID } from '../support/testPlatform';
import { getButton, openLobbyGroup, openTab, startBroadcast } from './beaconFlows';
import { startScan } from './scanFlows';
import { expect, test } from './support/fixtures';

test('the log follows new events, except while the user reads older ones', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  const main = device.page.getByRole('main');
  await openLobbyGroup(user, device);
  lab.addFixedBeacons(
    Array.from({ length: 100 }, (_, minor) => ({
      uuid: LOBBY_UUID,
      major: 2,
      minor,
      measuredPower: -59,
    })),
  );
  await startScan(user, device);
  await openTab(user, device, 'Log');
  await expect(main.getByRole('heading', { name: '101 events' })).toBeVisible();

  await openTab(user, device, 'Beacons');
  await startBroadcast(user, device);
  await openTab(user, device, 'Log');
  await expect(main.getByText('Broadcasting Door 1/7')).toBeInViewport();

  await main.hover();
  await device.page.mouse.wheel(0, -2_000);
  await expect(getButton(device, 'Latest events')).toBeVisible();
  await user.activate(getButton(device, 'Stop broadcast'));
  await expect(main.getByRole('heading', { name: '103 events' })).toBeVisible();
  await expect(main.getByText('Stopped Door 1/7')).not.toBeInViewport();

  await user.activate(getButton(device, 'Latest events'));
  await expect(main.getByText('Stopped Door 1/7')).toBeInViewport();
});
