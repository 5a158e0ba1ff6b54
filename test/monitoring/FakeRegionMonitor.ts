import { randomUUID } from 'node:crypto';

import { Emitter } from '../../src/core/common/Emitter';
import type {
  RegionEvent,
  RegionMonitor,
  RegionSpec,
  RegionStatus,
} from '../../src/core/monitoring/RegionMonitor';
import { LOBBY_UUID } from '../support/testPlatform';

export const LOBBY_REGION = {
  proximityUuid: LOBBY_UUID,
  major: null,
  minor: null,
  notifyEntry: true,
  notifyExit: true,
};

/** A monitor whose queue, statuses and failures a test controls. */
export class FakeRegionMonitor implements RegionMonitor {
  readonly exitDelaySeconds = 30;
  /** Null until `setRegions` succeeds. */
  regions: readonly RegionSpec[] | null = null;
  statuses: RegionStatus[] = [];
  queuedEvents: RegionEvent[] = [];
  setRegionsError: Error | null = null;
  acknowledgeError: Error | null = null;

  private tappedEventId: string | null = null;
  private readonly changes = new Emitter();
  readonly onChange = this.changes.subscribe;

  queueEvent(overrides: Partial<RegionEvent> = {}) {
    const event: RegionEvent = {
      id: randomUUID(),
      type: 'enter',
      regionId: 'region-1',
      at: 1_700_000_000_000,
      uuid: LOBBY_UUID,
      major: 1,
      minor: 7,
      message: 'Entered region E2C56DB5 · major 1 · minor 7',
      ...overrides,
    };
    this.queuedEvents.push(event);
    this.changes.emit();
    return event;
  }

  setStatus(status: RegionStatus) {
    this.statuses = [status];
    this.changes.emit();
  }

  tapNotification(eventId: string) {
    this.tappedEventId = eventId;
    this.changes.emit();
  }

  async setRegions(regions) {
    if (this.setRegionsError) throw this.setRegionsError;
    this.regions = regions;
  }

  async getRegionStatuses() {
    return this.statuses;
  }

  async getQueuedEvents() {
    return [...this.queuedEvents];
  }

  async acknowledgeEvents(eventIds) {
    if (this.acknowledgeError) throw this.acknowledgeError;
    this.queuedEvents = this.queuedEvents.filter(({ id }) => !eventIds.includes(id));
  }

  async takeTappedEventId() {
    const eventId = this.tappedEventId;
    this.tappedEventId = null;
    return eventId;
  }
}
