import { readUuid, UUID_BYTE_COUNT } from '../frames/bytes';
import { findElement, NOT_FOUND } from '../frames/elements';
import { isIBeaconElement, readIBeacon, UUID_OFFSET } from '../frames/manufacturerData';
import type { Packet } from '../radio/Radio';
import { MAX_BEACON_COUNT } from './BeaconTracker';
import { ByteRangeCache } from './ByteRangeCache';
import type { Sighting } from './Sighting';

/** Decodes the packets of a scan. It formats each UUID once, not once per packet. */
export class SightingDecoder {
  private readonly uuids = new ByteRangeCache((bytes) => readUuid(bytes, 0), 2 * MAX_BEACON_COUNT);

  /** Returns null unless the packet holds an iBeacon. */
  decodePacket({ data, rssi, address }: Packet): Sighting | null {
    const offset = findElement(data, isIBeaconElement);
    if (offset === NOT_FOUND) return null;
    const uuid = this.uuids.getValue(data, offset + UUID_OFFSET, UUID_BYTE_COUNT);
    const { major, minor, measuredPower } = readIBeacon(data, offset, uuid);
    return { uuid, major, minor, measuredPower, rssi, address, data, systemEstimate: null };
  }
}
