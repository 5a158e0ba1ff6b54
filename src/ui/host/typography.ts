import { useWindowDimensions, type TextStyle } from 'react-native';

import type { FontName } from '../theme/fonts';

/** React Native multiplies both sizes by the system's text size. */
export function createFontStyle(font: FontName, size: number, lineHeight: number): TextStyle {
  return { fontFamily: font, fontSize: size, lineHeight };
}

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
