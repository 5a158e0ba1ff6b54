import type { Database } from '@nozbe/watermelondb';

export interface Connection {
  readonly database: Database;
  /** Resolves when every completed batch is on disk. */
  persist(): Promise<void>;
}

/** Opens a connection on demand, and replaces it after a failure. */
export class ConnectionManager {
  private readonly openConnection: () => Promise<Connection>;
  private connection: Promise<Connection> | null = null;

  constructor(openConnection: () => Promise<Connection>) {
    this.openConnection = openConnection;
  }

  runRead<Result>(read: (database: Database) => Promise<Result>): Promise<Result> {
    return this.runOnConnection(({ database }) => read(database));
  }

  runWrite(write: (database: Database) => Promise<void>): Promise<void> {
    return this.runOnConnection(({ database, persist }) =>
      database.write(async () => {
        await write(database);
        await persist();
      }),
    );
  }

  private async runOnConnection<Result>(
    operation: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    this.connection ??= this.openConnection();
    try {
      return await operation(await this.connection);
    } catch (error) {
      // WatermelonDB keeps a failed batch in memory, where the next write would persist it.
      this.connection = null;
      throw error;
    }
  }
}
