import { LANGUAGES } from '../src/services/i18n/languages';
import { createPrintJob } from './support/createPrintJob';
import { printReport } from './support/sharedFiles';
import { expect, test } from './support/test';

// A long town name whose climate site has a long name too.
const LOCATION = {
  name: 'Ashby de la Zouch',
  region: 'England',
  countryCode: 'GB',
  latitude: 52.75,
  longitude: -1.47,
};
const ROOF_INPUTS = {
  yieldMode: 'roof',
  location: LOCATION,
  roofFaces: [40, 130, 220, 310].map((azimuthDeg) => ({ kwp: 24.75, tiltDeg: 42.5, azimuthDeg })),
  inverterKw: 20,
  shadingLossPercent: 12.5,
  mounting: 'unventilated',
};

/** The changes to the default inputs that give each energy tool its longest report. */
const CHANGES_BY_TOOL_ID = {
  yield: ROOF_INPUTS,
  payback: {
    ...ROOF_INPUTS,
    annualKwh: 100000,
    batteryKwh: 450,
    currencyCode: 'MXN',
    hasNetMetering: true,
  },
  pvAdvice: {
    yieldMode: 'roof',
    location: LOCATION,
    azimuthDeg: 40,
    annualKwh: 10000,
    hasBattery: true,
    countryCode: 'GB',
  },
};

for (const [toolId, changes] of Object.entries(CHANGES_BY_TOOL_ID)) {
  test(`the longest ${toolId} report is one Letter page in each language`, async ({ browser }) => {
    for (const language of LANGUAGES) {
      const { pageCount } = await printReport(
        browser,
        createPrintJob(toolId, language, 'US', changes),
      );
      expect.soft(pageCount, language).toBe(1);
    }
  });
}
