import { CommanderError, type Command } from 'commander';

import { describeError, UserError } from '../../src/core/common/errors';
import type { CliContext } from './CliContext';

export const EXIT_CODES = { success: 0, failure: 1, usage: 2 } as const;

/** An invalid option or argument that commander cannot detect. */
export class UsageError extends UserError {}

/** Runs `program` and returns the exit code. An error becomes one line on `context.stderr`. */
export async function runProgram(
  program: Command,
  args: readonly string[],
  context: CliContext,
): Promise<number> {
  try {
    await program.parseAsync(args, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    // Commander has already printed its message, or the help.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    context.stderr.write(`${describeError(error).replace(/\p{Cc}+/gu, ' ')}\n`);
    return error instanceof UsageError ? EXIT_CODES.usage : EXIT_CODES.failure;
  }
}
