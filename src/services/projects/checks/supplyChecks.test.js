import { getWorkedExample } from '../../../../test/publishedCases';
import {
  buildInverter,
  buildSystem,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

function buildThreePhaseSystem(phaseNumbers, countryCode) {
  return buildSystem({
    countryCode,
    supply: { phaseCount: 3, voltageV: 400, mainFuseA: 35 },
    inverters: phaseNumbers.map((phaseNumber) => buildInverter({ phaseNumber })),
  });
}

describe('mainFuse check', () => {
  it('adds the currents of inverters on the same phase', () => {
    const check = findCheck(buildThreePhaseSystem([1, 1]), 'mainFuse');

    expect(check.status).toBe('fail');
    expect(check.value).toBeCloseTo(10000 / 230);
  });

  it('does not add the currents of different phases', () => {
    expect(findCheck(buildThreePhaseSystem([1, 2]), 'mainFuse').value).toBeCloseTo(5000 / 230);
  });
});

describe('busbar checks', () => {
  it('passes 7.6 kW on a 200 A busbar with a 200 A main, at the opposite end', () => {
    expect(findCheck(buildUsSystem(), 'busbar')).toMatchObject({
      status: 'ok',
      max: 240,
      values: { isOppositeEndRequired: true },
    });
  });

  it('offers a smaller main breaker on a 150 A busbar', () => {
    const system = buildUsSystem({ supply: { busbarA: 150, mainFuseA: 150 } });

    expect(findCheck(system, 'busbar')).toMatchObject({
      status: 'fail',
      fix: { values: { mainFuseA: 125 } },
    });
  });

  it('fails a main breaker above the busbar rating', () => {
    expect(findCheck(buildUsSystem({ supply: { mainFuseA: 225 } }), 'busbarMain').status).toBe(
      'fail',
    );
  });

  it('does not exist under IEC', () => {
    expect(findCheck(buildSystem(), 'busbar')).toBeUndefined();
  });
});

describe('singlePhaseLimit check', () => {
  it('warns about 5 kW on one phase in Germany', () => {
    expect(findCheck(buildThreePhaseSystem([1], 'DE'), 'singlePhaseLimit')).toMatchObject({
      status: 'warning',
      value: 5,
      max: 4.6,
    });
  });

  it('passes equal inverters on all three phases', () => {
    expect(findCheck(buildThreePhaseSystem([1, 2, 3], 'DE'), 'singlePhaseLimit').status).toBe('ok');
  });
});

describe('selectivity check', () => {
  it('warns about a breaker above the main fuse', () => {
    expect(findCheck(buildSystem({ supply: { mainFuseA: 25 } }), 'selectivity')).toMatchObject({
      status: 'warning',
      max: 25,
    });
  });

  it('matches the published Dutch example', () => {
    const { inputs, publishedResult } = getWorkedExample('iec-nl-selectivity');
    const system = buildSystem({ countryCode: 'NL', supply: { mainFuseA: inputs.mainFuseA } });

    expect(findCheck(system, 'selectivity').max).toBe(publishedResult.breakerA);
  });

  it('permits 16 A behind 25 A in the Netherlands', () => {
    expect(
      findCheck(buildSystem({ countryCode: 'NL', supply: { mainFuseA: 25 } }), 'selectivity').max,
    ).toBe(16);
  });
});
