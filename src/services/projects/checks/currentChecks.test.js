import { getPublicCase } from '../../../../test/publishedCases';
import {
  buildInput,
  buildInverterEquipment,
  buildSystemWithInverter,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

describe('input current checks', () => {
  const parallelSystem = buildSystemWithInverter({ inputs: [buildInput({ stringCount: 2 })] });

  it('fails two parallel strings with Isc 13.9 A on a 20 A input', () => {
    const { expectedResult } = getPublicCase('mppt-current-limit');

    expect(findCheck(parallelSystem, 'inputIsc')).toMatchObject({
      status: expectedResult.status,
      value: expectedResult.shortCircuitA,
      max: 20,
    });
  });

  it('warns when the summed Imp exceeds the operating limit', () => {
    expect(findCheck(parallelSystem, 'inputCurrent')).toMatchObject({
      status: 'warning',
      value: 26.2,
      max: 16,
    });
  });

  it('offers to move a parallel string to the free input', () => {
    expect(findCheck(parallelSystem, 'inputIsc').fix.values.split).toEqual([
      { moduleCount: 7, stringCount: 1 },
      { moduleCount: 7, stringCount: 1 },
    ]);
  });

  it('offers fewer strings when the modules fit on no input', () => {
    const system = buildSystemWithInverter({
      inputs: [buildInput({ stringCount: 2 }), buildInput()],
    });

    expect(findCheck(system, 'inputIsc').fix).toMatchObject({
      code: 'setStringCount',
      values: { stringCount: 1 },
    });
  });

  it('offers no fix when one string exceeds the limit', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxIscPerMpptA: 13 }),
    });

    expect(findCheck(system, 'inputIsc')).toMatchObject({ status: 'fail', fix: null });
  });
});
