import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Row } from './Flex';
import { ARROW_KEY_PROPS } from './host/keyHandlers';
import { useFontScale } from './host/typography';
import { Icon } from './Icon';
import type { ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';
import { Touchable } from './Touchable';

const SEGMENT_WIDTH = 90;

interface SegmentProps {
  readonly label: string;
  readonly selected: boolean;
  readonly onPress: () => void;
}

function Segment({ label, selected, onPress }: SegmentProps): ReactNode {
  const styles = useStyles();
  const flexBasis = SEGMENT_WIDTH * useFontScale();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={selected}
      onPress={onPress}
      feedback={selected ? 'fade' : 'highlight'}
      style={[styles.segment, selected && styles.selected, { flexBasis }]}
    >
      {selected && <Icon icon={Check} size={16} color="accent" />}
      <Text variant="captionStrong" color={selected ? 'accent' : 'text'}>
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
        <Segment
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onValueChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    flexGrow: 1,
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
