import { getButton, getField, getHeading, getRow } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 1: a new group with a generated UUID is listed with 0 beacons', async ({
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  await expect(getHeading(device, 'No beacon groups yet')).toBeVisible();

  await user.activate(getButton(device, 'New group'));
  await user.type(getField(device, 'Name'), 'Lobby test');
  await user.activate(getButton(device, 'Generate'));
  await expect(getField(device, 'UUID')).toHaveValue(/^[0-9A-F]{8}-([0-9A-F]{4}-){3}[0-9A-F]{12}$/);
  const uuid = await getField(device, 'UUID').inputValue();
  await user.activate(getButton(device, 'Save'));
  await expect(getButton(device, `UUID ${uuid}, copy`)).toBeVisible();
  await user.activate(getButton(device, 'Back'));

  await expect(getHeading(device, '1 group')).toBeVisible();
  await expect(getRow(device, 'Lobby test')).toContainText(uuid.slice(0, 8));
  await expect(getRow(device, 'Lobby test').getByText('0 beacons', { exact: true })).toBeVisible();
});
