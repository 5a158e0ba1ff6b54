import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';

import { UserError } from '../../src/core/common/errors';
import { pressControl, typeText } from './support/actions';
import { advanceTime, renderApp } from './support/renderApp';
import { createLobbyApp } from './support/testApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

async function renderGroupDetail() {
  const app = await createLobbyApp();
  await renderApp(app, `/beacons/${app.group.id}`);
  return app;
}

async function renderDoorEditor() {
  const app = await renderGroupDetail();
  await pressControl('button', /^Door, /);
  return app;
}

async function decrementPower(elapsedMs = 0) {
  const slider = screen.getByRole('adjustable', { name: 'Measured power at 1 m' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceTime(elapsedMs);
}

describe('broadcasting', () => {
  test('shows Live only after the radio confirms', async () => {
    const app = await renderGroupDetail();
    app.radio.latencyMs = 1_000;

    await pressControl('switch', 'Broadcast Door');
    expect(screen.getByText('Starting')).toBeVisible();
    expect(screen.queryByText('Live')).toBeNull();
    await advanceTime(1_000);

    expect(screen.getByText('Live')).toBeVisible();
  });

  test('shows a refusal by the radio and leaves the switch off', async () => {
    const app = await renderGroupDetail();
    app.radio.advertiseError = new UserError('Too many advertisers');

    await pressControl('switch', 'Broadcast Door');

    expect(screen.getByText('Too many advertisers')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Broadcast Door' })).not.toBeChecked();
  });

  test('can be stopped from another tab', async () => {
    const app = await renderGroupDetail();
    await pressControl('switch', 'Broadcast Door');
    await pressControl('tab', 'Settings');

    await pressControl('button', 'Stop broadcast');

    expect(app.radio.advertisedBeacon).toBeNull();
  });
});

describe('the screen stays awake', () => {
  test('while a beacon is live', async () => {
    await renderGroupDetail();
    jest.clearAllMocks();

    await pressControl('switch', 'Broadcast Door');
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await pressControl('button', 'Stop broadcast');

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  });

  test('during a scan only if the setting is on', async () => {
    const app = await createLobbyApp();
    await app.settings.update((settings) => ({ ...settings, keepAwake: false }));
    await renderApp(app, '/scan');
    jest.clearAllMocks();

    await pressControl('button', 'Start scan');
    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
    await pressControl('tab', 'Settings');
    await pressControl('switch', 'Keep screen awake while scanning');

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the beacon editor', () => {
  test('suggests the next free minor, with its hex value', async () => {
    await renderGroupDetail();

    await pressControl('button', 'Add beacon');

    expect(screen.getByLabelText('Minor')).toHaveDisplayValue('9');
    expect(screen.getByText('0x0009')).toBeVisible();
  });

  test('refuses a major out of range', async () => {
    const app = await renderDoorEditor();

    await typeText('Major', '65536');
    await pressControl('button', 'Save');

    expect(screen.getByText('Enter a whole number from 0 to 65535')).toBeVisible();
    expect(app.library.getBeacon(app.door.id).major).toBe(1);
  });

  test('stores the power of a beacon that is off only on Save', async () => {
    const app = await renderDoorEditor();

    await decrementPower(1_000);
    expect(app.library.getBeacon(app.door.id).measuredPower).toBe(-59);
    await pressControl('button', 'Save');

    expect(screen.getByRole('button', { name: 'Door, 1/7, −60 dBm' })).toBeVisible();
  });

  test('puts the last value of a drag on the air within 250 ms, with one write per 250 ms', async () => {
    const app = await renderDoorEditor();
    await pressControl('switch', 'Broadcast Door');
    await advanceTime(1_000);
    const commit = jest.spyOn(app.storage, 'commit');

    for (let stepIndex = 0; stepIndex < 10; stepIndex++) await decrementPower(30);
    await advanceTime(220);

    expect(app.radio.advertisedBeacon.measuredPower).toBe(-69);
    expect(commit).toHaveBeenCalledTimes(3);
  });

  test('has nothing to discard right after a live power change', async () => {
    const app = await renderDoorEditor();
    await pressControl('switch', 'Broadcast Door');
    await decrementPower();
    await decrementPower();

    await pressControl('button', 'Back');
    await advanceTime(500);

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(app.radio.advertisedBeacon.measuredPower).toBe(-61);
  });

  test('keeps a typed label through a live power change', async () => {
    await renderDoorEditor();
    await pressControl('switch', 'Broadcast Door');

    await typeText('Label', 'Gate');
    await decrementPower(500);
    await decrementPower(500);

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gate');
  });

  test('broadcasts the values in the form when its switch is turned on', async () => {
    const app = await renderDoorEditor();

    await typeText('Minor', '0x10');
    await pressControl('switch', 'Broadcast Door');

    expect(app.radio.advertisedBeacon).toMatchObject({ major: 1, minor: 16 });
  });

  test('deletes the beacon after confirmation', async () => {
    const app = await renderDoorEditor();
    await typeText('Label', 'Gate');

    await pressControl('button', 'Delete beacon');
    await pressControl('button', 'Delete');

    expect(app.library.getBeacons(app.group.id)).toEqual([app.till]);
    expect(screen.getByRole('heading', { name: '1 beacon' })).toBeVisible();
  });
});
