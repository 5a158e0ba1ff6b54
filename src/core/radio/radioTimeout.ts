import { withTimeout, type Clock } from '../common/Clock';
import { UserError } from '../common/errors';

export const RADIO_TIMEOUT_MS = 30_000;

export function withRadioTimeout(clock: Clock, radioCall: Promise<void>): Promise<void> {
  return withTimeout(clock, radioCall, RADIO_TIMEOUT_MS, () => {
    return new UserError('Bluetooth did not respond', { detail: 'Turn it off and on again.' });
  });
}
