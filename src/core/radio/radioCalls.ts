import { withTimeout, type Clock } from '../common/Clock';
import { UserError } from '../common/errors';
import type { AppLifecycle } from '../system/AppLifecycle';
import type { Radio } from './Radio';

export const RADIO_TIMEOUT_MS = 30_000;

export function limitRadioCall(clock: Clock, radioCall: Promise<void>): Promise<void> {
  return withTimeout(clock, radioCall, RADIO_TIMEOUT_MS, () => {
    return new UserError('Bluetooth did not respond', { detail: 'Turn it off and on again.' });
  });
}

export function isRadioSuspended(radio: Radio, lifecycle: AppLifecycle): boolean {
  return !radio.capabilities.runsInBackground && !lifecycle.isForeground();
}
