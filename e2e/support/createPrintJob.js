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

/**
 * Returns the print job of a report under the longest names.
 *
 * @param {(names: { name, projectName }, context: { i18n, settings }) => object} buildReport
 */
export function createReportPrintJob(buildReport, language, region) {
  const settings = { ...getDefaultSettings(), region, companyName: LONGEST_COMPANY_NAME };
  const context = { i18n: getI18n(language), settings, date: new Date() };
  const report = buildReport({ name: LONGEST_NAME, projectName: LONGEST_NAME }, context);
  return { html: renderReportHtml(report, context, FONT_DATA_BY_WEIGHT), ...getPageFormat(region) };
}

/** Returns the print job of a tool's defaults with changes applied, under the longest names. */
export function createPrintJob(toolId, language, region, changes = {}) {
  const calculator = getCalculator(toolId);

  function buildReport(names, { i18n, settings }) {
    const inputs = { ...calculator.getDefaultValues(settings), ...changes };
    const result = calculator.calculateResult(inputs);
    return buildCalculationReport(calculator, { inputs, result, ...names }, i18n);
  }

  return createReportPrintJob(buildReport, language, region);
}
