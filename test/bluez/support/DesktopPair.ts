import { expect } from '@playwright/test';

import type { DesktopInstallation } from '../../desktop/support/DesktopInstallation';
import {
  getBroadcastSwitch,
  getButton,
  getRow,
  openLobbyGroup,
  openTab,
} from '../../e2e/beaconFlows';
import { launchWindow, type DesktopWindow } from '../../e2e/desktopSupport/launchWindow';
import { chooseUuid, getReadingRow, startScan } from '../../e2e/scanFlows';
import { pointerUser as user } from '../../e2e/support/user';
import { LOBBY_UUID } from '../../support/testPlatform';
import type { Guest } from '../guest/Guest';

export const expectPage = expect.configure({ timeout: 30_000 });

/** Two production desktop apps: the sender on hci0 has the lobby group, and the receiver is on hci1. */
export class DesktopPair {
  readonly sender: DesktopWindow;
  readonly receiver: DesktopWindow;
  private readonly groupUrl: string;

  static async launch(installation: DesktopInstallation, guest: Guest) {
    const [sender, receiver] = await Promise.all(
      ['hci0', 'hci1'].map((adapter) =>
        launchWindow(installation, { adapter, busAddress: guest.bus.address }),
      ),
    );
    await openLobbyGroup(user, sender);
    await getRow(sender, 'Door').waitFor();
    await openTab(user, receiver, 'Scan');
    await chooseUuid(user, receiver, LOBBY_UUID);
    return new DesktopPair(sender, receiver);
  }

  private constructor(sender: DesktopWindow, receiver: DesktopWindow) {
    this.sender = sender;
    this.receiver = receiver;
    this.groupUrl = sender.page.url();
  }

  /** Reloads both apps. The sender then shows its group with nothing live, and the receiver scans. */
  async startSession() {
    await Promise.all([
      this.sender.page.goto(this.groupUrl),
      this.receiver.page.goto(new URL('/', this.receiver.page.url()).href),
    ]);
    await getRow(this.sender, 'Door').waitFor();
    await startScan(user, this.receiver);
  }

  toggleBroadcast(label: string) {
    return user.activate(getBroadcastSwitch(this.sender, label));
  }

  stopBroadcast() {
    return user.activate(getButton(this.sender, 'Stop broadcast'));
  }

  async openPowerSlider() {
    await user.activate(getRow(this.sender, 'Door'));
    const slider = this.sender.page.getByRole('slider', { name: 'Measured power at 1 m' });
    await slider.waitFor();
    return slider;
  }

  expectReading(pair: string, text: string) {
    return expectPage(getReadingRow(this.receiver, pair)).toContainText(text);
  }
}
