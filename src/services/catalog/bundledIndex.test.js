import { getBundledEntry } from '../../../test/catalog/entries';
import { getBundledIndex } from './bundledIndex';
import { getAllEntries } from './catalogIndex';

const entries = getAllEntries(getBundledIndex());

describe('bundled catalog', () => {
  it.each([
    ['module', 21000],
    ['inverter', 2100],
    ['optimizer', 75],
  ])('has more %s entries than %i', (kind, minCount) => {
    expect(entries.filter((entry) => entry.kind === kind).length).toBeGreaterThan(minCount);
  });

  it('has unique ids', () => {
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
  });

  it('has no legal form in a manufacturer or at the start of a model', () => {
    const names = entries.map(
      ({ manufacturer, model }) => `${manufacturer} ${model.split(' ')[0]}`,
    );

    expect(names.filter((name) => / (co|inc|ltd|llc|gmbh)\b(?!-)/i.test(name))).toEqual([]);
  });

  it('takes only the AC power from the CEC inverter list', () => {
    const knownSpecKeys = entries
      .filter(({ kind, source }) => kind === 'inverter' && source.type === 'cec')
      .flatMap(({ specs }) => Object.keys(specs).filter((key) => specs[key] !== null));

    expect([...new Set(knownSpecKeys)]).toEqual(['acPowerW']);
  });

  it('takes the limits of a datasheet inverter as ratings', () => {
    expect(getBundledEntry('SUN-5K-SG04LP3').specs).toMatchObject({
      inverterType: 'hybrid',
      phaseCount: 3,
      maxDcVoltageV: 800,
      mpptMinV: 200,
      mpptMaxV: 650,
    });
  });

  it('treats an empty datasheet cell as unknown', () => {
    expect(getBundledEntry('SUN-5K-SG04LP3').specs.maxIscPerMpptA).toBeNull();
  });

  it('gives an optimizer its ratings and dated source', () => {
    expect(getBundledEntry('P370')).toMatchObject({
      specs: { maxInputW: 370, maxInputVoltageV: 60 },
      source: { type: 'document', date: '2020-06' },
      docRef: null,
    });
  });
});
