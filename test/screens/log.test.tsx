import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { pressControl } from './support/actions';
import { advanceTime, renderApp } from './support/renderApp';
import { createEmptyApp } from './support/testApp';

async function createAppWithEvents() {
  const app = await createEmptyApp();
  app.log.addEvent({ id: 'stale', at: 2_000, type: 'beacon_stale', message: '1/7 is stale' });
  app.log.addEvent({ id: 'found', at: 1_000, type: 'beacon_found', message: 'Found 1/7' });
  await app.log.flush();
  return app;
}

async function createRelaunchedApp() {
  return createEmptyApp({ logStorage: (await createAppWithEvents()).logStorage });
}

/** The list positions its cells absolutely, in any tree order. */
function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

function getMessages() {
  return screen
    .queryAllByText(/1\/7/)
    .sort((left, right) => getCellTop(left) - getCellTop(right))
    .map((element) => element.props.children);
}

async function filterStaleEvents() {
  await pressControl('button', 'Filter');
  await pressControl('checkbox', 'beacon_stale, 1 event');
  await pressControl('button', 'Done');
}

test('events are listed in time order', async () => {
  await renderApp(await createAppWithEvents(), '/log');

  expect(getMessages()).toEqual(['Found 1/7', '1/7 is stale']);
});

test('the filter hides other types', async () => {
  await renderApp(await createAppWithEvents(), '/log');

  await filterStaleEvents();

  expect(getMessages()).toEqual(['1/7 is stale']);
});

test('Share gives the listed events as CSV', async () => {
  const app = await createAppWithEvents();
  await renderApp(app, '/log');
  await filterStaleEvents();

  await pressControl('button', 'Share');

  expect(app.files.sharedFiles[0].text).toBe(
    '\uFEFFtime,type,uuid,major,minor,message\n1970-01-01T00:00:02.000Z,beacon_stale,,,,1/7 is stale\n',
  );
});

test('Clear empties the session after confirmation', async () => {
  await renderApp(await createAppWithEvents(), '/log');

  await pressControl('button', 'Clear');
  await pressControl('button', 'Clear log');
  await advanceTime(500);

  expect(screen.getByText('No events yet')).toBeVisible();
});

test('an earlier session stays readable', async () => {
  await renderApp(await createRelaunchedApp(), '/log');
  expect(getMessages()).toEqual([]);

  await pressControl('button', /^This session/);
  await pressControl('radio', /^Earlier session/);

  expect(getMessages()).toEqual(['Found 1/7', '1/7 is stale']);
});

test('a link to an event opens its session and marks it', async () => {
  await renderApp(await createRelaunchedApp(), '/log?eventId=found');
  await advanceTime(500);

  expect(getMessages()).toContain('Found 1/7');
  expect(screen.getByText('Selected event')).toBeVisible();
});
