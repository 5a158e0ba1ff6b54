import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { hex } from '@scure/base';

import { formatDeviceQuery } from '../../../dev/device/deviceIdentity';
import { startLabServer, type LabServer } from '../../../dev/server/startLabServer';
import type { DeviceKind } from '../../../dev/system/deviceKinds';
import type { DeviceSettings } from '../../../dev/system/deviceSettings';
import { encodeAdvertisement } from '../../../src/core/beacon/encode';
import type { IBeacon } from '../../../src/core/beacon/identity';
import { LAB_APP_DIRECTORY } from './labApp';
import { TestDevice } from './TestDevice';

const VIEWPORTS = {
  android: { width: 390, height: 844 },
  iphone: { width: 390, height: 844 },
  ipad: { width: 1024, height: 768 },
  desktop: { width: 1280, height: 800 },
  lab: { width: 1440, height: 900 },
};

interface DeviceOptions extends BrowserContextOptions {
  name: string;
  kind?: DeviceKind;
  /** The first route. */
  path?: string;
  /** Differences from a device with everything switched on and granted. */
  settings?: Partial<DeviceSettings>;
}

/** A lab of its own for one test: the air, a sync server and the browser contexts opened on them. */
export class TestLab {
  private readonly browser: Browser;
  private readonly server: LabServer;
  private readonly contexts: BrowserContext[] = [];
  private readonly pageErrors: string[] = [];
  private readonly allowedErrors: RegExp[] = [];

  static async start(browser: Browser) {
    const appSource = { exportDirectory: LAB_APP_DIRECTORY };
    return new TestLab(browser, await startLabServer({ port: 0, appSource, databaseUrl: null }));
  }

  private constructor(browser: Browser, server: LabServer) {
    this.browser = browser;
    this.server = server;
  }

  get url() {
    return this.server.url;
  }

  get model() {
    return this.server.lab;
  }

  async openDevice({ name, kind = 'android', path = '/', settings, ...options }: DeviceOptions) {
    if (settings) this.model.findOrAddDevice(name, kind).updateSettings(settings);
    const page = await this.openPage(`${path}${formatDeviceQuery({ name, kind })}`, {
      viewport: VIEWPORTS[kind],
      ...options,
    });
    const device = new TestDevice(this, name, page);
    await device.waitForApp();
    return device;
  }

  /** Opens the lab page with a fresh install of each of `kinds`: "Android A", "iPhone B" and so on. */
  openLabPage(kinds: DeviceKind[] = [], options: BrowserContextOptions = {}) {
    for (const kind of kinds) this.model.addDevice(kind, 'lab-page');
    return this.openPage('/', { viewport: VIEWPORTS.lab, ...options });
  }

  async openPage(path: string, options: BrowserContextOptions = {}) {
    // Reduced motion stops the live indicator's animation, which would occupy a core per page.
    const context = await this.browser.newContext({
      baseURL: this.url,
      reducedMotion: 'reduce',
      ...options,
    });
    this.contexts.push(context);
    context.on('weberror', (event) =>
      this.pageErrors.push(event.error().stack || event.error().message),
    );
    context.on('console', (message) => {
      if (message.type() === 'error') this.pageErrors.push(message.text());
    });
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  /** Takes iBeacons or hex payloads. They stand together, 2 m from the newest device. */
  addFixedBeacons(beacons: (IBeacon | string)[]) {
    const lines = beacons.map((beacon) =>
      typeof beacon === 'string' ? beacon : hex.encode(encodeAdvertisement(beacon)),
    );
    const name = this.model.addFixedBeacons(lines.join('\n'));
    return { name, remove: () => this.model.removeStation(name) };
  }

  /** Runs `requestCode`, and returns the code of the mail that it causes. */
  async receiveCode(requestCode: () => Promise<unknown>) {
    const previousMail = this.model.inbox[0];
    await requestCode();
    await expect.poll(() => this.model.inbox[0]).not.toBe(previousMail);
    return this.model.inbox[0].code;
  }

  /** Declares a console error that the test provokes, such as Chromium's line for an HTTP 401. */
  allowConsoleError(pattern: RegExp) {
    this.allowedErrors.push(pattern);
  }

  getUnexpectedErrors() {
    return this.pageErrors.filter(
      (text) => !this.allowedErrors.some((pattern) => pattern.test(text)),
    );
  }

  async close() {
    await Promise.all(this.contexts.map((context) => context.close()));
    await this.server.close();
  }
}
