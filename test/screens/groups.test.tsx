import { act, screen } from 'expo-router/testing-library';

import { LOBBY_UUID } from '../support/testPlatform';
import { pressControl, typeText } from './support/actions';
import { renderApp, TABLET_WINDOW } from './support/renderApp';
import { createEmptyApp, createLobbyApp } from './support/testApp';

describe('the groups list', () => {
  test('says that it is empty and offers to create a group', async () => {
    await renderApp(await createEmptyApp(), '/');
    expect(screen.getByText('No beacon groups yet')).toBeVisible();

    await pressControl('button', 'Create a group');

    expect(screen.getByRole('heading', { name: 'New group' })).toBeVisible();
  });

  test('shows the shortened UUID, the beacon count and the live badge', async () => {
    const app = await createLobbyApp();
    await app.broadcastCommands.startBeacon(app.door.id);

    await renderApp(app, '/beacons');

    expect(
      screen.getByRole('button', { name: 'Lobby test, E2C56DB5…96E0, 2 beacons, Live' }),
    ).toBeVisible();
  });

  test('stands beside the detail on a tablet', async () => {
    await renderApp(await createLobbyApp(), '/beacons', TABLET_WINDOW);

    await pressControl('button', /^Lobby test/);

    expect(screen.getByRole('button', { name: 'New group' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Broadcast Door' })).toBeVisible();
  });
});

describe('the group editor', () => {
  test('normalizes a pasted UUID and opens the new group', async () => {
    await renderApp(await createEmptyApp(), '/beacons/new');

    await typeText('Name', 'Lobby test');
    await typeText('UUID', ' {e2c56db5dffb48d2b060d0f5a71096e0} ');
    await pressControl('button', 'Save');

    expect(screen.getByRole('button', { name: `UUID ${LOBBY_UUID}, copy` })).toBeVisible();
  });

  test('keeps both a typed name and a UUID that a sync changed meanwhile', async () => {
    const app = await createLobbyApp();
    const proximityUuid = '11111111-1111-1111-1111-111111111111';
    await renderApp(app, `/beacons/${app.group.id}/edit`);

    await typeText('Name', 'Atrium');
    await act(() => app.libraryEditor.updateGroup(app.group.id, { proximityUuid }));
    await pressControl('button', 'Save');

    expect(app.library.groups).toMatchObject([{ name: 'Atrium', proximityUuid }]);
  });
});

describe('group detail', () => {
  test('deletes the group after confirmation, and stops its broadcast', async () => {
    const app = await createLobbyApp();
    await renderApp(app, `/beacons/${app.group.id}`);
    await pressControl('switch', 'Broadcast Door');

    await pressControl('button', 'Delete group');
    expect(app.radio.advertisedBeacon).not.toBeNull();
    await pressControl('button', 'Delete');

    expect(app.radio.advertisedBeacon).toBeNull();
    expect(screen.getByText('No beacon groups yet')).toBeVisible();
  });

  test('marks a pair that a sync duplicated, and refuses to export it', async () => {
    const app = await createLobbyApp();
    await app.database.transact((changes) =>
      changes.beacons.set(app.till.id, { ...app.till, minor: 7 }),
    );
    await renderApp(app, `/beacons/${app.group.id}`);

    await pressControl('button', 'Export');

    expect(screen.getAllByText('Duplicate pair')).toHaveLength(2);
    expect(screen.getByText('“Lobby test” has more than one beacon 1/7')).toBeVisible();
    expect(app.files.sharedFiles).toEqual([]);
  });

  test('says so when a sync deletes the group', async () => {
    const app = await createLobbyApp();
    await renderApp(app, `/beacons/${app.group.id}`);

    await act(() => app.libraryEditor.deleteGroup(app.group.id));

    expect(screen.getByText('This group no longer exists')).toBeVisible();
  });
});

describe('import', () => {
  test('previews a duplicate UUID under its new name, and adds it only when asked', async () => {
    const app = await createLobbyApp();
    await renderApp(app, '/beacons');
    await pressControl('button', 'Export all');
    app.files.fileToOpen = app.files.sharedFiles[0];

    await pressControl('button', 'Import');
    await pressControl('button', 'Open file');
    expect(screen.getByText('Lobby test (imported)')).toBeVisible();
    expect(app.library.groups).toHaveLength(1);
    await pressControl('button', 'Add 1 group');

    expect(
      screen.getByRole('button', { name: /^Lobby test \(imported\), .*2 beacons/ }),
    ).toBeVisible();
  });

  test('shows the rejection line and its cause', async () => {
    await renderApp(await createEmptyApp(), '/beacons/import');

    await typeText('Export text', '{"format":"beacon-groups","version":2}');
    await pressControl('button', 'Preview');

    expect(screen.getByText('Not a valid beacon export')).toBeVisible();
    expect(screen.getByText(/newer version/)).toBeVisible();
  });
});
