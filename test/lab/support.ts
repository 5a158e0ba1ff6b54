import { Lab } from '../../dev/Lab';
import type { DeviceKind } from '../../dev/system/deviceKinds';
import type { Packet, Radio, RangedBeacon } from '../../src/core/radio/Radio';
import { systemClock } from '../../src/platform/systemClock';
import { DOOR_IBEACON, LOBBY_UUID } from '../support/testPlatform';

export const DOOR_PAYLOAD = '0201061aff4c000215e2c56db5dffb48d2b060d0f5a71096e000010007c5';

export function getPayloadHex({ data }: { data: Uint8Array }) {
  return Buffer.from(data).toString('hex');
}

export async function recordScan(radio: Radio, uuids = [LOBBY_UUID]) {
  const scan = { packets: [] as Packet[], rangedBeacons: [] as RangedBeacon[] };
  await radio.startScan(uuids, {
    onPacket: (packet) => scan.packets.push(packet),
    onRangedBeacon: (beacon) => scan.rangedBeacons.push(beacon),
    onError: (error) => {
      throw error;
    },
  });
  return scan;
}

/** A sender that broadcasts `DOOR_IBEACON`, and a scanning receiver 2 m away. */
export async function createRoom(receiverKind: DeviceKind) {
  const lab = new Lab(systemClock);
  const sender = lab.addDevice('android', 'window');
  const receiver = lab.addDevice(receiverKind, 'window');
  const scan = await recordScan(receiver.radio);
  await sender.radio.advertise(DOOR_IBEACON);
  return { lab, sender, receiver, scan };
}
