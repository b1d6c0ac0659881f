// One family per weight: fontWeight makes Android fall back to the system font.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { regular, semiBold, bold } = FONT_FAMILIES;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  result: {
    fontFamily: bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1.5,
    ...TABULAR_FIGURES,
  },
  question: { fontFamily: bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  input: { fontFamily: semiBold, fontSize: 20 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  figure: {
    fontFamily: bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
    ...TABULAR_FIGURES,
  },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
};
