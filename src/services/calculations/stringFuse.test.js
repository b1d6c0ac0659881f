import { getPublicCase, getWorkedExample } from '../../../test/publishedCases';
import { sizeStringFuse } from './stringFuse';

describe('sizeStringFuse', () => {
  describe('iec', () => {
    const sizeWith = (overrides) =>
      sizeStringFuse({
        standard: 'iec',
        iscA: 10,
        stringCount: 4,
        maxSeriesFuseA: 20,
        ...overrides,
      });

    it('requires no fuse when reverseCurrentA equals maxSeriesFuseA', () => {
      expect(sizeWith({ stringCount: 3 })).toMatchObject({
        isFuseRequired: false,
        fuseA: null,
        status: 'ok',
      });
    });

    it('excludes a rating of exactly 1.5 × Isc', () => {
      expect(sizeWith({})).toMatchObject({ minFuseA: 15, fuseA: 16 });
    });

    it('excludes a rating of exactly 2.4 × Isc', () => {
      expect(sizeWith({ iscA: 12.5, maxSeriesFuseA: 30 }).permittedFusesA).toEqual([20, 25]);
    });

    it('fails and offers the largest unfused stringCount when no rating fits', () => {
      expect(sizeWith({ iscA: 13.9 })).toMatchObject({
        isFuseRequired: true,
        fuseA: null,
        minCableAmpacityA: null,
        status: 'fail',
        findings: [{ code: 'noFuseRatingFits', fix: { stringCount: 2 } }],
      });
    });

    it.each([
      [1, 12.5],
      [2, 12.5],
      [3, 25],
    ])('rates the cable of %i unfused strings at %d A', (stringCount, expectedAmpacityA) => {
      expect(sizeWith({ stringCount }).minCableAmpacityA).toBe(expectedAmpacityA);
    });

    it('rates the cable of a fused string at fuseA', () => {
      expect(sizeWith({}).minCableAmpacityA).toBe(16);
    });

    it('fails when the strings exceed maxInverterIscA', () => {
      expect(sizeWith({ iscA: 13.9, stringCount: 2, maxInverterIscA: 20 })).toMatchObject({
        status: 'fail',
        findings: [{ code: 'arrayIscAboveInverterMax' }],
      });
    });
  });

  describe('nec', () => {
    const sizeWith = (overrides) =>
      sizeStringFuse({
        standard: 'nec',
        iscA: 10,
        stringCount: 3,
        maxSeriesFuseA: 20,
        ...overrides,
      });

    it('counts 1.25 × Isc of each other string as reverse current', () => {
      expect(sizeWith({})).toMatchObject({ reverseCurrentA: 25, isFuseRequired: true });
    });

    it('rounds 1.5625 × Isc up to a standard rating', () => {
      expect(sizeWith({})).toMatchObject({ minFuseA: 15.625, fuseA: 20 });
    });

    it('accepts a rating of exactly 1.5625 × Isc', () => {
      expect(sizeWith({ iscA: 9.6 }).fuseA).toBe(15);
    });

    it('uses the standard fuse ratings below 15 A', () => {
      expect(sizeWith({ iscA: 2.55, maxSeriesFuseA: 6 }).fuseA).toBe(6);
    });

    it('rates an unfused cable for reverseCurrentA when that exceeds 1.5625 × Isc', () => {
      expect(sizeWith({ iscA: 5, maxSeriesFuseA: 15 }).minCableAmpacityA).toBe(12.5);
    });
  });

  describe('without maxSeriesFuseA', () => {
    it('requires no fuse for a single string', () => {
      expect(sizeStringFuse({ iscA: 10, stringCount: 1 }).isFuseRequired).toBe(false);
    });

    it('leaves parallel strings unchecked', () => {
      expect(sizeStringFuse({ iscA: 10, stringCount: 3 })).toMatchObject({
        isFuseRequired: null,
        fuseA: null,
        status: null,
      });
    });
  });

  describe('published cases', () => {
    const twoStringExample = getWorkedExample('fuse-iec-two-strings');
    const fourStringExample = getWorkedExample('fuse-iec-four-strings');
    const necExample = getWorkedExample('fuse-nec-three-strings');
    const sourceCircuitExample = getWorkedExample('nec-pv-source-circuit');
    const fusingCase = getPublicCase('parallel-string-fusing');

    function sizeExample({ inputs }) {
      return sizeStringFuse({
        standard: inputs.rule === 'NEC' ? 'nec' : 'iec',
        iscA: inputs.iscA,
        stringCount: inputs.parallelStringCount,
        maxSeriesFuseA: inputs.moduleMaxFuseA,
      });
    }

    function sizeFusingCase(stringCount) {
      const { iscA, maximumSeriesFuseA: maxSeriesFuseA } = fusingCase.inputs;
      return sizeStringFuse({ standard: 'nec', iscA, stringCount, maxSeriesFuseA });
    }

    it.each([twoStringExample, fourStringExample, necExample])(
      'matches the fuse requirement of $sourceUrl',
      (example) => {
        expect(sizeExample(example)).toMatchObject({
          reverseCurrentA: expect.closeTo(example.publishedResult.reverseCurrentA),
          isFuseRequired: example.publishedResult.fuseRequired,
        });
      },
    );

    it(`matches the rating of ${fourStringExample.sourceUrl}`, () => {
      expect(sizeExample(fourStringExample)).toMatchObject({
        minFuseA: expect.closeTo(fourStringExample.publishedResult.minimumFuseA),
        fuseA: fourStringExample.publishedResult.fuseA,
      });
    });

    it(`matches the ampacity of ${sourceCircuitExample.sourceUrl}`, () => {
      const { inputs, publishedResult } = sourceCircuitExample;

      expect(sizeStringFuse({ standard: 'nec', iscA: inputs.iscA, stringCount: 1 })).toMatchObject({
        maxCircuitCurrentA: expect.closeTo(publishedResult.maximumCurrentA),
        minCableAmpacityA: expect.closeTo(publishedResult.requiredA),
      });
    });

    it(`matches the three strings of ${fusingCase.url}`, () => {
      const { reverseCurrentA, fuseRequired } = fusingCase.expectedResult.threeStrings;

      expect(sizeFusingCase(fusingCase.inputs.parallelStringCount)).toMatchObject({
        reverseCurrentA,
        isFuseRequired: fuseRequired,
      });
    });

    it(`matches the four strings of ${fusingCase.url}`, () => {
      const expected = fusingCase.expectedResult.fourStrings;

      expect(sizeFusingCase(fusingCase.inputs.secondStringCount)).toMatchObject({
        reverseCurrentA: expected.reverseCurrentA,
        isFuseRequired: expected.fuseRequired,
        minFuseA: expect.closeTo(expected.minimumFuseA),
        maxFuseA: expected.maximumFuseA,
      });
    });
  });
});
