import fc from 'fast-check';
import {
  createModuleLabelArbitrary,
  RATING_KEYS,
} from '../../../../test/equipment/labelArbitraries';
import { MODULE_LABEL_TEXT } from '../../../../test/equipment/labelTexts';
import labels from '../../../../test/fixtures/labels.json';
import { getBundledIndex } from '../../catalog/bundledIndex';
import { getAllEntries } from '../../catalog/catalogIndex';
import { readModuleValues } from './readModuleValues';

const RATINGS = { pmaxW: 445, vocV: 40.2, vmpV: 33.51, iscA: 14.07, impA: 13.28 };

/** Returns `{ value, expected, text }` for each of the five ratings of each label. */
function readRatings(labelCases) {
  return labelCases.flatMap(({ text, specs }) => {
    const values = readModuleValues(text);
    return RATING_KEYS.map((key) => ({ value: values[key], expected: specs[key], text }));
  });
}

describe('readModuleValues', () => {
  it('reads every value of a clean label', () => {
    expect(readModuleValues(MODULE_LABEL_TEXT)).toEqual({
      ...RATINGS,
      maxSeriesFuseA: 25,
      maxSystemVoltageV: 1500,
    });
  });

  it.each([
    ['decimal commas', MODULE_LABEL_TEXT.replace(/\./g, ',')],
    ['dropped spaces', MODULE_LABEL_TEXT.replace(/ /g, '')],
    ['a dropped decimal point', MODULE_LABEL_TEXT.replace('33.51', '3351')],
    ['a tolerance before the unit', MODULE_LABEL_TEXT.replace('40.2 V', '40.2±3% V')],
    ['one unit in its caption', MODULE_LABEL_TEXT.replace('40.2 V', '[V] 40.2')],
    ['a table rule after a unit', MODULE_LABEL_TEXT.replace('40.2 V', '40.2V_')],
    ['V read as Y', MODULE_LABEL_TEXT.replace('40.2 V', '40.2Y')],
    ['no captions', '445W | 14.07A | 40.2V | 13.28A | 33.51V'],
    [
      'units in the captions',
      'Pmax [W] 445\nVoc [V] 40.2\nVmp [V] 33.51\nIsc [A] 14.07\nImp [A] 13.28',
    ],
    ['row skew', '445W\nPmax 40.2V\nVoc 33.51V\nVmp 14.07A\nIsc 13.28A\nImp 1500V'],
  ])('reads a label with %s', (description, text) => {
    expect(readModuleValues(text)).toMatchObject(RATINGS);
  });

  it('reads the STC column of a bifacial label', () => {
    const text =
      'Type: EX-445N\nPmax 445W 490W\nVoc 40.2V 40.3V\nVmp 33.51V 33.55V\nIsc 14.07A 15.48A\nImp 13.28A 14.61A';

    expect(readModuleValues(text)).toMatchObject(RATINGS);
  });

  it('takes an illegible Pmax from the model name when it equals Vmp × Imp', () => {
    expect(readModuleValues(MODULE_LABEL_TEXT.replace('445 W', 'aa5 W')).pmaxW).toBe(445);
  });

  it('reads an integer Voc on a label with units in the captions', () => {
    const text = 'Pmax [W] 445\nVoc [V] 40\nVmp [V] 33.51\nIsc [A] 14.07\nImp [A] 13.28';

    expect(readModuleValues(text).vocV).toBe(40);
  });

  it('reads both voltages when the currents are illegible', () => {
    const text = MODULE_LABEL_TEXT.replace('14.07 A', '').replace('13.28 A', '');

    expect(readModuleValues(text)).toMatchObject({ vocV: 40.2, vmpV: 33.51 });
  });

  it('returns null on a partial label for Voc when a digit elsewhere was read as a letter', () => {
    expect(readModuleValues(MODULE_LABEL_TEXT.replace('13.28', '13.2B')).vocV).toBeNull();
  });

  it('returns null on a partial label for Voc when another voltage fits no rating', () => {
    expect(readModuleValues('95W\n102V\n1.17A\n138V').vocV).toBeNull();
  });

  it('returns null for Voc when two other values have lost their decimal point', () => {
    const text = MODULE_LABEL_TEXT.replace('33.51', '3351').replace('13.28', '1328');

    expect(readModuleValues(text).vocV).toBeNull();
  });

  it('returns null for Vmp and Imp when their product contradicts Pmax', () => {
    const values = readModuleValues(MODULE_LABEL_TEXT.replace('33.51', '32.51'));

    expect(values).toMatchObject({ pmaxW: 445, vmpV: null, impA: null });
  });

  it.each([
    ['vocV', 'is below Vmp', '40.2 V', '30.2 V'],
    ['iscA', 'is below Imp', '14.07 A', '12.07 A'],
    ['vocV', 'has a letter for a digit', '40.2 V', '40.Z V'],
    ['iscA', 'may end in a misread unit', '14.07 A', '14.14'],
    ['maxSystemVoltageV', 'differs between IEC and UL', '1500 V', '1500 V (IEC) 1000 V (UL)'],
    ['maxSystemVoltageV', 'is lower after "UL"', '1500 V', '1500 V, UL 1000 V'],
  ])('returns null for %s when it %s', (key, description, printed, recognized) => {
    expect(readModuleValues(MODULE_LABEL_TEXT.replace(printed, recognized))[key]).toBeNull();
  });

  it('does not take the fuse rating for a lost Isc', () => {
    const text = MODULE_LABEL_TEXT.replace('14.07 A', '').replace('25 A', '15 A');

    expect(readModuleValues(text).iscA).toBeNull();
  });

  it('returns null for a value that no other value confirms', () => {
    expect(readModuleValues('Open Circuit Voltage (Voc) 40.2 V').vocV).toBeNull();
  });

  it('returns no rating for a datasheet with several power classes', () => {
    const text = `Pmax 435W 440W 445W 450W 455W
      Voc 39.8V 40.0V 40.2V 40.4V 40.6V
      Vmp 33.11V 33.31V 33.51V 33.71V 33.91V
      Isc 13.93A 14.00A 14.07A 14.14A 14.21A
      Imp 13.14A 13.21A 13.28A 13.35A 13.42A`;

    expect(Object.values(readModuleValues(text)).filter(Boolean)).toEqual([]);
  });
});

function getRecordedLabels() {
  return labels
    .filter(({ kind }) => kind === 'panel')
    .map(({ ocrText, expectedSpecs: { pmax, voc, vmp, isc, imp } }) => ({
      text: ocrText,
      specs: { pmaxW: pmax, vocV: voc, vmpV: vmp, iscA: isc, impA: imp },
    }));
}

function generateLabels() {
  const modules = getAllEntries(getBundledIndex()).filter(({ kind }) => kind === 'module');
  const arbitrary = createModuleLabelArbitrary(modules, { intactWeight: 5 });
  return fc.sample(arbitrary, { seed: 1, numRuns: 3000, unbiased: true });
}

describe.each([
  ['recorded OCR output', getRecordedLabels],
  ['generated labels with row skew and character faults', generateLabels],
])('readModuleValues on %s', (description, getLabels) => {
  let ratings;
  let offeredRatings;

  beforeAll(() => {
    ratings = readRatings(getLabels());
    offeredRatings = ratings.filter(({ value }) => value !== null);
  });

  it('offers no wrong value', () => {
    expect(offeredRatings.filter(({ value, expected }) => value !== expected)).toEqual([]);
  });

  it('reads at least half of the values', () => {
    expect(offeredRatings.length / ratings.length).toBeGreaterThanOrEqual(0.5);
  });
});
