import { READY_STATUS, type RadioStatus } from '../../../src/core/radio/Radio';
import { createBlockedStatus } from '../RadioDriver';
import type { BluezAdapter } from './BluezAdapter';
import { BusError, isBusError } from './SystemBus';

export const NO_DAEMON_STATUS = createBlockedStatus(
  'unavailable',
  'The Bluetooth service is not running. Install BlueZ and run "sudo systemctl start bluetooth".',
);

/** Returns the status after `error` ended, or prevented, the connection to BlueZ. */
export function getFailureStatus(error: NodeJS.ErrnoException): RadioStatus {
  if (isBusError(error, 'AccessDenied') || error.code === 'EACCES') {
    return createBlockedStatus(
      'denied',
      'Join the bluetooth group with "sudo usermod -aG bluetooth $USER", then log in again.',
    );
  }
  return createBlockedStatus(
    'unavailable',
    error instanceof BusError
      ? 'The Bluetooth service does not answer. Run "sudo systemctl restart bluetooth".'
      : 'There is no D-Bus system bus. Run "sudo systemctl start dbus", or mount /run/dbus into the container.',
  );
}

export function getMissingAdapterStatus(requestedName: string | undefined): RadioStatus {
  return createBlockedStatus(
    'unavailable',
    requestedName
      ? `There is no adapter ${requestedName}. Plug it in, or choose one from "ls /sys/class/bluetooth".`
      : 'This computer has no Bluetooth adapter. Plug in one that supports Bluetooth 4.0 or later.',
  );
}

export function getAdapterStatus(adapter: BluezAdapter): RadioStatus {
  if (!adapter.isPowered) {
    return createBlockedStatus(
      'off',
      // Older BlueZ versions do not report a block, so the general remedy covers it too.
      adapter.isBlockedByRfkill
        ? 'It is blocked by airplane mode or a switch. Run "rfkill unblock bluetooth".'
        : 'Turn it on in the system settings, or run "bluetoothctl power on" (if that fails, "rfkill unblock bluetooth").',
    );
  }
  if (adapter.canAdvertise) return READY_STATUS;
  const detail = 'Use an adapter that supports Bluetooth Low Energy advertising.';
  return { ...READY_STATUS, canAdvertise: false, detail };
}
