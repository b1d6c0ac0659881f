import { getNecArea } from './conductorSizes';
import { findStringCableSize, getStringCableAmpacity } from './stringCable';

describe('getStringCableAmpacity', () => {
  it('rates H1Z2Z2-K as a touching pair at 70 °C', () => {
    expect(getStringCableAmpacity({ standard: 'iec', crossSectionMm2: 4 })).toBeCloseTo(44 * 0.92);
  });

  it('derates bundled strings', () => {
    const cable = { standard: 'iec', crossSectionMm2: 6, ambientTempC: 60, circuitCount: 2 };

    expect(getStringCableAmpacity(cable)).toBeCloseTo(57 * 0.8);
  });

  it('returns null for a size that is not tabulated', () => {
    expect(getStringCableAmpacity({ standard: 'iec', crossSectionMm2: 2.5 })).toBeNull();
  });

  it('caps NEC wire by 60 °C terminals', () => {
    expect(getStringCableAmpacity({ standard: 'nec', crossSectionMm2: getNecArea('10') })).toBe(30);
  });
});

describe('findStringCableSize', () => {
  it.each([
    ['iec', 17.4, 4],
    ['iec', 45, 6],
    ['iec', 200, null],
    ['nec', 21.7, getNecArea('10')],
  ])('under %s for %d A returns %s mm²', (standard, minAmpacityA, expectedMm2) => {
    expect(findStringCableSize({ standard, minAmpacityA })).toBe(expectedMm2);
  });
});
