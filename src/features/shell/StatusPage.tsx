import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, EmptyState, ScrollArea, SPACE } from '../../ui';

/** A message that fills the window, for when the app's navigation is not available. */
export function StatusPage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <ScrollArea contentContainerStyle={styles.content}>
        <EmptyState headingLevel={1} {...props} />
      </ScrollArea>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl },
}));
