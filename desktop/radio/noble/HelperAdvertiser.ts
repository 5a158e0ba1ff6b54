import { encodeManufacturerData } from '../../../src/core/beacon/encode';
import type { IBeacon } from '../../../src/core/beacon/identity';
import { UserError } from '../../../src/core/common/errors';
import type { Advertiser } from '../RadioDriver';
import { HelperProcess, type HelperCommand } from './HelperProcess';

/** Advertises through a helper script, which stays running because it takes seconds to start. */
export class HelperAdvertiser implements Advertiser {
  private readonly command: HelperCommand;
  private helper: HelperProcess | null = null;
  /** Non-null while a confirmed advertisement runs. */
  private onLost: ((error: Error) => void) | null = null;

  constructor(command: HelperCommand) {
    this.command = command;
  }

  async start(beacon: IBeacon, onLost: (error: Error) => void): Promise<void> {
    this.onLost = null;
    this.helper ??= this.startHelper();
    await this.helper.sendRequest(Buffer.from(encodeManufacturerData(beacon)).toString('base64'));
    this.onLost = onLost;
  }

  async stop(): Promise<void> {
    if (!this.onLost) return;
    this.onLost = null;
    // A rejection means that the helper exited, which also ends its advertisement.
    await this.helper?.sendRequest('stop').catch(() => undefined);
  }

  close(): void {
    this.helper?.kill();
  }

  private startHelper(): HelperProcess {
    const helper = new HelperProcess(this.command);
    void helper.exited.then((detail) => {
      this.helper = null;
      this.onLost?.(new UserError('The system ended the broadcast', { detail }));
      this.onLost = null;
    });
    return helper;
  }
}
