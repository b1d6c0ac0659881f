import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/services/i18n/languages';
import { readProjectFile, resolveProjectPath, writeProjectFile } from '../projectFiles';

const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:k?(?:V|VA|W|Wp|Wh)|A|m|mm²|ft|°[CF]|AWG|%)(?!\p{L}))/gu;

/** Bundles data/help/<language>/<topicId>.md into one JSON file per language. */
export function buildData() {
  for (const language of LANGUAGES) {
    const directory = `data/help/${language}`;
    const topics = readdirSync(resolveProjectPath(directory)).map((fileName) => [
      path.basename(fileName, '.md'),
      readProjectFile(`${directory}/${fileName}`).replace(SPACE_BEFORE_UNIT, '\u00a0'),
    ]);
    writeProjectFile(
      `src/services/help/generated/${language}.json`,
      JSON.stringify(Object.fromEntries(topics)),
    );
  }
}
