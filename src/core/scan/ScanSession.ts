import {
  action,
  compareShallow,
  createAtom,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';

import { PROXIMITIES, type Proximity } from '../beacon/distance';
import type { BeaconIdentity } from '../beacon/identity';
import type { CancelTimer, Clock } from '../common/Clock';
import type { Packet, RangedBeacon } from '../radio/Radio';
import type { BeaconReading, ReadingDetail, TrackerSettings } from './BeaconReading';
import { BeaconTracker, MAX_BEACON_COUNT, type BeaconEventType } from './BeaconTracker';
import { OtherTraffic, type OtherReading } from './OtherTraffic';
import { PausableClock } from './PausableClock';
import { ScrollDeferral } from './ScrollDeferral';
import { createRangedSighting, type Sighting } from './Sighting';
import { SightingDecoder } from './SightingDecoder';
import type { TrackedBeacon } from './TrackedBeacon';

const PUBLISH_INTERVAL_MS = 250;
const CROWDED_PUBLISH_INTERVAL_MS = 500;
/** Above this count a change waits for the next regular publication. */
const CROWDED_BEACON_COUNT = 50;
/** Per interval. Two transmitters with one identity and two powers would trigger one per packet. */
const MAX_IMMEDIATE_PUBLISH_COUNT = 10;

/** A stable handle for one row. `getReading` gives its current values. */
export type ListedBeacon = Pick<TrackedBeacon, 'key' | 'uuid' | 'major' | 'minor' | 'listedAtMs'>;
type Sections = Record<Proximity, ListedBeacon[]>;

export interface BeaconEvent {
  readonly type: BeaconEventType;
  readonly beacon: BeaconIdentity;
  /** Epoch milliseconds. Absent before the radio's confirmation, so that the start is logged first. */
  readonly at: number | undefined;
}

/** What a scan received besides the beacons that it lists. */
export interface UnlistedTraffic {
  readonly packetCount: number;
  readonly otherUuids: ReadonlySet<string>;
  readonly wrongCompanyIds: ReadonlySet<number>;
  readonly otherReadings: readonly OtherReading[];
}

interface Dependencies {
  readonly clock: Clock;
  readonly settings: { readonly value: TrackerSettings };
  readonly onSighting: (sighting: Sighting) => void;
  /** Called in batches, inside a MobX action. */
  readonly onBeaconEvent: (event: BeaconEvent) => void;
}

function createSections(): Sections {
  return { immediate: [], near: [], far: [], unknown: [] };
}

/**
 * The results of one scan. Packets update plain structures; observers are notified only by
 * `publish`, and compute just the readings that they display.
 */
export class ScanSession {
  /** Empty for everything nearby. */
  readonly targetUuids: readonly string[];
  readonly startedAt: number;
  stoppedAt: number | null = null;
  /** Whole seconds of scanning, without pauses. */
  elapsedSeconds = 0;
  /** Replaced only when a beacon enters or leaves a section. Each is in identity order. */
  sections: Readonly<Record<Proximity, readonly ListedBeacon[]>> = createSections();
  /** The keys of the AltBeacon and Eddystone readings. */
  otherKeys: readonly string[] = [];
  /** True while transmitters are heard that a limit keeps off the list. */
  isOverLimit = false;

  private readonly dependencies: Dependencies;
  private readonly publication = createAtom('ScanSession');
  private readonly scanClock: PausableClock;
  private readonly decoder = new SightingDecoder();
  private readonly tracker: BeaconTracker;
  private readonly otherTraffic = new OtherTraffic();
  private readonly targetUuidSet: ReadonlySet<string>;
  private readonly otherUuids = new Set<string>();
  /** From the scan's clock to the wall clock. Cached, to save a call per packet. */
  private epochOffsetMs: number;
  private packetCount = 0;
  private readonly pendingEvents: BeaconEvent[] = [];
  private immediatePublishCount = 0;
  private readonly scrollDeferral = new ScrollDeferral();
  private cancelTimer: CancelTimer | null = null;

  /** A new session collects packets at once, and starts to publish on `resume`. */
  constructor(targetUuids: readonly string[], dependencies: Dependencies) {
    const { clock, settings } = dependencies;
    this.dependencies = dependencies;
    this.targetUuids = targetUuids;
    this.targetUuidSet = new Set(targetUuids);
    this.startedAt = clock.getEpochMs();
    this.epochOffsetMs = this.startedAt;
    this.scanClock = new PausableClock(clock);
    this.tracker = new BeaconTracker(settings.value, (type, beacon) => {
      this.pendingEvents.push({
        type,
        beacon,
        at: this.cancelTimer ? clock.getEpochMs() : undefined,
      });
    });
    makeObservable<this, 'advanceTime' | 'publish'>(this, {
      stoppedAt: observable,
      elapsedSeconds: observable,
      sections: observableRef,
      otherKeys: observableRef,
      isOverLimit: observable,
      stop: action,
      advanceTime: action,
      publish: action,
    });
  }

  /** The published number of iBeacons. */
  get beaconCount(): number {
    return PROXIMITIES.reduce((count, name) => count + this.sections[name].length, 0);
  }

  addPacket(packet: Packet): void {
    if (this.scanClock.isPaused) return;
    this.packetCount++;
    const sighting = this.decoder.decodePacket(packet);
    if (sighting) return this.addSighting(sighting);
    const nowMs = this.scanClock.getElapsedMs();
    this.otherTraffic.addPacket(packet, nowMs, this.epochOffsetMs + nowMs);
  }

  addRangedBeacon(beacon: RangedBeacon): void {
    if (!this.scanClock.isPaused) this.addSighting(createRangedSighting(beacon));
  }

  resume(): void {
    this.scanClock.resume();
    this.publishRegularly();
  }

  /** Freezes the readings and the stale clock, and ignores packets until `resume`. */
  pause(): void {
    this.scanClock.pause();
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.publish();
  }

  stop(): void {
    this.pause();
    this.stoppedAt = this.dependencies.clock.getEpochMs();
  }

  /** A crowded session publishes less often while its list scrolls. Events are not delayed. */
  reportScroll(offset: number, viewportHeight: number): void {
    if (this.isCrowded()) this.scrollDeferral.reportScroll(offset, viewportHeight);
  }

  getReading(identity: BeaconIdentity): BeaconReading | undefined {
    this.publication.reportObserved();
    return this.tracker.findBeacon(identity)?.getReading(this.tracker.settings);
  }

  getDetail(identity: BeaconIdentity): ReadingDetail | undefined {
    this.publication.reportObserved();
    const beacon = this.tracker.findBeacon(identity);
    return beacon?.getDetail(this.tracker.settings, this.scanClock.getElapsedMs());
  }

  getOtherReading(key: string): OtherReading | undefined {
    this.publication.reportObserved();
    return this.otherTraffic.readingsByKey.get(key);
  }

  getUnlistedTraffic(): UnlistedTraffic {
    this.publication.reportObserved();
    return {
      packetCount: this.packetCount,
      otherUuids: this.otherUuids,
      wrongCompanyIds: this.otherTraffic.wrongCompanyIds,
      otherReadings: [...this.otherTraffic.readingsByKey.values()],
    };
  }

  private addSighting(sighting: Sighting): void {
    if (this.targetUuidSet.size > 0 && !this.targetUuidSet.has(sighting.uuid)) {
      if (this.otherUuids.size < MAX_BEACON_COUNT) this.otherUuids.add(sighting.uuid);
      return;
    }
    const nowMs = this.scanClock.getElapsedMs();
    const isUrgent = this.tracker.addSighting(sighting, nowMs, this.epochOffsetMs + nowMs);
    this.dependencies.onSighting(sighting);
    if (isUrgent && this.canPublishImmediately()) {
      this.immediatePublishCount++;
      this.publish();
    }
  }

  private isCrowded(): boolean {
    return this.tracker.beaconCount > CROWDED_BEACON_COUNT;
  }

  private canPublishImmediately(): boolean {
    const hasQuota = this.immediatePublishCount < MAX_IMMEDIATE_PUBLISH_COUNT;
    return this.cancelTimer !== null && hasQuota && !this.isCrowded();
  }

  private publishRegularly(): void {
    const intervalMs = this.isCrowded() ? CROWDED_PUBLISH_INTERVAL_MS : PUBLISH_INTERVAL_MS;
    this.cancelTimer?.();
    this.cancelTimer = this.dependencies.clock.setTimeout(
      () => this.publishRegularly(),
      intervalMs,
    );
    this.immediatePublishCount = 0;
    if (this.scrollDeferral.takeDeferral()) this.advanceTime();
    else this.publish();
  }

  /** Runs the life cycle of the readings, and reports its events. */
  private advanceTime(): void {
    const { tracker, otherTraffic } = this;
    const settings = this.dependencies.settings.value;
    const nowMs = this.scanClock.getElapsedMs();
    this.epochOffsetMs = this.dependencies.clock.getEpochMs() - nowMs;
    tracker.settings = settings;
    tracker.advanceTo(nowMs);
    otherTraffic.advanceTo(nowMs, settings.staleSeconds);

    this.elapsedSeconds = Math.floor(nowMs / 1000);
    this.isOverLimit = [tracker.lastOverflowMs, otherTraffic.lastOverflowMs].some(
      (overflowMs) => overflowMs !== null && nowMs - overflowMs < settings.staleSeconds * 1000,
    );
    for (const event of this.pendingEvents.splice(0)) this.dependencies.onBeaconEvent(event);
  }

  private publish(): void {
    const { tracker, otherTraffic } = this;
    this.advanceTime();

    const sections = createSections();
    for (const beacon of tracker.listBeacons()) {
      sections[beacon.getEstimate(tracker.settings).proximity].push(beacon);
    }
    if (PROXIMITIES.some((name) => !compareShallow(sections[name], this.sections[name]))) {
      this.sections = sections;
    }
    const otherKeys = [...otherTraffic.readingsByKey.keys()];
    if (!compareShallow(otherKeys, this.otherKeys)) this.otherKeys = otherKeys;
    this.publication.reportChanged();
  }
}
