import { RecordingAnalyzer } from '../../src/core/recording/RecordingAnalyzer';
import { RecordingReader } from '../../src/core/recording/RecordingReader';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import { PAYLOADS } from '../frames/payloads';
import { LOBBY_UUID } from '../support/testPlatform';
import { downloadFile, getButton, getField, getHeading, getRow, openTab } from './beaconFlows';
import { getReadingRow, startScan } from './scanFlows';
import { expect, test } from './support/fixtures';

const REVERSED_UUID = 'E09610A7-F5D0-60B0-D248-FBDFB56DC5E2';

function createBeacons(count: number) {
  return Array.from({ length: count }, (_, minor) => ({
    uuid: LOBBY_UUID,
    major: 1,
    minor,
    measuredPower: -59,
  }));
}

test('a fresh install hears a beacon without a UUID, and saves it with one tap', async ({
  lab,
  user,
}) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons([PAYLOADS.door]);
  await startScan(user, phone);
  await user.activate(getButton(phone, 'Save major 1 minor 7'));
  await expect(getReadingRow(phone, '1/7')).toContainText('Heard beacon');
  await openTab(user, phone, 'Beacons');
  await expect(getRow(phone, 'Heard E2C56DB5')).toContainText('1 beacon');
});

test('a stopped scan is not live, and the next one starts empty', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  const beacon = lab.addFixedBeacons([PAYLOADS.door]);
  await startScan(user, phone);
  await expect(getReadingRow(phone, '1/7')).toBeVisible();
  await user.activate(getButton(phone, 'Stop scan'));
  await expect(getReadingRow(phone, '1/7')).toHaveAccessibleName(/not live$/);
  beacon.remove();
  await user.activate(getButton(phone, 'Start scan'));
  await expect(getHeading(phone, 'No beacons heard yet')).toBeVisible();
});

test('a scan that Bluetooth ended resumes on request', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  await startScan(user, phone);
  phone.setBluetooth(false);
  await expect(getButton(phone, 'Start scan')).toBeVisible();
  phone.setBluetooth(true);
  lab.addFixedBeacons([PAYLOADS.door]);
  await user.activate(getButton(phone, 'Resume scan'));
  await expect(getReadingRow(phone, '1/7')).toBeVisible();
});

test('an empty scan points to a byte-reversed UUID, also among other formats', async ({
  lab,
  user,
}) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons([PAYLOADS.door, PAYLOADS.eddystoneUrl]);
  await startScan(user, phone, REVERSED_UUID);
  await expect(getButton(phone, 'Scan the reversed UUID')).toBeVisible({ timeout: 30_000 });
  await user.activate(getButton(phone, 'Scan the reversed UUID'));
  await expect(getReadingRow(phone, '1/7')).toBeVisible();
});

test('a heard URL is text, not a link', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons([PAYLOADS.eddystoneUrl]);
  await startScan(user, phone);
  await expect(phone.page.getByText('https://example.org/a')).toBeVisible();
  await expect(phone.page.getByRole('link', { name: 'example.org' })).toHaveCount(0);
});

test('a crowded list renders few rows, and search finds any', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons(createBeacons(500));
  await startScan(user, phone);
  await expect(getHeading(phone, 'Near · 500')).toBeVisible();
  const rows = getReadingRow(phone, '1/\\d+');
  expect(await rows.count()).toBeLessThan(60);
  await user.type(getField(phone, 'Search'), '1/437');
  await expect(rows).toHaveText([/^1\/437/]);
});

test('beside the list, Back closes the detail however many rows were opened', async ({
  lab,
  user,
}) => {
  const desktop = await lab.openDevice({ name: 'A', kind: 'desktop' });
  lab.addFixedBeacons(createBeacons(2));
  await startScan(user, desktop);
  for (const pair of ['1/0', '1/1']) {
    await user.activate(getReadingRow(desktop, pair));
    await expect(getHeading(desktop, `Beacon ${pair}`)).toBeVisible();
  }
  await user.activate(getButton(desktop, 'Back'));
  await expect(getHeading(desktop, 'No beacon selected')).toBeVisible();
});

test('a running recording survives a relaunch', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons([PAYLOADS.door]);
  await startScan(user, phone);
  await user.activate(getButton(phone, 'Record'));
  await expect(phone.page.getByText(/^\d{2,} of up to 200,000 packets/)).toBeVisible();
  await phone.relaunch('/scan');
  const { text } = await downloadFile(user, phone, 'Share recording');
  expect(new RecordingReader().readChunk(text)[0].sighting).toMatchObject({ major: 1, minor: 7 });
});

test('a shared recording replays as the dashboard showed it', async ({ lab, user }) => {
  const phone = await lab.openDevice({ name: 'A' });
  lab.addFixedBeacons([PAYLOADS.door]);
  await startScan(user, phone);
  await user.activate(getButton(phone, 'Record'));
  await expect(phone.page.getByText(/^([2-9]\d|\d{3}) of up to 200,000 packets/)).toBeVisible();
  await user.activate(getButton(phone, 'Finish recording'));
  const { text } = await downloadFile(user, phone, 'Share recording');
  const rows = new RecordingReader().readChunk(text);
  const [firstSecond] = new RecordingAnalyzer(DEFAULT_SETTINGS).analyzeRows(rows);
  expect(firstSecond).toContain(`${LOBBY_UUID},1,7,-65,-65,2,near,false`);
});
