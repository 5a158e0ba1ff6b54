import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, SPACE, Text } from '../../../ui';

interface Props {
  readonly name: string;
  readonly value: string;
  /** The interpretation of `value`. */
  readonly meaning?: string;
}

export const FactRow = memo(function FactRow({ name, value, meaning }: Props): ReactNode {
  return (
    <Row accessible wrap justify="space-between" style={styles.row}>
      <View style={styles.name}>
        <Text>{name}</Text>
        {meaning !== undefined && (
          <Text variant="caption" color="textSecondary">
            {meaning}
          </Text>
        )}
      </View>
      <Text variant="monoCaption" selectable>
        {value}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  name: { maxWidth: '100%' },
});
