import { createContext, useContext } from 'react';
import { dark, light, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Builds a style sheet once for each palette, and returns the hook that picks the current one. */
export function themedStyles<Sheet>(build: (colours: Palette) => Sheet): () => Sheet {
  const sheets = { light: build(light), dark: build(dark) };
  return function useStyles() {
    return usePalette() === dark ? sheets.dark : sheets.light;
  };
}
