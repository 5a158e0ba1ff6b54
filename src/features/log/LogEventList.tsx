import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { LogEvent } from '../../core/log/LogEvent';
import { Button, SPACE, Toolbar, VirtualList } from '../../ui';
import { formatDate } from '../shell/formatTime';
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
  const [isFollowing, setIsFollowing] = useState(linkedEventId === undefined);
  // Shown while the user reads: a full log drops its oldest events, which would move every row.
  const [frozenEvents, setFrozenEvents] = useState<readonly LogEvent[] | null>(null);
  const items = frozenEvents ?? events;

  function followEnd(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }
  useEffect(followEnd, [events, isFollowing]);

  function scrollToInitialPosition(): void {
    const index = items.findIndex(({ id }) => id === linkedEventId);
    if (index === -1) followEnd();
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function startFollowing(): void {
    setIsFollowing(true);
    setFrozenEvents(null);
  }

  function stopFollowing(): void {
    setIsFollowing(false);
    setFrozenEvents(items);
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // New events also move the end away, so only an upward scroll stops the following.
    const hasScrolledUp = contentOffset.y < lastOffset.current;
    lastOffset.current = contentOffset.y;
    if (distanceToEnd <= FOLLOW_DISTANCE) startFollowing();
    else if (hasScrolledUp || !isFollowing) stopFollowing();
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        items={items}
        getKey={(event) => event.id}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onLoad={scrollToInitialPosition}
        onLayout={followEnd}
        onContentSizeChange={followEnd}
        renderItem={(event, index) => (
          <LogEventRow
            event={event}
            isLinked={event.id === linkedEventId}
            showsDate={formatDate(event.at) !== formatDate((items[index - 1] ?? event).at)}
          />
        )}
      />
      {frozenEvents && (
        <View style={styles.latestButton}>
          <Toolbar>
            <Button
              label="Latest"
              accessibilityLabel="Latest events"
              icon={ArrowDown}
              onPress={startFollowing}
            />
          </Toolbar>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center' },
});
