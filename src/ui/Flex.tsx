import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACE } from './theme/metrics';

interface Props extends ViewProps {
  readonly gap?: keyof typeof SPACE | 'none';
  readonly align?: FlexStyle['alignItems'];
  readonly justify?: FlexStyle['justifyContent'];
  readonly wrap?: boolean;
  /** Takes the free space of its parent, and shrinks to fit it. */
  readonly fill?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: Props): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, wrap && styles.wrap, fill && styles.fill, style]} />;
}

export function Row({ align = 'center', style, ...props }: Props): ReactNode {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
