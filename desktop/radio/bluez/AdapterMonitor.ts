import { isDeepStrictEqual } from 'node:util';

import { Emitter } from '../../../src/core/common/Emitter';
import { compareCodeUnits } from '../../../src/core/common/text';
import type { RadioStatus } from '../../../src/core/radio/Radio';
import type { StatusSource } from '../RadioDriver';
import {
  ADAPTER_INTERFACE,
  ADVERTISING_MANAGER_INTERFACE,
  BluezAdapter,
  parseObjectUpdates,
  readObjects,
  type ObjectUpdate,
} from './BluezAdapter';
import {
  getAdapterStatus,
  getFailureStatus,
  getMissingAdapterStatus,
  NO_DAEMON_STATUS,
} from './bluezStatus';
import { isBusError, SystemBus, unwrapVariants, type Signal } from './SystemBus';

const BUS_NAME = 'org.freedesktop.DBus';
const BLUEZ_NAME = 'org.bluez';
const MATCH_RULES = [
  `type='signal',sender='${BLUEZ_NAME}'`,
  `type='signal',sender='${BUS_NAME}',member='NameOwnerChanged',arg0='${BLUEZ_NAME}'`,
];
const RECONNECT_DELAY_MS = 2_000;

function callBus<Result>(bus: SystemBus, member: string, argument: string): Promise<Result> {
  const target = { destination: BUS_NAME, path: '/org/freedesktop/DBus', interface: BUS_NAME };
  return bus.callMethod({ ...target, member, signature: 's', body: [argument] });
}

/** Tracks the bus, bluetoothd and its adapters through restarts, and selects one adapter. */
export class AdapterMonitor implements StatusSource {
  status = NO_DAEMON_STATUS;

  private readonly requestedName: string | undefined;
  private readonly statusChanges = new Emitter<RadioStatus>();
  private readonly adapterByPath = new Map<string, BluezAdapter>();
  private selectedAdapter: BluezAdapter | undefined;
  private bus: SystemBus | undefined;
  /** The unique bus name of bluetoothd. Empty while it is not running. */
  private daemonName = '';
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  readonly onStatusChange = this.statusChanges.subscribe;

  static async open(requestedName: string | undefined): Promise<AdapterMonitor> {
    const monitor = new AdapterMonitor(requestedName);
    await monitor.connect();
    return monitor;
  }

  private constructor(requestedName: string | undefined) {
    this.requestedName = requestedName;
  }

  /** Valid while `status.bluetooth` is "on". */
  getAdapter(): BluezAdapter {
    if (!this.selectedAdapter) throw new Error('No BlueZ adapter is selected');
    return this.selectedAdapter;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.bus?.disconnect();
  }

  private async connect(): Promise<void> {
    try {
      this.bus = new SystemBus();
    } catch (error) {
      // The bus address is malformed.
      return this.handleDisconnect(error as Error);
    }
    const { bus } = this;
    bus.onSignal((signal) => this.handleSignal(bus, signal));
    bus.onDisconnect((error) => this.handleDisconnect(error));
    try {
      await Promise.all(MATCH_RULES.map((rule) => callBus(bus, 'AddMatch', rule)));
      await this.loadAdapters(bus, await callBus<string>(bus, 'GetNameOwner', BLUEZ_NAME));
    } catch (error) {
      if (isBusError(error, 'NameHasNoOwner')) this.clearAdapters(NO_DAEMON_STATUS);
      else bus.disconnect(error as Error);
    }
  }

  private handleDisconnect(error: Error): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    this.clearAdapters(getFailureStatus(error));
  }

  private handleSignal(bus: SystemBus, signal: Signal): void {
    if (signal.sender === this.daemonName) {
      this.applyUpdates(bus, parseObjectUpdates(signal));
    } else if (signal.sender === BUS_NAME && signal.member === 'NameOwnerChanged') {
      const [, , newOwner] = signal.body as string[];
      this.clearAdapters(NO_DAEMON_STATUS);
      if (newOwner) this.loadAdapters(bus, newOwner).catch((error: Error) => bus.disconnect(error));
    }
  }

  private async loadAdapters(bus: SystemBus, daemonName: string): Promise<void> {
    // A signal that follows the reply in the same read is dispatched before this function resumes.
    // Replaying the signals after the snapshot leaves every property at its newest value.
    const signals: Signal[] = [];
    const unsubscribe = bus.onSignal((signal) => signals.push(signal));
    const snapshot = await readObjects(bus, daemonName).finally(unsubscribe);
    const updates = signals
      .filter(({ sender }) => sender === daemonName)
      .flatMap(parseObjectUpdates);
    this.daemonName = daemonName;
    this.applyUpdates(bus, [...snapshot, ...updates]);
    this.selectAdapter();
  }

  private applyUpdates(bus: SystemBus, updates: readonly ObjectUpdate[]): void {
    const adapterUpdates = updates.filter(({ interfaceName }) =>
      [ADAPTER_INTERFACE, ADVERTISING_MANAGER_INTERFACE].includes(interfaceName),
    );
    for (const update of adapterUpdates) this.applyUpdate(bus, update);
    if (adapterUpdates.length > 0) this.selectAdapter();
  }

  private applyUpdate(bus: SystemBus, { path, interfaceName, properties }: ObjectUpdate): void {
    if (!properties && interfaceName === ADAPTER_INTERFACE) this.adapterByPath.delete(path);
    if (properties && !this.adapterByPath.has(path)) {
      this.adapterByPath.set(path, new BluezAdapter(bus, this.daemonName, path));
    }
    const adapter = this.adapterByPath.get(path);
    if (!adapter) return;

    if (interfaceName === ADVERTISING_MANAGER_INTERFACE) adapter.canAdvertise = properties !== null;
    for (const [name, value] of unwrapVariants(properties ?? [])) {
      if (name === 'Powered') adapter.isPowered = value === true;
      if (name === 'PowerState') adapter.isBlockedByRfkill = value === 'off-blocked';
    }
  }

  /** Keeps a powered adapter. Otherwise selects the first powered one, else the first. */
  private selectAdapter(): void {
    if (this.status.bluetooth === 'on') {
      // The loss of the adapter is reported even if another one replaces it: its activities ended.
      this.setAdapter(this.adapterByPath.get(this.getAdapter().path));
      if (this.selectedAdapter?.isPowered) return;
    }
    const candidates = [...this.adapterByPath.values()]
      .filter(({ name }) => !this.requestedName || name === this.requestedName)
      .sort((left, right) => compareCodeUnits(left.path, right.path));
    this.setAdapter(candidates.find(({ isPowered }) => isPowered) ?? candidates[0]);
  }

  private setAdapter(adapter: BluezAdapter | undefined): void {
    this.selectedAdapter = adapter;
    this.setStatus(
      adapter ? getAdapterStatus(adapter) : getMissingAdapterStatus(this.requestedName),
    );
  }

  private clearAdapters(status: RadioStatus): void {
    this.daemonName = '';
    this.adapterByPath.clear();
    this.selectedAdapter = undefined;
    this.setStatus(status);
  }

  private setStatus(status: RadioStatus): void {
    if (isDeepStrictEqual(status, this.status)) return;
    this.status = status;
    this.statusChanges.emit(status);
  }
}
