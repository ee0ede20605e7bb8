import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export * from './metrics';
export * from './palettes';

const LARGE_FONT_SCALE = 1.5;

export const PaletteContext = createContext<Palette>(lightPalette);

export function useTheme(): Palette {
  return useContext(PaletteContext);
}

/** True when the phone's text size leaves too little width for side-by-side content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useStyles<Styles>(buildStyles: (palette: Palette) => Styles): Styles {
  const palette = useTheme();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
