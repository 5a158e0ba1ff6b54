import { getRow } from '../beaconFlows';
import { startBroadcastAndScan } from '../broadcastFlows';
import { getReadingRow } from '../scanFlows';
import { expect, test } from '../support/fixtures';

test('Check 5: lowering the power of a live beacon shortens the estimated distance', async ({
  lab,
  user,
}) => {
  const { broadcaster, scanner } = await startBroadcastAndScan(user, lab);
  await expect(getReadingRow(scanner, '1/7')).toContainText('2.00 m');

  await user.activate(getRow(broadcaster, 'Door'));
  await user.setSlider(
    broadcaster.page.getByRole('slider', { name: 'Measured power at 1 m' }),
    -70,
  );

  await expect(getReadingRow(scanner, '1/7')).toContainText('0.56 m');
  await expect(getReadingRow(scanner, '1/7')).toContainText('−65 dBm');
});
