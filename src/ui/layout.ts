import { useWindowDimensions } from 'react-native';

import { useFontScale } from './host/typography';
import { CONTENT_COLUMN, WIDE_LAYOUT_MIN_WIDTH } from './theme/metrics';

const COMPACT_TEXT_WIDTH = 280;

/** True where the side rail, the list and its detail fit side by side at the current text size. */
export function useIsWide(): boolean {
  return useWindowDimensions().width / Math.max(1, useFontScale()) >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True when large text leaves too little width for a row, whose parts should then be stacked. */
export function useIsCompact(): boolean {
  const contentWidth = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth);
  return contentWidth / useFontScale() < COMPACT_TEXT_WIDTH;
}
