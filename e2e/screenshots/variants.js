import { PHONE_VIEWPORT } from '../support/previewPage';

const BASE_VARIANT = { language: 'en', colorScheme: 'light', viewport: PHONE_VIEWPORT };
const NARROW_VIEWPORT = { width: 320, height: 640 };

export const VARIANTS = {
  light: BASE_VARIANT,
  dark: { ...BASE_VARIANT, colorScheme: 'dark' },
  de320: { ...BASE_VARIANT, language: 'de', viewport: NARROW_VIEWPORT },
  de200: { ...BASE_VARIANT, language: 'de', viewport: NARROW_VIEWPORT, fontScale: 2 },
  tablet: { ...BASE_VARIANT, viewport: { width: 820, height: 1180 } },
  nl: { ...BASE_VARIANT, language: 'nl' },
  es: { ...BASE_VARIANT, language: 'es' },
  pt: { ...BASE_VARIANT, language: 'pt' },
};
