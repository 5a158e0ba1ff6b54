import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { FakeRadio } from '../support/FakeRadio';
import { LOBBY_UUID } from '../support/testPlatform';
import { createLobbyServices, createTestServices } from '../support/testServices';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function createLiveServices(overrides?) {
  const services = await createLobbyServices(overrides);
  await services.broadcastCommands.startBeacon(services.door.id);
  await vi.runAllTimersAsync();
  return services;
}

function getMessages(log, type) {
  return log.events.filter((event) => event.type === type).map(({ message }) => message);
}

describe('starting', () => {
  it('advertises the beacon under its group’s UUID', async () => {
    const { radio } = await createLiveServices();
    expect(radio.advertisedBeacon).toEqual({
      uuid: LOBBY_UUID,
      major: 1,
      minor: 7,
      measuredPower: -59,
    });
  });

  it('shows live only after the radio confirms', async () => {
    const { broadcastCommands, radio, door } = await createLobbyServices();
    radio.latencyMs = 1_000;
    void broadcastCommands.startBeacon(door.id);
    await vi.advanceTimersByTimeAsync(999);
    expect(broadcastCommands.getBeaconState(door.id)).toBe('starting');
    await vi.advanceTimersByTimeAsync(1);
    expect(broadcastCommands.getBeaconState(door.id)).toBe('live');
  });

  it('turns the previous beacon off with a notice', async () => {
    const { broadcastCommands, notices, door, till } = await createLiveServices();
    await broadcastCommands.startBeacon(till.id);
    expect(broadcastCommands.getBeaconState(door.id)).toBe('off');
    expect(notices.items).toMatchObject([{ message: 'Door 1/7 was turned off' }]);
  });

  it('rejects with the blocker when Bluetooth is refused', async () => {
    const { broadcastCommands, radio, door } = await createLobbyServices();
    radio.setStatus({ bluetooth: 'denied' });
    await expect(broadcastCommands.startBeacon(door.id)).rejects.toMatchObject({
      blocker: 'bluetooth-denied',
    });
  });

  it('has nothing live at the next launch', async () => {
    const { storage } = await createLiveServices();
    expect((await createTestServices({ storage })).broadcaster.live).toBeNull();
  });

  it('starts a group with its lowest pair', async () => {
    const { broadcastCommands, group, door } = await createLobbyServices();
    await broadcastCommands.startGroup(group.id);
    expect(broadcastCommands.liveBeacon).toEqual(door);
  });

  it('starts a group with the beacon that an earlier launch used last', async () => {
    const {
      broadcastCommands: earlierCommands,
      storage,
      group,
      till,
    } = await createLobbyServices();
    await earlierCommands.startBeacon(till.id);
    await vi.runAllTimersAsync();
    const { broadcastCommands } = await createTestServices({ storage });
    await broadcastCommands.startGroup(group.id);
    expect(broadcastCommands.liveBeacon).toEqual(till);
  });
});

describe('editing the live beacon', () => {
  it('sends power changes at most every 250 ms, ending with the last', async () => {
    const { libraryEditor, radio, door } = await createLiveServices();
    for (let measuredPower = -60; measuredPower >= -70; measuredPower--) {
      await libraryEditor.updateBeacon(door.id, { measuredPower });
      await vi.advanceTimersByTimeAsync(40);
    }
    await vi.runAllTimersAsync();
    expect(radio.advertiseHistory.map(({ measuredPower }) => measuredPower)).toEqual([
      -59, -60, -66, -70,
    ]);
  });

  it('advertises a changed group UUID', async () => {
    const { libraryEditor, radio, group } = await createLiveServices();
    const proximityUuid = '11111111-1111-1111-1111-111111111111';
    await libraryEditor.updateGroup(group.id, { proximityUuid });
    await vi.runAllTimersAsync();
    expect(radio.advertisedBeacon?.uuid).toBe(proximityUuid);
  });

  it('stops with a notice when its group is deleted elsewhere', async () => {
    const { libraryEditor, notices, radio, group } = await createLiveServices();
    await libraryEditor.deleteGroup(group.id);
    await vi.runAllTimersAsync();
    expect(radio.advertisedBeacon).toBeNull();
    expect(notices.items).toMatchObject([{ message: 'Door 1/7 was deleted' }]);
  });

  it('keeps the group when the radio cannot stop before a deletion', async () => {
    const { broadcastCommands, library, radio, group } = await createLiveServices();
    radio.stopAdvertisingError = new UserError('Busy');
    await expect(broadcastCommands.stopAndDeleteGroup(group.id)).rejects.toThrow('Busy');
    expect(library.groups).toHaveLength(1);
  });
});

describe('interruptions', () => {
  it('stops in the background and logs the reason', async () => {
    const { lifecycle, log, radio } = await createLiveServices();
    lifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    expect(radio.advertisedBeacon).toBeNull();
    expect(getMessages(log, 'broadcast_stopped')).toEqual([
      'Stopped Door 1/7. The app went to the background',
    ]);
  });

  it('stops in the background without waiting for a throttled power change', async () => {
    const { broadcastCommands, libraryEditor, lifecycle, radio, door } =
      await createLobbyServices();
    await broadcastCommands.startBeacon(door.id);
    await libraryEditor.updateBeacon(door.id, { measuredPower: -70 });
    await vi.advanceTimersByTimeAsync(0);
    lifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    expect(radio.advertisedBeacon).toBeNull();
  });

  it('continues in the background on a desktop', async () => {
    const { lifecycle, radio } = await createLiveServices({
      radio: new FakeRadio({ runsInBackground: true }),
    });
    lifecycle.setForeground(false);
    await vi.runAllTimersAsync();
    expect(radio.advertisedBeacon).not.toBeNull();
  });

  it('logs one error when Bluetooth turns off', async () => {
    const { log, radio } = await createLiveServices();
    radio.setStatus({ bluetooth: 'off' });
    await vi.runAllTimersAsync();
    expect(getMessages(log, 'error')).toEqual(['Bluetooth is off']);
  });

  it('logs one error when Bluetooth turns off during a radio call', async () => {
    const { libraryEditor, log, radio, door } = await createLiveServices();
    radio.latencyMs = 100;
    await libraryEditor.updateBeacon(door.id, { measuredPower: -70 });
    await vi.advanceTimersByTimeAsync(50);
    radio.setStatus({ bluetooth: 'off' });
    await vi.runAllTimersAsync();
    expect(getMessages(log, 'error')).toEqual(['Bluetooth is off']);
  });

  it('offers to resume, and starts nothing, when Bluetooth returns', async () => {
    const { broadcastCommands, radio } = await createLiveServices();
    radio.setStatus({ bluetooth: 'off' });
    radio.setStatus({ bluetooth: 'on' });
    await vi.runAllTimersAsync();
    expect(radio.advertisedBeacon).toBeNull();
    expect(broadcastCommands.interruption?.cause).toBe('bluetooth');
  });

  it('resumes with the values edited during the interruption', async () => {
    const { broadcastCommands, libraryEditor, radio, door } = await createLiveServices();
    radio.setStatus({ bluetooth: 'off' });
    await libraryEditor.updateBeacon(door.id, { measuredPower: -70 });
    radio.setStatus({ bluetooth: 'on' });
    await broadcastCommands.resumeBroadcast();
    expect(radio.advertisedBeacon?.measuredPower).toBe(-70);
    expect(broadcastCommands.interruption).toBeNull();
  });
});

describe('a failing radio', () => {
  it('logs a refusal and shows nothing live', async () => {
    const { broadcaster, broadcastCommands, log, radio, till } = await createLiveServices();
    radio.advertiseError = new UserError('No free advertising slot');
    await expect(broadcastCommands.startBeacon(till.id)).rejects.toThrow(
      'No free advertising slot',
    );
    expect(broadcaster.live).toBeNull();
    expect(getMessages(log, 'error')).toEqual(['No free advertising slot']);
  });

  it('logs a dropped advertisement and shows nothing live', async () => {
    const { broadcaster, log, radio } = await createLiveServices();
    radio.dropAdvertisement(new UserError('The system ended the broadcast'));
    expect(broadcaster.live).toBeNull();
    expect(getMessages(log, 'error')).toEqual(['The system ended the broadcast']);
  });

  it('stays live when the radio fails to stop', async () => {
    const { broadcastCommands, radio, door } = await createLiveServices();
    radio.stopAdvertisingError = new UserError('Busy');
    await expect(broadcastCommands.stopBeacon(door.id)).rejects.toThrow('Busy');
    expect(broadcastCommands.getBeaconState(door.id)).toBe('live');
  });

  it('rejects each of two overlapping stops that fail', async () => {
    const { broadcaster, radio } = await createLiveServices();
    radio.stopAdvertisingError = new UserError('Busy');
    const results = await Promise.allSettled([broadcaster.stop(), broadcaster.stop()]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it('shows a stop that is confirmed after the timeout', async () => {
    const { broadcastCommands, radio, door } = await createLiveServices();
    radio.latencyMs = 100_000;
    await Promise.allSettled([broadcastCommands.stopBeacon(door.id), vi.runAllTimersAsync()]);
    expect(broadcastCommands.getBeaconState(door.id)).toBe('off');
  });

  it('stops an advertisement that is confirmed after the timeout', async () => {
    const { broadcastCommands, radio, door } = await createLobbyServices();
    radio.latencyMs = 100_000;
    const results = Promise.allSettled([broadcastCommands.startBeacon(door.id)]);
    await vi.runAllTimersAsync();
    expect(await results).toMatchObject([{ reason: { message: 'Bluetooth did not respond' } }]);
    expect(radio.advertisedBeacon).toBeNull();
  });
});
