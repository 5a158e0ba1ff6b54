import type { Proximity } from '../beacon/distance';
import { formatPair } from '../beacon/identity';
import { formatCount, formatDbm, formatInteger } from '../common/text';
import { formatHexNumber } from '../frames/bytes';
import type { OtherFrame } from '../frames/Frame';
import type { DistanceEstimate } from './BeaconReading';

export const PROXIMITY_LABELS: Readonly<Record<Proximity, string>> = {
  immediate: 'Immediate',
  near: 'Near',
  far: 'Far',
  unknown: 'Unknown',
};

export const STATUS_LABELS = {
  ...PROXIMITY_LABELS,
  stale: 'Stale',
  uncalibrated: 'Uncalibrated',
  'no-signal': 'No signal',
} as const;

/** The proximity class, or the specific reason why it is unknown. */
export type ReadingStatus = keyof typeof STATUS_LABELS;

export function getReadingStatus({ basis, proximity }: DistanceEstimate): ReadingStatus {
  return basis === 'formula' || basis === 'system' ? proximity : basis;
}

export function formatDistance(distanceM: number): string {
  return `${distanceM.toFixed(2)} m`;
}

/** Keeps the decimal of a whole value, so that the text does not change its width. */
export function formatTenths(value: number): string {
  return value.toFixed(1).replace('-', '−');
}

/** Returns the fields of a frame as lines of text, the identifying one first. */
export function describeOtherFrame(frame: OtherFrame): string[] {
  switch (frame.type) {
    case 'altbeacon':
      return [
        `${formatPair(frame)} · ${frame.uuid}`,
        `${formatDbm(frame.measuredPower)} at 1 m · company ${formatHexNumber(frame.companyId, 2)}`,
      ];
    case 'eddystone-uid':
      return [`${frame.namespace} · ${frame.instance}`, `${formatDbm(frame.txPowerAt0m)} at 0 m`];
    case 'eddystone-url':
      return [frame.url, `${formatDbm(frame.txPowerAt0m)} at 0 m`];
    case 'eddystone-eid':
      return [frame.eid, `${formatDbm(frame.txPowerAt0m)} at 0 m`];
    case 'eddystone-tlm': {
      const { batteryMv, temperatureC, advCount, uptimeDeciseconds } = frame;
      const battery = batteryMv === null ? 'No battery level' : `${batteryMv} mV`;
      const temperature =
        temperatureC === null ? 'no temperature' : `${formatTenths(temperatureC)} °C`;
      const uptimeSeconds = formatInteger(Math.floor(uptimeDeciseconds / 10));
      return [
        `${battery} · ${temperature}`,
        `${formatCount(advCount, 'packet')} sent in ${uptimeSeconds} s`,
      ];
    }
  }
}
