import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

function pickPaletteColors({
  surface,
  text,
  textSecondary,
  primary,
  solar,
  electrical,
  ok,
  warning,
  fail,
}) {
  return { surface, text, textSecondary, primary, solar, electrical, ok, warning, fail };
}

const LIGHT_PALETTE = {
  ...pickPaletteColors(LIGHT_COLORS),
  track: LIGHT_COLORS.outline,
  okMuted: '#A9E2C0',
  warningMuted: '#F7D29B',
  failMuted: '#F5B9B3',
};

const DARK_PALETTE = {
  ...pickPaletteColors(DARK_COLORS),
  track: '#30415B',
  okMuted: '#22603F',
  warningMuted: '#8A6A1F',
  failMuted: '#7A3838',
};

/** Returns the palette that a drawing uses on a Card, or on the result card (always dark). */
export function getScreenPalette(theme, isOnResultCard) {
  if (isOnResultCard) {
    const { resultCard, onResultCard, onResultCardSecondary } = theme.colors;
    return {
      ...DARK_PALETTE,
      surface: resultCard,
      text: onResultCard,
      textSecondary: onResultCardSecondary,
    };
  }
  return theme.isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
