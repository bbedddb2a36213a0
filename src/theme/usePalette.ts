import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_LOOK, PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES[DEFAULT_LOOK]);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives a component's style sheet, built once for each palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
