// A pcap file of Bluetooth LE link-layer packets, each with the pseudo-header that carries the RSSI.
import { UserError } from '../../../src/core/common/errors';
import {
  getSightingPayload,
  type RecordedSighting,
} from '../../../src/core/recording/recordingFormat';

const MICROSECOND_PCAP_MAGIC = 0xa1b2c3d4;
const SNAPSHOT_LENGTH = 0xffff;
const LINKTYPE_BLUETOOTH_LE_LL_WITH_PHDR = 256;
const MAX_TIMESTAMP_SECONDS = 0xffffffff;

const RECORD_HEADER_LENGTH = 16;
const PSEUDO_HEADER_LENGTH = 10;
/** Access address, PDU type and PDU length. */
const LINK_HEADER_LENGTH = 6;
const ADDRESS_LENGTH = 6;
const CRC_LENGTH = 3;
const MAX_PAYLOAD_LENGTH = 0xff - ADDRESS_LENGTH;

/**
 * De-whitened, signal power valid, CRC checked and CRC valid. The receiver verified the CRC and
 * does not report it, so its bytes stay zero.
 */
const PSEUDO_HEADER_FLAGS = 0x0001 | 0x0002 | 0x0400 | 0x0800;
const ADVERTISING_ACCESS_ADDRESS = 0x8e89bed6;
const ADV_NONCONN_IND = 0x02;
const MAC_ADDRESS = /^([0-9a-f]{2}[:-]?){5}[0-9a-f]{2}$/i;

export function encodePcapHeader(): Buffer {
  const header = Buffer.alloc(24);
  header.writeUInt32LE(MICROSECOND_PCAP_MAGIC, 0);
  // Format version 2.4.
  header.writeUInt16LE(2, 4);
  header.writeUInt16LE(4, 6);
  header.writeUInt32LE(SNAPSHOT_LENGTH, 16);
  header.writeUInt32LE(LINKTYPE_BLUETOOTH_LE_LL_WITH_PHDR, 20);
  return header;
}

/** Returns 0 for a missing address, and for the opaque ids that macOS reports instead. */
function parseAddress(address: string | null): number {
  return address && MAC_ADDRESS.test(address) ? parseInt(address.replace(/[:-]/g, ''), 16) : 0;
}

function createPacketError(epochMs: number, cause: string): UserError {
  const detail = `The packet at ${new Date(epochMs).toISOString()} ${cause}`;
  return new UserError('Cannot convert the recording', { detail });
}

export function encodePcapRecord({ epochMs, sighting }: RecordedSighting): Buffer {
  const payload = getSightingPayload(sighting);
  const seconds = Math.floor(epochMs / 1000);
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    throw createPacketError(epochMs, `has more than ${MAX_PAYLOAD_LENGTH} bytes of data`);
  }
  if (seconds < 0 || seconds > MAX_TIMESTAMP_SECONDS) {
    throw createPacketError(epochMs, 'is outside the years 1970 to 2105');
  }

  const pduLength = ADDRESS_LENGTH + payload.length;
  const packetLength = PSEUDO_HEADER_LENGTH + LINK_HEADER_LENGTH + pduLength + CRC_LENGTH;
  // Unlike Buffer.alloc, this takes its memory from Node's pool.
  const record = Buffer.allocUnsafe(RECORD_HEADER_LENGTH + packetLength).fill(0);
  let offset = record.writeUInt32LE(seconds, 0);
  offset = record.writeUInt32LE((epochMs % 1000) * 1000, offset);
  offset = record.writeUInt32LE(packetLength, offset);
  offset = record.writeUInt32LE(packetLength, offset);

  record.writeInt8(sighting.rssi, offset + 1);
  offset = record.writeUInt16LE(PSEUDO_HEADER_FLAGS, offset + PSEUDO_HEADER_LENGTH - 2);

  offset = record.writeUInt32LE(ADVERTISING_ACCESS_ADDRESS, offset);
  offset = record.writeUInt8(ADV_NONCONN_IND, offset);
  offset = record.writeUInt8(pduLength, offset);
  offset = record.writeUIntLE(parseAddress(sighting.address), offset, ADDRESS_LENGTH);
  record.set(payload, offset);
  return record;
}
