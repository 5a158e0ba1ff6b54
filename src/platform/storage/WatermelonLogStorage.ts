import { Q, type Database, type Model } from '@nozbe/watermelondb';

import type { LogEvent, LogSession } from '../../core/log/LogEvent';
import type { LogStorage } from '../../core/log/LogStorage';
import type { ConnectionManager } from './Connection';
import { EVENT_TABLE, SESSION_TABLE } from './logSchema';
import {
  getColumnValues,
  readRow,
  type IdentifiedRow,
  type TableDefinition,
} from './tableDefinition';

const SESSION_ID_COLUMN = EVENT_TABLE.columns.sessionId.name;
const SEQUENCE_COLUMN = EVENT_TABLE.columns.sequence.name;

function fetchRecords(database: Database, table: string, ...where: Q.Clause[]): Promise<Model[]> {
  return database.get(table).query(where).fetch();
}

function prepareCreate<Row extends IdentifiedRow>(
  database: Database,
  table: TableDefinition<Row>,
  row: Row,
): Model {
  const values = { id: row.id, ...getColumnValues(table, row) };
  return database.get(table.name).prepareCreateFromDirtyRaw(values);
}

function prepareRemoval(records: readonly Model[]): Model[] {
  return records.map((record) => record.prepareDestroyPermanently());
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
    return this.connections.runWrite(async (database) => {
      const [storedSessions, droppedEvents] = await Promise.all([
        fetchRecords(database, SESSION_TABLE.name, Q.where('id', session.id)),
        fetchRecords(
          database,
          EVENT_TABLE.name,
          Q.where(SEQUENCE_COLUMN, Q.lt(minSequence)),
          Q.where(SESSION_ID_COLUMN, session.id),
        ),
      ]);
      await database.batch([
        ...(storedSessions.length === 0 ? [prepareCreate(database, SESSION_TABLE, session)] : []),
        ...prepareRemoval(droppedEvents),
        ...events.map((event) => prepareCreate(database, EVENT_TABLE, event)),
      ]);
    });
  }

  removeSessions(sessionIds: readonly string[]): Promise<void> {
    const isRemoved = Q.oneOf([...sessionIds]);
    return this.connections.runWrite(async (database) => {
      const records = await Promise.all([
        fetchRecords(database, SESSION_TABLE.name, Q.where('id', isRemoved)),
        fetchRecords(database, EVENT_TABLE.name, Q.where(SESSION_ID_COLUMN, isRemoved)),
      ]);
      await database.batch(prepareRemoval(records.flat()));
    });
  }

  private readRows<Row extends IdentifiedRow>(
    table: TableDefinition<Row>,
    ...where: Q.Clause[]
  ): Promise<Row[]> {
    return this.connections.runRead(async (database) => {
      const records = await fetchRecords(database, table.name, ...where);
      return records.map((record) => readRow(table, record));
    });
  }
}
