import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, ScrollArea, SPACE } from '../../ui';
import { BroadcastInterruptionBanner } from './BroadcastInterruptionBanner';
import { NoticeList } from './NoticeList';

/** Banners and notices. They take space below the screen, so that they never cover a control. */
export function MessageArea(): ReactNode {
  const [hasMessages, setHasMessages] = useState(false);
  return (
    <View role="region" aria-label="Messages" style={styles.area}>
      <ScrollArea contentContainerStyle={hasMessages && styles.padded}>
        <Column
          aria-live="polite"
          onLayout={({ nativeEvent }) => setHasMessages(nativeEvent.layout.height > 0)}
          style={styles.messages}
        >
          <NoticeList />
          <BroadcastInterruptionBanner />
        </Column>
      </ScrollArea>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { maxHeight: '35%' },
  padded: { paddingVertical: SPACE.sm },
  messages: { paddingHorizontal: SPACE.lg },
});
