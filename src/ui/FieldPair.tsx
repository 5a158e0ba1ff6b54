import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Flex';
import { useFontScale } from './host/typography';

const MIN_FIELD_WIDTH = 136;

interface Props {
  readonly children: readonly [ReactNode, ReactNode];
}

/** Two fields side by side, or stacked where they do not fit. */
export function FieldPair({ children: [first, second] }: Props): ReactNode {
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={style}>{first}</View>
      <View style={style}>{second}</View>
    </Row>
  );
}
