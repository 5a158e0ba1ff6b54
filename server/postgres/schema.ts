import type { Generated } from 'kysely';

import type { SyncTable } from '../../src/core/sync/syncRow';
import type { StoredChallenge } from '../Store';

/** The columns that Kysely queries use. rowStatements.ts lists the rest of the synced tables. */
export interface Schema extends Record<SyncTable, { user_id: string }> {
  users: { id: Generated<string>; email: string; epoch: Generated<string> };
  sessions: { token_hash: string; user_id: string; created_at: number; expires_at: number };
  email_codes: {
    email: string;
    challenge: StoredChallenge | null;
    send_times: Generated<readonly number[]>;
    failure_times: Generated<readonly number[]>;
    expires_at: Generated<number>;
  };
}

/** Builds a `User` from the `users` table. */
export const USER_JSON = `json_build_object(
  'id', users.id, 'email', users.email, 'epoch', users.epoch,
  'version', users.version, 'rowCount', users.row_count
)`;

/** The LISTEN/NOTIFY channel whose payload is the id of a user whose rows or sessions changed. */
export const USER_CHANGE_CHANNEL = 'user_changes';
