import { act, screen } from 'expo-router/testing-library';

import { MAX_OTHER_FRAME_COUNT } from '../../src/core/scan/OtherTraffic';
import { PAYLOADS } from '../frames/payloads';
import { deliverBeacon, deliverPayload, DOOR_SIGHTING, OTHER_UUID } from '../scan/scanSupport';
import { FakeRadio } from '../support/FakeRadio';
import { LOBBY_UUID } from '../support/testPlatform';
import { pressControl, typeText } from './support/actions';
import { advanceTime, renderApp, TABLET_WINDOW } from './support/renderApp';
import { createEmptyApp, createLobbyApp } from './support/testApp';

const DOOR_QUERY = `?uuid=${LOBBY_UUID}&major=1&minor=7`;

async function renderRunningScan(radio = new FakeRadio(), window = {}) {
  const app = await createLobbyApp({ radio });
  await renderApp(app, '/scan', window);
  await pressControl('button', 'Start scan');
  return app;
}

test('the dashboard lists a heard beacon with its saved label', async () => {
  const { radio } = await renderRunningScan();
  expect(screen.getByText('No beacons heard yet')).toBeOnTheScreen();
  await act(async () => deliverBeacon(radio));
  expect(
    screen.getByRole('button', { name: /^1\/7, Near, 2.00 m, −65 dBm, Door/ }),
  ).toBeOnTheScreen();
});

test('the dashboard says when a limit leaves transmitters out', async () => {
  const { radio } = await renderRunningScan();
  for (let index = 0; index <= MAX_OTHER_FRAME_COUNT; index++)
    deliverPayload(radio, PAYLOADS.eddystoneTlm, `${index}`);
  await advanceTime(250);
  expect(screen.getByText('Too many beacons to list')).toBeOnTheScreen();
});

test('the detail shows the chart, the formula and the frame beside the list', async () => {
  const { radio } = await renderRunningScan(new FakeRadio(), TABLET_WINDOW);
  await act(async () => deliverBeacon(radio));
  await pressControl('button', /^1\/7, /);
  expect(screen.getByText(/^Heard in 1 of the last 60 seconds, steady at −65/)).toBeOnTheScreen();
  expect(screen.getByText('10^((−59 − (−65.0)) / (10 × 2))')).toBeOnTheScreen();
  expect(screen.getByText('4C 00')).toBeOnTheScreen();
});

test('the detail labels a ranged distance as the system’s estimate', async () => {
  const { radio } = await renderRunningScan(new FakeRadio({ hasRawFrames: false }));
  await act(async () =>
    radio.scanListener?.onRangedBeacon({ ...DOOR_SIGHTING, accuracyM: 1.234, proximity: 'near' }),
  );
  await pressControl('button', /^1\/7, Near, 1.23 m/);
  expect(screen.getByText('Near · system estimate')).toBeOnTheScreen();
});

test('a radio that needs a UUID opens the chooser, which refuses an invalid one', async () => {
  await renderApp(await createEmptyApp({ radio: new FakeRadio({ hasRawFrames: false }) }), '/scan');
  await pressControl('button', 'Start scan');
  await typeText('UUID', '1234');
  await pressControl('button', 'Done');
  expect(screen.getByText(/^Not a valid UUID/)).toBeOnTheScreen();
});

test('Done keeps checked groups and a UUID that was typed but not added', async () => {
  const { radio } = await renderRunningScan();
  await pressControl('button', /^Scan for: /);
  await pressControl('checkbox', /^Lobby test/);
  await typeText('UUID', OTHER_UUID);
  await pressControl('button', 'Done');
  expect(radio.scannedUuids).toEqual([LOBBY_UUID, OTHER_UUID]);
});

test('calibration applies its value to the saved beacon', async () => {
  const app = await createLobbyApp();
  await renderApp(app, `/scan/calibrate${DOOR_QUERY}`);
  await pressControl('button', 'Start sampling');
  await act(async () => {
    for (let index = 0; index < 25; index++) deliverBeacon(app.radio, { rssi: -63 });
  });
  await advanceTime(15_000);
  expect(screen.getByRole('progressbar', { name: 'Sampling' })).toHaveAccessibilityValue({
    now: 50,
  });
  await advanceTime(15_000);
  await pressControl('button', 'Apply to Door');
  expect(app.library.getBeacon(app.door.id)?.measuredPower).toBe(-63);
});

test('calibration explains too few packets', async () => {
  await renderApp(await createLobbyApp(), `/scan/calibrate${DOOR_QUERY}`);
  await pressControl('button', 'Start sampling');
  await advanceTime(30_000);
  expect(screen.getByText(/^0 packets arrived, and a value needs 20/)).toBeOnTheScreen();
});

test('the help screen names a wrong company id', async () => {
  const { radio } = await renderRunningScan();
  deliverPayload(radio, PAYLOADS.wrongCompanyId);
  await pressControl('button', "Why can't I see it?");
  expect(screen.getByText(/iBeacon layout under 0x0059/)).toBeOnTheScreen();
});
