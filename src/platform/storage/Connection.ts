import type { Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import { UserError } from '../../core/common/errors';
import { SerialQueue } from '../../core/common/SerialQueue';

export interface Connection {
  readonly database: Database;
  /** Applies all operations or none, and resolves when they are on disk. */
  commit(operations: BatchOperation[]): Promise<void>;
  /** True once a failed commit has left changes in memory that the next commit would persist. */
  isBroken(): boolean;
}

export function createNewerVersionError(): UserError {
  return new UserError('Your data was saved by a newer version of the app', {
    detail: 'Update the app to open it. Nothing was changed.',
  });
}

/** Opens a connection on demand, and runs tasks on it one at a time. */
export class ConnectionManager {
  private readonly openConnection: () => Promise<Connection>;
  private readonly queue = new SerialQueue();
  private connection: Promise<Connection> | null = null;

  constructor(openConnection: () => Promise<Connection>) {
    this.openConnection = openConnection;
  }

  runTask<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.queue.run(async () => task(await this.getConnection()));
  }

  /** Only a broken connection is replaced: WatermelonDB cannot close one, so each holds its files. */
  private async getConnection(): Promise<Connection> {
    this.connection ??= this.openConnection();
    if ((await this.connection).isBroken()) {
      const replacement = await this.openConnection();
      this.connection = Promise.resolve(replacement);
    }
    return this.connection;
  }
}
