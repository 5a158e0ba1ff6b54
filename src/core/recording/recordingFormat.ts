import { encodeAdvertisement } from '../beacon/encode';
import type { Sighting } from '../scan/Sighting';

export const REQUIRED_COLUMNS = [
  'time',
  'uuid',
  'major',
  'minor',
  'measured_power',
  'rssi',
] as const;
export const RECORDING_COLUMNS = [...REQUIRED_COLUMNS, 'address', 'data'] as const;

export type RecordingColumn = (typeof RECORDING_COLUMNS)[number];

/** One row of a recording. */
export interface RecordedSighting {
  readonly epochMs: number;
  readonly sighting: Sighting;
}

/** Receivers treat it as uncalibrated, so no distance is derived from a power that was never read. */
const UNKNOWN_MEASURED_POWER = 0;

/** Returns the recorded payload, or an equivalent one if the row has no `data`. */
export function getSightingPayload(sighting: Sighting): Uint8Array {
  const measuredPower = sighting.measuredPower ?? UNKNOWN_MEASURED_POWER;
  return sighting.data ?? encodeAdvertisement({ ...sighting, measuredPower });
}
