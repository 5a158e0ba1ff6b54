import { z } from 'zod';

import {
  DEFAULT_MEASURED_POWER,
  identifierTextSchema,
  MAX_IDENTIFIER,
  measuredPowerTextSchema,
  nameSchema,
} from '../../core/beacon/fields';
import type { MajorMinor } from '../../core/beacon/identity';
import { formatHexNumber } from '../../core/frames/bytes';
import type { BeaconInput } from '../../core/library/model';

export const beaconFormSchema = z.object({
  label: nameSchema,
  major: identifierTextSchema,
  minor: identifierTextSchema,
  measuredPower: measuredPowerTextSchema,
});

export type BeaconFormValues = z.input<typeof beaconFormSchema>;

export function createFormValues({
  label,
  major,
  minor,
  measuredPower,
}: BeaconInput): BeaconFormValues {
  return { label, major: `${major}`, minor: `${minor}`, measuredPower: `${measuredPower}` };
}

/** Returns the pair after the last of `sortedPairs`, or that major's first free minor at the limit. */
function findNextFreePair(sortedPairs: readonly MajorMinor[]): MajorMinor {
  const { major, minor: lastMinor } = sortedPairs.at(-1) ?? { major: 1, minor: 0 };
  if (lastMinor < MAX_IDENTIFIER) return { major, minor: lastMinor + 1 };
  let minor = 1;
  for (const pair of sortedPairs) {
    if (pair.major === major && pair.minor === minor) minor++;
  }
  return { major, minor };
}

export function suggestNewBeacon(sortedPairs: readonly MajorMinor[]): BeaconInput {
  return { label: '', ...findNextFreePair(sortedPairs), measuredPower: DEFAULT_MEASURED_POWER };
}

/** Returns the typed major or minor in the other base: "0x0007" for "7", and "7" for "0x7". */
export function formatInOtherBase(text: string): string | undefined {
  const value = beaconFormSchema.shape.major.safeParse(text).data;
  if (value === undefined) return undefined;
  return /x/i.test(text) ? `${value}` : formatHexNumber(value, 2);
}
