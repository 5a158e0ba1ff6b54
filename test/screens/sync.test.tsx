import { screen } from 'expo-router/testing-library';

import { systemClock } from '../../src/platform/systemClock';
import { createTestPlatform } from '../support/testPlatform';
import { FakeNetwork } from '../sync/support/FakeNetwork';
import { MemoryBackend } from '../sync/support/MemoryBackend';
import { LOBBY_REGION } from '../sync/support/rows';
import { pressControl, typeText } from './support/actions';
import { advanceTime, renderApp } from './support/renderApp';
import { createLobbyApp } from './support/testApp';

const EMAIL = 'owner@example.com';

async function createSyncApp() {
  const backend = new MemoryBackend(systemClock);
  const network = new FakeNetwork(systemClock);
  const syncPlatform = {
    ...createTestPlatform().syncPlatform,
    createClient: (serverUrl) => network.wrapClient(serverUrl, backend.client),
  };
  return { ...(await createLobbyApp({ syncPlatform })), inbox: backend.inbox, network };
}

async function renderSignInForm() {
  const app = await createSyncApp();
  await renderApp(app, '/settings/account');
  return app;
}

async function requestCode({ serverUrl = 'sync.example.com', email = EMAIL } = {}) {
  await typeText('Server address', serverUrl);
  await typeText('E-mail address', email);
  await pressControl('button', 'Send code');
}

async function submitCode(code: string) {
  await typeText('Code', code);
  await pressControl('button', 'Sign in');
}

async function signIn({ inbox }, email = EMAIL) {
  await requestCode({ email });
  await submitCode(inbox.getLastCode(email));
}

test('Settings leads through sign-in to the status and the time of the last sync', async () => {
  const app = await createSyncApp();
  await renderApp(app, '/settings');
  await pressControl('button', /^Sign in, /);
  await signIn(app);

  expect(screen.getByText('https://sync.example.com')).toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
});

test('a server address without TLS is refused before any request', async () => {
  const { network } = await renderSignInForm();
  await requestCode({ serverUrl: 'http://sync.example.com' });

  expect(screen.getByText(/^Use an https:\/\/ address/)).toBeOnTheScreen();
  expect(network.calls).toEqual([]);
});

test('an unreachable server is reported, and the form keeps its text', async () => {
  const { network } = await renderSignInForm();
  network.setOffline(true);
  await requestCode();

  expect(screen.getByText('Could not reach the server')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('canceling the code step returns to the filled-in form', async () => {
  await renderSignInForm();
  await requestCode();
  await pressControl('button', 'Cancel');

  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('an early resend says how long to wait', async () => {
  await renderSignInForm();
  await requestCode();
  await advanceTime(15_000);
  await pressControl('button', 'Send a new code');

  expect(screen.getByText(/Try again in 45 seconds$/)).toBeOnTheScreen();
});

test('after a resend, the earlier code is wrong', async () => {
  const { inbox } = await renderSignInForm();
  await requestCode();
  const earlierCode = inbox.getLastCode(EMAIL);
  await advanceTime(60_000);
  await pressControl('button', 'Send a new code');
  await submitCode(earlierCode);

  expect(screen.getByText('Wrong code. Check the latest e-mail')).toBeOnTheScreen();
});

test('"Sync now" without a connection shows "Offline – will sync"', async () => {
  const app = await renderSignInForm();
  await signIn(app);
  app.network.setOffline(true);
  await pressControl('button', 'Sync now');

  expect(screen.getByText('Offline – will sync')).toBeOnTheScreen();
});

test('a rejected row is listed with its reason', async () => {
  const app = await createSyncApp();
  await app.database.transact(({ beacons }) =>
    beacons.set(app.door.id, { ...app.door, measuredPower: 0 }),
  );
  await renderApp(app, '/settings/account');
  await signIn(app);
  await pressControl('button', /^Items not synced/);

  expect(screen.getByText('Beacon 1/7 “Door”')).toBeOnTheScreen();
  expect(screen.getByText(/^measuredPower: /)).toBeOnTheScreen();
});

test('replacing lists the groups, the regions and the unsent changes first', async () => {
  const app = await createSyncApp();
  await app.libraryEditor.createRegion(LOBBY_REGION);
  app.network.getCallError = ({ method }) => (method === 'push' ? new Error('Failed') : null);
  await renderApp(app, '/settings/account');
  await signIn(app);
  await pressControl('button', 'Sign out');
  await signIn(app, 'other@example.com');
  await pressControl('button', 'Replace…');

  expect(screen.getByText('4 unsent changes will be lost')).toBeOnTheScreen();
  expect(screen.getByText('Lobby test')).toBeOnTheScreen();
  expect(screen.getByText('Region E2C56DB5')).toBeOnTheScreen();
  expect(app.library.rowCount).toBe(4);
});

test('copying into another account keeps the library and syncs it', async () => {
  const app = await renderSignInForm();
  await signIn(app);
  await pressControl('button', 'Sign out');
  await signIn(app, 'other@example.com');
  await pressControl('button', 'Copy into this account');

  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(app.library.groups).toMatchObject([{ name: 'Lobby test', dirty: false }]);
});
