import type { OpenRadio } from '../radio/DesktopRadio';
import { createProcessContext } from './createProcessContext';
import { createProgram } from './createProgram';
import { runProgram } from './runProgram';

/** Runs this process's command line on the given radio, and sets `process.exitCode`. */
export async function runCli(openRadio: OpenRadio): Promise<void> {
  const context = createProcessContext(openRadio);
  process.exitCode = await runProgram(createProgram(context), process.argv.slice(2), context);
}
