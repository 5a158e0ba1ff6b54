import type { Proximity } from '../beacon/distance';
import type { BeaconIdentity } from '../beacon/identity';
import type { Settings } from '../settings/settings';

export type TrackerSettings = Pick<Settings, 'staleSeconds' | 'pathLossN' | 'smoothRssi'>;

export interface DistanceEstimate {
  readonly distanceM: number | null;
  readonly proximity: Proximity;
  /** Where `distanceM` comes from, or why there is none. */
  readonly basis: 'formula' | 'system' | 'uncalibrated' | 'no-signal' | 'stale';
}

/** An immutable snapshot of one tracked beacon. */
export interface BeaconReading extends BeaconIdentity, DistanceEstimate {
  /** "uuid:major:minor". */
  readonly key: string;
  /** Of the latest sighting. A value of 0 or more means no signal. */
  readonly rssi: number;
  /** Rounded to 0.1 dB. Null without a signal, and while smoothing is off. */
  readonly smoothedRssi: number | null;
  /** The measured power. Null where the system hides it. */
  readonly txPower: number | null;
  /** Epoch milliseconds. Null until a sighting has a signal. */
  readonly firstSeenAt: number | null;
  readonly lastSeenAt: number | null;
  readonly stale: boolean;
}

export interface HistoryEntry {
  /** 0 for the current second, up to 59. */
  readonly ageSeconds: number;
  /** Of the last packet in that second. */
  readonly rssi: number;
  readonly smoothedRssi: number;
  readonly packetCount: number;
}

export interface ReadingDetail extends BeaconReading {
  /** Oldest first. A second without packets has no entry. */
  readonly history: readonly HistoryEntry[];
  /** Null until one complete second has been observed. */
  readonly packetsPerSecond: number | null;
  /** The exponent that `distanceM` was computed with. */
  readonly pathLossN: number;
  readonly address: string | null;
  readonly data: Uint8Array | null;
}
