import { screen } from 'expo-router/testing-library';

import { FakeRegionMonitor, LOBBY_REGION } from '../monitoring/FakeRegionMonitor';
import { createIds, mergeRegions } from '../monitoring/launchMonitoring';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';
import { pressControl, typeText } from './support/actions';
import { renderApp, TABLET_WINDOW } from './support/renderApp';
import { createEmptyApp } from './support/testApp';

async function createPhone(regionIds: string[] = []) {
  const services = await createEmptyApp({ regionMonitor: new FakeRegionMonitor() });
  await mergeRegions(services, regionIds);
  return services;
}

describe('the region list', () => {
  test('a device without a region monitor says what monitoring needs', async () => {
    await renderApp(await createEmptyApp(), '/monitoring');

    expect(screen.getByText('Background monitoring needs a phone or tablet')).toBeVisible();
  });

  test('an inside region shows its last event and the exit delay', async () => {
    const phone = await createPhone(['a']);
    const lastEventAt = new Date(2026, 2, 9, 14, 3, 7).getTime();
    phone.regionMonitor.setStatus({ regionId: 'a', state: 'inside', lastEventAt });
    await renderApp(phone, '/monitoring');

    expect(screen.getByText('Inside')).toBeVisible();
    expect(screen.getByText('2026-03-09 14:03:07')).toBeVisible();
    expect(screen.getByText('Exit takes 30 s or more of silence')).toBeVisible();
  });

  test('a toggle changes the monitored region', async () => {
    const phone = await createPhone(['a']);
    await renderApp(phone, '/monitoring');

    await pressControl('switch', /^Exit notification/);

    expect(phone.regionMonitor.regions).toMatchObject([{ notifyEntry: true, notifyExit: false }]);
  });

  test.each([
    [19, false],
    [20, true],
  ])('with %i regions, Add region has disabled=%s', async (regionCount, disabled) => {
    await renderApp(await createPhone(createIds('a', regionCount)), '/monitoring');

    expect(screen.getByRole('button', { name: 'Add region', disabled })).toBeVisible();
  });

  test('a synced region without a slot is marked', async () => {
    const phone = await createPhone(createIds('a', 20));
    await mergeRegions(phone, ['b']);
    await renderApp(phone, '/monitoring');

    expect(screen.getByText('Not monitored')).toBeVisible();
  });

  test.each([
    [{ bluetooth: 'off' }, 'bluetooth-off'],
    [{ bluetooth: 'denied' }, 'bluetooth-denied'],
    [{ isLocationServiceOn: false }, 'location-service-off'],
    [{ location: 'denied' }, 'location-denied'],
    [{ isLocationPrecise: false }, 'precise-location-off'],
    [{ location: 'when-in-use' }, 'always-location-denied'],
    [{ notifications: 'denied' }, 'notifications-denied'],
  ])('the banner for %j leads to the settings for %s', async (status, blocker) => {
    const phone = await createPhone(['a']);
    phone.radio.setStatus(status);
    await renderApp(phone, '/monitoring');

    await pressControl('button', /^Fix/);
    await pressControl('button', 'Open settings');

    expect(phone.systemSettings.openedPages).toEqual([blocker]);
  });
});

describe('the region editor', () => {
  test('saves major 0 as a value and an empty minor as any', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/monitoring/new');

    await typeText('UUID', LOBBY_UUID.toLowerCase());
    await typeText('Major', '0');
    await pressControl('button', 'Save');

    expect(phone.library.regions).toMatchObject([{ ...LOBBY_REGION, major: 0, minor: null }]);
  });

  test('fills the fields from a group and one of its beacons', async () => {
    const phone = await createPhone();
    await phone.libraryEditor.importGroups([{ ...LOBBY_GROUP, beacons: [DOOR_BEACON] }]);
    await renderApp(phone, '/monitoring/new');

    await pressControl('button', 'Choose a group');
    await pressControl('button', /^Lobby test/);
    await pressControl('button', 'Choose a beacon');
    await pressControl('button', /^Door/);
    await pressControl('button', 'Save');

    expect(phone.library.regions).toMatchObject([{ ...LOBBY_REGION, major: 1, minor: 7 }]);
  });

  test('refuses a minor once its major is cleared', async () => {
    await renderApp(await createPhone(['a']), '/monitoring/a');

    await typeText('Minor', '7');
    await typeText('Major', '');

    expect(screen.getByText('A minor needs a major')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('refuses a duplicate region', async () => {
    await renderApp(await createPhone(['a', 'b']), '/monitoring/b');

    await typeText('Major', '0');
    await pressControl('button', 'Save');

    expect(
      screen.getByText('A region with this UUID, major and minor already exists'),
    ).toBeVisible();
  });

  test('keeps a toggle changed in the list beside it', async () => {
    const phone = await createPhone(['a']);
    await renderApp(phone, '/monitoring/a', TABLET_WINDOW);

    await typeText('Major', '5');
    await pressControl('switch', /^Exit notification/);
    await pressControl('button', 'Save');

    expect(phone.library.regions).toMatchObject([{ major: 5, notifyExit: false }]);
  });

  test('deletes a region after confirmation', async () => {
    const phone = await createPhone(['a']);
    await renderApp(phone, '/monitoring/a');

    await pressControl('button', 'Delete region');
    await pressControl('button', 'Delete');

    expect(phone.regionMonitor.regions).toEqual([]);
    expect(screen.getByText('No regions yet')).toBeVisible();
  });
});

test('a notification that launched the app opens the log at its event', async () => {
  const regionMonitor = new FakeRegionMonitor();
  const event = regionMonitor.queueEvent();
  regionMonitor.tapNotification(event.id);

  await renderApp(await createEmptyApp({ regionMonitor }), '/');

  expect(screen).toHavePathname('/log');
  expect(screen.getByText(event.message)).toBeVisible();
  expect(screen.getByText('Selected event')).toBeVisible();
});
