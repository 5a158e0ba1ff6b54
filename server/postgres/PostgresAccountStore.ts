import { sql, type Kysely } from 'kysely';
import type { Pool } from 'pg';

import { SYNC_TABLES } from '../../src/core/sync/syncRow';
import type { AccountStore, AddressTransaction, Session } from '../Store';
import { USER_CHANGE_CHANNEL, USER_JSON, type Schema } from './schema';

const FIND_SESSION = `
  SELECT json_build_object(
    'tokenHash', token_hash, 'createdAt', created_at, 'expiresAt', expires_at, 'user', ${USER_JSON}
  ) AS session
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE token_hash = $1`;

async function notifyUserChange(database: Kysely<Schema>, userId: string): Promise<void> {
  await sql`SELECT pg_notify(${USER_CHANGE_CHANNEL}, ${userId})`.execute(database);
}

async function lockAddress(
  transaction: Kysely<Schema>,
  email: string,
): Promise<AddressTransaction> {
  // The upsert locks the address's row whether or not it existed.
  const record = await transaction
    .insertInto('email_codes')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();

  return {
    state: {
      challenge: record.challenge,
      // pg returns bigint values as strings.
      sendTimes: record.send_times.map(Number),
      failureTimes: record.failure_times.map(Number),
    },

    async saveState({ challenge, sendTimes, failureTimes }, expiresAt) {
      await transaction
        .updateTable('email_codes')
        .set({
          challenge,
          send_times: sendTimes,
          failure_times: failureTimes,
          expires_at: expiresAt,
        })
        .where('email', '=', email)
        .execute();
    },

    async createSession({ tokenHash, createdAt, expiresAt }) {
      const { id } = await transaction
        .insertInto('users')
        .values({ email })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await transaction
        .insertInto('sessions')
        .values({
          token_hash: tokenHash,
          user_id: id,
          created_at: createdAt,
          expires_at: expiresAt,
        })
        .execute();
      return id;
    },

    async deleteUser(userId) {
      // The user goes first: this waits for a push in progress, and makes every later one fail.
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
      for (const table of SYNC_TABLES) {
        await transaction.deleteFrom(table).where('user_id', '=', userId).execute();
      }
      await transaction.deleteFrom('email_codes').where('email', '=', email).execute();
      await notifyUserChange(transaction, userId);
    },
  };
}

export class PostgresAccountStore implements AccountStore {
  private readonly database: Kysely<Schema>;
  private readonly pool: Pool;

  constructor(database: Kysely<Schema>, pool: Pool) {
    this.database = database;
    this.pool = pool;
  }

  transact<Result>(
    email: string,
    run: (transaction: AddressTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database
      .transaction()
      .execute(async (transaction) => run(await lockAddress(transaction, email)));
  }

  async findChallengeEmail(challengeId: string): Promise<string | null> {
    const record = await this.database
      .selectFrom('email_codes')
      .select('email')
      .where(sql`challenge ->> 'id'`, '=', challengeId)
      .executeTakeFirst();
    return record?.email ?? null;
  }

  /** Every data call runs this, so it is a prepared statement. */
  async findSession(tokenHash: string): Promise<Session | null> {
    const query = { name: 'find-session', text: FIND_SESSION, values: [tokenHash] };
    const { rows } = await this.pool.query<{ session: Session }>(query);
    return rows[0]?.session ?? null;
  }

  async extendSession(tokenHash: string, expiresAt: number): Promise<void> {
    await this.database
      .updateTable('sessions')
      .set({ expires_at: expiresAt })
      .where('token_hash', '=', tokenHash)
      .execute();
  }

  async deleteSession({ tokenHash, user }: Session): Promise<void> {
    await this.database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    await notifyUserChange(this.database, user.id);
  }

  async deleteExpired(now: number): Promise<void> {
    await this.database.deleteFrom('sessions').where('expires_at', '<=', now).execute();
    await this.database.deleteFrom('email_codes').where('expires_at', '<=', now).execute();
  }
}
