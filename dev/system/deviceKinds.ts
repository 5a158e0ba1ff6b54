import type { RadioCapabilities } from '../../src/core/radio/Radio';

export const DEVICE_KINDS = ['android', 'iphone', 'ipad', 'desktop'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

interface DeviceProfile {
  readonly label: string;
  readonly capabilities: RadioCapabilities;
  /** True where the system asks for permissions, opens links and posts notifications. */
  readonly isMobile: boolean;
  /** Null where the system does not monitor regions. */
  readonly exitDelaySeconds: number | null;
  readonly hasWatch: boolean;
}

const IOS_PROFILE = {
  capabilities: { hasRawFrames: false, runsInBackground: false },
  isMobile: true,
  exitDelaySeconds: 30,
};

export const DEVICE_PROFILES: Record<DeviceKind, DeviceProfile> = {
  android: {
    label: 'Android',
    capabilities: { hasRawFrames: true, runsInBackground: false },
    isMobile: true,
    exitDelaySeconds: 60,
    hasWatch: false,
  },
  iphone: { ...IOS_PROFILE, label: 'iPhone', hasWatch: true },
  ipad: { ...IOS_PROFILE, label: 'iPad', hasWatch: false },
  desktop: {
    label: 'Desktop',
    capabilities: { hasRawFrames: true, runsInBackground: true },
    isMobile: false,
    exitDelaySeconds: null,
    hasWatch: false,
  },
};
