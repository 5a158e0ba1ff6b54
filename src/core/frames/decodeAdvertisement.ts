import { APPLE_COMPANY_ID } from '../beacon/encode';
import { formatHexNumber } from './bytes';
import { isEddystoneElement, readEddystone } from './eddystone';
import { endsInTruncatedElement, findElement, NOT_FOUND } from './elements';
import type { Frame, NoFrame } from './Frame';
import {
  hasIBeaconLayout,
  hasIBeaconPrefix,
  isAltBeaconElement,
  isIBeaconElement,
  readAltBeacon,
  readCompanyId,
  readIBeacon,
} from './manufacturerData';

function explainMissingFrame(data: Uint8Array): NoFrame {
  const layoutOffset = findElement(data, hasIBeaconLayout);
  if (layoutOffset !== NOT_FOUND) {
    const companyId = readCompanyId(data, layoutOffset);
    const [actual, expected] = [companyId, APPLE_COMPANY_ID].map((id) => formatHexNumber(id, 2));
    const reason = `The layout is an iBeacon’s, but the company id is ${actual} instead of ${expected}`;
    return { type: 'none', reason, companyId };
  }
  if (findElement(data, hasIBeaconPrefix) !== NOT_FOUND) {
    return { type: 'none', reason: 'The iBeacon frame is cut short' };
  }
  if (endsInTruncatedElement(data)) {
    const reason = 'The payload is cut short, or does not start with an element’s length byte';
    return { type: 'none', reason };
  }
  return { type: 'none', reason: 'The payload has no iBeacon, AltBeacon or Eddystone element' };
}

/** Decodes an advertising payload, and never throws. An iBeacon takes precedence over other frames. */
export function decodeAdvertisement(data: Uint8Array): Frame {
  const iBeaconOffset = findElement(data, isIBeaconElement);
  if (iBeaconOffset !== NOT_FOUND) return readIBeacon(data, iBeaconOffset);

  const altBeaconOffset = findElement(data, isAltBeaconElement);
  if (altBeaconOffset !== NOT_FOUND) return readAltBeacon(data, altBeaconOffset);

  const eddystoneOffset = findElement(data, isEddystoneElement);
  if (eddystoneOffset !== NOT_FOUND) return readEddystone(data, eddystoneOffset);

  return explainMissingFrame(data);
}
