import fc from 'fast-check';
import {
  buildInput,
  buildInverterEquipment,
  buildMicroBranch,
  buildModule,
  buildOptimizerInverter,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../dev/sampleData/systemBuilders';
import { buildTestRecord } from '../../../test/testRecordBuilders';
import { createEquipment } from '../projects/createSystem';
import { evaluateTestRecord } from './evaluateTestRecord';

const MODULE_VOC_V = 38.7;

function evaluateSystem(system, changesByIndex) {
  return evaluateTestRecord(system, buildTestRecord(system, changesByIndex));
}

function buildStringSystem(inputFields) {
  return buildSystemWithInverter({
    equipment: buildInverterEquipment({ maxDcVoltageV: 1500 }),
    inputs: [buildInput({ moduleCount: 10, ...inputFields })],
  });
}

/** Returns the test results of one string, of 10 modules unless inputFields says otherwise. */
function evaluateString(changes, inputFields) {
  return evaluateSystem(buildStringSystem(inputFields), [changes]).entries[0].tests;
}

function summarizeTest({ status, findings }) {
  return [status, ...findings.map((finding) => finding.code)];
}

describe('record status', () => {
  it('is ok when every test of every string passes', () => {
    expect(evaluateSystem(buildSystem()).status).toBe('ok');
  });

  it('is null while one test is missing', () => {
    expect(evaluateSystem(buildSystem(), [{ polarity: null }]).status).toBeNull();
  });

  it('is null without a record', () => {
    expect(evaluateTestRecord(buildSystem(), null).status).toBeNull();
  });

  it.each([{ polarity: 'reversed' }, { earthContinuity: 'open' }])('is fail with %o', (changes) => {
    expect(evaluateSystem(buildSystem(), [{}, { ...changes, iscA: null }]).status).toBe('fail');
  });

  it('is null, with no entries, for microinverters', () => {
    const system = buildSystem({ inverters: [buildMicroBranch()] });

    expect(evaluateSystem(system)).toEqual({ status: null, entries: [] });
  });

  it('ignores the measurements of removed strings', () => {
    const staleRecord = buildTestRecord(buildSystem(), [{ polarity: 'reversed' }]);

    expect(evaluateTestRecord(buildSystem(), staleRecord).status).toBeNull();
  });
});

describe('Voc', () => {
  it('corrects the expected value for module temperature', () => {
    // 10 × 38.7 × (1 − 0.0025 × 20)
    expect(evaluateString({ moduleTempC: 45 }).voc.expected).toBeCloseTo(367.65);
  });

  it('corrects the expected value for irradiance', () => {
    // 387 × (1 + 0.042 × ln 0.2)
    expect(evaluateString({ irradianceWPerM2: 200 }).voc.expected).toBeCloseTo(360.84);
  });

  it.each([
    [10, ['ok']],
    [9, ['fail', 'missingModules']],
    [8, ['fail', 'reversedModule']],
    [11, ['fail', 'extraModules']],
    [9.67, ['warning', 'bypassDiodes']],
    [9.33, ['fail', 'bypassDiodes']],
    [8.5, ['fail', 'vocLow']],
    [10.6, ['fail', 'vocHigh']],
    [0.01, ['fail', 'openCircuit']],
  ])('diagnoses the voltage of %d of 10 modules as %j', (moduleCount, expected) => {
    expect(summarizeTest(evaluateString({ vocV: moduleCount * MODULE_VOC_V }).voc)).toEqual(
      expected,
    );
  });

  it('reports one missing module at any string length and temperature', () => {
    const property = fc.property(
      fc.integer({ min: 2, max: 32 }),
      fc.integer({ min: -20, max: 75 }),
      (moduleCount, moduleTempC) => {
        const vocV = (moduleCount - 1) * MODULE_VOC_V * (1 - 0.0025 * (moduleTempC - 25));

        const { voc } = evaluateString({ vocV, moduleTempC }, { moduleCount });

        expect(voc.status).not.toBe('ok');
        expect(voc.findings).toMatchObject([{ code: 'missingModules', values: { count: 1 } }]);
      },
    );

    fc.assert(property, { seed: 62446 });
  });

  it('only notes one diode in a long string without an identical string', () => {
    const { voc } = evaluateString({ vocV: 19.67 * MODULE_VOC_V }, { moduleCount: 20 });

    expect(summarizeTest(voc)).toEqual(['ok', 'vocSlightlyOff']);
  });

  it('warns instead of failing when unrecorded low light can explain the reading', () => {
    const { voc } = evaluateString({ vocV: 362, irradianceWPerM2: null });

    expect(summarizeTest(voc)).toEqual(['warning', 'bypassDiodes', 'fullSunAssumed']);
  });

  it('is not checked without the module temperature', () => {
    expect(summarizeTest(evaluateString({ moduleTempC: null }).voc)).toEqual([
      null,
      'needsModuleTemp',
    ]);
  });

  it('is not checked without the Voc coefficient', () => {
    const module = buildModule({ vocCoefficientPercentPerC: null });

    expect(summarizeTest(evaluateString({}, { module }).voc)).toEqual([null, 'needsModuleVoc']);
  });

  it('fails at 0 V even without an expected value', () => {
    expect(evaluateString({ vocV: 0, moduleTempC: null }).voc.status).toBe('fail');
  });

  it("fails above the inverter's maximum even when it is as expected", () => {
    const system = buildSystemWithInverter({ inputs: [buildInput({ moduleCount: 16 })] });

    const { voc } = evaluateSystem(system).entries[0].tests;

    expect(summarizeTest(voc)).toEqual(['fail', 'aboveInverterMax']);
  });
});

describe('Voc of identical strings', () => {
  /** Evaluates two strings of 20 modules. Each reading is in units of one module's Voc. */
  function evaluateReadings(readings) {
    const system = buildStringSystem({ moduleCount: 20, stringCount: 2 });
    const changes = readings.map((reading) => ({ vocV: reading * MODULE_VOC_V }));
    return evaluateSystem(system, changes).entries.map((entry) => summarizeTest(entry.tests.voc));
  }

  it('finds one diode in a long string', () => {
    expect(evaluateReadings([20, 19.67])).toEqual([
      ['ok'],
      ['warning', 'bypassDiodes', 'belowIdenticalString'],
    ]);
  });

  it('suspects no diode in strings that are equally low within the tolerance', () => {
    expect(evaluateReadings([19.45, 19.4])).toEqual([['ok'], ['ok']]);
  });

  it('reports a module that is missing from both strings', () => {
    expect(evaluateReadings([19, 19])).toEqual([
      ['warning', 'missingModules'],
      ['warning', 'missingModules'],
    ]);
  });

  it('identifies a reversed module when the expected value is 3% too low', () => {
    const [, summary] = evaluateReadings([20 * 1.03, 18 * 1.03]);

    expect(summary).toEqual(['fail', 'reversedModule', 'belowIdenticalString']);
  });

  it('identifies a missing module when the expected value is 3% too high', () => {
    const [, summary] = evaluateReadings([20 * 0.97, 19 * 0.97]);

    expect(summary).toEqual(['fail', 'missingModules', 'belowIdenticalString']);
  });
});

describe('earthing that is not fitted', () => {
  const changesByIndex = [{ earthContinuity: 'notFitted' }];

  it('passes under iec', () => {
    expect(evaluateSystem(buildSystem(), changesByIndex).status).toBe('ok');
  });

  it('fails under nec', () => {
    expect(evaluateSystem(buildUsSystem(), changesByIndex).status).toBe('fail');
  });
});

describe('Isc', () => {
  it('scales the expected value by irradiance and temperature', () => {
    // 13.9 × 0.8 × (1 + 0.00045 × 20)
    expect(evaluateString({ irradianceWPerM2: 800, moduleTempC: 45 }).isc.expected).toBeCloseTo(
      11.22,
    );
  });

  it.each([
    [12.51, ['ok']],
    [12, ['warning', 'iscLow']],
    [7, ['fail', 'iscLow']],
    [16, ['warning', 'iscHigh']],
    [27.8, ['fail', 'parallelStrings']],
    [0, ['fail', 'noCurrent']],
  ])('diagnoses %d A of an expected 13.9 A as %j', (iscA, expected) => {
    expect(summarizeTest(evaluateString({ iscA }, { stringCount: 2 }).isc)).toEqual(expected);
  });

  it('is not checked without the irradiance', () => {
    const { isc } = evaluateString({ irradianceWPerM2: null });

    expect(summarizeTest(isc)).toEqual([null, 'needsIrradiance']);
  });
});

describe('insulation resistance', () => {
  it.each([
    [{ insulationPositiveMegohm: 1 }, ['ok']],
    [{ insulationNegativeMegohm: 0.99 }, ['fail', 'insulationLow']],
    [{ insulationPositiveMegohm: 0, insulationNegativeMegohm: null }, ['fail', 'insulationLow']],
    [{ insulationNegativeMegohm: null }, [null]],
    [{ testVoltageV: null }, [null, 'needsTestVoltage']],
    [{ testVoltageV: 250 }, ['warning', 'testVoltageLow']],
  ])('evaluates %o as %j', (changes, expected) => {
    expect(summarizeTest(evaluateString(changes).insulation)).toEqual(expected);
  });
});

describe('a string with optimizers', () => {
  function evaluateOptimizerString(changes, inverterFields) {
    const system = buildSystem({ inverters: [buildOptimizerInverter(inverterFields)] });
    return evaluateSystem(system, [changes]).entries[0];
  }

  it.each([
    [12.2, ['ok']],
    [11, ['warning', 'missingOptimizers']],
    [9, ['fail', 'missingOptimizers']],
    [13, ['warning', 'extraOptimizers']],
    [49.7, ['fail', 'unsafeVoltage']],
    [0, ['fail', 'openCircuit']],
  ])('diagnoses %d V from 12 SolarEdge optimizers as %j', (vocV, expected) => {
    expect(summarizeTest(evaluateOptimizerString({ vocV }).tests.voc)).toEqual(expected);
  });

  it('expects 1 V per optimizer, not per module', () => {
    expect(evaluateOptimizerString({}, { modulesPerUnit: 2 }).tests.voc.expected).toBe(6);
  });

  it('passes without an Isc reading', () => {
    expect(evaluateOptimizerString({ iscA: null }).status).toBe('ok');
  });

  it.each([
    { manufacturer: 'Tigo', model: 'TS4-A-O' },
    { manufacturer: 'SolarEdge', model: 'P401I' },
  ])('expects no safety voltage of the $manufacturer $model', (name) => {
    const optimizer = createEquipment('optimizer', name);

    const { voc } = evaluateOptimizerString({}, { optimizer }).tests;

    expect(summarizeTest(voc)).toEqual([null, 'unknownIdleVoltage']);
  });
});
