import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { Emitter } from '../../src/core/common/Emitter';
import { createScanServices } from '../../src/core/scan/createScanServices';
import { phoneStateSchema, replySchema } from '../../src/core/watch/messages';
import { WatchRemote } from '../../src/core/watch/WatchRemote';
import { FakeRadio } from '../support/FakeRadio';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';
import { createLobbyServices } from '../support/testServices';
import { readMessageFile } from './watchCases';

const MESSAGE_LIMIT_BYTES = 65_536;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launchPhone(status = { isAppInstalled: true, isReachable: true }) {
  const states = [];
  const statusChanges = new Emitter();
  const watchLink = {
    getStatus: async () => status,
    onStatusChange: statusChanges.subscribe,
    publishState: vi.fn(async (text) => void states.push(phoneStateSchema.parse(JSON.parse(text)))),
    onCommand: vi.fn(),
  };
  const core = await createLobbyServices({ radio: new FakeRadio({ hasRawFrames: false }) });
  const services = { ...core, ...createScanServices(core), watchLink };
  const watchRemote = new WatchRemote(services);
  await vi.advanceTimersByTimeAsync(0);

  const [handleCommand] = watchLink.onCommand.mock.calls[0];
  const sendText = async (text) => replySchema.parse(JSON.parse(await handleCommand(text)));
  const sendCommand = (command) => sendText(JSON.stringify(command));
  const toggleLobby = (on) => sendCommand({ type: 'toggle', groupId: core.group.id, on });
  return { ...services, watchRemote, states, statusChanges, sendText, sendCommand, toggleLobby };
}

/** Delivers a new beacon every 100 ms. */
async function rangeBeacons(radio, beaconCount) {
  for (let minor = 0; minor < beaconCount; minor++) {
    const signal = { rssi: -65, accuracyM: 2, proximity: 'near' };
    radio.scanListener.onRangedBeacon({ uuid: LOBBY_UUID, major: 1, minor, ...signal });
    await vi.advanceTimersByTimeAsync(100);
  }
}

describe('commands', () => {
  it('starts a group and replies with the confirmed state', async () => {
    const { group, toggleLobby } = await launchPhone();
    const reply = await toggleLobby(true);
    expect(reply.refusal).toBeUndefined();
    expect(reply.state).toMatchObject({
      groups: [{ id: group.id, live: true, name: 'Lobby test', beaconCount: 2 }],
      liveBeacon: { label: 'Door', major: 1, minor: 7 },
    });
  });

  it('inverts the state when the toggle has no `on`', async () => {
    const { toggleLobby } = await launchPhone();
    expect((await toggleLobby()).state.groups[0].live).toBe(true);
    expect((await toggleLobby()).state.groups[0].live).toBe(false);
  });

  it('advertises once for a repeated toggle with `on`', async () => {
    const { radio, toggleLobby } = await launchPhone();
    await toggleLobby(true);
    expect((await toggleLobby(true)).state.groups[0].live).toBe(true);
    expect(radio.advertiseHistory).toHaveLength(1);
  });

  it('scans the UUIDs of the groups', async () => {
    const { radio, sendCommand } = await launchPhone();
    expect((await sendCommand({ type: 'scan', on: true })).state.scanning).toBe(true);
    expect(radio.scannedUuids).toEqual([LOBBY_UUID]);
  });

  it('keeps the readings when a scan command is repeated', async () => {
    const { radio, sendCommand } = await launchPhone();
    await sendCommand({ type: 'scan', on: true });
    await rangeBeacons(radio, 2);
    await vi.advanceTimersByTimeAsync(1_000);
    expect((await sendCommand({ type: 'scan', on: true })).state.counts.near).toBe(2);
  });

  it('stops a scan', async () => {
    const { radio, sendCommand } = await launchPhone();
    await sendCommand({ type: 'scan', on: true });
    await sendCommand({ type: 'scan', on: false });
    expect(radio.scanListener).toBeNull();
  });

  it('replies to a state request with a higher revision', async () => {
    const { states, sendCommand } = await launchPhone();
    const reply = await sendCommand({ type: 'requestState' });
    expect(reply.state).toEqual({ ...states[0], revision: states[0].revision + 1 });
  });
});

describe('refusals', () => {
  it('says that Bluetooth is off', async () => {
    const { radio, toggleLobby } = await launchPhone();
    radio.setStatus({ bluetooth: 'off' });
    const { refusal } = JSON.parse(readMessageFile('reply-2-bluetooth-off.json'));
    expect((await toggleLobby(true)).refusal).toEqual(refusal);
  });

  it('names a missing permission', async () => {
    const { radio, sendCommand } = await launchPhone();
    radio.setStatus({ location: 'denied' });
    expect((await sendCommand({ type: 'scan', on: true })).refusal.reason).toBe('location-denied');
  });

  it.each(['toggle', 'scan'])('refuses %s in the background and queues nothing', async (type) => {
    const { group, lifecycle, radio, sendCommand } = await launchPhone();
    lifecycle.setForeground(false);
    const reply = await sendCommand({ type, groupId: group.id, on: true });
    expect(reply.refusal).toEqual({ reason: 'background', message: 'Open the app on your iPhone' });

    lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(5_000);
    expect(radio).toMatchObject({ advertisedBeacon: null, scanListener: null });
  });

  it('says that a deleted group is gone', async () => {
    const { group, libraryEditor, toggleLobby } = await launchPhone();
    await libraryEditor.deleteGroup(group.id);
    expect(await toggleLobby(true)).toMatchObject({
      refusal: { reason: 'group-gone' },
      state: { groups: [] },
    });
  });

  it('says that a group is empty', async () => {
    const { libraryEditor, sendCommand } = await launchPhone();
    const group = await libraryEditor.createGroup(LOBBY_GROUP);
    const reply = await sendCommand({ type: 'toggle', groupId: group.id });
    expect(reply.refusal.message).toBe('This group has no beacons');
  });

  it.each(['invalid-unknown-type.json', 'invalid-truncated-json.txt', 'invalid-empty.txt'])(
    'replies to %s',
    async (fileName) => {
      const { sendText } = await launchPhone();
      expect((await sendText(readMessageFile(fileName))).refusal.reason).toBe('unsupported');
    },
  );
});

describe('published state', () => {
  it('follows a broadcast started on the phone, without delay', async () => {
    const { broadcastCommands, states, till } = await launchPhone();
    await broadcastCommands.startBeacon(till.id);
    expect(states.map(({ liveBeacon }) => liveBeacon?.label)).toEqual([undefined, 'Till']);
  });

  it('shows nothing as live before the radio confirms', async () => {
    const { radio, states, toggleLobby } = await launchPhone();
    radio.latencyMs = 500;
    void toggleLobby(true);
    await vi.advanceTimersByTimeAsync(499);
    expect(states.at(-1).liveBeacon).toBeNull();
  });

  it('reports that the app went to the background', async () => {
    const { lifecycle, states, toggleLobby } = await launchPhone();
    await toggleLobby(true);
    lifecycle.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    expect(states.at(-1)).toMatchObject({ phoneActive: false, liveBeacon: null });
  });

  it('sends counts at most once a second, and always the last', async () => {
    const { radio, states, sendCommand } = await launchPhone();
    await sendCommand({ type: 'scan', on: true });
    states.length = 0;
    await rangeBeacons(radio, 25);
    await vi.advanceTimersByTimeAsync(1_000);
    expect(states).toHaveLength(3);
    expect(states.at(-1)).toMatchObject({ counts: { near: 25 }, foundCount: 25 });
  });

  it('sends no counts to a watch out of reach', async () => {
    const { radio, scanner, states } = await launchPhone({
      isAppInstalled: true,
      isReachable: false,
    });
    await scanner.startScan();
    states.length = 0;
    await rangeBeacons(radio, 25);
    expect(states).toEqual([]);
  });

  it('starts publishing when the watch app is installed', async () => {
    const phone = await launchPhone({ isAppInstalled: false, isReachable: false });
    expect(phone.states).toEqual([]);

    phone.statusChanges.emit({ isAppInstalled: true, isReachable: false });
    expect(phone.watchRemote.isAppInstalled).toBe(true);
    expect(phone.states).toHaveLength(1);
  });

  it('logs consecutive failures once', async () => {
    const { lifecycle, log, watchLink } = await launchPhone();
    watchLink.publishState.mockRejectedValue(new Error('Session inactive'));
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(log.events).toMatchObject([{ message: 'Could not update the watch. Session inactive' }]);
  });
});

describe('a library of 1,001 groups with the longest names', () => {
  async function launchLargeLibrary() {
    const phone = await launchPhone();
    const groups = await phone.libraryEditor.importGroups(
      Array.from({ length: 1_000 }, () => ({
        name: '📡'.repeat(40),
        proximityUuid: crypto.randomUUID().toUpperCase(),
        beacons: [DOOR_BEACON],
      })),
    );
    await phone.broadcastCommands.startGroup(groups.at(-1).id);
    return { state: phone.states.at(-1), liveGroup: groups.at(-1) };
  }

  it('stays within the message limit', async () => {
    const { state } = await launchLargeLibrary();
    // A binary property list stores a string with any non-ASCII character as UTF-16.
    expect(Buffer.byteLength(JSON.stringify(state), 'utf16le')).toBeLessThan(MESSAGE_LIMIT_BYTES);
    expect(state.groups.length + state.omittedGroupCount).toBe(1_001);
  });

  it('lists the live group although it is the last', async () => {
    const { state, liveGroup } = await launchLargeLibrary();
    expect(state.groups[0]).toMatchObject({ id: liveGroup.id, live: true });
  });
});
