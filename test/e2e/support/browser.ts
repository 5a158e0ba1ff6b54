import { findChromium } from '../../../desktop/window/findChromium';

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // Chromium's sandbox does not start as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: ['--disable-background-networking', '--disable-component-update'],
  };
}
