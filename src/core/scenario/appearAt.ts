// A receiver computes distance from (measured power − RSSI). The RSSI is fixed by the real distance,
// so advertising another measured power moves the estimate.
import { estimateDistance, getPathLossDb } from '../beacon/distance';
import { MAX_MEASURED_POWER, MIN_MEASURED_POWER } from '../beacon/fields';

interface Setup {
  /** The RSSI that the receiver really gets at 1 m, in dBm. */
  readonly calibratedPower: number;
  readonly actualDistanceM: number;
  readonly pathLossN: number;
}

export interface AppearAtResult {
  readonly measuredPower: number;
  /** The estimate that `measuredPower` gives. It differs from the target, since dBm are whole. */
  readonly distanceM: number;
  readonly isReachable: boolean;
  readonly minDistanceM: number;
  readonly maxDistanceM: number;
}

/** Returns the valid measured power that brings the receiver's estimate nearest to the target. */
export function solveAppearAt(targetDistanceM: number, setup: Setup): AppearAtResult {
  const { calibratedPower, actualDistanceM, pathLossN } = setup;
  // An RSSI of 0 or more would mean "no signal".
  const rssi = Math.min(-1, calibratedPower - getPathLossDb(actualDistanceM, pathLossN));
  const getDistanceM = (power: number): number => estimateDistance(power, rssi, pathLossN) ?? 0;
  const idealPower = Math.round(rssi + getPathLossDb(targetDistanceM, pathLossN));
  const measuredPower = Math.min(MAX_MEASURED_POWER, Math.max(MIN_MEASURED_POWER, idealPower));
  return {
    measuredPower,
    distanceM: getDistanceM(measuredPower),
    isReachable: measuredPower === idealPower,
    minDistanceM: getDistanceM(MIN_MEASURED_POWER),
    maxDistanceM: getDistanceM(MAX_MEASURED_POWER),
  };
}
