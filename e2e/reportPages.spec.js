import { TOOLS } from '../src/services/calculators/tools';
import { LANGUAGES } from '../src/services/i18n/languages';
import { createPrintJob } from './support/createPrintJob';
import { printReport } from './support/sharedFiles';
import { expect, test } from './support/test';

// Optimizer has a report of its own.
const TOOL_IDS = TOOLS.map((tool) => tool.id).filter((toolId) => toolId !== 'optimizer');

for (const language of LANGUAGES) {
  for (const region of ['EU', 'US']) {
    test(`each report with the longest names is one page in ${language}, region ${region}`, async ({
      browser,
    }) => {
      for (const toolId of TOOL_IDS) {
        const { pageCount } = await printReport(browser, createPrintJob(toolId, language, region));
        expect.soft(pageCount, toolId).toBe(1);
      }
    });
  }
}
