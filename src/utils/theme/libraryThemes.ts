import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { dark, light, type Palette } from './palette';
import { radius } from './scales';

const fonts = configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } });

/** Sets every role, so that none of Paper's purple is left. */
export function paperTheme(colours: Palette, reducedMotion: boolean): MD3Theme {
  const { ground, raised, well, ink, quiet, rule, edge, accent, onAccent, accentWash, error, scrim } =
    colours;
  const inverse = colours === dark ? light : dark;
  return {
    ...(colours === dark ? MD3DarkTheme : MD3LightTheme),
    roundness: radius.sharp,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts,
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentWash,
      onPrimaryContainer: accent,
      secondary: ink,
      onSecondary: ground,
      secondaryContainer: ink,
      onSecondaryContainer: ground,
      tertiary: quiet,
      onTertiary: ground,
      tertiaryContainer: well,
      onTertiaryContainer: ink,
      error,
      onError: ground,
      errorContainer: well,
      onErrorContainer: error,
      background: ground,
      onBackground: ink,
      surface: ground,
      onSurface: ink,
      surfaceVariant: well,
      onSurfaceVariant: quiet,
      surfaceDisabled: well,
      onSurfaceDisabled: quiet,
      outline: edge,
      outlineVariant: rule,
      inverseSurface: inverse.raised,
      inverseOnSurface: inverse.ink,
      inversePrimary: inverse.accent,
      shadow: light.ink,
      scrim,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const navigationTheme = (colours: Palette): Theme => ({
  dark: colours === dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colours.accent,
    background: colours.ground,
    card: colours.raised,
    text: colours.ink,
    border: colours.rule,
    notification: colours.accent,
  },
});
