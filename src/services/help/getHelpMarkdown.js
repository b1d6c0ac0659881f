const TOPIC_LOADERS = {
  nl: () => require('./generated/nl.json'),
  en: () => require('./generated/en.json'),
  es: () => require('./generated/es.json'),
  de: () => require('./generated/de.json'),
  pt: () => require('./generated/pt.json'),
};

export function getHelpMarkdown(topicId, language) {
  return TOPIC_LOADERS[language]()[topicId];
}
