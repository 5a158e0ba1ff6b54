import { expect, it } from 'vitest';

import {
  MAX_TABLE_SIZE,
  PacketBatchDecoder,
  PacketBatchEncoder,
} from '../../src/platform/desktop/packetBatch';

function createPacket(byte: number, rssi: number, address: string | null = null) {
  return { data: Uint8Array.of(2, 1, byte), rssi, address };
}

function createTableFillingBatch() {
  return Array.from({ length: MAX_TABLE_SIZE }, (_, index) => createPacket(1, -60, `${index}`));
}

function transferBatches(batches) {
  const [encoder, decoder] = [new PacketBatchEncoder(), new PacketBatchDecoder()];
  return batches.map((packets) => decoder.decodeBatch(encoder.encodeBatch(packets)));
}

it('keeps the payload, RSSI, address and order of repeated advertisements', () => {
  const batches = [
    [createPacket(1, -60), createPacket(1, -61, 'A'), createPacket(1, -62)],
    [createPacket(2, -63, 'A'), createPacket(1, -64, 'A')],
  ];
  expect(transferBatches(batches)).toEqual(batches);
});

it('sends an advertisement only once', () => {
  const encoder = new PacketBatchEncoder();
  encoder.encodeBatch([createPacket(1, -60)]);
  expect(encoder.encodeBatch([createPacket(1, -70)]).newEntries).toEqual([]);
});

it('empties a full table', () => {
  const encoder = new PacketBatchEncoder();
  encoder.encodeBatch(createTableFillingBatch());
  expect(encoder.encodeBatch([createPacket(2, -70)]).firstNewIndex).toBe(0);
});

it('decodes old and new advertisements after the table was emptied', () => {
  const packets = [createPacket(2, -70), createPacket(1, -71, '5')];
  expect(transferBatches([createTableFillingBatch(), packets])[1]).toEqual(packets);
});
