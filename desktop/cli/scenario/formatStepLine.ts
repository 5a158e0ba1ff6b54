import type { StepStart } from '../../../src/core/scenario/Playback';

/** Returns the line that `beacon play --json` prints. Scripts depend on its field names. */
export function formatStepLine(
  { scenario, scheduled, elapsedMs }: StepStart,
  epochMs: number,
): string {
  const { seconds, beacon = null, rampTo = null } = scheduled.step;
  return JSON.stringify({
    time: new Date(epochMs).toISOString(),
    step: scheduled.stepIndex + 1,
    stepCount: scenario.steps.length,
    round: scheduled.roundIndex + 1,
    scheduledMs: scheduled.startMs,
    elapsedMs,
    seconds,
    beacon,
    rampTo,
  });
}
