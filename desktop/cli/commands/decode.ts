import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { formatExamples } from '../options';

export function registerDecodeCommand(program: Command, context: CliContext): void {
  program
    .command('decode')
    .description('decode advertising payloads, and print a JSON line for each')
    .argument('[hex...]', 'payloads in hex; without any, one per line of standard input')
    .addHelpText(
      'after',
      formatExamples(
        'beacon decode 0201061aff4c000215e2c56db5dffb48d2b060d0f5a71096e000010007c5',
        'beacon decode < payloads.txt',
      ),
    )
    .action(async (payloads: string[]) => {
      const { runDecode } = await import('../recording/runDecode');
      await runDecode(context, payloads);
    });
}
