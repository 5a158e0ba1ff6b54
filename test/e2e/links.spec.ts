import { TILL, WALK } from '../scenario/support';
import { LOBBY_UUID } from '../support/testPlatform';
import {
  getButton,
  getMessages,
  getOnAirBar,
  getRow,
  openLobbyGroup,
  openTab,
} from './beaconFlows';
import { importScenario } from './scenarioFlows';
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
  await expect(teammate.page.getByRole('dialog')).toContainText('Door 1/7 at −59 dBm');
  expect(teammate.getState().advertisedBeacon).toBeNull();

  await user.activate(getButton(teammate, 'Start broadcast'));
  await expect
    .poll(() => teammate.getState().advertisedBeacon)
    .toEqual({ uuid: LOBBY_UUID, major: 1, minor: 7, measuredPower: -59 });
});

test('allowed links run without confirmation, also from the background', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'Phone' });
  await importScenario(user, phone, { ...WALK, steps: [{ seconds: 600, beacon: TILL }] });
  await openTab(user, phone, 'Settings');
  const linkSwitch = phone.page.getByRole('switch', { name: 'Allow automation links' });
  await user.activate(linkSwitch);
  await expect(linkSwitch).toBeChecked();
  await phone.setBackground(true);

  phone.openLink('blebeacon://scenario/start?name=Walk');
  phone.openLink(`blebeacon://scan/start?uuid=${LOBBY_UUID}`);
  await expect
    .poll(() => phone.getState())
    .toMatchObject({ isScanning: true, advertisedBeacon: { minor: 8 } });

  phone.openLink('blebeacon://scenario/stop');
  phone.openLink('blebeacon://scan/stop');
  await expect
    .poll(() => phone.getState())
    .toMatchObject({ isScanning: false, advertisedBeacon: null });
});

test('a link that a shell cut short says what is missing', async ({ lab }) => {
  const phone = await lab.openDevice({ name: 'Phone' });
  phone.openLink(`blebeacon://broadcast/start?uuid=${LOBBY_UUID}`);

  await expect(getMessages(phone)).toContainText('Its major is missing');
  await expect(getOnAirBar(phone)).toBeHidden();
});
