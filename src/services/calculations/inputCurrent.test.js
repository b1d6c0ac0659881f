import { getPublicCase } from '../../../test/publishedCases';
import { checkInputCurrent } from './inputCurrent';

describe('checkInputCurrent', () => {
  const currentLimitCase = getPublicCase('mppt-current-limit');

  it(`matches ${currentLimitCase.url}`, () => {
    const { inputs, expectedResult } = currentLimitCase;

    const result = checkInputCurrent({
      stringCount: inputs.parallelStringCount,
      iscA: inputs.iscA,
      impA: inputs.impA,
      maxInverterIscA: inputs.mpptShortCircuitLimitA,
      maxInputCurrentA: inputs.mpptOperatingLimitA,
    });

    expect(result).toMatchObject({
      arrayImpA: expect.closeTo(expectedResult.operatingA),
      arrayIscA: expect.closeTo(expectedResult.shortCircuitA),
      status: expectedResult.status,
    });
  });

  it('returns status null when no limit is given', () => {
    expect(checkInputCurrent({ stringCount: 2, iscA: 13.9, impA: 13.1 }).status).toBeNull();
  });

  it('returns status ok when 1.25 × Isc equals maxInverterIscA', () => {
    expect(checkInputCurrent({ stringCount: 2, iscA: 8, maxInverterIscA: 20 }).status).toBe('ok');
  });

  it('warns when only 1.25 × Isc exceeds maxInverterIscA', () => {
    expect(checkInputCurrent({ stringCount: 1, iscA: 13.9, maxInverterIscA: 15 })).toMatchObject({
      status: 'warning',
      findings: [{ code: 'designIscAboveInverterMax', fix: null }],
    });
  });

  it('reports one finding with the stringCount that fits when Isc exceeds maxInverterIscA', () => {
    const { findings } = checkInputCurrent({ stringCount: 3, iscA: 13.9, maxInverterIscA: 40 });

    expect(findings).toMatchObject([{ code: 'arrayIscAboveInverterMax', fix: { stringCount: 2 } }]);
  });

  it('warns when Imp exceeds maxInputCurrentA', () => {
    expect(checkInputCurrent({ stringCount: 2, impA: 13.1, maxInputCurrentA: 16 })).toMatchObject({
      status: 'warning',
      findings: [{ code: 'arrayImpAboveInverterMax', fix: { stringCount: 1 } }],
    });
  });
});
