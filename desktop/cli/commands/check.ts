import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { formatExamples } from '../options';

export function registerCheckCommand(program: Command, context: CliContext): void {
  program
    .command('check')
    .description('validate an export or a scenario, and print it normalized')
    .argument('<file>', 'an export or scenario file, or - for standard input')
    .addHelpText(
      'after',
      formatExamples('beacon check lobby.json', 'beacon check draft.json > scenario.json'),
    )
    .action(async (path: string) => {
      const { runCheck } = await import('../scenario/runCheck');
      await runCheck(context, path);
    });
}
