import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { BlockedError } from '../../src/core/radio/blockers';
import { FakeRadio } from '../support/FakeRadio';
import { createTestPlatform, DOOR_BEACON, LOBBY_GROUP } from '../support/testPlatform';
import { createServices, WALK } from './support';

let services, player, radio;

beforeEach(async () => {
  vi.useFakeTimers();
  services = await createServices();
  ({ scenarioPlayer: player, radio } = services);
});
afterEach(() => void vi.useRealTimers());

async function playFor(durationMs, scenario = WALK) {
  await player.play('walk', scenario);
  await vi.advanceTimersByTimeAsync(durationMs);
}

function startManualBroadcast() {
  const beacon = { ...DOOR_BEACON, uuid: LOBBY_GROUP.proximityUuid, minor: 99 };
  return services.broadcastCommands.startBroadcast({
    source: { kind: 'direct', id: 'manual' },
    label: 'Desk',
    beacon,
  });
}

/** Returns the function that closes the prompt. */
function openPermissionPrompt() {
  let closePrompt;
  const prompt = new Promise((resolve) => (closePrompt = () => resolve(radio.status)));
  radio.requestAccess = () => prompt;
  return closePrompt;
}

function getPause() {
  const { interruption, elapsedMs } = player.playback.pause;
  return { reason: interruption.reason, elapsedMs };
}

function getNoticeMessages() {
  return services.notices.items.map(({ message }) => message);
}

describe('playing', () => {
  test('logs each step with its time', async () => {
    const startMs = Date.now();
    await playFor(40_000);

    const events = services.log.events.filter(({ type }) => type === 'scenario_step');
    expect(events.map(({ at, minor, message }) => [at - startMs, minor, message])).toEqual([
      [0, 7, 'Walk · Step 1 of 3: Door 1/7 at −59 dBm for 10 s'],
      [10_000, null, 'Walk · Step 2 of 3: Silence for 20 s'],
      [30_000, 8, 'Walk · Step 3 of 3: Till 1/8 at −59 dBm for 10 s'],
    ]);
  });

  test('takes the beacon off the air for silence', async () => {
    await playFor(10_000);
    expect([radio.advertisedBeacon, player.isPlaying]).toEqual([null, true]);
  });

  test('ends off the air, with a notice', async () => {
    await playFor(40_000);
    expect([radio.advertisedBeacon, player.playback]).toEqual([null, null]);
    expect(getNoticeMessages()).toEqual(['“Walk” has finished']);
  });

  test('replaces the scenario that is playing', async () => {
    await playFor(5_000);
    await playFor(50_000, { ...WALK, steps: [{ ...WALK.steps[2], seconds: 60 }] });
    expect(radio.advertiseHistory.map(({ minor }) => minor)).toEqual([7, 8]);
    expect(radio.advertisedBeacon.minor).toBe(8);
  });

  test('refuses a scenario without steps', async () => {
    await expect(playFor(0, { ...WALK, steps: [] })).rejects.toThrow('This scenario has no steps');
  });

  test('stops when the scenario is deleted', async () => {
    const scenarioId = await services.scenarioStore.addScenario(WALK);
    await player.play(scenarioId, WALK);
    await services.scenarioStore.deleteScenario(scenarioId);
    await vi.advanceTimersByTimeAsync(0);
    expect([radio.advertisedBeacon, player.playback]).toEqual([null, null]);
  });
});

describe('permissions', () => {
  test('the clock starts after the prompt closes', async () => {
    const closePrompt = openPermissionPrompt();
    const playing = player.play('walk', WALK);
    await vi.advanceTimersByTimeAsync(25_000);
    closePrompt();
    await playing;
    expect([player.isPlaying, player.getElapsedMs()]).toEqual([true, 0]);
  });

  test('a stop during the prompt cancels the start', async () => {
    const closePrompt = openPermissionPrompt();
    const playing = player.play('walk', WALK);
    await player.stop();
    closePrompt();
    await playing;
    expect(player.playback).toBeNull();
  });

  test('a scenario that begins with silence is refused while Bluetooth is off', async () => {
    radio.setStatus({ bluetooth: 'off' });
    await expect(playFor(0, { ...WALK, steps: [{ seconds: 5 }] })).rejects.toThrow(BlockedError);
  });
});

describe('controls', () => {
  test('pause takes the beacon off the air and stops the clock', async () => {
    await playFor(4_000);
    await player.pause();
    await vi.advanceTimersByTimeAsync(60_000);
    expect([radio.advertisedBeacon, player.getElapsedMs()]).toEqual([null, 4_000]);
  });

  test('resume plays the remainder of the step', async () => {
    await playFor(4_000);
    await player.pause();
    await vi.advanceTimersByTimeAsync(60_000);
    await player.resume();
    await vi.advanceTimersByTimeAsync(5_999);
    expect(radio.advertisedBeacon.minor).toBe(7);
    await vi.advanceTimersByTimeAsync(1);
    expect(radio.advertisedBeacon).toBeNull();
  });

  test('skip gives the next step its full duration', async () => {
    await playFor(14_000);
    await player.skipStep();
    await vi.advanceTimersByTimeAsync(9_999);
    expect(radio.advertisedBeacon.minor).toBe(8);
  });

  test('skip while paused stays off the air', async () => {
    await playFor(14_000);
    await player.pause();
    await player.skipStep();
    await vi.advanceTimersByTimeAsync(1_000);
    expect([player.playback.current.stepIndex, radio.advertisedBeacon]).toEqual([2, null]);
  });

  test('skip on the last step finishes', async () => {
    await playFor(31_000);
    await player.skipStep();
    expect([player.playback, radio.advertisedBeacon]).toEqual([null, null]);
  });

  test('stop while the radio is still starting ends off the air', async () => {
    radio.latencyMs = 500;
    await playFor(100);
    void player.stop();
    await vi.advanceTimersByTimeAsync(35_000);
    expect([player.playback, radio.advertisedBeacon]).toEqual([null, null]);
  });

  test.each([100, 1_000])(
    'stopping the broadcaster after %i ms ends the scenario',
    async (elapsedMs) => {
      radio.latencyMs = 500;
      await playFor(elapsedMs);
      void services.broadcaster.stop();
      await vi.advanceTimersByTimeAsync(35_000);
      expect([player.playback, radio.advertisedBeacon]).toEqual([null, null]);
    },
  );
});

describe.each([
  ['a beacon step', 4_000],
  ['silence', 14_000],
])('during %s', (_, elapsedMs) => {
  test('the background pauses, and returning does not resume', async () => {
    await playFor(elapsedMs);
    services.lifecycle.setForeground(false);
    services.lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(getPause()).toEqual({ reason: 'The app went to the background', elapsedMs });
    expect(radio.advertisedBeacon).toBeNull();
  });

  test('the reason for a pause is logged', async () => {
    await playFor(elapsedMs);
    services.lifecycle.setForeground(false);
    expect(services.log.events.map(({ message }) => message)).toContain(
      'Walk · Paused. The app went to the background',
    );
  });

  test('Bluetooth off pauses, and Bluetooth on does not resume', async () => {
    await playFor(elapsedMs);
    radio.setStatus({ bluetooth: 'off' });
    radio.setStatus({ bluetooth: 'on' });
    await vi.advanceTimersByTimeAsync(60_000);
    expect(getPause()).toEqual({ reason: 'Bluetooth is off', elapsedMs });
    expect(radio.advertisedBeacon).toBeNull();
  });

  test('a manual broadcast ends the scenario with a notice', async () => {
    await playFor(elapsedMs);
    await startManualBroadcast();
    await vi.advanceTimersByTimeAsync(60_000);
    expect([player.playback, radio.advertisedBeacon.minor]).toEqual([null, 99]);
    expect(getNoticeMessages()).toEqual(['“Walk” was stopped']);
  });
});

test('a desktop keeps playing in the background', async () => {
  const platform = createTestPlatform({ radio: new FakeRadio({ runsInBackground: true }) });
  const { scenarioPlayer, lifecycle } = await createServices(platform);
  await scenarioPlayer.play('walk', WALK);
  lifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(31_000);
  expect(platform.radio.advertisedBeacon.minor).toBe(8);
});

test.each([
  ['a beacon', WALK.steps, 7],
  ['silence', WALK.steps.slice(1), undefined],
])(
  'starting with %s turns a manual broadcast off with a notice',
  async (_, steps, expectedMinor) => {
    await startManualBroadcast();
    await playFor(0, { ...WALK, steps });
    expect([player.isPlaying, radio.advertisedBeacon?.minor]).toEqual([true, expectedMinor]);
    expect(getNoticeMessages()).toEqual(['Desk 1/99 was turned off']);
  },
);

describe('radio failures', () => {
  test('a refused advertisement pauses at its step and is shown', async () => {
    await playFor(15_000);
    radio.advertiseError = new UserError('Too many advertisers');
    await vi.advanceTimersByTimeAsync(60_000);
    expect(getPause()).toEqual({ reason: 'Too many advertisers', elapsedMs: 30_000 });
    expect(getNoticeMessages()).toEqual(['Too many advertisers']);
  });

  test('a lost advertisement pauses with its reason', async () => {
    await playFor(1_000);
    radio.dropAdvertisement(new UserError('The adapter was reset'));
    expect(getPause().reason).toBe('The adapter was reset');
  });

  test('a pause that cannot stop the radio does not claim to be paused', async () => {
    await playFor(1_000);
    radio.stopAdvertisingError = new UserError('Could not stop');
    await player.pause();
    expect([player.playback, services.broadcaster.live.beacon.minor]).toEqual([null, 7]);
    expect(getNoticeMessages()).toEqual(['Could not stop']);
  });

  test('a silence that cannot stop the radio ends the scenario', async () => {
    radio.stopAdvertisingError = new UserError('Could not stop');
    await playFor(11_000);
    expect([player.playback, getNoticeMessages()]).toEqual([null, ['Could not stop']]);
  });
});
