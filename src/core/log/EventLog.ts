import { action, computed, createAtom, makeObservable, observableRef } from 'mobx';

import type { CancelTimer, Clock } from '../common/Clock';
import { describeError, UserError } from '../common/errors';
import type { Random } from '../common/Random';
import { SerialQueue } from '../common/SerialQueue';
import type { Notices } from '../notices/Notices';
import type { AppLifecycle } from '../system/AppLifecycle';
import {
  compareEvents,
  type LogEvent,
  type LogEventInput,
  type LogSession,
  type LogWriter,
} from './LogEvent';
import type { LogStorage } from './LogStorage';

export const MAX_EVENT_COUNT = 5_000;
export const MAX_SESSION_COUNT = 10;
const FLUSH_DELAY_MS = 250;

interface Dependencies {
  readonly logStorage: LogStorage;
  readonly clock: Clock;
  readonly random: Random;
  readonly lifecycle: AppLifecycle;
  readonly notices: Notices;
}

/** The log of this launch, written behind in batches, and read access to earlier launches. */
export class EventLog implements LogWriter {
  readonly session: LogSession;
  /** Newest first. A launch that logged nothing is not stored, so it displaces no session. */
  earlierSessions: readonly LogSession[];

  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();
  private readonly atom = createAtom('EventLog');
  /** A ring buffer indexed by `sequence % MAX_EVENT_COUNT`. */
  private readonly buffer: LogEvent[] = [];
  private minSequence = 0;
  private nextSequence = 0;
  private storedRange = { minSequence: 0, nextSequence: 0 };
  private cancelFlushTimer: CancelTimer | null = null;
  private hasReportedFailure = false;

  /** Never rejects: an unreadable log must not make the library inaccessible. */
  static async open(dependencies: Dependencies): Promise<EventLog> {
    const storedSessions = await dependencies.logStorage.readSessions().catch((cause: unknown) => {
      const detail = describeError(cause);
      dependencies.notices.showError(new UserError('Could not open earlier logs', { detail }));
      return [];
    });
    return new EventLog(dependencies, storedSessions);
  }

  private constructor(dependencies: Dependencies, storedSessions: LogSession[]) {
    const { clock, random, lifecycle } = dependencies;
    this.dependencies = dependencies;
    this.session = { id: random.createUuid(), startedAt: clock.getEpochMs() };
    this.earlierSessions = storedSessions.sort((left, right) => right.startedAt - left.startedAt);
    makeObservable<this, 'dropSessions'>(this, {
      events: computed,
      earlierSessions: observableRef,
      dropSessions: action,
    });
    lifecycle.onForegroundChange(() => void this.flushAndReportFailure());
  }

  /** The events of this session, oldest first. */
  get events(): readonly LogEvent[] {
    this.atom.reportObserved();
    return this.getEventsFrom(this.minSequence).sort(compareEvents);
  }

  addEvent(input: LogEventInput): void {
    const { clock, random, lifecycle } = this.dependencies;
    const sequence = this.nextSequence++;
    this.buffer[sequence % MAX_EVENT_COUNT] = {
      id: input.id ?? random.createUuid(),
      sessionId: this.session.id,
      sequence,
      at: input.at ?? clock.getEpochMs(),
      type: input.type,
      uuid: input.uuid ?? null,
      major: input.major ?? null,
      minor: input.minor ?? null,
      message: input.message,
    };
    this.minSequence = Math.max(this.minSequence, this.nextSequence - MAX_EVENT_COUNT);
    this.atom.reportChanged();

    const flushEvents = (): void => void this.flushAndReportFailure();
    // Timers do not fire on a phone while the app is in the background.
    if (!lifecycle.isForeground()) flushEvents();
    else this.cancelFlushTimer ??= clock.setTimeout(flushEvents, FLUSH_DELAY_MS);
  }

  /** Returns the events of any session, oldest first. */
  async readEvents(sessionId: string): Promise<readonly LogEvent[]> {
    if (sessionId === this.session.id) return this.events;
    return (await this.dependencies.logStorage.readEvents(sessionId)).sort(compareEvents);
  }

  /** Returns those of the given events that exist, in any session. */
  async findEvents(eventIds: readonly string[]): Promise<LogEvent[]> {
    await this.flush();
    return this.dependencies.logStorage.findEvents(eventIds);
  }

  /** Empties the current session, or removes an earlier one. */
  async clearSession(sessionId: string): Promise<void> {
    if (sessionId !== this.session.id)
      return this.queue.run(() => this.removeSessions([sessionId]));
    this.minSequence = this.nextSequence;
    this.atom.reportChanged();
    await this.flush();
  }

  /** Resolves when every event added so far is durable. After a rejection the next call retries. */
  flush(): Promise<void> {
    this.cancelFlushTimer?.();
    this.cancelFlushTimer = null;
    return this.queue.run(async () => {
      const { minSequence, nextSequence, storedRange } = this;
      if (minSequence === storedRange.minSequence && nextSequence === storedRange.nextSequence) {
        return;
      }
      const events = this.getEventsFrom(Math.max(minSequence, storedRange.nextSequence));
      await this.dependencies.logStorage.appendEvents(this.session, events, minSequence);
      this.storedRange = { minSequence, nextSequence };

      const expiredSessions = this.earlierSessions.slice(MAX_SESSION_COUNT - 1);
      if (expiredSessions.length > 0)
        await this.removeSessions(expiredSessions.map(({ id }) => id));
    });
  }

  private async flushAndReportFailure(): Promise<void> {
    try {
      await this.flush();
      this.hasReportedFailure = false;
    } catch (cause) {
      if (this.hasReportedFailure) return;
      this.hasReportedFailure = true;
      const detail = `Share it before you close the app. (${describeError(cause)})`;
      this.dependencies.notices.showError(new UserError('Could not save the log', { detail }));
    }
  }

  private getEventsFrom(firstSequence: number): LogEvent[] {
    return Array.from(
      { length: this.nextSequence - firstSequence },
      (_, offset) => this.buffer[(firstSequence + offset) % MAX_EVENT_COUNT] as LogEvent,
    );
  }

  private async removeSessions(sessionIds: readonly string[]): Promise<void> {
    await this.dependencies.logStorage.removeSessions(sessionIds);
    this.dropSessions(sessionIds);
  }

  private dropSessions(sessionIds: readonly string[]): void {
    this.earlierSessions = this.earlierSessions.filter(({ id }) => !sessionIds.includes(id));
  }
}
