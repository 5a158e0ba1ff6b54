import { classifyDistance, estimateDistance, roundDistance } from '../../src/core/beacon/distance';
import { getBeaconKey, type IBeacon } from '../../src/core/beacon/identity';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import type { Packet, RangedBeacon } from '../../src/core/radio/Radio';
import { PATH_LOSS_EXPONENT } from '../air/Air';

export const RANGING_INTERVAL_MS = 1_000;

/** The weight of each report in the accuracy. It covers 95% of a change in about 30 reports. */
const ACCURACY_WEIGHT = 0.1;
const MAX_EMPTY_REPORT_COUNT = 5;
const NO_ESTIMATE = { accuracyM: -1, proximity: 'unknown' } as const;

interface Track {
  beacon: IBeacon;
  /** The RSSI of each packet since the last report. */
  readonly rssiSamples: number[];
  accuracyM: number | null;
  emptyReportCount: number;
}

function advanceTrack(track: Track): RangedBeacon {
  const { uuid, major, minor, measuredPower } = track.beacon;
  const identity = { uuid, major, minor };
  const samples = track.rssiSamples.splice(0);
  track.emptyReportCount = samples.length === 0 ? track.emptyReportCount + 1 : 0;
  if (samples.length === 0) return { ...identity, rssi: 0, ...NO_ESTIMATE };

  const rssi = Math.round(samples.reduce((sum, sample) => sum + sample) / samples.length);
  const distanceM = estimateDistance(measuredPower, rssi, PATH_LOSS_EXPONENT);
  if (distanceM === null) return { ...identity, rssi, ...NO_ESTIMATE };

  const previousAccuracyM = track.accuracyM ?? distanceM;
  const accuracyM = previousAccuracyM + ACCURACY_WEIGHT * (distanceM - previousAccuracyM);
  track.accuracyM = accuracyM;
  return { ...identity, rssi, accuracyM, proximity: classifyDistance(roundDistance(accuracyM)) };
}

/**
 * Ranging as on iOS: known UUIDs only, a mean RSSI, a slow accuracy and no measured power. A beacon
 * that vanishes stays listed with an RSSI of 0 for a few reports.
 */
export class BeaconRanger {
  private readonly uuids: readonly string[];
  private readonly tracks = new Map<string, Track>();

  constructor(uuids: readonly string[]) {
    this.uuids = uuids;
  }

  addPacket({ data, rssi }: Packet): void {
    const frame = decodeAdvertisement(data);
    if (frame.type !== 'ibeacon' || !this.uuids.includes(frame.uuid)) return;
    const key = getBeaconKey(frame);
    const track = this.tracks.get(key);
    if (track) {
      track.beacon = frame;
      track.rssiSamples.push(rssi);
    } else {
      this.tracks.set(key, {
        beacon: frame,
        rssiSamples: [rssi],
        accuracyM: null,
        emptyReportCount: 0,
      });
    }
  }

  /** Returns the report for the packets since the previous call. */
  takeReport(): RangedBeacon[] {
    const report: RangedBeacon[] = [];
    for (const [key, track] of this.tracks) {
      report.push(advanceTrack(track));
      if (track.emptyReportCount === MAX_EMPTY_REPORT_COUNT) this.tracks.delete(key);
    }
    return report;
  }
}
