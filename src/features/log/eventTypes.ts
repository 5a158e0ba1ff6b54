import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import RadioOff from 'lucide-react-native/icons/radio-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';

import type { LogEventType } from '../../core/log/LogEvent';
import type { ColorName } from '../../ui';

export const EVENT_TYPE_STYLES: Record<LogEventType, { icon: LucideIcon; color: ColorName }> = {
  scan_started: { icon: Radar, color: 'textSecondary' },
  scan_stopped: { icon: CircleStop, color: 'textSecondary' },
  beacon_found: { icon: CirclePlus, color: 'accent' },
  beacon_stale: { icon: ClockAlert, color: 'warning' },
  beacon_returned: { icon: RotateCcw, color: 'accent' },
  broadcast_started: { icon: Radio, color: 'accent' },
  broadcast_stopped: { icon: RadioOff, color: 'textSecondary' },
  scenario_step: { icon: Route, color: 'textSecondary' },
  region_enter: { icon: LogIn, color: 'accent' },
  region_exit: { icon: LogOut, color: 'textSecondary' },
  error: { icon: CircleAlert, color: 'danger' },
};

/** A zero-width space lets large text wrap at the underscore instead of inside a word. */
export function formatEventType(type: LogEventType, isCompact: boolean): string {
  return isCompact ? type.replace('_', '_\u200B') : type;
}
