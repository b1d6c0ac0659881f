import * as fc from 'fast-check';
import { getBreakerRatings } from './breakers';
import { checkBusbar } from './busbar';
import { checkCircuit } from './circuitCheck';
import { sizeCircuit } from './circuitSizing';
import { getNecSize, getStandardSizes } from './conductorSizes';
import { COUNTRY_CODES } from './countries';
import { convertPower } from './power';
import { TOLERANCE } from './tolerance';
import { calculateVoltageDrop } from './voltageDrop';
import { calculateVoltageRise } from './voltageRise';

const RUN_OPTIONS = { seed: 60364, numRuns: 1000 };
const SMALL_CONDUCTOR_LIMITS_A = { Cu14: 15, Cu12: 20, Cu10: 30, Al12: 15, Al10: 25 };

/** Generates hundredths, since fc.double concentrates its values near zero. */
function generateDecimal(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

/** Generates values up to typicalMax three times as often as over the whole valid range. */
function generateSkewedDecimal(min, typicalMax, max) {
  return fc.oneof(
    { arbitrary: generateDecimal(min, typicalMax), weight: 3 },
    generateDecimal(min, max),
  );
}

function generateOptional(arbitrary) {
  return fc.option(arbitrary, { freq: 2 });
}

const circuitFields = {
  standard: fc.constantFrom('iec', 'nec'),
  breakerRule: fc.constantFrom('eu80', 'us125', 'none'),
  countryCode: fc.constantFrom(null, ...COUNTRY_CODES),
  system: fc.constantFrom('dc', 'ac1', 'ac3'),
  voltageV: fc.oneof(fc.constantFrom(48, 208, 230, 240, 400), generateDecimal(0.01, 1500)),
  currentA: generateSkewedDecimal(0.01, 110, 1000),
  lengthM: generateSkewedDecimal(0.01, 60, 1000),
  conductor: fc.constantFrom('Cu', 'Al'),
  powerFactor: generateOptional(generateDecimal(0.5, 1)),
  conductorTempC: generateOptional(generateDecimal(-40, 90)),
  limitPercent: generateSkewedDecimal(0.01, 5, 100),
  installationMethod: fc.constantFrom('A1', 'A2', 'B1', 'B2', 'C', 'D1', 'E'),
  insulation: generateOptional(fc.constantFrom('PVC', 'XLPE', 'H1Z2Z2-K')),
  ambientTempC: generateOptional(generateDecimal(-40, 90)),
  groundTempC: generateOptional(generateDecimal(-40, 90)),
  circuitCount: generateOptional(fc.integer({ min: 1, max: 20 })),
  grouping: fc.constantFrom('bunched', 'sideBySide'),
  terminalTempC: fc.constantFrom(null, 60, 75),
  conductorCount: generateOptional(fc.integer({ min: 2, max: 60 })),
  isOnRoof: fc.boolean(),
};

const cableFields = {
  ...circuitFields,
  crossSectionMm2: fc.oneof(
    fc.constantFrom(...getStandardSizes('iec'), ...getStandardSizes('nec')),
    generateSkewedDecimal(0.01, 20, 1000),
  ),
  breakerA: fc.constantFrom(...getBreakerRatings('iec'), ...getBreakerRatings('nec')),
};

const circuits = fc.record(circuitFields);
const cables = fc.record(cableFields);
const inverterCables = fc
  .tuple(cables, generateDecimal(0.9, 1.2))
  .map(([cable, gridRatio]) => ({ ...cable, gridVoltageV: cable.voltageV * gridRatio }));
const panels = fc.record({
  busbarA: generateSkewedDecimal(0.01, 400, 6000),
  mainBreakerA: generateSkewedDecimal(0.01, 400, 6000),
  inverterCurrentA: generateSkewedDecimal(0.01, 100, 1000),
});
const sizedCircuits = circuits
  .map((circuit) => ({ circuit, result: sizeCircuit(circuit) }))
  .filter(({ result }) => result.crossSectionMm2 !== null);

function listNumbers(value) {
  if (value !== null && typeof value === 'object') {
    return Object.values(value).flatMap(listNumbers);
  }
  return typeof value === 'number' ? [value] : [];
}

/** Returns the recommended cross-section, with Infinity for a circuit that no cable suits. */
function getRequiredSize(circuit) {
  return sizeCircuit(circuit).crossSectionMm2 ?? Infinity;
}

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);
}

describe('a recommended cable', () => {
  it('carries the current, and so does its breaker', () => {
    assertProperty(sizedCircuits, ({ circuit, result }) => {
      expect(Math.min(result.ampacityA, result.breakerA)).toBeGreaterThan(
        circuit.currentA - TOLERANCE,
      );
    });
  });

  it('has In ≤ Iz under IEC rules', () => {
    assertProperty(
      sizedCircuits.filter(({ circuit }) => circuit.standard === 'iec'),
      ({ result }) => {
        expect(result.breakerA).toBeLessThan(result.ampacityA + TOLERANCE);
      },
    );
  });

  it('is protected by 240.4(B) and (D) under NEC rules', () => {
    assertProperty(
      sizedCircuits.filter(({ circuit }) => circuit.standard === 'nec'),
      ({ circuit, result }) => {
        const nextRatingA = getBreakerRatings('nec').find(
          (ratingA) => ratingA > result.ampacityA - TOLERANCE,
        );
        const sizeKey = circuit.conductor + getNecSize(result.crossSectionMm2).name;

        expect(result.breakerA).toBeLessThanOrEqual(
          Math.min(nextRatingA, SMALL_CONDUCTOR_LIMITS_A[sizeKey] ?? Infinity),
        );
      },
    );
  });

  it('is within the drop limit according to calculateVoltageDrop', () => {
    assertProperty(sizedCircuits, ({ circuit, result }) => {
      const drop = calculateVoltageDrop({ ...circuit, crossSectionMm2: result.crossSectionMm2 });

      expect(drop).toMatchObject({ limitStatus: 'ok', dropPercent: result.dropPercent });
    });
  });

  it('is at least the drop-only minimum', () => {
    assertProperty(sizedCircuits, ({ result }) => {
      expect(result.minCrossSectionMm2).toBeLessThan(result.crossSectionMm2 + TOLERANCE);
    });
  });

  it('passes checkCircuit', () => {
    assertProperty(sizedCircuits, ({ circuit, result: { crossSectionMm2, breakerA } }) => {
      expect(checkCircuit({ ...circuit, crossSectionMm2, breakerA }).status).toBe('ok');
    });
  });

  it.each(['currentA', 'lengthM'])('is never smaller for a larger %s', (inputName) => {
    assertProperty(fc.tuple(circuits, generateSkewedDecimal(1, 1.2, 10)), ([circuit, factor]) => {
      const largerCircuit = { ...circuit, [inputName]: circuit[inputName] * factor };

      expect(getRequiredSize(largerCircuit)).toBeGreaterThanOrEqual(getRequiredSize(circuit));
    });
  });
});

describe.each([
  ['calculateVoltageDrop', calculateVoltageDrop, cables],
  ['calculateVoltageRise', calculateVoltageRise, inverterCables],
  ['sizeCircuit', sizeCircuit, circuits],
  ['checkCircuit', checkCircuit, cables],
  ['checkBusbar', checkBusbar, panels],
])('%s', (_functionName, calculate, arbitrary) => {
  it('returns only finite numbers', () => {
    assertProperty(arbitrary, (inputs) => {
      expect(listNumbers(calculate(inputs)).every(Number.isFinite)).toBe(true);
    });
  });

  it('offers only fixes that resolve their finding', () => {
    assertProperty(arbitrary, (inputs) => {
      const unresolvedFindings = calculate(inputs).findings.filter(
        ({ code, fix }) =>
          fix && calculate({ ...inputs, ...fix }).findings.some((finding) => finding.code === code),
      );

      expect(unresolvedFindings).toEqual([]);
    });
  });
});

describe('convertPower', () => {
  it('recovers currentA from the power that it derived', () => {
    assertProperty(circuits, ({ system, voltageV, currentA, powerFactor }) => {
      const { powerW } = convertPower({ system, voltageV, currentA, powerFactor });

      expect(convertPower({ system, voltageV, powerW, powerFactor }).currentA).toBeCloseTo(
        currentA,
        8,
      );
    });
  });
});
