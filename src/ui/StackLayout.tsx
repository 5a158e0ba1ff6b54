import { Stack } from 'expo-router';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from './layout';
import { createStyles } from './theme/useColors';
import { useReducedMotion } from './useReducedMotion';

export const IsListPaneContext = createContext(false);

interface Props {
  /** Shown beside the stack in the wide layout, where the stack holds the detail. */
  readonly listPane?: ReactNode;
  readonly listPaneWidth?: number;
}

/** The native stack of one tab. */
export function StackLayout({ listPane, listPaneWidth = 360 }: Props): ReactNode {
  const styles = useStyles();
  const isSplit = useIsWide() && Boolean(listPane);
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      {isSplit && (
        <View style={[styles.listPane, { width: listPaneWidth }]}>
          <IsListPaneContext value>{listPane}</IsListPaneContext>
        </View>
      )}
      <View style={styles.detailPane}>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isSplit || isMotionReduced ? 'none' : 'default',
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { maxWidth: '50%', borderRightWidth: 1, borderColor: colors.hairline },
  detailPane: { flex: 1 },
}));
