import { computed, makeObservable } from 'mobx';

import { comparePairs, formatPair, type MajorMinor } from '../beacon/identity';
import { compareCodeUnits } from '../common/text';
import type { Database } from '../storage/Database';
import type { BeaconConfig, BeaconGroup, MonitoredRegion, SyncFields } from './model';

const NO_BEACONS: readonly BeaconConfig[] = [];

function listUndeleted<Row extends SyncFields>(rows: ReadonlyMap<string, Row>): Row[] {
  return [...rows.values()].filter((row) => !row.deleted);
}

function compareIds(left: SyncFields, right: SyncFields): number {
  return compareCodeUnits(left.id, right.id);
}

/** Observable queries over the user's groups, beacons and regions. Tombstones are hidden. */
export class Library {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
    // Commands read these outside reactions, where MobX would otherwise recompute on every access.
    const cached = computed({ keepAlive: true });
    makeObservable<this, 'beaconsByGroupId'>(this, {
      groups: cached,
      regions: cached,
      rowCount: cached,
      beaconsByGroupId: cached,
    });
  }

  /** In creation order. */
  get groups(): readonly BeaconGroup[] {
    return listUndeleted(this.database.getRows('groups')).sort(
      (left, right) => left.createdAt - right.createdAt || compareIds(left, right),
    );
  }

  /** In id order. */
  get regions(): readonly MonitoredRegion[] {
    return listUndeleted(this.database.getRows('regions')).sort(compareIds);
  }

  get rowCount(): number {
    return this.groups.reduce(
      (rowCount, group) => rowCount + 1 + this.getBeacons(group.id).length,
      this.regions.length,
    );
  }

  getGroup(groupId: string): BeaconGroup | undefined {
    const group = this.database.getRows('groups').get(groupId);
    return group?.deleted ? undefined : group;
  }

  /** A beacon is visible only while its group is: a sync can deliver or delete either one first. */
  getBeacon(beaconId: string): BeaconConfig | undefined {
    const beacon = this.database.getRows('beacons').get(beaconId);
    return beacon && !beacon.deleted && this.getGroup(beacon.groupId) ? beacon : undefined;
  }

  /** In major, then minor order. */
  getBeacons(groupId: string): readonly BeaconConfig[] {
    return (this.getGroup(groupId) && this.beaconsByGroupId.get(groupId)) ?? NO_BEACONS;
  }

  getRegion(regionId: string): MonitoredRegion | undefined {
    const region = this.database.getRows('regions').get(regionId);
    return region?.deleted ? undefined : region;
  }

  findBeaconByPair(groupId: string, pair: MajorMinor): BeaconConfig | undefined {
    return this.getBeacons(groupId).find((beacon) => comparePairs(beacon, pair) === 0);
  }

  /** Returns each "major/minor" that occurs more than once, which only a sync can cause. */
  findDuplicatePairs(groupId: string): ReadonlySet<string> {
    const pairs = this.getBeacons(groupId).map(formatPair);
    return new Set(pairs.filter((pair, index) => pair === pairs[index - 1]));
  }

  private get beaconsByGroupId(): ReadonlyMap<string, readonly BeaconConfig[]> {
    const beaconsByGroupId = new Map<string, BeaconConfig[]>();
    for (const beacon of listUndeleted(this.database.getRows('beacons'))) {
      const groupBeacons = beaconsByGroupId.get(beacon.groupId);
      if (groupBeacons) groupBeacons.push(beacon);
      else beaconsByGroupId.set(beacon.groupId, [beacon]);
    }
    for (const groupBeacons of beaconsByGroupId.values()) {
      groupBeacons.sort((left, right) => comparePairs(left, right) || compareIds(left, right));
    }
    return beaconsByGroupId;
  }
}
