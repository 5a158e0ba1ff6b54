import type { TextStyle } from 'react-native';

import type { FontName } from '../theme/fonts';

const DEFAULT_REM_SIZE = 16;

// Read once: getComputedStyle forces a style calculation, and every icon asks for the scale.
let fontScale: number | undefined;

function getFontScale(): number {
  fontScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM_SIZE;
  return fontScale;
}

/** Sizes are in rem, so that text follows the browser's default font size. */
export function createFontStyle(font: FontName, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily: `${font}, ${font.includes('Mono') ? 'monospace' : 'sans-serif'}`,
    fontSize: `${size / DEFAULT_REM_SIZE}rem`,
    lineHeight: `${lineHeight / DEFAULT_REM_SIZE}rem`,
  } as unknown as TextStyle;
}

export const useFontScale: () => number = getFontScale;
