import { Q, type Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { LogEvent, LogSession } from '../../core/log/LogEvent';
import type { LogStorage } from '../../core/log/LogStorage';
import type { ConnectionManager } from './Connection';
import { EVENT_TABLE, SESSION_TABLE } from './logSchema';
import { createRawRecord, fetchIds, fetchRows } from './rawRecords';
import type { IdentifiedRow, TableDefinition } from './tableDefinition';

const SESSION_ID_COLUMN = EVENT_TABLE.columns.sessionId.name;
const SEQUENCE_COLUMN = EVENT_TABLE.columns.sequence.name;

function createInsertion<Row extends IdentifiedRow>(
  table: TableDefinition<Row>,
  row: Row,
): BatchOperation {
  return ['create', table.name, createRawRecord(table, row)];
}

async function createRemovals(
  database: Database,
  tableName: string,
  ...where: Q.Clause[]
): Promise<BatchOperation[]> {
  const ids = await fetchIds(database, tableName, ...where);
  return ids.map((id) => ['destroyPermanently', tableName, id]);
}

export class WatermelonLogStorage implements LogStorage {
  private readonly connections: ConnectionManager;

  constructor(connections: ConnectionManager) {
    this.connections = connections;
  }

  readSessions(): Promise<LogSession[]> {
    return this.readRows(SESSION_TABLE);
  }

  readEvents(sessionId: string): Promise<LogEvent[]> {
    return this.readRows(EVENT_TABLE, Q.where(SESSION_ID_COLUMN, sessionId));
  }

  findEvents(eventIds: readonly string[]): Promise<LogEvent[]> {
    return this.readRows(EVENT_TABLE, Q.where('id', Q.oneOf([...eventIds])));
  }

  appendEvents(
    session: LogSession,
    events: readonly LogEvent[],
    minSequence: number,
  ): Promise<void> {
    const isDropped = Q.and(
      Q.where(SEQUENCE_COLUMN, Q.lt(minSequence)),
      Q.where(SESSION_ID_COLUMN, session.id),
    );
    return this.connections.runTask(async ({ database, commit }) => {
      const storedSessionIds = await fetchIds(database, SESSION_TABLE.name);
      // The query scans the whole table, and cannot match while minSequence is 0.
      const removals =
        minSequence > 0 ? await createRemovals(database, EVENT_TABLE.name, isDropped) : [];
      await commit([
        ...(storedSessionIds.includes(session.id) ? [] : [createInsertion(SESSION_TABLE, session)]),
        ...removals,
        ...events.map((event) => createInsertion(EVENT_TABLE, event)),
      ]);
    });
  }

  removeSessions(sessionIds: readonly string[]): Promise<void> {
    const isRemoved = Q.oneOf([...sessionIds]);
    return this.connections.runTask(async ({ database, commit }) => {
      const removals = await Promise.all([
        createRemovals(database, SESSION_TABLE.name, Q.where('id', isRemoved)),
        createRemovals(database, EVENT_TABLE.name, Q.where(SESSION_ID_COLUMN, isRemoved)),
      ]);
      await commit(removals.flat());
    });
  }

  private readRows<Row extends IdentifiedRow>(
    table: TableDefinition<Row>,
    ...where: Q.Clause[]
  ): Promise<Row[]> {
    return this.connections.runTask(({ database }) => fetchRows(database, table, ...where));
  }
}
