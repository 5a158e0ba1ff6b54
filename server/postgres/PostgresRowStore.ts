import type { Pool, PoolClient } from 'pg';

import type { RowReference, SyncRow } from '../../src/core/sync/syncRow';
import type { PlanWrite, RowStore, RowWrite, User, VersionedRow } from '../Store';
import { createFindRowsQuery, createReadChangesQuery, createWriteRowsQuery } from './rowStatements';
import { USER_JSON } from './schema';

const LOCK_USER = `SELECT ${USER_JSON} AS user FROM users WHERE id = $1 FOR NO KEY UPDATE`;

/** Returns null, having written nothing, if another push has committed since `user` was read. */
async function attemptUpdate<Plan extends RowWrite>(
  connection: Pool | PoolClient,
  user: User,
  references: readonly RowReference[],
  planWrite: PlanWrite<Plan>,
): Promise<Plan | null> {
  const found = await connection.query<{ row: SyncRow }>(createFindRowsQuery(user.id, references));
  const storedRows = found.rows.map(({ row }) => row);
  const plan = planWrite(storedRows, user.rowCount);
  if (plan.changedRows.length === 0) return plan;
  const written = await connection.query(createWriteRowsQuery(user, plan));
  return written.rowCount === 1 ? plan : null;
}

export class PostgresRowStore implements RowStore {
  private readonly pool: Pool;

  constructor(pool: Pool) {
    this.pool = pool;
  }

  async readChanges(userId: string, afterVersion: number, limit: number): Promise<VersionedRow[]> {
    const query = createReadChangesQuery(userId, afterVersion, limit);
    return (await this.pool.query<VersionedRow>(query)).rows;
  }

  /**
   * One user's devices rarely push at once, so the first attempt is optimistic: it locks only to
   * write, which saves three round trips. The second locks before it reads, and cannot lose a race.
   */
  async updateRows<Plan extends RowWrite>(
    user: User,
    references: readonly RowReference[],
    planWrite: PlanWrite<Plan>,
  ): Promise<Plan | null> {
    const plan = await attemptUpdate(this.pool, user, references, planWrite);
    if (plan) return plan;
    return this.runWithUserLock(user.id, (client, lockedUser) =>
      attemptUpdate(client, lockedUser, references, planWrite),
    );
  }

  private async runWithUserLock<Result>(
    userId: string,
    run: (client: PoolClient, user: User) => Promise<Result>,
  ): Promise<Result | null> {
    const client = await this.pool.connect();
    try {
      await client.query('BEGIN');
      const [locked] = (await client.query<{ user: User }>(LOCK_USER, [userId])).rows;
      const result = locked ? await run(client, locked.user) : null;
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Destroying the connection rolls the transaction back, whatever state it is in.
      client.release(true);
      throw error;
    }
  }
}
