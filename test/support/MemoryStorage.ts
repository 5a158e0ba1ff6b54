import type { LogEvent, LogSession } from '../../src/core/log/LogEvent';
import type { LogStorage } from '../../src/core/log/LogStorage';
import type { RecordingStorage } from '../../src/core/recording/RecordingStorage';
import { createChangeSet, TABLE_NAMES, type Storage } from '../../src/core/storage/Storage';

export class MemoryStorage implements Storage {
  /** While set, every commit rejects with it. */
  writeError: Error | null = null;
  private readonly tables = createChangeSet();

  async readTable(table) {
    return [...this.tables[table].values()];
  }

  async commit(changes) {
    if (this.writeError) throw this.writeError;
    for (const table of TABLE_NAMES) {
      for (const [id, row] of changes[table]) {
        if (row) this.tables[table].set(id, row);
        else this.tables[table].delete(id);
      }
    }
  }
}

export class MemoryLogStorage implements LogStorage {
  /** While set, every write rejects with it. */
  writeError: Error | null = null;
  private readonly sessions = new Map<string, LogSession>();
  private events: LogEvent[] = [];

  async readSessions() {
    return [...this.sessions.values()];
  }

  async readEvents(sessionId) {
    return this.events.filter((event) => event.sessionId === sessionId);
  }

  async findEvents(eventIds) {
    return this.events.filter((event) => eventIds.includes(event.id));
  }

  async appendEvents(session, events, minSequence) {
    if (this.writeError) throw this.writeError;
    this.sessions.set(session.id, session);
    this.events = [...this.events, ...events].filter(
      (event) => event.sessionId !== session.id || event.sequence >= minSequence,
    );
  }

  async removeSessions(sessionIds) {
    if (this.writeError) throw this.writeError;
    for (const sessionId of sessionIds) this.sessions.delete(sessionId);
    this.events = this.events.filter((event) => !sessionIds.includes(event.sessionId));
  }
}

export class MemoryRecordingStorage implements RecordingStorage {
  /** While set, every write rejects with it. */
  writeError: Error | null = null;
  private text = '';

  async readText() {
    return this.text;
  }

  async appendText(text) {
    if (this.writeError) throw this.writeError;
    this.text += text;
  }

  async clearText() {
    if (this.writeError) throw this.writeError;
    this.text = '';
  }
}
