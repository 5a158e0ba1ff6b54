import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { formatExamples } from '../options';

export function registerConvertCommand(program: Command, context: CliContext): void {
  program
    .command('convert')
    .description('convert a recording to a capture for Wireshark')
    .argument('<recording>', 'a recording, or - for standard input')
    .argument('<out.pcap>', 'the capture file to write')
    .addHelpText('after', formatExamples('beacon convert walk.csv walk.pcap'))
    .action(async (inputPath: string, outputPath: string) => {
      const { runConvert } = await import('../recording/runConvert');
      await runConvert(context, inputPath, outputPath);
    });
}
