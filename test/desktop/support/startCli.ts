import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';

import { createProgram } from '../../../desktop/cli/createProgram';
import { runProgram } from '../../../desktop/cli/runProgram';
import { systemClock } from '../../../src/platform/systemClock';
import { FakeRadio } from '../../support/FakeRadio';

interface CliOptions {
  stdin?: string | Buffer | Readable;
  radio?: FakeRadio;
  /** Whether both output streams are terminals. */
  isTTY?: boolean;
}

function createTestContext(options: CliOptions = {}) {
  const { stdin = '', radio = new FakeRadio({ runsInBackground: true }), isTTY = false } = options;
  const output = { stdout: '', stderr: '' };
  const createOutput = (name: keyof typeof output) => {
    const stream = new PassThrough({ encoding: 'utf8' });
    stream.on('data', (text) => (output[name] += text));
    return Object.assign(stream, { isTTY, columns: 120, rows: 24 });
  };
  let requestStop!: () => void;
  const stopRequested = new Promise<void>((resolve) => (requestStop = resolve));
  const close = async () => {
    await radio.stopAdvertising();
    await radio.stopScan();
  };

  const context = {
    stdin:
      stdin instanceof Readable ? stdin : Readable.from(Buffer.from(stdin), { objectMode: false }),
    stdout: createOutput('stdout'),
    stderr: createOutput('stderr'),
    clock: systemClock,
    openRadio: async () => Object.assign(radio, { close }),
    waitForStop: () => stopRequested,
  };
  return { context, output, radio, requestStop };
}

/** Starts the CLI in this process. `output` grows while it runs; `requestStop` acts as Ctrl-C. */
export function startCli(args: string[], options?: CliOptions) {
  const { context, output, radio, requestStop } = createTestContext(options);
  const result = runProgram(createProgram(context), args, context).then(async (exitCode) => {
    // The streams emit buffered output on the next tick.
    await new Promise((resolve) => process.nextTick(resolve));
    return { exitCode, ...output };
  });
  return { output, radio, requestStop, result, firstMessage: once(context.stderr, 'data') };
}

export function runCliToEnd(args: string[], options?: CliOptions) {
  return startCli(args, options).result;
}
