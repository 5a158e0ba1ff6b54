import { registerWindowCommand } from './cli/commands/window';
import { createProcessContext } from './cli/createProcessContext';
import { createProgram } from './cli/createProgram';
import { runProgram } from './cli/runProgram';
import { openSystemRadio } from './radio/openSystemRadio';

/** Runs the CLI with its `window` command on this computer's radio, and sets `process.exitCode`. */
export async function runDesktop(
  args: readonly string[],
  getAppDirectory: () => Promise<string>,
): Promise<void> {
  const context = createProcessContext(openSystemRadio);
  const program = createProgram(context);
  registerWindowCommand(program, context, getAppDirectory);
  process.exitCode = await runProgram(program, args, context);
}
