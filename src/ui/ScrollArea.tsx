import { useState, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

interface Props extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
}

/** A vertical scroll view that keeps taps while the keyboard is open, and that keys can scroll. */
export function ScrollArea({ onLayout, onContentSizeChange, ...scrollProps }: Props): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Arrow keys scroll the focused element, so in a browser overflowing content needs a tab stop.
  const isTabStop = Platform.OS === 'web' && contentHeight > viewportHeight;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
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
