import { getPublicCase, getWorkedExample } from '../../../test/publishedCases';
import { checkCircuit } from './circuitCheck';
import { sizeCircuit } from './circuitSizing';
import { getNecArea, getNecSize } from './conductorSizes';
import { sizeGroundingConductor } from './groundingConductor';

const circuit = {
  standard: 'nec',
  breakerRule: 'us125',
  system: 'ac1',
  voltageV: 240,
  currentA: 32,
  lengthM: 5,
  conductor: 'Cu',
  limitPercent: 2,
};

function sizeNecCircuit(overrides) {
  return sizeCircuit({ ...circuit, ...overrides });
}

function getSizeName(overrides) {
  return getNecSize(sizeNecCircuit(overrides).crossSectionMm2).name;
}

function getFindingCodes(overrides) {
  return sizeNecCircuit(overrides).findings.map((finding) => finding.code);
}

describe('sizeCircuit under NEC rules', () => {
  it('selects 30 A for 21 A', () => {
    expect(sizeNecCircuit({ currentA: 21 })).toMatchObject({ minBreakerA: 26.25, breakerA: 30 });
  });

  it('gives the IEC rating and its conductor if the rating differs', () => {
    expect(sizeNecCircuit({ currentA: 21 }).otherSeries).toEqual({
      standard: 'iec',
      breakerA: 32,
      crossSectionMm2: 6,
    });
  });

  it('gives no IEC conductor for a raceway on a roof', () => {
    expect(sizeNecCircuit({ currentA: 21, isOnRoof: true }).otherSeries).toBeNull();
  });

  it('warns about a breaker below 125% of the current', () => {
    expect(sizeNecCircuit({ breakerRule: 'none' })).toMatchObject({
      status: 'warning',
      findings: [{ code: 'continuousFactorMissing', fix: { breakerRule: 'us125' } }],
    });
  });

  it('starts aluminium at 12 AWG', () => {
    expect(getSizeName({ conductor: 'Al', currentA: 2 })).toBe('12');
  });

  it('splits a circuit beyond 500 kcmil', () => {
    expect(getFindingCodes({ currentA: 305 })).toEqual(['splitCircuit']);
  });

  describe('terminals, 110.14(C)', () => {
    it.each([
      [null, '4'],
      [60, '4'],
      [75, '6'],
    ])('rated %s °C need %s AWG for 48 A', (terminalTempC, expectedName) => {
      expect(getSizeName({ currentA: 48, terminalTempC })).toBe(expectedName);
    });

    it.each([
      [80, 60],
      [100, 75],
    ])('default at %d A to %d °C', (currentA, expectedC) => {
      expect(sizeNecCircuit({ currentA }).rating.terminalTempC).toBe(expectedC);
    });

    it('do not by default give 81 A a smaller conductor than 80 A', () => {
      expect([getSizeName({ currentA: 80 }), getSizeName({ currentA: 81 })]).toEqual(['1', '1']);
    });

    it('are offered at 75 °C if that allows a smaller conductor', () => {
      expect(sizeNecCircuit({ currentA: 48 }).findings).toMatchObject([
        {
          code: 'smallerWith75CTerminals',
          values: { crossSectionMm2: getNecArea('6') },
          fix: { terminalTempC: 75 },
        },
      ]);
    });
  });

  describe('conditions of use, 690.8(B)', () => {
    it('does not apply 125% on top of the derating', () => {
      // 10 AWG: 40 A × 0.82 × 0.8 = 26.2 A, which carries 24 A but not 30 A.
      expect(getSizeName({ currentA: 24, ambientTempC: 50, conductorCount: 4 })).toBe('10');
    });

    it('takes the larger conductor if derating governs', () => {
      expect(sizeNecCircuit({ currentA: 24, ambientTempC: 50, conductorCount: 8 })).toMatchObject({
        crossSectionMm2: getNecArea('8'),
        governingCheck: 'ampacity',
      });
    });

    it.each([
      [3, 1],
      [4, 0.8],
      [9, 0.7],
      [10, 0.5],
      [41, 0.35],
    ])('adjusts %d conductors by %d', (conductorCount, expectedFactor) => {
      expect(sizeNecCircuit({ conductorCount }).rating.groupingFactor).toBe(expectedFactor);
    });

    it('derives the conductor count from circuitCount', () => {
      expect(sizeNecCircuit({ system: 'ac3', circuitCount: 3 }).rating.groupingFactor).toBe(0.7);
    });

    it('adds 33 °C to a raceway on a roof', () => {
      expect(sizeNecCircuit({ ambientTempC: 35, isOnRoof: true }).rating.temperatureFactor).toBe(
        0.58,
      );
    });

    it('offers to raise a raceway that is too hot on the roof', () => {
      expect(sizeNecCircuit({ ambientTempC: 55, isOnRoof: true }).findings).toMatchObject([
        { code: 'temperatureTooHigh', fix: { isOnRoof: false } },
      ]);
    });
  });

  describe('protection, 240.4', () => {
    it.each([
      ['Cu', 16, '12'],
      ['Cu', 20, '10'],
      ['Cu', 28, '8'],
      ['Al', 16, '10'],
      ['Al', 24, '8'],
    ])(
      'caps small %s conductors, so that %d A on 75 °C terminals needs %s AWG',
      (conductor, currentA, expectedName) => {
        expect(getSizeName({ conductor, currentA, terminalTempC: 75 })).toBe(expectedName);
      },
    );

    it('permits the next standard rating above the ampacity', () => {
      expect(sizeNecCircuit({ currentA: 52, terminalTempC: 75 })).toMatchObject({
        crossSectionMm2: getNecArea('6'),
        ampacityA: 65,
        breakerA: 70,
        findings: [{ code: 'nextRatingUp' }],
      });
    });

    it('permits no higher rating if the ampacity is a standard rating', () => {
      expect(checkCircuit({ ...circuit, crossSectionMm2: getNecArea('8') }).maxBreakerA).toBe(40);
    });

    it('does not put 15 A on a conductor that is derated to 10 A or less', () => {
      // 14 AWG: 25 A × 0.4 = 10 A.
      expect(getSizeName({ currentA: 5, conductorCount: 40 })).toBe('12');
    });
  });

  describe('grounding conductor, 250.122', () => {
    it.each([
      ['Cu', 12, '14'],
      ['Cu', 16, '12'],
      ['Cu', 48, '10'],
      ['Cu', 52, '8'],
      ['Cu', 200, '4'],
      ['Al', 48, '8'],
    ])('of %s for %d A is %s AWG', (conductor, currentA, expectedName) => {
      expect(sizeNecCircuit({ conductor, currentA }).groundingMm2).toBe(getNecArea(expectedName));
    });

    it('grows with a circuit conductor that is enlarged for voltage drop', () => {
      // https://www.ecmag.com/magazine/articles/article-detail/equipment-grounding-controls--cqd-spotlight
      expect(sizeNecCircuit({ voltageV: 120, currentA: 16, lengthM: 40 })).toMatchObject({
        breakerA: 20,
        crossSectionMm2: getNecArea('6'),
        groundingMm2: getNecArea('6'),
      });
    });

    it('does not grow with a circuit conductor that is enlarged for derating', () => {
      expect(sizeNecCircuit({ conductorCount: 20 })).toMatchObject({
        crossSectionMm2: getNecArea('6'),
        groundingMm2: getNecArea('10'),
      });
    });

    it.each([
      // https://www.inwindustrialtraining.com/post/code-talk-episode-32-notes
      [300, '250', '350', '2'],
      // https://www.mepanet.com/287/proportionately-increase-equipment-grounding-conductor
      [50, '8', '1', '3'],
    ])(
      'on %d A with size %s enlarged to %s is %s AWG',
      (breakerA, ampacityName, chosenName, expectedName) => {
        const groundingMm2 = sizeGroundingConductor({
          conductor: 'Cu',
          breakerA,
          ampacitySizeMm2: getNecArea(ampacityName),
          crossSectionMm2: getNecArea(chosenName),
        });

        expect(groundingMm2).toBe(getNecArea(expectedName));
      },
    );
  });

  describe('published examples', () => {
    const feeder = getWorkedExample('nec-feeder-200a');
    const sourceCircuit = getWorkedExample('nec-pv-source-circuit');
    const rejectedPlan = getPublicCase('nec-breaker-exceeds-conductor');

    it(`sizes a 200 A continuous feeder (${feeder.sourceUrl})`, () => {
      const { currentA, terminalC } = feeder.inputs;

      expect(sizeNecCircuit({ currentA, terminalTempC: terminalC })).toMatchObject({
        minBreakerA: feeder.publishedResult.requiredA,
        crossSectionMm2: getNecArea(feeder.publishedResult.conductor),
      });
    });

    it(`sizes a PV source circuit from its maximum current (${sourceCircuit.sourceUrl})`, () => {
      const { maximumCurrentA, requiredA, conductor } = sourceCircuit.publishedResult;

      const result = sizeNecCircuit({
        system: 'dc',
        currentA: maximumCurrentA,
        terminalTempC: sourceCircuit.inputs.terminalC,
      });

      expect(result).toMatchObject({
        minBreakerA: requiredA,
        crossSectionMm2: getNecArea(conductor),
      });
    });

    it.each([getWorkedExample('nec-next-size-6awg'), getWorkedExample('nec-next-size-500')])(
      'applies 240.4(B) to size $inputs.awg ($sourceUrl)',
      ({ inputs, publishedResult }) => {
        const result = checkCircuit({
          ...circuit,
          crossSectionMm2: getNecArea(inputs.awg),
          terminalTempC: inputs.insulationC,
          conductorCount: inputs.conductorCount,
        });

        expect(result).toMatchObject({
          ampacityA: publishedResult.ampacityA,
          maxBreakerA: publishedResult.maximumBreakerA,
        });
      },
    );

    it(`gives a 7.6 kW inverter 8 AWG on 40 A (${rejectedPlan.url})`, () => {
      const { inverterW, voltageV, terminalRatingC } = rejectedPlan.inputs;
      const { minimumBreakerA, breakerA } = rejectedPlan.expectedResult;

      const result = sizeNecCircuit({
        currentA: inverterW / voltageV,
        terminalTempC: terminalRatingC,
      });

      expect(result).toMatchObject({
        minBreakerA: expect.closeTo(minimumBreakerA),
        breakerA,
        crossSectionMm2: getNecArea('8'),
      });
    });

    it(`fails that inverter on 10 AWG (${rejectedPlan.url})`, () => {
      const { currentA, breakerA, statusFor10Awg } = rejectedPlan.expectedResult;

      const result = checkCircuit({
        ...circuit,
        currentA,
        breakerA,
        crossSectionMm2: getNecArea('10'),
        terminalTempC: rejectedPlan.inputs.terminalRatingC,
      });

      expect(result.status).toBe(statusFor10Awg);
    });
  });
});
