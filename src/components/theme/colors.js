const SHARED_COLORS = {
  primary: '#FFB81F',
  onPrimary: '#111C2B',
  textSelection: 'rgba(255, 184, 31, 0.4)',
  onResultCard: '#FFFFFF',
  onResultCardSecondary: '#AEB9C9',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE9E1',
  selectedSegment: '#FFFFFF',
  neutralBadge: '#ECE9E1',
  outline: '#E2DED4',
  text: '#111C2B',
  textSecondary: '#586273',
  resultCard: '#111C2B',
  backdrop: 'rgba(11, 18, 28, 0.5)',
  solar: '#7A4E00',
  solarContainer: '#FFF1CF',
  electrical: '#1F5FBF',
  electricalContainer: '#E3EDFC',
  ok: '#12703F',
  okContainer: '#DDF4E6',
  warning: '#8A4B00',
  warningContainer: '#FFE9CC',
  fail: '#B3261E',
  failContainer: '#FDE4E1',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0B121C',
  surface: '#151F2D',
  surfaceVariant: '#1E2A3B',
  selectedSegment: '#34455E',
  neutralBadge: '#34455E',
  outline: '#27354A',
  text: '#F2F5F9',
  textSecondary: '#9DAABD',
  resultCard: '#1B2A40',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  solar: '#FFCB57',
  solarContainer: '#3A2D0C',
  electrical: '#86B4FF',
  electricalContainer: '#172B4A',
  ok: '#62DB98',
  okContainer: '#12301F',
  warning: '#FFBE6B',
  warningContainer: '#3A260C',
  fail: '#FF9188',
  failContainer: '#3D1815',
};

/**
 * Returns the color names of a tone.
 *
 * @param {?('solar'|'electrical'|'ok'|'warning'|'fail')} tone null is neutral.
 */
export function getToneColorNames(tone) {
  return tone
    ? { foreground: tone, background: `${tone}Container` }
    : { foreground: 'text', background: 'surfaceVariant' };
}
