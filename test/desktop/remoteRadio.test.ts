import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { PACKET_BATCH_INTERVAL_MS } from '../../desktop/host/serveRadio';
import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { UserError } from '../../src/core/common/errors';
import { describeRadioContract } from '../contracts/radioContract';
import { DOOR_IBEACON } from '../support/testPlatform';
import { collectPackets } from './support/collectPackets';
import { startTestHost } from './support/startTestHost';

const POLL_OPTIONS = { timeout: 20_000 };

describeRadioContract('RemoteRadio through the desktop host', async () => {
  const [senderHost, receiverHost] = await Promise.all([startTestHost(), startTestHost()]);
  const [sender, receiver] = [senderHost.connectClient(), receiverHost.connectClient()];
  return {
    sender,
    receiver,
    setPowered(client, isPowered) {
      const { radio } = client === sender ? senderHost : receiverHost;
      radio.setStatus({ bluetooth: isPowered ? 'on' : 'off' });
    },
    async advanceTime() {
      const beacon = senderHost.radio.advertisedBeacon;
      const packet = beacon && { data: encodeAdvertisement(beacon), rssi: -65, address: null };
      if (packet) receiverHost.radio.scanListener?.onPacket(packet);
      await sleep(2 * PACKET_BATCH_INTERVAL_MS);
      // A reply arrives after every earlier event.
      await Promise.all([sender.getStatus(), receiver.getStatus()]);
    },
    async dispose() {
      await Promise.all([senderHost.close(), receiverHost.close()]);
    },
  };
});

describe('a remote radio', () => {
  let server, client;

  beforeEach(async () => {
    server = await startTestHost();
    client = server.connectClient();
    await client.advertise(DOOR_IBEACON);
  });
  afterEach(() => server.close());

  it('keeps the message and the detail of a rejection', async () => {
    server.radio.advertiseError = new UserError('Refused', { detail: 'No free slot.' });
    await expect(client.advertise(DOOR_IBEACON)).rejects.toMatchObject({
      message: 'Refused',
      detail: 'No free slot.',
    });
  });

  it('refuses a beacon with a field out of range', async () => {
    await expect(client.advertise({ ...DOOR_IBEACON, major: 65_536 })).rejects.toBeInstanceOf(
      UserError,
    );
    expect(server.radio.advertiseHistory).toEqual([DOOR_IBEACON]);
  });

  it('ends the broadcast and the scan when its connection drops', async () => {
    await collectPackets(client);
    server.sockets[0].terminate();
    await expect
      .poll(() => server.radio, POLL_OPTIONS)
      .toMatchObject({ advertisedBeacon: null, scanListener: null });
  });

  it('keeps the broadcast when an idle second client leaves', async () => {
    const idleSocket = server.openSocket();
    await once(idleSocket, 'open');
    idleSocket.close();
    await expect.poll(() => server.host.getClientCount(), POLL_OPTIONS).toBe(1);
    expect(server.radio.advertisedBeacon).toEqual(DOOR_IBEACON);
  });

  it('reports a dropped connection, then reconnects', async () => {
    const states: string[] = [];
    client.onStatusChange(({ bluetooth }) => states.push(bluetooth));
    server.sockets[0].terminate();
    await expect.poll(() => states, POLL_OPTIONS).toEqual(['unavailable', 'on']);
  });

  it('rejects a call that is pending when the host stops', async () => {
    server.radio.advertise = () => new Promise(() => undefined);
    const failure = client.advertise(DOOR_IBEACON).catch((error) => error);
    await server.host.close();
    expect(await failure).toMatchObject({ detail: 'No host.' });
  });

  it('closes a connection that sends a malformed message', async () => {
    server.sockets[0].send('{not json');
    await once(server.sockets[0], 'close');
    expect(await server.connectClient().getStatus()).toMatchObject({ bluetooth: 'on' });
  });
});
