// Modeled on public RSSI traces of a fixed beacon: three discrete levels, one per advertising
// channel, with a standard deviation of 3 dB overall and 0.3 dB within a level, and 11% loss.
const CHANNEL_OFFSETS_DB = [-4, 0.8, 3.2];
const JITTER_DEVIATION_DB = 0.3;
const LOSS_PROBABILITY = 0.11;

// The Park–Miller generator. Its products stay below 2^53, so they are exact.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;
const SEED = 20_130_918;

/** Noise and packet loss. Every instance produces the same sequence. */
export class ChannelNoise {
  private state = SEED;

  /** Returns the RSSI offset of the next packet, or null if that packet is lost. */
  sampleOffsetDb(): number | null {
    if (this.sampleUniform() < LOSS_PROBABILITY) return null;
    const channelIndex = Math.floor(this.sampleUniform() * CHANNEL_OFFSETS_DB.length);
    return (CHANNEL_OFFSETS_DB[channelIndex] ?? 0) + JITTER_DEVIATION_DB * this.sampleNormal();
  }

  /** Returns a number in (0, 1). */
  private sampleUniform(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** The Box–Muller transform. */
  private sampleNormal(): number {
    const radius = Math.sqrt(-2 * Math.log(this.sampleUniform()));
    return radius * Math.cos(2 * Math.PI * this.sampleUniform());
  }
}
