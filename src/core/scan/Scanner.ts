import {
  action,
  compareShallow,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';

import type { Proximity } from '../beacon/distance';
import { Emitter } from '../common/Emitter';
import { describeError, UserError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import type { CoreServices } from '../createCoreServices';
import { createErrorEvent } from '../log/LogEvent';
import { BLOCKER_TITLES, BlockedError, findBluetoothBlocker } from '../radio/blockers';
import { withRadioTimeout } from '../radio/radioTimeout';
import { BackgroundError, isRadioSuspended } from '../radio/suspension';
import type { SavedBeacons } from './SavedBeacons';
import {
  createBeaconLogEvent,
  createScanStartedEvent,
  createScanStoppedEvent,
} from './scanLogEvents';
import { ScanSession, type BeaconEvent } from './ScanSession';
import { parseTargetUuids, type ScanTargets } from './ScanTargets';
import type { Sighting } from './Sighting';

type ServiceName = 'radio' | 'access' | 'lifecycle' | 'clock' | 'log' | 'notices' | 'settings';

interface Dependencies extends Pick<CoreServices, ServiceName> {
  readonly scanTargets: ScanTargets;
  readonly savedBeacons: SavedBeacons;
}

type PrivateMember =
  'request' | 'setRequest' | 'beginSession' | 'setPaused' | 'endSession' | 'interrupt';

interface ScanRequest {
  readonly uuids: readonly string[];
}

/**
 * Owns the device's single scan. Radio calls run one at a time, and a request that a newer one has
 * superseded is skipped, so any burst of calls ends in the state of the last.
 */
export class Scanner {
  /** What the radio has confirmed. A scan is `paused` while the app is in the background. */
  phase: 'stopped' | 'scanning' | 'paused' = 'stopped';
  /** The current scan, or the last one, whose readings stay frozen. */
  session: ScanSession | null = null;
  /** Why the last scan ended although nobody stopped it, in the user's words. */
  interruptionReason: string | null = null;
  /** The number of `beacon_found` events since launch. */
  foundCount = 0;

  private request: ScanRequest | null = null;
  private confirmedRequest: ScanRequest | null = null;
  private interruptionCount = 0;
  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();
  private readonly sightings = new Emitter<Sighting>();

  /** Reports each sighting of a target UUID. Listeners run on the packet path. */
  readonly onSighting = this.sightings.subscribe;

  constructor(dependencies: Dependencies) {
    const { access, lifecycle } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, PrivateMember>(this, {
      phase: observable,
      session: observableRef,
      interruptionReason: observable,
      foundCount: observable,
      request: observableRef,
      counts: computedStruct,
      dismissInterruption: action,
      setRequest: action,
      beginSession: action,
      setPaused: action,
      endSession: action,
      interrupt: action,
    });

    reaction(
      () => access.getBlocker('scan'),
      (blocker, previousBlocker) => {
        if (!blocker || previousBlocker) return;
        // RadioAccess logs the loss of Bluetooth, once for the scan and the broadcast together.
        const isLogged = findBluetoothBlocker(access.status) !== null;
        if (this.request && !isLogged) this.logError(BLOCKER_TITLES[blocker]);
        this.interrupt(BLOCKER_TITLES[blocker]);
      },
    );
    lifecycle.onForegroundChange(() => this.applyLifecycleState());
  }

  /** True from the radio's confirmation until the scan ends, including a pause. */
  get isScanning(): boolean {
    return this.phase !== 'stopped';
  }

  /** True from `startScan` until `stopScan` or a failure, whatever the radio has confirmed. */
  get isRequested(): boolean {
    return this.request !== null;
  }

  /** The last choice. See `ScanTargets.resolveChoice` for the meaning of an empty one. */
  get targetUuids(): readonly string[] {
    return this.dependencies.scanTargets.chosenUuids;
  }

  /** All zero while no scan runs. */
  get counts(): Readonly<Record<Proximity, number>> {
    const sections = this.isScanning ? this.session?.sections : undefined;
    return {
      immediate: sections?.immediate.length ?? 0,
      near: sections?.near.length ?? 0,
      far: sections?.far.length ?? 0,
      unknown: sections?.unknown.length ?? 0,
    };
  }

  /**
   * Starts a new, empty scan, and stores `uuids` as the choice. Resolves when the radio confirms it
   * or a newer request supersedes it. After a failure of the radio, no scan runs.
   */
  async startScan(uuids?: readonly string[]): Promise<void> {
    const { scanTargets, notices } = this.dependencies;
    const chosenUuids = uuids ? parseTargetUuids(uuids) : this.targetUuids;
    const request = { uuids: scanTargets.resolveChoice(chosenUuids) };
    if (!scanTargets.isUsableChoice(chosenUuids)) {
      throw new UserError('Choose a UUID to scan for', {
        detail: 'This device hears only beacons whose UUID it is given.',
      });
    }
    // A storage failure is reported, but does not prevent the scan.
    if (uuids) scanTargets.storeChoice(chosenUuids).catch((error) => notices.showError(error));

    this.setRequest(request);
    await this.queue.run(async () => {
      try {
        await this.applyRequest(request);
      } catch (error) {
        // Whatever superseded the request has queued its own radio call.
        if (this.request !== request) throw error;
        if (!(error instanceof BlockedError)) this.logError(error);
        this.setRequest(null);
        await this.stopRadio(describeError(error));
        throw error;
      }
    });
  }

  /** Rejects, and leaves the scan running, if the radio fails to stop. */
  stopScan(): Promise<void> {
    this.setRequest(null);
    return this.queue.run(async () => {
      if (!this.request) await this.stopRadio();
    });
  }

  /** Stores a new choice, and restarts a running scan with it. */
  async changeTargets(uuids: readonly string[]): Promise<void> {
    if (compareShallow(uuids, this.targetUuids)) return;
    if (this.isRequested) await this.startScan(uuids);
    else await this.dependencies.scanTargets.storeChoice(parseTargetUuids(uuids));
  }

  dismissInterruption(): void {
    this.interruptionReason = null;
  }

  private async applyRequest(request: ScanRequest): Promise<void> {
    const { access, clock, settings } = this.dependencies;
    if (this.request !== request) return;
    if (this.isSuspended()) throw new BackgroundError('Open the app to scan');
    await access.requireAccess('scan');
    if (this.request !== request) return;

    // The radio call ends the previous scan, whether it succeeds or fails.
    this.endSession();
    const session = new ScanSession(request.uuids, {
      clock,
      settings,
      onSighting: (sighting) => this.sightings.emit(sighting),
      onBeaconEvent: (event) => this.logBeaconEvent(event),
    });
    const initialInterruptionCount = this.interruptionCount;
    await this.startRadio(request, session);
    // A confirmation that arrives after an interruption is out of date. A request that was merely
    // superseded is running, and stays so if the queued stop fails.
    if (this.interruptionCount !== initialInterruptionCount) return;
    this.beginSession(request, session);
    this.applyLifecycleState();
  }

  private startRadio(request: ScanRequest, session: ScanSession): Promise<void> {
    const { radio, clock } = this.dependencies;
    return withRadioTimeout(
      clock,
      radio.startScan(session.targetUuids, {
        onPacket: (packet) => session.addPacket(packet),
        onRangedBeacon: (beacon) => session.addRangedBeacon(beacon),
        onError: (error) => this.failRequest(request, error),
      }),
    );
  }

  private async stopRadio(reason?: string): Promise<void> {
    try {
      await withRadioTimeout(this.dependencies.clock, this.dependencies.radio.stopScan());
      this.endSession(reason);
    } catch (error) {
      this.logError(error);
      if (!this.request && this.isScanning) this.setRequest(this.confirmedRequest);
      this.applyLifecycleState();
      throw error;
    }
  }

  private applyLifecycleState(): void {
    const { request, session } = this;
    const { radio, access, clock } = this.dependencies;
    if (!request || !session || request !== this.confirmedRequest) return;
    // Synchronous, because a phone can suspend the process before a queued task runs.
    if (this.isSuspended()) this.setPaused(true);
    if (this.phase !== 'paused') return;

    this.queue
      .run(async () => {
        if (this.isSuspended()) return withRadioTimeout(clock, radio.stopScan());
        // A permission revoked in the background interrupts the scan through the reaction.
        await access.refreshStatus();
        if (this.request !== request || this.phase !== 'paused') return;
        await this.startRadio(request, session);
        if (this.request === request && !this.isSuspended()) this.setPaused(false);
      })
      .catch((error: unknown) => this.failRequest(request, error));
  }

  private failRequest(request: ScanRequest, error: unknown): void {
    if (this.request !== request && this.confirmedRequest !== request) return;
    this.logError(error);
    if (this.request === request) this.interrupt(describeError(error));
    else this.endSession(describeError(error));
  }

  private interrupt(reason: string): void {
    this.interruptionCount++;
    this.endSession(reason);
    if (!this.request) return;
    // stopRadio logs its own failure.
    this.stopScan().catch(() => undefined);
    this.interruptionReason = reason;
  }

  private setRequest(request: ScanRequest | null): void {
    this.request = request;
    this.interruptionReason = null;
  }

  private beginSession(request: ScanRequest, session: ScanSession): void {
    this.session = session;
    this.confirmedRequest = request;
    this.dependencies.log.addEvent(createScanStartedEvent(session.targetUuids));
    this.setPaused(false);
  }

  private setPaused(isPaused: boolean): void {
    this.phase = isPaused ? 'paused' : 'scanning';
    if (isPaused) this.session?.pause();
    else this.session?.resume();
  }

  private endSession(reason?: string): void {
    if (!this.isScanning) return;
    this.session?.stop();
    this.phase = 'stopped';
    this.confirmedRequest = null;
    this.dependencies.log.addEvent(createScanStoppedEvent(reason));
  }

  private logBeaconEvent(event: BeaconEvent): void {
    const { log, savedBeacons, settings } = this.dependencies;
    if (event.type === 'beacon_found') this.foundCount++;
    const label = savedBeacons.findLabel(event.beacon);
    log.addEvent(createBeaconLogEvent(event, label, settings.value.staleSeconds));
  }

  private logError(error: unknown): void {
    this.dependencies.log.addEvent(createErrorEvent(error));
  }

  private isSuspended(): boolean {
    return isRadioSuspended(this.dependencies.radio, this.dependencies.lifecycle);
  }
}
