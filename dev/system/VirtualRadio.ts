import { action, compareStructural, makeObservable, observableRef, reaction } from 'mobx';

import { hasSignal } from '../../src/core/beacon/distance';
import { encodeAdvertisement } from '../../src/core/beacon/encode';
import type { IBeacon } from '../../src/core/beacon/identity';
import type { Clock } from '../../src/core/common/Clock';
import { Emitter, type Unsubscribe } from '../../src/core/common/Emitter';
import { BlockedError, findBlocker, findBluetoothBlocker } from '../../src/core/radio/blockers';
import type {
  Activity,
  Packet,
  Radio,
  RadioCapabilities,
  RadioStatus,
  ScanListener,
} from '../../src/core/radio/Radio';
import type { Air, Station } from '../air/Air';
import { BeaconRanger, RANGING_INTERVAL_MS } from './BeaconRanger';
import { getRadioStatus, type DeviceSettings } from './deviceSettings';
import type { PermissionPrompter } from './PermissionPrompter';

interface Dependencies {
  readonly air: Air;
  readonly clock: Clock;
  readonly device: Station & { readonly settings: DeviceSettings };
  readonly capabilities: RadioCapabilities;
  readonly prompter: PermissionPrompter;
}

/** A device's radio on the virtual air. */
export class VirtualRadio implements Radio {
  readonly capabilities: RadioCapabilities;
  advertisedBeacon: IBeacon | null = null;

  private readonly dependencies: Dependencies;
  private readonly statusChanges = new Emitter<RadioStatus>();
  private readonly advertisingLosses = new Emitter<Error>();
  private status: RadioStatus;
  private removeTransmitter: Unsubscribe | null = null;
  private scanSubscriptions: readonly Unsubscribe[] = [];

  readonly onStatusChange = this.statusChanges.subscribe;
  readonly onAdvertisingLost = this.advertisingLosses.subscribe;

  constructor(dependencies: Dependencies) {
    const { device, capabilities } = dependencies;
    this.dependencies = dependencies;
    this.capabilities = capabilities;
    this.status = getRadioStatus(device.settings);
    makeObservable<this, 'scanSubscriptions' | 'setAdvertisedBeacon' | 'replaceScan'>(this, {
      advertisedBeacon: observableRef,
      scanSubscriptions: observableRef,
      setAdvertisedBeacon: action,
      replaceScan: action,
    });
    reaction(
      () => getRadioStatus(device.settings),
      (status) => this.applyStatus(status),
      { equals: compareStructural },
    );
  }

  get isScanning(): boolean {
    return this.scanSubscriptions.length > 0;
  }

  async getStatus(): Promise<RadioStatus> {
    return this.status;
  }

  async requestAccess(activity: Activity): Promise<RadioStatus> {
    await this.dependencies.prompter.requestAccess(activity);
    return this.status;
  }

  async advertise(beacon: IBeacon): Promise<void> {
    const blocker = findBlocker(this.status, 'broadcast');
    if (blocker) throw new BlockedError(blocker, 'broadcast', null);
    this.setAdvertisedBeacon(beacon);
  }

  async stopAdvertising(): Promise<void> {
    this.setAdvertisedBeacon(null);
  }

  async startScan(uuids: readonly string[], listener: ScanListener): Promise<void> {
    const blocker = findBluetoothBlocker(this.status);
    if (blocker) throw new BlockedError(blocker, 'scan', null);
    this.replaceScan(
      this.capabilities.hasRawFrames
        ? [this.receivePackets((packet) => listener.onPacket(packet))]
        : this.startRanging(uuids, listener),
    );
  }

  async stopScan(): Promise<void> {
    this.replaceScan([]);
  }

  private startRanging(uuids: readonly string[], listener: ScanListener): Unsubscribe[] {
    const ranger = new BeaconRanger(uuids);
    const removeReceiver = this.receivePackets((packet) => {
      if (hasSignal(packet.rssi)) ranger.addPacket(packet);
    });
    const cancelReports = this.dependencies.clock.setInterval(() => {
      for (const beacon of ranger.takeReport()) listener.onRangedBeacon(beacon);
    }, RANGING_INTERVAL_MS);
    return [removeReceiver, cancelReports];
  }

  /** As on a phone, a scan without location access runs but delivers nothing. */
  private receivePackets(onPacket: (packet: Packet) => void): Unsubscribe {
    const { air, device } = this.dependencies;
    return air.addReceiver(device, (packet) => {
      if (!findBlocker(this.status, 'scan')) onPacket(packet);
    });
  }

  private applyStatus(status: RadioStatus): void {
    this.status = status;
    if (findBluetoothBlocker(status)) {
      this.setAdvertisedBeacon(null);
      this.replaceScan([]);
    } else if (!status.canAdvertise && this.advertisedBeacon) {
      this.setAdvertisedBeacon(null);
      this.advertisingLosses.emit(new BlockedError('advertising-unsupported', 'broadcast', null));
    }
    this.statusChanges.emit(status);
  }

  private setAdvertisedBeacon(beacon: IBeacon | null): void {
    const { air, device } = this.dependencies;
    this.removeTransmitter?.();
    this.removeTransmitter = beacon && air.addTransmitter(device, [encodeAdvertisement(beacon)]);
    this.advertisedBeacon = beacon;
  }

  private replaceScan(subscriptions: readonly Unsubscribe[]): void {
    for (const unsubscribe of this.scanSubscriptions) unsubscribe();
    this.scanSubscriptions = subscriptions;
  }
}
