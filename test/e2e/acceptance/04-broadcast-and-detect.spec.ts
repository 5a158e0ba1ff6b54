import { startBroadcastAndScan } from '../broadcastFlows';
import { getReadingRow } from '../scanFlows';
import { expect, test } from '../support/fixtures';

for (const kind of ['android', 'iphone'] as const) {
  test(`Check 4: an ${kind} scanner shows a broadcast with its RSSI and distance`, async ({
    lab,
    user,
  }) => {
    const { scanner } = await startBroadcastAndScan(user, lab, kind);

    await expect(getReadingRow(scanner, '1/7')).toContainText('−65 dBm');
    await expect(getReadingRow(scanner, '1/7')).toContainText('2.00 m');
  });
}
