import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { SliderTrackProps } from './SliderTrackProps';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderTrack(props: SliderTrackProps): ReactNode {
  const { label, value, valueText, min, max, step, onValueChange } = props;
  const colors = useColors();
  // The wrapper is the accessible element: the native slider speaks a percentage and steps by 10%.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onValueChange(nativeEvent.actionName === 'increment' ? value + step : value - step)
      }
      style={{ flex: 1 }}
    >
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onValueChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={{ height: MIN_TARGET_SIZE }}
      />
    </View>
  );
}
