import { setTimeout as sleep } from 'node:timers/promises';

import type { Noble, Peripheral } from '@stoprocent/noble';

import { withTimeout } from '../../../src/core/common/Clock';
import { UserError } from '../../../src/core/common/errors';
import type { ScanListener } from '../../../src/core/radio/Radio';
import { systemClock } from '../../../src/platform/systemClock';
import { encodeManufacturerElement, encodeServiceElement } from '../advertisingElements';
import type { PacketScanner } from '../RadioDriver';

const COMPANY_ID_LENGTH = 2;
const CALL_TIMEOUT_MS = 5_000;
/** On Windows one stop can emit "scanStop" twice, and the second must not end the next scan. */
const DUPLICATE_STOP_DELAY_MS = 200;

function encodePayload({ manufacturerData, serviceData }: Peripheral['advertisement']): Buffer {
  const elements = serviceData.map(({ uuid, data }) => encodeServiceElement(uuid, data));
  // noble gives an empty buffer for an advertisement without manufacturer data.
  if (manufacturerData.length >= COMPANY_ID_LENGTH) {
    const data = manufacturerData.subarray(COMPANY_ID_LENGTH);
    elements.unshift(encodeManufacturerElement(manufacturerData.readUInt16LE(0), data));
  }
  return Buffer.concat(elements);
}

function withNobleTimeout(nobleCall: Promise<void>): Promise<void> {
  const createError = (): Error => new Error('Bluetooth did not respond.');
  return withTimeout(systemClock, nobleCall, CALL_TIMEOUT_MS, createError);
}

export class NobleScanner implements PacketScanner {
  private readonly noble: Noble;
  private listener: ScanListener | null = null;

  constructor(noble: Noble) {
    this.noble = noble;
    noble.on('discover', ({ advertisement, rssi, address, id }: Peripheral) => {
      const data = encodePayload(advertisement);
      // macOS hides addresses. Its own device identifier tells the senders apart instead.
      if (data.length > 0)
        this.listener?.onPacket({ data, rssi, address: (address || id).toUpperCase() });
    });
    noble.on('scanStop', () => {
      const { listener } = this;
      this.listener = null;
      if (noble.state === 'poweredOn')
        listener?.onError(new UserError('The system ended the scan'));
    });
  }

  async start(listener: ScanListener): Promise<void> {
    const allowDuplicates = true;
    await withNobleTimeout(this.noble.startScanningAsync([], allowDuplicates));
    this.listener = listener;
  }

  async stop(): Promise<void> {
    if (!this.listener) return;
    this.listener = null;
    await withNobleTimeout(this.noble.stopScanningAsync());
    await sleep(DUPLICATE_STOP_DELAY_MS);
  }
}
