import type { LucideIcon } from 'lucide-react-native';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';

import type { DeviceKind } from '../system/deviceKinds';

interface DeviceAppearance {
  readonly icon: LucideIcon;
  readonly screenWidth: number;
  readonly cornerRadius: number;
}

export const DEVICE_APPEARANCES: Record<DeviceKind, DeviceAppearance> = {
  android: { icon: Smartphone, screenWidth: 376, cornerRadius: 22 },
  iphone: { icon: Smartphone, screenWidth: 376, cornerRadius: 30 },
  ipad: { icon: Tablet, screenWidth: 860, cornerRadius: 20 },
  desktop: { icon: Monitor, screenWidth: 1000, cornerRadius: 10 },
};
