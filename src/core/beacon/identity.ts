export interface BeaconIdentity {
  /** Uppercase, with dashes. */
  readonly uuid: string;
  readonly major: number;
  readonly minor: number;
}

/** The four fields of an iBeacon advertisement. */
export interface IBeacon extends BeaconIdentity {
  /** The RSSI expected at 1 m, in dBm. */
  readonly measuredPower: number;
}

export type MajorMinor = Pick<BeaconIdentity, 'major' | 'minor'>;

const UUID_PREFIX_LENGTH = 8;

export function getBeaconKey({ uuid, major, minor }: BeaconIdentity): string {
  return `${uuid}:${major}:${minor}`;
}

export function formatPair({ major, minor }: MajorMinor): string {
  return `${major}/${minor}`;
}

export function formatLabeledPair(label: string, pair: MajorMinor): string {
  return `${label} ${formatPair(pair)}`;
}

export function comparePairs(left: MajorMinor, right: MajorMinor): number {
  return left.major - right.major || left.minor - right.minor;
}

export function getUuidPrefix(uuid: string): string {
  return uuid.slice(0, UUID_PREFIX_LENGTH);
}
