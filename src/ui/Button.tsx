import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { BUTTON_COLORS, type ColorName } from './theme/palettes';
import { useColors } from './theme/useColors';
import { IsIconOnlyContext } from './Toolbar';
import { Touchable } from './Touchable';

interface ButtonProps {
  readonly label: string;
  /** A longer name, which must start with `label`. */
  readonly accessibilityLabel?: string;
  readonly onPress: () => void;
  readonly variant?: Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;
  readonly icon?: LucideIcon;
  readonly disabled?: boolean;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  readonly busy?: boolean;
  /** Takes the free width of its row. */
  readonly grow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  busy,
  grow,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isIconOnly = useContext(IsIconOnlyContext) && icon !== undefined;
  const hasFill = BUTTON_COLORS[variant].background !== null;
  const { foreground, background, border } =
    BUTTON_COLORS[disabled && hasFill ? 'disabled' : variant];
  const colorStyle = {
    backgroundColor: background ? colors[background] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
    outlineColor: colors[foreground],
  };
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      feedback={variant === 'primary' || variant === 'destructive' ? 'fade' : 'highlight'}
      style={[
        styles.button,
        colorStyle,
        !hasFill && styles.unfilled,
        !hasFill && disabled && styles.dimmed,
        grow && styles.grow,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!busy && icon && <Icon icon={icon} size={18} color={foreground} />}
      {!isIconOnly && (
        <Text variant="bodyStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'text',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.iconButton, disabled && styles.dimmed]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  unfilled: { paddingHorizontal: SPACE.sm + 2 },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  dimmed: { opacity: 0.35 },
});
