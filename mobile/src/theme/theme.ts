import { PALETTES, type Palette } from '@couples/domain';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type Tone = keyof Palette;

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function useColors(): Palette {
  return use(PaletteContext);
}

/** A hook for styles that use colours. Each palette's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
