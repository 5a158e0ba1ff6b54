import type { IBeacon } from '../beacon/identity';

export interface IBeaconFrame extends IBeacon {
  readonly type: 'ibeacon';
}

export interface AltBeaconFrame extends IBeacon {
  readonly type: 'altbeacon';
  readonly companyId: number;
  readonly reserved: number;
}

export type EddystoneFrame =
  | {
      readonly type: 'eddystone-uid';
      readonly namespace: string;
      readonly instance: string;
      readonly txPowerAt0m: number;
    }
  | { readonly type: 'eddystone-url'; readonly url: string; readonly txPowerAt0m: number }
  | {
      readonly type: 'eddystone-tlm';
      /** Null if the beacon has no battery sensor. */
      readonly batteryMv: number | null;
      /** Null if the beacon has no temperature sensor. */
      readonly temperatureC: number | null;
      readonly advCount: number;
      readonly uptimeDeciseconds: number;
    }
  | { readonly type: 'eddystone-eid'; readonly eid: string; readonly txPowerAt0m: number };

/** The result for a payload that holds no beacon. */
export interface NoFrame {
  readonly type: 'none';
  /** In the user's words. */
  readonly reason: string;
  /** Present only if the payload has the iBeacon layout under a company id other than Apple's. */
  readonly companyId?: number;
}

export type OtherFrame = AltBeaconFrame | EddystoneFrame;
export type Frame = IBeaconFrame | OtherFrame | NoFrame;

export const FORMAT_NAMES = {
  ibeacon: 'iBeacon',
  altbeacon: 'AltBeacon',
  'eddystone-uid': 'Eddystone-UID',
  'eddystone-url': 'Eddystone-URL',
  'eddystone-tlm': 'Eddystone-TLM',
  'eddystone-eid': 'Eddystone-EID',
} as const;
