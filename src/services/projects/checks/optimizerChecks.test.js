import {
  buildInput,
  buildInverterEquipment,
  buildModule,
  buildOptimizerInverter,
  buildSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { findCheck } from '../../../../test/findCheck';

function findOptimizerCheck(code, inverterFields) {
  return findCheck(buildSystem({ inverters: [buildOptimizerInverter(inverterFields)] }), code);
}

function buildOptimizer(manufacturer, model) {
  return { ...buildOptimizerInverter().optimizer, manufacturer, model };
}

describe('optimizer checks', () => {
  it('does not apply the series Voc to a SolarEdge string', () => {
    expect(findOptimizerCheck('coldVoc')).toBeUndefined();
  });

  it('applies the series Voc to a Tigo string, whose voltage is not regulated', () => {
    const optimizer = buildOptimizer('Tigo', 'TS4-A-O');

    expect(findOptimizerCheck('coldVoc', { optimizer })).toMatchObject({
      status: 'fail',
      max: 480,
    });
  });

  it('fails a SolarEdge inverter with plain strings', () => {
    const check = findOptimizerCheck('optimizersRequired', { topology: 'string', optimizer: null });

    expect(check.status).toBe('fail');
  });

  it('warns of a string over two roof faces without optimizers', () => {
    const inputs = [buildInput({ otherFaces: [{ moduleCount: 3, tiltDeg: 30, azimuthDeg: 90 }] })];

    const check = findOptimizerCheck('roofFaces', { topology: 'string', optimizer: null, inputs });

    expect(check.status).toBe('warning');
  });

  it('asks for the string limits of a SolarEdge optimizer that the table lacks', () => {
    const optimizer = buildOptimizer('SolarEdge', 'Z999');

    expect(findOptimizerCheck('stringPower', { optimizer })).toMatchObject({
      status: null,
      missing: [{ field: 'maxStringPowerW' }],
    });
  });

  it.each([
    ['optimizerPower', { pmaxW: 450 }],
    ['optimizerVoltage', { vocV: 55 }],
    ['optimizerIsc', { iscA: 15 }],
  ])('fails %s for a module with %j', (code, specs) => {
    const inputs = [buildInput({ moduleCount: 12, module: buildModule(specs) })];

    expect(findOptimizerCheck(code, { inputs }).status).toBe('fail');
  });

  it('fails a string below the minimum length of the rule table', () => {
    const check = findOptimizerCheck('stringLength', { inputs: [buildInput({ moduleCount: 7 })] });

    expect(check).toMatchObject({ status: 'fail', min: 8, fix: { values: { moduleCount: 8 } } });
  });

  it('offers to split a string above the maximum power of the rule table', () => {
    const check = findOptimizerCheck('stringPower', { inputs: [buildInput({ moduleCount: 17 })] });

    expect(check).toMatchObject({ status: 'fail', max: 5700 });
    expect(check.fix.values.split.map(({ moduleCount }) => moduleCount)).toEqual([9, 8]);
  });

  it('asks for the string limits that the rule table lacks', () => {
    const check = findOptimizerCheck('stringPower', {
      optimizer: buildOptimizer('SolarEdge', 'P505'),
    });

    expect(check).toMatchObject({
      status: null,
      missing: [{ target: 'setup', field: 'maxStringPowerW' }],
    });
  });

  it('prefers an entered string limit to the rule table', () => {
    expect(findOptimizerCheck('stringPower', { maxStringPowerW: 5000 })).toMatchObject({
      status: 'fail',
      max: 5000,
    });
  });

  it('fails a SolarEdge optimizer on an inverter of another manufacturer', () => {
    expect(
      findOptimizerCheck('optimizerInverter', { equipment: buildInverterEquipment() }).status,
    ).toBe('fail');
  });
});
