import { once } from 'node:events';

import type { AdapterState, Noble } from '@stoprocent/noble';

import { Emitter } from '../../../src/core/common/Emitter';
import { READY_STATUS, type RadioStatus } from '../../../src/core/radio/Radio';
import { createBlockedStatus, type RadioDriver } from '../RadioDriver';
import { HelperAdvertiser } from './HelperAdvertiser';
import type { HelperCommand } from './HelperProcess';
import { NobleScanner } from './NobleScanner';

const FIRST_STATE_TIMEOUT_MS = 5_000;

const STATUS_BY_STATE: Record<AdapterState, RadioStatus> = {
  poweredOn: READY_STATUS,
  poweredOff: createBlockedStatus('off', 'Turn it on in the system settings.'),
  resetting: createBlockedStatus('off', 'The system is restarting it. Try again in a moment.'),
  unauthorized: createBlockedStatus(
    'denied',
    'Allow your terminal in System Settings > Privacy & Security > Bluetooth.',
  ),
  unsupported: createBlockedStatus(
    'unavailable',
    'This computer has no Bluetooth Low Energy adapter. Plug one in.',
  ),
  unknown: createBlockedStatus(
    'undetermined',
    "Answer the system's Bluetooth prompt, then try again.",
  ),
};

/** The driver for macOS and Windows: noble gives the state and scans, and a helper advertises. */
export async function openNobleDriver(noble: Noble, helper: HelperCommand): Promise<RadioDriver> {
  const statusChanges = new Emitter<RadioStatus>();
  const statusSource = { status: STATUS_BY_STATE.unknown, onStatusChange: statusChanges.subscribe };
  // The first "stateChange" listener starts noble's native side.
  noble.on('stateChange', (state: AdapterState) => {
    statusSource.status = STATUS_BY_STATE[state];
    statusChanges.emit(statusSource.status);
  });
  // No state arrives while macOS shows its permission prompt.
  const signal = AbortSignal.timeout(FIRST_STATE_TIMEOUT_MS);
  await once(noble, 'stateChange', { signal }).catch(() => undefined);

  const advertiser = new HelperAdvertiser(helper);
  return {
    statusSource,
    advertiser,
    scanner: new NobleScanner(noble),
    close: () => {
      advertiser.close();
      noble.stop();
    },
  };
}
