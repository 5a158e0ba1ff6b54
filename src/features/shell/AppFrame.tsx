import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useIsWide } from '../../ui';
import { MessageArea } from './MessageArea';
import { OnAirBar } from './OnAirBar';
import { TabBar } from './TabBar';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

interface Props {
  readonly selectedTabName: string | undefined;
  readonly onSelectTab: (name: string) => void;
  readonly children: ReactNode;
}

/** What surrounds every screen. It keeps the screen clear of the system bars and the keyboard. */
export function AppFrame({ selectedTabName, onSelectTab, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isKeyboardOpen = useIsKeyboardOpen();
  const tabBarProps = { selectedName: selectedTabName, onSelect: onSelectTab };
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isWide ? 0 : insets.left,
    paddingBottom: isWide && !isKeyboardOpen ? insets.bottom : 0,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, isWide && styles.wideFrame]}>
      {isWide && <TabBar variant="rail" {...tabBarProps} />}
      <View style={[styles.fill, safeAreaPadding]}>
        <View role="main" style={styles.fill}>
          {children}
        </View>
        <MessageArea />
        <OnAirBar />
      </View>
      {!isWide && !isKeyboardOpen && <TabBar variant="bar" {...tabBarProps} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  wideFrame: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
