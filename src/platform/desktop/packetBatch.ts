// A transmitter repeats one payload, and the page's cost of a message grows with its length. So each
// distinct advertisement is sent once, and a packet is its index in a table that both ends keep.
import { hex } from '@scure/base';

import type { Packet } from '../../core/radio/Radio';

/** Above the number of transmitters that a scan lists. A full table is emptied before a batch. */
export const MAX_TABLE_SIZE = 25_000;

export interface PacketBatch {
  /** The table index of the first of `newEntries`. Entries from there on are replaced. */
  readonly firstNewIndex: number;
  readonly newEntries: readonly (readonly [hexData: string, address: string | null])[];
  // One of each per packet.
  readonly indexes: readonly number[];
  readonly rssis: readonly number[];
}

export class PacketBatchEncoder {
  private readonly indexesByKey = new Map<string, number>();

  encodeBatch(packets: readonly Packet[]): PacketBatch {
    const { indexesByKey } = this;
    if (indexesByKey.size >= MAX_TABLE_SIZE) indexesByKey.clear();
    const firstNewIndex = indexesByKey.size;
    const newEntries: [string, string | null][] = [];
    const indexes = packets.map(({ data, address }) => {
      const hexData = hex.encode(data);
      const key = `${hexData} ${address}`;
      let index = indexesByKey.get(key);
      if (index === undefined) {
        index = indexesByKey.size;
        indexesByKey.set(key, index);
        newEntries.push([hexData, address]);
      }
      return index;
    });
    return { firstNewIndex, newEntries, indexes, rssis: packets.map(({ rssi }) => rssi) };
  }
}

type Advertisement = Pick<Packet, 'data' | 'address'>;

/** Needs every batch of one encoder, in order. */
export class PacketBatchDecoder {
  private readonly table: Advertisement[] = [];

  decodeBatch({ firstNewIndex, newEntries, indexes, rssis }: PacketBatch): Packet[] {
    const { table } = this;
    table.length = firstNewIndex;
    for (const [hexData, address] of newEntries) table.push({ data: hex.decode(hexData), address });
    return indexes.map((tableIndex, packetIndex) => {
      const { data, address } = table[tableIndex] as Advertisement;
      return { data, rssi: rssis[packetIndex] as number, address };
    });
  }
}
