import type { BeaconConfig, BeaconGroup, MonitoredRegion } from '../library/model';

export interface ScenarioRow {
  readonly id: string;
  readonly createdAt: number;
  /** The scenario in its versioned file format. */
  readonly json: string;
}

/** A named JSON value, such as the settings or the sync cursor. */
interface ValueRow {
  readonly id: string;
  readonly json: string;
}

export interface RowTypes {
  groups: BeaconGroup;
  beacons: BeaconConfig;
  regions: MonitoredRegion;
  scenarios: ScenarioRow;
  values: ValueRow;
}

export type TableName = keyof RowTypes;
export const TABLE_NAMES = ['groups', 'beacons', 'regions', 'scenarios', 'values'] as const;

/** The new content of each changed row, by table and id. Null removes the row. */
export type ChangeSet = { readonly [T in TableName]: Map<string, RowTypes[T] | null> };

export interface Storage {
  readTable<T extends TableName>(table: T): Promise<RowTypes[T][]>;
  /** Applies all changes or none, and resolves only when they are durable. */
  commit(changes: ChangeSet): Promise<void>;
}

export function createChangeSet(): ChangeSet {
  return {
    groups: new Map(),
    beacons: new Map(),
    regions: new Map(),
    scenarios: new Map(),
    values: new Map(),
  };
}
