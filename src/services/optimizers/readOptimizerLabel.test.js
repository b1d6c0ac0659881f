import labels from '../../../test/fixtures/labels.json';
import { readOptimizerLabel } from './readOptimizerLabel';

describe('readOptimizerLabel', () => {
  it.each(labels.filter((label) => label.kind === 'optimizer'))(
    'reads $model from the OCR text of $id',
    ({ model, ocrText }) => {
      expect(readOptimizerLabel(ocrText).query).toBe(model);
    },
  );

  it.each([
    ['P4011-5RM4MRM', 'P401I'],
    ['P401|-5RM4MRM', 'P401I'],
    ['P4015RM4MRM', 'P401'],
    ['S5008-1GM4MRM', 'S500B'],
    ['5440-1GM4MRM', 'S440'],
  ])('reads the misrecognized part number %s as %s', (partNumber, expectedModel) => {
    expect(readOptimizerLabel(`SolarEdge\nPN: ${partNumber}`).query).toBe(expectedModel);
  });

  it('returns an unlisted variant as printed', () => {
    expect(readOptimizerLabel('SolarEdge\nPN: P300I-5RM4MRM').query).toBe('P300I-5RM4MRM');
  });

  it('returns the models of a datasheet as candidates', () => {
    const { candidates } = readOptimizerLabel('SolarEdge Power Optimizer P370 / P401 / P505');

    expect(candidates.map(({ model }) => model).sort()).toEqual(['P370', 'P401', 'P505']);
  });

  it('does not read a bare number as a model', () => {
    expect(readOptimizerLabel('Rated power 5500 W')).toEqual({ query: '', candidates: [] });
  });
});
