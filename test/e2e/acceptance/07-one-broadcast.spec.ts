import { getBroadcastSwitch, getMessages, openLobbyGroup, startBroadcast } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 7: turning on a second beacon turns off the first, with a notice', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  await openLobbyGroup(user, device);
  await startBroadcast(user, device, 'Door');

  await startBroadcast(user, device, 'Till');

  await expect(getMessages(device).getByRole('status')).toContainText('Door 1/7 was turned off');
  await expect(getBroadcastSwitch(device, 'Door')).not.toBeChecked();
  await expect(getBroadcastSwitch(device, 'Till')).toBeChecked();
  expect(device.getState().advertisedBeacon).toMatchObject({ major: 1, minor: 8 });
});
