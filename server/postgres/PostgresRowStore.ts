import type { Pool, PoolClient } from 'pg';

import type { RowReference, SyncRow } from '../../src/core/sync/syncRow';
import type { PlanWrite, RowStore, RowWrite, User, VersionedRow } from '../Store';
import { createFindRowsQuery, createReadChangesQuery, createWriteRowsQuery } from './rowStatements';
import { USER_JSON } from './schema';

const LOCK_USER = `SELECT ${USER_JSON} AS user FROM users WHERE id = $1 FOR NO KEY UPDATE`;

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
   * Nearly every push holds only new rows and later edits, and overlaps no other. One statement
   * checks that and writes it. Any other push is planned from the stored rows, under the lock.
   */
  async updateRows<Plan extends RowWrite>(
    user: User,
    references: readonly RowReference[],
    planWrite: PlanWrite<Plan>,
  ): Promise<Plan | null> {
    const optimisticPlan = planWrite([], user.rowCount);
    const { changedRows } = optimisticPlan;
    if (references.length === 0) return optimisticPlan;
    if (changedRows.length === references.length) {
      const query = createWriteRowsQuery(user, changedRows, { isUnconditional: false });
      if ((await this.pool.query(query)).rowCount === 1) return optimisticPlan;
    }

    return this.runWithUserLock(user.id, async (client, lockedUser) => {
      const found = await client.query<{ row: SyncRow }>(createFindRowsQuery(user.id, references));
      const storedRows = found.rows.map(({ row }) => row);
      const plan = planWrite(storedRows, lockedUser.rowCount);
      if (plan.changedRows.length > 0) {
        await client.query(
          createWriteRowsQuery(lockedUser, plan.changedRows, { isUnconditional: true }),
        );
      }
      return plan;
    });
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
