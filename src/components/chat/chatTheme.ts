import { defaultTheme, type Theme } from '@flyerhq/react-native-chat-ui';
import { fixedColors, typography, type Palette } from '../../theme';

/** Bubbles and the composer are the app's own components, so the library draws the list and its date headers. */
export function buildChatTheme(palette: Palette): Theme {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: palette.background, primary: fixedColors.selected },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { ...typography.small, color: palette.mutedText, marginBottom: -20 },
    },
  };
}
