import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { VirtualRegionMonitor } from '../../dev/system/VirtualRegionMonitor';
import { systemClock } from '../../src/platform/systemClock';
import monitoringCases from '../native/cases/monitoring.json';
import { DOOR_IBEACON } from '../support/testPlatform';
import { createRoom } from './support';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function createStepRunners() {
  const monitor = new VirtualRegionMonitor(systemClock, 60);
  const notifications = [];
  let currentRegions = [];
  monitor.onNotification(({ message }) => notifications.push(message));

  return {
    setRegions({ regions }) {
      currentRegions = regions;
      return monitor.setRegions(regions);
    },
    report() {},
    hear: ({ beacons }) => monitor.recordSightings(beacons),
    wait({ seconds }) {
      for (let second = 0; second < seconds; second++) {
        vi.advanceTimersByTime(1_000);
        monitor.checkTimeouts();
      }
    },
    setBluetooth: ({ isOn }) => monitor.setReceiving(isOn),
    // The monitor outlives the app, so all that it sees of a restart is the regions being set again.
    restart: () => monitor.setRegions(currentRegions),
    async acknowledge({ count }) {
      const events = await monitor.getQueuedEvents();
      await monitor.acknowledgeEvents(events.slice(0, count).map(({ id }) => id));
    },
    async expect(expected) {
      const statuses = await monitor.getRegionStatuses();
      const actual = {
        states: Object.fromEntries(statuses.map(({ regionId, state }) => [regionId, state])),
        events: (await monitor.getQueuedEvents()).map(({ type, regionId, at, major, minor }) => {
          return { type, regionId, atSeconds: at / 1_000, major, minor };
        }),
        notifications,
      };
      for (const field of Object.keys(expected)) expect(actual[field]).toEqual(expected[field]);
    },
  };
}

describe('the cases of the native monitors', () => {
  const cases = monitoringCases.filter(({ platforms }) => platforms.includes('android'));

  it.each(cases)('$name', async ({ steps }) => {
    const stepRunners = createStepRunners();
    for (const { step, ...fields } of steps) await stepRunners[step](fields);
  });
});

describe('a monitoring device', () => {
  const REGION = {
    id: 'lobby',
    proximityUuid: DOOR_IBEACON.uuid,
    major: null,
    minor: null,
    notifyEntry: true,
    notifyExit: true,
  };

  async function startMonitoring(kind, settings = {}) {
    const room = await createRoom(kind);
    room.receiver.updateSettings(settings);
    await room.receiver.monitor.setRegions([REGION]);
    vi.advanceTimersByTime(1_000);
    return room;
  }

  it.each([
    ['android', 60],
    ['iphone', 30],
  ])('of kind %s notifies of an exit after %d s', async (kind, exitDelaySeconds) => {
    const { sender, receiver } = await startMonitoring(kind);
    await sender.radio.stopAdvertising();
    vi.advanceTimersByTime((exitDelaySeconds - 1) * 1_000);
    expect(receiver.notifications).toMatchObject([{ type: 'enter' }]);
    vi.advanceTimersByTime(2_000);
    expect(receiver.notifications).toMatchObject([{ type: 'exit' }, { type: 'enter' }]);
  });

  it('hears nothing without "always" location access', async () => {
    const { receiver } = await startMonitoring('android', { locationPermission: 'when-in-use' });
    expect(await receiver.monitor.getQueuedEvents()).toEqual([]);
  });

  it('queues an entry without a notification if notifications are refused', async () => {
    const { receiver } = await startMonitoring('android', { notificationPermission: 'denied' });
    expect(await receiver.monitor.getQueuedEvents()).toMatchObject([{ type: 'enter' }]);
    expect(receiver.notifications).toEqual([]);
  });

  it('opens the app at the event of a tapped notification, once', async () => {
    const { receiver } = await startMonitoring('android', { screen: 'home' });
    const eventId = receiver.notifications[0].id;
    receiver.tapNotification(eventId);
    expect(receiver.settings.screen).toBe('app');
    expect(await receiver.monitor.takeTappedEventId()).toBe(eventId);
    expect(await receiver.monitor.takeTappedEventId()).toBeNull();
  });
});
