import { listStrings } from '../src/services/projects/systemModel';
import { EMPTY_MEASUREMENT } from '../src/services/testRecords/testRecordSchema';
import { buildInverter, buildSystem } from '../dev/sampleData/systemBuilders';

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

/** Returns a complete project record with the id "tested-project". */
export function buildTestedProject(fields) {
  return {
    id: 'tested-project',
    createdAt: '2026-06-15T09:00:00.000Z',
    updatedAt: '2026-06-15T09:00:00.000Z',
    name: 'Garage roof',
    client: 'De Vries family',
    address: 'Lindelaan 12, Utrecht',
    notes: '',
    location: {
      name: 'Utrecht',
      region: null,
      countryCode: 'NL',
      latitude: 52.09,
      longitude: 5.12,
    },
    system: buildSystem(),
    testRecord: null,
    ...fields,
  };
}

/** Returns a project with stringCount sound strings, two per inverter. */
export function buildLargeTestedProject(stringCount) {
  const inverters = Array.from({ length: stringCount / 2 }, () => buildInverter());
  const system = buildSystem({ inverters });
  return buildTestedProject({ system, testRecord: buildTestRecord(system) });
}
