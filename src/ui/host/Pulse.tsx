import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';

const PERIOD_MS = 1_800;

export function Pulse({ children }: { readonly children: ReactNode }): ReactNode {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    // Only a single timing loops on the native side. A sequence returns to JavaScript at each step.
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PERIOD_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
