import { useWindowDimensions } from 'react-native';

import { useFontScale } from './host/typography';
import { WIDE_LAYOUT_MIN_WIDTH } from './theme/metrics';

const COMPACT_TEXT_WIDTH = 280;

/** True from the width at which the side rail appears and list and detail stand side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True when large text leaves too little width for a row, whose parts should then be stacked. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useFontScale() < COMPACT_TEXT_WIDTH;
}
