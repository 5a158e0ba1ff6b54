import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { SystemBus } from '../../desktop/radio/bluez/SystemBus';
import type { DesktopRadio } from '../../desktop/radio/DesktopRadio';
import { openSystemRadio } from '../../desktop/radio/openSystemRadio';
import { describeRadioContract } from '../contracts/radioContract';
import { collectPackets } from '../desktop/support/collectPackets';
import { DOOR, EDDYSTONE_ELEMENT, LOBBY_ELEMENT_PREFIX } from '../desktop/support/doorBeacon';
import { RECEIVED_RSSI } from './guest/Guest';
import { NON_CONNECTABLE_ADVERTISEMENT } from './guest/VirtualController';
import { bootSharedGuest, expectNothingOnAir } from './support/sharedGuest';

const POLL_OPTIONS = { timeout: 30_000 };
const DOOR_ELEMENT = `${LOBBY_ELEMENT_PREFIX}00010007c5`;

// The radio starts its cleanup process from the TypeScript source, as under `npm run beacon`.
process.execArgv = ['--import', 'tsx'];

const guest = await bootSharedGuest();
let sender: DesktopRadio;
let receiver: DesktopRadio;

beforeEach(async () => {
  sender = await openSystemRadio({ adapter: 'hci0' });
  receiver = await openSystemRadio({ adapter: 'hci1' });
});
afterEach(() => Promise.all([sender.close(), receiver.close()]));

function expectStatus(radio: DesktopRadio, expectedFields: object) {
  return expect.poll(() => radio.getStatus(), POLL_OPTIONS).toMatchObject(expectedFields);
}

describeRadioContract('BlueZ, as an unprivileged user', async () => ({
  sender,
  receiver,
  setPowered: (radio, isPowered) => guest.setPowered(radio === sender ? 0 : 1, isPowered),
  advanceTime: sleep,
  dispose: () => undefined,
}));

describe('the BlueZ radio', () => {
  it("transmits exactly the specification's layout, as a non-connectable advertisement", async () => {
    await sender.advertise({ ...DOOR, major: 0x1234, minor: 0xabcd });
    await expect.poll(() => guest.transmissions, POLL_OPTIONS).not.toEqual([]);
    const [{ data, advertisingType }] = guest.transmissions;
    expect(data.toString('hex')).toBe(`020104${LOBBY_ELEMENT_PREFIX}1234abcdc5`);
    expect(advertisingType).toBe(NON_CONNECTABLE_ADVERTISEMENT);
  });

  it('passes on service data with its RSSI and address', async () => {
    const { packets } = await collectPackets(receiver);
    const transmission = {
      advertisingType: NON_CONNECTABLE_ADVERTISEMENT,
      isRandomAddress: false,
      address: Buffer.from('0953005e0000', 'hex'),
      data: Buffer.from(`0303aafe${EDDYSTONE_ELEMENT}`, 'hex'),
    };
    const timer = setInterval(() => guest.controllers[1].receive(transmission, -71), 100);
    onTestFinished(() => clearInterval(timer));

    await expect
      .poll(() => packets[0], POLL_OPTIONS)
      .toEqual({ hex: EDDYSTONE_ELEMENT, rssi: -71, address: '00:00:5E:00:53:09' });
  });

  it('broadcasts and scans on one adapter at the same time', async () => {
    const scans = await Promise.all([collectPackets(sender), collectPackets(receiver)]);
    await Promise.all([sender.advertise(DOOR), receiver.advertise(DOOR)]);
    for (const { packets } of scans) {
      await expect.poll(() => packets.length, POLL_OPTIONS).toBeGreaterThan(4);
    }
  });

  it('keeps reporting while a second program scans on the same adapter', async () => {
    const secondReceiver = await openSystemRadio({ adapter: 'hci1' });
    onTestFinished(() => secondReceiver.close());
    await sender.advertise(DOOR);
    await collectPackets(receiver);
    const { packets } = await collectPackets(secondReceiver);
    await expect
      .poll(() => packets[4], POLL_OPTIONS)
      .toMatchObject({ hex: DOOR_ELEMENT, rssi: RECEIVED_RSSI });
  });

  it('keeps reporting while another program scans without a filter', async () => {
    const otherProgram = new SystemBus();
    onTestFinished(() => otherProgram.disconnect());
    await otherProgram.callMethod({
      destination: 'org.bluez',
      path: '/org/bluez/hci1',
      interface: 'org.bluez.Adapter1',
      member: 'StartDiscovery',
    });
    await sender.advertise(DOOR);
    const { packets } = await collectPackets(receiver);
    // Without restarts, five reports take more than 40 s.
    await expect.poll(() => packets[4]?.hex, POLL_OPTIONS).toBe(DOOR_ELEMENT);
  });

  it('selects a powered adapter when none is named', async () => {
    await guest.setPowered(0, false);
    const radio = await openSystemRadio({});
    onTestFinished(() => radio.close());
    await radio.advertise(DOOR);
    expect(guest.controllers.map(({ isAdvertising }) => isAdvertising)).toEqual([false, true]);
  });

  it.each([
    [
      'a power-off',
      'off',
      () => Promise.all([0, 1].map((index) => guest.setPowered(index, false))),
    ],
    [
      'adapter removal',
      'unavailable',
      () => Promise.all([0, 1].map((index) => guest.unplugAdapter(index))),
    ],
    ['a restart of bluetoothd', 'unavailable', () => guest.stopDaemon('TERM')],
    ['a crash of bluetoothd', 'unavailable', () => guest.stopDaemon('KILL')],
  ])('leaves nothing on the air after %s, and works again', async (_name, bluetooth, interrupt) => {
    await collectPackets(receiver);
    await sender.advertise(DOOR);

    await interrupt();
    await expectStatus(sender, { bluetooth });
    await guest.restoreDefaults();
    await expectStatus(sender, { bluetooth: 'on', canAdvertise: true });
    await expectStatus(receiver, { bluetooth: 'on' });
    await expectNothingOnAir(guest);

    const { packets } = await collectPackets(receiver);
    await sender.advertise(DOOR);
    await expect.poll(() => packets[3]?.hex, POLL_OPTIONS).toBe(DOOR_ELEMENT);
  });
});
