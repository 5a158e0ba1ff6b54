import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { ChoiceProps } from './Checkbox';
import { Row } from './Flex';
import { ARROW_KEY_PROPS } from './host/keyHandlers';
import { useFontScale } from './host/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';
import { Touchable } from './Touchable';

const SEGMENT_WIDTH = 90;

interface Props {
  readonly label: string;
  /** A longer name, which must start with `label`. */
  readonly accessibilityLabel?: string;
  readonly selected: boolean;
  readonly onPress: () => void;
  readonly role?: 'checkbox' | 'radio';
  /** Shown while the chip is not selected. A selected chip shows a check mark. */
  readonly icon?: LucideIcon;
  readonly grow?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  grow,
}: Props): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const visibleIcon = selected ? Check : icon;
  const color = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={selected}
      onPress={onPress}
      feedback={selected ? 'fade' : 'highlight'}
      style={[
        styles.chip,
        selected && styles.selected,
        grow && { flexGrow: 1, flexBasis: SEGMENT_WIDTH * fontScale },
      ]}
    >
      {visibleIcon && <Icon icon={visibleIcon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few short options, side by side. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} {...ARROW_KEY_PROPS} wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onValueChange(option.value)}
          grow
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
