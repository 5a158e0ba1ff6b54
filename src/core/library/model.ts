import { z } from 'zod';

import { identifierSchema, measuredPowerSchema, nameSchema, uuidSchema } from '../beacon/fields';

/** The limit of a library and of an account, over groups, beacons and regions together. */
export const MAX_ROW_COUNT = 50_000;
export const MAX_REGION_COUNT = 20;

export const groupInputSchema = z.object({ name: nameSchema, proximityUuid: uuidSchema });

export const beaconInputSchema = z.object({
  label: nameSchema,
  major: identifierSchema,
  minor: identifierSchema,
  measuredPower: measuredPowerSchema,
});

export const regionInputSchema = z
  .object({
    proximityUuid: uuidSchema,
    major: identifierSchema.nullable(),
    minor: identifierSchema.nullable(),
    notifyEntry: z.boolean(),
    notifyExit: z.boolean(),
  })
  .refine((region) => region.minor === null || region.major !== null, {
    path: ['minor'],
    error: 'A minor needs a major',
  });

export type GroupInput = z.output<typeof groupInputSchema>;
export type BeaconInput = z.output<typeof beaconInputSchema>;
export type RegionInput = z.output<typeof regionInputSchema>;

export interface SyncFields {
  readonly id: string;
  /** Epoch milliseconds. The greater value wins a conflict. */
  readonly updatedAt: number;
  readonly deleted: boolean;
  /** Local only: the server has not acknowledged this version. */
  readonly dirty: boolean;
  /** Local only. */
  readonly syncedAt: number | null;
}

export interface BeaconGroup extends SyncFields, Readonly<GroupInput> {
  readonly createdAt: number;
}

export interface BeaconConfig extends SyncFields, Readonly<BeaconInput> {
  readonly groupId: string;
}

/** Its state and last event time are per device, and are stored by the `RegionMonitor`. */
export interface MonitoredRegion extends SyncFields, Readonly<RegionInput> {}
