import { LOBBY_GROUP } from '../../support/testPlatform';
import { createGroup, getButton, getField, getHeading, getRow, openTab } from '../beaconFlows';
import { openDesktopApp } from '../desktopSupport/openDesktopApp';
import { expect } from '../support/fixtures';
import { getSyncStatus, signIn, test } from '../syncFlows';

async function checkOfflineSync({ user, syncServer, first, second, setFirstOffline }) {
  await signIn(user, first, syncServer);
  await signIn(user, second, syncServer);
  await openTab(user, second, 'Beacons');
  await openTab(user, first, 'Beacons');
  await createGroup(user, first);
  await expect(getRow(second, LOBBY_GROUP.name)).toBeVisible();

  await setFirstOffline(true);
  await user.activate(getButton(first, 'Edit group'));
  await user.type(getField(first, 'Name'), 'Atrium');
  await user.activate(getButton(first, 'Save'));
  await expect(getHeading(first, 'Atrium')).toBeVisible();
  await openTab(user, first, 'Settings');
  await expect(getSyncStatus(first, 'Offline – will sync')).toBeVisible();
  await expect(getRow(second, LOBBY_GROUP.name)).toBeVisible();

  await setFirstOffline(false);
  await expect(getRow(second, 'Atrium')).toBeVisible();
  await expect(getSyncStatus(first, 'Synced')).toBeVisible();
}

test('Check 12: an offline edit reaches a second phone (iphone)', async ({
  syncServer,
  lab,
  user,
}) => {
  const first = await lab.openDevice({ name: 'A' });
  const second = await lab.openDevice({ name: 'B', kind: 'iphone' });
  const setFirstOffline = (isOffline) => first.setOffline(isOffline);

  await checkOfflineSync({ user, syncServer, first, second, setFirstOffline });
});

test('Check 12: an offline edit reaches a second production desktop app', async ({
  syncServer,
  browser,
  user,
}) => {
  const first = await openDesktopApp(browser);
  const second = await openDesktopApp(browser);
  const setFirstOffline = (isOffline) => first.context.setOffline(isOffline);

  try {
    await checkOfflineSync({ user, syncServer, first, second, setFirstOffline });
  } finally {
    await Promise.all([first.close(), second.close()]);
  }
});
