// A compiled driver reads one command a line, and prints one line of JSON for each `expect`.
import { describe, expect, it } from 'vitest';

import { LOBBY_UUID } from '../../support/testPlatform';
import cases from '../cases/monitoring.json';
import { runTool } from './toolchain';

export type RunDriver = (commands: string[]) => Promise<Record<string, unknown>[]>;

export const SET_LOBBY_REGION = `setRegions lobby,${LOBBY_UUID},,,true,true`;
export const ENTER_LOBBY = ['report lobby inside', `hear ${LOBBY_UUID},1,7,-60`];
const EXIT_LOBBY = ['wait 60', 'report lobby outside'];

export function createDriver(program: string, args: string[]): RunDriver {
  return async (commands) => {
    const output = await runTool(program, args, { input: `${commands.join('\n')}\n` });
    return output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
  };
}

function formatRegion({ id, proximityUuid, major, minor, notifyEntry, notifyExit }) {
  return [id, proximityUuid, major, minor, notifyEntry, notifyExit].join(',');
}

function formatBeacon({ uuid, major, minor, rssi }) {
  return [uuid, major, minor, rssi].join(',');
}

const ARGUMENT_GETTERS = {
  setRegions: ({ regions }) => regions.map(formatRegion),
  report: ({ regionId, state }) => [regionId, state],
  hear: ({ beacons }) => beacons.map(formatBeacon),
  wait: ({ seconds }) => [seconds],
  setBluetooth: ({ isOn }) => [isOn],
  restart: () => [],
  acknowledge: ({ count }) => [count],
  expect: () => [],
};

function formatCommand(step) {
  return [step.step, ...ARGUMENT_GETTERS[step.step](step)].join(' ');
}

export function describeTracker(platform: 'ios' | 'android', runDriver: RunDriver) {
  describe('RegionTracker', () => {
    const platformCases = cases.filter(({ platforms }) => platforms.includes(platform));

    it.each(platformCases)('$name', async ({ steps }) => {
      const observations = await runDriver(steps.map(formatCommand));

      const expectations = steps.filter(({ step }) => step === 'expect');
      expect(observations.map((observation) => ({ step: 'expect', ...observation }))).toEqual(
        expectations.map((expectation) => expect.objectContaining(expectation)),
      );
    });

    it('keeps the newest 1,000 events', async () => {
      const visits = Array.from({ length: 501 }, () => [...ENTER_LOBBY, ...EXIT_LOBBY]).flat();

      const [{ events }] = await runDriver([SET_LOBBY_REGION, ...visits, 'restart', 'expect']);

      expect(events).toHaveLength(1000);
      expect(events[0]).toMatchObject({ type: 'enter', atSeconds: 60 });
    });

    it('queues a failure without a notification', async () => {
      const [observation] = await runDriver([SET_LOBBY_REGION, 'fail refused', 'expect']);

      expect(observation).toMatchObject({
        events: [{ type: 'error', regionId: 'lobby', major: null }],
        notifications: [],
      });
    });
  });
}
