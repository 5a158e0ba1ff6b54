import { action, makeObservable, observableRef } from 'mobx';

import type { Clock } from '../../src/core/common/Clock';
import type { Unsubscribe } from '../../src/core/common/Emitter';
import type { RegionEvent } from '../../src/core/monitoring/RegionMonitor';
import type { Air } from '../air/Air';
import type { Position } from '../air/floor';
import type { DeviceHost, DeviceState } from '../protocol';
import { DEVICE_PROFILES, type DeviceKind } from './deviceKinds';
import { FRESH_INSTALL_SETTINGS, GRANTED_SETTINGS, type DeviceSettings } from './deviceSettings';
import { PermissionPrompter } from './PermissionPrompter';
import { startBackgroundScan } from './startBackgroundScan';
import { VirtualRadio } from './VirtualRadio';
import { VirtualRegionMonitor } from './VirtualRegionMonitor';

const MAX_NOTIFICATION_COUNT = 20;

interface Options {
  readonly air: Air;
  readonly clock: Clock;
  readonly name: string;
  readonly kind: DeviceKind;
  readonly host: DeviceHost;
  readonly position: Position;
}

/** The hardware and operating system of one device. It outlives a reload of the app's page. */
export class VirtualDevice {
  readonly name: string;
  readonly kind: DeviceKind;
  readonly host: DeviceHost;
  readonly prompter = new PermissionPrompter(this);
  readonly radio: VirtualRadio;
  readonly monitor: VirtualRegionMonitor | null = null;

  position: Position;
  settings: DeviceSettings;
  /** Newest first. */
  notifications: readonly RegionEvent[] = [];

  private connectionCount = 0;
  private hasConnected = false;
  private readonly stopBackgroundScan: Unsubscribe | null = null;

  constructor({ air, clock, name, kind, host, position }: Options) {
    const { capabilities, isMobile, exitDelaySeconds } = DEVICE_PROFILES[kind];
    this.name = name;
    this.kind = kind;
    this.host = host;
    this.position = position;
    this.settings = isMobile && host === 'lab-page' ? FRESH_INSTALL_SETTINGS : GRANTED_SETTINGS;
    makeObservable<this, 'connectionCount' | 'postNotification'>(this, {
      position: observableRef,
      settings: observableRef,
      notifications: observableRef,
      connectionCount: observableRef,
      updateSettings: action,
      addConnection: action,
      postNotification: action,
      tapNotification: action,
    });

    this.radio = new VirtualRadio({
      air,
      clock,
      capabilities,
      device: this,
      prompter: this.prompter,
    });
    if (exitDelaySeconds !== null) {
      const monitor = new VirtualRegionMonitor(clock, exitDelaySeconds);
      monitor.onNotification((event) => this.postNotification(event));
      this.monitor = monitor;
      this.stopBackgroundScan = startBackgroundScan({ air, clock, monitor, device: this });
    }
  }

  /** False for a device whose own window was closed. It keeps its state for the next visit. */
  get isPresent(): boolean {
    return this.host === 'lab-page' || this.connectionCount > 0 || !this.hasConnected;
  }

  getState(): DeviceState {
    return {
      name: this.name,
      kind: this.kind,
      host: this.host,
      position: this.position,
      settings: this.settings,
      notifications: this.notifications,
      promptId: this.prompter.openPromptId,
      advertisedBeacon: this.radio.advertisedBeacon,
      isScanning: this.radio.isScanning,
      isAppRunning: this.connectionCount > 0,
    };
  }

  updateSettings(change: Partial<DeviceSettings>): void {
    this.settings = { ...this.settings, ...change };
    this.prompter.closeObsoletePrompt();
  }

  /** Records that an app uses this device, until the returned function is called. */
  addConnection(): Unsubscribe {
    this.connectionCount++;
    this.hasConnected = true;
    return action(() => void this.connectionCount--);
  }

  tapNotification(eventId: string): void {
    this.notifications = this.notifications.filter(({ id }) => id !== eventId);
    this.updateSettings({ screen: 'app' });
    this.monitor?.recordTap(eventId);
  }

  powerOff(): void {
    this.updateSettings({ isBluetoothOn: false });
    this.stopBackgroundScan?.();
  }

  private postNotification(event: RegionEvent): void {
    if (this.settings.notificationPermission !== 'granted') return;
    this.notifications = [event, ...this.notifications].slice(0, MAX_NOTIFICATION_COUNT);
  }
}
