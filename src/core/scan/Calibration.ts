import { action, makeObservable, observableRef, reaction } from 'mobx';

import { clampMeasuredPower, hasSignal } from '../beacon/distance';
import { comparePairs, type BeaconIdentity } from '../beacon/identity';
import type { Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Emitter';
import type { Scanner } from './Scanner';
import type { ScanTargets } from './ScanTargets';

export const CALIBRATION_DURATION_MS = 30_000;
export const MIN_SAMPLE_COUNT = 20;
const PROGRESS_INTERVAL_MS = 250;
/** Of the samples, at each end. Fades would otherwise pull the mean down. */
const TRIMMED_FRACTION = 0.1;

export interface CalibrationResult {
  readonly measuredPower: number;
  /** The standard deviation of all samples. */
  readonly spreadDb: number;
  readonly sampleCount: number;
  /** True if the mean was outside the range that a beacon can be given. */
  readonly isClamped: boolean;
}

export type CalibrationState =
  | { readonly phase: 'ready' }
  | { readonly phase: 'sampling'; readonly elapsedMs: number; readonly sampleCount: number }
  | { readonly phase: 'done'; readonly result: CalibrationResult }
  | { readonly phase: 'too-few-packets'; readonly sampleCount: number }
  | { readonly phase: 'interrupted' };

interface Dependencies {
  readonly scanner: Scanner;
  readonly scanTargets: ScanTargets;
  readonly clock: Clock;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function summarizeSamples(samples: readonly number[]): CalibrationResult {
  const sampleCount = samples.length;
  const trimCount = Math.floor(sampleCount * TRIMMED_FRACTION);
  const sortedSamples = [...samples].sort((left, right) => left - right);
  const level = Math.round(getMean(sortedSamples.slice(trimCount, sampleCount - trimCount)));
  const measuredPower = clampMeasuredPower(level);
  const mean = getMean(samples);
  const spreadDb = Math.sqrt(getMean(samples.map((rssi) => (rssi - mean) ** 2)));
  return { measuredPower, spreadDb, sampleCount, isClamped: measuredPower !== level };
}

/** Measures one beacon's raw RSSI for 30 s, while the user holds the device at 1 m. */
export class Calibration {
  state: CalibrationState = { phase: 'ready' };

  private readonly beacon: BeaconIdentity;
  private readonly dependencies: Dependencies;
  private subscriptions: Unsubscribe[] = [];
  private attemptNumber = 0;

  constructor(beacon: BeaconIdentity, dependencies: Dependencies) {
    this.beacon = beacon;
    this.dependencies = dependencies;
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
  }

  /** First starts a scan that includes the beacon, unless one is running. */
  async startSampling(): Promise<void> {
    const attemptNumber = ++this.attemptNumber;
    await this.ensureScan();
    if (attemptNumber === this.attemptNumber) this.collectSamples();
  }

  cancelSampling(): void {
    this.attemptNumber++;
    this.endSampling({ phase: 'ready' });
  }

  /** Adds the beacon's UUID to the stored choice if necessary, and removes none from it. */
  private async ensureScan(): Promise<void> {
    const { scanner, scanTargets } = this.dependencies;
    const { isScanning, session } = scanner;
    const includesBeacon = (uuids: readonly string[]): boolean =>
      uuids.length === 0 || uuids.includes(this.beacon.uuid);
    if (isScanning && session && includesBeacon(session.targetUuids)) return;

    const uuids = scanTargets.resolveChoice(scanTargets.chosenUuids);
    if (includesBeacon(uuids)) await scanner.startScan();
    else await scanner.startScan([...uuids, this.beacon.uuid]);
  }

  private collectSamples(): void {
    const { scanner, clock } = this.dependencies;
    const { session } = scanner;
    const startMs = clock.getMonotonicMs();
    const samples: number[] = [];
    this.endSampling({ phase: 'sampling', elapsedMs: 0, sampleCount: 0 });
    this.subscriptions = [
      scanner.onSighting((sighting) => {
        if (sighting.uuid !== this.beacon.uuid || comparePairs(sighting, this.beacon) !== 0) return;
        if (hasSignal(sighting.rssi)) samples.push(sighting.rssi);
      }),
      clock.setInterval(
        () => this.reportProgress(clock.getMonotonicMs() - startMs, samples),
        PROGRESS_INTERVAL_MS,
      ),
      reaction(
        () => scanner.phase === 'scanning' && scanner.session === session,
        () => this.endSampling({ phase: 'interrupted' }),
      ),
    ];
  }

  private reportProgress(elapsedMs: number, samples: readonly number[]): void {
    const sampleCount = samples.length;
    if (elapsedMs < CALIBRATION_DURATION_MS) {
      this.setState({ phase: 'sampling', elapsedMs, sampleCount });
    } else if (sampleCount < MIN_SAMPLE_COUNT) {
      this.endSampling({ phase: 'too-few-packets', sampleCount });
    } else {
      this.endSampling({ phase: 'done', result: summarizeSamples(samples) });
    }
  }

  private endSampling(nextState: CalibrationState): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.setState(nextState);
  }

  private setState(state: CalibrationState): void {
    this.state = state;
  }
}
