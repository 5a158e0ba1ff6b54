import { DOOR_BEACON, LOBBY_UUID } from '../../support/testPlatform';
import { getOnAirBar, importGroups, LOBBY_EXPORT } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 11: the watch starts a broadcast and gives a haptic', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'Phone', kind: 'iphone' });
  await importGroups(user, phone, [LOBBY_EXPORT]);
  const watch = await phone.openWatch();
  const groupButton = watch.getByRole('button', { name: /^Lobby test/ });

  await user.activate(groupButton);

  await expect(getOnAirBar(phone)).toContainText(DOOR_BEACON.label);
  await expect(groupButton).toContainText('Live · Door 1/7');
  expect(phone.getState().advertisedBeacon).toMatchObject({ uuid: LOBBY_UUID, major: 1, minor: 7 });
  await expect(watch.getByRole('log', { name: 'Haptics' })).toHaveText(
    'Haptic 1: broadcast started',
  );
});
