import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { createScenarioServices } from '../../src/core/scenario/createScenarioServices';
import { createLobbyServices } from '../support/testServices';
import { WALK } from './support';

// No step ends by itself within a run, so the radio has settled when the state is compared.
const SCENARIO = { ...WALK, steps: WALK.steps.map((step) => ({ ...step, seconds: 3_600 })) };

const ACTIONS = {
  play: ({ scenarioPlayer }) => scenarioPlayer.play('walk', SCENARIO),
  pause: ({ scenarioPlayer }) => scenarioPlayer.pause(),
  resume: ({ scenarioPlayer }) => scenarioPlayer.resume(),
  skip: ({ scenarioPlayer }) => scenarioPlayer.skipStep(),
  stop: ({ scenarioPlayer }) => scenarioPlayer.stop(),
  startBeacon: ({ broadcastCommands, door }) => broadcastCommands.startBeacon(door.id),
  stopBroadcaster: ({ broadcaster }) => broadcaster.stop(),
  toggleForeground: ({ lifecycle }) => lifecycle.setForeground(!lifecycle.isForeground()),
  toggleBluetooth: ({ radio }) =>
    radio.setStatus({ bluetooth: radio.status.bluetooth === 'on' ? 'off' : 'on' }),
  toggleAdvertiseError: ({ radio }) =>
    (radio.advertiseError = radio.advertiseError ? null : new UserError('Refused')),
  toggleStopError: ({ radio }) =>
    (radio.stopAdvertisingError = radio.stopAdvertisingError ? null : new UserError('Refused')),
};

async function runAction(name, services) {
  try {
    await ACTIONS[name](services);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
  }
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('after any overlapping commands, the playback state matches the air', async () => {
  const action = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom(null, 0, 50, 500),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 10 }), async (actions) => {
      vi.clearAllTimers();
      const core = await createLobbyServices();
      const services = { ...core, ...createScenarioServices(core) };
      const { broadcaster, radio, scenarioPlayer } = services;
      radio.latencyMs = 100;
      await runAction('play', services);
      for (const [name, delayMs] of actions) {
        if (delayMs !== null) await vi.advanceTimersByTimeAsync(delayMs);
        void runAction(name, services);
      }
      await vi.advanceTimersByTimeAsync(5_000);

      const { playback, isPlaying } = scenarioPlayer;
      const expectedMinor = isPlaying ? playback.current.step.beacon?.minor : undefined;
      expect(radio.advertisedBeacon?.minor).toBe(
        playback ? expectedMinor : broadcaster.live?.beacon.minor,
      );
    }),
    { seed: 7, numRuns: 1_000 },
  );
});
