import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useIsCompact } from './layout';
import { Text } from './Text';
import { SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';
import { Touchable } from './Touchable';

interface RowTextProps {
  readonly title: string;
  /** Shown beside the title. */
  readonly badges?: ReactNode;
  readonly subtitle?: string;
  readonly subtitleId?: string;
  /** Further lines below the title. */
  readonly children?: ReactNode;
}

export function RowText({
  title,
  badges,
  subtitle,
  subtitleId,
  children,
}: RowTextProps): ReactNode {
  const styles = useRowStyles();
  return (
    <View style={styles.text}>
      <View style={styles.title}>
        <Text variant="bodyStrong">{title}</Text>
        {badges}
      </View>
      {subtitle !== undefined && (
        <Text id={subtitleId} variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
}

interface Props extends RowTextProps {
  readonly icon?: LucideIcon;
  readonly onPress?: () => void;
  /** Must start with `title`. The default is the title and the subtitle. */
  readonly accessibilityLabel?: string;
  /** Static content at the end of the row, such as a badge. */
  readonly trailing?: ReactNode;
  /** A control at the end of the row. It lies outside the pressable area, never nested in it. */
  readonly control?: ReactNode;
  readonly selected?: boolean;
}

export function ListRow({
  icon,
  onPress,
  accessibilityLabel,
  trailing,
  control,
  selected,
  ...text
}: Props): ReactNode {
  const styles = useRowStyles();
  const isCompact = useIsCompact();
  const content = (
    <>
      {icon && !isCompact && <Icon icon={icon} />}
      <RowText {...text} />
      {trailing}
    </>
  );
  return (
    <View style={[styles.container, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={
            accessibilityLabel ?? [text.title, text.subtitle].filter(Boolean).join(', ')
          }
          {...(selected && { 'aria-current': true })}
          onPress={onPress}
          feedback={selected ? 'fade' : 'highlight'}
          style={[styles.row, styles.fill]}
        >
          {content}
          {!control && <Icon icon={ChevronRight} size={18} />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.fill]}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

export const useRowStyles = createStyles((colors) => ({
  container: { flexDirection: 'row' },
  selected: { backgroundColor: colors.accentSurface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  fill: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: 2,
  },
  text: { flex: 1, gap: 2 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
}));
