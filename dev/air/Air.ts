import { action, makeObservable, observableRef } from 'mobx';

import { getPathLossDb } from '../../src/core/beacon/distance';
import { DEFAULT_MEASURED_POWER } from '../../src/core/beacon/fields';
import type { Clock } from '../../src/core/common/Clock';
import type { Unsubscribe } from '../../src/core/common/Emitter';
import type { Packet } from '../../src/core/radio/Radio';
import { ChannelNoise } from './ChannelNoise';
import { getDistanceM, type Position } from './floor';

export const PATH_LOSS_EXPONENT = 2;

const ADVERTISING_INTERVAL_MS = 100;
/** Every transmitter has this true RSSI at 1 m, whatever measured power its payload claims. */
const RSSI_AT_ONE_METER = DEFAULT_MEASURED_POWER;
/** Keeps the RSSI negative for two stations at the same position. */
const MIN_DISTANCE_M = 0.1;
const SENSITIVITY_DBM = -100;

/** A transmitter or receiver. `Air` reads its position for every packet. */
export interface Station {
  readonly position: Position;
}

interface Receiver {
  readonly station: Station;
  onPacket(packet: Packet): void;
}

/** Returns a random static Bluetooth address, which has its two top bits set. */
function formatAddress(serialNumber: number): string {
  const digits = `C0${serialNumber.toString(16).padStart(10, '0')}`.toUpperCase();
  return digits.replace(/(..)(?!$)/g, '$1:');
}

/** The virtual radio medium. It carries advertising payloads without reading them. */
export class Air {
  private noise: ChannelNoise | null = null;
  private readonly clock: Clock;
  private readonly receivers = new Set<Receiver>();
  private addressCount = 0;

  constructor(clock: Clock) {
    this.clock = clock;
    makeObservable<this, 'noise'>(this, { noise: observableRef, setNoisy: action });
  }

  get isNoisy(): boolean {
    return this.noise !== null;
  }

  setNoisy(isNoisy: boolean): void {
    this.noise = isNoisy ? new ChannelNoise() : null;
  }

  addReceiver(station: Station, onPacket: (packet: Packet) => void): Unsubscribe {
    const receiver = { station, onPacket };
    this.receivers.add(receiver);
    return () => this.receivers.delete(receiver);
  }

  /** Transmits each payload from a new address: in the next task, then ten times a second. */
  addTransmitter(station: Station, payloads: readonly Uint8Array[]): Unsubscribe {
    const frames = payloads.map((data) => ({ data, address: formatAddress(++this.addressCount) }));
    const transmit = (): void => this.transmitFrames(station, frames);
    const cancelTimeout = this.clock.setTimeout(transmit, 0);
    const cancelInterval = this.clock.setInterval(transmit, ADVERTISING_INTERVAL_MS);
    return () => {
      cancelTimeout();
      cancelInterval();
    };
  }

  /** Delivers a recorded packet to every receiver. Its RSSI already includes path loss and noise. */
  injectPacket(packet: Packet): void {
    for (const receiver of this.receivers) receiver.onPacket(packet);
  }

  private transmitFrames(sender: Station, frames: readonly Omit<Packet, 'rssi'>[]): void {
    for (const receiver of this.receivers) {
      if (receiver.station === sender) continue;
      const distanceM = getDistanceM(sender.position, receiver.station.position);
      const pathLossDb = getPathLossDb(Math.max(distanceM, MIN_DISTANCE_M), PATH_LOSS_EXPONENT);

      for (const { data, address } of frames) {
        const offsetDb = this.noise ? this.noise.sampleOffsetDb() : 0;
        if (offsetDb === null) continue;
        const rssi = Math.round(RSSI_AT_ONE_METER - pathLossDb + offsetDb);
        if (rssi >= SENSITIVITY_DBM) receiver.onPacket({ data, rssi, address });
      }
    }
  }
}
