import { createEntry } from '../src/services/catalog/entry';
import { LANGUAGES } from '../src/services/i18n/languages';
import { buildOptimizerReport } from '../src/services/optimizers/buildOptimizerReport';
import { getOptimizer } from '../src/services/optimizers/optimizerTables';
import { getCompatibility } from '../src/services/optimizers/replacements';
import { createPrintJob, createReportPrintJob } from './support/createPrintJob';
import { printReport } from './support/sharedFiles';
import { expect, test } from './support/test';

function createLongNamedEntry(kind) {
  return createEntry({
    kind,
    manufacturer: 'Zhejiang Photovoltaic Energy Science and Technology Holdings',
    model: 'ZPE-NEG21C.20-690-BIFACIAL-DUAL-GLASS-1500V (High Current) B',
    specs: {},
    source: { type: 'user', date: null },
  });
}

const sharedInputs = {
  standard: 'nec',
  module: createLongNamedEntry('module'),
  inverter: createLongNamedEntry('inverter'),
  location: {
    name: 'International Falls',
    region: 'Minnesota',
    countryCode: 'US',
    latitude: 48.6,
    longitude: -93.41,
  },
};

const CHANGES_BY_TOOL_ID = {
  stringVoltage: {
    moduleCount: 22,
    minTempC: -10,
    maxDcVoltageV: 1100,
    maxSystemVoltageV: 1000,
    mpptMinV: 800,
    mpptMaxV: 980,
  },
  stringFuse: { stringCount: 12, maxSeriesFuseA: 35, maxInverterIscA: 40, coldVocV: 1000 },
};

const moduleInputs = {
  ...sharedInputs,
  pmaxW: 520,
  vocV: 64.9,
  iscA: 15.5,
  vocCoefficientPercentPerC: -0.27,
  minTempC: -40,
};

// Region US prints on Letter, which is shorter than A4.
for (const language of LANGUAGES) {
  test(`string reports with equipment and findings are one page in ${language}`, async ({
    browser,
  }) => {
    for (const [toolId, changes] of Object.entries(CHANGES_BY_TOOL_ID)) {
      const printJob = createPrintJob(toolId, language, 'US', { ...sharedInputs, ...changes });
      expect.soft((await printReport(browser, printJob)).pageCount, toolId).toBe(1);
    }
  });

  // P400 has the most replacements, and S440 replaces the most models.
  test(`the longest optimizer reports are one page in ${language}`, async ({ browser }) => {
    for (const model of ['P400', 'S440']) {
      const compatibility = getCompatibility(getOptimizer(model), moduleInputs);
      const printJob = createReportPrintJob(
        (names, { i18n }) => buildOptimizerReport({ ...names, compatibility, moduleInputs }, i18n),
        language,
        'US',
      );
      expect.soft((await printReport(browser, printJob)).pageCount, model).toBe(1);
    }
  });
}
