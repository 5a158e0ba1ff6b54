import { downloadFile, getButton, getField, importGroups, LOBBY_EXPORT } from '../beaconFlows';
import { expect, test } from '../support/fixtures';

test('Check 9: malformed JSON is rejected and changes no data', async ({ lab, user }) => {
  const device = await lab.openDevice({ name: 'A' });
  await importGroups(user, device, [LOBBY_EXPORT]);
  const initialExport = await downloadFile(user, device, 'Export all');

  await user.activate(getButton(device, 'Import'));
  await user.type(getField(device, 'Export text'), initialExport.text.slice(0, -20));
  await user.activate(getButton(device, 'Preview'));

  await expect(device.page.getByRole('alert')).toContainText('Not a valid beacon export');
  await user.activate(getButton(device, 'Back'));
  await user.activate(getButton(device, 'Discard'));
  expect(await downloadFile(user, device, 'Export all')).toEqual(initialExport);
});
