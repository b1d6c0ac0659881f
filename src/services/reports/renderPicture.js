import { html } from './html';

/** Adjacent colors differ in lightness, so that pictures also read in grayscale. */
const PRINT_PALETTE = {
  surface: '#FFFFFF',
  track: '#E4E6EA',
  text: '#111C2B',
  textSecondary: '#586273',
  primary: '#FFB81F',
  solar: '#7A4E00',
  electrical: '#1F5FBF',
  ok: '#12703F',
  warning: '#8A4B00',
  fail: '#B3261E',
  okMuted: '#A9E2C0',
  warningMuted: '#F3C583',
  failMuted: '#E3918A',
};

function renderShape({ type, text, isBold, ...attributes }) {
  const allAttributes = isBold ? { ...attributes, fontWeight: 700 } : attributes;
  const attributeMarkup = Object.entries(allAttributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => html` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return html`<${type}${attributeMarkup}>${text}</${type}>`;
}

/** Returns a picture of src/services/drawings as inline SVG, at most widthPx wide. */
export function renderPicture(picture, widthPx) {
  const { width, height, shapes } = picture.draw({
    width: widthPx,
    palette: PRINT_PALETTE,
    isPrinted: true,
  });
  return html`<svg role="img" aria-label="${picture.description}" width="${widthPx}" viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg>`;
}
