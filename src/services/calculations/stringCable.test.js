import { getNecArea } from './conductorSizes';
import { rateStringCable } from './stringCable';

describe('rateStringCable', () => {
  it('rates H1Z2Z2-K as a touching pair at 70 °C', () => {
    expect(rateStringCable({ standard: 'iec', crossSectionMm2: 4 }).ampacityA).toBeCloseTo(
      44 * 0.92,
    );
  });

  it('derates bundled strings', () => {
    const cable = { standard: 'iec', crossSectionMm2: 6, ambientTempC: 60, circuitCount: 2 };

    expect(rateStringCable(cable).ampacityA).toBeCloseTo(57 * 0.8);
  });

  it('has no base ampacity for a size that is not tabulated', () => {
    expect(rateStringCable({ standard: 'iec', crossSectionMm2: 2.5 }).baseAmpacityA).toBeNull();
  });

  it('rates NEC wire on a roof apart from its 60 °C terminals', () => {
    // 30 °C + 33 °C falls in the 61–65 °C row of Table 310.15(B)(1).
    const cable = { standard: 'nec', crossSectionMm2: getNecArea('10'), isOnRoof: true };

    expect(rateStringCable(cable)).toMatchObject({
      deratedAmpacityA: expect.closeTo(40 * 0.65),
      terminalAmpacityA: 30,
    });
  });
});
