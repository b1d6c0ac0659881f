import {
  buildInput,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

describe('dcDrop check', () => {
  it('uses string Vmp and Imp', () => {
    const expectedDropV = (2 * 10 * 13.1 * 0.0178) / 4;

    expect(findCheck(buildSystem(), 'dcDrop').value).toBeCloseTo(
      (100 * expectedDropV) / (7 * 32.8),
    );
  });

  it('reports the input with the shortest string', () => {
    const inputs = [buildInput({ moduleCount: 9 }), buildInput({ moduleCount: 5 })];

    expect(findCheck(buildSystemWithInverter({ inputs }), 'dcDrop').inputId).toBe(inputs[1].id);
  });

  it('offers the smallest size within the limit', () => {
    const system = buildSystemWithInverter({ dcCable: { lengthM: 28 } });

    expect(findCheck(system, 'dcDrop')).toMatchObject({
      status: 'fail',
      fix: { values: { crossSectionMm2: 6 } },
    });
  });

  it('uses stringVoltageV and the string power for a regulated string', () => {
    const { cable } = findCheck(
      buildSystem({ inverters: [buildOptimizerInverter()] }),
      'dcDrop',
    ).values;

    expect(cable).toMatchObject({ voltageV: 380, currentA: (12 * 430) / 380 });
  });

  it('does not exist for a microinverter branch', () => {
    expect(findCheck(buildSystem({ inverters: [buildMicroBranch()] }), 'dcDrop')).toBeUndefined();
  });
});

describe('dcAmpacity check', () => {
  it('derates for 70 °C and for all cable pairs of the inverter', () => {
    expect(findCheck(buildSystem(), 'dcAmpacity').max).toBeCloseTo(44 * 0.92 * 0.8);
  });

  it.each([
    ['1.25 × Isc of all strings on a shared cable', { isShared: true }, null, 3 * 1.25 * 13.9],
    [
      '1.25 × Isc of the other strings on separate cables',
      { isShared: false },
      null,
      2 * 1.25 * 13.9,
    ],
    ['the fuse rating on separate fused cables', { isShared: false }, 25, 25],
  ])('requires %s', (_, dcCable, fuseA, expectedCurrentA) => {
    const system = buildSystemWithInverter({
      dcCable,
      inputs: [buildInput({ stringCount: 3, fuseA })],
    });

    expect(findCheck(system, 'dcAmpacity').value).toBeCloseTo(expectedCurrentA);
  });

  it('under NEC applies the second 125% to the terminal check only', () => {
    expect(findCheck(buildUsSystem(), 'dcAmpacity').value).toBeCloseTo(1.25 * 13.9);
    expect(findCheck(buildUsSystem(), 'dcTerminals').value).toBeCloseTo(1.5625 * 13.9);
  });
});
