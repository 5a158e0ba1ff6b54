import { action, makeObservable, observableRef } from 'mobx';

import type { Clock } from '../src/core/common/Clock';
import { Emitter } from '../src/core/common/Emitter';
import { UserError } from '../src/core/common/errors';
import { Air } from './air/Air';
import { FixedBeacon } from './air/FixedBeacon';
import { clampToFloor, findFreePosition, type Position } from './air/floor';
import { parsePayloadText } from './air/payloadText';
import { RecordingPlayer } from './air/RecordingPlayer';
import type { DeviceEvent, DeviceHost, InboxMail, LabState } from './protocol';
import { DEVICE_PROFILES, type DeviceKind } from './system/deviceKinds';
import { VirtualDevice } from './system/VirtualDevice';

const MAX_MAIL_COUNT = 50;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Everything that the lab simulates: the air, the stations on its floor, and the inbox. */
export class Lab {
  readonly air: Air;
  readonly recordingPlayer: RecordingPlayer;
  /** Newest first. */
  inbox: readonly InboxMail[] = [];

  private readonly clock: Clock;
  private readonly deviceEvents = new Emitter<{ name: string; event: DeviceEvent }>();
  private stations: readonly (VirtualDevice | FixedBeacon)[] = [];

  readonly onDeviceEvent = this.deviceEvents.subscribe;

  constructor(clock: Clock) {
    this.clock = clock;
    this.air = new Air(clock);
    this.recordingPlayer = new RecordingPlayer(this.air, clock);
    makeObservable<this, 'stations'>(this, {
      stations: observableRef,
      inbox: observableRef,
      addDevice: action,
      addFixedBeacons: action,
      moveStation: action,
      removeStation: action,
      addMail: action,
    });
  }

  get devices(): VirtualDevice[] {
    return this.stations.filter((station) => station instanceof VirtualDevice);
  }

  getState(): LabState {
    return {
      devices: this.devices.filter(({ isPresent }) => isPresent).map((device) => device.getState()),
      fixedBeacons: this.stations
        .filter((station) => station instanceof FixedBeacon)
        .map((beacon) => beacon.getState()),
      isNoisy: this.air.isNoisy,
      playback: this.recordingPlayer.playback,
      inbox: this.inbox,
    };
  }

  getDevice(name: string): VirtualDevice {
    const station = this.findStation(name);
    if (station instanceof VirtualDevice) return station;
    throw new UserError(`“${name}” is not a device in this lab`);
  }

  addDevice(
    kind: DeviceKind,
    host: DeviceHost,
    name = this.createDeviceName(kind, host),
  ): VirtualDevice {
    const { air, clock } = this;
    const device = new VirtualDevice({
      air,
      clock,
      name,
      kind,
      host,
      position: this.findPosition(),
    });
    device.monitor?.onChange(() => this.emitDeviceEvent(name, { type: 'monitor-change' }));
    this.stations = [...this.stations, device];
    return device;
  }

  /** Returns the device that a page asks for. An absent device of another kind is replaced. */
  findOrAddDevice(name: string, kind: DeviceKind): VirtualDevice {
    if (this.findStation(name)) {
      const device = this.getDevice(name);
      if (device.kind === kind) return device;
      if (device.isPresent) throw new UserError(`“${name}” is already open as kind ${device.kind}`);
      this.removeStation(name);
    }
    return this.addDevice(kind, 'window', name);
  }

  addFixedBeacons(payloadText: string, name = this.createNumberedName('Fixed')): string {
    const payloads = parsePayloadText(payloadText);
    const beacon = new FixedBeacon(this.air, name, this.findPosition(), payloads);
    this.stations = [...this.stations, beacon];
    return name;
  }

  moveStation(name: string, position: Position): void {
    const station = this.findStation(name);
    if (station) station.position = clampToFloor(position);
  }

  removeStation(name: string): void {
    this.findStation(name)?.powerOff();
    this.stations = this.stations.filter((station) => station.name !== name);
  }

  /** As on a phone, a link brings the app to the foreground first. */
  openLink(name: string, url: string): void {
    this.getDevice(name).updateSettings({ screen: 'app' });
    this.emitDeviceEvent(name, { type: 'link', url });
  }

  emitDeviceEvent(name: string, event: DeviceEvent): void {
    this.deviceEvents.emit({ name, event });
  }

  addMail({ to, code }: Omit<InboxMail, 'id'>): void {
    const id = (this.inbox[0]?.id ?? 0) + 1;
    this.inbox = [{ id, to, code }, ...this.inbox].slice(0, MAX_MAIL_COUNT);
  }

  /** Cancels every timer. */
  dispose(): void {
    this.recordingPlayer.stop();
    for (const { name } of this.stations) this.removeStation(name);
  }

  private findStation(name: string): VirtualDevice | FixedBeacon | undefined {
    return this.stations.find((station) => station.name === name);
  }

  private findPosition(): Position {
    const { devices, fixedBeacons } = this.getState();
    const positions = [...fixedBeacons, ...devices].map(({ position }) => position);
    return findFreePosition(positions.at(-1), positions);
  }

  /** Returns a name such as "iPhone C", whose letter identifies the device on the floor plan. */
  private createDeviceName(kind: DeviceKind, host: DeviceHost): string {
    const prefix = host === 'terminal' ? 'Terminal' : DEVICE_PROFILES[kind].label;
    const isUnused = (letter: string): boolean =>
      this.stations.every(({ name }) => !name.endsWith(` ${letter}`));
    const letter = [...LETTERS].find(isUnused);
    return letter ? `${prefix} ${letter}` : this.createNumberedName(prefix);
  }

  private createNumberedName(prefix: string): string {
    let number = 1;
    while (this.findStation(`${prefix} ${number}`)) number++;
    return `${prefix} ${number}`;
  }
}
