import type { z } from 'zod';

import { UsageError } from './runProgram';

/** Validates commander's option values. The keys of `schema` are the options' long names. */
export function parseOptions<Output>(schema: z.ZodType<Output>, options: unknown): Output {
  const result = schema.safeParse(options);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  throw new UsageError(`error: option '--${String(path[0])}' is invalid. ${message}.`);
}
