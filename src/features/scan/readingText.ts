import { hasSignal } from '../../core/beacon/distance';
import { formatDbm } from '../../core/common/text';
import { formatTimeOfDay } from '../shell/formatTime';

export const NO_VALUE = '—';

export function formatSeenTime(epochMs: number | null): string {
  return epochMs === null ? 'never' : formatTimeOfDay(epochMs);
}

export function formatRssi(rssi: number): string {
  return hasSignal(rssi) ? formatDbm(rssi) : NO_VALUE;
}
