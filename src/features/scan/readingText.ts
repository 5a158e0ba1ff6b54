import { hasSignal } from '../../core/beacon/distance';
import { formatDbm } from '../../core/common/text';

export const NO_VALUE = '—';

export function formatClockTime(epochMs: number): string {
  return new Date(epochMs).toTimeString().slice(0, 8);
}

export function formatSeenTime(epochMs: number | null): string {
  return epochMs === null ? 'never' : formatClockTime(epochMs);
}

export function formatRssi(rssi: number): string {
  return hasSignal(rssi) ? formatDbm(rssi) : NO_VALUE;
}
