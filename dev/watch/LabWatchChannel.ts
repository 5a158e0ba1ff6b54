// Both ends of the lab's stand-in for WatchConnectivity.
import { makeAutoObservable } from 'mobx';

import { withTimeout } from '../../src/core/common/Clock';
import { Emitter, type Unsubscribe } from '../../src/core/common/Emitter';
import { createRefusal, type Reply, type WatchCommand } from '../../src/core/watch/messages';
import type { WatchLink, WatchStatus } from '../../src/core/watch/WatchLink';
import { systemClock } from '../../src/platform/systemClock';
import { WatchModel, type Haptic } from './WatchModel';

/** The same as `replyTimeout` in modules/watch-link. */
const REPLY_TIMEOUT_MS = 5_000;
const DELIVERY_TIMEOUT_MS = 7_000;
const MAX_HAPTIC_COUNT = 3;

export type WatchPacket =
  | { readonly kind: 'state'; readonly message: string }
  | { readonly kind: 'command' | 'reply'; readonly commandId: string; readonly message: string }
  | { readonly kind: 'reach'; readonly isReachable: boolean };

export interface WatchPort {
  send(packet: WatchPacket): void;
  onPacket(listener: (packet: WatchPacket) => void): Unsubscribe;
}

function createNativeReply(reason: 'background' | 'timeout'): string {
  return JSON.stringify({ type: 'reply', refusal: createRefusal(reason) } satisfies Reply);
}

/** The phone's end. Like the native module, it replies itself if the app is absent or slow. */
export class LabWatchLink implements WatchLink {
  private readonly port: WatchPort;
  private readonly statusChanges = new Emitter<WatchStatus>();
  private status: WatchStatus = { isAppInstalled: true, isReachable: true };
  private handler: ((message: string) => Promise<string>) | null = null;

  readonly onStatusChange = this.statusChanges.subscribe;

  constructor(port: WatchPort) {
    this.port = port;
    port.onPacket((packet) => {
      if (packet.kind === 'reach') {
        this.status = { ...this.status, isReachable: packet.isReachable };
        this.statusChanges.emit(this.status);
      } else if (packet.kind === 'command') {
        void this.createReply(packet.message).then((message) => {
          port.send({ kind: 'reply', commandId: packet.commandId, message });
        });
      }
    });
  }

  async getStatus(): Promise<WatchStatus> {
    return this.status;
  }

  async publishState(message: string): Promise<void> {
    this.port.send({ kind: 'state', message });
  }

  onCommand(handler: (message: string) => Promise<string>): Unsubscribe {
    this.handler = handler;
    return () => {
      this.handler = null;
    };
  }

  private async createReply(command: string): Promise<string> {
    if (!this.handler) return createNativeReply('background');
    const createError = (): Error => new Error(`No reply within ${REPLY_TIMEOUT_MS} ms`);
    try {
      return await withTimeout(systemClock, this.handler(command), REPLY_TIMEOUT_MS, createError);
    } catch {
      return createNativeReply('timeout');
    }
  }
}

interface PlayedHaptic {
  readonly sequence: number;
  readonly haptic: Haptic;
}

/** The watch's end: an observable `WatchModel` and the haptics that it played. */
export class LabWatchConnection {
  readonly model: WatchModel;
  /** Newest first. */
  haptics: readonly PlayedHaptic[] = [];
  private readonly port: WatchPort;

  constructor(port: WatchPort) {
    this.port = port;
    this.model = new WatchModel({
      sendCommand: (command) => this.sendCommand(command),
      playHaptic: (haptic) => this.recordHaptic(haptic),
      getMonotonicSeconds: () => systemClock.getMonotonicMs() / 1000,
    });
    makeAutoObservable(this.model, {}, { deep: false });
    makeAutoObservable(this, {}, { deep: false });

    port.onPacket((packet) => {
      if (packet.kind === 'state' && this.model.isReachable)
        this.model.receiveMessage(packet.message);
    });
    this.setReachable(true);
  }

  setReachable(isReachable: boolean): void {
    this.port.send({ kind: 'reach', isReachable });
    this.model.setReachable(isReachable);
  }

  private sendCommand(command: WatchCommand): void {
    const commandId = crypto.randomUUID();
    const cancelTimeout = systemClock.setTimeout(() => {
      unsubscribe();
      this.model.failDelivery(command);
    }, DELIVERY_TIMEOUT_MS);
    const unsubscribe = this.port.onPacket((packet) => {
      if (packet.kind !== 'reply' || packet.commandId !== commandId) return;
      cancelTimeout();
      unsubscribe();
      if (this.model.isReachable) this.model.receiveReply(packet.message, command);
    });
    this.port.send({ kind: 'command', commandId, message: JSON.stringify(command) });
  }

  private recordHaptic(haptic: Haptic): void {
    const sequence = (this.haptics[0]?.sequence ?? 0) + 1;
    this.haptics = [{ sequence, haptic }, ...this.haptics].slice(0, MAX_HAPTIC_COUNT);
  }
}
