import type { Radio, RadioStatus, RangedBeacon } from '../../core/radio/Radio';
import type { PacketBatch } from './packetBatch';
import type { SerializedError } from './socketRpc';

/** The functions of the side that owns the radio. */
export interface RadioRequests extends Pick<
  Radio,
  'getStatus' | 'requestAccess' | 'advertise' | 'stopAdvertising' | 'stopScan'
> {
  /** Events carry `scanId`, so that the client can discard those of a replaced scan. */
  startScan(scanId: number, uuids: readonly string[]): Promise<void>;
}

/** The functions of the client. */
export interface RadioEvents {
  onStatusChange(status: RadioStatus): void;
  onAdvertisingLost(error: SerializedError): void;
  onPackets(scanId: number, batch: PacketBatch): void;
  onRangedBeacon(scanId: number, beacon: RangedBeacon): void;
  onScanError(scanId: number, error: SerializedError): void;
}
