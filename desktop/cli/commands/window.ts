import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { createAdapterOption } from '../options';

/** Fixed, because the app's saved data belongs to its origin. */
const DEFAULT_PORT = '47821';

/** `getAppDirectory` resolves with the path of an up-to-date web build. */
export function registerWindowCommand(
  program: Command,
  context: CliContext,
  getAppDirectory: () => Promise<string>,
): void {
  program
    .command('window')
    .description('open the app in a window (the default without arguments)')
    .option('--port <port>', 'the loopback port; each has its own saved data', DEFAULT_PORT)
    .addOption(createAdapterOption())
    .action(async (options: unknown) => {
      const { runWindow } = await import('../../window/runWindow');
      await runWindow(context, options, getAppDirectory);
    });
}
