import { getI18n } from '../i18n/getI18n';
import { LANGUAGES } from '../i18n/languages';
import { describeCompatibility } from './describeCompatibility';
import { getOptimizer, listOptimizers } from './optimizerTables';
import { getCompatibility } from './replacements';

const moduleInputs = {
  pmaxW: 450,
  vocV: 49.5,
  iscA: 11.5,
  vocCoefficientPercentPerC: -0.28,
  minTempC: -20,
};

function describeModel(model, inputs = null) {
  return describeCompatibility(getCompatibility(getOptimizer(model), inputs), getI18n('en'));
}

describe('describeCompatibility', () => {
  it.each(LANGUAGES)('resolves every key and value for every model in %s', (language) => {
    const descriptions = listOptimizers().map((optimizer) =>
      describeCompatibility(getCompatibility(optimizer, moduleInputs), getI18n(language)),
    );

    expect(JSON.stringify(descriptions)).not.toMatch(/undefined|NaN|%\{|"optimizer\.\w/);
  });

  it('merges the firmware versions into one dated condition', () => {
    const [{ conditions }] = describeModel('P370').replacements;

    expect(conditions.filter(({ code }) => code === 'minFirmware')).toMatchObject([
      { detail: 'LCD ≥ 3.2537 · SetApp ≥ 4.8 (Dec 2021)' },
    ]);
  });

  it('gives both values of a stricter limit', () => {
    const [{ conditions }] = describeModel('P400').replacements;

    expect(conditions.find(({ code }) => code === 'tighterInputLimit').detail).toMatch(
      /^Max. input voltage: 60.V instead of 80.V$/,
    );
  });

  it('says that the source of a stated pair was revised', () => {
    expect(describeModel('P850').replacements[0].evidence).toMatch(/since revised. Confirm/);
  });

  it('never shows a module value above a rating as equal to it', () => {
    // 53.3 V × 1.126 is 60.016 V.
    const [{ moduleCheck }] = describeModel('P370', { ...moduleInputs, vocV: 53.3 }).replacements;

    expect(moduleCheck.rows[1]).toMatchObject({ value: '60.1', status: 'fail' });
  });

  it('warns that a TS4-L caps the module voltage', () => {
    expect(describeModel('TS4-L').optimizer.notes).toEqual([
      expect.stringContaining('above the inverter’s limit'),
    ]);
  });
});
