import { getOptimizer } from './optimizerTables';
import {
  checkOptimizerString,
  getOptimizerStringLimits,
  hasRegulatedStringVoltage,
} from './stringCheck';

function createOptimizerEntry(model) {
  const row = getOptimizer(model);
  const specs = {
    maxInputW: row.ratedInputPowerW,
    maxInputVoltageV: row.maxInputVoltageV,
    maxIscA: row.maxShortCircuitCurrentA,
  };
  return { manufacturer: row.manufacturer, model, specs };
}

function createInputs({
  optimizerModel = 'S440',
  manufacturer = 'SolarEdge',
  model = 'SE5000H',
  phaseCount = 1,
  pmaxW = 400,
  ...overrides
}) {
  return {
    optimizer: createOptimizerEntry(optimizerModel),
    module: { specs: { pmaxW, vocV: 41, iscA: 10, vocCoefficientPercentPerC: -0.28 } },
    inverter: { manufacturer, model, specs: { phaseCount } },
    moduleCount: 12,
    modulesPerOptimizer: getOptimizer(optimizerModel).modulesPerOptimizer,
    minTempC: -20,
    region: 'EU',
    ...overrides,
  };
}

describe('hasRegulatedStringVoltage', () => {
  it.each([
    ['S440', true],
    ['MERC-1100W-P', true],
    ['TS4-A-O', false],
    ['P401I', false],
    ['Unlisted 500', false],
  ])('returns for %s: %s', (model, expected) => {
    expect(hasRegulatedStringVoltage({ model })).toBe(expected);
  });
});

describe('getOptimizerStringLimits', () => {
  const getLimits = (options) => getOptimizerStringLimits(createInputs(options));
  const getThreePhaseLimits = (options) => getLimits({ phaseCount: 3, ...options });

  it('selects the single-phase rule', () => {
    expect(getLimits({})).toMatchObject({ minModuleCount: 8, maxModuleCount: 25, maxPowerW: 5700 });
  });

  it.each([
    [400, 16],
    [480, 18],
  ])('selects the three-phase rule for %i V', (gridVoltageV, expectedMinCount) => {
    expect(getThreePhaseLimits({ gridVoltageV }).minModuleCount).toBe(expectedMinCount);
  });

  it.each([208, null])('applies no 400 V rule in region US at gridVoltageV %s', (gridVoltageV) => {
    expect(getThreePhaseLimits({ region: 'US', gridVoltageV })).toBeNull();
  });

  it('applies no North American rule in region EU', () => {
    expect(getLimits({ optimizerModel: 'P370' })).toBeNull();
  });

  it('prefers the rule of the model to that of its series', () => {
    const limits = getThreePhaseLimits({ optimizerModel: 'P860', model: 'SE20KUS', region: 'US' });

    expect(limits).toMatchObject({ minModuleCount: 27, maxModuleCount: 60, maxPowerW: 15300 });
  });

  it.each([
    [1, 8400],
    [2, 7200],
  ])('limits each of %i strings to %i W', (stringCount, expectedPowerW) => {
    const options = { optimizerModel: 'P860', model: 'SE14.4KUS', region: 'US', stringCount };

    expect(getThreePhaseLimits(options).maxPowerW).toBe(expectedPowerW);
  });

  it.each([
    ['P730', 'SE25K-RW00IBNM4', 60],
    ['MERC-1100W-P', 'SUN2000-20KTL-M5', 50],
    ['MERC-1100W-P', 'SUN2000-50KTL-M3', 40],
  ])('finds the rule of %s whose range includes %s', (optimizerModel, model, expectedCount) => {
    expect(getThreePhaseLimits({ optimizerModel, model }).maxModuleCount).toBe(expectedCount);
  });

  it('returns null for an inverter below the range of the rule', () => {
    expect(getThreePhaseLimits({ optimizerModel: 'P730', model: 'SE15K' })).toBeNull();
  });

  it('limits the optimizer count when each optimizer has one module', () => {
    const options = { optimizerModel: 'P730', model: 'SE25K', modulesPerOptimizer: 1 };

    expect(getThreePhaseLimits(options).maxModuleCount).toBe(30);
  });
});

describe('checkOptimizerString', () => {
  const checkString = (options) => checkOptimizerString(createInputs(options));

  it('passes matching equipment', () => {
    expect(checkString({})).toMatchObject({ moduleCheck: { status: 'ok' }, findings: [] });
  });

  it('fails two modules whose combined power exceeds the rating', () => {
    expect(checkString({ optimizerModel: 'P730', pmaxW: 400 }).moduleCheck.status).toBe('fail');
  });

  it('uses the ratings of the entry instead of those of the table', () => {
    const specs = { maxInputW: 700, maxInputVoltageV: 80, maxIscA: 15 };

    const { moduleCheck } = checkString({ optimizer: { model: 'TS4-A-S', specs } });

    expect(moduleCheck.checks.map((check) => check.limit)).toEqual([700, 80, 15]);
  });

  it.each([
    ['optimizerInverterMismatch', { manufacturer: 'Fronius' }],
    ['optimizerNeedsThreePhase', { optimizerModel: 'P850' }],
  ])('fails with %s', (code, options) => {
    expect(checkString(options).findings).toMatchObject([{ code, severity: 'fail' }]);
  });

  it('accepts an inverter without a manufacturer name', () => {
    expect(checkString({ manufacturer: '', model: '' }).findings).toEqual([]);
  });

  it('accepts any inverter on an unregulated string', () => {
    expect(checkString({ optimizerModel: 'TS4-A-O', manufacturer: 'Fronius' }).findings).toEqual(
      [],
    );
  });
});
