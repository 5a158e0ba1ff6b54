import { Command } from 'commander';

import { version } from '../../package.json';
import type { CliContext } from './CliContext';
import { registerAnalyzeCommand } from './commands/analyze';
import { registerBroadcastCommand } from './commands/broadcast';
import { registerCheckCommand } from './commands/check';
import { registerConvertCommand } from './commands/convert';
import { registerDecodeCommand } from './commands/decode';
import { registerPlayCommand } from './commands/play';
import { registerScanCommand } from './commands/scan';

const HELP_FOOTER = `
Results go to standard output and messages to standard error.
Exit codes: 0 success, 1 the job failed or the input was refused, 2 wrong usage.
Run "beacon COMMAND --help" for examples.`;

export function createProgram(context: CliContext): Command {
  // Subcommands inherit these settings when they are created.
  const program = new Command('beacon')
    .description('Broadcast, scan and inspect iBeacons with this computer.')
    .version(version)
    .addHelpText('after', HELP_FOOTER)
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });

  registerBroadcastCommand(program, context);
  registerScanCommand(program, context);
  registerPlayCommand(program, context);
  registerDecodeCommand(program, context);
  registerCheckCommand(program, context);
  registerAnalyzeCommand(program, context);
  registerConvertCommand(program, context);
  return program;
}
