import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { describeRadioContract } from '../contracts/radioContract';
import { DOOR_IBEACON } from '../support/testPlatform';
import { collectPackets } from './support/collectPackets';
import { EDDYSTONE_ELEMENT } from './support/doorBeacon';
import { SCRIPTED_HELPER_PATH, ScriptedComputer } from './support/ScriptedComputer';
import { spawnNode } from './support/spawnNode';

describeRadioContract('noble and a helper, on a scripted system', async () => {
  const [senderComputer, receiverComputer] = [new ScriptedComputer(), new ScriptedComputer()];
  const sender = await senderComputer.openRadio();
  return {
    sender,
    receiver: await receiverComputer.openRadio(),
    setPowered(radio, isPowered) {
      const { bindings } = radio === sender ? senderComputer : receiverComputer;
      bindings.setState(isPowered ? 'poweredOn' : 'poweredOff');
    },
    async advanceTime() {
      // Waits for the sender's queued calls: its scan is idle, and calls run in order.
      await sender.stopScan();
      senderComputer.transmitTo(receiverComputer);
    },
    async dispose() {
      await Promise.all([senderComputer.close(), receiverComputer.close()]);
    },
  };
});

function createComputer() {
  const computer = new ScriptedComputer();
  onTestFinished(() => computer.close());
  return computer;
}

describe('the noble driver', () => {
  it.each([
    ['poweredOff', 'off'],
    ['unauthorized', 'denied'],
    ['unsupported', 'unavailable'],
  ])('reports the state %s as %s, with a remedy', async (state, bluetooth) => {
    const computer = createComputer();
    computer.bindings.state = state;
    const radio = await computer.openRadio();
    expect(await radio.getStatus()).toMatchObject({ bluetooth, detail: expect.any(String) });
  });

  it('passes service data on, with the device identifier where macOS hides the address', async () => {
    const computer = createComputer();
    const { packets } = await collectPackets(await computer.openRadio());
    const data = Buffer.from(EDDYSTONE_ELEMENT, 'hex').subarray(4);
    computer.bindings.receive({ serviceData: [{ uuid: 'feaa', data }] }, '');
    expect(packets).toEqual([{ hex: EDDYSTONE_ELEMENT, rssi: -65, address: 'C0FFEE' }]);
  });

  it('reports a scan that the system ended', async () => {
    const computer = createComputer();
    const { errors } = await collectPackets(await computer.openRadio());
    computer.bindings.emit('scanStop');
    expect(errors).toMatchObject([{ message: 'The system ended the scan' }]);
  });

  it("does not attribute a replaced scan's end to the new scan", async () => {
    const radio = await createComputer().openRadio();
    await collectPackets(radio);
    const { errors } = await collectPackets(radio);
    // Lets the bindings' pending timers fire.
    await sleep();
    expect(errors).toEqual([]);
  });
});

describe('the advertising helper', () => {
  it("rejects with the system's reason for a refusal", async () => {
    const radio = await createComputer().openRadio({ behavior: 'refuse' });
    await expect(radio.advertise(DOOR_IBEACON)).rejects.toMatchObject({
      message: 'Could not start the broadcast',
      detail: 'The adapter cannot advertise.',
    });
  });

  it('rejects with the install hint when its program is missing', async () => {
    const radio = await createComputer().openRadio({ program: 'missing-helper-program' });
    await expect(radio.advertise(DOOR_IBEACON)).rejects.toMatchObject({
      detail: 'Install the tools.',
    });
  });

  it('reports an advertisement that the system aborted', async () => {
    const radio = await createComputer().openRadio({ behavior: 'abort' });
    const loss = new Promise((resolve) => radio.onAdvertisingLost(resolve));
    await radio.advertise(DOOR_IBEACON);
    expect(await loss).toMatchObject({ detail: 'Another program took the adapter.' });
  });

  it('starts again after it has exited', async () => {
    const radio = await createComputer().openRadio({ behavior: 'abort' });
    const loss = new Promise((resolve) => radio.onAdvertisingLost(resolve));
    await radio.advertise(DOOR_IBEACON);
    await loss;
    await expect(radio.advertise(DOOR_IBEACON)).resolves.toBeUndefined();
  });

  it('ends when its parent is killed', async () => {
    const computer = createComputer();
    const command = { program: process.execPath, args: [SCRIPTED_HELPER_PATH, computer.statePath] };
    const parent = spawnNode([
      ...['--require', 'tsx/cjs', '--eval'],
      `const { HelperAdvertiser } = require('./desktop/radio/noble/HelperAdvertiser');
       const advertiser = new HelperAdvertiser(${JSON.stringify(command)});
       advertiser.start(${JSON.stringify(DOOR_IBEACON)}, console.error).then(() => console.log('started'));`,
    ]);
    await parent.waitForOutput('started');
    expect(computer.readAdvertisedData()).toHaveLength(23);

    await parent.stop('SIGKILL');

    await expect.poll(() => computer.readAdvertisedData(), { timeout: 20_000 }).toHaveLength(0);
  });
});
