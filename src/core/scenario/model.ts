import { z } from 'zod';

import { uuidSchema } from '../beacon/fields';
import { formatInteger } from '../common/text';
import { beaconInputSchema } from '../library/model';

export const MAX_STEP_COUNT = 1_000;
const MAX_STEP_SECONDS = 86_400;
// Keeps the longest playback, in milliseconds, below Number.MAX_SAFE_INTEGER.
const MAX_REPEAT_COUNT = 100_000;

const SECONDS_MESSAGE = `Enter from 1 to ${formatInteger(MAX_STEP_SECONDS)} seconds (24 hours)`;
const REPEAT_MESSAGE = `Enter a whole number from 1 to ${formatInteger(MAX_REPEAT_COUNT)}`;

export const stepSecondsSchema = z
  .number(SECONDS_MESSAGE)
  .min(1, SECONDS_MESSAGE)
  .max(MAX_STEP_SECONDS, SECONDS_MESSAGE);

export const repeatCountSchema = z
  .int(REPEAT_MESSAGE)
  .min(1, REPEAT_MESSAGE)
  .max(MAX_REPEAT_COUNT, REPEAT_MESSAGE);

export const repeatSchema = z.custom<Repeat>(
  (value) => value === 'forever' || repeatCountSchema.safeParse(value).success,
  `${REPEAT_MESSAGE}, or "forever"`,
);

export const stepBeaconSchema = beaconInputSchema.extend({ proximityUuid: uuidSchema });

type Repeat = number | 'forever';

/** A copy of a beacon's fields, so that a scenario outlives the group that it was made from. */
export type StepBeacon = Readonly<z.output<typeof stepBeaconSchema>>;

export interface ScenarioStep {
  readonly seconds: number;
  /** Absent for silence. */
  readonly beacon?: StepBeacon;
  /** The measured power at the end of the step, in dBm. */
  readonly rampTo?: number;
}

export interface Scenario {
  readonly name: string;
  readonly repeat: Repeat;
  readonly steps: readonly ScenarioStep[];
}
