import { formatLabeledPair, formatPair, getUuidPrefix } from '../beacon/identity';
import type { LogEventInput } from '../log/LogEvent';
import type { BeaconEvent } from './ScanSession';

export function createScanStartedEvent(targetUuids: readonly string[]): LogEventInput {
  const targets = targetUuids.map(getUuidPrefix).join(', ') || 'everything nearby';
  return {
    type: 'scan_started',
    uuid: targetUuids.length === 1 ? targetUuids[0] : null,
    message: `Scanning for ${targets}`,
  };
}

export function createScanStoppedEvent(reason: string | undefined): LogEventInput {
  return { type: 'scan_stopped', message: `Stopped scanning${reason ? `. ${reason}` : ''}` };
}

export function createBeaconLogEvent(
  { type, beacon, at }: BeaconEvent,
  label: string | undefined,
  staleSeconds: number,
): LogEventInput {
  const name = label ? formatLabeledPair(label, beacon) : formatPair(beacon);
  const messages = {
    beacon_found: `Found ${name}`,
    beacon_stale: `Nothing from ${name} for ${staleSeconds} s`,
    beacon_returned: `Heard ${name} again`,
  };
  const { uuid, major, minor } = beacon;
  return { type, at, uuid, major, minor, message: messages[type] };
}
