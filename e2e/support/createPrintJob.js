import { readFileSync } from 'node:fs';
import { getCalculator } from '../../src/services/calculators/getCalculator';
import { getI18n } from '../../src/services/i18n/getI18n';
import { buildCalculationReport } from '../../src/services/reports/buildCalculationReport';
import { getPageFormat, renderReportHtml } from '../../src/services/reports/renderReportHtml';
import { getDefaultSettings } from '../../src/services/settings/settingsSchema';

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

/** Returns the print job of a tool's defaults with changes applied, under the longest names. */
export function createPrintJob(toolId, language, region, changes = {}) {
  const i18n = getI18n(language);
  const settings = { ...getDefaultSettings(), region, companyName: LONGEST_COMPANY_NAME };
  const calculator = getCalculator(toolId);
  const inputs = { ...calculator.getDefaultValues(settings), ...changes };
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
