import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { findSegment, Timeline } from '../../src/core/scenario/Timeline';
import { systemClock } from '../../src/platform/systemClock';
import { createServices, DOOR, WALK } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createSequence(stepCount, seconds) {
  return Array.from({ length: stepCount }, (_, minor) => ({ seconds, beacon: { ...DOOR, minor } }));
}

/** Plays to the end, and returns each advertisement with the time at which the radio confirmed it. */
async function recordAdvertisements(scenario, { latencyMs = 0, timerDelayMs = 0 } = {}) {
  const clock = {
    ...systemClock,
    setTimeout: (callback, delayMs) => systemClock.setTimeout(callback, delayMs + timerDelayMs),
  };
  const { radio, scenarioPlayer, log, notices } = await createServices({ clock });
  const advertisements = [];
  const advertise = radio.advertise.bind(radio);
  const startMs = performance.now();
  radio.latencyMs = latencyMs;
  radio.advertise = async (beacon) => {
    await advertise(beacon);
    advertisements.push({ ...beacon, atMs: performance.now() - startMs });
  };
  await scenarioPlayer.play('id', { ...WALK, ...scenario });
  while (scenarioPlayer.playback) await vi.advanceTimersByTimeAsync(60_000);
  return { advertisements, log, notices };
}

test.each([
  { latencyMs: 0, timerDelayMs: 0 },
  { latencyMs: 400, timerDelayMs: 0 },
  { latencyMs: 400, timerDelayMs: 15 },
])('1,000 steps played twice do not drift with %o', async ({ latencyMs, timerDelayMs }) => {
  const scenario = { steps: createSequence(1000, 1.1), repeat: 2 };
  const { advertisements } = await recordAdvertisements(scenario, { latencyMs, timerDelayMs });

  expect(advertisements.map(({ minor, atMs }) => [minor, atMs])).toEqual(
    Array.from({ length: 2000 }, (_, index) => [
      index % 1000,
      index * 1100 + latencyMs + (index > 0 ? timerDelayMs : 0),
    ]),
  );
});

test('a radio slower than a step logs the missed step and keeps the schedule', async () => {
  const { advertisements, log } = await recordAdvertisements(
    { steps: createSequence(3, 1) },
    { latencyMs: 2200 },
  );

  expect(advertisements.map(({ minor }) => minor)).toEqual([0, 2]);
  expect(log.events.find(({ type }) => type === 'error').message).toContain('Step 2 was missed');
});

test('a missed last step is logged too', async () => {
  const { log } = await recordAdvertisements({ steps: createSequence(2, 1) }, { latencyMs: 2200 });

  expect(log.events.find(({ type }) => type === 'error').message).toContain('Step 2 was missed');
});

test('a missed step is still shown when the scenario has finished', async () => {
  const { notices } = await recordAdvertisements(
    { steps: createSequence(3, 1) },
    { latencyMs: 2200 },
  );

  expect(notices.items[0]).toMatchObject({ tone: 'error', message: 'Step 2 was missed' });
});

test('a change of the wall clock does not move a step', async () => {
  const { scenarioPlayer } = await createServices();
  await scenarioPlayer.play('id', WALK);
  vi.setSystemTime(Date.now() + 3_600_000);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(scenarioPlayer.playback.current.stepIndex).toBe(1);
});

test('a ramp holds each power for an equal time, including its end value', async () => {
  const { advertisements } = await recordAdvertisements({
    steps: [{ seconds: 8, beacon: DOOR, rampTo: -62 }],
  });

  expect(advertisements.map(({ measuredPower, atMs }) => [measuredPower, atMs])).toEqual([
    [-59, 0],
    [-60, 2000],
    [-61, 4000],
    [-62, 6000],
  ]);
});

test('a ramp is logged as one step', async () => {
  const { log } = await recordAdvertisements({
    steps: [{ seconds: 8, beacon: DOOR, rampTo: -62 }],
  });

  expect(log.events.filter(({ type }) => type === 'scenario_step')).toHaveLength(1);
});

test('any ramp is monotonic, spans both end values, and holds each for at least 500 ms', () => {
  const power = fc.integer({ min: -100, max: -20 });
  const duration = fc.oneof(
    fc.integer({ min: 1000, max: 5000 }),
    fc.integer({ min: 1000, max: 86_400_000 }),
  );
  fc.assert(
    fc.property(power, power, duration, (measuredPower, rampTo, durationMs) => {
      const step = { seconds: durationMs / 1000, beacon: { ...DOOR, measuredPower }, rampTo };
      const scheduled = new Timeline({ ...WALK, steps: [step] }).findStep(0);
      const powers = [];
      let elapsedMs = 0;
      while (elapsedMs < durationMs) {
        const segment = findSegment(scheduled, elapsedMs);
        expect(segment.endMs - elapsedMs).toBeGreaterThanOrEqual(500);
        powers.push(segment.measuredPower);
        elapsedMs = segment.endMs;
      }
      const direction = Math.sign(rampTo - measuredPower);
      expect([powers[0], powers.at(-1), elapsedMs]).toEqual([measuredPower, rampTo, durationMs]);
      expect(powers).toEqual([...powers].sort((left, right) => direction * (left - right)));
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('"forever" keeps repeating', async () => {
  const { scenarioPlayer } = await createServices();
  await scenarioPlayer.play('id', { ...WALK, repeat: 'forever' });
  await vi.advanceTimersByTimeAsync(100 * 40_000 + 15_000);

  expect(scenarioPlayer.playback.current).toMatchObject({ roundIndex: 100, stepIndex: 1 });
});
