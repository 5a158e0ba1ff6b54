import type { z } from 'zod';

import { UsageError } from './runProgram';

/** Validates commander's option values. The keys of `schema` are the options' long names. */
export function parseOptions<Output>(schema: z.ZodType<Output>, options: unknown): Output {
  const result = schema.safeParse(options);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    return `option '--${String(path[0])}' is invalid. ${message}.`;
  });
  throw new UsageError(`error: ${problems[0]}`);
}
