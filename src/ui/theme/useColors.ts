import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette, built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
