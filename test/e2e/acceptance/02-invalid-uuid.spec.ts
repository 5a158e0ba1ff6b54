import { getButton, getField } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 2: the UUID "1234" disables Save and shows a format error', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await user.activate(getButton(device, 'New group'));
  await user.type(getField(device, 'Name'), 'Lobby test');
  await user.activate(getButton(device, 'Generate'));
  await expect(getButton(device, 'Save')).toBeEnabled();

  await user.type(getField(device, 'UUID'), '1234');

  await expect(getButton(device, 'Save')).toBeDisabled();
  await expect(device.page.getByRole('alert')).toContainText('Not a valid UUID. The format is');
  await expect(getField(device, 'UUID')).toHaveAccessibleDescription(/^Not a valid UUID/);
});
