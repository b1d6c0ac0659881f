import { getOptimizer, getOptimizerTables } from './optimizerTables';
import {
  findIncompatibilities,
  findReplacedOptimizers,
  findReplacements,
  getCompatibility,
} from './replacements';

const moduleInputs = {
  pmaxW: 360,
  vocV: 47,
  iscA: 9.8,
  vocCoefficientPercentPerC: -0.3,
  minTempC: -20,
};

function findReplacement(oldModel, newModel, overrides) {
  const inputs = overrides ? { ...moduleInputs, ...overrides } : null;
  return findReplacements(oldModel, inputs).find(({ optimizer }) => optimizer.model === newModel);
}

describe('findReplacements', () => {
  it('marks a pair that the manufacturer states as ok', () => {
    expect(findReplacement('P370', 'S440')).toMatchObject({
      scope: 'sameString',
      isStatedByManufacturer: true,
      needsConfirmation: false,
      status: 'ok',
    });
  });

  it('returns the source of a pair with its date', () => {
    expect(findReplacement('P370', 'S440').sources[0]).toMatchObject({
      title: 'SolarEdge Power Optimizer Inter-Compatibility Application Note',
      date: '2023-09',
    });
  });

  it('requires confirmation of a derived pair without a confirmation condition', () => {
    expect(findReplacement('TS4-A-M', 'TS4-A-O')).toMatchObject({
      isStatedByManufacturer: false,
      needsConfirmation: true,
      status: 'warning',
    });
  });

  it('requires confirmation of a stated pair from a superseded document', () => {
    expect(findReplacement('P850', 'P950')).toMatchObject({
      isStatedByManufacturer: true,
      needsConfirmation: true,
    });
  });

  it('marks a pair that applies only to a whole string', () => {
    expect(findReplacement('P405', 'S500B').scope).toBe('wholeString');
  });

  it('does not apply the replacements of P401 to P401I', () => {
    expect(findReplacements('P401I')).toEqual([]);
  });

  it('never returns a model that is incompatible with the old one', () => {
    const conflictingPairs = getOptimizerTables().replacements.filter(({ oldModel, newModel }) =>
      findIncompatibilities(oldModel).some(({ models }) => models.includes(newModel)),
    );

    expect(conflictingPairs).toEqual([]);
  });

  describe('with a module', () => {
    it('sorts the replacements that the module exceeds last', () => {
      const replacements = findReplacements('P400', { ...moduleInputs, vocV: 64.9 });

      expect(replacements.map(({ optimizer, status }) => [optimizer.model, status])).toEqual([
        ['S500B', 'warning'],
        ['S440', 'fail'],
        ['S500', 'fail'],
      ]);
    });

    it('downgrades a stated pair to warning when the check is incomplete', () => {
      expect(findReplacement('P370', 'S440', { iscA: null }).status).toBe('warning');
    });

    it.each([
      ['P370', 'S440', 1],
      ['P800p', 'P950', 2],
      ['P700', 'P730', 2],
      ['TS4-R-O-Duo', 'TS4-A-O', 1],
      ['TS4-A-F', 'TS4-A-2F', 1],
    ])('checks %s to %s with %i modules in series', (oldModel, newModel, expectedCount) => {
      const { moduleCheck } = findReplacement(oldModel, newModel, {});

      expect(moduleCheck.seriesModuleCount).toBe(expectedCount);
    });
  });
});

describe('findIncompatibilities', () => {
  it.each([
    ['P505', ['P320', 'P340', 'P370', 'P400']],
    ['P370', ['P405', 'P505']],
  ])('returns the other group for %s', (model, expectedModels) => {
    expect(findIncompatibilities(model)).toMatchObject([
      { models: expectedModels, scope: 'string' },
    ]);
  });
});

describe('findReplacedOptimizers', () => {
  it('returns the models that S500B replaces, without those of S500', () => {
    const models = findReplacedOptimizers('S500B').map(({ optimizer }) => optimizer.model);

    expect(models).toEqual(['P505', 'P404', 'P485', 'P400', 'P405', 'P500']);
  });
});

describe('getCompatibility', () => {
  it.each([
    ['P370', 'ok'],
    ['P300', 'warning'],
    ['OP250LV', null],
  ])('gives %s the status of its best replacement, %s', (model, expectedStatus) => {
    expect(getCompatibility(getOptimizer(model)).status).toBe(expectedStatus);
  });
});
