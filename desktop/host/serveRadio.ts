import { z } from 'zod';

import { identifierSchema, measuredPowerSchema, uuidSchema } from '../../src/core/beacon/fields';
import type { Packet, Radio, ScanListener } from '../../src/core/radio/Radio';
import { PacketBatchEncoder } from '../../src/platform/desktop/packetBatch';
import type { RadioEvents, RadioRequests } from '../../src/platform/desktop/radioProtocol';
import {
  createSocketRpc,
  serializeError,
  type RpcSocket,
} from '../../src/platform/desktop/socketRpc';

/** The minimum time between packet messages, each of which costs the page main-thread time. */
export const PACKET_BATCH_INTERVAL_MS = 50;

const beaconSchema = z.object({
  uuid: uuidSchema,
  major: identifierSchema,
  minor: identifierSchema,
  measuredPower: measuredPowerSchema,
});

/**
 * Serves `radio` to the `RemoteRadio` at the other end of an open, authenticated socket. When the
 * socket closes, the advertisement and the scan that this client started end.
 */
export function serveRadio(radio: Radio, socket: RpcSocket): void {
  let ownsAdvertisement = false;
  let ownsScan = false;

  const client = createSocketRpc<RadioEvents, RadioRequests>(socket, {
    getStatus: () => radio.getStatus(),
    requestAccess: (activity) => radio.requestAccess(activity),
    advertise: (beacon) => {
      ownsAdvertisement = true;
      return radio.advertise(beaconSchema.parse(beacon));
    },
    stopAdvertising: () => radio.stopAdvertising(),
    startScan: (scanId, uuids) => {
      ownsScan = true;
      return radio.startScan(uuids, createScanListener(scanId));
    },
    stopScan: () => radio.stopScan(),
  });

  function sendEvent<Name extends keyof RadioEvents>(
    name: Name,
    ...args: Parameters<RadioEvents[Name]>
  ): void {
    if (!client.$closed) void client.$callRaw({ method: name, args, event: true });
  }

  function createScanListener(scanId: number): ScanListener {
    const encoder = new PacketBatchEncoder();
    const pendingPackets: Packet[] = [];
    let nextBatchMs = 0;

    function sendPackets(): void {
      nextBatchMs = performance.now() + PACKET_BATCH_INTERVAL_MS;
      sendEvent('onPackets', scanId, encoder.encodeBatch(pendingPackets.splice(0)));
    }

    return {
      onPacket: (packet) => {
        if (pendingPackets.length === 0) {
          setTimeout(sendPackets, Math.max(0, nextBatchMs - performance.now()));
        }
        pendingPackets.push(packet);
      },
      onRangedBeacon: (beacon) => sendEvent('onRangedBeacon', scanId, beacon),
      onError: (error) => sendEvent('onScanError', scanId, serializeError(error)),
    };
  }

  const subscriptions = [
    radio.onStatusChange((status) => sendEvent('onStatusChange', status)),
    radio.onAdvertisingLost((error) => sendEvent('onAdvertisingLost', serializeError(error))),
  ];
  // A "close" event follows every "error" event.
  socket.addEventListener('error', () => undefined);
  socket.addEventListener('close', () => {
    client.$close();
    for (const unsubscribe of subscriptions) unsubscribe();
    // No client remains to receive a rejection.
    if (ownsAdvertisement) radio.stopAdvertising().catch(() => undefined);
    if (ownsScan) radio.stopScan().catch(() => undefined);
  });
}
