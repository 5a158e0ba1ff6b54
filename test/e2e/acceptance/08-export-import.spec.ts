import { LOBBY_UUID } from '../../support/testPlatform';
import {
  addBeacon,
  createGroup,
  downloadFile,
  getButton,
  getRow,
  openImportFile,
  waitForGroupId,
} from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 8: an exported group appears on a second device under a new ID', async ({
  lab,
  user,
}) => {
  const source = await lab.openDevice({ name: 'A' });
  await createGroup(user, source);
  await addBeacon(user, source, { label: 'Door', major: 1, minor: 7, measuredPower: -59 });
  await addBeacon(user, source, { label: '入口', major: 0, minor: 65535, measuredPower: -72 });
  const file = await downloadFile(user, source, 'Export');
  expect(file.fileName).toBe('Lobby-test.json');

  const target = await lab.openDevice({ name: 'B' });
  await user.activate(getButton(target, 'Import'));
  await openImportFile(user, target, file.text);
  await user.activate(getButton(target, 'Add 1 group'));
  await user.activate(getRow(target, 'Lobby test'));

  await expect(getButton(target, `UUID ${LOBBY_UUID}, copy`)).toBeVisible();
  await expect(getButton(target, 'Door, 1/7, −59 dBm')).toBeVisible();
  await expect(getButton(target, '入口, 0/65535, −72 dBm')).toBeVisible();
  expect(await waitForGroupId(target)).not.toBe(await waitForGroupId(source));
});
