import { when } from 'mobx';
import { describe, expect, it } from 'vitest';

import { FakeRegionMonitor } from './FakeRegionMonitor';
import { flushPromises, launchMonitoring, mergeRegions } from './launchMonitoring';

describe('the event queue', () => {
  it('logs events from before the launch with their own ids and times', async () => {
    const regionMonitor = new FakeRegionMonitor();
    const entry = regionMonitor.queueEvent({ at: 1_000 });
    const exit = regionMonitor.queueEvent({ type: 'exit', at: 2_000 });
    const { log } = await launchMonitoring({ regionMonitor });
    expect(log.events).toMatchObject([
      { id: entry.id, type: 'region_enter', at: 1_000, major: 1, minor: 7, message: entry.message },
      { id: exit.id, type: 'region_exit', at: 2_000 },
    ]);
    expect(regionMonitor.queuedEvents).toEqual([]);
  });

  it('logs each event of a burst once', async () => {
    const { log, regionMonitor } = await launchMonitoring();
    const eventIds = Array.from({ length: 50 }, () => regionMonitor.queueEvent().id);
    await flushPromises();
    expect(log.events.map(({ id }) => id)).toEqual(eventIds);
  });

  it('acknowledges nothing while the log cannot be saved', async () => {
    const { logStorage, notices, regionMonitor } = await launchMonitoring();
    logStorage.writeError = new Error('Disk full');
    regionMonitor.queueEvent();
    await flushPromises();
    expect(regionMonitor.queuedEvents).toHaveLength(1);
    expect(notices.items).toMatchObject([{ message: 'Could not add region events to the log' }]);
  });

  it('logs an event once when a failed save is retried in the foreground', async () => {
    const { lifecycle, log, logStorage, regionMonitor } = await launchMonitoring();
    logStorage.writeError = new Error('Disk full');
    regionMonitor.queueEvent();
    await flushPromises();

    logStorage.writeError = null;
    lifecycle.setForeground(true);
    await flushPromises();
    expect(await logStorage.readEvents(log.session.id)).toHaveLength(1);
    expect(regionMonitor.queuedEvents).toEqual([]);
  });

  it('does not log an event again after a restart before its acknowledgement', async () => {
    const firstLaunch = await launchMonitoring();
    firstLaunch.regionMonitor.acknowledgeError = new Error('Process ended');
    const event = firstLaunch.regionMonitor.queueEvent();
    await flushPromises();

    const regionMonitor = new FakeRegionMonitor();
    regionMonitor.queueEvent(event);
    const { log } = await launchMonitoring({ regionMonitor, logStorage: firstLaunch.logStorage });
    expect(await log.findEvents([event.id])).toHaveLength(1);
    expect(regionMonitor.queuedEvents).toEqual([]);
  });
});

describe('region status', () => {
  it('is unknown until the monitor reports one', async () => {
    const app = await launchMonitoring();
    await mergeRegions(app, ['a']);
    expect(app.monitoring.getStatus('a')).toMatchObject({ state: 'unknown', lastEventAt: null });
  });

  it('follows the monitor without changing the synced row', async () => {
    const app = await launchMonitoring();
    await mergeRegions(app, ['a']);
    const row = app.library.getRegion('a');
    app.regionMonitor.setStatus({ regionId: 'a', state: 'inside', lastEventAt: 1_000 });
    await flushPromises();
    expect(app.monitoring.getStatus('a')).toMatchObject({ state: 'inside', lastEventAt: 1_000 });
    expect(app.library.getRegion('a')).toBe(row);
  });
});

describe('a tapped notification', () => {
  it('is reported after a cold start', async () => {
    const regionMonitor = new FakeRegionMonitor();
    const event = regionMonitor.queueEvent();
    regionMonitor.tapNotification(event.id);
    const { monitoring } = await launchMonitoring({ regionMonitor });
    expect(monitoring.tappedEventId).toBe(event.id);
  });

  it('is reported only once the log has its event', async () => {
    const { log, monitoring, regionMonitor } = await launchMonitoring();
    let eventsWhenReported;
    when(
      () => monitoring.tappedEventId !== null,
      () => (eventsWhenReported = log.events),
    );
    const event = regionMonitor.queueEvent();
    regionMonitor.tapNotification(event.id);
    await flushPromises();
    expect(eventsWhenReported).toMatchObject([{ id: event.id }]);
  });
});
