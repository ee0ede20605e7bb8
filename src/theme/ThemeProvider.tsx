import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useAppSelector } from '../store';
import { darkPalette, lightPalette, PaletteContext } from '.';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const { hideLaunchScreen } = useDevice();
  useEffect(() => {
    hideLaunchScreen();
  }, [hideLaunchScreen]);

  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
