import {
  buildInput,
  buildInverter,
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../dev/sampleData/systemBuilders';
import { checkSystem } from './checkSystem';
import { createEquipment } from './createSystem';

describe('checkSystem', () => {
  it.each([
    ['plain strings under IEC', buildSystem()],
    ['plain strings under NEC', buildUsSystem()],
    ['optimizer strings', buildSystem({ inverters: [buildOptimizerInverter()] })],
    ['a microinverter branch', buildSystem({ inverters: [buildMicroBranch()] })],
  ])('returns status ok for a sound system of %s', (_, system) => {
    expect(checkSystem(system).status).toBe('ok');
  });

  it('returns the totals of all inverters', () => {
    const result = checkSystem(buildSystem({ inverters: [buildInverter(), buildMicroBranch()] }));

    expect(result.arrayKwp).toBeCloseTo(10.32);
    expect(result.acPowerKw).toBeCloseTo(8.6);
    expect(result.dcAcRatio).toBeCloseTo(1.2);
  });

  it('does not return status ok while a check is not checked', () => {
    const result = checkSystem(buildSystem({ supply: { mainFuseA: null } }));

    expect(result).toMatchObject({ status: null, counts: { unchecked: 1, fail: 0 } });
  });

  it('returns status fail when one check fails and another is not checked', () => {
    const system = buildSystem({
      supply: { mainFuseA: null },
      inverters: [buildInverter({ breakerA: 16 })],
    });

    expect(checkSystem(system).status).toBe('fail');
  });

  it('names a missing value in every check when equipment and breaker are unknown', () => {
    const system = buildSystemWithInverter({
      equipment: createEquipment('inverter'),
      breakerA: null,
      inputs: [buildInput({ module: createEquipment('module'), stringCount: 2 })],
    });

    const { checks } = checkSystem(system);

    expect(checks.filter(({ status, missing }) => status !== null || missing.length === 0)).toEqual(
      [],
    );
  });

  it('returns no checks for a system without inverters', () => {
    expect(checkSystem(buildSystem({ inverters: [] }))).toMatchObject({ checks: [], status: null });
  });
});
