import { posix } from 'node:path';

import type { Unsubscribe } from '../../../src/core/common/Emitter';
import type { MethodCall, Signal, SystemBus, VariantEntries } from './SystemBus';

export const ADAPTER_INTERFACE = 'org.bluez.Adapter1';
export const ADVERTISING_MANAGER_INTERFACE = 'org.bluez.LEAdvertisingManager1';

type InterfaceEntries = readonly (readonly [interfaceName: string, properties: VariantEntries])[];

/** New property values of one interface of one object. */
export interface ObjectUpdate {
  readonly path: string;
  readonly interfaceName: string;
  /** Null if the interface was removed. */
  readonly properties: VariantEntries | null;
}

function listUpdates(path: string, interfaces: InterfaceEntries): ObjectUpdate[] {
  return interfaces.map(([interfaceName, properties]) => ({ path, interfaceName, properties }));
}

export function parseObjectUpdates({ member, path, body }: Signal): ObjectUpdate[] {
  switch (member) {
    case 'InterfacesAdded':
      return listUpdates(...(body as [string, InterfaceEntries]));
    case 'PropertiesChanged':
      return listUpdates(path, [body as [string, VariantEntries]]);
    case 'InterfacesRemoved': {
      const [objectPath, names] = body as [string, string[]];
      return names.map((interfaceName) => ({ path: objectPath, interfaceName, properties: null }));
    }
    default:
      return [];
  }
}

export async function readObjects(bus: SystemBus, daemonName: string): Promise<ObjectUpdate[]> {
  const objects = await bus.callMethod<[string, InterfaceEntries][]>({
    destination: daemonName,
    path: '/',
    interface: 'org.freedesktop.DBus.ObjectManager',
    member: 'GetManagedObjects',
  });
  return objects.flatMap(([path, interfaces]) => listUpdates(path, interfaces));
}

/** One adapter of one bluetoothd process. */
export class BluezAdapter {
  readonly bus: SystemBus;
  /** The daemon's unique bus name. A call to "org.bluez" would start a stopped service again. */
  readonly daemonName: string;
  readonly path: string;
  isPowered = false;
  isBlockedByRfkill = false;
  canAdvertise = false;

  constructor(bus: SystemBus, daemonName: string, path: string) {
    this.bus = bus;
    this.daemonName = daemonName;
    this.path = path;
  }

  /** Such as "hci0". */
  get name(): string {
    return posix.basename(this.path);
  }

  callMethod(call: Omit<MethodCall, 'destination' | 'path'>): Promise<void> {
    return this.bus.callMethod({ ...call, destination: this.daemonName, path: this.path });
  }

  /** Reports changes to the objects below this adapter, which are the devices that it has heard. */
  onChildUpdate(listener: (update: ObjectUpdate) => void): Unsubscribe {
    return this.bus.onSignal((signal) => {
      if (signal.sender !== this.daemonName) return;
      for (const update of parseObjectUpdates(signal)) {
        if (update.path.startsWith(`${this.path}/`)) listener(update);
      }
    });
  }
}
