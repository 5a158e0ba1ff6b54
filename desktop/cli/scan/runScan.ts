import { hasSignal } from '../../../src/core/beacon/distance';
import { comparePairs, formatPair } from '../../../src/core/beacon/identity';
import { Emitter } from '../../../src/core/common/Emitter';
import { UserError } from '../../../src/core/common/errors';
import { BlockedError, findBlocker } from '../../../src/core/radio/blockers';
import { BeaconTracker } from '../../../src/core/scan/BeaconTracker';
import { createRangedSighting, type Sighting } from '../../../src/core/scan/Sighting';
import { SightingDecoder } from '../../../src/core/scan/SightingDecoder';
import { DEFAULT_SETTINGS } from '../../../src/core/settings/settings';
import type { CliContext } from '../CliContext';
import { parseOptions } from '../parseOptions';
import { withRadioSession, type RadioSession } from '../radioSession';
import { describeTimeLimit, waitWithTimeLimit } from '../timeLimit';
import { createJsonOutput } from './createJsonOutput';
import { createTableOutput } from './createTableOutput';
import { openRecordingOutput } from './openRecordingOutput';
import { scanOptionsSchema, type ScanOptions } from './scanOptions';
import type { ScanOutput } from './ScanOutput';

const FLUSH_INTERVAL_MS = 250;

/** One run of `beacon scan`. */
class ScanRun {
  private readonly context: CliContext;
  private readonly options: ScanOptions;
  private readonly tracker = new BeaconTracker(DEFAULT_SETTINGS);
  private readonly outputs: ScanOutput[] = [];
  /** Emits the failure that ends the scan, or null when the expected beacon is heard. */
  private readonly completion = new Emitter<Error | null>();
  private hasHeardExpectedPair = false;

  constructor(context: CliContext, options: ScanOptions) {
    this.context = context;
    this.options = options;
  }

  async scanUntilDone(session: RadioSession): Promise<void> {
    const { clock, stderr } = this.context;
    const { seconds, expectedPair } = this.options;
    const completed = new Promise<Error | null>((resolve) => this.completion.subscribe(resolve));
    await session.access.requireAccess('scan');
    this.openOutputs();
    await this.startScan(session);
    stderr.write(`Scanning${describeTimeLimit(seconds)}\n`);

    const cancelFlushing = clock.setInterval(() => this.flushOutputs(), FLUSH_INTERVAL_MS);
    const failure = await waitWithTimeLimit(clock, seconds, [session.stopRequested, completed]);
    cancelFlushing();
    for (const output of this.outputs.splice(0)) output.close?.(Boolean(failure));
    if (failure) throw failure;

    if (!expectedPair) return;
    if (!this.hasHeardExpectedPair)
      throw new UserError(`${formatPair(expectedPair)} was not heard.`);
    stderr.write(`Heard ${formatPair(expectedPair)}.\n`);
  }

  private openOutputs(): void {
    const { isJson, recordingPath } = this.options;
    if (recordingPath) this.outputs.push(openRecordingOutput(recordingPath, this.context.clock));
    const createOutput = isJson ? createJsonOutput : createTableOutput;
    this.outputs.push(createOutput(this.context, this.tracker));
  }

  private startScan({ radio }: RadioSession): Promise<void> {
    const decoder = new SightingDecoder();
    radio.onStatusChange((status) => {
      const blocker = findBlocker(status, 'scan');
      if (blocker) this.completion.emit(new BlockedError(blocker, 'scan', status.detail));
    });
    return radio.startScan(this.options.uuids, {
      onPacket: (packet) => {
        const sighting = decoder.decodePacket(packet);
        if (sighting) this.addSighting(sighting);
      },
      onRangedBeacon: (beacon) => this.addSighting(createRangedSighting(beacon)),
      onError: (error) => this.completion.emit(error),
    });
  }

  private addSighting(sighting: Sighting): void {
    const { clock } = this.context;
    const { uuids, expectedPair } = this.options;
    if (uuids.length > 0 && !uuids.includes(sighting.uuid)) return;
    this.tracker.addSighting(sighting, clock.getMonotonicMs(), clock.getEpochMs());
    for (const output of this.outputs) output.addSighting?.(sighting);

    if (expectedPair && comparePairs(sighting, expectedPair) === 0 && hasSignal(sighting.rssi)) {
      this.hasHeardExpectedPair = true;
      this.completion.emit(null);
    }
  }

  private flushOutputs(): void {
    this.tracker.advanceTo(this.context.clock.getMonotonicMs());
    try {
      for (const output of this.outputs) output.flush?.();
    } catch (error) {
      this.completion.emit(error as Error);
    }
  }
}

export async function runScan(context: CliContext, rawOptions: unknown): Promise<void> {
  const options = parseOptions(scanOptionsSchema, rawOptions);
  await withRadioSession(context, options, (session) =>
    new ScanRun(context, options).scanUntilDone(session),
  );
}
