import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createStyles, ScrollArea, SPACE } from '../../ui';
import { LinkConfirmationBanner } from '../links/LinkConfirmationBanner';
import { ScanInterruptionBanner } from '../scan/ScanInterruptionBanner';
import { BroadcastInterruptionBanner } from './BroadcastInterruptionBanner';
import { NoticeList } from './NoticeList';
import { RadioUnavailableBanner } from './RadioUnavailableBanner';

/** Banners and notices. They take space below the screen, so that they never cover a control. */
export function MessageArea(): ReactNode {
  const styles = useStyles();
  const [hasMessages, setHasMessages] = useState(false);
  return (
    <View role="region" aria-label="Messages" style={[styles.area, hasMessages && styles.ruled]}>
      <ScrollArea contentContainerStyle={hasMessages && styles.padded}>
        <Column
          role="log"
          onLayout={({ nativeEvent }) => setHasMessages(nativeEvent.layout.height > 0)}
          style={styles.messages}
        >
          <LinkConfirmationBanner />
          <NoticeList />
          <RadioUnavailableBanner />
          <BroadcastInterruptionBanner />
          <ScanInterruptionBanner />
        </Column>
      </ScrollArea>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { maxHeight: '35%' },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.panel },
  padded: { paddingVertical: SPACE.sm },
  messages: { paddingHorizontal: SPACE.sm },
}));
