import { DOOR_IBEACON } from '../../support/testPlatform';
import { getButton } from '../beaconFlows';
import { startBroadcastAndScan } from '../broadcastFlows';
import { getReadingRow } from '../scanFlows';
import { expect, test } from '../support/fixtures';

for (const kind of ['android', 'iphone'] as const) {
  test(`Check 4: a scanner shows a broadcast with its RSSI and distance (${kind})`, async ({
    lab,
    user,
  }) => {
    const { broadcaster, scanner } = await startBroadcastAndScan(user, lab, kind);

    expect(broadcaster.getState().advertisedBeacon).toEqual(DOOR_IBEACON);
    await expect(getButton(scanner, /^Scan for: E2C56DB5/)).toBeVisible();
    await expect(getReadingRow(scanner, '1/7')).toContainText('−65 dBm');
    await expect(getReadingRow(scanner, '1/7')).toContainText('2.00 m');
  });
}
