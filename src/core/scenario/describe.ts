// The wording that the screens, the log and the CLI share.
import { formatLabeledPair } from '../beacon/identity';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import { UserError } from '../common/errors';
import { formatCount, formatDbm, formatInteger, formatSigned } from '../common/text';
import type { Scenario, ScenarioStep } from './model';
import type { StepStart } from './Playback';
import { Timeline, type ScheduledStep } from './Timeline';

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: (durationMs % MINUTE_MS) / 1000,
  };
}

/** Formats 90,000 as "1 min 30 s". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationMs));
  const parts = [
    hours > 0 && `${formatInteger(hours)} h`,
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** Formats 90,000 as "1:30". Rounds up, so that a countdown reaches "0:00" only at its end. */
export function formatCountdown(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.ceil(durationMs / 1000) * 1000);
  const fields = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return fields.map((field, index) => String(field).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

export function getStepTitle({ beacon }: ScenarioStep): string {
  return beacon ? formatLabeledPair(beacon.label, beacon) : 'Silence';
}

/** Returns null for silence. */
export function describeStepPower({ beacon, rampTo }: ScenarioStep): string | null {
  if (!beacon) return null;
  if (rampTo === undefined) return formatDbm(beacon.measuredPower);
  return `${formatSigned(beacon.measuredPower)} to ${formatDbm(rampTo)}`;
}

export function describeStep(step: ScenarioStep): string {
  const power = describeStepPower(step);
  const duration = formatDuration(step.seconds * 1000);
  return `${getStepTitle(step)}${power ? ` at ${power}` : ''} for ${duration}`;
}

/** Returns, for example, "Step 2 of 5, round 1 of 3". */
export function describePosition(
  { steps, repeat }: Scenario,
  { stepIndex, roundIndex }: ScheduledStep,
): string {
  const stepText = `Step ${formatInteger(stepIndex + 1)} of ${formatInteger(steps.length)}`;
  if (repeat === 1) return stepText;
  const roundText = `${stepText}, round ${formatInteger(roundIndex + 1)}`;
  return repeat === 'forever' ? roundText : `${roundText} of ${formatInteger(repeat)}`;
}

/** Returns, for example, "2 steps · 2 min 30 s · 3 times". */
export function describeScenario(scenario: Scenario): string {
  const { steps, repeat } = scenario;
  if (steps.length === 0) return 'No steps yet';
  const { roundDurationMs } = new Timeline(scenario);
  const summary = `${formatCount(steps.length, 'step')} · ${formatDuration(roundDurationMs)}`;
  if (repeat === 1) return summary;
  return `${summary} · ${repeat === 'forever' ? 'until stopped' : formatCount(repeat, 'time')}`;
}

export function describeStepStart({ scenario, scheduled }: StepStart): string {
  return `${describePosition(scenario, scheduled)}: ${describeStep(scheduled.step)}`;
}

export function createMissedStepError({ stepIndex }: ScheduledStep): UserError {
  return new UserError(`Step ${formatInteger(stepIndex + 1)} was missed`, {
    detail: 'This device or its radio stalled, so the scenario jumped ahead to keep its schedule.',
  });
}
