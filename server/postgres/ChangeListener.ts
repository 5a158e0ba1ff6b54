import { clearTimeout, setTimeout } from 'node:timers';

import pg from 'pg';
import type { BaseLogger } from 'pino';

import { UserChanges } from '../sync/UserChanges';
import { createClientConfig } from './connection';
import { USER_CHANGE_CHANNEL } from './schema';

const RECONNECT_DELAY_MS = 500;

/** Receives the change notifications of all instances, on one connection outside the pool. */
export class ChangeListener {
  readonly changes = new UserChanges();
  private readonly databaseUrl: string;
  private readonly logger: BaseLogger;
  private client: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(databaseUrl: string, logger: BaseLogger) {
    this.databaseUrl = databaseUrl;
    this.logger = logger;
  }

  /** Never rejects: after any failure it connects again, until `close` is called. */
  async connect(): Promise<void> {
    const client = new pg.Client(createClientConfig(this.databaseUrl));
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.changes.notifyUser(payload));
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${USER_CHANGE_CHANNEL}`);
      // Notifications that were sent while there was no connection are lost.
      this.changes.notifyAllUsers();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (this.client !== failedClient) return;
    this.logger.warn({ err: error }, 'The LISTEN connection failed; reconnecting');
    void this.close();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
