import { z } from 'zod';

import { identifierSchema } from '../beacon/fields';
import { beaconInputSchema, groupInputSchema, regionInputSchema } from '../library/model';

const rowIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, "-" or "_"');
const epochMsSchema = z.int().nonnegative();
const commonFields = { id: rowIdSchema, updatedAt: epochMsSchema };

/** An omitted value is null. The cast is for `safeExtend`, which refuses a wider input type. */
const optionalIdentifierSchema = identifierSchema.nullable().default(null) as z.ZodType<
  number | null,
  number | null
>;

/** A tombstone keeps no text that the user wrote. */
const blankedTextSchema = z.string().overwrite(() => '');

const groupRowSchema = z.object({
  table: z.literal('beacon_groups'),
  ...commonFields,
  deleted: z.literal(false),
  ...groupInputSchema.shape,
  createdAt: epochMsSchema,
});

const beaconRowSchema = z.object({
  table: z.literal('beacon_configs'),
  ...commonFields,
  deleted: z.literal(false),
  groupId: rowIdSchema,
  ...beaconInputSchema.shape,
});

/** A row as it travels between device and server. Parsing drops every other field. */
export const syncRowSchema = z.discriminatedUnion('table', [
  z.discriminatedUnion('deleted', [
    groupRowSchema,
    groupRowSchema.extend({ deleted: z.literal(true), name: blankedTextSchema }),
  ]),
  z.discriminatedUnion('deleted', [
    beaconRowSchema,
    beaconRowSchema.extend({ deleted: z.literal(true), label: blankedTextSchema }),
  ]),
  regionInputSchema.safeExtend({
    table: z.literal('monitored_regions'),
    ...commonFields,
    deleted: z.boolean(),
    major: optionalIdentifierSchema,
    minor: optionalIdentifierSchema,
  }),
]);

export type SyncRow = Readonly<z.output<typeof syncRowSchema>>;
export type SyncTable = SyncRow['table'];
export type RowReference = Pick<SyncRow, 'table' | 'id'>;

export const SYNC_TABLES = ['beacon_groups', 'beacon_configs', 'monitored_regions'] as const;

/** Identifies a row within one account. */
export function getRowKey({ table, id }: RowReference): string {
  return `${table}/${id}`;
}
