import { I18n } from 'i18n-js';
import { createFormatters } from './createFormatters';

const TRANSLATION_LOADERS = {
  nl: () => require('./locales/nl').translations,
  en: () => require('./locales/en').translations,
  es: () => require('./locales/es').translations,
  de: () => require('./locales/de').translations,
  pt: () => require('./locales/pt').translations,
};

const i18nByLanguage = new Map();

function createTranslator(language) {
  const library = new I18n(
    { [language]: TRANSLATION_LOADERS[language]() },
    { locale: language, missingBehavior: 'report' },
  );
  library.missingTranslation.register('report', (_library, key) => {
    console.error(`Translation key ${key} is missing for language ${language}`);
    return key;
  });
  library.missingPlaceholder = (_library, placeholder, message) => {
    console.error(`Placeholder ${placeholder} has no value in message "${message}"`);
    return '';
  };
  // A form looks up all its labels on each keystroke, so texts without placeholders are cached.
  const textsByKey = new Map();

  return function translate(key, values) {
    if (values) {
      return library.t(key, values);
    }
    if (!textsByKey.has(key)) {
      textsByKey.set(key, library.t(key));
    }
    return textsByKey.get(key);
  };
}

/** Returns the translator `t` and the formatters of a language; one instance per language. */
export function getI18n(language) {
  if (!i18nByLanguage.has(language)) {
    const i18n = { language, t: createTranslator(language), ...createFormatters(language) };
    i18nByLanguage.set(language, i18n);
  }
  return i18nByLanguage.get(language);
}
