import { DOOR, TILL, WALK } from '../scenario/support';
import {
  downloadFile,
  getButton,
  getField,
  getOnAirBar,
  getRow,
  importGroups,
  LOBBY_EXPORT,
} from './beaconFlows';
import { addLobbyRegion, getLobbyRegionRow } from './monitoringFlows';
import { importScenario } from './scenarioFlows';
import { expect, test } from './support/fixtures';
import { keyboardUser } from './support/user';

test('a scenario on one phone gives an entry and an exit on another', async ({ lab, user }) => {
  const receiver = await lab.openDevice({ name: 'Receiver', kind: 'iphone' });
  await addLobbyRegion(user, receiver);
  await expect(getLobbyRegionRow(receiver)).toBeVisible();
  await receiver.setBackground(true);

  const player = await lab.openDevice({ name: 'Player' });
  await importScenario(user, player, {
    ...WALK,
    steps: [{ seconds: 7, beacon: DOOR }, { seconds: 90 }],
  });
  await user.activate(getButton(player, 'Play'));

  await expect
    .poll(() => receiver.getNotificationTexts(), { timeout: 80_000 })
    .toEqual([
      'Entered region E2C56DB5 · major 1 · minor 7',
      'Exited region E2C56DB5 · major 1 · minor 7',
    ]);
  await expect(getOnAirBar(player)).toContainText('Silence');
});

test('a scenario built by keyboard survives a restart and is exported', async ({ lab }) => {
  const user = keyboardUser;
  const phone = await lab.openDevice({ name: 'Phone' });
  const pressButtons = async (...names) => {
    for (const name of names) await user.activate(getButton(phone, name));
  };
  await importGroups(user, phone, [LOBBY_EXPORT]);
  await pressButtons(/^Scenarios/, 'New scenario');
  await user.type(getField(phone, 'Name'), 'Checkout');
  await pressButtons('Save', 'Add step', 'Use a saved beacon', /^Till/, 'Save', 'Add step');
  await user.activate(phone.page.getByRole('radio', { name: 'Silence' }));
  await user.type(getField(phone, 'Duration'), '5');
  await pressButtons('Save', 'Actions for step 2', 'Duplicate step');
  await expect(getButton(phone, 'Actions for step 3')).toBeVisible();
  await pressButtons('Move up');
  await expect(getButton(phone, /^2 Till/)).toBeVisible();

  await phone.relaunch('/beacons/scenarios');
  await user.activate(getRow(phone, 'Checkout'));
  const { text } = await downloadFile(user, phone, 'Export');
  expect(JSON.parse(text).steps).toEqual([
    { seconds: 5 },
    { seconds: 30, beacon: TILL },
    { seconds: 5 },
  ]);
});

test('a step keeps the keyboard focus while it moves through 1,000 steps', async ({
  lab,
  user,
}) => {
  const phone = await lab.openDevice({ name: 'Phone' });
  const steps = [{ seconds: 1, beacon: DOOR }, ...Array(999).fill({ seconds: 1 })];
  await importScenario(user, phone, { ...WALK, steps });
  await user.activate(getButton(phone, 'Actions for step 1'));
  await getButton(phone, 'Move down').focus();

  for (let stepNumber = 2; stepNumber <= 20; stepNumber++) {
    await phone.page.keyboard.press('Enter');
    await expect(getButton(phone, new RegExp(`^${stepNumber} Door`))).toBeInViewport();
  }
});
