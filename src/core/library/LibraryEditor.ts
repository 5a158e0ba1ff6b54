import { compareShallow } from 'mobx';

import { comparePairs, formatPair, type MajorMinor } from '../beacon/identity';
import { UserError } from '../common/errors';
import { formatInteger } from '../common/text';
import type { Database } from '../storage/Database';
import type { ChangeSet } from '../storage/Storage';
import type { ExportedGroup } from '../transfer/exportFile';
import { renameDuplicateGroups } from '../transfer/renameDuplicateGroups';
import type { EditStamper } from './EditStamper';
import type { Library } from './Library';
import {
  beaconInputSchema,
  groupInputSchema,
  MAX_REGION_COUNT,
  MAX_ROW_COUNT,
  regionInputSchema,
  type BeaconConfig,
  type BeaconGroup,
  type BeaconInput,
  type GroupInput,
  type MonitoredRegion,
  type RegionInput,
  type SyncFields,
} from './model';

export class DuplicatePairError extends UserError {}

function requireRow<Row>(row: Row | undefined, noun: string): Row {
  if (!row) throw new UserError(`This ${noun} no longer exists`);
  return row;
}

/** The commands that change the library. Each is one transaction, and is durable when it resolves. */
export class LibraryEditor {
  private readonly database: Database;
  private readonly library: Library;
  private readonly stamper: EditStamper;

  constructor(database: Database, library: Library, stamper: EditStamper) {
    this.database = database;
    this.library = library;
    this.stamper = stamper;
  }

  createGroup(input: GroupInput): Promise<BeaconGroup> {
    return this.database.transact((changes) => {
      this.assertCapacity(1);
      return this.stageNewGroup(changes, groupInputSchema.parse(input));
    });
  }

  updateGroup(groupId: string, edit: Partial<GroupInput>): Promise<void> {
    return this.database.transact((changes) => {
      const group = requireRow(this.library.getGroup(groupId), 'group');
      this.stageEdit(changes.groups, group, groupInputSchema.parse({ ...group, ...edit }));
    });
  }

  deleteGroup(groupId: string): Promise<void> {
    return this.database.transact((changes) => {
      const group = requireRow(this.library.getGroup(groupId), 'group');
      this.stageEdit(changes.groups, group, { deleted: true, name: '' });
      for (const beacon of this.library.getBeacons(groupId)) {
        this.stageEdit(changes.beacons, beacon, { deleted: true, label: '' });
      }
    });
  }

  createBeacon(groupId: string, input: BeaconInput): Promise<BeaconConfig> {
    return this.database.transact((changes) => {
      requireRow(this.library.getGroup(groupId), 'group');
      this.assertCapacity(1);
      this.assertPairIsUnused(groupId, input);
      return this.stageNewBeacon(changes, groupId, beaconInputSchema.parse(input));
    });
  }

  updateBeacon(beaconId: string, edit: Partial<BeaconInput>): Promise<void> {
    return this.database.transact((changes) => {
      const beacon = requireRow(this.library.getBeacon(beaconId), 'beacon');
      const input = beaconInputSchema.parse({ ...beacon, ...edit });
      // An unchanged pair is not checked, so that a beacon duplicated by a sync stays editable.
      if (comparePairs(beacon, input) !== 0) this.assertPairIsUnused(beacon.groupId, input);
      this.stageEdit(changes.beacons, beacon, input);
    });
  }

  deleteBeacon(beaconId: string): Promise<void> {
    return this.database.transact((changes) => {
      const beacon = requireRow(this.library.getBeacon(beaconId), 'beacon');
      this.stageEdit(changes.beacons, beacon, { deleted: true, label: '' });
    });
  }

  createRegion(input: RegionInput): Promise<MonitoredRegion> {
    return this.database.transact((changes) => {
      this.assertCapacity(1);
      if (this.library.regions.length >= MAX_REGION_COUNT) {
        throw new UserError(`A device monitors at most ${MAX_REGION_COUNT} regions`);
      }
      const region = { ...this.stamper.stampNewRow(), ...regionInputSchema.parse(input) };
      changes.regions.set(region.id, region);
      return region;
    });
  }

  updateRegion(regionId: string, edit: Partial<RegionInput>): Promise<void> {
    return this.database.transact((changes) => {
      const region = requireRow(this.library.getRegion(regionId), 'region');
      this.stageEdit(changes.regions, region, regionInputSchema.parse({ ...region, ...edit }));
    });
  }

  deleteRegion(regionId: string): Promise<void> {
    return this.database.transact((changes) => {
      const region = requireRow(this.library.getRegion(regionId), 'region');
      this.stageEdit(changes.regions, region, { deleted: true });
    });
  }

  /** Adds the result of `parseExportFile` under new ids. */
  importGroups(groups: readonly ExportedGroup[]): Promise<BeaconGroup[]> {
    return this.database.transact((changes) => {
      this.assertCapacity(groups.reduce((count, group) => count + 1 + group.beacons.length, 0));
      return renameDuplicateGroups(groups, this.library.groups).map(({ beacons, ...input }) => {
        const group = this.stageNewGroup(changes, input);
        for (const beacon of beacons) this.stageNewBeacon(changes, group.id, beacon);
        return group;
      });
    });
  }

  private stageNewGroup(changes: ChangeSet, input: GroupInput): BeaconGroup {
    const syncFields = this.stamper.stampNewRow();
    // Strictly increasing, so that groups created within one millisecond keep their order.
    const lastCreatedAt = this.library.groups.at(-1)?.createdAt ?? 0;
    const createdAt = Math.max(syncFields.updatedAt, lastCreatedAt + 1) + changes.groups.size;
    const group = { ...syncFields, ...input, createdAt };
    changes.groups.set(group.id, group);
    return group;
  }

  private stageNewBeacon(changes: ChangeSet, groupId: string, input: BeaconInput): BeaconConfig {
    const beacon = { ...this.stamper.stampNewRow(), ...input, groupId };
    changes.beacons.set(beacon.id, beacon);
    return beacon;
  }

  private stageEdit<Row extends SyncFields>(
    tableChanges: Map<string, Row | null>,
    row: Row,
    edit: Partial<NoInfer<Row>>,
  ): void {
    // Stamping an unchanged row would let it defeat a real edit from another device.
    if (compareShallow(row, { ...row, ...edit })) return;
    tableChanges.set(row.id, this.stamper.stampEdit(row, edit));
  }

  private assertCapacity(addedRowCount: number): void {
    if (this.library.rowCount + addedRowCount <= MAX_ROW_COUNT) return;
    throw new UserError('The library is full', {
      detail: `It holds up to ${formatInteger(MAX_ROW_COUNT)} groups, beacons and regions. Delete some first.`,
    });
  }

  private assertPairIsUnused(groupId: string, pair: MajorMinor): void {
    const existingBeacon = this.library.findBeaconByPair(groupId, pair);
    if (!existingBeacon) return;
    throw new DuplicatePairError(
      `${formatPair(pair)} already exists in this group, as “${existingBeacon.label}”`,
    );
  }
}
