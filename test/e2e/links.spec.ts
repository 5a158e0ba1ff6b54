import { LOBBY_UUID } from '../support/testPlatform';
import { getButton, getMessages, getRow, openLobbyGroup } from './beaconFlows';
import { expect, test } from './support/fixtures';

test('a link copied on one phone starts that beacon on another once confirmed', async ({
  lab,
  user,
}) => {
  const author = await lab.openDevice({
    name: 'Author',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openLobbyGroup(user, author);
  await user.activate(getRow(author, 'Door'));
  await user.activate(getButton(author, 'Copy link'));
  await expect(getMessages(author)).toContainText('Link copied');

  const teammate = await lab.openDevice({ name: 'Teammate' });
  teammate.openLink(await author.page.evaluate(() => navigator.clipboard.readText()));
  await expect(getMessages(teammate)).toContainText('Door 1/7 at −59 dBm');
  expect(teammate.getState().advertisedBeacon).toBeNull();

  await user.activate(getButton(teammate, 'Start broadcast'));
  await expect
    .poll(() => teammate.getState().advertisedBeacon)
    .toEqual({ uuid: LOBBY_UUID, major: 1, minor: 7, measuredPower: -59 });
});
