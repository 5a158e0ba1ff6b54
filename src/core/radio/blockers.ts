import { UserError } from '../common/errors';
import type { Activity, RadioStatus } from './Radio';

export const BLOCKER_TITLES = {
  'bluetooth-unavailable': 'Bluetooth is not available',
  'bluetooth-denied': 'Bluetooth access is not allowed',
  'bluetooth-off': 'Bluetooth is off',
  'advertising-unsupported': 'This device cannot broadcast',
  'location-service-off': 'Location is switched off',
  'location-denied': 'Location access is not allowed',
  'precise-location-off': 'Precise location is off',
  'always-location-denied': 'Location access is not set to always',
  'notifications-denied': 'Notifications are not allowed',
} as const;

/** A condition that prevents an activity, in most cases without any error from the system. */
export type Blocker = keyof typeof BLOCKER_TITLES;

export class BlockedError extends UserError {
  readonly blocker: Blocker;
  readonly activity: Activity;

  constructor(blocker: Blocker, activity: Activity, detail: string | null) {
    super(BLOCKER_TITLES[blocker], { detail: detail ?? undefined });
    this.blocker = blocker;
    this.activity = activity;
  }
}

export function findBluetoothBlocker({ bluetooth }: RadioStatus): Blocker | null {
  if (bluetooth === 'on') return null;
  if (bluetooth === 'off') return 'bluetooth-off';
  return bluetooth === 'unavailable' ? 'bluetooth-unavailable' : 'bluetooth-denied';
}

/** Returns the first condition to resolve. A permission not yet requested counts as missing. */
export function findBlocker(status: RadioStatus, activity: Activity): Blocker | null {
  const bluetoothBlocker = findBluetoothBlocker(status);
  if (bluetoothBlocker) return bluetoothBlocker;
  if (activity === 'broadcast') return status.canAdvertise ? null : 'advertising-unsupported';

  // iOS reports the permission as denied while the system switch is off, so the switch comes first.
  if (!status.isLocationServiceOn) return 'location-service-off';
  if (status.location === 'denied' || status.location === 'undetermined') return 'location-denied';
  if (!status.isLocationPrecise) return 'precise-location-off';
  if (activity === 'scan') return null;

  if (status.location !== 'always') return 'always-location-denied';
  return status.notifications === 'granted' ? null : 'notifications-denied';
}

/** Throws a `BlockedError` if `status` has a blocker for `activity`. */
export function assertUnblocked(status: RadioStatus, activity: Activity): void {
  const blocker = findBlocker(status, activity);
  if (blocker) throw new BlockedError(blocker, activity, status.detail);
}
