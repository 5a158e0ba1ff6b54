import { hex } from '@scure/base';

import type { Broadcast } from '../broadcast/Broadcaster';
import type { CoreServices } from '../createCoreServices';
import { readUint8, readUuid } from '../frames/bytes';
import type { OtherFrame } from '../frames/Frame';
import type { Blocker } from '../radio/blockers';
import type { RadioAccess } from '../radio/RadioAccess';
import type { Scanner } from './Scanner';
import type { ScanSession } from './ScanSession';

/** A known fact that can explain a missing beacon. */
export type Finding =
  | { readonly kind: 'blocked'; readonly blocker: Blocker }
  | { readonly kind: 'not-scanning' }
  | { readonly kind: 'reversed-uuid'; readonly targetUuid: string; readonly heardUuid: string }
  | { readonly kind: 'other-uuids'; readonly uuids: readonly string[] }
  | { readonly kind: 'wrong-company-id'; readonly companyIds: readonly number[] }
  | { readonly kind: 'other-formats'; readonly formats: readonly OtherFrame['type'][] }
  | { readonly kind: 'own-broadcast'; readonly broadcast: Broadcast }
  | { readonly kind: 'no-packets' }
  | { readonly kind: 'known-uuids-only' };

interface Dependencies extends Pick<CoreServices, 'access' | 'broadcaster' | 'radio'> {
  readonly scanner: Scanner;
}

/** Fully little-endian, as in Bluetooth service UUIDs, and the mixed order of a Windows GUID. */
const MISTAKEN_BYTE_ORDERS = [
  [15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0],
  [3, 2, 1, 0, 5, 4, 7, 6, 8, 9, 10, 11, 12, 13, 14, 15],
];

function listReversedUuids(uuid: string): string[] {
  const bytes = hex.decode(uuid.replaceAll('-', ''));
  return MISTAKEN_BYTE_ORDERS.map((order) => {
    const reorderedBytes = Uint8Array.from(order, (index) => readUint8(bytes, index));
    return readUuid(reorderedBytes, 0);
  });
}

/** Ignores a permission that has not been requested yet: starting a scan asks for it. */
function findConfirmedBlocker(access: RadioAccess): Blocker | null {
  const blocker = access.getBlocker('scan');
  if (blocker === 'bluetooth-denied' && access.status.bluetooth === 'undetermined') return null;
  if (blocker === 'location-denied' && access.status.location === 'undetermined') return null;
  return blocker;
}

function diagnoseTraffic(session: ScanSession): Finding[] {
  const { packetCount, otherUuids, wrongCompanyIds, otherReadings } = session.getUnlistedTraffic();
  if (packetCount === 0) return [{ kind: 'no-packets' }];

  const findings: Finding[] = [];
  const unexplainedUuids = new Set(otherUuids);
  for (const targetUuid of session.targetUuids) {
    for (const heardUuid of listReversedUuids(targetUuid)) {
      if (!unexplainedUuids.delete(heardUuid)) continue;
      findings.push({ kind: 'reversed-uuid', targetUuid, heardUuid });
    }
  }
  const uuids = [...unexplainedUuids];
  if (uuids.length > 0) findings.push({ kind: 'other-uuids', uuids });
  const companyIds = [...wrongCompanyIds];
  if (companyIds.length > 0) findings.push({ kind: 'wrong-company-id', companyIds });
  const formats = [...new Set(otherReadings.map(({ frame }) => frame.type))];
  if (formats.length > 0) findings.push({ kind: 'other-formats', formats });
  return findings;
}

/** Returns what is known about why a beacon may be missing, the most decisive first. Observable. */
export function diagnoseScan({ access, broadcaster, radio, scanner }: Dependencies): Finding[] {
  const findings: Finding[] = [];
  const { hasRawFrames } = radio.capabilities;
  const blocker = findConfirmedBlocker(access);
  if (blocker) findings.push({ kind: 'blocked', blocker });
  else if (!scanner.isScanning) findings.push({ kind: 'not-scanning' });
  if (broadcaster.live) findings.push({ kind: 'own-broadcast', broadcast: broadcaster.live });
  if (hasRawFrames && scanner.session) findings.push(...diagnoseTraffic(scanner.session));
  if (!hasRawFrames) findings.push({ kind: 'known-uuids-only' });
  return findings;
}
