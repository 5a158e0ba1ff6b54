import type { IBeacon } from '../../src/core/beacon/identity';
import type { Unsubscribe } from '../../src/core/common/Emitter';
import { READY_STATUS, type RadioStatus, type ScanListener } from '../../src/core/radio/Radio';

export interface StatusSource {
  readonly status: RadioStatus;
  onStatusChange(listener: (status: RadioStatus) => void): Unsubscribe;
}

export interface Advertiser {
  /** Starts or replaces the advertisement. Resolves once the system confirms. */
  start(beacon: IBeacon, onLost: (error: Error) => void): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}

export interface PacketScanner {
  /** Called only while no scan runs. */
  start(listener: ScanListener): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}

/** One operating system's part of a `SystemRadio`, which calls it serially. */
export interface RadioDriver {
  readonly statusSource: StatusSource;
  readonly advertiser: Advertiser;
  readonly scanner: PacketScanner;
  close(): void;
}

export function createBlockedStatus(
  bluetooth: Exclude<RadioStatus['bluetooth'], 'on'>,
  detail: string,
): RadioStatus {
  return { ...READY_STATUS, bluetooth, detail };
}
