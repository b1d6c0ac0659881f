export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { tile: 12, field: 14, card: 18, resultCard: 22, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
/** On a tablet the content stays one centered column of this width. */
export const MAX_COLUMN_WIDTH = 640;

export const CENTERED_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
};
