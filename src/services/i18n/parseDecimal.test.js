import fc from 'fast-check';
import { getPublicCase } from '../../../test/publishedCases';
import { parseDecimal } from './parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [',5', 0.5],
    ['5,', 5],
    [' 4 000 ', 4000],
    ['4\u202f000', 4000],
    ['−10', -10],
    ['+3', 3],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['5,160', 5.16],
    ['-0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '-', ',', '12abc', '1e3', '0x10', '1,2,3', '1.2,3', '1,234,5', '--1', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it.each([
    ['4,000', 4000],
    ['4.000', 4000],
    ['1.000.000', 1000000],
    ['0,500', 0.5],
    ['12,5', 12.5],
    ['1234.567', 1234.567],
  ])('parses %j as %d with allowsGrouping', (text, expected) => {
    expect(parseDecimal(text, { allowsGrouping: true })).toBe(expected);
  });

  const negativeEntry = getPublicCase('negative-decimal-entry');
  it(`parses a small negative decimal (${negativeEntry.url})`, () => {
    expect(parseDecimal(negativeEntry.inputs.typedText)).toBe(negativeEntry.expectedResult.value);
  });

  it('returns a finite number or null for arbitrary text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[-+\d., ]*$/),
    );
    fc.assert(
      fc.property(textArbitrary, fc.boolean(), (text, allowsGrouping) => {
        expect(Number.isFinite(parseDecimal(text, { allowsGrouping }) ?? 0)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
