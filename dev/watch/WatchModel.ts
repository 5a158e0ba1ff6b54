// The TypeScript port of targets/watch/Model/WatchModel.swift. Both pass test/watch/cases.json.
import { formatLabeledPair } from '../../src/core/beacon/identity';
import {
  parseMessage,
  phoneStateSchema,
  REFUSAL_MESSAGES,
  replySchema,
  type PhoneState,
  type WatchCommand,
} from '../../src/core/watch/messages';

export type Haptic = 'start' | 'stop' | 'found' | 'failure';

export type WatchGroup = PhoneState['groups'][number];

export interface WatchEffects {
  sendCommand(command: WatchCommand): void;
  playHaptic(haptic: Haptic): void;
  getMonotonicSeconds(): number;
}

const FOUND_HAPTIC_INTERVAL_SECONDS = 1;
const UNREACHABLE_MESSAGE = 'Phone not reachable';

export function describeLiveBeacon(beacon: NonNullable<PhoneState['liveBeacon']>): string {
  return `Live · ${formatLabeledPair(beacon.label, beacon)}`;
}

function getBroadcastKey({ groups, liveBeacon }: PhoneState): string | null {
  const liveGroupId = groups.find(({ live }) => live)?.id ?? '';
  return liveBeacon && `${liveGroupId}:${liveBeacon.major}:${liveBeacon.minor}`;
}

function createClosedState(state: PhoneState): PhoneState {
  return {
    ...state,
    phoneActive: false,
    groups: state.groups.map((group) => ({ ...group, live: false })),
    liveBeacon: null,
    scanning: false,
    counts: { immediate: 0, near: 0, far: 0, unknown: 0 },
  };
}

export class WatchModel {
  state: PhoneState | null = null;
  isReachable = false;
  /** The user's command that awaits its reply. */
  pendingCommand: WatchCommand | null = null;
  /** Why the user's last command failed, until it is dismissed. */
  failureMessage: string | null = null;

  /** True once a reply has confirmed `state` since the phone became reachable. */
  private isSynchronized = false;
  private lastFoundHapticSeconds = -Infinity;
  private readonly effects: WatchEffects;

  constructor(effects: WatchEffects) {
    this.effects = effects;
  }

  get statusMessage(): string | null {
    if (!this.isReachable) return UNREACHABLE_MESSAGE;
    return this.state?.phoneActive ? null : REFUSAL_MESSAGES.background;
  }

  describeGroup(group: WatchGroup): string {
    const command = this.pendingCommand;
    if (command?.type === 'toggle' && command.groupId === group.id && command.on !== group.live) {
      return group.live ? 'Stopping…' : 'Starting…';
    }
    if (group.live && this.state?.liveBeacon) return describeLiveBeacon(this.state.liveBeacon);
    return group.beaconCount === 0 ? 'No beacons' : 'Off';
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.isSynchronized = false;
    if (isReachable) this.effects.sendCommand({ type: 'requestState' });
    else this.pendingCommand = null;
  }

  toggleGroup(groupId: string): void {
    const group = this.state?.groups.find(({ id }) => id === groupId);
    if (group && group.beaconCount > 0) {
      this.sendUserCommand({ type: 'toggle', groupId, on: !group.live });
    }
  }

  toggleScan(): void {
    this.sendUserCommand({ type: 'scan', on: !this.state?.scanning });
  }

  dismissFailure(): void {
    this.failureMessage = null;
  }

  receiveMessage(text: string): void {
    const nextState = parseMessage(phoneStateSchema, text);
    if (!nextState) return;
    const isConfirmedLaunch = this.isSynchronized && nextState.launchId === this.state?.launchId;
    if (isConfirmedLaunch || !this.isSynchronized) this.applyState(nextState);
    // Another launch id means a restart or a late message. Only a reply can tell which.
    if (!isConfirmedLaunch && this.isReachable) this.effects.sendCommand({ type: 'requestState' });
  }

  receiveReply(text: string, command: WatchCommand): void {
    const reply = parseMessage(replySchema, text);
    if (!reply) return this.completeCommand(command, REFUSAL_MESSAGES.unsupported);
    if (reply.state) {
      this.applyState(reply.state);
      this.isSynchronized = this.isReachable;
    } else if (reply.refusal?.reason === 'background') {
      this.state = this.state && createClosedState(this.state);
    }
    this.completeCommand(command, reply.refusal?.message ?? null);
  }

  failDelivery(command: WatchCommand): void {
    this.completeCommand(command, UNREACHABLE_MESSAGE);
  }

  private sendUserCommand(command: WatchCommand): void {
    if (!this.isReachable || this.pendingCommand) return;
    this.pendingCommand = command;
    this.failureMessage = null;
    this.effects.sendCommand(command);
  }

  private completeCommand(command: WatchCommand, failureMessage: string | null): void {
    if (command !== this.pendingCommand) return;
    this.pendingCommand = null;
    this.failureMessage = failureMessage;
    if (failureMessage) this.effects.playHaptic('failure');
  }

  private applyState(nextState: PhoneState): void {
    const previousState = this.state;
    const isSameLaunch = previousState?.launchId === nextState.launchId;
    if (isSameLaunch && nextState.revision <= previousState.revision) return;
    this.state = nextState;
    if (previousState) this.playChangeHaptic(previousState, nextState);
  }

  private playChangeHaptic(previousState: PhoneState, nextState: PhoneState): void {
    if (getBroadcastKey(previousState) !== getBroadcastKey(nextState)) {
      if (this.isSynchronized || this.pendingCommand?.type === 'toggle') {
        this.effects.playHaptic(nextState.liveBeacon ? 'start' : 'stop');
      }
      return;
    }
    const nowSeconds = this.effects.getMonotonicSeconds();
    if (
      this.isSynchronized &&
      nextState.launchId === previousState.launchId &&
      nextState.foundCount > previousState.foundCount &&
      nowSeconds - this.lastFoundHapticSeconds >= FOUND_HAPTIC_INTERVAL_SECONDS
    ) {
      this.lastFoundHapticSeconds = nowSeconds;
      this.effects.playHaptic('found');
    }
  }
}
