import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { createAdapterOption, formatExamples } from '../options';

export function registerBroadcastCommand(program: Command, context: CliContext): void {
  program
    .command('broadcast')
    .description('broadcast one iBeacon until stopped')
    .requiredOption('--uuid <uuid>', 'the proximity UUID')
    .requiredOption('--major <number>', '0 to 65535')
    .requiredOption('--minor <number>', '0 to 65535')
    .option('--power <dBm>', 'the measured power at 1 m, -100 to -20 (default: -59)')
    .option('--seconds <seconds>', 'stop after this time on the air')
    .addOption(createAdapterOption())
    .addHelpText(
      'after',
      formatExamples(
        'beacon broadcast --uuid E2C56DB5-DFFB-48D2-B060-D0F5A71096E0 --major 1 --minor 7',
        'beacon broadcast --uuid "$UUID" --major 1 --minor 7 --power=-70 --seconds 30',
      ),
    )
    .action(async (options: unknown) => {
      const { runBroadcast } = await import('../runBroadcast');
      await runBroadcast(context, options);
    });
}
