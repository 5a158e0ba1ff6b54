import { DOOR_BEACON } from '../../support/testPlatform';
import { addBeacon, createGroup, getButton, getHeading, submitNewBeacon } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 3: a second beacon 1/7 is refused with a message', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await createGroup(user, device);
  await addBeacon(user, device, DOOR_BEACON);

  await submitNewBeacon(user, device, { ...DOOR_BEACON, label: 'Window' });

  await expect(device.page.getByRole('alert')).toHaveText(
    '1/7 already exists in this group, as “Door”',
  );
  await user.activate(getButton(device, 'Back'));
  await user.activate(getButton(device, 'Discard'));
  await expect(getHeading(device, '1 beacon')).toBeVisible();
});
