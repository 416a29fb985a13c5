import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { type Colours, font, schemes } from './tokens';

function paperTheme(base: MD3Theme, c: Colours): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: font.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: c.accent,
      onPrimary: c.onAccent,
      primaryContainer: c.tint,
      onPrimaryContainer: c.onTint,
      secondary: c.control,
      onSecondary: c.onControl,
      secondaryContainer: c.tint,
      onSecondaryContainer: c.ink,
      tertiary: c.good,
      onTertiary: c.surface,
      tertiaryContainer: c.tint,
      onTertiaryContainer: c.onTint,
      background: c.ground,
      onBackground: c.ink,
      surface: c.surface,
      onSurface: c.ink,
      surfaceVariant: c.hairline,
      onSurfaceVariant: c.muted,
      surfaceDisabled: c.hairline,
      onSurfaceDisabled: c.outline,
      outline: c.outline,
      outlineVariant: c.hairline,
      error: c.danger,
      onError: c.onDanger,
      inverseSurface: c.control,
      inverseOnSurface: c.onControl,
      inversePrimary: c.onControlAccent,
      backdrop: c.scrim,
      elevation: {
        level0: 'transparent',
        level1: c.surface,
        level2: c.surface,
        level3: c.surface,
        level4: c.surface,
        level5: c.surface,
      },
    },
  };
}

export const themes = {
  light: paperTheme(MD3LightTheme, schemes.light),
  dark: paperTheme(MD3DarkTheme, schemes.dark),
};

export const useScheme = (): 'light' | 'dark' => (useTheme().dark ? 'dark' : 'light');
export const useColours = (): Colours => schemes[useScheme()];
