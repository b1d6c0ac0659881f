import {
  buildInput,
  buildInverterEquipment,
  buildModule,
  buildOptimizerInverter,
  buildSystem,
  buildSystemWithInverter,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

function checkFuse(inputFields) {
  const equipment = buildInverterEquipment({
    mpptCount: 1,
    maxInputCurrentPerMpptA: 60,
    maxIscPerMpptA: 80,
  });
  const inputs = [buildInput({ moduleCount: 12, ...inputFields })];
  return findCheck(buildSystemWithInverter({ equipment, inputs }), 'stringFuse');
}

describe('stringFuse check', () => {
  it('passes two unfused strings whose reverse current is within maxSeriesFuseA', () => {
    expect(checkFuse({ stringCount: 2 })).toMatchObject({
      status: 'ok',
      values: { isFuseRequired: false },
    });
  });

  it('offers a 25 A fuse for three unfused strings', () => {
    expect(checkFuse({ stringCount: 3 })).toMatchObject({
      status: 'fail',
      fix: { code: 'setFuse', values: { fuseA: 25 } },
    });
  });

  it.each([
    [20, 'fail'],
    [25, 'ok'],
    [30, 'fail'],
  ])('with a %d A fuse on three strings, returns %s', (fuseA, expectedStatus) => {
    expect(checkFuse({ stringCount: 3, fuseA }).status).toBe(expectedStatus);
  });

  it('offers fewer strings when no rating fits', () => {
    const check = checkFuse({ stringCount: 3, module: buildModule({ maxSeriesFuseA: 20 }) });

    expect(check.fix).toMatchObject({ code: 'setStringCount', values: { stringCount: 2 } });
  });

  it('asks for maxSeriesFuseA with parallel strings', () => {
    const check = checkFuse({ stringCount: 2, module: buildModule({ maxSeriesFuseA: null }) });

    expect(check).toMatchObject({
      status: null,
      missing: [{ target: 'module', field: 'maxSeriesFuseA' }],
    });
  });

  it('passes a single string without maxSeriesFuseA', () => {
    expect(checkFuse({ module: buildModule({ maxSeriesFuseA: null }) }).status).toBe('ok');
  });

  it('is not checked for three regulated strings', () => {
    const inverter = buildOptimizerInverter({
      inputs: [buildInput({ moduleCount: 10, stringCount: 3 })],
    });

    expect(findCheck(buildSystem({ inverters: [inverter] }), 'stringFuse').status).toBeNull();
  });

  it('is not checked for three strings on separate inputs of a SolarEdge inverter', () => {
    const inverter = buildOptimizerInverter({ inputs: [buildInput(), buildInput(), buildInput()] });

    expect(findCheck(buildSystem({ inverters: [inverter] }), 'stringFuse').status).toBeNull();
  });
});
