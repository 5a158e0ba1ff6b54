import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Receives whether the content has scrolled away from its top. */
export const ScrollListenerContext = createContext<((isScrolled: boolean) => void) | null>(null);

interface Props extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
}

/** A vertical scroll view that keeps taps while the keyboard is open, and that keys can scroll. */
export function ScrollArea({
  onLayout,
  onScroll,
  onContentSizeChange,
  ...scrollProps
}: Props): ReactNode {
  const reportScroll = useContext(ScrollListenerContext);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Arrow keys scroll the focused element, so in a browser overflowing content needs a tab stop.
  const isTabStop = Platform.OS === 'web' && contentHeight > viewportHeight;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      onScroll={(event) => {
        reportScroll?.(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      tabIndex={isTabStop ? 0 : undefined}
      onLayout={(event) => {
        setViewportHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        setContentHeight(height);
        onContentSizeChange?.(width, height);
      }}
    />
  );
}
