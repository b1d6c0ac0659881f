import { LANGUAGES } from '../src/services/i18n/languages';
import { createTestEntry } from '../test/catalog/entries';
import { createPrintJob } from './support/createPrintJob';
import { printReport } from './support/sharedFiles';
import { expect, test } from './support/test';

const MICROINVERTER_BRANCH = {
  inverter: createTestEntry({
    kind: 'inverter',
    manufacturer: 'W'.repeat(60),
    model: 'W'.repeat(60),
    specs: { inverterType: 'micro', acPowerW: 400 },
  }),
  inverterCount: 150,
  loadInput: 'power',
  powerW: 450,
};

/** The inputs that give each report the most rows, findings and formula steps. */
const LONGEST_REPORTS = [
  [
    'voltageDrop',
    {
      system: 'ac3',
      loadInput: 'power',
      powerW: 90000,
      conductor: 'Al',
      crossSectionMm2: 2.5,
      conductorTempC: 40,
    },
  ],
  [
    'voltageRise',
    {
      ...MICROINVERTER_BRANCH,
      voltageV: 243,
      gridVoltageV: 263,
      conductor: 'Al',
      crossSectionMm2: 2.5,
      conductorTempC: 40,
    },
  ],
  ['cableBreaker', { system: 'dc', currentA: 54, ambientTempC: 60, conductorTempC: 40 }],
  [
    'cableBreaker',
    {
      standard: 'iec',
      system: 'dc',
      currentA: 21,
      insulation: 'XLPE',
      installationMethod: 'E',
      circuitCount: 3,
    },
  ],
  ['busbar', { ...MICROINVERTER_BRANCH, mainBreakerA: 225 }],
];

for (const language of LANGUAGES) {
  test(`the longest circuit reports fit one Letter page in ${language}`, async ({ browser }) => {
    for (const [toolId, changes] of LONGEST_REPORTS) {
      const { pageCount } = await printReport(
        browser,
        createPrintJob(toolId, language, 'US', changes),
      );
      expect.soft(pageCount, toolId).toBe(1);
    }
  });
}
