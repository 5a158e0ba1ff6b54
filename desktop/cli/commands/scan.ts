import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { createAdapterOption, formatExamples } from '../options';

function appendValue(value: string, previousValues: string[] = []): string[] {
  return [...previousValues, value];
}

export function registerScanCommand(program: Command, context: CliContext): void {
  program
    .command('scan')
    .description('list the iBeacons nearby until stopped')
    .option('--uuid <uuid>', 'only this proximity UUID; can be repeated', appendValue)
    .option('--seconds <seconds>', 'stop after this time (default with --expect: 30)')
    .option('--json', 'print a JSON line per sighting instead of the table')
    .option('--record <file>', 'write every sighting to this CSV file, replacing it')
    .option('--expect <major/minor>', 'exit with 0 as soon as this beacon is heard, else with 1')
    .addOption(createAdapterOption())
    .addHelpText(
      'after',
      formatExamples(
        'beacon scan',
        'beacon scan --uuid E2C56DB5-DFFB-48D2-B060-D0F5A71096E0 --expect 1/7 --seconds 10',
        'beacon scan --json | jq .distanceM',
        'beacon scan --seconds 60 --record lobby.csv',
      ),
    )
    .action(async (options: unknown) => {
      const { runScan } = await import('../scan/runScan');
      await runScan(context, options);
    });
}
