import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DOOR_PAYLOAD } from '../lab/support';
import { DOOR_IBEACON } from '../support/testPlatform';
import {
  addBeacon,
  createGroup,
  getBroadcastSwitch,
  getButton,
  getField,
  getHeading,
  getMessages,
  getOnAirBar,
  getRow,
  openTab,
} from './beaconFlows';
import { getReadingRow, startScan } from './scanFlows';
import { expect, test } from './support/fixtures';
import { getSyncStatus } from './syncFlows';

function getFramedDevice(page: Page, name: string) {
  return { page: page.getByTitle(`Screen of ${name}`).contentFrame() };
}

function getMarker(page: Page, name: string) {
  return page
    .getByRole('region', { name: 'Floor plan' })
    .getByRole('button', { name: new RegExp(`^${name}, `) });
}

/** Drags the marker of Android B to `offsetX` pixels right of that of Android A. */
async function dragSecondPhone(page: Page, offsetX: number) {
  const { x, y, width, height } = await getMarker(page, 'Android A').boundingBox();
  await getMarker(page, 'Android B').hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Opens a scanning device in a window of its own, and the lab page beside it. */
async function openScannerAndLabPage(user, lab) {
  const scanner = await lab.openDevice({ name: 'A' });
  await startScan(user, scanner);
  return { scanner, page: await lab.openLabPage() };
}

async function playRecording(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton({ page }, 'Play a recording').click();
  await (
    await fileChooser
  ).setFiles({ name: 'walk.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('a new user follows a beacon from Immediate to Far and to Stale', async ({ lab, user }) => {
  const page = await lab.openLabPage(['android', 'android']);
  const broadcaster = getFramedDevice(page, 'Android A');
  const scanner = getFramedDevice(page, 'Android B');
  const reading = getReadingRow(scanner, '1/7');

  await createGroup(user, broadcaster);
  await addBeacon(user, broadcaster);
  await getBroadcastSwitch(broadcaster, 'Door').click();
  await getButton(broadcaster, 'Allow').click();

  await openTab(user, scanner, 'Scan');
  await getButton(scanner, 'Start scan').click();
  for (const name of ['use Bluetooth', 'use your location']) {
    await scanner.page.getByRole('dialog', { name }).getByRole('button', { name: 'Allow' }).click();
  }
  await expect(reading).toContainText('2.00 m');

  await dragSecondPhone(page, 16);
  await expect(reading).toContainText('Immediate');
  await dragSecondPhone(page, 270);
  await expect(reading).toContainText('Far');

  await getRow(broadcaster, 'Door').click();
  await user.setSlider(broadcaster.page.getByRole('slider', { name: 'Measured power' }), -70);
  await expect(reading).toContainText('Near');

  await getButton(broadcaster, 'Stop broadcast').click();
  await expect(reading).toContainText('Stale', { timeout: 30_000 });
  await openTab(user, scanner, 'Log');
  await expect(scanner.page.getByText('beacon_stale', { exact: true })).toBeVisible();
});

test('"Back" on one phone does not navigate the other', async ({ lab }) => {
  const page = await lab.openLabPage(['android', 'android']);
  const first = getFramedDevice(page, 'Android A');
  const second = getFramedDevice(page, 'Android B');
  await getButton(first, 'Import').click();
  await getButton(second, 'Import').click();

  await getButton(first, 'Back').click();

  const getFramePaths = () =>
    page
      .mainFrame()
      .childFrames()
      .map((frame) => new URL(frame.url()).pathname);
  await expect.poll(getFramePaths).toEqual(['/beacons', '/beacons/import']);
});

test('"Load demo" starts a broadcast and a scan on a noisy air', async ({ lab }) => {
  const page = await lab.openLabPage(['android', 'android']);

  await getButton({ page }, 'Load demo').click();

  await expect(getOnAirBar(getFramedDevice(page, 'Android A'))).toContainText('Door');
  await expect(getReadingRow(getFramedDevice(page, 'Android B'), '1/7')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Noise and packet loss' })).toBeChecked();
});

test('a removed device returns as a fresh install', async ({ lab, user }) => {
  const page = await lab.openLabPage(['android']);
  const phone = getFramedDevice(page, 'Android A');
  await createGroup(user, phone);

  await getButton({ page }, 'Remove Android A').click();
  await getButton({ page }, 'Remove').click();
  await getButton({ page }, 'Android, add device').click();

  await expect(getHeading(phone, 'No beacon groups yet')).toBeVisible();
});

test('an added iPhone brings its watch', async ({ lab }) => {
  const page = await lab.openLabPage();

  await getButton({ page }, 'iPhone, add device').click();

  await expect(page.getByRole('region', { name: 'Watch of iPhone A' })).toContainText(
    'No beacon groups yet',
  );
});

test('arrow keys move a marker', async ({ lab }) => {
  lab.addFixedBeacons([DOOR_IBEACON]);
  const page = await lab.openLabPage();

  await getMarker(page, 'Fixed 1').press('ArrowRight');
  await getMarker(page, 'Fixed 1').press('Shift+ArrowUp');

  await expect
    .poll(() => lab.model.getState().fixedBeacons[0].position)
    .toEqual({ x: 2.6, y: 1.5 });
});

test('the switches under a device change its system', async ({ lab }) => {
  const page = await lab.openLabPage(['android']);

  for (const name of ['Bluetooth', 'Offline', 'Background']) {
    await page.getByRole('switch', { name: `${name}, Android A` }).click();
  }

  await expect(getHeading(getFramedDevice(page, 'Android A'), 'In the background')).toBeVisible();
  expect(lab.model.getDevice('Android A').settings).toMatchObject({
    isBluetoothOn: false,
    isOnline: false,
  });
});

test('a link reaches the app', async ({ lab }) => {
  const page = await lab.openLabPage(['android']);

  await getButton({ page }, 'Open a link on Android A').click();
  await getButton({ page }, 'Open').click();

  await expect(getMessages(getFramedDevice(page, 'Android A'))).toContainText('1/7');
});

test('a pasted payload appears on a dashboard', async ({ lab, user }) => {
  const { scanner, page } = await openScannerAndLabPage(user, lab);

  await getButton({ page }, 'Fixed beacons').click();
  await getField({ page }, 'Payloads').fill(DOOR_PAYLOAD);
  await getButton({ page }, 'Add').click();

  await expect(getReadingRow(scanner, '1/7')).toContainText('2.00 m');
});

test('a mistyped payload is refused with its line', async ({ lab }) => {
  const page = await lab.openLabPage();

  await getButton({ page }, 'Fixed beacons').click();
  await getField({ page }, 'Payloads').fill(`${DOOR_PAYLOAD}\n02O1`);

  await expect(page.getByRole('alert')).toContainText('Line 2. Not valid hex');
  await expect(getButton({ page }, 'Add')).toBeDisabled();
});

test('a played recording appears on a dashboard with its RSSI', async ({ lab, user }) => {
  const { scanner, page } = await openScannerAndLabPage(user, lab);

  await playRecording(
    page,
    `time,uuid,major,minor,measured_power,rssi\n2026-03-01T10:00:00.000Z,${DOOR_IBEACON.uuid},1,7,-59,-79`,
  );

  await expect(getReadingRow(scanner, '1/7')).toContainText('−79 dBm');
});

test('a file that is no recording is explained', async ({ lab }) => {
  const page = await lab.openLabPage();

  await playRecording(page, 'name,price\ntea,3');

  await expect(page.getByRole('alert')).toContainText('Not a valid recording');
});

test('a code from the inbox gives a sign-in that survives a reload', async ({ lab }) => {
  const phone = await lab.openDevice({ name: 'A', path: '/settings/account' });
  const page = await lab.openLabPage();
  await getField(phone, 'E-mail address').fill('tester@example.com');
  await getButton(phone, 'Send code').click();

  const code = await page.getByRole('log', { name: 'Inbox' }).getByText(/^\d+$/).innerText();
  await getField(phone, 'Code').fill(code);
  await getButton(phone, 'Sign in').click();
  await expect(getSyncStatus(phone, 'Synced')).toBeVisible();
  await phone.relaunch();

  await expect(getSyncStatus(phone, 'Synced')).toBeVisible();
});

test('two phones fit beside the floor plan in half of a 1,920-pixel screen', async ({ lab }) => {
  const viewport = { width: 960, height: 900 };
  const page = await lab.openLabPage(['android', 'android'], { viewport });

  for (const name of ['Floor plan', 'Android A', 'Android B']) {
    await expect(page.getByRole('region', { name })).toBeInViewport({ ratio: 0.99 });
  }
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the lab page has no axe violation in ${colorScheme} mode`, async ({ lab }) => {
    lab.addFixedBeacons([DOOR_IBEACON]);
    const page = await lab.openLabPage(['android'], { colorScheme });
    await expect(getButton({ page }, 'Load demo')).toBeEnabled();

    const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();

    expect(violations).toEqual([]);
  });
}
