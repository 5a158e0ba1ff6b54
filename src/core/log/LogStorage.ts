import type { LogEvent, LogSession } from './LogEvent';

/** A database of its own, so that writing the log never delays an edit. */
export interface LogStorage {
  readSessions(): Promise<LogSession[]>;
  readEvents(sessionId: string): Promise<LogEvent[]>;
  /** Returns those of the given events that exist, in any session. */
  findEvents(eventIds: readonly string[]): Promise<LogEvent[]>;
  /**
   * Stores `session` if it is new, appends `events`, and removes the session's events whose
   * sequence is below `minSequence`. Atomic, and durable when it resolves.
   */
  appendEvents(
    session: LogSession,
    events: readonly LogEvent[],
    minSequence: number,
  ): Promise<void>;
  removeSessions(sessionIds: readonly string[]): Promise<void>;
}
