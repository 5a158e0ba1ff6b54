import { formatPair, type BeaconIdentity } from '../../core/beacon/identity';
import { formatDbm } from '../../core/common/text';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

/** Returns a handler that adds a heard beacon to the library, and says where it went. */
export function useSaveBeacon(): (identity: BeaconIdentity) => void {
  const { scanner, savedBeacons, library, notices } = useServices();
  const runCommand = useCommand();

  async function saveBeacon(identity: BeaconIdentity): Promise<void> {
    const reading = scanner.session?.getReading(identity);
    if (!reading) return;
    await savedBeacons.saveReading(reading);
    const [beacon] = savedBeacons.findMatches(identity);
    const group = beacon && library.getGroup(beacon.groupId);
    if (!beacon || !group) return;
    notices.showInfo(
      `Saved ${formatPair(beacon)} in “${group.name}”`,
      beacon.measuredPower === reading.txPower
        ? undefined
        : `No usable measured power was heard, so it has ${formatDbm(beacon.measuredPower)}.`,
    );
  }

  return (identity) => runCommand(() => saveBeacon(identity));
}
