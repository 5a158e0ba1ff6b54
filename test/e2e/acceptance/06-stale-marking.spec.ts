import { getButton, openTab } from '../beaconFlows';
import { startBroadcastAndScan } from '../broadcastFlows';
import { getReadingRow } from '../scanFlows';
import { expect, test } from '../support/fixtures';

test('Check 6: a stopped beacon is marked stale on the dashboard and in the log', async ({
  lab,
  user,
}) => {
  const { broadcaster, scanner } = await startBroadcastAndScan(user, lab);
  await expect(getReadingRow(scanner, '1/7')).toContainText('Near');

  await user.activate(getButton(broadcaster, 'Stop broadcast'));

  await expect(getReadingRow(scanner, '1/7')).toContainText('Stale', { timeout: 30_000 });
  await openTab(user, scanner, 'Log');
  await expect(scanner.page.getByText('beacon_stale', { exact: true })).toBeVisible();
  await expect(scanner.page.getByText('Nothing from 1/7 for 10 s')).toBeVisible();
});
