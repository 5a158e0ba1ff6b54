import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFileText, DOOR, TILL, WALK } from '../scenario/support';
import { pressControl, typeText } from './support/actions';
import { advanceTime, renderApp } from './support/renderApp';
import { createLobbyApp } from './support/testApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderScenario(subpath = '') {
  const app = await createLobbyApp();
  const scenarioId = await app.scenarioStore.addScenario(WALK);
  await renderApp(app, `/beacons/scenarios/${scenarioId}${subpath}`);
  return { ...app, getScenario: () => app.scenarioStore.getScenario(scenarioId) };
}

test('a scenario made from a group plays after the group is deleted', async () => {
  const app = await createLobbyApp();
  await renderApp(app, '/beacons/scenarios');
  await pressControl('button', /^From a group/);
  await pressControl('button', /^Enter and exit/);
  await act(() => app.libraryEditor.deleteGroup(app.group.id));
  await pressControl('button', 'Play');

  expect(app.radio.advertisedBeacon).toMatchObject({ major: 1, minor: 7 });
});

test('the bar shows the step and its time left', async () => {
  await renderScenario();
  await pressControl('button', 'Play');
  await advanceTime(14_000);

  expect(screen.getByText('Step 2/3 · 0:16')).toBeVisible();
});

test('a pause that the user did not ask for shows its reason and offers Resume', async () => {
  const { radio } = await renderScenario();
  await pressControl('button', 'Play');
  await act(async () => radio.setStatus({ bluetooth: 'off' }));

  expect(screen.getByRole('alert', { name: 'Bluetooth is off' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Resume scenario' })).toBeVisible();
});

test('the bar stops saying that Bluetooth is off once it is on', async () => {
  const { radio } = await renderScenario();
  await pressControl('button', 'Play');
  await act(async () => radio.setStatus({ bluetooth: 'off' }));
  await act(async () => radio.setStatus({ bluetooth: 'on' }));

  expect(screen.getByRole('alert', { name: 'Bluetooth is on again' })).toBeVisible();
});

test('a ramp survives a switch to silence and back', async () => {
  const { getScenario } = await renderScenario('/steps/1');
  await pressControl('radio', 'Ramp');
  await typeText('Ramp to', '-70');
  await pressControl('radio', 'Silence');
  await pressControl('radio', 'Beacon');
  await pressControl('button', 'Save');

  expect(getScenario().steps[0].rampTo).toBe(-70);
});

test('a new step takes a saved beacon and a position', async () => {
  const { getScenario } = await renderScenario('/steps/new');
  await pressControl('button', 'Use a saved beacon');
  await pressControl('button', /^Door 1\/7/);
  await typeText('Position', '2');
  await pressControl('button', 'Save');

  expect(getScenario().steps.map(({ beacon }) => beacon)).toEqual([DOOR, DOOR, undefined, TILL]);
});

test('"Appear at" sets the end of a ramp', async () => {
  const { getScenario } = await renderScenario('/steps/1');
  await pressControl('radio', 'Ramp');
  await pressControl('button', /end of the ramp/);
  await typeText('Distance the receiver should report', '0,2');
  await typeText('Real distance', '2');
  await pressControl('button', 'Use this power');
  await pressControl('button', 'Save');

  expect(getScenario().steps[0]).toMatchObject({ beacon: DOOR, rampTo: -79 });
});

test('"Appear at" refuses a distance that is out of reach, and names the range', async () => {
  await renderScenario('/steps/1');
  await pressControl('button', 'Appear at…');
  await typeText('Distance the receiver should report', '200');
  await pressControl('button', 'Use this power');

  expect(screen.getByText('Out of reach. Enter 0.01 m to 89.13 m')).toBeVisible();
});

test('a double tap on Save adds one step', async () => {
  const { getScenario } = await renderScenario('/steps/new');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressControl('button', 'Save');

  expect(getScenario().steps).toHaveLength(4);
});

test('a failed save is shown and keeps what was typed', async () => {
  const { storage } = await renderScenario('/steps/1');
  storage.writeError = new Error('Disk full');
  await typeText('Duration', '45');
  await pressControl('button', 'Save');

  expect(screen.getByText('Could not save')).toBeVisible();
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('45');
});

test('the name and the repeat count are saved', async () => {
  const { getScenario } = await renderScenario('/edit');
  await typeText('Name', 'Tour');
  await typeText('Times to play', '3');
  await pressControl('button', 'Save');

  expect(getScenario()).toMatchObject({ name: 'Tour', repeat: 3 });
});

test('a bad import names the step and the field', async () => {
  await renderApp(await createLobbyApp(), '/beacons/scenarios/import');
  await typeText('Scenario text', createFileText({ steps: [{ seconds: 5 }, { seconds: 0 }] }));
  await pressControl('button', 'Preview');

  expect(screen.getByText(/^Step 2, seconds is 0/)).toBeVisible();
});

test('"Copy link" copies the link that plays the scenario', async () => {
  await renderScenario();
  await pressControl('button', 'Copy link');

  expect(setStringAsync).toHaveBeenCalledWith('blebeacon://scenario/start?name=Walk');
});

test('"Allow automation links" runs a link without confirmation', async () => {
  const app = await createLobbyApp();
  await app.scenarioStore.addScenario(WALK);
  await renderApp(app, '/settings');
  await pressControl('switch', /^Allow automation links/);
  await act(async () => app.linkSource.openLink('blebeacon://scenario/start?name=Walk'));

  expect(app.radio.advertisedBeacon).toMatchObject({ major: 1, minor: 7 });
});
