import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { DesktopInstallation } from '../desktop/support/DesktopInstallation';
import {
  getBroadcastSwitch,
  getButton,
  getMessages,
  getOnAirBar,
  openLobbyGroup,
  openTab,
  startBroadcast,
} from '../e2e/beaconFlows';
import { launchWindow } from '../e2e/desktopSupport/launchWindow';
import { prepareDesktopBuild } from '../e2e/desktopSupport/openDesktopApp';
import { pointerUser as user } from '../e2e/support/user';
import { bootSharedGuest, expectNothingOnAir } from './support/sharedGuest';
import { DesktopPair, expectPage } from './support/DesktopPair';
import { listPayloadChanges } from './support/playScenario';

const STEADY_SCAN_MS = 60_000;

const installation = await DesktopInstallation.create(await prepareDesktopBuild());
const guest = await bootSharedGuest();

afterAll(() => installation.remove());

describe('two desktop apps on BlueZ', () => {
  let pair: DesktopPair;

  beforeAll(async () => {
    pair = await DesktopPair.launch(installation, guest);
  });
  beforeEach(async () => {
    await pair.startSession();
    await pair.toggleBroadcast('Door');
    await pair.expectReading('1/7', 'Near');
  });
  afterAll(() => installation.stopProcesses());

  async function openLogEntries(eventType: string) {
    const { receiver } = pair;
    await openTab(user, receiver, 'Log');
    await expectPage(receiver.page.getByText('beacon_found', { exact: true })).toBeVisible();
    return receiver.page.getByText(eventType, { exact: true });
  }

  it('Check 4: the receiver shows the broadcast with its RSSI and distance', async () => {
    await pair.expectReading('1/7', '−65 dBm');
    await pair.expectReading('1/7', '2.00 m');
  });

  it('Check 5: lowering the power of the live beacon shortens the distance', async () => {
    await user.setSlider(await pair.openPowerSlider(), -70);
    await pair.expectReading('1/7', '0.56 m');
  });

  it('Check 6: a stopped beacon is marked stale on the dashboard and in the log', async () => {
    await pair.stopBroadcast();
    await pair.expectReading('1/7', 'Stale');
    await expectPage(await openLogEntries('beacon_stale')).toBeVisible();
  });

  it('Check 7: turning on a second beacon turns off the first, with a notice', async () => {
    await pair.toggleBroadcast('Till');
    await expectPage(getMessages(pair.sender)).toContainText('Door 1/7 was turned off');
    await expectPage(getBroadcastSwitch(pair.sender, 'Door')).not.toBeChecked();
    await pair.expectReading('1/8', 'Near');

    // The kernel would alternate two advertisements every 2 s.
    guest.transmissions.length = 0;
    await sleep(2_500);
    expect(listPayloadChanges(guest)).toMatchObject([
      { hex: expect.stringMatching(/00010008c5$/) },
    ]);
  });

  it('logs no beacon_stale in a 60 s scan of a steady beacon', async () => {
    await sleep(STEADY_SCAN_MS);
    await pair.expectReading('1/7', 'Near');
    await expectPage(await openLogEntries('beacon_stale')).toHaveCount(0);
  });

  it.each([
    ['a power cycle', () => Promise.all([guest.setPowered(0, false), guest.setPowered(1, false)])],
    ['a restart of bluetoothd', () => guest.stopDaemon()],
  ])('stops both sides at %s, and resumes on request', async (_name, interrupt) => {
    const resumeScanButton = getButton(pair.receiver, 'Resume scan');
    await interrupt();
    await expectPage(getOnAirBar(pair.sender)).toBeHidden();
    await guest.restoreDefaults();
    await expectNothingOnAir(guest);

    await user.activate(resumeScanButton);
    await expectPage(pair.receiver.page.getByText('No beacons heard yet')).toBeVisible();
    await user.activate(getButton(pair.sender, 'Resume broadcast'));

    await pair.expectReading('1/7', 'Near');
  });
});

describe('a broadcasting desktop app on BlueZ', () => {
  async function launchBroadcastingWindow() {
    const app = await launchWindow(installation, {
      adapter: 'hci0',
      busAddress: guest.bus.address,
    });
    await openLobbyGroup(user, app);
    await startBroadcast(user, app);
    expect(guest.controllers[0].isAdvertising).toBe(true);
    return app;
  }

  it('ends the broadcast when its window closes, and the host says so', async () => {
    const app = await launchBroadcastingWindow();
    await app.closeWindow();
    await expectNothingOnAir(guest);
    expect((await app.beacon.result).stderr).toContain('The window closed.');
  });

  it('ends the broadcast when its host is killed, and the window says so', async () => {
    const app = await launchBroadcastingWindow();
    onTestFinished(app.closeWindow);
    await app.beacon.stop('SIGKILL');
    await expectNothingOnAir(guest);
    await expectPage(getOnAirBar(app)).toBeHidden();
    await expectPage(
      app.page.getByText('The program that runs the radio has stopped'),
    ).toBeVisible();
  });
});
