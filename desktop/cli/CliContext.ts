import type { Readable, Writable } from 'node:stream';

import type { Clock } from '../../src/core/common/Clock';
import type { OpenRadio } from '../radio/DesktopRadio';

export interface OutputStream extends Writable {
  readonly isTTY?: boolean;
  readonly columns?: number;
  readonly rows?: number;
}

/** Everything that a command needs from its process. */
export interface CliContext {
  readonly stdin: Readable;
  /** For results. */
  readonly stdout: OutputStream;
  /** For messages. */
  readonly stderr: OutputStream;
  readonly clock: Clock;
  readonly openRadio: OpenRadio;
  /**
   * Resolves on SIGINT, SIGTERM or a closed `stdout`. Before the first call these end the process at
   * once, so only a command that has to clean up calls it.
   */
  waitForStop(): Promise<void>;
}
