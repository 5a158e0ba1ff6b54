import { UserError } from '../common/errors';
import type { AppLifecycle } from '../system/AppLifecycle';
import type { Radio } from './Radio';

export const BACKGROUND_REASON = 'The app went to the background';

/** A broadcast, scan or scenario was requested while the radio is suspended. */
export class BackgroundError extends UserError {}

export function isRadioSuspended(radio: Radio, lifecycle: AppLifecycle): boolean {
  return !radio.capabilities.runsInBackground && !lifecycle.isForeground();
}
