import { hasSignal } from '../beacon/distance';
import { comparePairs, type BeaconIdentity, type MajorMinor } from '../beacon/identity';
import { MINUTE_MS } from '../common/durations';
import { compareCodeUnits } from '../common/text';
import type { BeaconReading, TrackerSettings } from './BeaconReading';
import type { Sighting } from './Sighting';
import { TrackedBeacon } from './TrackedBeacon';

export const MAX_BEACON_COUNT = 20_000;
export const STALE_RETENTION_MS = 5 * MINUTE_MS;

export type BeaconEventType = 'beacon_found' | 'beacon_stale' | 'beacon_returned';
type BeaconEventListener = (type: BeaconEventType, beacon: BeaconIdentity) => void;

function getPairKey({ major, minor }: MajorMinor): number {
  return (major << 16) | minor;
}

function compareIdentities(left: BeaconIdentity, right: BeaconIdentity): number {
  return compareCodeUnits(left.uuid, right.uuid) || comparePairs(left, right);
}

/**
 * Turns sightings into readings, and runs their life cycle: found, stale, returned, removed. It has
 * no timer. Every `nowMs` is on one clock of the caller's choice, which must never decrease.
 */
export class BeaconTracker {
  settings: TrackerSettings;
  /** When a new beacon was last ignored because `MAX_BEACON_COUNT` were already listed. */
  lastOverflowMs: number | null = null;

  private readonly onEvent: BeaconEventListener | undefined;
  /** Nested, so that a lookup needs no concatenated key. */
  private readonly beaconsByUuid = new Map<string, Map<number, TrackedBeacon>>();
  private beacons: TrackedBeacon[] = [];
  private isSorted = true;
  private lastAdvanceMs = -Infinity;

  constructor(settings: TrackerSettings, onEvent?: BeaconEventListener) {
    this.settings = settings;
    this.onEvent = onEvent;
  }

  get beaconCount(): number {
    return this.beacons.length;
  }

  /**
   * `epochMs` is the wall-clock time to display. Returns true for a change that a user waits for:
   * a new or returned beacon, or a new measured power.
   */
  addSighting(sighting: Sighting, nowMs: number, epochMs: number): boolean {
    const beacon = this.findBeacon(sighting) ?? this.addBeacon(sighting, nowMs);
    if (!beacon) return false;
    // Checked here as well, so that the events do not depend on how often `advanceTo` is called.
    this.markIfStale(beacon, nowMs);

    const isHeard = hasSignal(sighting.rssi);
    const isFound = isHeard && beacon.firstSeenAt === null;
    const isReturned = isHeard && beacon.staleSinceMs !== null;
    const isPowerChanged = sighting.measuredPower !== beacon.measuredPower;
    beacon.addSighting(sighting, nowMs, epochMs, this.settings.pathLossN);

    if (isFound) this.onEvent?.('beacon_found', beacon);
    else if (isReturned) this.onEvent?.('beacon_returned', beacon);
    return isFound || isReturned || isPowerChanged;
  }

  /** Marks the beacons whose stale timeout has elapsed, and removes those stale for 5 minutes. */
  advanceTo(nowMs: number): void {
    let hasRemovals = false;
    for (const beacon of this.beacons) {
      this.markIfStale(beacon, nowMs);
      if (beacon.staleSinceMs !== null && nowMs - beacon.staleSinceMs >= STALE_RETENTION_MS) {
        this.removeFromIndex(beacon);
        hasRemovals = true;
      }
    }
    if (hasRemovals) this.beacons = this.beacons.filter((beacon) => this.findBeacon(beacon));
    this.lastAdvanceMs = nowMs;
  }

  findBeacon(identity: BeaconIdentity): TrackedBeacon | undefined {
    return this.beaconsByUuid.get(identity.uuid)?.get(getPairKey(identity));
  }

  /** In UUID, major, minor order. The array is valid until the next call that changes the tracker. */
  listBeacons(): readonly TrackedBeacon[] {
    if (!this.isSorted) this.beacons.sort(compareIdentities);
    this.isSorted = true;
    return this.beacons;
  }

  /** In UUID, major, minor order. Call `advanceTo` first. */
  listReadings(): BeaconReading[] {
    return this.listBeacons().map((beacon) => beacon.getReading(this.settings));
  }

  private addBeacon(identity: BeaconIdentity, nowMs: number): TrackedBeacon | null {
    if (this.beacons.length >= MAX_BEACON_COUNT) {
      this.lastOverflowMs = nowMs;
      return null;
    }
    const beacon = new TrackedBeacon(identity, nowMs);
    const beaconsByPair = this.beaconsByUuid.get(beacon.uuid) ?? new Map<number, TrackedBeacon>();
    this.beaconsByUuid.set(beacon.uuid, beaconsByPair.set(getPairKey(beacon), beacon));
    this.beacons.push(beacon);
    this.isSorted = false;
    return beacon;
  }

  private removeFromIndex(beacon: TrackedBeacon): void {
    const beaconsByPair = this.beaconsByUuid.get(beacon.uuid);
    beaconsByPair?.delete(getPairKey(beacon));
    if (beaconsByPair?.size === 0) this.beaconsByUuid.delete(beacon.uuid);
  }

  private markIfStale(beacon: TrackedBeacon, nowMs: number): void {
    const deadlineMs = beacon.lastHeardMs + this.settings.staleSeconds * 1000;
    if (nowMs < deadlineMs || beacon.staleSinceMs !== null) return;
    // After `staleSeconds` is lowered, the deadline can precede a time at which the row was live.
    beacon.staleSinceMs = Math.max(deadlineMs, this.lastAdvanceMs);
    if (beacon.firstSeenAt !== null) this.onEvent?.('beacon_stale', beacon);
  }
}
