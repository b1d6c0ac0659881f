import {
  buildInput,
  buildInverter,
  buildInverterEquipment,
  buildMicroBranch,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

describe('inverter checks', () => {
  it('warns above a DC/AC ratio of 1.5 without maxPvPowerW', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ acPowerW: 4000 }),
    });

    expect(findCheck(system, 'dcAcRatio')).toMatchObject({ status: 'warning', max: 1.5 });
  });

  it('fails above maxPvPowerW', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxPvPowerW: 6000 }),
    });

    expect(findCheck(system, 'dcAcRatio')).toMatchObject({ status: 'fail', max: 1.2 });
  });

  it('uses the fullest microinverter for the DC/AC ratio', () => {
    const branch = buildMicroBranch({
      modulesPerUnit: 2,
      inputs: [buildInput({ moduleCount: 3 })],
    });

    expect(findCheck(buildSystem({ inverters: [branch] }), 'dcAcRatio').value).toBeCloseTo(
      860 / 360,
    );
  });

  it('fails more inputs than mpptCount', () => {
    const system = buildSystemWithInverter({ equipment: buildInverterEquipment({ mpptCount: 1 }) });

    expect(findCheck(system, 'inputCount')).toMatchObject({ status: 'fail', value: 2, max: 1 });
  });

  it('fails a three-phase inverter on a single-phase supply', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ phaseCount: 3 }),
    });

    expect(findCheck(system, 'supplyPhases').status).toBe('fail');
  });

  it('offers to split a branch above maxUnitsPerBranch', () => {
    const system = buildSystem({ inverters: [buildMicroBranch({ maxUnitsPerBranch: 4 })] });

    expect(findCheck(system, 'branchSize')).toMatchObject({
      status: 'fail',
      fix: { values: { branchCount: 3 } },
    });
  });

  it('asks for a missing maxUnitsPerBranch', () => {
    const system = buildSystem({ inverters: [buildMicroBranch({ maxUnitsPerBranch: null })] });

    expect(findCheck(system, 'branchSize')).toMatchObject({
      status: null,
      missing: [{ field: 'maxUnitsPerBranch' }],
    });
  });

  it('fails a 380 V inverter on a 127/220 V supply', () => {
    const equipment = buildInverterEquipment({
      phaseCount: 3,
      acPowerW: 10000,
      maxAcCurrentA: 16.7,
    });
    const system = buildSystem({
      supply: { phaseCount: 3, voltageV: 220 },
      inverters: [buildInverter({ equipment })],
    });

    expect(findCheck(system, 'supplyVoltage').status).toBe('fail');
  });

  it('accepts a 240 V inverter that keeps maxAcCurrentA on 208 V', () => {
    const equipment = buildInverterEquipment({ acPowerW: 7680, maxAcCurrentA: 32 });

    expect(
      findCheck(buildUsSystem({ supply: { voltageV: 208 }, equipment }), 'supplyVoltage'),
    ).toBeUndefined();
  });
});
