import { INVERTER_LABEL_TEXT, MODULE_LABEL_TEXT } from '../../../test/equipment/labelTexts';
import { applyEdits, createDraft } from './entryDraft';

const DATE = new Date('2026-05-04T10:00:00Z');
const CATALOG_MODULE = {
  id: 'module:Example Solar:EX-445',
  kind: 'module',
  manufacturer: 'Example Solar',
  model: 'EX-445',
  aliases: ['EX-445 Black'],
  specs: { pmaxW: 445, vocV: 49.1, iscA: 11.53, lengthMm: 1762 },
};
const IMPORTED_MODULE = { ...CATALOG_MODULE, source: { type: 'pvsyst', title: 'module.PAN' } };

describe('createDraft', () => {
  it('takes the kind, model and values from a label', () => {
    expect(createDraft({ kind: null, labelText: MODULE_LABEL_TEXT })).toMatchObject({
      draft: { kind: 'module', model: 'EX-445N', specs: { vocV: 40.2 }, source: { type: 'label' } },
      labelValueCount: 7,
    });
  });

  it('starts with suggestedKind when no kind is set', () => {
    expect(createDraft({ kind: null, suggestedKind: 'inverter' }).draft.kind).toBe('inverter');
  });

  it('gives a copy its own id', () => {
    expect(createDraft({ copyOf: CATALOG_MODULE }).draft.id).not.toBe(CATALOG_MODULE.id);
  });

  it('completes a copy with the values of a label', () => {
    const copyOf = {
      kind: 'inverter',
      model: 'EP-5K',
      specs: { acPowerW: 5000, maxDcVoltageV: null },
    };

    const { draft } = createDraft({ copyOf, labelText: INVERTER_LABEL_TEXT });

    expect(draft.specs).toMatchObject({ acPowerW: 5000, maxDcVoltageV: 600 });
  });

  it('keeps the ratings of an inverter whose label states another MPPT range', () => {
    const specs = { maxDcVoltageV: 600, mpptMinV: 125, maxPvPowerW: 7500 };
    const copyOf = { kind: 'inverter', model: 'EP-5K', specs };

    const { draft } = createDraft({ copyOf, labelText: INVERTER_LABEL_TEXT });

    expect(draft.specs.maxPvPowerW).toBe(7500);
  });

  it('clears the unread ratings of a copy that the label contradicts', () => {
    const labelText = MODULE_LABEL_TEXT.replace('14.07 A', '');

    const { draft } = createDraft({ copyOf: CATALOG_MODULE, labelText });

    expect(draft.specs).toMatchObject({ vocV: 40.2, iscA: null, lengthMm: 1762 });
  });
});

describe('applyEdits', () => {
  const { draft } = createDraft({ imported: IMPORTED_MODULE });

  it('trims and collapses the spaces in names', () => {
    expect(applyEdits(draft, { ...draft, model: ' EX  450 ' }, DATE).model).toBe('EX 450');
  });

  it('drops the aliases when the model changes', () => {
    expect(applyEdits(draft, { ...draft, model: 'EX-450' }, DATE).aliases).toEqual([]);
  });

  it('keeps the file as the source when a value is added', () => {
    const specs = { ...draft.specs, maxSeriesFuseA: 20 };

    expect(applyEdits(draft, { ...draft, specs }, DATE).source).toEqual({
      ...IMPORTED_MODULE.source,
      date: DATE.toISOString(),
    });
  });

  it("makes the user the source when a file's value is changed", () => {
    const specs = { ...draft.specs, vocV: 49.3 };

    expect(applyEdits(draft, { ...draft, specs }, DATE).source.type).toBe('user');
  });
});
