import type { Broadcaster } from '../broadcast/Broadcaster';
import type { CancelTimer, Clock } from '../common/Clock';
import { findSegment, type ScheduledStep, type Timeline } from './Timeline';

interface Options {
  readonly broadcaster: Broadcaster;
  readonly clock: Clock;
  readonly scenarioId: string;
  readonly timeline: Timeline;
  /** The playback time to start from. */
  readonly offsetMs: number;
  /** Called before each radio request, including each value of a ramp. */
  onRequest(scheduled: ScheduledStep): void;
  onConfirmation(scheduled: ScheduledStep): void;
  onFailure(error: unknown): void;
  onFinish(): void;
}

/**
 * Drives the broadcaster through one uninterrupted interval of a timeline. Every deadline derives
 * from one origin, so neither a late timer nor a slow radio delays the steps that follow.
 */
export class StepScheduler {
  isAwaitingRadio = false;

  private readonly options: Options;
  private readonly originMs: number;
  private cancelTimer: CancelTimer | null = null;
  private isCancelled = false;

  constructor(options: Options) {
    this.options = options;
    this.originMs = options.clock.getMonotonicMs() - options.offsetMs;
  }

  getElapsedMs(): number {
    return Math.round(this.options.clock.getMonotonicMs() - this.originMs);
  }

  /** Applies the segment that is due, and schedules the next one. */
  advance(): void {
    this.applyDueSegment().catch((error: unknown) => {
      if (!this.isCancelled) this.options.onFailure(error);
    });
  }

  cancel(): void {
    this.isCancelled = true;
    this.cancelTimer?.();
  }

  private async applyDueSegment(): Promise<void> {
    const { clock, timeline } = this.options;
    const elapsedMs = this.getElapsedMs();
    const scheduled = timeline.findStep(elapsedMs);
    if (!scheduled) return this.options.onFinish();

    const { measuredPower, endMs } = findSegment(scheduled, elapsedMs);
    this.options.onRequest(scheduled);
    this.isAwaitingRadio = true;
    await this.updateRadio(scheduled, measuredPower);
    this.isAwaitingRadio = false;
    if (this.isCancelled) return;

    const delayMs = Math.max(0, endMs - this.getElapsedMs());
    this.cancelTimer = clock.setTimeout(() => this.advance(), delayMs);
    this.options.onConfirmation(scheduled);
  }

  private updateRadio({ step }: ScheduledStep, measuredPower: number | null): Promise<void> {
    const { broadcaster, scenarioId } = this.options;
    if (!step.beacon || measuredPower === null) return broadcaster.stop();
    const { label, proximityUuid, major, minor } = step.beacon;
    return broadcaster.start({
      source: { kind: 'scenario', id: scenarioId },
      label,
      beacon: { uuid: proximityUuid, major, minor, measuredPower },
    });
  }
}
