import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';

import { describeBroadcast, type Broadcast } from '../../core/broadcast/Broadcaster';
import { getStepTitle } from '../../core/scenario/describe';
import type { Playback } from '../../core/scenario/Playback';
import type { ColorName } from '../../ui';

interface PlaybackStatus {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly color: ColorName;
  /** The beacon on the air, else the current step. */
  readonly title: string;
}

/** What the radio has confirmed comes first, so the status never runs ahead of the air. */
export function getPlaybackStatus(
  { current, pause }: Playback,
  live: Broadcast | null,
): PlaybackStatus {
  if (live)
    return { label: 'On air', icon: Radio, color: 'accent', title: describeBroadcast(live) };
  const title = getStepTitle(current.step);
  if (pause)
    return {
      label: 'Paused',
      icon: CirclePause,
      color: pause.interruption ? 'warning' : 'text',
      title,
    };
  if (current.step.beacon)
    return { label: 'Starting', icon: Hourglass, color: 'textSecondary', title };
  return { label: 'Off air', icon: CircleOff, color: 'textSecondary', title };
}
