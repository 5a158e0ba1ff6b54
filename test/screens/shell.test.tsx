import { render, screen } from '@testing-library/react-native';

import { AppStartup } from '../../src/core/AppStartup';
import { Root } from '../../src/Root';
import { pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { createEmptyApp, createLobbyApp } from './support/testApp';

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

test('after a render error a live broadcast can still be stopped', async () => {
  const app = await createLobbyApp();
  await app.broadcastCommands.startBeacon(app.door.id);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(app.library, 'getBeaconCount').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp(app, '/beacons');

  await pressControl('button', 'Stop broadcast');

  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  expect(app.radio.advertisedBeacon).toBeNull();
});
