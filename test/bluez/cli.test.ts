import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { DesktopInstallation } from '../desktop/support/DesktopInstallation';
import { DOOR_ARGUMENTS, LOBBY_ELEMENT_PREFIX } from '../desktop/support/doorBeacon';
import { prepareDesktopBuild } from '../e2e/desktopSupport/openDesktopApp';
import { DOOR_IBEACON } from '../support/testPlatform';
import { RECEIVED_RSSI } from './guest/Guest';
import { bootSharedGuest, expectNothingOnAir, POLL_OPTIONS } from './support/sharedGuest';
import { createBeaconStep, listPayloadChanges, playScenario } from './support/playScenario';

const installation = await DesktopInstallation.create(await prepareDesktopBuild());
const guest = await bootSharedGuest();

afterEach(() => installation.stopProcesses());
afterAll(() => installation.remove());

async function startBroadcast() {
  const broadcast = installation.startBeacon(['broadcast', ...DOOR_ARGUMENTS, '--adapter', 'hci0']);
  await broadcast.waitForOutput('Broadcasting');
  await expect.poll(() => guest.controllers[0].isAdvertising, POLL_OPTIONS).toBe(true);
  return broadcast;
}

function startScan(...args: string[]) {
  return installation.startBeacon(['scan', '--adapter', 'hci1', ...args]);
}

describe('the built CLI on BlueZ', () => {
  it('hears its own broadcast on the other adapter', async () => {
    await startBroadcast();
    const { exitCode, stdout } = await startScan('--json', '--expect', '1/7').result;
    expect(exitCode).toBe(0);
    expect(JSON.parse(stdout.split('\n')[0])).toMatchObject({
      ...DOOR_IBEACON,
      rssi: RECEIVED_RSSI,
      distanceM: 2,
    });
  });

  it('fails when the expected beacon is absent', async () => {
    await startBroadcast();
    expect(await startScan('--expect', '1/8', '--seconds', '1').result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('1/8 was not heard'),
    });
  });

  it.each(['SIGINT', 'SIGTERM'] as const)('stops a broadcast cleanly on %s', async (signal) => {
    const broadcast = await startBroadcast();
    expect((await broadcast.stop(signal)).exitCode).toBe(0);
    await expectNothingOnAir(guest);
  });

  it('leaves nothing on the air when it is killed', async () => {
    const broadcast = await startBroadcast();
    await broadcast.stop('SIGKILL');
    await expectNothingOnAir(guest);
  });

  it('leaves nothing on the air when Bluetooth returns after it has exited', async () => {
    const broadcast = await startBroadcast();
    await guest.setPowered(0, false);
    expect((await broadcast.result).exitCode).toBe(1);
    await guest.setPowered(0, true);
    await expectNothingOnAir(guest);
  });

  it('stops a scan cleanly when its reader closes the pipe', async () => {
    await startBroadcast();
    const scan = startScan('--json');
    scan.child.stdout.destroy();
    expect(await scan.result).toMatchObject({
      exitCode: 0,
      stderr: 'Scanning. Press Ctrl-C to stop.\n',
    });
  });

  it("puts a scenario's payloads on the air in order", async () => {
    // The player skips a step that a delay overruns, which cannot happen to these two.
    await playScenario(installation, [createBeaconStep(7, 2), createBeaconStep(8, 3_600)]);
    await expect
      .poll(() => listPayloadChanges(guest).map(({ hex }) => hex), POLL_OPTIONS)
      .toEqual(['0007', '0008'].map((minor) => `${LOBBY_ELEMENT_PREFIX}0001${minor}c5`));
  });
});

describe('the built CLI without working Bluetooth', () => {
  async function expectOneLineRemedy(expectedText: string, env = {}, extraArguments = []) {
    const commands = [['broadcast', ...DOOR_ARGUMENTS], ['scan']];
    const results = await Promise.all(
      commands.map((args) => installation.startBeacon([...args, ...extraArguments], env).result),
    );
    for (const result of results) {
      expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/^.+\n$/) });
      expect(result.stderr).toContain(expectedText);
    }
  }

  it('explains a missing system bus', async () => {
    const env = { DBUS_SYSTEM_BUS_ADDRESS: `${guest.bus.address}-missing` };
    await expectOneLineRemedy('There is no D-Bus system bus', env);
  });

  it('explains a stopped daemon', async () => {
    await guest.stopDaemon();
    await expectOneLineRemedy('sudo systemctl start bluetooth');
  });

  it('explains a computer without an adapter', async () => {
    await Promise.all([guest.unplugAdapter(0), guest.unplugAdapter(1)]);
    await expectOneLineRemedy('This computer has no Bluetooth adapter');
  });

  it('explains an unknown --adapter', async () => {
    await expectOneLineRemedy('There is no adapter hci7', {}, ['--adapter', 'hci7']);
  });

  it('explains an adapter that is off', async () => {
    await Promise.all([guest.setPowered(0, false), guest.setPowered(1, false)]);
    await expectOneLineRemedy('Bluetooth is off: Turn it on');
  });

  it('explains a block by rfkill', async () => {
    await guest.startDaemon('--experimental');
    await guest.setPowered(0, true);
    await guest.setRfkillBlocked(0, true);
    try {
      await expectOneLineRemedy('blocked by airplane mode', {}, ['--adapter', 'hci0']);
    } finally {
      await guest.setRfkillBlocked(0, false);
    }
  });

  it('explains a bus policy that denies access', async () => {
    const env = { DBUS_SYSTEM_BUS_ADDRESS: guest.deniedBus.address };
    await expectOneLineRemedy('Bluetooth access is not allowed: Join the bluetooth group', env);
  });
});
