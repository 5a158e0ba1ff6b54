/** Just under a second, so that a beacon that sends once a second closes a bin with each packet. */
const BIN_MS = 950;
/** The memory of the level and of the noise estimate. */
const MEMORY_BIN_COUNT = 20;
const INITIAL_NOISE_DB = 2;
/** Added to the noise estimate, because RSSI comes in whole decibels. */
const NOISE_FLOOR_DB = 1;

// In multiples of the noise.
const CUSUM_SLACK = 0.8;
const CUSUM_THRESHOLD = 8;
const DEAD_BAND = 0.1;

// A run of identical values is a constant signal if it is long, or shorter but dense.
const LONG_RUN_MS = 7_000;
const DENSE_RUN_MS = 3_000;
const DENSE_RUN_SAMPLE_COUNT = 25;

const NEPERS_PER_DECIBEL = Math.LN10 / 20;

/**
 * Smooths the RSSI of one beacon: steady at rest, and quick after a move.
 *
 * Samples are averaged in one-second bins as amplitudes, which discounts deep fades. The level is a
 * long average of the bins. A CUSUM of their deviations, scaled by the noise seen so far, detects a
 * move and restarts the level. The output follows the level through a small dead band.
 */
export class RssiFilter {
  private lastRssi: number;
  private lastSampleMs: number;
  /** The time of the last sample that differed from `lastRssi`. */
  private runStartMs: number;
  private runSampleCount = 1;

  private binStartMs: number;
  private binSampleCount = 1;
  private binAmplitudeSum: number;

  private output: number;
  private level: number;
  private levelBinCount = 0;
  /** The mean absolute deviation of the bins from the level. */
  private noiseDb = INITIAL_NOISE_DB;

  /** Positive for evidence of a rise, negative for a fall. */
  private cusum = 0;
  // The bins since `cusum` left zero, which estimate the new level.
  private shiftSum = 0;
  private shiftBinCount = 0;

  constructor(rssi: number, nowMs: number) {
    this.lastRssi = this.level = this.output = rssi;
    this.lastSampleMs = this.runStartMs = this.binStartMs = nowMs;
    this.binAmplitudeSum = Math.exp(rssi * NEPERS_PER_DECIBEL);
  }

  addSample(rssi: number, nowMs: number): void {
    if (rssi !== this.lastRssi) {
      this.lastRssi = rssi;
      this.runStartMs = this.lastSampleMs;
      this.runSampleCount = 0;
    }
    this.runSampleCount++;
    this.lastSampleMs = nowMs;

    if (this.isConstant(nowMs - this.runStartMs)) {
      this.restartLevel(rssi, (nowMs - this.runStartMs) / BIN_MS);
      this.noiseDb = 0;
      this.startBin(nowMs);
      return;
    }

    this.binAmplitudeSum += Math.exp(rssi * NEPERS_PER_DECIBEL);
    this.binSampleCount++;
    if (nowMs - this.binStartMs < BIN_MS) return;
    this.addBin(Math.log(this.binAmplitudeSum / this.binSampleCount) / NEPERS_PER_DECIBEL);
    this.startBin(nowMs);
  }

  /** Rounded to 0.1 dB, so that the displayed value reproduces the displayed distance. */
  getSmoothedRssi(): number {
    return Math.round(this.output * 10) / 10;
  }

  private isConstant(runMs: number): boolean {
    if (this.runSampleCount >= DENSE_RUN_SAMPLE_COUNT) return runMs >= DENSE_RUN_MS;
    return this.runSampleCount > 1 && runMs >= LONG_RUN_MS;
  }

  private addBin(binRssi: number): void {
    const deviationDb = binRssi - this.level;
    const scaleDb = this.noiseDb + NOISE_FLOOR_DB;
    this.updateCusum(binRssi, CUSUM_SLACK * scaleDb);
    if (Math.abs(this.cusum) > CUSUM_THRESHOLD * scaleDb) {
      this.restartLevel(this.shiftSum / this.shiftBinCount, this.shiftBinCount);
      return;
    }

    this.levelBinCount = Math.min(this.levelBinCount + 1, MEMORY_BIN_COUNT);
    this.level += deviationDb / this.levelBinCount;
    // Clipped, so that the start of a move does not raise the threshold that has to detect it.
    const clippedDeviationDb = Math.min(Math.abs(deviationDb), CUSUM_SLACK * scaleDb);
    this.noiseDb += (clippedDeviationDb - this.noiseDb) / MEMORY_BIN_COUNT;

    const deadBandDb = DEAD_BAND * scaleDb;
    this.output = Math.min(Math.max(this.output, this.level - deadBandDb), this.level + deadBandDb);
  }

  private updateCusum(binRssi: number, slackDb: number): void {
    const deviationDb = binRssi - this.level;
    const rise = Math.max(0, Math.max(0, this.cusum) + deviationDb - slackDb);
    const fall = Math.min(0, Math.min(0, this.cusum) + deviationDb + slackDb);
    const cusum = rise > -fall ? rise : fall;
    const isContinued = cusum * this.cusum > 0;
    this.shiftSum = isContinued ? this.shiftSum + binRssi : binRssi;
    this.shiftBinCount = isContinued ? this.shiftBinCount + 1 : 1;
    this.cusum = cusum;
  }

  private restartLevel(rssi: number, binCount: number): void {
    this.level = this.output = rssi;
    this.levelBinCount = Math.floor(binCount);
    this.cusum = 0;
  }

  private startBin(nowMs: number): void {
    this.binStartMs = nowMs;
    this.binAmplitudeSum = 0;
    this.binSampleCount = 0;
  }
}
