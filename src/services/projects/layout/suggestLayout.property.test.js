import fc from 'fast-check';
import * as v from 'valibot';
import {
  moduleArbitrary,
  roofFaceArbitrary,
  systemArbitrary,
} from '../../../../test/systemArbitraries';
import { checkSystem } from '../checkSystem';
import { getRoofFaces } from '../systemModel';
import { systemSchema } from '../systemSchema';
import { suggestLayout } from './suggestLayout';

const REQUEST_COUNT = 3000;

/** Warnings that follow from the choice of equipment and supply, which a layout does not make. */
const EQUIPMENT_WARNING_CODES = ['inputCurrent', 'inputIsc', 'selectivity', 'singlePhaseLimit'];

const requestArbitrary = fc.record({
  system: systemArbitrary,
  module: moduleArbitrary,
  roofFaces: fc.array(roofFaceArbitrary, { minLength: 1, maxLength: 3 }),
});

const layouts = fc
  .sample(requestArbitrary, { seed: 60364, numRuns: REQUEST_COUNT })
  .map(({ system, module, roofFaces }) => {
    const { inverters } = suggestLayout(system, {
      module,
      roofFaces,
      inverter: system.inverters[0],
    });
    return { system: { ...system, inverters }, roofFaces };
  })
  .filter(({ system }) => system.inverters.length > 0);

function countModulesByOrientation(roofFaces) {
  const counts = {};
  for (const { moduleCount, tiltDeg, azimuthDeg } of roofFaces) {
    const key = `${tiltDeg}/${azimuthDeg}`;
    counts[key] = (counts[key] ?? 0) + moduleCount;
  }
  return counts;
}

describe('suggestLayout over arbitrary requests', () => {
  it.each(['string', 'optimizer', 'micro'])('finds enough %s layouts to test', (topology) => {
    const matchingLayouts = layouts.filter(
      ({ system }) => system.inverters[0].topology === topology,
    );

    expect(matchingLayouts.length).toBeGreaterThan(20);
  });

  it('returns layouts in which only the supply can fail', () => {
    const checks = layouts.flatMap(({ system }) => checkSystem(system).checks);

    expect(checks.filter(({ status, stage }) => status === 'fail' && stage !== 'supply')).toEqual(
      [],
    );
  });

  it('returns string layouts without a warning on voltage, ratio or cables', () => {
    const checks = layouts
      .filter(({ system }) => system.inverters[0].topology !== 'micro')
      .flatMap(({ system }) => checkSystem(system).checks);

    expect(
      checks.filter(
        ({ status, code }) => status === 'warning' && !EQUIPMENT_WARNING_CODES.includes(code),
      ),
    ).toEqual([]);
  });

  it('keeps every module on its roof face', () => {
    for (const { system, roofFaces } of layouts) {
      const layoutFaces = system.inverters.flatMap(({ inputs }) => inputs.flatMap(getRoofFaces));

      expect(countModulesByOrientation(layoutFaces)).toEqual(countModulesByOrientation(roofFaces));
    }
  });

  it('returns systems that satisfy systemSchema', () => {
    expect(layouts.filter(({ system }) => !v.is(systemSchema, system))).toEqual([]);
  });
});
