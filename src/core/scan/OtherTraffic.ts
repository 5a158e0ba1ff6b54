import { hasSignal } from '../beacon/distance';
import { getBeaconKey } from '../beacon/identity';
import { decodeAdvertisement } from '../frames/decodeAdvertisement';
import type { Frame, OtherFrame } from '../frames/Frame';
import type { Packet } from '../radio/Radio';
import { STALE_RETENTION_MS } from './BeaconTracker';
import { ByteRangeCache } from './ByteRangeCache';

export const MAX_OTHER_FRAME_COUNT = 2_000;
const MAX_WRONG_COMPANY_ID_COUNT = 10;

/** The latest frame of one AltBeacon or Eddystone transmitter. */
export interface OtherReading {
  readonly key: string;
  readonly frame: OtherFrame;
  readonly rssi: number;
  readonly address: string | null;
  /** Epoch milliseconds. */
  readonly lastSeenAt: number;
  /** On the scan's clock. */
  readonly lastHeardMs: number;
  readonly stale: boolean;
}

/** Returns null for a frame without an identity. */
function getFrameKey(frame: Frame): string | null {
  switch (frame.type) {
    case 'altbeacon':
      return `${frame.type}:${getBeaconKey(frame)}`;
    case 'eddystone-uid':
      return `${frame.type}:${frame.namespace}:${frame.instance}`;
    case 'eddystone-url':
      return `${frame.type}:${frame.url}`;
    case 'eddystone-eid':
      return `${frame.type}:${frame.eid}`;
    default:
      return null;
  }
}

function decodeWithKey(data: Uint8Array): { frame: Frame; frameKey: string | null } {
  const frame = decodeAdvertisement(data);
  return { frame, frameKey: getFrameKey(frame) };
}

/** Collects the packets of a scan that are not iBeacons. */
export class OtherTraffic {
  /** In the order first heard. */
  readonly readingsByKey = new Map<string, OtherReading>();
  /** The company ids, other than Apple's, under which the iBeacon layout was heard. */
  readonly wrongCompanyIds = new Set<number>();
  lastOverflowMs: number | null = null;

  private readonly frames = new ByteRangeCache(decodeWithKey, 2 * MAX_OTHER_FRAME_COUNT);

  addPacket({ data, rssi, address }: Packet, nowMs: number, epochMs: number): void {
    if (!hasSignal(rssi)) return;
    const { frame, frameKey } = this.frames.getValue(data, 0, data.length);
    if (frame.type === 'ibeacon') return;
    if (frame.type === 'none') {
      if (frame.companyId !== undefined && this.wrongCompanyIds.size < MAX_WRONG_COMPANY_ID_COUNT) {
        this.wrongCompanyIds.add(frame.companyId);
      }
      return;
    }

    // Telemetry has no identity, so it is matched by address.
    const key = frameKey ?? address ?? frame.type;
    if (this.readingsByKey.size >= MAX_OTHER_FRAME_COUNT && !this.readingsByKey.has(key)) {
      this.lastOverflowMs = nowMs;
      return;
    }
    this.readingsByKey.set(key, {
      key,
      frame,
      rssi,
      address,
      lastSeenAt: epochMs,
      lastHeardMs: nowMs,
      stale: false,
    });
  }

  advanceTo(nowMs: number, staleSeconds: number): void {
    for (const [key, reading] of this.readingsByKey) {
      const staleMs = nowMs - reading.lastHeardMs - staleSeconds * 1000;
      if (staleMs >= STALE_RETENTION_MS) this.readingsByKey.delete(key);
      else if (staleMs >= 0 && !reading.stale)
        this.readingsByKey.set(key, { ...reading, stale: true });
    }
  }
}
