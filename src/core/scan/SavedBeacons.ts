import { computed, makeObservable } from 'mobx';

import { isCalibrated } from '../beacon/distance';
import { DEFAULT_MEASURED_POWER } from '../beacon/fields';
import { getBeaconKey, getUuidPrefix, type BeaconIdentity } from '../beacon/identity';
import { SerialQueue } from '../common/SerialQueue';
import type { Library } from '../library/Library';
import type { LibraryEditor } from '../library/LibraryEditor';
import type { BeaconConfig } from '../library/model';
import type { BeaconReading } from './BeaconReading';

interface Dependencies {
  readonly library: Library;
  readonly libraryEditor: LibraryEditor;
}

/** Relates heard beacons to those in the library. */
export class SavedBeacons {
  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeObservable<this, 'beaconsByKey'>(this, { beaconsByKey: computed({ keepAlive: true }) });
  }

  /** There can be several matches, because groups can share a UUID. Oldest group first. */
  findMatches(identity: BeaconIdentity): readonly BeaconConfig[] {
    return this.beaconsByKey.get(getBeaconKey(identity)) ?? [];
  }

  findLabel(identity: BeaconIdentity): string | undefined {
    return this.findMatches(identity)[0]?.label;
  }

  /** Adds the beacon to the first group with its UUID, or to a new group. Idempotent. */
  saveReading(reading: BeaconReading): Promise<void> {
    const { library, libraryEditor } = this.dependencies;
    const { uuid, major, minor, txPower } = reading;
    const measuredPower =
      txPower !== null && isCalibrated(txPower) ? txPower : DEFAULT_MEASURED_POWER;
    const beacon = { label: 'Heard beacon', major, minor, measuredPower };

    // Serialized, so that two quick taps cannot each create a group.
    return this.queue.run(async () => {
      if (this.findMatches(reading).length > 0) return;
      const group = library.groups.find(({ proximityUuid }) => proximityUuid === uuid);
      const name = `Heard ${getUuidPrefix(uuid)}`;
      if (group) await libraryEditor.createBeacon(group.id, beacon);
      else await libraryEditor.importGroups([{ name, proximityUuid: uuid, beacons: [beacon] }]);
    });
  }

  private get beaconsByKey(): ReadonlyMap<string, readonly BeaconConfig[]> {
    const { library } = this.dependencies;
    const beaconsByKey = new Map<string, BeaconConfig[]>();
    for (const { id, proximityUuid } of library.groups) {
      for (const beacon of library.getBeacons(id)) {
        const key = getBeaconKey({ uuid: proximityUuid, major: beacon.major, minor: beacon.minor });
        const matches = beaconsByKey.get(key);
        if (matches) matches.push(beacon);
        else beaconsByKey.set(key, [beacon]);
      }
    }
    return beaconsByKey;
  }
}
