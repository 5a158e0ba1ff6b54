import type { BeaconIdentity } from '../beacon/identity';
import type { RangedBeacon } from '../radio/Radio';

/** One reception of an iBeacon, from a packet, a ranging result or a recording. */
export interface Sighting extends BeaconIdentity {
  /** Null where the system hides it. */
  readonly measuredPower: number | null;
  readonly rssi: number;
  readonly address: string | null;
  /** The advertising payload, where the source has it. */
  readonly data: Uint8Array | null;
  /** Present for a ranging result. */
  readonly systemEstimate: Pick<RangedBeacon, 'accuracyM' | 'proximity'> | null;
}

export function createRangedSighting(beacon: RangedBeacon): Sighting {
  const { uuid, major, minor, rssi } = beacon;
  return {
    uuid,
    major,
    minor,
    measuredPower: null,
    rssi,
    address: null,
    data: null,
    systemEstimate: beacon,
  };
}
