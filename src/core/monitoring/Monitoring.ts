import {
  computed,
  makeObservable,
  observableRef,
  observableStruct,
  reaction,
  runInAction,
} from 'mobx';
import { z } from 'zod';

import { describeError, UserError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import type { CoreServices } from '../createCoreServices';
import type { RegionInput } from '../library/model';
import { BlockedError, type Blocker } from '../radio/blockers';
import { StoredValue } from '../storage/StoredValue';
import { assignSlots } from './assignSlots';
import { drainEventQueue } from './drainEventQueue';
import { compareFilters } from './regionFilter';
import {
  createRegionSpec,
  type RegionMonitor,
  type RegionSpec,
  type RegionStatus,
} from './RegionMonitor';

type Dependencies = Pick<
  CoreServices,
  'access' | 'database' | 'library' | 'libraryEditor' | 'lifecycle' | 'log' | 'notices'
> & { readonly regionMonitor: RegionMonitor };

export class DuplicateRegionError extends UserError {}

/** Keeps the native region monitor in step with the library, and brings its results to the app. */
export class Monitoring {
  /** The regions that hold one of this device's slots. */
  monitoredRegions: readonly RegionSpec[] = [];
  /** Why the monitor rejected the current regions. Null once it has accepted them. */
  registrationFailure: string | null = null;
  /** The log event whose notification was tapped, until a screen has navigated to it. */
  tappedEventId: string | null = null;

  private statuses: readonly RegionStatus[] = [];
  private readonly dependencies: Dependencies;
  private readonly storedSlotIds: StoredValue<string[]>;
  private readonly queue = new SerialQueue();

  constructor(dependencies: Dependencies) {
    const { database, library, lifecycle, regionMonitor } = dependencies;
    this.dependencies = dependencies;
    this.storedSlotIds = new StoredValue(database, 'regionSlotIds', z.string().array().default([]));
    makeObservable<this, 'statuses'>(this, {
      monitoredRegions: observableStruct,
      registrationFailure: observableRef,
      tappedEventId: observableRef,
      statuses: observableStruct,
      blocker: computed,
    });

    this.updateSlots(this.storedSlotIds.value);
    reaction(
      () => library.regions,
      () => this.updateSlots(this.getSlotIds()),
    );
    reaction(
      () => this.monitoredRegions,
      () => void this.registerRegions(),
      { fireImmediately: true },
    );
    regionMonitor.onChange(() => void this.readMonitor());
    lifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      void (this.registrationFailure ? this.registerRegions() : this.readMonitor());
    });
  }

  get exitDelaySeconds(): number {
    return this.dependencies.regionMonitor.exitDelaySeconds;
  }

  /** The first missing permission or switch that the monitored regions need. */
  get blocker(): Blocker | null {
    const blocker = this.dependencies.access.getBlocker('monitor');
    const isNeeded = this.monitoredRegions.some(
      (region) => blocker !== 'notifications-denied' || region.notifyEntry || region.notifyExit,
    );
    return isNeeded ? blocker : null;
  }

  /** Returns null for a region without a slot. */
  getStatus(regionId: string): RegionStatus | null {
    if (!this.monitoredRegions.some(({ id }) => id === regionId)) return null;
    const status = this.statuses.find((candidate) => candidate.regionId === regionId);
    return status ?? { regionId, state: 'unknown', lastEventAt: null };
  }

  async addRegion(input: RegionInput): Promise<void> {
    this.assertFilterIsUnused(input);
    await this.dependencies.libraryEditor.createRegion(input);
    this.promptForAccess();
  }

  async updateRegion(regionId: string, input: RegionInput): Promise<void> {
    const { library, libraryEditor } = this.dependencies;
    const region = library.getRegion(regionId);
    // An unchanged filter is not checked, so that a region duplicated by a sync stays editable.
    if (region && compareFilters(region, input) !== 0) this.assertFilterIsUnused(input);
    await libraryEditor.updateRegion(regionId, input);
    this.promptForAccess();
  }

  async setNotification(
    regionId: string,
    field: 'notifyEntry' | 'notifyExit',
    isEnabled: boolean,
  ): Promise<void> {
    await this.dependencies.libraryEditor.updateRegion(regionId, { [field]: isEnabled });
    if (isEnabled) this.promptForAccess();
  }

  /** Hands the monitored regions to the monitor. Reports a failure in `registrationFailure`. */
  async registerRegions(): Promise<void> {
    const { regionMonitor, log } = this.dependencies;
    try {
      await this.queue.run(() => regionMonitor.setRegions(this.monitoredRegions));
      runInAction(() => (this.registrationFailure = null));
    } catch (error) {
      const message = describeError(error);
      if (message !== this.registrationFailure) log.addEvent({ type: 'error', message });
      runInAction(() => (this.registrationFailure = message));
    }
    await this.readMonitor();
  }

  clearTappedEvent(): void {
    runInAction(() => (this.tappedEventId = null));
  }

  private getSlotIds(): string[] {
    return this.monitoredRegions.map(({ id }) => id);
  }

  private updateSlots(previousIds: readonly string[]): void {
    const { library, notices } = this.dependencies;
    const regions = assignSlots(library.regions, previousIds).map(createRegionSpec);
    runInAction(() => (this.monitoredRegions = regions));
    this.storedSlotIds
      .update(() => this.getSlotIds())
      .catch((error: unknown) => notices.showError(error));
  }

  private async readMonitor(): Promise<void> {
    const { regionMonitor, log, notices } = this.dependencies;
    try {
      await this.queue.run(async () => {
        const statuses = await regionMonitor.getRegionStatuses();
        runInAction(() => (this.statuses = statuses));
        // Taken before the drain and published after it, so that the log already has the event.
        const tappedEventId = await regionMonitor.takeTappedEventId();
        await drainEventQueue(regionMonitor, log).finally(() => {
          if (tappedEventId) runInAction(() => (this.tappedEventId = tappedEventId));
        });
      });
    } catch (cause) {
      const detail = `They are kept, and are added when you next open the app. (${describeError(cause)})`;
      notices.showError(new UserError('Could not add region events to the log', { detail }));
    }
  }

  /** Not awaited by callers: the edit is saved whatever the answer, and `blocker` shows a refusal. */
  private promptForAccess(): void {
    const { access, notices } = this.dependencies;
    if (!this.blocker) return;
    access.requireAccess('monitor').catch((error: unknown) => {
      if (!(error instanceof BlockedError)) notices.showError(error);
    });
  }

  private assertFilterIsUnused(input: RegionInput): void {
    if (this.dependencies.library.regions.some((region) => compareFilters(region, input) === 0)) {
      throw new DuplicateRegionError('A region with this UUID, major and minor already exists');
    }
  }
}
