import { SECRET_STORAGE_KEY } from '../../src/platform/desktop/hostProtocol';
import { FakeRadio } from '../support/FakeRadio';
import {
  getBroadcastSwitch,
  getButton,
  getOnAirBar,
  openLobbyGroup,
  openTab,
  startBroadcast,
  waitForGroupId,
} from './beaconFlows';
import { openDesktopApp } from './desktopSupport/openDesktopApp';
import { test as base, expect } from './support/fixtures';

type DesktopApp = Awaited<ReturnType<typeof openDesktopApp>> & { radio: FakeRadio };

const test = base.extend<{ app: DesktopApp }>({
  app: async ({ browser, user }, provide) => {
    const radio = new FakeRadio({ runsInBackground: true });
    const app = await openDesktopApp(browser, radio);
    await openLobbyGroup(user, app);
    // A reload must return to the group.
    await waitForGroupId(app);
    await provide({ ...app, radio });
    await app.close();
  },
});

test('a reload ends the broadcast and keeps access to the radio', async ({ app, user }) => {
  await startBroadcast(user, app);

  await app.page.reload();

  await expect.poll(() => app.radio.advertisedBeacon).toBeNull();
  await startBroadcast(user, app, 'Till');
  expect(app.radio.advertisedBeacon).toMatchObject({ minor: 8 });
});

test('every tab works under the content security policy', async ({ app, user }) => {
  const errors: string[] = [];
  app.page.on('pageerror', (error) => errors.push(error.message));
  app.page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });

  await app.page.reload();
  for (const name of ['Scan', 'Monitoring', 'Log', 'Settings']) await openTab(user, app, name);

  expect(errors).toEqual([]);
});

test('the window says so when its host stops', async ({ app, user }) => {
  await startBroadcast(user, app);

  await app.host.close();

  await expect(getOnAirBar(app)).toBeHidden();
  await expect(app.page.getByText('The program that runs the radio has stopped')).toBeVisible();
});

test('without an adapter, the app explains what is missing', async ({ app, user }) => {
  app.radio.setStatus({ bluetooth: 'unavailable', detail: 'This computer has no adapter.' });

  await user.activate(getBroadcastSwitch(app, 'Door'));

  await expect(app.page.getByText('This computer has no adapter.').last()).toBeVisible();
  await user.activate(getButton(app, 'Open settings'));
  await expect.poll(() => app.systemSettings.openedPages).toEqual(['bluetooth-unavailable']);
});

test('in a plain browser tab, the app explains that it has no radio', async ({ app, user }) => {
  await app.page.evaluate((key) => sessionStorage.removeItem(key), SECRET_STORAGE_KEY);
  await app.page.reload();

  await user.activate(getBroadcastSwitch(app, 'Door'));

  await expect(app.page.getByText('A browser can neither send nor hear').last()).toBeVisible();
  expect(app.radio.advertiseHistory).toEqual([]);
});
