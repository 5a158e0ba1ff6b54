import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { ADAPTER_INTERFACE } from '../../desktop/radio/bluez/BluezAdapter';
import { SystemBus } from '../../desktop/radio/bluez/SystemBus';
import type { DesktopRadio } from '../../desktop/radio/DesktopRadio';
import { openSystemRadio } from '../../desktop/radio/openSystemRadio';
import { describeRadioContract } from '../contracts/radioContract';
import { collectPackets } from '../desktop/support/collectPackets';
import { EDDYSTONE_ELEMENT, LOBBY_ELEMENT_PREFIX } from '../desktop/support/doorBeacon';
import { DOOR_IBEACON } from '../support/testPlatform';
import { RECEIVED_RSSI } from './guest/Guest';
import { NON_CONNECTABLE_ADVERTISEMENT } from './guest/VirtualController';
import { bootSharedGuest, expectNothingOnAir, POLL_OPTIONS } from './support/sharedGuest';

const DOOR_ELEMENT = `${LOBBY_ELEMENT_PREFIX}00010007c5`;
const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';

// The radio starts its cleanup process from the TypeScript source, as under `npm run beacon`.
process.execArgv = ['--import', 'tsx'];

const guest = await bootSharedGuest();
let sender: DesktopRadio;
let receiver: DesktopRadio;
// QEMU is already running, so every later child is a cleanup process.
const cleanupProcesses: ChildProcess[] = [];
subscribe('child_process', (message) => cleanupProcesses.push(message.process));

beforeEach(async () => {
  sender = await openSystemRadio({ adapter: 'hci0' });
  receiver = await openSystemRadio({ adapter: 'hci1' });
});
afterEach(() => Promise.all([sender.close(), receiver.close()]));

function expectStatus(radio: DesktopRadio, expectedFields: object) {
  return expect.poll(() => radio.getStatus(), POLL_OPTIONS).toMatchObject(expectedFields);
}

async function waitForCleanupProcesses() {
  // The sender's scan is idle. The call waits for the queued stop that starts the process.
  await sender.stopScan();
  const countRunning = () => cleanupProcesses.filter(({ exitCode }) => exitCode === null).length;
  await expect.poll(countRunning, POLL_OPTIONS).toBe(0);
}

/** Sends `hex` to the receiver's controller ten times a second, until the test ends. */
function startTransmitting(hex: string, getAddress: () => Buffer) {
  const fields = {
    advertisingType: NON_CONNECTABLE_ADVERTISEMENT,
    isRandomAddress: false,
    data: Buffer.from(hex, 'hex'),
  };
  const transmit = () => guest.controllers[1].receive({ ...fields, address: getAddress() }, -71);
  const timer = setInterval(transmit, 100);
  onTestFinished(() => clearInterval(timer));
}

/** Scans on the receiver's adapter as another program, until the test ends. */
async function startOtherScan(filter: unknown[]) {
  const bus = new SystemBus();
  onTestFinished(() => bus.disconnect());
  const adapter = {
    destination: 'org.bluez',
    path: '/org/bluez/hci1',
    interface: ADAPTER_INTERFACE,
  };
  await bus.callMethod({
    ...adapter,
    member: 'SetDiscoveryFilter',
    signature: 'a{sv}',
    body: [filter],
  });
  await bus.callMethod({ ...adapter, member: 'StartDiscovery' });
}

describeRadioContract('BlueZ, as an unprivileged user', async () => ({
  sender,
  receiver,
  async setPowered(radio, isPowered) {
    await guest.setPowered(radio === sender ? 0 : 1, isPowered);
    if (isPowered) await waitForCleanupProcesses();
  },
  advanceTime: sleep,
  dispose: () => undefined,
}));

describe('the BlueZ radio', () => {
  it("transmits exactly the specification's layout, as a non-connectable advertisement", async () => {
    await sender.advertise({ ...DOOR_IBEACON, major: 0x1234, minor: 0xabcd });
    await expect.poll(() => guest.transmissions, POLL_OPTIONS).not.toEqual([]);
    const [{ data, advertisingType }] = guest.transmissions;
    expect(data.toString('hex')).toBe(`${LOBBY_ELEMENT_PREFIX}1234abcdc5`);
    expect(advertisingType).toBe(NON_CONNECTABLE_ADVERTISEMENT);
  });

  it('passes on service data with its RSSI and address', async () => {
    const { packets } = await collectPackets(receiver);
    startTransmitting(`0303aafe${EDDYSTONE_ELEMENT}`, () => Buffer.from('0953005e0000', 'hex'));

    await expect
      .poll(() => packets[0], POLL_OPTIONS)
      .toEqual({ hex: EDDYSTONE_ELEMENT, rssi: -71, address: '00:00:5E:00:53:09' });
  });

  it('broadcasts and scans on one adapter at the same time', async () => {
    const scans = await Promise.all([collectPackets(sender), collectPackets(receiver)]);
    await Promise.all([sender.advertise(DOOR_IBEACON), receiver.advertise(DOOR_IBEACON)]);
    for (const { packets } of scans) {
      await expect.poll(() => packets.length, POLL_OPTIONS).toBeGreaterThan(4);
    }
  });

  it('reports to two instances that start scanning on one adapter simultaneously', async () => {
    const secondReceiver = await openSystemRadio({ adapter: 'hci1' });
    onTestFinished(() => secondReceiver.close());
    await sender.advertise(DOOR_IBEACON);
    const scans = await Promise.all([collectPackets(receiver), collectPackets(secondReceiver)]);
    for (const { packets } of scans) {
      await expect
        .poll(() => packets[4], POLL_OPTIONS)
        .toMatchObject({ hex: DOOR_ELEMENT, rssi: RECEIVED_RSSI });
    }
  });

  it.each([
    ['no filter', []],
    ['a transport filter', [['Transport', ['s', 'le']]]],
    ['a service filter', [['UUIDs', ['as', [HEART_RATE_SERVICE_UUID]]]]],
  ])(
    'keeps reporting among new devices while another program scans with %s',
    async (_name, filter) => {
      await startOtherScan(filter);
      startTransmitting(EDDYSTONE_ELEMENT, () => randomBytes(6));
      startTransmitting(DOOR_ELEMENT, () => Buffer.alloc(6, 1));

      const { packets } = await collectPackets(receiver);

      // Without restarts, a report comes every 10 s, so the timeout precedes the eighth.
      const countReports = () => packets.filter(({ hex }) => hex === DOOR_ELEMENT).length;
      await expect.poll(countReports, POLL_OPTIONS).toBeGreaterThanOrEqual(8);
    },
  );

  it('selects a powered adapter when none is named', async () => {
    await guest.setPowered(0, false);
    const radio = await openSystemRadio({});
    onTestFinished(() => radio.close());
    await radio.advertise(DOOR_IBEACON);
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
    await sender.advertise(DOOR_IBEACON);

    await interrupt();
    await expectStatus(sender, { bluetooth });
    await guest.restoreDefaults();
    await expectStatus(sender, { bluetooth: 'on', canAdvertise: true });
    await expectStatus(receiver, { bluetooth: 'on' });
    await waitForCleanupProcesses();
    await expectNothingOnAir(guest);

    const { packets } = await collectPackets(receiver);
    await sender.advertise(DOOR_IBEACON);
    await expect.poll(() => packets[3]?.hex, POLL_OPTIONS).toBe(DOOR_ELEMENT);
  });
});
