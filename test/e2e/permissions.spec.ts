import {
  getBroadcastSwitch,
  getButton,
  getHeading,
  openLobbyGroup,
  startBroadcast,
} from './beaconFlows';
import { expect, test } from './support/fixtures';

test('a refused Bluetooth permission leads to the system settings and back', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({
    name: 'A',
    settings: { bluetoothPermission: 'undetermined' },
  });
  await openLobbyGroup(user, device);

  await user.activate(getBroadcastSwitch(device, 'Door'));
  await user.activate(getButton(device, 'Deny'));

  await expect(getHeading(device, 'Bluetooth access is not allowed')).toBeVisible();
  await user.activate(getButton(device, 'Open settings'));
  const permission = device.page.getByRole('radiogroup', { name: 'Bluetooth access' });
  await user.activate(permission.getByRole('radio', { name: 'Allowed' }));
  await user.activate(getButton(device, 'Back to app'));
  await expect(getHeading(device, 'Ready to broadcast')).toBeVisible();
  await user.activate(getButton(device, 'Done'));
  await startBroadcast(user, device);
});

test('a device that cannot advertise says so, and the switch stays off', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', settings: { canAdvertise: false } });
  await openLobbyGroup(user, device);

  await user.activate(getBroadcastSwitch(device, 'Door'));

  await expect(getHeading(device, 'This device cannot broadcast')).toBeVisible();
  await user.activate(getButton(device, 'Back'));
  await expect(getBroadcastSwitch(device, 'Door')).not.toBeChecked();
});
