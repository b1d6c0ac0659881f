import { listStrings } from '../src/services/projects/systemModel';
import { EMPTY_MEASUREMENT } from '../src/services/testRecords/testRecordSchema';

/** Returns what a sound string measures at STC. */
function buildSoundMeasurement({ input, optimizerCount }) {
  return {
    ...EMPTY_MEASUREMENT,
    polarity: 'correct',
    earthContinuity: 'continuous',
    irradianceWPerM2: 1000,
    moduleTempC: 25,
    vocV: optimizerCount ?? input.moduleCount * input.module.specs.vocV,
    iscA: input.module.specs.iscA,
    testVoltageV: 1000,
    insulationPositiveMegohm: 200,
    insulationNegativeMegohm: 180,
  };
}

/** Returns a record in which every string of system is sound, except for changesByIndex. */
export function buildTestRecord(system, changesByIndex = []) {
  const measurementEntries = listStrings(system).map((string, index) => [
    string.id,
    { ...buildSoundMeasurement(string), ...changesByIndex[index] },
  ]);
  return {
    testerName: 'Sam Jansen',
    instrument: 'PV tester, serial 20417',
    testDate: '2026-06-15',
    measurementsByStringId: Object.fromEntries(measurementEntries),
  };
}
