import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';

import type { LogEvent } from '../../core/log/LogEvent';
import { Button, SPACE, VirtualList } from '../../ui';
import { formatDate } from './formatTime';
import { LogEventRow } from './LogEventRow';

/** Within this fraction of a screen from the end, the list follows new events. */
const FOLLOW_THRESHOLD = 0.2;
const SCROLL_BEHAVIOR = {
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface Props {
  readonly events: readonly LogEvent[];
  /** The event to open at. Without it the list opens at its end. */
  readonly linkedEventId: string | undefined;
}

export function LogEventList({ events, linkedEventId }: Props): ReactNode {
  const listRef = useRef<FlashListRef<LogEvent>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [initialIndex] = useState(() => {
    const linkedIndex = events.findIndex(({ id }) => id === linkedEventId);
    return linkedIndex === -1 ? events.length - 1 : linkedIndex;
  });

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= FOLLOW_THRESHOLD * layoutMeasurement.height);
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        items={events}
        getKey={(event) => event.id}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        renderItem={(event, index) => (
          <LogEventRow
            event={event}
            isLinked={event.id === linkedEventId}
            showsDate={formatDate(event.at) !== formatDate((events[index - 1] ?? event).at)}
          />
        )}
      />
      {!isAtEnd && (
        <Button
          label="Latest"
          accessibilityLabel="Latest events"
          icon={ArrowDown}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={styles.latestButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center' },
});
