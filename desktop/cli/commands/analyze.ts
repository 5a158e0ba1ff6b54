import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { formatExamples } from '../options';

export function registerAnalyzeCommand(program: Command, context: CliContext): void {
  program
    .command('analyze')
    .description('print, as CSV, what the dashboard would have shown at each second of a recording')
    .argument('<recording>', 'a recording, or - for standard input')
    .option('--stale <seconds>', 'the stale timeout, 5 to 120 (default: 10)')
    .option('--exponent <n>', 'the path-loss exponent, 1.5 to 4 (default: 2)')
    .option('--no-smoothing', 'compute distances from the raw RSSI')
    .addHelpText(
      'after',
      formatExamples('beacon analyze walk.csv', 'beacon analyze walk.csv --exponent 2.5 > out.csv'),
    )
    .action(async (path: string, options: unknown) => {
      const { runAnalyze } = await import('../recording/runAnalyze');
      await runAnalyze(context, path, options);
    });
}
