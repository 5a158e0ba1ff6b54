import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { createAdapterOption, formatExamples } from '../options';
import type { PlayOptions } from '../scenario/runPlay';

export function registerPlayCommand(program: Command, context: CliContext): void {
  program
    .command('play')
    .description('play a scenario: a timed sequence of beacons and silences')
    .argument('<scenario>', 'a scenario file, or - for standard input')
    .option('--json', 'print a JSON line as each step goes on the air')
    .addOption(createAdapterOption())
    .addHelpText(
      'after',
      formatExamples('beacon play walk-in-and-leave.json', 'beacon play shop-visit.json --json'),
    )
    .action(async (path: string, options: PlayOptions) => {
      const { runPlay } = await import('../scenario/runPlay');
      await runPlay(context, path, options);
    });
}
