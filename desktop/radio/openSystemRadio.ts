// The drivers are imported on demand, so that commands without a radio start quickly.
import { describeError, UserError } from '../../src/core/common/errors';
import type { DesktopRadio, RadioOptions } from './DesktopRadio';
import { createBlockedStatus, type RadioDriver } from './RadioDriver';

function createUnavailableDriver(detail: string): RadioDriver {
  const activity = {
    start: () => Promise.reject(new Error(detail)),
    stop: () => Promise.resolve(),
  };
  const status = createBlockedStatus('unavailable', detail);
  return {
    statusSource: { status, onStatusChange: () => () => undefined },
    advertiser: activity,
    scanner: activity,
    close: () => undefined,
  };
}

async function openDriver({ adapter }: RadioOptions): Promise<RadioDriver> {
  const { platform } = process;
  if (platform !== 'darwin' && platform !== 'win32') {
    const { openBluezDriver } = await import('./bluez/openBluezDriver');
    return openBluezDriver(adapter);
  }

  if (adapter) throw new UserError('--adapter works on Linux only');
  const { HELPER_COMMANDS } = await import('./noble/helperCommands');
  const { openNobleDriver } = await import('./noble/openNobleDriver');
  try {
    // An optional dependency with a native binary, so it can be absent or fail to load.
    const { default: noble } = await import('@stoprocent/noble');
    return await openNobleDriver(noble, HELPER_COMMANDS[platform]);
  } catch (error) {
    return createUnavailableDriver(
      `The Bluetooth library did not load. Install it with "npm ci". (${describeError(error)})`,
    );
  }
}

export async function openSystemRadio(options: RadioOptions): Promise<DesktopRadio> {
  const { SystemRadio } = await import('./SystemRadio');
  return new SystemRadio(await openDriver(options));
}
