import { action, compareStructural, computed, makeObservable, observableRef, reaction } from 'mobx';

import { type Broadcaster } from '../broadcast/Broadcaster';
import type { Clock } from '../common/Clock';
import { Emitter } from '../common/Emitter';
import { describeError, UserError } from '../common/errors';
import { BLOCKER_TITLES, findBluetoothBlocker } from '../radio/blockers';
import type { Radio } from '../radio/Radio';
import type { RadioAccess } from '../radio/RadioAccess';
import { BACKGROUND_REASON, BackgroundError, isRadioSuspended } from '../radio/suspension';
import type { AppLifecycle } from '../system/AppLifecycle';
import type { Scenario } from './model';
import type { Pause, Playback, PlaybackEvent } from './Playback';
import { StepScheduler } from './StepScheduler';
import { Timeline, type ScheduledStep } from './Timeline';

interface Dependencies {
  readonly access: RadioAccess;
  readonly broadcaster: Broadcaster;
  readonly clock: Clock;
  readonly lifecycle: AppLifecycle;
  readonly radio: Radio;
}

/**
 * Plays one scenario at a time through the broadcaster. `play` and `resume` reject when they cannot
 * begin; every later radio failure is reported as a `failed` event.
 */
export class ScenarioPlayer {
  /** Null while nothing is playing or paused. */
  playback: Playback | null = null;

  private readonly dependencies: Dependencies;
  private readonly events = new Emitter<PlaybackEvent>();
  /** Non-null exactly while playing. */
  private scheduler: StepScheduler | null = null;
  /** Incremented on each state change, which invalidates a command that is awaiting a prompt. */
  private generation = 0;
  /** The end of the last step that was reported or skipped. */
  private reportedUntilMs = 0;

  readonly onEvent = this.events.subscribe;

  constructor(dependencies: Dependencies) {
    const { access, broadcaster, lifecycle, radio } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, 'setPlayback'>(this, {
      playback: observableRef,
      isPlaying: computed,
      setPlayback: action,
    });

    broadcaster.onInterruption(({ cause, reason }) => this.pauseClock({ cause, reason }));
    // The broadcaster reports no interruption during silence, so its causes are observed too.
    reaction(
      () => findBluetoothBlocker(access.status),
      (blocker) => {
        if (blocker) this.pauseClock({ cause: 'bluetooth', reason: BLOCKER_TITLES[blocker] });
      },
    );
    lifecycle.onForegroundChange(() => {
      if (!isRadioSuspended(radio, lifecycle)) return;
      this.pauseClock({ cause: 'background', reason: BACKGROUND_REASON });
    });
    reaction(
      () => broadcaster.requested?.source,
      () => this.endIfOverridden(),
      { equals: compareStructural },
    );
  }

  /** True during silence too. */
  get isPlaying(): boolean {
    return this.playback?.pause === null;
  }

  /** Returns the playback time, limited to the current step. It is not observable. */
  getElapsedMs(): number {
    if (!this.playback) return 0;
    const { current, pause } = this.playback;
    return pause?.elapsedMs ?? Math.min(this.scheduler?.getElapsedMs() ?? 0, current.endMs);
  }

  /** Plays from the first step, replacing any other scenario or broadcast. */
  async play(scenarioId: string, scenario: Scenario): Promise<void> {
    const timeline = new Timeline(scenario);
    const current = timeline.findStep(0);
    if (!current) throw new UserError('This scenario has no steps', { detail: 'Add one first.' });

    await this.runWithAccess(() => {
      const previous = this.dependencies.broadcaster.requested;
      this.reportedUntilMs = 0;
      this.startClock({ scenarioId, scenario, timeline, current, pause: null }, 0);
      if (previous && previous.source.kind !== 'scenario') {
        this.events.emit({ type: 'broadcast-replaced', broadcast: previous });
      }
    });
  }

  /** Stops the clock and takes the beacon off the air. */
  async pause(): Promise<void> {
    if (!this.isPlaying) return;
    this.pauseClock(null);
    await this.releaseRadio('The scenario was paused');
  }

  async resume(): Promise<void> {
    if (!this.playback?.pause) return;
    await this.runWithAccess(() => {
      if (this.playback) this.startClock(this.playback, this.getElapsedMs());
    });
  }

  /** Moves to the start of the next step. A paused scenario stays paused. */
  async skipStep(): Promise<void> {
    const { playback } = this;
    if (!playback) return;
    const next = playback.timeline.findStep(playback.current.endMs);
    if (!next) return this.end('finished');
    this.reportedUntilMs = next.startMs;
    if (!playback.pause) return this.startClock(playback, next.startMs);
    const pause = { ...playback.pause, elapsedMs: next.startMs };
    this.setPlayback({ ...playback, current: next, pause });
  }

  stop(): Promise<void> {
    return this.end('stopped');
  }

  /** Calls `start` after the permission prompts, unless another command arrived meanwhile. */
  private async runWithAccess(start: () => void): Promise<void> {
    const { access, lifecycle, radio } = this.dependencies;
    const generation = ++this.generation;
    await access.requireAccess('broadcast');
    if (generation !== this.generation) return;
    if (isRadioSuspended(radio, lifecycle)) {
      throw new BackgroundError('Open the app to play a scenario');
    }
    start();
  }

  private startClock(playback: Playback, offsetMs: number): void {
    this.cancelScheduler();
    this.scheduler = new StepScheduler({
      ...this.dependencies,
      ...playback,
      offsetMs,
      onRequest: (current) => this.setPlayback({ ...playback, current, pause: null }),
      onConfirmation: (scheduled) => this.reportStep(playback, scheduled),
      onFailure: (error) => this.handleFailure(error),
      onFinish: () => {
        this.reportMissedSteps(playback.timeline, playback.timeline.durationMs);
        void this.end('finished');
      },
    });
    this.scheduler.advance();
  }

  private pauseClock(interruption: Pause['interruption']): void {
    const { playback } = this;
    if (!playback || playback.pause) return;
    const pause = { interruption, elapsedMs: this.getElapsedMs() };
    this.cancelScheduler();
    this.setPlayback({ ...playback, pause });
    if (interruption) {
      this.events.emit({
        type: 'interrupted',
        reason: interruption.reason,
        scenario: playback.scenario,
      });
    }
  }

  private async end(outcome: 'finished' | 'stopped' | 'replaced'): Promise<void> {
    const scenario = this.playback?.scenario;
    this.clearPlayback();
    if (!scenario) return;
    if (outcome !== 'replaced') await this.releaseRadio();
    this.events.emit({ type: 'ended', outcome, scenario });
  }

  /** Follows requests that other callers make of the broadcaster. */
  private endIfOverridden(): void {
    const { requested } = this.dependencies.broadcaster;
    if (!requested) {
      const expectsBeacon =
        this.scheduler?.isAwaitingRadio === false && this.playback?.current.step.beacon;
      if (expectsBeacon) void this.end('stopped');
    } else if (requested.source.kind !== 'scenario') {
      void this.end('replaced');
    } else if (!this.scheduler) {
      // The radio failed to stop, so "paused" would hide a beacon that is still on the air.
      this.clearPlayback();
    }
  }

  private reportStep({ scenario, timeline }: Playback, scheduled: ScheduledStep): void {
    // The broadcaster also resolves a request that another caller has superseded.
    this.endIfOverridden();
    if (!this.scheduler || scheduled.endMs <= this.reportedUntilMs) return;
    const elapsedMs = this.scheduler.getElapsedMs();
    this.reportMissedSteps(timeline, scheduled.startMs);
    this.reportedUntilMs = scheduled.endMs;
    this.events.emit({ type: 'step-started', scenario, scheduled, elapsedMs });
  }

  private reportMissedSteps(timeline: Timeline, untilMs: number): void {
    const firstMissed = timeline.findStep(this.reportedUntilMs);
    if (firstMissed && firstMissed.startMs < untilMs) {
      this.events.emit({ type: 'steps-missed', firstMissed });
    }
  }

  private handleFailure(error: unknown): void {
    this.events.emit({ type: 'failed', error });
    if (this.dependencies.broadcaster.live) this.clearPlayback();
    else this.pauseClock({ cause: 'radio', reason: describeError(error) });
  }

  private async releaseRadio(reason?: string): Promise<void> {
    try {
      await this.dependencies.broadcaster.stop(reason);
    } catch (error) {
      this.events.emit({ type: 'failed', error });
    }
  }

  private clearPlayback(): void {
    this.cancelScheduler();
    this.setPlayback(null);
  }

  private cancelScheduler(): void {
    this.generation++;
    this.scheduler?.cancel();
    this.scheduler = null;
  }

  private setPlayback(playback: Playback | null): void {
    this.playback = playback;
  }
}
