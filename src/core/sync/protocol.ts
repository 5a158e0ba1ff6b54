// The messages of the sync protocol, shared by the app and the server.
import { z } from 'zod';

import { syncRowSchema } from './syncRow';

/** The limit of one push and of one pulled page. */
export const MAX_BATCH_ROW_COUNT = 500;
export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter one e-mail address, such as name@example.com';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .toLowerCase();

/** Accepts a code as people paste it, with spaces or dashes between the digits. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail`);

export const challengeSchema = z.object({ challengeId: z.guid().toLowerCase() });
export const codeAnswerSchema = challengeSchema.extend({ code: codeSchema });
export const credentialsSchema = z.object({ token: z.string().min(1), userId: z.string().min(1) });

export const pullResponseSchema = z.object({
  rows: z.array(syncRowSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z
    .boolean()
    .optional()
    .describe('The cursor is not from this history. Pull from the new one, then push every row.'),
  serverTime: z.int(),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('accepted') }),
  z.object({ id: z.string(), status: z.literal('superseded'), row: syncRowSchema }),
  z.object({ id: z.string(), status: z.literal('future'), row: syncRowSchema.nullable() }),
  z.object({ id: z.string().nullable(), status: z.literal('rejected'), reason: z.string() }),
]);

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema).describe('One result per pushed row, in the same order.'),
  serverTime: z.int(),
});

export const errorResponseSchema = z.object({ error: z.string(), message: z.string() });

export type Challenge = z.output<typeof challengeSchema>;
export type CodeAnswer = z.output<typeof codeAnswerSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;

export interface PullRequest {
  /** Null pulls from the start. */
  readonly cursor: string | null;
  /** Above 0, the pull is a long poll: the server waits up to this long for a change. */
  readonly waitSeconds: number;
}
