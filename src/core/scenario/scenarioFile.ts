import { z } from 'zod';

import { measuredPowerSchema, nameSchema } from '../beacon/fields';
import { formatInteger } from '../common/text';
import {
  createRejection,
  describeValue,
  listSchema,
  parseDocument,
  parseSection,
  serializeDocument,
  type DocumentFormat,
} from '../transfer/jsonDocument';
import {
  MAX_STEP_COUNT,
  repeatSchema,
  stepBeaconSchema,
  stepSecondsSchema,
  type Scenario,
  type ScenarioStep,
} from './model';

export const SCENARIO_FORMAT: DocumentFormat = {
  name: 'beacon-scenario',
  version: 1,
  rejectionMessage: 'Not a valid scenario',
};

const ANNOTATION_KEY = /^(comment|description|notes?|[_$].*)$/;

const fileSchema = z.object({
  name: nameSchema,
  repeat: repeatSchema.default(1),
  steps: listSchema,
});

const stepSchema = z.object({
  seconds: stepSecondsSchema,
  // A misplaced `rampTo` would otherwise be dropped, and the step would play at a steady power.
  beacon: stepBeaconSchema
    .extend({ rampTo: z.never('Put it beside "beacon", not inside it').optional() })
    .nullish(),
  rampTo: measuredPowerSchema.nullish(),
});

const repeatLikeSchema = repeatSchema.or(z.literal(true));

const FILE_KEYS = ['format', 'version', ...Object.keys(fileSchema.shape)];
const STEP_KEYS = Object.keys(stepSchema.shape);

/** `beacon` and `rampTo` are optional, so ignoring a misspelled key would change what is played. */
function assertKnownStepKeys(value: unknown, location: string): void {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return;
  const unknownKey = Object.keys(value).find(
    (key) => !STEP_KEYS.includes(key) && !ANNOTATION_KEY.test(key),
  );
  if (unknownKey === undefined) return;
  throw createRejection(
    SCENARIO_FORMAT,
    `${location} has the unknown field ${describeValue(unknownKey)}. A step takes "seconds", "beacon", "rampTo" and "comment".`,
  );
}

/** Other top-level keys are ignored, unless one could be a misnamed `repeat`, such as `"loop": true`. */
function assertNoMisspelledRepeat(document: Record<string, unknown>): void {
  if (document.repeat !== undefined) return;
  const suspectKey = Object.keys(document).find(
    (key) => !FILE_KEYS.includes(key) && repeatLikeSchema.safeParse(document[key]).success,
  );
  if (suspectKey === undefined) return;
  throw createRejection(
    SCENARIO_FORMAT,
    `The file has the unknown field ${describeValue(suspectKey)} and no "repeat". Rename it, or add "repeat".`,
  );
}

function parseStep(value: unknown, index: number): ScenarioStep {
  const location = `Step ${index + 1}`;
  assertKnownStepKeys(value, location);
  const { seconds, beacon, rampTo } = parseSection(SCENARIO_FORMAT, stepSchema, value, location);
  const hasRamp = typeof rampTo === 'number';
  if (beacon) return hasRamp ? { seconds, beacon, rampTo } : { seconds, beacon };
  if (hasRamp) {
    const detail = `${location} has "rampTo" but no "beacon". Add the beacon, or remove the ramp.`;
    throw createRejection(SCENARIO_FORMAT, detail);
  }
  return { seconds };
}

/** Like `parseScenarioFile`, but accepts a scenario that has no steps yet. */
export function parseScenarioDraft(text: string): Scenario {
  const document = parseDocument(SCENARIO_FORMAT, text);
  const { name, repeat, steps } = parseSection(
    SCENARIO_FORMAT,
    fileSchema,
    document,
    'In the file',
  );
  assertNoMisspelledRepeat(document);
  if (steps.length > MAX_STEP_COUNT) {
    const detail = `It has ${formatInteger(steps.length)} steps, and the limit is ${formatInteger(MAX_STEP_COUNT)}.`;
    throw createRejection(SCENARIO_FORMAT, detail);
  }
  return { name, repeat, steps: steps.map(parseStep) };
}

/** Returns the normalized scenario, or throws a `UserError` that names the step and the field. */
export function parseScenarioFile(text: string): Scenario {
  const scenario = parseScenarioDraft(text);
  if (scenario.steps.length === 0) throw createRejection(SCENARIO_FORMAT, 'It has no steps.');
  return scenario;
}

export function serializeScenarioFile({ name, repeat, steps }: Scenario): string {
  return serializeDocument(SCENARIO_FORMAT, {
    name,
    repeat,
    steps: steps.map(({ seconds, beacon, rampTo }) => ({
      seconds,
      beacon: beacon && {
        label: beacon.label,
        proximityUuid: beacon.proximityUuid,
        major: beacon.major,
        minor: beacon.minor,
        measuredPower: beacon.measuredPower,
      },
      rampTo,
    })),
  });
}
