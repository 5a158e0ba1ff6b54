import { MAX_MEASURED_POWER, MIN_MEASURED_POWER } from './fields';

export const PROXIMITIES = ['immediate', 'near', 'far', 'unknown'] as const;
export type Proximity = (typeof PROXIMITIES)[number];

export const NEAR_THRESHOLD_M = 0.5;
export const FAR_THRESHOLD_M = 3;

/** iOS reports 0 and Android reports 127 when no signal strength is available. */
export function hasSignal(rssi: number): boolean {
  return rssi < 0;
}

/** Factory defaults such as 0 or −3 are common, and would give distances of kilometers. */
export function isCalibrated(measuredPower: number): boolean {
  return measuredPower >= MIN_MEASURED_POWER && measuredPower <= MAX_MEASURED_POWER;
}

export function clampMeasuredPower(measuredPower: number): number {
  return Math.min(Math.max(measuredPower, MIN_MEASURED_POWER), MAX_MEASURED_POWER);
}

export function roundDistance(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

/** Returns the log-distance estimate rounded to 0.01 m, or null where it has no meaning. */
export function estimateDistance(
  measuredPower: number,
  rssi: number,
  pathLossN: number,
): number | null {
  if (!hasSignal(rssi) || !isCalibrated(measuredPower)) return null;
  return roundDistance(10 ** ((measuredPower - rssi) / (10 * pathLossN)));
}

/** Returns the loss at `distanceM` relative to 1 m: the inverse of `estimateDistance`. */
export function getPathLossDb(distanceM: number, pathLossN: number): number {
  return 10 * pathLossN * Math.log10(distanceM);
}

/** Takes the rounded distance, so that the class never contradicts the displayed number. */
export function classifyDistance(distanceM: number | null): Proximity {
  if (distanceM === null) return 'unknown';
  if (distanceM < NEAR_THRESHOLD_M) return 'immediate';
  return distanceM < FAR_THRESHOLD_M ? 'near' : 'far';
}
