import type { CancelTimer, Clock } from '../../src/core/common/Clock';
import { UserError } from '../../src/core/common/errors';
import type { Host } from '../host/startHost';
import type { Browser } from './launchBrowser';

const POLL_INTERVAL_MS = 250;
const FIRST_CONNECTION_TIMEOUT_MS = 120_000;
const RELOAD_TIMEOUT_MS = 15_000;

interface Dependencies {
  readonly host: Pick<Host, 'getClientCount'>;
  readonly browser: Pick<Browser, 'exited'>;
  readonly clock: Clock;
  readonly stopRequested: Promise<void>;
}

/**
 * Resolves when the window has closed or a stop is requested. The browser process is no reliable
 * sign: on macOS it outlives its last window, and it exits at once if its profile is already open.
 */
export function waitForWindowClose(dependencies: Dependencies): Promise<void> {
  const { host, browser, clock, stopRequested } = dependencies;
  let cancelPolling: CancelTimer | undefined;

  return new Promise<void>((resolve, reject) => {
    let hasConnected = false;
    let hasExitedAfterConnecting = false;
    // Counted in polls, so that the time for which the computer sleeps is excluded.
    let disconnectedMs = 0;

    void stopRequested.then(resolve);
    void browser.exited.then((failure) => {
      // The remedy in `failure` applies only to a browser that could not start.
      if (failure)
        reject(hasConnected ? new UserError('The window closed unexpectedly.') : failure);
      hasExitedAfterConnecting = hasConnected;
    });
    cancelPolling = clock.setInterval(() => {
      if (host.getClientCount() > 0) {
        hasConnected = true;
        disconnectedMs = 0;
        return;
      }
      disconnectedMs += POLL_INTERVAL_MS;
      if (hasExitedAfterConnecting || (hasConnected && disconnectedMs >= RELOAD_TIMEOUT_MS)) {
        resolve();
      } else if (disconnectedMs >= FIRST_CONNECTION_TIMEOUT_MS) {
        const detail = 'Set CHROMIUM_PATH to another Chromium-based browser.';
        reject(new UserError('The window did not open', { detail }));
      }
    }, POLL_INTERVAL_MS);
  }).finally(cancelPolling);
}
