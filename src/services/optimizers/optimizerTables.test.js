import conditionDescriptions from '../../../data/optimizers/condition-codes.json';
import { getOptimizer, getOptimizerTables } from './optimizerTables';

describe('optimizer tables', () => {
  const { optimizers, replacements, incompatibilities, stringRules, sources } =
    getOptimizerTables();

  it('refer only to listed models', () => {
    const models = [
      ...replacements.flatMap((pair) => [pair.oldModel, pair.newModel]),
      ...incompatibilities.flatMap((row) => [...row.models, ...row.incompatibleModels]),
      ...stringRules.flatMap((rule) => rule.optimizerModels),
    ];

    expect(models.filter((model) => getOptimizer(model) === null)).toEqual([]);
  });

  it('cite listed sources in every row', () => {
    const rows = [...optimizers, ...replacements, ...incompatibilities, ...stringRules];
    const isSourced = ({ sourceIds }) =>
      sourceIds.length > 0 && sourceIds.every((id) => id in sources);

    expect(rows.filter((row) => !isSourced(row))).toEqual([]);
  });

  it('use only documented condition codes', () => {
    const codes = replacements.flatMap((pair) => pair.conditions.map(({ code }) => code));

    expect(codes.filter((code) => !(code in conditionDescriptions))).toEqual([]);
  });
});
