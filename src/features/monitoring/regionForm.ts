import { z } from 'zod';

import { parseIntegerText } from '../../core/beacon/fields';
import { regionInputSchema, type RegionInput } from '../../core/library/model';

/** Empty text is the wildcard. "0" is a value. */
const optionalIntegerSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : parseIntegerText(text)));

export const regionFormSchema = z
  .object({
    proximityUuid: z.string(),
    major: optionalIntegerSchema,
    minor: optionalIntegerSchema,
    notifyEntry: z.boolean(),
    notifyExit: z.boolean(),
  })
  .pipe(regionInputSchema);

export type RegionFormValues = z.input<typeof regionFormSchema>;

export function createFormValues(region: RegionInput | undefined): RegionFormValues {
  return {
    proximityUuid: region?.proximityUuid ?? '',
    major: String(region?.major ?? ''),
    minor: String(region?.minor ?? ''),
    notifyEntry: region?.notifyEntry ?? true,
    notifyExit: region?.notifyExit ?? true,
  };
}
