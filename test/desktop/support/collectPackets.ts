import type { Radio } from '../../../src/core/radio/Radio';

/** Starts a scan, and returns arrays that grow with its packets and errors. */
export async function collectPackets(radio: Radio) {
  const packets: { hex: string; rssi: number; address: string | null }[] = [];
  const errors: Error[] = [];
  await radio.startScan([], {
    onPacket: ({ data, rssi, address }) => {
      packets.push({ hex: Buffer.from(data).toString('hex'), rssi, address });
    },
    onRangedBeacon: () => undefined,
    onError: (error) => errors.push(error),
  });
  return { packets, errors };
}
