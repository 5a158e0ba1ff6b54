import type { BeaconTracker } from '../../../src/core/scan/BeaconTracker';
import type { CliContext } from '../CliContext';
import type { ScanOutput } from './ScanOutput';

export function createJsonOutput(
  { stdout, clock }: CliContext,
  tracker: BeaconTracker,
): ScanOutput {
  return {
    addSighting(sighting) {
      const { uuid, major, minor, measuredPower, rssi, address } = sighting;
      // Undefined for a beacon beyond the tracker's limit.
      const reading = tracker.findBeacon(sighting)?.getReading(tracker.settings);
      const line = JSON.stringify({
        time: new Date(clock.getEpochMs()).toISOString(),
        uuid,
        major,
        minor,
        measuredPower,
        rssi,
        smoothedRssi: reading?.smoothedRssi ?? null,
        distanceM: reading?.distanceM ?? null,
        proximity: reading?.proximity ?? 'unknown',
        address,
      });
      stdout.write(`${line}\n`);
    },
  };
}
