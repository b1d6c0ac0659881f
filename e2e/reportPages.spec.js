import { readFileSync } from 'node:fs';
import { getCalculator } from '../src/services/calculators/getCalculator';
import { TOOLS } from '../src/services/calculators/tools';
import { getI18n } from '../src/services/i18n/getI18n';
import { LANGUAGES } from '../src/services/i18n/languages';
import { buildCalculationReport } from '../src/services/reports/buildCalculationReport';
import { getPageFormat, renderReportHtml } from '../src/services/reports/renderReportHtml';
import { getDefaultSettings } from '../src/services/settings/settingsSchema';
import { printReport } from './support/sharedFiles';
import { expect, test } from './support/test';

const LONGEST_NAME = 'W'.repeat(60);
const LONGEST_COMPANY_NAME = 'W'.repeat(80);
const FONT_DATA_BY_WEIGHT = {
  400: readFileSync(
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    'base64',
  ),
  700: readFileSync(
    require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    'base64',
  ),
};
// Optimizer has a report of its own.
const TOOL_IDS = TOOLS.map((tool) => tool.id).filter((toolId) => toolId !== 'optimizer');

function createPrintJob(toolId, language, region) {
  const i18n = getI18n(language);
  const settings = { ...getDefaultSettings(), region, companyName: LONGEST_COMPANY_NAME };
  const calculator = getCalculator(toolId);
  const inputs = calculator.getDefaultValues(settings);
  const calculation = {
    inputs,
    result: calculator.calculateResult(inputs),
    name: LONGEST_NAME,
    projectName: LONGEST_NAME,
  };
  const report = buildCalculationReport(calculator, calculation, i18n);
  return {
    html: renderReportHtml(report, { i18n, settings, date: new Date() }, FONT_DATA_BY_WEIGHT),
    ...getPageFormat(region),
  };
}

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
