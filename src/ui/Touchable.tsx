import { useState, type ReactNode } from 'react';
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { createSpaceKeyProps } from './host/keyHandlers';
import { MIN_TARGET_SIZE } from './theme/metrics';
import { createStyles } from './theme/useColors';

interface Props extends AccessibilityProps {
  readonly accessibilityLabel: string;
  readonly role?: 'button' | 'switch' | 'checkbox' | 'radio' | 'tab';
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /** `fade` suits a control with a fill of its own. */
  readonly feedback?: 'highlight' | 'fade';
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: a name, a 44-point target, press feedback, Enter and Space. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  onPress,
  disabled,
  feedback = 'highlight',
  style,
  ...pressableProps
}: Props): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...pressableProps}
      {...createSpaceKeyProps(role === 'button' || disabled ? undefined : onPress)}
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || (isHovered && !disabled)) && styles[feedback],
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, outlineColor: colors.text },
  highlight: { backgroundColor: colors.highlight },
  fade: { opacity: 0.92 },
  pressed: { opacity: 0.75 },
}));
