import { z } from 'zod';

import { identifierTextSchema, uuidSchema } from '../../../src/core/beacon/fields';
import { secondsSchema } from '../timeLimit';

/** Keeps a CI job from waiting forever for a beacon that is absent. */
const DEFAULT_EXPECT_SECONDS = 30;

const pairSchema = z
  .string()
  .regex(/^[^/]+\/[^/]+$/, 'Enter a major and a minor, such as 1/7')
  .transform((text) => text.split('/'))
  .pipe(z.tuple([identifierTextSchema, identifierTextSchema]))
  .transform(([major, minor]) => ({ major, minor }));

export const scanOptionsSchema = z
  .object({
    uuid: z.array(uuidSchema).default([]),
    seconds: secondsSchema.optional(),
    json: z.boolean().default(false),
    record: z.string().min(1, 'Enter a file name').optional(),
    expect: pairSchema.optional(),
    adapter: z.string().optional(),
  })
  .transform(({ uuid, seconds, json, record, expect, adapter }) => ({
    uuids: uuid,
    seconds: seconds ?? (expect && DEFAULT_EXPECT_SECONDS),
    isJson: json,
    recordingPath: record,
    expectedPair: expect,
    adapter,
  }));

export type ScanOptions = z.output<typeof scanOptionsSchema>;
