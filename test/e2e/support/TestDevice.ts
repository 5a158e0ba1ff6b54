import type { Page } from '@playwright/test';

import type { DeviceSettings } from '../../../dev/system/deviceSettings';
import type { TestLab } from './TestLab';

/** A device in a browser context of its own, with the controls that lie outside its app. */
export class TestDevice {
  readonly name: string;
  readonly page: Page;
  private readonly lab: TestLab;

  constructor(lab: TestLab, name: string, page: Page) {
    this.lab = lab;
    this.name = name;
    this.page = page;
  }

  /** What the air and the operating system know: `advertisedBeacon`, `isScanning`, `settings`. */
  getState() {
    return this.lab.model.getDevice(this.name).getState();
  }

  /** Oldest first. */
  getNotificationTexts() {
    return this.getState()
      .notifications.map(({ message }) => message)
      .reverse();
  }

  /** The tappable notification on the home screen, or the banner over the app. */
  getNotification(text: string | RegExp) {
    return this.page
      .getByRole('region', { name: 'Notifications' })
      .getByRole('button', { name: text });
  }

  updateSettings(change: Partial<DeviceSettings>) {
    this.lab.model.getDevice(this.name).updateSettings(change);
  }

  setBluetooth(isBluetoothOn: boolean) {
    this.updateSettings({ isBluetoothOn });
  }

  setOffline(isOffline: boolean) {
    this.updateSettings({ isOnline: !isOffline });
  }

  async setBackground(isBackground: boolean) {
    this.updateSettings({ screen: isBackground ? 'home' : 'app' });
    await this.page
      .getByRole('heading', { name: 'In the background', exact: true })
      .waitFor({ state: isBackground ? 'visible' : 'hidden' });
  }

  openLink(url: string) {
    this.lab.model.openLink(this.name, url);
  }

  /** Opens the watch of an iPhone in a page of its own. */
  openWatch() {
    const path = `/?${new URLSearchParams({ watch: this.name })}`;
    return this.lab.openPage(path, { viewport: { width: 320, height: 600 } });
  }

  /** Restarts the app at `path`, or else at its current route. */
  async relaunch(path?: string) {
    await (path ? this.page.goto(path) : this.page.reload());
    await this.waitForApp();
  }

  async waitForApp() {
    await this.page.getByRole('heading', { level: 1 }).first().waitFor({ timeout: 60_000 });
  }
}
