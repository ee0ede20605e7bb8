import { createContext, useContext, useMemo } from 'react';
import { lightPalette, type Palette } from './palettes';

export * from './metrics';
export * from './palettes';

export const PaletteContext = createContext<Palette>(lightPalette);

export function useTheme(): Palette {
  return useContext(PaletteContext);
}

export function useStyles<Styles>(buildStyles: (palette: Palette) => Styles): Styles {
  const palette = useTheme();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
