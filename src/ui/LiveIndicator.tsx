import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';

import { Icon } from './Icon';
import { useReducedMotion } from './useReducedMotion';

const HALF_PULSE = { duration: 900, useNativeDriver: Platform.OS !== 'web', isInteraction: false };

/** The pulsing icon of something that is on the air. */
export function LiveIndicator({ size = 22 }: { readonly size?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...HALF_PULSE, toValue: 0.45 }),
        Animated.timing(opacity, { ...HALF_PULSE, toValue: 1 }),
      ]),
    );
    pulse.start();
    return () => {
      pulse.stop();
      opacity.setValue(1);
    };
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View style={{ opacity }}>
      <Icon icon={Radio} size={size} color="accent" />
    </Animated.View>
  );
}
