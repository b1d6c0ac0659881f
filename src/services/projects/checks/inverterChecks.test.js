import {
  buildInput,
  buildInverterEquipment,
  buildMicroBranch,
  buildSystem,
  buildSystemWithInverter,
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
});
