/** Each language's own name, and the locale that formats its numbers and dates. */
export const LANGUAGE_DETAILS = {
  nl: { name: 'Nederlands', localeTag: 'nl-NL', hasSpaceBeforePercent: false },
  en: { name: 'English', localeTag: 'en-GB', hasSpaceBeforePercent: false },
  es: { name: 'Español', localeTag: 'es-ES', hasSpaceBeforePercent: true },
  de: { name: 'Deutsch', localeTag: 'de-DE', hasSpaceBeforePercent: true },
  pt: { name: 'Português', localeTag: 'pt-BR', hasSpaceBeforePercent: false },
};

export const LANGUAGES = Object.keys(LANGUAGE_DETAILS);
export const DEFAULT_LANGUAGE = 'en';
