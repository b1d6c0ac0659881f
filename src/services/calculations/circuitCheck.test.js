import { checkCircuit } from './circuitCheck';

const circuit = {
  standard: 'iec',
  breakerRule: 'eu80',
  system: 'ac1',
  voltageV: 230,
  currentA: 16,
  lengthM: 5,
  conductor: 'Cu',
  limitPercent: 1,
  crossSectionMm2: 2.5,
  breakerA: 20,
};

function getFindings(overrides) {
  return checkCircuit({ ...circuit, ...overrides }).findings;
}

function getUncheckedCodes(overrides) {
  const { checks } = checkCircuit({ ...circuit, ...overrides });
  return checks.filter((check) => check.status === null).map((check) => check.code);
}

describe('checkCircuit', () => {
  it('passes a coordinated cable and breaker', () => {
    expect(checkCircuit(circuit)).toMatchObject({ status: 'ok', ampacityA: 23, findings: [] });
  });

  it('offers a larger breaker for one below the minimum rating', () => {
    expect(getFindings({ breakerA: 16 })).toEqual([
      {
        code: 'breakerRating',
        severity: 'fail',
        values: { value: 16, limit: 20 },
        fix: { breakerA: 20 },
      },
    ]);
  });

  it('offers a smaller breaker before a larger cable', () => {
    expect(getFindings({ breakerA: 32 })).toEqual([
      {
        code: 'protection',
        severity: 'fail',
        values: { value: 32, limit: 23 },
        fix: { breakerA: 20 },
      },
    ]);
  });

  it('keeps the breaker if a larger cable is enough', () => {
    expect(getFindings({ lengthM: 15 })[0].fix).toEqual({ crossSectionMm2: 4 });
  });

  it('offers one fix for cable and breaker if both are too small', () => {
    expect(getFindings({ currentA: 25 })[0].fix).toEqual({ crossSectionMm2: 6, breakerA: 32 });
  });

  it('fails 5 kW over 22 m of 2.5 mm² on protection and drop', () => {
    expect(getFindings({ currentA: 5000 / 230, lengthM: 22, breakerA: 32 })).toMatchObject([
      { code: 'protection', severity: 'fail' },
      { code: 'voltageDrop', severity: 'fail' },
    ]);
  });

  it('fails a cable below the minimum size', () => {
    expect(getFindings({ conductor: 'Al', crossSectionMm2: 10 })).toMatchObject([
      { code: 'minimumSize', fix: { crossSectionMm2: 16 } },
    ]);
  });

  it('offers no fix beyond the series', () => {
    expect(getFindings({ currentA: 400 })[0].fix).toBeNull();
  });

  it('leaves the breaker checks open without breakerA', () => {
    expect(getUncheckedCodes({ breakerA: null })).toEqual(['breakerRating', 'protection']);
  });

  it('leaves the drop check open without lengthM', () => {
    expect(getUncheckedCodes({ lengthM: null })).toEqual(['voltageDrop']);
  });
});
