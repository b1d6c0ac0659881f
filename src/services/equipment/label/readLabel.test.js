import fc from 'fast-check';
import { INVERTER_LABEL_TEXT, MODULE_LABEL_TEXT } from '../../../../test/equipment/labelTexts';
import { findSpecConflicts } from '../specRules';
import { readLabel } from './readLabel';

const LABEL_WORDS = [
  'Model:',
  'Voc',
  'Isc',
  'MPPT',
  'Vdc max',
  'Pac',
  'V',
  'A',
  'W',
  '-',
  '/',
  '\n',
];

describe('readLabel', () => {
  it.each([
    ['module', 'PHOTOVOLTAIC MODULE\nPmax 445 W'],
    ['inverter', INVERTER_LABEL_TEXT],
    ['optimizer', 'Power Optimizer\nMPPT range 8-60 V'],
  ])('detects the kind %s', (kind, text) => {
    expect(readLabel(text).kind).toBe(kind);
  });

  it('does not take a system voltage in VDC for an inverter caption', () => {
    expect(readLabel('System Voltage: 1500VDC Maximum Series Fuse: 25A').kind).toBe('module');
  });

  it('returns no specs when the label is not of expectedKind', () => {
    expect(readLabel(INVERTER_LABEL_TEXT, 'module')).toEqual({
      kind: 'module',
      model: null,
      specs: {},
    });
  });

  it.each([
    'Model: EX-445N',
    'Model No.:EX-445N',
    'MODEL TYPE: EX-445N',
    '| Modultyp: EX-445N ; :',
    'ModuleType:EX-445N PHOTOVOLTAICMODULE',
    'Tipo dem6dulo:EX-445N',
  ])('reads the model from "%s"', (line) => {
    expect(readLabel(`Example Solar\n${line}\nPmax 445 W`).model).toBe('EX-445N');
  });

  it('reads a model without a caption by its power class', () => {
    expect(readLabel(MODULE_LABEL_TEXT.replace('Model: ', '')).model).toBe('EX-445N');
  });

  it('does not take the power rating for a model without a caption', () => {
    expect(readLabel('PMAX445W\nVmp 33.51 V\nImp 13.28 A').model).toBeNull();
  });

  it('does not take another type designation for the model', () => {
    expect(readLabel('Connector type: MC4\nFire rating: Type 1\nModel: EX-445N').model).toBe(
      'EX-445N',
    );
  });

  it('returns positive, consistent values for arbitrary text', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom(...LABEL_WORDS),
      fc.nat(1500),
      fc.nat(6000).map((number) => number / 100),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const textArbitrary = fc
      .array(wordArbitrary, { size: 'large' })
      .map((words) => words.join(' '));

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { specs } = readLabel(text);
        const values = Object.values(specs).filter((value) => value !== null);

        expect(values.filter((value) => !(value > 0 && Number.isFinite(value)))).toEqual([]);
        expect(findSpecConflicts(specs)).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
