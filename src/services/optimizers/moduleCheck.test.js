import { checkModuleAgainstOptimizer } from './moduleCheck';
import { getOptimizer } from './optimizerTables';

const baseModule = { pmaxW: 430, vocV: 49.5, iscA: 11, vocCoefficientPercentPerC: -0.28 };

function checkModule(model, moduleOverrides = {}, moduleCount = 1) {
  const { status, checks } = checkModuleAgainstOptimizer({
    optimizer: getOptimizer(model),
    module: { ...baseModule, ...moduleOverrides },
    minTempC: -20,
    moduleCount,
  });
  return { status, ...Object.fromEntries(checks.map((check) => [check.quantity, check])) };
}

describe('checkModuleAgainstOptimizer', () => {
  it('passes a module whose values equal the ratings', () => {
    expect(checkModule('S440', { pmaxW: 440, iscA: 14.5 }).status).toBe('ok');
  });

  it('fails a module above the rated power', () => {
    expect(checkModule('S440', { pmaxW: 445 }).power.status).toBe('fail');
  });

  it('fails a module above the rated Isc', () => {
    expect(checkModule('S440', { iscA: 14.6 }).isc.status).toBe('fail');
  });

  it('fails a Voc that exceeds the rating only at minTempC', () => {
    expect(checkModule('S440', { vocV: 54 }).coldVoc).toMatchObject({
      value: expect.closeTo(60.8, 1),
      limit: 60,
      status: 'fail',
    });
  });

  it('adds the power and voltage of two modules in series', () => {
    expect(checkModule('P950', {}, 2)).toMatchObject({
      power: { value: 860 },
      coldVoc: { value: expect.closeTo(111.47) },
      isc: { value: 11 },
    });
  });

  it('checks each input of a dual-input optimizer separately', () => {
    expect(checkModule('TS4-A-2F', { pmaxW: 550 }, 2)).toMatchObject({
      power: { value: 550, limit: 500, status: 'fail' },
      coldVoc: { value: expect.closeTo(55.74) },
    });
  });

  it('returns status null when a rating is unknown', () => {
    expect(checkModule('TS4-A-S').status).toBeNull();
  });

  it('returns status null when the Voc coefficient is unknown', () => {
    expect(checkModule('S440', { vocCoefficientPercentPerC: null }).status).toBeNull();
  });

  it('fails on a known rating although the others are unknown', () => {
    expect(checkModule('TS4-A-S', { pmaxW: 730 }).status).toBe('fail');
  });
});
