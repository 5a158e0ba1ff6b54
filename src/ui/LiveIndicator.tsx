import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { Pulse } from './host/Pulse';
import { Icon } from './Icon';
import { useReducedMotion } from './useReducedMotion';

/** The pulsing icon of something that is on the air. */
export function LiveIndicator(): ReactNode {
  const icon = <Icon icon={Radio} size={22} color="accent" />;
  return useReducedMotion() ? icon : <Pulse>{icon}</Pulse>;
}
