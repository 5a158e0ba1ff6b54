import { getButton, getMessages, getOnAirBar, openLobbyGroup, startBroadcast } from './beaconFlows';
import { expect, test } from './support/fixtures';

test('a phone stops broadcasting in the background, and offers Resume on return', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  await openLobbyGroup(user, device);
  await startBroadcast(user, device);

  await device.setBackground(true);
  await expect.poll(() => device.getState().advertisedBeacon).toBeNull();
  await device.setBackground(false);

  await expect(getMessages(device).getByRole('alert')).toContainText(
    'The app went to the background',
  );
  await expect(getOnAirBar(device)).toBeHidden();
  await user.activate(getButton(device, 'Resume broadcast'));
  await expect(getOnAirBar(device)).toContainText('Door');
  expect(device.getState().advertisedBeacon).toMatchObject({ minor: 7 });
});

test('Bluetooth off stops a broadcast, which resumes only when asked', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await openLobbyGroup(user, device);
  await startBroadcast(user, device);

  device.setBluetooth(false);
  await expect(getMessages(device).getByRole('alert')).toContainText('Bluetooth is off');
  await expect(getOnAirBar(device)).toBeHidden();
  device.setBluetooth(true);

  await expect(getButton(device, 'Resume broadcast')).toBeVisible();
  expect(device.getState().advertisedBeacon).toBeNull();
  await user.activate(getButton(device, 'Resume broadcast'));
  await expect.poll(() => device.getState().advertisedBeacon).toMatchObject({ minor: 7 });
});
