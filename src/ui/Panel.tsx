import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';

interface PanelProps {
  /** For free content such as fields. Without it, children are rows with a hairline between. */
  readonly padded?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function Panel({ padded, style, children }: PanelProps): ReactNode {
  const styles = useStyles();
  if (padded) return <View style={[styles.panel, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.panel, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface PanelRowProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row's part of a panel, for a virtualized list, whose rows have no common parent. */
export function PanelRow({ isFirst, isLast, children }: PanelRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

export function SectionLabel({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <Text variant="legend" color="textSecondary" headingLevel={2}>
      {children}
    </Text>
  );
}

interface SectionProps {
  readonly title: string;
  /** A caption below the content. */
  readonly note?: string;
  readonly children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <Column>
      <SectionLabel>{title}</SectionLabel>
      {children}
      {note !== undefined && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => {
  const surface = {
    backgroundColor: colors.panel,
    borderColor: colors.hairline,
    borderWidth: 1,
    overflow: 'hidden',
  } as const;
  return {
    panel: { ...surface, borderRadius: RADIUS },
    padded: { padding: SPACE.lg, gap: SPACE.lg },
    divider: { borderTopWidth: 1, borderColor: colors.hairline },
    // The padding stands in for the first row's border: FlashList ignores a height change of 1.
    row: { ...surface, borderTopWidth: 0, paddingTop: 1 },
    firstRow: {
      paddingTop: 0,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS,
      borderTopRightRadius: RADIUS,
    },
    lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  };
});
