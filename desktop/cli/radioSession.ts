import { Broadcaster } from '../../src/core/broadcast/Broadcaster';
import type { Clock } from '../../src/core/common/Clock';
import type { LogWriter } from '../../src/core/log/LogEvent';
import type { Radio } from '../../src/core/radio/Radio';
import { RadioAccess } from '../../src/core/radio/RadioAccess';
import type { AppLifecycle } from '../../src/core/system/AppLifecycle';
import type { RadioOptions } from '../radio/DesktopRadio';
import type { CliContext } from './CliContext';

/** The core services that need no database. */
export interface RadioSession {
  readonly radio: Radio;
  readonly access: RadioAccess;
  readonly broadcaster: Broadcaster;
  readonly lifecycle: AppLifecycle;
  readonly clock: Clock;
  /** Discards events: each command prints its own output. */
  readonly log: LogWriter;
  /** The result of `CliContext.waitForStop`. */
  readonly stopRequested: Promise<void>;
}

const lifecycle: AppLifecycle = {
  isForeground: () => true,
  onForegroundChange: () => () => undefined,
};
const log: LogWriter = { addEvent: () => undefined };

/** Opens the radio for `runCommand`, and ends its advertisement and scan when that settles. */
export async function withRadioSession<T>(
  context: CliContext,
  { adapter }: RadioOptions,
  runCommand: (session: RadioSession) => Promise<T>,
): Promise<T> {
  const stopRequested = context.waitForStop();
  const radio = await context.openRadio({ adapter });
  try {
    const access = await RadioAccess.create({ radio, lifecycle, log });
    const services = { radio, access, lifecycle, log, clock: context.clock };
    return await runCommand({ ...services, broadcaster: new Broadcaster(services), stopRequested });
  } finally {
    await radio.close();
  }
}
