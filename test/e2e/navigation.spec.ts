import { serializeExportFile } from '../../src/core/transfer/exportFile';
import { DOOR_BEACON } from '../support/testPlatform';
import {
  getBroadcastSwitch,
  getButton,
  getField,
  getHeading,
  getRow,
  importGroups,
  LOBBY_EXPORT,
  openImportFile,
  openLobbyGroup,
  openTab,
} from './beaconFlows';
import { expect, test } from './support/fixtures';
import type { TestLab } from './support/TestLab';
import type { User } from './support/user';

async function openLargeGroup(lab: TestLab, user: User) {
  const device = await lab.openDevice({ name: 'A', path: '/beacons/import' });
  const beacons = Array.from({ length: 2_000 }, (_, minor) => ({
    ...DOOR_BEACON,
    label: `Seat ${minor}`,
    minor,
  }));
  await openImportFile(user, device, serializeExportFile([{ ...LOBBY_EXPORT, beacons }]));
  await user.activate(getButton(device, 'Add 1 group'));
  await user.activate(getRow(device, 'Lobby test'));
  await expect(getRow(device, 'Seat 0')).toBeVisible();
  return device;
}

test('a dialog traps the focus, closes on Escape and returns the focus', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  const { keyboard } = device.page;
  await openLobbyGroup(user, device);

  await getButton(device, 'Delete group').press('Enter');
  await expect(getButton(device, 'Cancel')).toBeFocused();
  await keyboard.press('Tab');
  await expect(getButton(device, 'Delete')).toBeFocused();
  await keyboard.press('Tab');
  await expect(getButton(device, 'Cancel')).toBeFocused();
  await keyboard.press('Escape');

  await expect(device.page.getByRole('dialog')).toBeHidden();
  await expect(getButton(device, 'Delete group')).toBeFocused();
});

test('typed text can still be saved after Escape and "Keep editing"', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await openLobbyGroup(user, device);
  await user.activate(getButton(device, 'Add beacon'));
  await user.type(getField(device, 'Label'), 'Window');

  await device.page.keyboard.press('Escape');
  await user.activate(getButton(device, 'Keep editing'));
  await getField(device, 'Label').press('Enter');

  await expect(getButton(device, 'Window, 1/9, −59 dBm')).toBeVisible();
});

test('Enter in the multiline UUID field saves the form', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', path: '/beacons/new' });
  await user.type(getField(device, 'Name'), 'Atrium');
  await user.type(getField(device, 'UUID'), LOBBY_EXPORT.proximityUuid);

  await device.page.keyboard.press('Enter');

  await expect(getHeading(device, 'Atrium')).toBeVisible();
});

test('the browser’s Back asks before it discards typed text', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  await user.activate(getButton(device, 'New group'));
  await user.type(getField(device, 'Name'), 'Atrium');
  await expect(device.page).toHaveURL('/beacons/new');

  // page.goBack() would wait for a navigation that the app cancels.
  const devTools = await device.page.context().newCDPSession(device.page);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await user.activate(getButton(device, 'Keep editing'));

  await expect(getField(device, 'Name')).toHaveValue('Atrium');
});

test('choosing another group beside an unsaved editor asks first', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A', kind: 'desktop' });
  const garage = { name: 'Garage', proximityUuid: '1'.repeat(32), beacons: [] };
  await importGroups(user, device, [LOBBY_EXPORT, garage]);
  await user.activate(getRow(device, 'Lobby test'));
  await user.activate(getRow(device, 'Door'));
  await user.type(getField(device, 'Label'), 'Gate');

  await user.activate(getRow(device, 'Garage'));
  await user.activate(getButton(device, 'Keep editing'));
  await expect(getField(device, 'Label')).toHaveValue('Gate');

  await user.activate(getRow(device, 'Garage'));
  await user.activate(getButton(device, 'Discard'));
  await expect(getHeading(device, 'Garage')).toBeVisible();
});

test('Tab visits the rows of a long list in their visual order', async ({ lab, user }) => {
  const device = await openLargeGroup(lab, user);
  await getBroadcastSwitch(device, 'Seat 0').focus();

  for (let index = 1; index <= 40; index++) {
    await getRow(device, `Seat ${index}`).waitFor();
    await device.page.keyboard.press('Tab');
    await device.page.keyboard.press('Tab');
    await expect(getBroadcastSwitch(device, `Seat ${index}`)).toBeFocused();
  }
});

test('a long list keeps its position and stays virtualized behind another tab', async ({
  lab,
  user,
}) => {
  const device = await openLargeGroup(lab, user);
  const rowBox = await getRow(device, 'Seat 0').boundingBox();
  await getRow(device, 'Seat 0').hover();
  await device.page.mouse.wheel(0, 100 * (rowBox.height + 1));
  await expect(getRow(device, 'Seat 0')).toBeHidden();
  const row = getRow(device, 'Seat 101');
  await expect(row).toBeInViewport();

  await openTab(user, device, 'Settings');
  await expect(getHeading(device, 'Settings')).toBeVisible();
  expect(await device.page.getByRole('switch', { includeHidden: true }).count()).toBeLessThan(100);
  await openTab(user, device, 'Beacons');

  await expect(row).toBeInViewport();
});
