import { action, compareStructural, computed, makeObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';

import { UserError } from '../common/errors';
import type { Library } from '../library/Library';
import type { LibraryEditor } from '../library/LibraryEditor';
import type { BeaconConfig } from '../library/model';
import type { Notices } from '../notices/Notices';
import type { Database } from '../storage/Database';
import { StoredValue } from '../storage/StoredValue';
import {
  describeBroadcast,
  type Broadcast,
  type Broadcaster,
  type Interruption,
} from './Broadcaster';

interface Dependencies {
  readonly broadcaster: Broadcaster;
  readonly database: Database;
  readonly library: Library;
  readonly libraryEditor: LibraryEditor;
  readonly notices: Notices;
}

export type BeaconBroadcastState = 'off' | 'starting' | 'live' | 'stopping';

function getBeaconId(broadcast: Broadcast | null): string | null {
  return broadcast?.source.kind === 'beacon' ? broadcast.source.id : null;
}

export function showReplacedNotice(notices: Notices, replacedBroadcast: Broadcast): void {
  notices.showInfo(
    `${describeBroadcast(replacedBroadcast)} was turned off`,
    'A device broadcasts one beacon at a time.',
  );
}

/** Manual broadcasting, as used by the screens, the watch and links. Follows library edits. */
export class BroadcastCommands {
  /** The interrupted manual broadcast that the user is offered to resume. */
  interruption: Interruption | null = null;

  private readonly dependencies: Dependencies;
  private readonly lastBeaconIdByGroupId: StoredValue<Record<string, string>>;

  constructor(dependencies: Dependencies) {
    const { broadcaster, database, notices } = dependencies;
    this.dependencies = dependencies;
    this.lastBeaconIdByGroupId = new StoredValue(
      database,
      'lastBeaconIdByGroupId',
      z.record(z.string(), z.string()).default({}),
    );
    makeObservable<this, 'setInterruption'>(this, {
      interruption: observableRef,
      liveBeacon: computed,
      setInterruption: action,
    });

    broadcaster.onInterruption((interruption) => {
      // The scenario player has its own paused state.
      if (interruption.broadcast.source.kind !== 'scenario') this.setInterruption(interruption);
    });
    reaction(
      () => broadcaster.live !== null && broadcaster.requested !== null,
      (isBroadcasting) => {
        if (isBroadcasting) this.dismissInterruption();
      },
    );
    database.onCommit(() => {
      this.applyLibraryChange().catch((error: unknown) => notices.showError(error));
    });
  }

  /** The saved beacon that the radio has confirmed, if any. */
  get liveBeacon(): BeaconConfig | undefined {
    return this.findSavedBeacon(this.dependencies.broadcaster.live);
  }

  getBeaconState(beaconId: string): BeaconBroadcastState {
    const { requested, live } = this.dependencies.broadcaster;
    const isRequested = getBeaconId(requested) === beaconId;
    if (getBeaconId(live) === beaconId) return isRequested ? 'live' : 'stopping';
    return isRequested ? 'starting' : 'off';
  }

  /** Starts any broadcast, with a notice if it replaces a manual one. */
  async startBroadcast(broadcast: Broadcast): Promise<void> {
    const { broadcaster, notices } = this.dependencies;
    const previous = broadcaster.live;
    await broadcaster.start(broadcast);
    if (!previous || previous.source.kind === 'scenario') return;
    const sourceId = broadcast.source.id;
    if (broadcaster.live?.source.id === sourceId && previous.source.id !== sourceId) {
      showReplacedNotice(notices, previous);
    }
  }

  async startBeacon(beaconId: string): Promise<void> {
    const broadcast = this.createBroadcast(beaconId);
    if (!broadcast) throw new UserError('This beacon no longer exists');
    await this.startBroadcast(broadcast);

    const { liveBeacon } = this;
    if (liveBeacon?.id !== beaconId) return;
    // Not awaited: the broadcast has started whether or not this preference can be stored.
    this.lastBeaconIdByGroupId
      .update((beaconIds) => ({ ...beaconIds, [liveBeacon.groupId]: beaconId }))
      .catch((error: unknown) => this.dependencies.notices.showError(error));
  }

  /** Starts the group's last-used beacon, else the one with the lowest major and minor. */
  async startGroup(groupId: string): Promise<void> {
    const { library } = this.dependencies;
    if (!library.getGroup(groupId)) throw new UserError('This group no longer exists');
    const beacons = library.getBeacons(groupId);
    const lastBeaconId = this.lastBeaconIdByGroupId.value[groupId];
    const beacon = beacons.find(({ id }) => id === lastBeaconId) ?? beacons[0];
    if (!beacon) throw new UserError('This group has no beacons');
    await this.startBeacon(beacon.id);
  }

  async stopBeacon(beaconId: string): Promise<void> {
    const { broadcaster } = this.dependencies;
    if (getBeaconId(broadcaster.requested) === beaconId) await broadcaster.stop();
  }

  async stopGroup(groupId: string): Promise<void> {
    const { broadcaster } = this.dependencies;
    if (this.findSavedBeacon(broadcaster.requested)?.groupId === groupId) await broadcaster.stop();
  }

  async stopAndDeleteBeacon(beaconId: string): Promise<void> {
    await this.stopBeacon(beaconId);
    await this.dependencies.libraryEditor.deleteBeacon(beaconId);
  }

  async stopAndDeleteGroup(groupId: string): Promise<void> {
    await this.stopGroup(groupId);
    await this.dependencies.libraryEditor.deleteGroup(groupId);
  }

  async resumeBroadcast(): Promise<void> {
    if (!this.interruption) return;
    const { broadcast } = this.interruption;
    const beaconId = getBeaconId(broadcast);
    // A saved beacon is read again, since it may have been edited during the interruption.
    await (beaconId ? this.startBeacon(beaconId) : this.startBroadcast(broadcast));
  }

  dismissInterruption(): void {
    this.setInterruption(null);
  }

  private async applyLibraryChange(): Promise<void> {
    const { broadcaster, library, notices } = this.dependencies;
    const interruptedBeaconId = getBeaconId(this.interruption?.broadcast ?? null);
    if (interruptedBeaconId && !library.getBeacon(interruptedBeaconId)) this.dismissInterruption();

    const { requested } = broadcaster;
    if (requested?.source.kind !== 'beacon') return;
    const broadcast = this.createBroadcast(requested.source.id);
    if (!broadcast) {
      await broadcaster.stop('It was deleted');
      notices.showInfo(`${describeBroadcast(requested)} was deleted`, 'Its broadcast has stopped.');
    } else if (!compareStructural(broadcast, requested)) {
      await broadcaster.start(broadcast);
    }
  }

  private createBroadcast(beaconId: string): Broadcast | null {
    const { library } = this.dependencies;
    const beacon = library.getBeacon(beaconId);
    const group = beacon && library.getGroup(beacon.groupId);
    if (!beacon || !group) return null;
    const { label, major, minor, measuredPower } = beacon;
    return {
      source: { kind: 'beacon', id: beaconId },
      label,
      beacon: { uuid: group.proximityUuid, major, minor, measuredPower },
    };
  }

  private findSavedBeacon(broadcast: Broadcast | null): BeaconConfig | undefined {
    const beaconId = getBeaconId(broadcast);
    return beaconId ? this.dependencies.library.getBeacon(beaconId) : undefined;
  }

  private setInterruption(interruption: Interruption | null): void {
    this.interruption = interruption;
  }
}
