import { action, makeObservable, observableStruct } from 'mobx';

import { createErrorEvent, type LogWriter } from '../log/LogEvent';
import type { AppLifecycle } from '../system/AppLifecycle';
import {
  assertUnblocked,
  BlockedError,
  findBlocker,
  findBluetoothBlocker,
  type Blocker,
} from './blockers';
import type { Activity, Radio, RadioStatus } from './Radio';

interface Dependencies {
  readonly radio: Radio;
  readonly lifecycle: AppLifecycle;
  readonly log: LogWriter;
}

/** The observable status of the radio and its permissions. */
export class RadioAccess {
  status: RadioStatus;
  private readonly radio: Radio;
  private readonly log: LogWriter;

  static async create(dependencies: Dependencies): Promise<RadioAccess> {
    return new RadioAccess(dependencies, await dependencies.radio.getStatus());
  }

  private constructor({ radio, lifecycle, log }: Dependencies, status: RadioStatus) {
    this.radio = radio;
    this.log = log;
    this.status = status;
    makeObservable<this, 'setStatus'>(this, { status: observableStruct, setStatus: action });

    radio.onStatusChange((nextStatus) => this.setStatus(nextStatus));
    // A permission changed in the system settings raises no event.
    lifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void this.refreshStatus();
    });
  }

  getBlocker(activity: Activity): Blocker | null {
    return findBlocker(this.status, activity);
  }

  /** Prompts for what `activity` needs. Throws a `BlockedError` if something is still missing. */
  async requireAccess(activity: Activity): Promise<void> {
    await this.readStatus(() => this.radio.requestAccess(activity));
    assertUnblocked(this.status, activity);
  }

  async refreshStatus(): Promise<void> {
    try {
      await this.readStatus(() => this.radio.getStatus());
    } catch (error) {
      this.log.addEvent(createErrorEvent(error));
    }
  }

  private async readStatus(read: () => Promise<RadioStatus>): Promise<void> {
    const initialStatus = this.status;
    const status = await read();
    // A change that arrived during the call may be newer than its result.
    if (this.status === initialStatus) this.setStatus(status);
    else await this.readStatus(() => this.radio.getStatus());
  }

  private setStatus(status: RadioStatus): void {
    const blocker = findBluetoothBlocker(status);
    // Logged here, so that a scan and a broadcast that end together produce one error event.
    if (blocker && this.status.bluetooth === 'on') {
      this.log.addEvent(createErrorEvent(new BlockedError(blocker, 'scan', status.detail)));
    }
    this.status = status;
  }
}
