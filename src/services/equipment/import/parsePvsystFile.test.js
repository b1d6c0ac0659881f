import fc from 'fast-check';
import { readFixture } from '../../../../test/equipment/readFixture';
import { AppError } from '../../errors/AppError';
import { parsePvsystFile } from './parsePvsystFile';

const PAN_TEXT = readFixture('module.PAN');
const OND_TEXT = readFixture('inverter.OND');

function getOutcome(text) {
  try {
    return parsePvsystFile(text);
  } catch (error) {
    return error;
  }
}

describe('parsePvsystFile', () => {
  it('reads a PAN file, with coefficients in %/°C and dimensions in mm', () => {
    expect(parsePvsystFile(PAN_TEXT)).toEqual({
      kind: 'module',
      manufacturer: 'Example Solar',
      model: 'EX-445N-54',
      specs: {
        pmaxW: 445,
        vocV: 40,
        vmpV: 33.51,
        iscA: 14,
        impA: 13.28,
        vocCoefficientPercentPerC: -0.25,
        iscCoefficientPercentPerC: 0.045,
        pmaxCoefficientPercentPerC: -0.29,
        maxSystemVoltageV: 1000,
        lengthMm: 1762,
        widthMm: 1134,
      },
    });
  });

  it('reads an OND file, with powers in W', () => {
    expect(parsePvsystFile(OND_TEXT)).toEqual({
      kind: 'inverter',
      manufacturer: 'Example Power',
      model: 'EP-8K-T2',
      specs: {
        phaseCount: 3,
        acPowerW: 8000,
        maxAcCurrentA: 13.3,
        maxDcVoltageV: 1100,
        mpptMinV: 160,
        mpptMaxV: 950,
        mpptCount: 2,
        maxPvPowerW: 12000,
      },
    });
  });

  it.each([
    ['a byte order mark', `\ufeff${PAN_TEXT}`],
    ['CRLF line ends', PAN_TEXT.replace(/\n/g, '\r\n')],
    ['spaces around the equals sign', PAN_TEXT.replace(/=/g, ' = ')],
    ['decimal commas', PAN_TEXT.replace(/\./g, ',')],
  ])('gives the same result with %s', (description, text) => {
    expect(parsePvsystFile(text)).toEqual(parsePvsystFile(PAN_TEXT));
  });

  it('returns null for a value of 0', () => {
    const { specs } = parsePvsystFile(PAN_TEXT.replace('-100.0', '0.0'));

    expect(specs.vocCoefficientPercentPerC).toBeNull();
  });

  it.each([
    ['equipment.errors.truncatedFile', PAN_TEXT.slice(0, PAN_TEXT.indexOf('0.00'))],
    ['equipment.errors.invalidValue', PAN_TEXT.replace('40.00', 'forty')],
    ['equipment.errors.notStc', PAN_TEXT.replace('GRef=1000', 'GRef=800')],
    ['equipment.errors.unsupportedFile', PAN_TEXT.replace(/pvModule/g, 'pvBattery')],
  ])('throws %s', (code, text) => {
    expect(getOutcome(text)).toMatchObject({ code });
  });

  it('returns finite values or throws an AppError when arbitrary text replaces a part', () => {
    const textArbitrary = fc
      .tuple(
        fc.constantFrom(PAN_TEXT, OND_TEXT),
        fc.nat(400),
        fc.nat(40),
        fc.string({ unit: 'binary' }),
      )
      .map(
        ([text, start, length, insertion]) =>
          text.slice(0, start) + insertion + text.slice(start + length),
      );

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const outcome = getOutcome(text);
        const values = outcome instanceof AppError ? [] : Object.values(outcome.specs);

        expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
