import { classifyDistance, estimateDistance, type Proximity } from '../beacon/distance';

/** Just under a second, so that a beacon that sends once a second closes a bin with each packet. */
const BIN_MS = 950;
/** The memory of the level and of the noise estimate. */
const MEMORY_BIN_COUNT = 20;
/** Half the resolution of an RSSI. Also the initial noise estimate. */
const NOISE_FLOOR_DB = 0.5;
/** A larger deviation is more likely a move, which must not raise the threshold that detects it. */
const MAX_NOISE_DB = 6;
const CUSUM_SLACK_DB = 2;

// In multiples of the noise.
const CUSUM_THRESHOLD = 8;
const CLASS_HYSTERESIS = 0.6;

// A run of identical values is a constant signal if it is long, or shorter but dense.
/** Under two thirds of 10 s, so that any packet interval up to 5 s completes a run within 10 s. */
const LONG_RUN_MS = 6_600;
const DENSE_RUN_MS = 3_000;
const DENSE_RUN_SAMPLE_COUNT = 25;

/** The output has 0.1 dB steps, so that the displayed RSSI reproduces the displayed distance. */
function roundRssi(rssi: number): number {
  return Math.round(rssi * 10) / 10;
}

function classifyRssi(rssi: number, measuredPower: number | null, pathLossN: number): Proximity {
  if (measuredPower === null) return 'unknown';
  return classifyDistance(estimateDistance(measuredPower, rssi, pathLossN));
}

/**
 * Smooths the RSSI of one beacon: steady at rest, and quick after a move.
 *
 * The level is a long average of one-second bins. A CUSUM of the bins' deviations detects a move,
 * at a threshold that grows with the noise seen so far, and restarts the level. The output is the
 * level, except that it crosses a proximity boundary only once the level is clearly past it.
 */
export class RssiFilter {
  private lastRssi: number;
  private lastSampleMs: number;
  /** The time of the last sample that differed from `lastRssi`. */
  private runStartMs: number;
  private runSampleCount = 1;

  private binStartMs: number;
  private binSampleCount = 1;
  private binSum: number;

  private output: number;
  private level: number;
  private levelBinCount = 0;
  /** The mean absolute deviation of the bins from the level. */
  private noiseDb = NOISE_FLOOR_DB;

  /** Positive for evidence of a rise, negative for a fall. */
  private cusum = 0;
  // The bins since `cusum` left zero, which estimate the new level.
  private shiftSum = 0;
  private shiftBinCount = 0;

  constructor(rssi: number, nowMs: number) {
    this.lastRssi = this.binSum = this.level = this.output = rssi;
    this.lastSampleMs = this.runStartMs = this.binStartMs = nowMs;
  }

  /** `measuredPower` and `pathLossN` only locate the proximity boundaries. */
  addSample(rssi: number, nowMs: number, measuredPower: number | null, pathLossN: number): void {
    if (rssi !== this.lastRssi) {
      this.lastRssi = rssi;
      this.runStartMs = this.lastSampleMs;
      this.runSampleCount = 0;
    }
    this.runSampleCount++;
    this.lastSampleMs = nowMs;
    this.binSum += rssi;
    this.binSampleCount++;

    const runMs = nowMs - this.runStartMs;
    if (this.isConstant(runMs)) {
      this.restartLevel(rssi, Math.floor(runMs / BIN_MS));
      this.noiseDb = 0;
      this.output = rssi;
      this.startBin(nowMs);
    } else if (nowMs - this.binStartMs >= BIN_MS) {
      this.addBin(this.binSum / this.binSampleCount);
      this.updateOutput(measuredPower, pathLossN);
      this.startBin(nowMs);
    }
  }

  getSmoothedRssi(): number {
    return this.output;
  }

  private isConstant(runMs: number): boolean {
    if (this.runSampleCount >= DENSE_RUN_SAMPLE_COUNT) return runMs >= DENSE_RUN_MS;
    return this.runSampleCount > 1 && runMs >= LONG_RUN_MS;
  }

  private addBin(binRssi: number): void {
    this.updateCusum(binRssi);
    if (Math.abs(this.cusum) > CUSUM_THRESHOLD * (this.noiseDb + NOISE_FLOOR_DB)) {
      this.restartLevel(this.shiftSum / this.shiftBinCount, this.shiftBinCount);
      return;
    }
    const deviationDb = binRssi - this.level;
    const clippedDeviationDb = Math.min(Math.abs(deviationDb), MAX_NOISE_DB);
    this.levelBinCount = Math.min(this.levelBinCount + 1, MEMORY_BIN_COUNT);
    this.level += deviationDb / this.levelBinCount;
    this.noiseDb += (clippedDeviationDb - this.noiseDb) / MEMORY_BIN_COUNT;
  }

  private updateCusum(binRssi: number): void {
    const deviationDb = binRssi - this.level;
    const rise = Math.max(0, Math.max(0, this.cusum) + deviationDb - CUSUM_SLACK_DB);
    const fall = Math.min(0, Math.min(0, this.cusum) + deviationDb + CUSUM_SLACK_DB);
    const cusum = rise > -fall ? rise : fall;
    const isContinued = cusum * this.cusum > 0;
    this.shiftSum = isContinued ? this.shiftSum + binRssi : binRssi;
    this.shiftBinCount = isContinued ? this.shiftBinCount + 1 : 1;
    this.cusum = cusum;
  }

  private updateOutput(measuredPower: number | null, pathLossN: number): void {
    const marginDb = CLASS_HYSTERESIS * this.noiseDb;
    const level = roundRssi(this.level);
    const held = roundRssi(Math.min(Math.max(this.output, level - marginDb), level + marginDb));
    const isAcrossBoundary =
      held !== level &&
      classifyRssi(held, measuredPower, pathLossN) !==
        classifyRssi(level, measuredPower, pathLossN);
    this.output = isAcrossBoundary ? held : level;
  }

  private restartLevel(rssi: number, binCount: number): void {
    this.level = rssi;
    this.levelBinCount = binCount;
    this.cusum = 0;
  }

  private startBin(nowMs: number): void {
    this.binStartMs = nowMs;
    this.binSum = 0;
    this.binSampleCount = 0;
  }
}
