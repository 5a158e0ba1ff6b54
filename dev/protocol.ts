// The messages between the dev process, which owns the air and the devices, and the lab's pages.
import type { IBeacon } from '../src/core/beacon/identity';
import type { RegionEvent, RegionSpec, RegionStatus } from '../src/core/monitoring/RegionMonitor';
import type { Position } from './air/floor';
import type { DeviceKind } from './system/deviceKinds';
import type { DeviceSettings } from './system/deviceSettings';
import type { PromptId } from './system/PermissionPrompter';
import type { WatchPacket } from './watch/LabWatchChannel';

export const CONTROL_PATH = '/lab/control';
/** With `?device=NAME`, that device's radio. Without it, a new device for a terminal. */
export const RADIO_PATH = '/lab/radio';
/** The sync server's port changes with every run. This address does not, so devices can store it. */
export const SYNC_PATH = '/lab/sync';

/** Where a device's app runs. */
export type DeviceHost = 'lab-page' | 'window' | 'terminal';

export interface DeviceState {
  readonly name: string;
  readonly kind: DeviceKind;
  readonly host: DeviceHost;
  readonly position: Position;
  readonly settings: DeviceSettings;
  readonly notifications: readonly RegionEvent[];
  readonly promptId: PromptId | null;
  readonly advertisedBeacon: IBeacon | null;
  readonly isScanning: boolean;
  readonly isAppRunning: boolean;
}

/** The payloads of one paste, which share a position. */
export interface FixedBeaconState {
  readonly name: string;
  readonly position: Position;
  readonly summary: string;
}

export interface PlaybackState {
  readonly fileName: string;
  readonly elapsedSeconds: number;
  readonly durationSeconds: number;
}

export interface InboxMail {
  readonly id: number;
  readonly to: string;
  readonly code: string;
}

export interface LabState {
  readonly devices: readonly DeviceState[];
  readonly fixedBeacons: readonly FixedBeaconState[];
  readonly isNoisy: boolean;
  readonly playback: PlaybackState | null;
  /** Newest first. */
  readonly inbox: readonly InboxMail[];
}

export type DemoRole = 'broadcaster' | 'scanner';

export type DeviceEvent =
  | { readonly type: 'link'; readonly url: string }
  | { readonly type: 'demo'; readonly role: DemoRole }
  | { readonly type: 'monitor-change' }
  | { readonly type: 'to-watch' | 'from-watch'; readonly packet: WatchPacket };

/** The functions of the dev process. `name` is that of a device or a fixed beacon. */
export interface LabRequests {
  getState(): LabState;
  /** Marks this connection as the app of a device, which is created if it is new. */
  attachDevice(name: string, kind: DeviceKind): void;
  /** Adds a device to the lab page and returns its name. */
  addDevice(kind: DeviceKind): string;
  addFixedBeacons(payloadText: string): string;
  moveStation(name: string, position: Position): void;
  removeStation(name: string): void;
  setNoisy(isNoisy: boolean): void;
  loadDemo(): void;
  playRecording(fileName: string, text: string): void;
  stopRecording(): void;

  updateSettings(name: string, change: Partial<DeviceSettings>): void;
  answerPrompt(name: string, promptId: PromptId, isAllowed: boolean): void;
  tapNotification(name: string, eventId: string): void;
  openLink(name: string, url: string): void;
  relayWatchPacket(name: string, type: 'to-watch' | 'from-watch', packet: WatchPacket): void;

  setRegions(name: string, regions: readonly RegionSpec[]): Promise<void>;
  getRegionStatuses(name: string): Promise<RegionStatus[]>;
  getQueuedEvents(name: string): Promise<RegionEvent[]>;
  acknowledgeEvents(name: string, eventIds: readonly string[]): Promise<void>;
  takeTappedEventId(name: string): Promise<string | null>;
}

/** The functions of a page. */
export interface LabEvents {
  onState(state: LabState): void;
  onDeviceEvent(name: string, event: DeviceEvent): void;
}
