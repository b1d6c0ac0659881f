import { getPublicCase } from '../../../test/publishedCases';
import { convertPower } from './power';

describe('convertPower', () => {
  it.each([
    ['dc', 400, 4000],
    ['ac1', 230, 1840],
    ['ac3', 400, 5542.6],
  ])('derives the %s power of 10 A at cos φ 0.8', (system, voltageV, expectedW) => {
    const result = convertPower({ system, voltageV, currentA: 10, powerFactor: 0.8 });

    expect(result.powerW).toBeCloseTo(expectedW, 1);
  });

  it('derives currentA', () => {
    expect(convertPower({ system: 'ac1', powerW: 3680, voltageV: 230 }).currentA).toBe(16);
  });

  it('derives voltageV', () => {
    expect(convertPower({ system: 'dc', powerW: 4800, currentA: 100 }).voltageV).toBe(48);
  });

  it('returns the apparent power', () => {
    const result = convertPower({ system: 'ac3', powerW: 9000, voltageV: 400, powerFactor: 0.9 });

    expect(result.apparentPowerVa).toBeCloseTo(10000);
  });

  it('throws unless exactly two quantities are given', () => {
    expect(() => convertPower({ system: 'dc', powerW: 100 })).toThrow(RangeError);
  });

  const { inputs, expectedResult, url } = getPublicCase('three-phase-voltage-reference');

  describe(`230 V entered for three phases (${url})`, () => {
    const circuit = { system: 'ac3', voltageV: inputs.voltageV, currentA: inputs.currentA };

    it('reads the voltage as line-to-line', () => {
      expect(convertPower(circuit).powerW).toBeCloseTo(expectedResult.lineToLineW, 0);
    });

    it('offers the line-to-line voltage that gives the line-to-neutral result', () => {
      const [{ fix }] = convertPower(circuit).findings;

      const { powerW } = convertPower({ ...circuit, ...fix });

      expect(powerW / expectedResult.lineToNeutralW).toBeCloseTo(1, 2);
    });
  });
});
