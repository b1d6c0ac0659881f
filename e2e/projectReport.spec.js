import { getI18n } from '../src/services/i18n/getI18n';
import { LANGUAGE_DETAILS, LANGUAGES } from '../src/services/i18n/languages';
import { buildLargeTestedProject } from '../test/testRecordBuilders';
import { pressButton } from './support/controls';
import { openApp } from './support/previewPage';
import { receiveSharedReport } from './support/sharedFiles';
import { expect, test } from './support/test';
import { openTestRecord } from './support/testRecordSteps';

for (const language of LANGUAGES) {
  test(`the report of a tested two-string system is three pages in ${language}`, async ({
    page,
  }) => {
    const { t } = getI18n(language);
    const project = buildLargeTestedProject(2);
    await openApp(page, {
      locale: LANGUAGE_DETAILS[language].localeTag,
      records: { projects: [project] },
    });
    await openTestRecord(page, t, project.name);

    await pressButton(page, t('projects.report'));

    expect((await receiveSharedReport(page)).pageCount).toBe(3);
  });
}
