import { describeError } from '../../src/core/common/errors';
import { systemClock } from '../../src/platform/systemClock';
import type { OpenRadio } from '../radio/DesktopRadio';
import type { CliContext } from './CliContext';
import { EXIT_CODES } from './runProgram';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const STOP_TIMEOUT_MS = 10_000;

export function createProcessContext(openRadio: OpenRadio): CliContext {
  let stopRequest: Promise<void> | undefined;
  let requestStop: () => void = () => process.exit();

  function exitWithFailure(message: string): never {
    process.stderr.write(`${message}\n`);
    process.exit(EXIT_CODES.failure);
  }

  async function trapStopSignals(): Promise<void> {
    await new Promise<void>((resolve) => {
      requestStop = resolve;
      // The listeners stay installed: npm forwards a Ctrl-C that the terminal has already delivered.
      for (const signal of STOP_SIGNALS) process.on(signal, requestStop);
    });
    setTimeout(() => exitWithFailure('Timed out while stopping.'), STOP_TIMEOUT_MS).unref();
  }

  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE is the normal end of a pipeline such as `beacon scan | head`.
    if (error.code === 'EPIPE') requestStop();
    else exitWithFailure(`Could not write the output: ${describeError(error)}`);
  });
  process.stderr.on('error', () => requestStop());

  return {
    // A getter, because reading process.stdin opens the stream.
    get stdin() {
      return process.stdin;
    },
    stdout: process.stdout,
    stderr: process.stderr,
    clock: systemClock,
    openRadio,
    waitForStop: () => (stopRequest ??= trapStopSignals()),
  };
}
