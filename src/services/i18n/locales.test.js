import { readdirSync } from 'node:fs';
import { readProjectFile, resolveProjectPath } from '../../../scripts/projectFiles';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getEntries(language) {
  return flattenEntries(require(`./locales/${language}`).translations);
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    getEntries(language).map(([key, text]) => [key, [...new Set(text.match(/%\{\w+\}/g))].sort()]),
  );
}

function getDefinedKeys() {
  return new Set(
    getEntries(DEFAULT_LANGUAGE).map(([key]) => key.replace(/\.(zero|one|other)$/, '')),
  );
}

function getKeysInSource() {
  const namespaces = new Set([...getDefinedKeys()].map((key) => key.split('.')[0]));
  const keyPattern = new RegExp(
    `(?<=['"])(?:${[...namespaces].join('|')})(?:\\.\\w+)+(?=['"])`,
    'g',
  );
  const sourcePaths = readdirSync(resolveProjectPath('src'), { recursive: true }).filter(
    (path) => path.endsWith('.js') && !path.endsWith('.test.js'),
  );
  return new Set(
    sourcePaths.flatMap((path) => readProjectFile(`src/${path}`).match(keyPattern) ?? []),
  );
}

describe('locales', () => {
  it.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))(
    'has the same keys and placeholders in %s as in English',
    (language) => {
      expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey(DEFAULT_LANGUAGE));
    },
  );

  it('defines every key that the source uses', () => {
    const definedKeys = getDefinedKeys();

    expect([...getKeysInSource()].filter((key) => !definedKeys.has(key))).toEqual([]);
  });

  it('defines no unused key', () => {
    const usedKeys = getKeysInSource();

    expect([...getDefinedKeys()].filter((key) => !usedKeys.has(key))).toEqual([]);
  });
});
