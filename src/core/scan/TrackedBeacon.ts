import { classifyDistance, estimateDistance, hasSignal, roundDistance } from '../beacon/distance';
import { getBeaconKey, type BeaconIdentity } from '../beacon/identity';
import type {
  BeaconReading,
  DistanceEstimate,
  HistoryEntry,
  ReadingDetail,
  TrackerSettings,
} from './BeaconReading';
import { RssiFilter } from './RssiFilter';
import { RssiHistory } from './RssiHistory';
import type { Sighting } from './Sighting';

const PACKET_RATE_WINDOW_SECONDS = 10;

function createUnknownEstimate(basis: DistanceEstimate['basis']): DistanceEstimate {
  return { distanceM: null, proximity: 'unknown', basis };
}

/** Averages over complete seconds, so the current one is left out. */
function getPacketRate(history: readonly HistoryEntry[], currentSecond: number): number | null {
  const windowSeconds = Math.min(currentSecond, PACKET_RATE_WINDOW_SECONDS);
  if (windowSeconds === 0) return null;
  const packetCount = history
    .filter(({ ageSeconds }) => ageSeconds >= 1 && ageSeconds <= windowSeconds)
    .reduce((sum, entry) => sum + entry.packetCount, 0);
  return packetCount / windowSeconds;
}

/** The mutable, unobserved state of one beacon. Every `nowMs` is on the tracker's clock. */
export class TrackedBeacon implements BeaconIdentity {
  readonly key: string;
  readonly uuid: string;
  readonly major: number;
  readonly minor: number;
  readonly listedAtMs: number;
  /** The stale timeout runs from here: the last sighting with a signal, else `listedAtMs`. */
  lastHeardMs: number;
  staleSinceMs: number | null = null;
  measuredPower: number | null = null;
  /** Epoch milliseconds. Null until a sighting has a signal. */
  firstSeenAt: number | null = null;

  private lastSeenAt = NaN;
  private rssi = 0;
  private address: string | null = null;
  private data: Uint8Array | null = null;
  private systemEstimate: Sighting['systemEstimate'] = null;
  private filter: RssiFilter | null = null;
  // The newest history entry is accumulated here, and written once per second.
  private openSecond = 0;
  private openRssi = 0;
  private openPacketCount = 0;
  private readonly history = new RssiHistory();

  constructor(identity: BeaconIdentity, nowMs: number) {
    this.key = getBeaconKey(identity);
    this.uuid = identity.uuid;
    this.major = identity.major;
    this.minor = identity.minor;
    this.listedAtMs = nowMs;
    this.lastHeardMs = nowMs;
  }

  addSighting(sighting: Sighting, nowMs: number, epochMs: number, pathLossN: number): void {
    const { rssi, measuredPower } = sighting;
    this.rssi = rssi;
    this.measuredPower = measuredPower;
    this.address = sighting.address;
    this.data = sighting.data;
    this.systemEstimate = sighting.systemEstimate;
    if (!hasSignal(rssi)) return;

    const second = this.getSecond(nowMs);
    if (second !== this.openSecond) {
      this.writeOpenEntry();
      this.openSecond = second;
      this.openPacketCount = 0;
    }
    this.openRssi = rssi;
    this.openPacketCount++;

    // The level from before a stale period says nothing about where the beacon is now.
    if (this.filter && this.staleSinceMs === null) {
      this.filter.addSample(rssi, nowMs, measuredPower, pathLossN);
    } else {
      this.filter = new RssiFilter(rssi, nowMs);
    }
    this.staleSinceMs = null;
    this.lastHeardMs = nowMs;
    this.firstSeenAt ??= epochMs;
    this.lastSeenAt = epochMs;
  }

  getEstimate(settings: TrackerSettings): DistanceEstimate {
    if (this.staleSinceMs !== null) return createUnknownEstimate('stale');
    if (!hasSignal(this.rssi)) return createUnknownEstimate('no-signal');
    if (this.systemEstimate) {
      const { accuracyM, proximity } = this.systemEstimate;
      const distanceM = accuracyM >= 0 ? roundDistance(accuracyM) : null;
      return { distanceM, proximity, basis: 'system' };
    }
    if (this.measuredPower === null) return createUnknownEstimate('uncalibrated');
    const rssi = this.getSmoothedRssi(settings) ?? this.rssi;
    const distanceM = estimateDistance(this.measuredPower, rssi, settings.pathLossN);
    if (distanceM === null) return createUnknownEstimate('uncalibrated');
    return { distanceM, proximity: classifyDistance(distanceM), basis: 'formula' };
  }

  getReading(settings: TrackerSettings): BeaconReading {
    const { distanceM, proximity, basis } = this.getEstimate(settings);
    return {
      key: this.key,
      uuid: this.uuid,
      major: this.major,
      minor: this.minor,
      rssi: this.rssi,
      smoothedRssi: this.getSmoothedRssi(settings),
      txPower: this.measuredPower,
      distanceM,
      proximity,
      basis,
      firstSeenAt: this.firstSeenAt,
      lastSeenAt: this.firstSeenAt === null ? null : this.lastSeenAt,
      stale: this.staleSinceMs !== null,
    };
  }

  getDetail(settings: TrackerSettings, nowMs: number): ReadingDetail {
    this.writeOpenEntry();
    const currentSecond = this.getSecond(nowMs);
    const history = this.history.listEntries(currentSecond);
    return {
      ...this.getReading(settings),
      history,
      packetsPerSecond: getPacketRate(history, currentSecond),
      pathLossN: settings.pathLossN,
      address: this.address,
      data: this.data,
    };
  }

  private getSmoothedRssi({ smoothRssi }: TrackerSettings): number | null {
    return smoothRssi && this.filter && hasSignal(this.rssi) ? this.filter.getSmoothedRssi() : null;
  }

  private getSecond(nowMs: number): number {
    return Math.floor((nowMs - this.listedAtMs) / 1000);
  }

  private writeOpenEntry(): void {
    if (!this.filter) return;
    const smoothedRssi = this.filter.getSmoothedRssi();
    this.history.setEntry(this.openSecond, this.openRssi, smoothedRssi, this.openPacketCount);
  }
}
