import { readdirSync } from 'node:fs';
import { resolveProjectPath } from '../../../scripts/projectFiles';
import { TOOLS } from '../calculators/tools';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n/languages';
import { getHelpMarkdown } from './getHelpMarkdown';

const topicIds = readdirSync(resolveProjectPath('data/help', DEFAULT_LANGUAGE)).map((fileName) =>
  fileName.replace('.md', ''),
);

function countSectionsByTopic(language) {
  return Object.fromEntries(
    topicIds.map((topicId) => [
      topicId,
      getHelpMarkdown(topicId, language)?.match(/^#+ /gm).length,
    ]),
  );
}

describe('getHelpMarkdown', () => {
  it('has a topic for each tool', () => {
    expect(topicIds).toEqual(expect.arrayContaining(TOOLS.map((tool) => tool.id)));
  });

  it.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))(
    'has the same topics and sections in %s as in English',
    (language) => {
      expect(countSectionsByTopic(language)).toEqual(countSectionsByTopic(DEFAULT_LANGUAGE));
    },
  );
});
