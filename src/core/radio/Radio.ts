import type { Proximity } from '../beacon/distance';
import type { BeaconIdentity, IBeacon } from '../beacon/identity';
import type { Unsubscribe } from '../common/Emitter';

export type Activity = 'broadcast' | 'scan' | 'monitor';

export interface RadioCapabilities {
  /** True: a scan delivers every packet to `onPacket`. False: it ranges the given UUIDs only. */
  readonly hasRawFrames: boolean;
  /** True where broadcasts and scans continue while the app is in the background. */
  readonly runsInBackground: boolean;
}

/** The state of the adapter and of each permission. One that a platform lacks reads as granted. */
export interface RadioStatus {
  /** `undetermined` means that the permission has not been requested yet. */
  readonly bluetooth: 'undetermined' | 'on' | 'off' | 'denied' | 'unavailable';
  readonly canAdvertise: boolean;
  readonly location: 'undetermined' | 'denied' | 'when-in-use' | 'always';
  readonly isLocationPrecise: boolean;
  readonly isLocationServiceOn: boolean;
  readonly notifications: 'undetermined' | 'denied' | 'granted';
  /** The cause and remedy in the user's words, where the adapter knows more than the fields say. */
  readonly detail: string | null;
}

/** The status of a working radio that needs no permission. */
export const READY_STATUS: RadioStatus = {
  bluetooth: 'on',
  canAdvertise: true,
  location: 'always',
  isLocationPrecise: true,
  isLocationServiceOn: true,
  notifications: 'granted',
  detail: null,
};

export interface Packet {
  /** The advertising payload: a sequence of length-type-value elements. */
  readonly data: Uint8Array;
  readonly rssi: number;
  readonly address: string | null;
}

/** A beacon as iOS reports it: without its measured power, with the system's own estimate. */
export interface RangedBeacon extends BeaconIdentity {
  readonly rssi: number;
  /** Negative when the system has no estimate. */
  readonly accuracyM: number;
  readonly proximity: Proximity;
}

export interface ScanListener {
  onPacket(packet: Packet): void;
  onRangedBeacon(beacon: RangedBeacon): void;
  /** The scan ended for a reason that no status change reports. */
  onError(error: Error): void;
}

/**
 * One device's Bluetooth radio. Calls take effect in call order, and reject with a `UserError`.
 * When `bluetooth` leaves `on`, the advertisement and the scan end, and neither resumes by itself.
 */
export interface Radio {
  readonly capabilities: RadioCapabilities;

  /** Never shows a prompt. */
  getStatus(): Promise<RadioStatus>;
  /** Shows the prompts that `activity` still needs, and resolves with the resulting status. */
  requestAccess(activity: Activity): Promise<RadioStatus>;
  onStatusChange(listener: (status: RadioStatus) => void): Unsubscribe;

  /**
   * Starts the single advertisement or replaces its payload. Resolves once the system confirms.
   * After a rejection nothing is advertised.
   */
  advertise(beacon: IBeacon): Promise<void>;
  /** Idempotent. Also resolves while Bluetooth is off. */
  stopAdvertising(): Promise<void>;
  /** Reports a confirmed advertisement that ended for a reason that no status change reports. */
  onAdvertisingLost(listener: (error: Error) => void): Unsubscribe;

  /** Starts the single scan or replaces it. A radio with raw frames does not filter by `uuids`. */
  startScan(uuids: readonly string[], listener: ScanListener): Promise<void>;
  /** Idempotent. Also resolves while Bluetooth is off. */
  stopScan(): Promise<void>;
}
