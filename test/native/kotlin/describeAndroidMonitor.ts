import { describe, expect, it } from 'vitest';

import { LOBBY_UUID } from '../../support/testPlatform';
import { SET_LOBBY_REGION, type RunDriver } from '../support/trackerDriver';

const OTHER_UUID = '11111111-1111-1111-1111-111111111111';
const DOOR = `${LOBBY_UUID},1,7,-60`;
const START_DOOR = `setLiveBeacons ${DOOR}`;
const STOP_DOOR = 'setLiveBeacons';
/** Ends at second 105, inside the region, with the beacon still live. */
const STAY_IN_LOBBY = [SET_LOBBY_REGION, START_DOOR, 'wait 105'];
const RESTART_BLUETOOTH_UNNOTICED = ['setBluetoothUnnoticed false', 'setBluetoothUnnoticed true'];

/** The life cycles that only Android has. Driver.kt defines the commands. */
export function describeAndroidMonitor(runDriver: RunDriver) {
  async function runCommands(...commands: string[]) {
    const [observation] = await runDriver([...commands, 'expect']);
    return observation;
  }

  describe('an entry', () => {
    it('names the strongest beacon of separate packets in a new process', async () => {
      const { events } = await runCommands(
        SET_LOBBY_REGION,
        'restart',
        `receive ${DOOR}`,
        `receive ${LOBBY_UUID},1,9,-40`,
        'wait 1',
      );
      expect(events).toMatchObject([{ type: 'enter', minor: 9 }]);
    });

    it('is notified while Doze defers every check', async () => {
      const { notifications } = await runCommands(SET_LOBBY_REGION, START_DOOR, 'doze 2');
      expect(notifications).toEqual(['Entered region E2C56DB5 · major 1 · minor 7']);
    });

    it('does not come from a packet that preceded the removal of all regions', async () => {
      const { events } = await runCommands(
        SET_LOBBY_REGION,
        `receive ${DOOR}`,
        'setRegions',
        'wait 600',
        SET_LOBBY_REGION,
        'wait 60',
      );
      expect(events).toEqual([]);
    });
  });

  describe('a live beacon causes no exit and no second entry', () => {
    it.each([
      ['an unnoticed Bluetooth restart', RESTART_BLUETOOTH_UNNOTICED],
      ['a Bluetooth restart with the process ended', ['restart', ...RESTART_BLUETOOTH_UNNOTICED]],
      ['a Bluetooth restart in Doze', [...RESTART_BLUETOOTH_UNNOTICED, 'doze 540', 'restart']],
      ['an unnoticed power-off', ['setBluetoothUnnoticed false']],
      ['a force-stop', ['forceStop', 'wait 600', 'restart', 'openApp']],
      ['a reboot', ['reboot', 'wait 600', 'restart', 'receiveBootBroadcast']],
    ])('after %s', async (_name, commands) => {
      const { events } = await runCommands(...STAY_IN_LOBBY, ...commands, 'wait 600');
      expect(events).toMatchObject([{ type: 'enter' }]);
    });
  });

  describe('an exit', () => {
    it('follows the last packet by 60 s', async () => {
      const { events } = await runCommands(...STAY_IN_LOBBY, STOP_DOOR, 'wait 600');
      expect(events).toMatchObject([{ type: 'enter' }, { type: 'exit', atSeconds: 165 }]);
    });

    it('counts from the rounded sighting time when every check starts a new process', async () => {
      const restarts = Array.from({ length: 100 }, () => ['restart', 'wait 1']).flat();
      const { events } = await runCommands(...STAY_IN_LOBBY, STOP_DOOR, ...restarts);
      expect(events).toMatchObject([{ type: 'enter' }, { type: 'exit', atSeconds: 180 }]);
    });

    it('is not delayed by a sighting time from before a reboot', async () => {
      const { states } = await runCommands(
        ...STAY_IN_LOBBY,
        STOP_DOOR,
        'reboot',
        'restart',
        'openApp',
        'wait 60',
      );
      expect(states).toEqual({ lobby: 'outside' });
    });

    it('does not follow a power-off during its confirmation', async () => {
      const { states } = await runCommands(
        ...STAY_IN_LOBBY,
        STOP_DOOR,
        'wait 45',
        'setBluetoothUnnoticed false',
        'wait 600',
      );
      expect(states).toEqual({ lobby: 'inside' });
    });
  });

  describe('ten minutes inside a region', () => {
    it.each([
      ['save the state once in 20 s', 'saveCount', 30],
      ['use no alarm', 'checkCount', 0],
      ['send JavaScript no event', 'changeCount', 0],
    ])('%s', async (_name, counterName, expectedIncrease) => {
      const [before, after] = await runDriver([...STAY_IN_LOBBY, 'expect', 'wait 600', 'expect']);
      expect(after[counterName] - before[counterName]).toBe(expectedIncrease);
    });
  });

  describe('the background scan', () => {
    it.each([
      ['a reboot', ['reboot', 'restart', 'receiveBootBroadcast']],
      ['a Bluetooth restart', ['setBluetooth false', 'setBluetooth true']],
      ['an unnoticed Bluetooth restart', [...RESTART_BLUETOOTH_UNNOTICED, 'wait 900']],
    ])('runs again after %s', async (_name, commands) => {
      const { scannedUuids } = await runCommands(SET_LOBBY_REGION, 'wait 120', ...commands);
      expect(scannedUuids).toEqual([LOBBY_UUID]);
    });

    it('starts at most once in 20 s', async () => {
      const setOtherRegion = `setRegions other,${OTHER_UUID},,,true,true`;
      const observation = await runCommands(SET_LOBBY_REGION, setOtherRegion, 'wait 30');
      expect(observation).toMatchObject({ startSeconds: [0, 20], scannedUuids: [OTHER_UUID] });
    });

    it('ends, with its checks, when the last region is removed', async () => {
      const observation = await runCommands(SET_LOBBY_REGION, 'setRegions', 'wait 3600');
      expect(observation).toMatchObject({ scannedUuids: [], checkCount: 0 });
    });

    it('retries a refused start after 20 s, then every 15 minutes', async () => {
      const { startSeconds } = await runCommands(
        'setStartFailure busy',
        SET_LOBBY_REGION,
        'wait 2000',
      );
      expect(startSeconds).toEqual([0, 20, 920, 1820]);
    });

    it('reports a repeated refusal once', async () => {
      const { events } = await runCommands('setStartFailure busy', SET_LOBBY_REGION, 'wait 2000');
      expect(events).toMatchObject([{ type: 'error' }]);
    });
  });
}
