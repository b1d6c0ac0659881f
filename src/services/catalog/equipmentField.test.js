import { createTestEntry } from '../../../test/catalog/entries';
import { getI18n } from '../i18n/getI18n';
import { createEquipmentField } from './equipmentField';

const entry = createTestEntry();
const getEntryInputs = ({ iscA, maxSeriesFuseA }) => ({ iscA, maxSeriesFuseA });

function createField(inputs) {
  return createEquipmentField({ kind: 'module', inputs, getEntryInputs }, getI18n('en'));
}

describe('createEquipmentField', () => {
  it('clears an input that the chosen entry lacks', () => {
    const field = createField({ module: null, iscA: 9, maxSeriesFuseA: 25 });

    expect(field.getChanges(entry)).toEqual({ module: entry, iscA: 14.2, maxSeriesFuseA: null });
  });

  it('keeps the inputs when the entry is removed', () => {
    const field = createField({ module: entry, iscA: 14.2, maxSeriesFuseA: 25 });

    expect(field.getChanges(null)).toEqual({ module: null });
  });

  it('asks for a value that is still missing', () => {
    const field = createField({ module: entry, iscA: 14.2, maxSeriesFuseA: null });

    expect(field.subtitle).toContain('Some values are unknown');
  });

  it('shows only the summary once the missing value is entered', () => {
    const field = createField({ module: entry, iscA: 14.2, maxSeriesFuseA: 25 });

    expect(field.subtitle).toBe('Nova Cell · 440\u00a0W');
  });

  it('marks the entry in the report when a listed value was changed', () => {
    const field = createField({ module: entry, iscA: 12, maxSeriesFuseA: 25 });

    expect(field.valueText).toBe('Nova Cell NC-440-54N (values changed)');
  });
});
