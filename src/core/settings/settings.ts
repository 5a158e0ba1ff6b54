import { z } from 'zod';

import { createIntegerSchema } from '../beacon/fields';

export const STALE_SECONDS_RANGE = { min: 5, max: 120 } as const;
export const PATH_LOSS_RANGE = { min: 1.5, max: 4 } as const;

export const settingsSchema = z
  .object({
    staleSeconds: createIntegerSchema(STALE_SECONDS_RANGE.min, STALE_SECONDS_RANGE.max).default(10),
    pathLossN: z.number().min(PATH_LOSS_RANGE.min).max(PATH_LOSS_RANGE.max).default(2),
    smoothRssi: z.boolean().default(true),
    /** Applies while scanning. A live beacon always keeps the screen awake. */
    keepAwake: z.boolean().default(true),
    keepAwakeForWatch: z.boolean().default(true),
    allowAutomationLinks: z.boolean().default(false),
    theme: z.enum(['system', 'light', 'dark']).default('system'),
  })
  .prefault({});

export type Settings = Readonly<z.output<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse(undefined);
