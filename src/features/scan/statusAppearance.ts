import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';

import type { ReadingStatus } from '../../core/scan/describeReading';
import type { ColorName } from '../../ui';

export const STATUS_ICONS: Readonly<Record<ReadingStatus, LucideIcon>> = {
  immediate: Target,
  near: CircleDot,
  far: CircleDashed,
  unknown: CircleQuestionMark,
  stale: ClockAlert,
  uncalibrated: Ruler,
  'no-signal': CircleSlash,
};

const LIVE_COLORS: Readonly<Record<ReadingStatus, ColorName>> = {
  immediate: 'accent',
  near: 'accent',
  far: 'accent',
  unknown: 'textSecondary',
  stale: 'warning',
  uncalibrated: 'textSecondary',
  'no-signal': 'textSecondary',
};

export function getStatusColor(status: ReadingStatus, isLive: boolean): ColorName {
  return isLive ? LIVE_COLORS[status] : 'textSecondary';
}
