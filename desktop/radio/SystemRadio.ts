import type { IBeacon } from '../../src/core/beacon/identity';
import { Emitter, type Unsubscribe } from '../../src/core/common/Emitter';
import { wrapError } from '../../src/core/common/errors';
import { SerialQueue } from '../../src/core/common/SerialQueue';
import { assertUnblocked } from '../../src/core/radio/blockers';
import type { RadioStatus, ScanListener } from '../../src/core/radio/Radio';
import type { DesktopRadio } from './DesktopRadio';
import type { RadioDriver } from './RadioDriver';

/** A stopping Bluetooth service drops the advertisement just before the status changes. */
const LOSS_REPORT_DELAY_MS = 500;

/** The rules of `Radio` that are the same on every operating system. */
export class SystemRadio implements DesktopRadio {
  readonly capabilities = { hasRawFrames: true, runsInBackground: true };

  private readonly driver: RadioDriver;
  private readonly queue = new SerialQueue();
  private readonly advertisingLosses = new Emitter<Error>();
  private lossReportTimer: NodeJS.Timeout | undefined;

  readonly onAdvertisingLost = this.advertisingLosses.subscribe;

  constructor(driver: RadioDriver) {
    this.driver = driver;
    this.onStatusChange(({ bluetooth }) => {
      // The system would otherwise resume a registered advertisement at the next power-on.
      if (bluetooth !== 'on') void this.stopActivities();
    });
  }

  async getStatus(): Promise<RadioStatus> {
    return this.driver.statusSource.status;
  }

  requestAccess(): Promise<RadioStatus> {
    return this.getStatus();
  }

  onStatusChange(listener: (status: RadioStatus) => void): Unsubscribe {
    return this.driver.statusSource.onStatusChange(listener);
  }

  advertise(beacon: IBeacon): Promise<void> {
    const { advertiser } = this.driver;
    return this.enqueue('Could not start the broadcast', async () => {
      clearTimeout(this.lossReportTimer);
      try {
        assertUnblocked(this.driver.statusSource.status, 'broadcast');
        await advertiser.start(beacon, (error) => this.scheduleLossReport(error));
      } catch (error) {
        await advertiser.stop();
        throw error;
      }
    });
  }

  stopAdvertising(): Promise<void> {
    return this.enqueue('Could not stop the broadcast', async () => {
      await this.driver.advertiser.stop();
      clearTimeout(this.lossReportTimer);
    });
  }

  startScan(_uuids: readonly string[], listener: ScanListener): Promise<void> {
    return this.enqueue('Could not start the scan', async () => {
      await this.driver.scanner.stop();
      assertUnblocked(this.driver.statusSource.status, 'scan');
      await this.driver.scanner.start(listener);
    });
  }

  stopScan(): Promise<void> {
    return this.enqueue('Could not stop the scan', () => this.driver.scanner.stop());
  }

  async close(): Promise<void> {
    await this.stopActivities();
    this.driver.close();
  }

  private async stopActivities(): Promise<void> {
    await Promise.allSettled([this.stopAdvertising(), this.stopScan()]);
  }

  private scheduleLossReport(error: Error): void {
    this.lossReportTimer = setTimeout(
      () => this.advertisingLosses.emit(error),
      LOSS_REPORT_DELAY_MS,
    );
  }

  private async enqueue(failureMessage: string, task: () => Promise<void>): Promise<void> {
    try {
      await this.queue.run(task);
    } catch (cause) {
      throw wrapError(failureMessage, cause);
    }
  }
}
