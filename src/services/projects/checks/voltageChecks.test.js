import {
  buildInput,
  buildInverterEquipment,
  buildMicroBranch,
  buildModule,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

describe('coldVoc check', () => {
  it('compares the string Voc at minTempC with maxDcVoltageV', () => {
    const check = findCheck(buildSystem(), 'coldVoc');

    expect(check).toMatchObject({ status: 'ok', max: 600 });
    expect(check.value).toBeCloseTo(7 * 38.7 * 1.1125);
  });

  it.each([
    [23, 'ok'],
    [24, null],
  ])(
    'without maxSystemVoltageV, gives %d modules on a 1100 V inverter status %s',
    (moduleCount, expectedStatus) => {
      const system = buildSystemWithInverter({
        equipment: buildInverterEquipment({ maxDcVoltageV: 1100 }),
        inputs: [buildInput({ moduleCount, module: buildModule({ maxSystemVoltageV: null }) })],
      });

      expect(findCheck(system, 'coldVoc').status).toBe(expectedStatus);
    },
  );

  it('offers to split an overlong string over the free input', () => {
    const system = buildSystemWithInverter({ inputs: [buildInput({ moduleCount: 14 })] });

    const check = findCheck(system, 'coldVoc');

    expect(check.status).toBe('fail');
    expect(check.fix.values.split).toEqual([
      { moduleCount: 7, stringCount: 1 },
      { moduleCount: 7, stringCount: 1 },
    ]);
  });

  it('offers a shorter string when no input is free', () => {
    const system = buildSystemWithInverter({
      inputs: [buildInput({ moduleCount: 14 }), buildInput()],
    });

    expect(findCheck(system, 'coldVoc').fix).toMatchObject({
      code: 'setModuleCount',
      values: { moduleCount: 13 },
    });
  });

  it('is not checked without maxDcVoltageV, although the module limit holds', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxDcVoltageV: null }),
    });

    expect(findCheck(system, 'coldVoc')).toMatchObject({
      status: null,
      missing: [{ target: 'inverter', field: 'maxDcVoltageV' }],
    });
  });

  it('fails on the module limit without maxDcVoltageV', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxDcVoltageV: null }),
      inputs: [buildInput({ moduleCount: 24 })],
    });

    expect(findCheck(system, 'coldVoc')).toMatchObject({
      status: 'fail',
      max: 1000,
      values: { limitSource: 'module' },
    });
  });

  it('assumes no Voc coefficient when the module lacks one', () => {
    const module = buildModule({ vocCoefficientPercentPerC: null });
    const system = buildSystemWithInverter({ inputs: [buildInput({ module })] });

    expect(findCheck(system, 'coldVoc')).toMatchObject({ status: null, value: null });
  });

  it.each([
    ['dwelling', 'fail'],
    ['otherBuilding', 'ok'],
  ])(
    'under NEC with siteType %s, returns %s for 704 V on a 1000 V inverter',
    (siteType, expectedStatus) => {
      const system = buildUsSystem({
        equipment: buildInverterEquipment({ maxDcVoltageV: 1000, mpptMaxV: 850 }),
        inputs: [buildInput({ moduleCount: 16 })],
      });

      expect(findCheck({ ...system, siteType }, 'coldVoc').status).toBe(expectedStatus);
    },
  );

  it('uses one module for a microinverter', () => {
    const system = buildSystem({ inverters: [buildMicroBranch()] });

    expect(findCheck(system, 'coldVoc').value).toBeCloseTo(38.7 * 1.1125);
  });
});

describe('MPPT window checks', () => {
  it('corrects hot Vmp with the Pmax coefficient', () => {
    expect(findCheck(buildSystem(), 'mpptMin').value).toBeCloseTo(7 * 32.8 * 0.865);
  });

  it('offers a longer string when hot Vmp is below the window', () => {
    const system = buildSystemWithInverter({ inputs: [buildInput({ moduleCount: 4 })] });

    expect(findCheck(system, 'mpptMin')).toMatchObject({
      status: 'warning',
      fix: { values: { moduleCount: 5 } },
    });
  });

  it('offers no longer string while maxDcVoltageV is unknown', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxDcVoltageV: null }),
      inputs: [buildInput({ moduleCount: 4 })],
    });

    expect(findCheck(system, 'mpptMin')).toMatchObject({ status: 'warning', fix: null });
  });

  it('warns when cold Vmp is above the window', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ mpptMaxV: 250 }),
    });

    expect(findCheck(system, 'mpptMax').status).toBe('warning');
  });
});
