import { describeError } from '../common/errors';

export const LOG_EVENT_TYPES = [
  'scan_started',
  'scan_stopped',
  'beacon_found',
  'beacon_stale',
  'beacon_returned',
  'broadcast_started',
  'broadcast_stopped',
  'scenario_step',
  'region_enter',
  'region_exit',
  'error',
] as const;

export type LogEventType = (typeof LOG_EVENT_TYPES)[number];

/** One launch of the app. */
export interface LogSession {
  readonly id: string;
  readonly startedAt: number;
}

export interface LogEvent {
  readonly id: string;
  readonly sessionId: string;
  /** Insertion order within the session. It orders events that have the same `at`. */
  readonly sequence: number;
  /** Epoch milliseconds. */
  readonly at: number;
  readonly type: LogEventType;
  readonly uuid: string | null;
  readonly major: number | null;
  readonly minor: number | null;
  readonly message: string;
}

export type LogEventInput = Pick<LogEvent, 'type' | 'message'> &
  Partial<Pick<LogEvent, 'id' | 'at' | 'uuid' | 'major' | 'minor'>>;

export interface LogWriter {
  addEvent(input: LogEventInput): void;
}

export function compareEvents(left: LogEvent, right: LogEvent): number {
  return left.at - right.at || left.sequence - right.sequence;
}

export function createErrorEvent(error: unknown): LogEventInput {
  return { type: 'error', message: describeError(error) };
}
