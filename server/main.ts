import { Command } from 'commander';

import { describeError } from '../src/core/common/errors';
import { formatCount } from '../src/core/common/text';
import { systemClock } from '../src/platform/systemClock';
import { createLogger } from './createLogger';
import { createStartupError } from './errors';
import { renewEpochs } from './postgres/renewEpochs';
import { parseSettings, settingsSchema } from './settings';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const stopRequested = waitForStopSignal().then(() => {
    AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS).addEventListener('abort', () => {
      logger.error(`The shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    });
  });
  const server = await startServer(settings, { clock: systemClock, logger });
  await stopRequested;
  await server.close();
  logger.info('Server stopped');
}

async function runEpochRenewal(): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const userCount = await renewEpochs(DATABASE_URL).catch((cause: unknown) => {
    throw createStartupError('Cannot update the database at DATABASE_URL', cause);
  });
  console.log(`Issued new epochs for ${formatCount(userCount, 'account')}.`);
}

const program = new Command('server')
  .description('Runs the sync server. Its settings are environment variables.')
  .action(runServer);
program
  .command('renew-epochs')
  .description('after restoring a backup, make every device send its data again')
  .action(runEpochRenewal);

program.parseAsync().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
