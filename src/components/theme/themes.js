import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './typography';

function createPaperTheme(baseTheme, colors) {
  const accentColors = {};
  for (const role of ['Primary', 'Secondary', 'Tertiary']) {
    accentColors[role.toLowerCase()] = colors.primary;
    accentColors[`on${role}`] = colors.onPrimary;
    accentColors[`${role.toLowerCase()}Container`] = colors.solarContainer;
    accentColors[`on${role}Container`] = colors.solar;
  }
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...accentColors,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.fail,
      onError: colors.surface,
      errorContainer: colors.failContainer,
      onErrorContainer: colors.fail,
      inverseSurface: DARK_COLORS.outline,
      inverseOnSurface: colors.onResultCard,
      inversePrimary: colors.primary,
      backdrop: colors.backdrop,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.surface])),
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.outline,
      notification: colors.fail,
    },
  };
}

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  paperTheme: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  navigationTheme: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
};

export const DARK_THEME = {
  isDark: true,
  colors: DARK_COLORS,
  paperTheme: createPaperTheme(MD3DarkTheme, DARK_COLORS),
  navigationTheme: createNavigationTheme(DarkTheme, DARK_COLORS),
};
