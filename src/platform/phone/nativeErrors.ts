import type { ErrorCode } from '../../../modules/beacon/BeaconModule';
import { describeError, UserError } from '../../core/common/errors';
import { BackgroundError } from '../../core/radio/suspension';

export const RESTART_BLUETOOTH = 'Turn Bluetooth off and on again.';

/** Null means that the native message is the system's own explanation. */
const DETAIL_BY_CODE: Record<Exclude<ErrorCode, 'ERR_BACKGROUND'>, string | null> = {
  ERR_ADVERTISING_FAILED: null,
  ERR_ALREADY_STARTED: `An earlier broadcast has not ended. ${RESTART_BLUETOOTH}`,
  ERR_BLUETOOTH_OFF: 'Bluetooth is off.',
  ERR_CANCELLED: 'It was stopped before it started.',
  ERR_DATA_TOO_LARGE: 'The Bluetooth chip of this device refused the size of an iBeacon packet.',
  ERR_FEATURE_UNSUPPORTED: 'The Bluetooth chip of this device cannot broadcast.',
  ERR_INTERNAL_ERROR: `Bluetooth reported an internal error. ${RESTART_BLUETOOTH}`,
  ERR_RANGING_UNAVAILABLE: 'This device cannot detect beacons.',
  ERR_TOO_MANY_ADVERTISERS: `Other apps are using all broadcast slots. ${RESTART_BLUETOOTH}`,
};

/** Translates a rejection by native code. `title` says what failed, in the user's words. */
export function translateNativeError(title: string, error: unknown): UserError {
  if (error instanceof UserError) return error;
  const { code } = error as { code?: ErrorCode };
  if (code === 'ERR_BACKGROUND') return new BackgroundError('Open the app to broadcast');
  const detail = code && DETAIL_BY_CODE[code];
  return new UserError(title, { detail: detail ?? describeError(error), cause: error });
}
