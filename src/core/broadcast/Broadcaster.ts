import { action, compareStructural, makeObservable, observableRef, reaction } from 'mobx';

import { formatLabeledPair, getBeaconKey, type IBeacon } from '../beacon/identity';
import { sleep, type Clock } from '../common/Clock';
import { Emitter } from '../common/Emitter';
import { describeError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import { formatDbm } from '../common/text';
import { createErrorEvent, type LogWriter } from '../log/LogEvent';
import { BLOCKER_TITLES, BlockedError, findBluetoothBlocker } from '../radio/blockers';
import type { Radio } from '../radio/Radio';
import type { RadioAccess } from '../radio/RadioAccess';
import { withRadioTimeout } from '../radio/radioTimeout';
import { BACKGROUND_REASON, BackgroundError, isRadioSuspended } from '../radio/suspension';
import type { AppLifecycle } from '../system/AppLifecycle';

export const POWER_UPDATE_INTERVAL_MS = 250;

export interface Broadcast {
  /** What requested the broadcast: a saved beacon, a scenario, or a link or command line. */
  readonly source: { readonly kind: 'beacon' | 'scenario' | 'direct'; readonly id: string };
  readonly label: string;
  readonly beacon: IBeacon;
}

/** A broadcast that ended although nobody stopped it. */
export interface Interruption {
  readonly broadcast: Broadcast;
  readonly cause: 'background' | 'bluetooth' | 'radio';
  /** The cause in the user's words. */
  readonly reason: string;
}

interface Dependencies {
  readonly radio: Radio;
  readonly access: RadioAccess;
  readonly lifecycle: AppLifecycle;
  readonly clock: Clock;
  readonly log: LogWriter;
}

export function describeBroadcast({ label, beacon }: Broadcast): string {
  return formatLabeledPair(label, beacon);
}

function isContinuation(previous: Broadcast | null, next: Broadcast | null): boolean {
  if (!previous || !next) return false;
  return (
    previous.source.id === next.source.id &&
    getBeaconKey(previous.beacon) === getBeaconKey(next.beacon)
  );
}

/**
 * Owns the device's single advertisement. Radio calls run one at a time, and a request that a newer
 * one has superseded is skipped, so any burst of calls ends in the state of the last.
 */
export class Broadcaster {
  /** The latest request. It differs from `live` while the radio is working. */
  requested: Broadcast | null = null;
  /** What the radio has confirmed. */
  live: Broadcast | null = null;

  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();
  private readonly interruptions = new Emitter<Interruption>();
  private lastAdvertisedAtMs = -Infinity;
  private startCount = 0;

  readonly onInterruption = this.interruptions.subscribe;

  constructor(dependencies: Dependencies) {
    const { radio, access, lifecycle } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, 'setRequested' | 'setLive' | 'confirmStop' | 'interrupt'>(this, {
      requested: observableRef,
      live: observableRef,
      setRequested: action,
      setLive: action,
      confirmStop: action,
      interrupt: action,
    });

    radio.onAdvertisingLost((error) => {
      this.logError(error);
      this.interrupt('radio', describeError(error));
    });
    reaction(
      () => findBluetoothBlocker(access.status),
      (blocker, previousBlocker) => {
        if (blocker && !previousBlocker) this.interrupt('bluetooth', BLOCKER_TITLES[blocker]);
      },
    );
    lifecycle.onForegroundChange(() => {
      if (isRadioSuspended(radio, lifecycle)) this.interrupt('background', BACKGROUND_REASON);
    });
  }

  /**
   * Starts `broadcast`, replacing or updating the current one. Resolves when the radio confirms it
   * or a newer request supersedes it. After a rejection nothing is live.
   */
  start(broadcast: Broadcast): Promise<void> {
    // A copy gives each request its own identity, even if the caller passes one object twice.
    const request = { ...broadcast };
    this.startCount++;
    this.setRequested(request);
    return this.queue.run(async () => {
      try {
        await this.applyRequest(request);
      } catch (error) {
        // RadioAccess has logged a power-off, which also fails the radio call in flight.
        const isPoweredOff = this.dependencies.access.status.bluetooth === 'off';
        if (!isPoweredOff && !(error instanceof BlockedError)) this.logError(error);
        if (this.requested === request) this.setRequested(null);
        await this.stopRadio(describeError(error));
        throw error;
      }
    });
  }

  /** Rejects, and leaves the broadcast live, if the radio fails to stop. */
  stop(reason?: string): Promise<void> {
    const { startCount } = this;
    this.setRequested(null);
    return this.queue.run(async () => {
      const isSuperseded = this.startCount !== startCount;
      if (isSuperseded) return;
      // Set again, because an earlier stop that failed meanwhile has restored the request.
      this.setRequested(null);
      await this.stopRadio(reason);
    });
  }

  private async applyRequest(request: Broadcast): Promise<void> {
    const { radio, lifecycle, access, clock } = this.dependencies;
    if (this.requested !== request) return;
    if (isRadioSuspended(radio, lifecycle)) throw new BackgroundError('Open the app to broadcast');
    if (compareStructural(this.live?.beacon, request.beacon)) return this.setLive(request);

    if (!this.live) await access.requireAccess('broadcast');
    const throttleMs = this.lastAdvertisedAtMs + POWER_UPDATE_INTERVAL_MS - clock.getMonotonicMs();
    if (isContinuation(this.live, request) && throttleMs > 0)
      await this.waitForThrottle(throttleMs);
    if (this.requested === request) await this.advertise(request);
  }

  /** Ends early on an interruption, because timers do not fire in the background. */
  private async waitForThrottle(delayMs: number): Promise<void> {
    let unsubscribe = (): void => undefined;
    const interrupted = new Promise((resolve) => (unsubscribe = this.onInterruption(resolve)));
    await Promise.race([sleep(this.dependencies.clock, delayMs), interrupted]);
    unsubscribe();
  }

  private async advertise(request: Broadcast): Promise<void> {
    const { radio, access, clock } = this.dependencies;
    this.lastAdvertisedAtMs = clock.getMonotonicMs();
    const confirmation = radio.advertise(request.beacon).catch((error: unknown) => {
      // A refusal also ends the previous advertisement. After a timeout that is not known.
      this.setLive(null, describeError(error));
      throw error;
    });
    await withRadioTimeout(clock, confirmation);
    // A confirmation that arrives after a power-off is out of date.
    if (access.status.bluetooth === 'on') this.setLive(request);
  }

  private async stopRadio(reason: string | undefined): Promise<void> {
    const { radio, clock } = this.dependencies;
    try {
      const confirmation = radio.stopAdvertising().then(() => this.confirmStop(reason));
      await withRadioTimeout(clock, confirmation);
    } catch (error) {
      this.logError(error);
      if (!this.requested) this.setRequested(this.live);
      throw error;
    }
  }

  private confirmStop(reason: string | undefined): void {
    // The confirmation can arrive after the timeout, which has restored the request.
    if (this.requested === this.live) this.setRequested(null);
    this.setLive(null, reason);
  }

  private interrupt(cause: Interruption['cause'], reason: string): void {
    const broadcast = this.requested;
    // In the background the advertisement continues until the radio confirms the stop.
    if (cause !== 'background') this.setLive(null, reason);
    if (!broadcast) return;
    // stopRadio has logged a failure, and the broadcast then still shows as live.
    this.stop(reason).catch(() => undefined);
    this.interruptions.emit({ broadcast, cause, reason });
  }

  private setRequested(broadcast: Broadcast | null): void {
    this.requested = broadcast;
  }

  private setLive(broadcast: Broadcast | null, stopReason?: string): void {
    const { log } = this.dependencies;
    const previous = this.live;
    this.live = broadcast;
    if (isContinuation(previous, broadcast)) return;
    if (previous) {
      const message = `Stopped ${describeBroadcast(previous)}${stopReason ? `. ${stopReason}` : ''}`;
      log.addEvent({ ...previous.beacon, type: 'broadcast_stopped', message });
    }
    if (broadcast) {
      const power = formatDbm(broadcast.beacon.measuredPower);
      const message = `Broadcasting ${describeBroadcast(broadcast)} at ${power}`;
      log.addEvent({ ...broadcast.beacon, type: 'broadcast_started', message });
    }
  }

  private logError(error: unknown): void {
    this.dependencies.log.addEvent(createErrorEvent(error));
  }
}
