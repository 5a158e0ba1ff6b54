import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { LogEvent } from '../../core/log/LogEvent';
import { Button, SPACE, Toolbar, VirtualList } from '../../ui';
import { formatDate } from './formatTime';
import { LogEventRow } from './LogEventRow';

/** Within this many points of its end, the list follows new events. */
const FOLLOW_DISTANCE = 32;

interface Props {
  readonly events: readonly LogEvent[];
  /** The event to open at. Without it the list opens at its end. */
  readonly linkedEventId: string | undefined;
}

export function LogEventList({ events, linkedEventId }: Props): ReactNode {
  const listRef = useRef<FlashListRef<LogEvent>>(null);
  const lastOffset = useRef(0);
  const [linkedIndex] = useState(() => events.findIndex(({ id }) => id === linkedEventId));
  const [scrollMode, setScrollMode] = useState<'at-link' | 'following' | 'reading'>(
    linkedIndex === -1 ? 'following' : 'at-link',
  );
  const [initialIndex] = useState(linkedIndex === -1 ? events.length - 1 : linkedIndex);
  const isFollowing = scrollMode === 'following';

  function followEnd(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }
  useEffect(followEnd, [events, isFollowing]);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // New events also move the end away, so only an upward scroll stops the following.
    const hasScrolledUp = contentOffset.y < lastOffset.current;
    lastOffset.current = contentOffset.y;
    if (distanceToEnd <= FOLLOW_DISTANCE) setScrollMode('following');
    else if (hasScrolledUp || !isFollowing) setScrollMode('reading');
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        items={events}
        getKey={(event) => event.id}
        initialScrollIndex={initialIndex}
        // A full log drops its oldest events, which must not move the rows that are being read.
        maintainVisibleContentPosition={{ disabled: isFollowing }}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onLoad={followEnd}
        onLayout={followEnd}
        onContentSizeChange={followEnd}
        renderItem={(event, index) => (
          <LogEventRow
            event={event}
            isLinked={event.id === linkedEventId}
            showsDate={formatDate(event.at) !== formatDate((events[index - 1] ?? event).at)}
          />
        )}
      />
      {scrollMode === 'reading' && (
        <View style={styles.latestButton}>
          <Toolbar>
            <Button
              label="Latest"
              accessibilityLabel="Latest events"
              icon={ArrowDown}
              variant="primary"
              onPress={() => setScrollMode('following')}
            />
          </Toolbar>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', bottom: SPACE.md, right: SPACE.xl },
});
