import type { Scenario, ScenarioStep } from './model';

/** Twice the broadcaster's throttle, so that a receiver hears each value of a ramp. */
const MIN_RAMP_SEGMENT_MS = 500;

/** One occurrence of a step. Times are offsets from the start of the playback. */
export interface ScheduledStep {
  readonly step: ScenarioStep;
  readonly stepIndex: number;
  readonly roundIndex: number;
  readonly startMs: number;
  readonly endMs: number;
}

/** An interval over which the advertisement is constant. */
interface Segment {
  /** Null for silence. */
  readonly measuredPower: number | null;
  readonly endMs: number;
}

/** Maps playback time to steps. All offsets are whole milliseconds, so no rounding error adds up. */
export class Timeline {
  /** The steps of the first round. */
  readonly steps: readonly ScheduledStep[];
  readonly roundDurationMs: number;
  /** Infinity for a scenario that repeats forever. */
  readonly durationMs: number;

  constructor({ steps, repeat }: Scenario) {
    let endMs = 0;
    this.steps = steps.map((step, stepIndex) => {
      const startMs = endMs;
      endMs += Math.round(step.seconds * 1000);
      return { step, stepIndex, roundIndex: 0, startMs, endMs };
    });
    this.roundDurationMs = endMs;
    this.durationMs = repeat === 'forever' ? Infinity : endMs * repeat;
  }

  /** Returns null from the end of the last round. */
  findStep(elapsedMs: number): ScheduledStep | null {
    const roundIndex = Math.floor(elapsedMs / this.roundDurationMs);
    const roundStartMs = roundIndex * this.roundDurationMs;
    const match = this.steps.find(({ endMs }) => elapsedMs < roundStartMs + endMs);
    if (!match || elapsedMs >= this.durationMs) return null;
    return {
      ...match,
      roundIndex,
      startMs: roundStartMs + match.startMs,
      endMs: roundStartMs + match.endMs,
    };
  }
}

/** Divides a ramp into equal segments: the first holds its start value, and the last `rampTo`. */
export function findSegment({ step, startMs, endMs }: ScheduledStep, elapsedMs: number): Segment {
  if (!step.beacon) return { measuredPower: null, endMs };
  const startPower = step.beacon.measuredPower;
  const deltaDb = (step.rampTo ?? startPower) - startPower;
  if (deltaDb === 0) return { measuredPower: startPower, endMs };

  const durationMs = endMs - startMs;
  const segmentCount = Math.min(
    Math.abs(deltaDb) + 1,
    Math.floor(durationMs / MIN_RAMP_SEGMENT_MS),
  );
  const segmentIndex = Math.floor(((elapsedMs - startMs) * segmentCount) / durationMs);
  return {
    measuredPower: startPower + Math.round((deltaDb * segmentIndex) / (segmentCount - 1)),
    endMs: startMs + Math.ceil(((segmentIndex + 1) * durationMs) / segmentCount),
  };
}
