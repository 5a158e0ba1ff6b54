import { randomUUID } from 'node:crypto';

import { hasSignal } from '../../src/core/beacon/distance';
import { getUuidPrefix, type BeaconIdentity } from '../../src/core/beacon/identity';
import type { Clock } from '../../src/core/common/Clock';
import { Emitter } from '../../src/core/common/Emitter';
import { compareFilters } from '../../src/core/monitoring/regionFilter';
import type {
  RegionEvent,
  RegionMonitor,
  RegionSpec,
  RegionState,
  RegionStatus,
} from '../../src/core/monitoring/RegionMonitor';

const MAX_QUEUED_EVENT_COUNT = 1_000;

export interface Sighting extends BeaconIdentity {
  readonly rssi: number;
}

interface TrackedRegion {
  readonly spec: RegionSpec;
  state: RegionState;
  lastEventAt: number | null;
  lastSighting: Sighting | null;
  /** The monotonic time from which the exit delay counts. */
  silentSinceMs: number;
}

function matchesRegion(region: RegionSpec, { uuid, major, minor }: Sighting): boolean {
  return (
    region.proximityUuid === uuid &&
    (region.major === null || region.major === major) &&
    (region.minor === null || region.minor === minor)
  );
}

/** Region monitoring in the dev process. Like the native code, it runs while no app page is open. */
export class VirtualRegionMonitor implements RegionMonitor {
  readonly exitDelaySeconds: number;

  private readonly clock: Clock;
  private readonly changes = new Emitter();
  private readonly notifications = new Emitter<RegionEvent>();
  private regions: TrackedRegion[] = [];
  private queuedEvents: RegionEvent[] = [];
  private tappedEventId: string | null = null;
  private isReceiving = true;

  readonly onChange = this.changes.subscribe;
  readonly onNotification = this.notifications.subscribe;

  constructor(clock: Clock, exitDelaySeconds: number) {
    this.clock = clock;
    this.exitDelaySeconds = exitDelaySeconds;
  }

  get isActive(): boolean {
    return this.isReceiving && this.regions.length > 0;
  }

  async setRegions(specs: readonly RegionSpec[]): Promise<void> {
    const silentSinceMs = this.clock.getMonotonicMs();
    this.regions = specs.map((spec) => {
      const previous = this.regions.find((region) => region.spec.id === spec.id);
      if (previous && compareFilters(previous.spec, spec) === 0) return { ...previous, spec };
      return { spec, state: 'unknown', lastEventAt: null, lastSighting: null, silentSinceMs };
    });
    this.changes.emit();
  }

  async getRegionStatuses(): Promise<RegionStatus[]> {
    return this.regions.map(({ spec, state, lastEventAt }) => ({
      regionId: spec.id,
      state,
      lastEventAt,
    }));
  }

  async getQueuedEvents(): Promise<RegionEvent[]> {
    return this.queuedEvents;
  }

  async acknowledgeEvents(eventIds: readonly string[]): Promise<void> {
    this.queuedEvents = this.queuedEvents.filter(({ id }) => !eventIds.includes(id));
  }

  async takeTappedEventId(): Promise<string | null> {
    const eventId = this.tappedEventId;
    this.tappedEventId = null;
    return eventId;
  }

  recordTap(eventId: string): void {
    this.tappedEventId = eventId;
    this.changes.emit();
  }

  /** Silence while the radio cannot receive is no exit, so the delay restarts when it can again. */
  setReceiving(isReceiving: boolean): void {
    this.isReceiving = isReceiving;
    for (const region of this.regions) region.silentSinceMs = this.clock.getMonotonicMs();
  }

  recordSightings(sightings: readonly Sighting[]): void {
    const strongestFirst = sightings
      .filter(({ rssi }) => hasSignal(rssi))
      .sort((left, right) => right.rssi - left.rssi);
    for (const region of this.regions) {
      const sighting = strongestFirst.find((candidate) => matchesRegion(region.spec, candidate));
      if (!sighting) continue;
      region.lastSighting = sighting;
      region.silentSinceMs = this.clock.getMonotonicMs();
      this.setState(region, 'inside');
    }
  }

  checkTimeouts(): void {
    if (!this.isReceiving) return;
    const deadlineMs = this.clock.getMonotonicMs() - this.exitDelaySeconds * 1_000;
    for (const region of this.regions) {
      if (region.silentSinceMs <= deadlineMs) this.setState(region, 'outside');
    }
  }

  private setState(region: TrackedRegion, state: 'inside' | 'outside'): void {
    if (region.state === state) return;
    region.state = state;
    // Without a sighting the change is from unknown to outside, which is no exit.
    if (region.lastSighting) this.queueEvent(region, region.lastSighting);
    this.changes.emit();
  }

  private queueEvent(region: TrackedRegion, { uuid, major, minor }: Sighting): void {
    const isEntry = region.state === 'inside';
    const verb = isEntry ? 'Entered' : 'Exited';
    const event: RegionEvent = {
      id: randomUUID(),
      type: isEntry ? 'enter' : 'exit',
      regionId: region.spec.id,
      at: this.clock.getEpochMs(),
      uuid,
      major,
      minor,
      message: `${verb} region ${getUuidPrefix(uuid)} · major ${major} · minor ${minor}`,
    };
    region.lastEventAt = event.at;
    this.queuedEvents = [...this.queuedEvents, event].slice(-MAX_QUEUED_EVENT_COUNT);
    if (isEntry ? region.spec.notifyEntry : region.spec.notifyExit) this.notifications.emit(event);
  }
}
