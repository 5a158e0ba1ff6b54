import { getUuidPrefix } from '../../../core/beacon/identity';
import { describeBroadcast } from '../../../core/broadcast/Broadcaster';
import { formatCount } from '../../../core/common/text';
import { formatHexNumber } from '../../../core/frames/bytes';
import { FORMAT_NAMES } from '../../../core/frames/Frame';
import { BLOCKER_TITLES } from '../../../core/radio/blockers';
import type { Finding } from '../../../core/scan/diagnoseScan';

const MAX_LISTED_UUID_COUNT = 3;

interface FindingText {
  readonly title: string;
  readonly detail: string;
  readonly uuids?: readonly string[];
}

export function describeFinding(finding: Finding): FindingText {
  switch (finding.kind) {
    case 'blocked':
      return {
        title: BLOCKER_TITLES[finding.blocker],
        detail: 'The system reports no beacons until this is fixed.',
      };
    case 'not-scanning':
      return { title: 'No scan is running', detail: 'Beacons are heard only during a scan.' };
    case 'reversed-uuid':
      return {
        title: 'Your UUID is on the air byte-reversed',
        detail: `A beacon sends ${getUuidPrefix(finding.targetUuid)}… with its bytes in the wrong order. It must send them as written. It sends:`,
        uuids: [finding.heardUuid],
      };
    case 'other-uuids':
      return {
        title: `iBeacons heard under ${formatCount(finding.uuids.length, 'other UUID')}`,
        detail: 'This scan leaves them out. Your beacon may be one of them.',
        uuids: finding.uuids.slice(0, MAX_LISTED_UUID_COUNT),
      };
    case 'wrong-company-id': {
      const companyIds = finding.companyIds.map((id) => formatHexNumber(id, 2)).join(', ');
      return {
        title: 'A beacon has the wrong company id',
        detail: `It has the iBeacon layout under ${companyIds}. An iBeacon needs 0x004C, sent as 4C 00. Change it in the beacon’s firmware or settings.`,
      };
    }
    case 'other-formats':
      return {
        title: `Another format is on the air: ${finding.formats.map((type) => FORMAT_NAMES[type]).join(', ')}`,
        detail: 'If that is your beacon, switch it to iBeacon in its maker’s app.',
      };
    case 'own-broadcast':
      return {
        title: 'A device cannot hear itself',
        detail: `This one is broadcasting ${describeBroadcast(finding.broadcast)}. Scan on a second device to see it.`,
      };
    case 'no-packets':
      return {
        title: 'No Bluetooth packet has arrived',
        detail:
          'Check that the beacon is on and within a few meters. A phone broadcasts only while this app is open on it.',
      };
    case 'known-uuids-only':
      return {
        title: 'This device hears only the chosen UUIDs',
        detail:
          'Compare every digit with the beacon’s. An Android phone or a computer can scan for everything nearby and show the UUID that it really sends.',
      };
  }
}
