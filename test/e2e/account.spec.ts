import {
  downloadFile,
  getButton,
  getField,
  getHeading,
  getMessages,
  importGroups,
  LOBBY_EXPORT,
  openTab,
} from './beaconFlows';
import { expect } from './support/fixtures';
import { enterSignInCode, getSyncStatus, OWNER_EMAIL, signIn, test } from './syncFlows';

test('another account can export the data before it replaces it', async ({
  syncServer,
  lab,
  user,
}) => {
  const device = await lab.openDevice({ name: 'A' });
  await importGroups(user, device, [LOBBY_EXPORT]);
  await signIn(user, device, syncServer);
  await user.activate(getButton(device, 'Sign out'));
  await enterSignInCode(user, device, syncServer, 'other@example.com');
  await user.activate(getButton(device, 'Sign in'));

  await user.activate(getButton(device, 'Replace…'));
  const { text } = await downloadFile(user, device, 'Export groups');
  await user.activate(getButton(device, 'Remove and sign in'));
  await expect(getSyncStatus(device, 'Synced')).toBeVisible();
  await openTab(user, device, 'Beacons');

  expect(JSON.parse(text).groups).toEqual([LOBBY_EXPORT]);
  await expect(device.page.getByText('No beacon groups yet')).toBeVisible();
});

test('an account is deleted with a fresh code', async ({ syncServer, lab, user }) => {
  // The server answers the held pull with 401 as soon as the account is gone.
  lab.allowConsoleError(/401/);
  const device = await lab.openDevice({ name: 'A' });
  await signIn(user, device, syncServer);

  await user.activate(getButton(device, 'Delete account'));
  await user.activate(getButton(device, 'Send code'));
  await expect(getHeading(device, 'Enter the code')).toBeVisible();
  await user.type(getField(device, 'Code'), syncServer.inbox.getLastCode(OWNER_EMAIL));
  await user.activate(getButton(device, 'Delete account'));

  await expect(getMessages(device)).toContainText('Account deleted');
  await expect(getHeading(device, 'Sign in')).toBeVisible();
});
