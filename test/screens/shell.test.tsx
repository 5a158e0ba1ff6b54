import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Animated, BackHandler } from 'react-native';

import { AppStartup } from '../../src/core/AppStartup';
import { UserError } from '../../src/core/common/errors';
import { serializeExportFile } from '../../src/core/transfer/exportFile';
import { Root } from '../../src/Root';
import { deliverBeacon } from '../scan/scanSupport';
import { LOBBY_GROUP } from '../support/testPlatform';
import { pressControl, typeText } from './support/actions';
import { advanceTime, renderApp, TABLET_WINDOW } from './support/renderApp';
import { createEmptyApp, createLobbyApp } from './support/testApp';

function listAnnouncements() {
  const { mock } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  return mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());

test('a failed start shows its reason', async () => {
  render(<Root startup={new AppStartup(() => Promise.reject(new Error('Disk full')))} />);

  expect(await screen.findByText('Disk full')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an unknown address offers the way back to the groups', async () => {
  await renderApp(await createEmptyApp(), '/no/such/screen');

  await pressControl('button', 'Go to Beacons');

  expect(screen.getByText('No beacon groups yet')).toBeVisible();
});

test.each([
  ['a screen', {}],
  ['the list pane', TABLET_WINDOW],
])('after a render error in %s a broadcast can still be stopped', async (_name, window) => {
  const app = await createLobbyApp();
  await app.broadcastCommands.startBeacon(app.door.id);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(app.library, 'getBeaconCount').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp(app, '/beacons', window);

  await pressControl('button', 'Stop broadcast');

  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  expect(app.radio.advertisedBeacon).toBeNull();
});

describe('a screen reader', () => {
  test('hears a notice', async () => {
    const app = await createLobbyApp();
    await renderApp(app, `/beacons/${app.group.id}`);

    await pressControl('switch', 'Broadcast Door');
    await pressControl('switch', 'Broadcast Till');

    expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^Door 1\/7 was turned off/));
  });

  test('hears a failed command', async () => {
    const app = await createLobbyApp();
    app.radio.advertiseError = new UserError('Too many advertisers');
    await renderApp(app, `/beacons/${app.group.id}`);

    await pressControl('switch', 'Broadcast Door');

    expect(listAnnouncements()).toEqual(['Too many advertisers']);
  });

  test('hears the error of a field once', async () => {
    await renderApp(await createEmptyApp(), '/beacons/new');

    await typeText('UUID', '123');
    await typeText('UUID', '1234');

    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Not a valid UUID/)]);
  });

  test('hears nothing of changing readings', async () => {
    const app = await createLobbyApp();
    await renderApp(app, '/scan');
    await pressControl('button', 'Start scan');
    jest.clearAllMocks();

    for (const rssi of [-40, -60, -80]) {
      await act(async () => deliverBeacon(app.radio, { rssi }));
      await advanceTime(1_000);
    }

    expect(screen.getByRole('button', { name: /^1\/7, .*−80 dBm/ })).toBeVisible();
    expect(listAnnouncements()).toEqual([]);
  });

  test.each([
    ['increment', '2.1'],
    ['decrement', '1.9'],
  ])('can %s a slider by one step', async (actionName, expectedText) => {
    await renderApp(await createEmptyApp(), '/settings');
    const slider = screen.getByRole('adjustable', { name: 'Path-loss exponent' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  });
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, a broadcast starts %i animations', async (isReduced, expectedCount) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
  const startLoop = jest.spyOn(Animated, 'loop');
  const app = await createLobbyApp();
  await renderApp(app, `/beacons/${app.group.id}`);

  await pressControl('switch', 'Broadcast Door');

  expect(startLoop).toHaveBeenCalledTimes(expectedCount);
});

test('the system’s back action returns from the import preview to the text', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exportText = serializeExportFile([{ ...LOBBY_GROUP, beacons: [] }]);
  await renderApp(await createEmptyApp(), '/beacons');
  await pressControl('button', 'Import');
  await typeText('Export text', exportText);
  await pressControl('button', 'Preview');

  // The system calls the newest listener first.
  const [, handleBack] = addListener.mock.lastCall;
  await act(async () => handleBack());

  expect(screen.getByLabelText('Export text')).toHaveProp('value', exportText);
});

test('a dialog does not cover a screen that a notification opens', async () => {
  await renderApp(await createLobbyApp(), '/beacons/scenarios');
  await pressControl('button', /^From a group/);

  await act(async () => router.navigate('/log'));

  expect(screen.queryByText('Visit each beacon', { includeHiddenElements: true })).toBeNull();
});

test('Done on a number pad closes the keyboard and not the editor', async () => {
  const app = await createLobbyApp();
  await renderApp(app, `/beacons/${app.group.id}/${app.door.id}`);

  fireEvent(screen.getByLabelText('Major'), 'submitEditing');
  await advanceTime();

  expect(screen.getByLabelText('Major').props).toMatchObject({
    enterKeyHint: 'done',
    submitBehavior: 'blurAndSubmit',
  });
});
