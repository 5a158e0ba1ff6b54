// The rules of the scenario model, applied to typed text.
import { z } from 'zod';

import {
  createIntegerSchema,
  DEFAULT_MEASURED_POWER,
  fromIntegerText,
  identifierTextSchema,
  measuredPowerTextSchema,
  nameSchema,
  uuidSchema,
} from '../beacon/fields';
import { distanceSchema } from './appearAt';
import {
  repeatCountSchema,
  stepSecondsSchema,
  type Scenario,
  type ScenarioStep,
  type StepBeacon,
} from './model';

// Many keypads have only a decimal comma. "1,000" is refused, because it could mean 1 or 1000.
const DECIMAL_TEXT = /^(\d+\.?|\d*\.\d+|\d*,\d{1,2})$/;

function parseDecimalText(text: string): number {
  return DECIMAL_TEXT.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function fromDecimalText(schema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().transform(parseDecimalText).pipe(schema);
}

export const appearAtFormSchema = z.object({
  targetDistanceM: fromDecimalText(distanceSchema),
  actualDistanceM: fromDecimalText(distanceSchema),
  calibratedPower: measuredPowerTextSchema,
});

interface DetailsFormValues {
  name: string;
  isEndless: boolean;
  repeatCount: string;
}

type ScenarioDetails = Pick<Scenario, 'name' | 'repeat'>;

export function createDetailsFormSchema(
  isNameAvailable: (name: string) => boolean,
): z.ZodType<ScenarioDetails, DetailsFormValues> {
  const name = nameSchema.refine(isNameAvailable, 'Another scenario has this name');
  return z
    .discriminatedUnion('isEndless', [
      z.object({ isEndless: z.literal(true), name, repeatCount: z.string() }),
      z.object({
        isEndless: z.literal(false),
        name,
        repeatCount: fromIntegerText(repeatCountSchema),
      }),
    ])
    .transform((values) => ({
      name: values.name,
      repeat: values.isEndless ? ('forever' as const) : values.repeatCount,
    }));
}

const beaconFields = {
  label: nameSchema,
  proximityUuid: uuidSchema,
  major: identifierTextSchema,
  minor: identifierTextSchema,
  measuredPower: measuredPowerTextSchema,
};

// A hidden field keeps its text, and is not validated.
const hiddenFields = {
  label: z.string(),
  proximityUuid: z.string(),
  major: z.string(),
  minor: z.string(),
  measuredPower: z.string(),
  powerMode: z.enum(['steady', 'ramp']),
  rampTo: z.string(),
};

type BeaconFormValues = Record<keyof typeof beaconFields, string>;

export interface StepFormValues extends BeaconFormValues {
  kind: 'beacon' | 'silence';
  powerMode: 'steady' | 'ramp';
  rampTo: string;
  seconds: string;
  stepNumber: string;
}

export interface StepFormOutput {
  readonly step: ScenarioStep;
  readonly stepIndex: number;
}

export function createStepFormSchema(
  maxStepNumber: number,
): z.ZodType<StepFormOutput, StepFormValues> {
  const baseSchema = z.object({
    ...hiddenFields,
    seconds: fromDecimalText(stepSecondsSchema),
    stepNumber: fromIntegerText(createIntegerSchema(1, maxStepNumber)),
  });
  const beaconSchema = baseSchema.extend({ kind: z.literal('beacon'), ...beaconFields });
  return z
    .discriminatedUnion('kind', [
      baseSchema.extend({ kind: z.literal('silence') }),
      z.discriminatedUnion('powerMode', [
        beaconSchema.extend({ powerMode: z.literal('steady') }),
        beaconSchema.extend({ powerMode: z.literal('ramp'), rampTo: beaconFields.measuredPower }),
      ]),
    ])
    .transform((values): StepFormOutput => {
      const { seconds, stepNumber } = values;
      const stepIndex = stepNumber - 1;
      if (values.kind === 'silence') return { stepIndex, step: { seconds } };
      const { label, proximityUuid, major, minor, measuredPower } = values;
      const step = { seconds, beacon: { label, proximityUuid, major, minor, measuredPower } };
      return {
        stepIndex,
        step: values.powerMode === 'ramp' ? { ...step, rampTo: values.rampTo } : step,
      };
    });
}

export function formatBeaconValues(beacon: StepBeacon | undefined): BeaconFormValues {
  return {
    label: beacon?.label ?? '',
    proximityUuid: beacon?.proximityUuid ?? '',
    major: String(beacon?.major ?? ''),
    minor: String(beacon?.minor ?? ''),
    measuredPower: String(beacon?.measuredPower ?? DEFAULT_MEASURED_POWER),
  };
}
