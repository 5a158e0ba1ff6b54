import type { DeviceKind } from '../../dev/system/deviceKinds';
import { LOBBY_EXPORT, openLobbyGroup, startBroadcast } from './beaconFlows';
import { startScan } from './scanFlows';
import type { TestLab } from './support/TestLab';
import type { User } from './support/user';

/** Opens two devices 2 m apart. One scans the UUID of "Lobby test"; the other broadcasts Door 1/7. */
export async function startBroadcastAndScan(
  user: User,
  lab: TestLab,
  scannerKind: DeviceKind = 'android',
) {
  const broadcaster = await lab.openDevice({ name: 'A' });
  const scanner = await lab.openDevice({ name: 'B', kind: scannerKind });
  await startScan(user, scanner, LOBBY_EXPORT.proximityUuid);
  await openLobbyGroup(user, broadcaster);
  await startBroadcast(user, broadcaster);
  return { broadcaster, scanner };
}
