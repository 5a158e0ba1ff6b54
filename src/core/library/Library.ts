import { computed, makeObservable } from 'mobx';

import { comparePairs, formatPair, type MajorMinor } from '../beacon/identity';
import { compareCodeUnits } from '../common/text';
import type { Database } from '../storage/Database';
import { BeaconIndex } from './BeaconIndex';
import type { BeaconConfig, BeaconGroup, MonitoredRegion, SyncFields } from './model';

function listUndeleted<Row extends SyncFields>(rows: ReadonlyMap<string, Row>): Row[] {
  return [...rows.values()].filter((row) => !row.deleted);
}

function compareIds(left: SyncFields, right: SyncFields): number {
  return compareCodeUnits(left.id, right.id);
}

/** Observable queries over the user's groups, beacons and regions. Tombstones are hidden. */
export class Library {
  private readonly database: Database;
  private readonly beaconIndex = new BeaconIndex();

  constructor(database: Database) {
    this.database = database;
    this.beaconIndex.applyChanges(database.getRows('beacons'));
    database.onCommit((changes) => this.beaconIndex.applyChanges(changes.beacons));
    // Commands read these outside reactions, where MobX would otherwise recompute on every access.
    const cached = computed({ keepAlive: true });
    makeObservable(this, { groups: cached, regions: cached, rowCount: cached });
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
      (rowCount, group) => rowCount + 1 + this.getBeaconCount(group.id),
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
    return this.getGroup(groupId) ? this.beaconIndex.getBeacons(groupId) : [];
  }

  getBeaconCount(groupId: string): number {
    return this.getGroup(groupId) ? this.beaconIndex.getBeaconCount(groupId) : 0;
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
}
