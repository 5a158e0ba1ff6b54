import { createAtom } from 'mobx';

import { comparePairs } from '../beacon/identity';
import { compareCodeUnits } from '../common/text';
import type { BeaconConfig } from './model';

interface GroupEntry {
  readonly beaconsById: Map<string, BeaconConfig>;
  /** Computed on demand, and discarded when the group's beacons change. */
  sortedBeacons: readonly BeaconConfig[] | null;
}

const NO_BEACONS: readonly BeaconConfig[] = [];

/** Undeleted beacons by group. An update costs time in the changed rows, not in the library size. */
export class BeaconIndex {
  private readonly atom = createAtom('BeaconIndex');
  private readonly entriesByGroupId = new Map<string, GroupEntry>();
  private readonly entriesByBeaconId = new Map<string, GroupEntry>();

  getBeaconCount(groupId: string): number {
    this.atom.reportObserved();
    return this.entriesByGroupId.get(groupId)?.beaconsById.size ?? 0;
  }

  /** In major, then minor order. */
  getBeacons(groupId: string): readonly BeaconConfig[] {
    this.atom.reportObserved();
    const entry = this.entriesByGroupId.get(groupId);
    if (!entry) return NO_BEACONS;
    entry.sortedBeacons ??= [...entry.beaconsById.values()].sort(
      (left, right) => comparePairs(left, right) || compareCodeUnits(left.id, right.id),
    );
    return entry.sortedBeacons;
  }

  applyChanges(changes: ReadonlyMap<string, BeaconConfig | null>): void {
    if (changes.size === 0) return;
    for (const [beaconId, beacon] of changes) {
      this.removeBeacon(beaconId);
      if (beacon && !beacon.deleted) this.addBeacon(beacon);
    }
    this.atom.reportChanged();
  }

  private addBeacon(beacon: BeaconConfig): void {
    const entry: GroupEntry = this.entriesByGroupId.get(beacon.groupId) ?? {
      beaconsById: new Map(),
      sortedBeacons: null,
    };
    entry.beaconsById.set(beacon.id, beacon);
    entry.sortedBeacons = null;
    this.entriesByGroupId.set(beacon.groupId, entry);
    this.entriesByBeaconId.set(beacon.id, entry);
  }

  private removeBeacon(beaconId: string): void {
    const entry = this.entriesByBeaconId.get(beaconId);
    if (!entry) return;
    entry.beaconsById.delete(beaconId);
    entry.sortedBeacons = null;
    this.entriesByBeaconId.delete(beaconId);
  }
}
