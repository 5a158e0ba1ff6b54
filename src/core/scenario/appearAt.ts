// A receiver computes distance from (measured power − RSSI). The RSSI is fixed by the real distance,
// so advertising another measured power moves the estimate.
import { z } from 'zod';

import { clampMeasuredPower, estimateDistance, getPathLossDb } from '../beacon/distance';
import {
  DEFAULT_MEASURED_POWER,
  MAX_MEASURED_POWER,
  measuredPowerSchema,
  MIN_MEASURED_POWER,
} from '../beacon/fields';

const DISTANCE_MESSAGE = 'Enter a distance from 0.01 to 1,000 m';

export const distanceSchema = z
  .number(DISTANCE_MESSAGE)
  .min(0.01, DISTANCE_MESSAGE)
  .max(1_000, DISTANCE_MESSAGE);

export const receiverSetupSchema = z
  .object({
    actualDistanceM: distanceSchema.default(1),
    /** The RSSI that the receiver really gets at 1 m, in dBm. */
    calibratedPower: measuredPowerSchema.default(DEFAULT_MEASURED_POWER),
  })
  .prefault({});

export type ReceiverSetup = Readonly<z.output<typeof receiverSetupSchema>>;

export interface AppearAtResult {
  readonly measuredPower: number;
  /** The estimate that `measuredPower` gives. It differs from the target, since dBm are whole. */
  readonly distanceM: number;
  readonly isReachable: boolean;
  readonly minDistanceM: number;
  readonly maxDistanceM: number;
}

/** Returns the valid measured power that brings the receiver's estimate nearest to the target. */
export function solveAppearAt(
  targetDistanceM: number,
  setup: ReceiverSetup & { readonly pathLossN: number },
): AppearAtResult {
  const { calibratedPower, actualDistanceM, pathLossN } = setup;
  // An RSSI of 0 or more would mean "no signal".
  const rssi = Math.min(-1, calibratedPower - getPathLossDb(actualDistanceM, pathLossN));
  const getDistanceM = (power: number): number => estimateDistance(power, rssi, pathLossN) ?? 0;
  const idealPower = Math.round(rssi + getPathLossDb(targetDistanceM, pathLossN));
  const measuredPower = clampMeasuredPower(idealPower);
  const minDistanceM = getDistanceM(MIN_MEASURED_POWER);
  const maxDistanceM = getDistanceM(MAX_MEASURED_POWER);
  return {
    measuredPower,
    distanceM: getDistanceM(measuredPower),
    isReachable: targetDistanceM >= minDistanceM && targetDistanceM <= maxDistanceM,
    minDistanceM,
    maxDistanceM,
  };
}
