import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

import type { FontName } from '../theme/fonts';

const DEFAULT_REM_SIZE = 16;

/** No event reports a new default font size, but it resizes this element. */
const remProbe = document.body.appendChild(document.createElement('div'));
remProbe.style.cssText = 'position: absolute; width: 1rem';

const listeners = new Set<() => void>();
// Cached, because measuring forces a layout and every icon reads the scale.
let fontScale = remProbe.clientWidth / DEFAULT_REM_SIZE || 1;

new ResizeObserver(() => {
  // The width is 0 while the document is not rendered.
  if (remProbe.clientWidth === 0) return;
  fontScale = remProbe.clientWidth / DEFAULT_REM_SIZE;
  listeners.forEach((listener) => listener());
}).observe(remProbe);

function subscribeToFontScale(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Sizes are in rem, so that text follows the browser's default font size. */
export function createFontStyle(font: FontName, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily: `${font}, ${font.includes('Mono') ? 'monospace' : 'sans-serif'}`,
    fontSize: `${size / DEFAULT_REM_SIZE}rem`,
    lineHeight: `${lineHeight / DEFAULT_REM_SIZE}rem`,
  } as unknown as TextStyle;
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribeToFontScale, () => fontScale);
}
