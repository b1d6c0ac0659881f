import {
  buildInverter,
  buildInverterEquipment,
  buildMicroBranch,
  buildModule,
  buildOptimizerInverter,
  buildSystem,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { getNecArea } from '../../calculations/conductorSizes';
import { getRoofFaces, getUnitCount } from '../systemModel';
import { suggestLayout } from './suggestLayout';

function buildRoofFaces(moduleCounts) {
  return moduleCounts.map((moduleCount, index) => ({
    moduleCount,
    tiltDeg: 35,
    azimuthDeg: [90, 270, 180][index],
  }));
}

function suggestForFaces(
  moduleCounts,
  { system = buildSystem(), inverter = buildInverter() } = {},
) {
  return suggestLayout(system, {
    module: buildModule(),
    roofFaces: buildRoofFaces(moduleCounts),
    inverter,
  });
}

function buildInverterWithSpecs(specs) {
  return buildInverter({ equipment: buildInverterEquipment(specs) });
}

describe('suggestLayout', () => {
  it('asks for maxSystemVoltageV before it suggests a string above 1000 V', () => {
    const { problem } = suggestLayout(buildSystem(), {
      module: buildModule({ maxSystemVoltageV: null }),
      roofFaces: buildRoofFaces([24]),
      inverter: buildInverterWithSpecs({ acPowerW: 10000, maxDcVoltageV: 1100, mpptMaxV: 980 }),
    });

    expect(problem.values.missing).toEqual([{ target: 'module', field: 'maxSystemVoltageV' }]);
  });

  it('sizes strings, cables and breaker for 14 modules east and west on 5 kW', () => {
    expect(suggestForFaces([7, 7]).inverters).toMatchObject([
      {
        inputs: [
          { moduleCount: 7, azimuthDeg: 90 },
          { moduleCount: 7, azimuthDeg: 270 },
        ],
        dcCable: { crossSectionMm2: 4 },
        acCable: { crossSectionMm2: 10 },
        breakerA: 32,
      },
    ]);
  });

  it('selects 8 AWG on 40 A for 7.6 kW at 240 V', () => {
    const system = buildUsSystem();

    expect(
      suggestForFaces([20], { system, inverter: system.inverters[0] }).inverters,
    ).toMatchObject([
      {
        dcCable: { crossSectionMm2: getNecArea('10') },
        acCable: { crossSectionMm2: getNecArea('8') },
        breakerA: 40,
      },
    ]);
  });

  it('adds the fuses that parallel strings need', () => {
    const inverter = buildInverterWithSpecs({
      acPowerW: 12000,
      mpptCount: 1,
      maxInputCurrentPerMpptA: 45,
      maxIscPerMpptA: 60,
    });

    expect(suggestForFaces([36], { inverter }).inverters[0].inputs).toMatchObject([
      { moduleCount: 12, stringCount: 3, fuseA: 25 },
    ]);
  });

  it('asks for maxSeriesFuseA before it connects strings in parallel', () => {
    const inverter = buildInverterWithSpecs({
      mpptCount: 1,
      maxInputCurrentPerMpptA: 30,
      maxIscPerMpptA: 40,
    });
    const module = buildModule({ maxSeriesFuseA: null });

    const { problem } = suggestLayout(buildSystem(), {
      module,
      roofFaces: buildRoofFaces([14]),
      inverter,
    });

    expect(problem.values.missing).toEqual([{ target: 'module', field: 'maxSeriesFuseA' }]);
  });

  it('connects no strings in parallel while the Isc limit is unknown', () => {
    const inverter = buildInverterWithSpecs({ mpptCount: 1, maxIscPerMpptA: null });

    expect(suggestForFaces([14], { inverter }).problem.code).toBe('noSplit');
  });

  it('runs one regulated string across roof faces', () => {
    const { inputs } = suggestForFaces([6, 6], { inverter: buildOptimizerInverter() }).inverters[0];

    expect(inputs.map(getRoofFaces)).toEqual([buildRoofFaces([6, 6])]);
  });

  it('divides microinverters evenly over the fewest branches', () => {
    expect(
      suggestForFaces([12, 11], { inverter: buildMicroBranch() }).inverters.map(getUnitCount),
    ).toEqual([8, 8, 7]);
  });

  it('keeps each branch within maxBreakerA', () => {
    const { inverters } = suggestForFaces([10], {
      inverter: buildMicroBranch({ maxBreakerA: 16 }),
    });

    expect(inverters.map(getUnitCount)).toEqual([5, 5]);
  });

  it('spreads branches over the phases of a three-phase supply', () => {
    const system = buildSystem({ supply: { phaseCount: 3, voltageV: 400 } });

    const { inverters } = suggestForFaces([30], { system, inverter: buildMicroBranch() });

    expect(inverters.map(({ phaseNumber }) => phaseNumber)).toEqual([1, 2, 3]);
  });

  it.each([
    ['ratioTooHigh', [18], {}, { maxModuleCount: 17 }],
    ['tooManyModules', [24], { maxPvPowerW: 10000 }, { maxModuleCount: 23 }],
    ['tooFewModules', [10, 4], {}, { minModuleCount: 5 }],
    ['tooManyFaces', [5, 5, 5], {}, { inputCount: 2 }],
    ['noSplit', [14], { mpptCount: 1 }, { minModuleCount: 5, maxModuleCount: 13 }],
    ['noLengthFits', [14], { mpptMinV: 400 }, { minModuleCount: 15, maxModuleCount: 13 }],
    ['equipmentMismatch', [14], { maxIscPerMpptA: 13 }, { check: { code: 'inputIsc' } }],
    [
      'missingValues',
      [14],
      { maxDcVoltageV: null },
      { missing: [{ target: 'inverter', field: 'maxDcVoltageV' }] },
    ],
    ['noAcCable', [14], { acPowerW: 30000 }, {}],
  ])('returns problem %s', (code, moduleCounts, specs, values) => {
    const result = suggestForFaces(moduleCounts, { inverter: buildInverterWithSpecs(specs) });

    expect(result).toMatchObject({ inverters: [], problem: { code, values } });
  });

  it.each([
    ['noDcCable', { dcCable: { lengthM: 500 } }],
    ['breakerAboveMax', { maxBreakerA: 25 }],
  ])('returns problem %s for inverter fields %j', (code, inverterFields) => {
    expect(suggestForFaces([14], { inverter: buildInverter(inverterFields) }).problem.code).toBe(
      code,
    );
  });
});
