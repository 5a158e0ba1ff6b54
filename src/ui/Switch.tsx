import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { createStyles, useColors } from './theme/useColors';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';
import { Touchable } from './Touchable';

function SwitchTrack({ value }: { readonly value: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>
        {value && <Check size={14} strokeWidth={3} color={colors.accent} />}
      </View>
    </View>
  );
}

interface SwitchProps {
  readonly label: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  /** Visible text below the track. `label`, the accessible name, must start with it. */
  readonly caption?: string;
}

/** A switch on its own, as the `control` of a list row. */
export function Switch({ label, caption, value, onValueChange }: SwitchProps): ReactNode {
  const isCompact = useIsCompact();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      feedback="fade"
      style={styles.target}
    >
      <SwitchTrack value={value} />
      {caption !== undefined && !isCompact && (
        <Text variant="tab" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** A panel row that is a switch as a whole. */
export function SwitchRow(props: Omit<ToggleRowProps, 'trailing'>): ReactNode {
  return <ToggleRow {...props} role="switch" trailing={<SwitchTrack value={props.value} />} />;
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
}));
