import { hex } from '@scure/base';

import type { Packet } from '../../core/radio/Radio';

/** The payloads share one string, because a buffer for each packet costs more than decoding it. */
export interface PacketBatch {
  readonly hexData: string;
  readonly headers: readonly (readonly [byteCount: number, rssi: number, address: string | null])[];
}

export function encodePacketBatch(packets: readonly Packet[]): PacketBatch {
  return {
    hexData: packets.map(({ data }) => hex.encode(data)).join(''),
    headers: packets.map(({ data, rssi, address }) => [data.length, rssi, address]),
  };
}

export function decodePacketBatch({ hexData, headers }: PacketBatch): Packet[] {
  const bytes = hex.decode(hexData);
  let offset = 0;
  return headers.map(([byteCount, rssi, address]) => {
    const data = bytes.subarray(offset, offset + byteCount);
    offset += byteCount;
    return { data, rssi, address };
  });
}
