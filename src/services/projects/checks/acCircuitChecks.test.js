import {
  buildInverter,
  buildInverterEquipment,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';
import { getNecArea } from '../../calculations/conductorSizes';

describe('AC circuit checks', () => {
  it.each(['acRise', 'cableProtection'])(
    'fails %s for 5 kW over 22 m of 2.5 mm² and offers 10 mm²',
    (code) => {
      const system = buildSystemWithInverter({ acCable: { crossSectionMm2: 2.5 } });

      expect(findCheck(system, code)).toMatchObject({
        status: 'fail',
        fix: { values: { crossSectionMm2: 10 } },
      });
    },
  );

  it.each(['acTerminals', 'cableProtection'])('fails %s for 7.6 kW at 240 V on 10 AWG', (code) => {
    const system = buildUsSystem({ acCable: { crossSectionMm2: getNecArea('10') } });

    expect(findCheck(system, code).status).toBe('fail');
  });

  it('prefers maxAcCurrentA to the current at rated power', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ maxAcCurrentA: 27 }),
    });

    expect(findCheck(system, 'breakerRating')).toMatchObject({ status: 'fail', min: 33.75 });
  });

  it('applies the breakerRule of the system', () => {
    const system = buildSystem({
      breakerRule: 'none',
      inverters: [buildInverter({ breakerA: 25 })],
    });

    expect(findCheck(system, 'breakerRating').status).toBe('ok');
  });

  it('offers a smaller breaker above maxBreakerA', () => {
    const system = buildSystemWithInverter({ breakerA: 40, maxBreakerA: 32 });

    expect(findCheck(system, 'breakerRating')).toMatchObject({
      status: 'fail',
      fix: { values: { breakerA: 32 } },
    });
  });

  it('offers no breaker above maxBreakerA', () => {
    const system = buildSystemWithInverter({ breakerA: 25, maxBreakerA: 25 });

    expect(findCheck(system, 'breakerRating')).toMatchObject({ status: 'fail', fix: null });
  });

  it('fails aluminium below its minimum size', () => {
    const system = buildSystemWithInverter({ acCable: { conductor: 'Al' } });

    expect(findCheck(system, 'acMinimumSize')).toMatchObject({ status: 'fail', min: 16 });
  });

  it('asks for a missing breaker', () => {
    expect(findCheck(buildSystemWithInverter({ breakerA: null }), 'cableProtection')).toMatchObject(
      {
        status: null,
        missing: [{ target: 'acCircuit', field: 'breakerA' }],
      },
    );
  });
});
