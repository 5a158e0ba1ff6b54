import { act, screen } from 'expo-router/testing-library';

import { BLOCKER_TITLES } from '../../src/core/radio/blockers';
import { READY_STATUS } from '../../src/core/radio/Radio';
import { pressControl } from './support/actions';
import { advanceTime, renderApp } from './support/renderApp';
import { createEmptyApp } from './support/testApp';

async function renderSettings() {
  const app = await createEmptyApp();
  await renderApp(app, '/settings');
  return app;
}

async function renderPermissionScreen(status, activity = 'monitor') {
  const app = await createEmptyApp();
  app.radio.setStatus(status);
  await renderApp(app, `/permission?activity=${activity}`);
  return app;
}

describe('settings', () => {
  test.each([
    ['button', 'Increase Stale timeout', { staleSeconds: 11 }],
    ['button', 'Decrease Path-loss exponent', { pathLossN: 1.9 }],
    ['switch', 'Smooth the signal', { smoothRssi: false }],
    ['switch', 'Allow automation links', { allowAutomationLinks: true }],
    ['radio', 'Dark', { theme: 'dark' }],
  ])('the %s "%s" stores %j', async (role, name, expected) => {
    const app = await renderSettings();

    await pressControl(role, name);

    expect(app.settings.value).toMatchObject(expected);
  });

  test('a slider returns to the stored value after a failed write', async () => {
    const app = await renderSettings();
    app.storage.writeError = new Error('Disk full');

    await pressControl('button', 'Increase Stale timeout');

    expect(screen.getByText('Could not save')).toBeVisible();
    expect(screen.getByRole('adjustable', { name: 'Stale timeout' })).toHaveAccessibilityValue({
      text: '10 s',
    });
  });

  test('the license is named', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: /^License, AGPL-3.0/ })).toBeVisible();
  });
});

describe('the permission screen', () => {
  test.each([
    ['bluetooth-unavailable', { bluetooth: 'unavailable' }],
    ['bluetooth-denied', { bluetooth: 'denied' }],
    ['bluetooth-off', { bluetooth: 'off' }],
    ['location-service-off', { isLocationServiceOn: false }],
    ['location-denied', { location: 'denied' }],
    ['precise-location-off', { isLocationPrecise: false }],
    ['always-location-denied', { location: 'when-in-use' }],
    ['notifications-denied', { notifications: 'denied' }],
  ])('names %s and opens its page of the system settings', async (blocker, status) => {
    const app = await renderPermissionScreen(status);

    await pressControl('button', 'Open settings');

    expect(screen.getByRole('heading', { name: BLOCKER_TITLES[blocker] })).toBeVisible();
    expect(app.systemSettings.openedPages).toEqual([blocker]);
  });

  test('shows the explanation that the radio gives', async () => {
    await renderPermissionScreen(
      { canAdvertise: false, detail: 'The adapter has no free slot.' },
      'broadcast',
    );

    expect(screen.getByText('The adapter has no free slot.')).toBeVisible();
  });

  test('reads the permission again on return from the system settings', async () => {
    const app = await renderPermissionScreen({ location: 'denied' });

    act(() => app.lifecycle.setForeground(false));
    app.radio.status = READY_STATUS;
    act(() => app.lifecycle.setForeground(true));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Ready to monitor' })).toBeVisible();
  });
});
