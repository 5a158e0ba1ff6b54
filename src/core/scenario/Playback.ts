import type { Broadcast, Interruption } from '../broadcast/Broadcaster';
import type { Scenario } from './model';
import type { ScheduledStep, Timeline } from './Timeline';

export interface Pause {
  /** Null for a pause that the user requested. */
  readonly interruption: Omit<Interruption, 'broadcast'> | null;
  readonly elapsedMs: number;
}

export interface Playback {
  readonly scenarioId: string;
  /** The scenario as it was when it started. Later edits do not affect the playback. */
  readonly scenario: Scenario;
  readonly timeline: Timeline;
  readonly current: ScheduledStep;
  /** Null while playing. */
  readonly pause: Pause | null;
}

export interface StepStart {
  readonly scenario: Scenario;
  readonly scheduled: ScheduledStep;
  /** The playback time at which the radio confirmed the step. */
  readonly elapsedMs: number;
}

export type PlaybackEvent =
  | ({ readonly type: 'step-started' } & StepStart)
  /** The radio or the process stalled for longer than one or more steps lasted. */
  | { readonly type: 'steps-missed'; readonly firstMissed: ScheduledStep }
  | { readonly type: 'broadcast-replaced'; readonly broadcast: Broadcast }
  | { readonly type: 'interrupted'; readonly reason: string; readonly scenario: Scenario }
  | { readonly type: 'failed'; readonly error: unknown }
  | {
      readonly type: 'ended';
      readonly outcome: 'finished' | 'stopped' | 'replaced';
      readonly scenario: Scenario;
    };
