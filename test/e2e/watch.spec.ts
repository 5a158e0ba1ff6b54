import { DOOR_BEACON, LOBBY_UUID } from '../support/testPlatform';
import { importGroups, LOBBY_EXPORT } from './beaconFlows';
import { expect, test } from './support/fixtures';

async function pairWatch(lab, user) {
  const phone = await lab.openDevice({ name: 'Phone', kind: 'iphone' });
  await importGroups(user, phone, [LOBBY_EXPORT]);
  const watch = await phone.openWatch();
  const groupButton = watch.getByRole('button', { name: /^Lobby test/ });
  await expect(groupButton).toBeEnabled();
  return { watch, groupButton, haptics: watch.getByRole('log', { name: 'Haptics' }) };
}

test('a scan started on the watch counts a new beacon, with a haptic', async ({ lab, user }) => {
  const { watch, haptics } = await pairWatch(lab, user);
  lab.addFixedBeacons([{ ...DOOR_BEACON, uuid: LOBBY_UUID }]);

  await user.activate(watch.getByRole('button', { name: 'Scan', exact: true }));
  await user.activate(watch.getByRole('button', { name: 'Start scan' }));

  await expect(watch.getByRole('listitem')).toHaveText([
    'Immediate 0',
    'Near 1',
    'Far 0',
    'Unknown 0',
  ]);
  await expect(haptics).toHaveText('Haptic 1: beacon found');
});

test('a watch out of reach is read-only', async ({ lab, user }) => {
  const { watch, groupButton } = await pairWatch(lab, user);

  await user.activate(watch.getByRole('switch', { name: 'In reach' }));

  await expect(watch.getByText('Phone not reachable')).toBeVisible();
  await expect(groupButton).toBeDisabled();
});
