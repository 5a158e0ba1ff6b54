import type { EventLog } from '../log/EventLog';
import type { LogEventType } from '../log/LogEvent';
import type { RegionEvent, RegionMonitor } from './RegionMonitor';

const LOG_TYPES: Record<RegionEvent['type'], LogEventType> = {
  enter: 'region_enter',
  exit: 'region_exit',
  error: 'error',
};

/** Moves the monitor's queued events to the log, each exactly once. Calls must not overlap. */
export async function drainEventQueue(regionMonitor: RegionMonitor, log: EventLog): Promise<void> {
  const events = await regionMonitor.getQueuedEvents();
  if (events.length === 0) return;

  // An event is both logged and queued if the process ended before its acknowledgement.
  const eventIds = events.map(({ id }) => id);
  const loggedIds = new Set((await log.findEvents(eventIds)).map(({ id }) => id));
  for (const event of events) {
    if (!loggedIds.has(event.id)) log.addEvent({ ...event, type: LOG_TYPES[event.type] });
  }
  await log.flush();
  await regionMonitor.acknowledgeEvents(eventIds);
}
