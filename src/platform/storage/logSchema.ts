import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { LogEvent, LogSession } from '../../core/log/LogEvent';
import { defineDatabase, type TableDefinition } from './tableDefinition';

export const SESSION_TABLE: TableDefinition<LogSession> = {
  name: 'log_sessions',
  columns: { startedAt: { name: 'started_at', type: 'number' } },
};

export const EVENT_TABLE: TableDefinition<LogEvent> = {
  name: 'log_events',
  columns: {
    sessionId: { name: 'session_id', type: 'string' },
    sequence: { name: 'sequence', type: 'number' },
    at: { name: 'at', type: 'number' },
    type: { name: 'type', type: 'string' },
    uuid: { name: 'uuid', type: 'string', isOptional: true },
    major: { name: 'major', type: 'number', isOptional: true },
    minor: { name: 'minor', type: 'number', isOptional: true },
    message: { name: 'message', type: 'string' },
  },
};

export const LOG_DATABASE = defineDatabase(
  [SESSION_TABLE, EVENT_TABLE],
  schemaMigrations({ migrations: [] }),
);
