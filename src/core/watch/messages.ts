// The protocol between the phone and the watch. targets/watch/Model/Messages.swift mirrors it.
import { z } from 'zod';

import type { Blocker } from '../radio/blockers';

const countSchema = z.int().nonnegative();

export const watchCommandSchema = z.discriminatedUnion('type', [
  // With `on` a command is idempotent. Without it, the command inverts the current state.
  z.object({ type: z.literal('toggle'), groupId: z.string(), on: z.boolean().optional() }),
  z.object({ type: z.literal('scan'), on: z.boolean().optional() }),
  z.object({ type: z.literal('requestState') }),
]);

export const phoneStateSchema = z.object({
  type: z.literal('state'),
  /** Identifies one launch of the phone app. `revision` and `foundCount` restart with it. */
  launchId: z.string(),
  revision: countSchema,
  phoneActive: z.boolean(),
  groups: z.array(
    z.object({ id: z.string(), live: z.boolean(), name: z.string(), beaconCount: countSchema }),
  ),
  omittedGroupCount: countSchema,
  /** Also set for the broadcast of a scenario or a link, which belongs to no group. */
  liveBeacon: z.object({ label: z.string(), major: countSchema, minor: countSchema }).nullable(),
  scanning: z.boolean(),
  counts: z.object({
    immediate: countSchema,
    near: countSchema,
    far: countSchema,
    unknown: countSchema,
  }),
  foundCount: countSchema,
});

export const replySchema = z.object({
  type: z.literal('reply'),
  /** Absent when the command succeeded. The watch displays `message` unchanged. */
  refusal: z.object({ reason: z.string(), message: z.string() }).optional(),
  /** Absent when native code replies in place of JavaScript. */
  state: phoneStateSchema.optional(),
});

export type WatchCommand = z.output<typeof watchCommandSchema>;
export type PhoneState = z.output<typeof phoneStateSchema>;
export type Reply = z.output<typeof replySchema>;

export const REFUSAL_MESSAGES = {
  background: 'Open the app on your iPhone',
  timeout: 'No answer. Check your iPhone',
  unsupported: 'Update the app on your iPhone and watch',
  'group-gone': 'This group no longer exists',
} as const;

export interface Refusal {
  readonly reason: keyof typeof REFUSAL_MESSAGES | Blocker | 'failed';
  readonly message: string;
}

export function createRefusal(reason: keyof typeof REFUSAL_MESSAGES): Refusal {
  return { reason, message: REFUSAL_MESSAGES[reason] };
}

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
