import { action, compareStructural, makeObservable, observableStruct, reaction } from 'mobx';

import type { CancelTimer } from '../common/Clock';
import { describeError } from '../common/errors';
import type { CoreServices } from '../createCoreServices';
import { listWatchGroups } from './listWatchGroups';
import type { PhoneState, Reply } from './messages';
import { runWatchCommand, type CommandDependencies } from './runWatchCommand';
import type { WatchLink, WatchStatus } from './WatchLink';

const COUNTS_INTERVAL_MS = 1_000;

type Dependencies = CommandDependencies &
  Pick<CoreServices, 'broadcaster' | 'clock' | 'lifecycle' | 'log'> & {
    readonly watchLink: WatchLink;
  };

type ScanCounts = Pick<PhoneState, 'counts' | 'foundCount'>;
type Activity = Pick<PhoneState, 'groups' | 'omittedGroupCount' | 'liveBeacon' | 'scanning'>;

/** The phone's side of the watch: publishes the state and replies to commands. */
export class WatchRemote {
  private status: WatchStatus = { isAppInstalled: false, isReachable: false };
  private readonly dependencies: Dependencies;
  private revision = 0;
  private lastPublishedAtMs = -Infinity;
  private cancelCountsTimer: CancelTimer | null = null;
  private hasLoggedFailure = false;

  constructor(dependencies: Dependencies) {
    const { lifecycle, watchLink } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, 'status' | 'setStatus'>(this, {
      status: observableStruct,
      setStatus: action,
    });

    reaction(
      () => this.getActivity(),
      () => this.publishState(),
      { equals: compareStructural },
    );
    reaction(
      () => this.getScanCounts(),
      () => this.scheduleCountsUpdate(),
      { equals: compareStructural },
    );
    lifecycle.onForegroundChange(() => this.publishState());

    watchLink.onStatusChange((status) => this.setStatus(status));
    watchLink.onCommand((message) => this.createReply(message));
    watchLink.getStatus().then(
      (status) => this.setStatus(status),
      (error: unknown) => this.logFailure(error),
    );
  }

  /** Observable. */
  get isAppInstalled(): boolean {
    return this.status.isAppInstalled;
  }

  private setStatus(status: WatchStatus): void {
    this.status = status;
    this.publishState();
  }

  private async createReply(message: string): Promise<string> {
    const refusal = await runWatchCommand(this.dependencies, message);
    return JSON.stringify({ type: 'reply', refusal, state: this.createState() } satisfies Reply);
  }

  private scheduleCountsUpdate(): void {
    const { clock } = this.dependencies;
    if (!this.status.isReachable || this.cancelCountsTimer) return;
    const delayMs = this.lastPublishedAtMs + COUNTS_INTERVAL_MS - clock.getMonotonicMs();
    if (delayMs <= 0) this.publishState();
    else this.cancelCountsTimer = clock.setTimeout(() => this.publishState(), delayMs);
  }

  private publishState(): void {
    const { clock, watchLink } = this.dependencies;
    this.cancelCountsTimer?.();
    this.cancelCountsTimer = null;
    if (!this.status.isAppInstalled) return;
    this.lastPublishedAtMs = clock.getMonotonicMs();
    watchLink.publishState(JSON.stringify(this.createState())).then(
      () => (this.hasLoggedFailure = false),
      (error: unknown) => this.logFailure(error),
    );
  }

  private createState(): PhoneState {
    const { lifecycle, log } = this.dependencies;
    return {
      type: 'state',
      launchId: log.session.id,
      revision: ++this.revision,
      phoneActive: lifecycle.isForeground(),
      ...this.getActivity(),
      ...this.getScanCounts(),
    };
  }

  private getActivity(): Activity {
    const { broadcaster, broadcastCommands, library, scanner } = this.dependencies;
    const { live } = broadcaster;
    const groups = listWatchGroups(library, broadcastCommands.liveBeacon?.groupId);
    return {
      groups,
      omittedGroupCount: library.groups.length - groups.length,
      liveBeacon: live && { label: live.label, major: live.beacon.major, minor: live.beacon.minor },
      scanning: scanner.isScanning,
    };
  }

  private getScanCounts(): ScanCounts {
    const { counts, foundCount } = this.dependencies.scanner;
    return { counts, foundCount };
  }

  /** Logs the first of consecutive failures only, since a scan publishes every second. */
  private logFailure(error: unknown): void {
    if (this.hasLoggedFailure) return;
    this.hasLoggedFailure = true;
    const message = `Could not update the watch. ${describeError(error)}`;
    this.dependencies.log.addEvent({ type: 'error', message });
  }
}
