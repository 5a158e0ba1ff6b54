import type { BirpcReturn } from 'birpc';
import { action, makeObservable, observableRef } from 'mobx';

import { Emitter, type Unsubscribe } from '../../src/core/common/Emitter';
import { UserError } from '../../src/core/common/errors';
import { createSocketRpc } from '../../src/platform/desktop/socketRpc';
import {
  CONTROL_PATH,
  type DeviceEvent,
  type DeviceState,
  type LabEvents,
  type LabRequests,
  type LabState,
} from '../protocol';
import type { WatchPort } from '../watch/LabWatchChannel';

export function openLabSocket(path: string): WebSocket {
  return new WebSocket(`ws://${location.host}${path}`);
}

/** A page's connection to the dev process, with an observable copy of the lab's state. */
export class LabClient {
  state: LabState = { devices: [], fixedBeacons: [], isNoisy: false, playback: null, inbox: [] };
  isConnected = true;
  readonly server: BirpcReturn<LabRequests, LabEvents>;

  private readonly deviceEvents = new Emitter<{ name: string; event: DeviceEvent }>();

  static async connect(): Promise<LabClient> {
    const socket = openLabSocket(CONTROL_PATH);
    await new Promise((resolve, reject) => {
      socket.addEventListener('open', resolve);
      socket.addEventListener('close', () => reject(new UserError('The lab is not running')));
    });
    const client = new LabClient(socket);
    client.setState(await client.server.getState());
    return client;
  }

  private constructor(socket: WebSocket) {
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      isConnected: observableRef,
      setState: action,
    });
    this.server = createSocketRpc<LabRequests, LabEvents>(socket, {
      onState: (state) => this.setState(state),
      onDeviceEvent: (name, event) => this.deviceEvents.emit({ name, event }),
    });
    socket.addEventListener(
      'close',
      action(() => (this.isConnected = false)),
    );
  }

  findDevice(name: string): DeviceState | undefined {
    return this.state.devices.find((device) => device.name === name);
  }

  onDeviceEvent<Type extends DeviceEvent['type']>(
    deviceName: string,
    type: Type,
    listener: (event: DeviceEvent & { type: Type }) => void,
  ): Unsubscribe {
    return this.deviceEvents.subscribe(({ name, event }) => {
      if (name === deviceName && event.type === type)
        listener(event as DeviceEvent & { type: Type });
    });
  }

  /** Returns one end of the channel between an iPhone and its watch. */
  createWatchPort(deviceName: string, end: 'phone' | 'watch'): WatchPort {
    const outgoing = end === 'phone' ? 'to-watch' : 'from-watch';
    const incoming = end === 'phone' ? 'from-watch' : 'to-watch';
    return {
      send: (packet) => void this.server.relayWatchPacket(deviceName, outgoing, packet),
      onPacket: (listener) =>
        this.onDeviceEvent(deviceName, incoming, ({ packet }) => listener(packet)),
    };
  }

  private setState(state: LabState): void {
    this.state = state;
  }
}
