import Check from 'lucide-react-native/icons/check';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from './layout';
import { RowText, useRowStyles } from './ListRow';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { createStyles, useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface BaseProps {
  readonly label: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  readonly disabled?: boolean;
}

function SwitchTrack({ value, disabled }: Pick<BaseProps, 'value' | 'disabled'>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>
        {value && <Check size={14} strokeWidth={3} color={colors.accent} />}
      </View>
    </View>
  );
}

interface SwitchProps extends BaseProps {
  /** Visible text below the track. `label`, the accessible name, must start with it. */
  readonly caption?: string;
}

/** A switch on its own, as the `control` of a list row. */
export function Switch({ label, caption, value, onValueChange, disabled }: SwitchProps): ReactNode {
  const isCompact = useIsCompact();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      feedback="fade"
      style={styles.target}
    >
      <SwitchTrack value={value} disabled={disabled} />
      {caption !== undefined && !isCompact && (
        <Text variant="tab" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends BaseProps {
  readonly description?: string;
  /** A longer name, which must start with `label`. */
  readonly accessibilityLabel?: string;
}

/** A panel row that is a switch as a whole. */
export function SwitchRow({
  label,
  accessibilityLabel = label,
  description,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const rowStyles = useRowStyles();
  const descriptionId = useId();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={description}
      aria-describedby={description && descriptionId}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={rowStyles.row}
    >
      <RowText title={label} subtitle={description} subtitleId={descriptionId} />
      <SwitchTrack value={value} disabled={disabled} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.xs + 2,
    borderRadius: RADIUS,
  },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS / 2,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
  disabled: { opacity: 0.4 },
}));
