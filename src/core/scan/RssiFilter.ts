const TIME_CONSTANT_MS = 3_000;
const CONSTANT_RUN_MS = 5_000;

/** Smooths the RSSI of one beacon. */
export class RssiFilter {
  private level: number;
  private lastRssi: number;
  private lastSampleMs: number;
  private runStartMs: number;

  constructor(rssi: number, nowMs: number) {
    this.level = this.lastRssi = rssi;
    this.lastSampleMs = this.runStartMs = nowMs;
  }

  addSample(rssi: number, nowMs: number): void {
    if (rssi !== this.lastRssi) this.runStartMs = nowMs;
    const gain = 1 - Math.exp((this.lastSampleMs - nowMs) / TIME_CONSTANT_MS);
    this.level += (rssi - this.level) * (nowMs - this.runStartMs >= CONSTANT_RUN_MS ? 1 : gain);
    this.lastRssi = rssi;
    this.lastSampleMs = nowMs;
  }

  getSmoothedRssi(): number {
    return Math.round(this.level * 10) / 10;
  }
}
