import { getI18n } from '../i18n/getI18n';
import { getLengthUnit } from '../i18n/units';
import { evaluateForm } from './evaluateForm';
import { formatInputText } from './fieldValues';
import { applyInputChanges, applyTypedText, commitTypedText, createFormState } from './formState';

const i18n = getI18n('en');
const lengthField = { id: 'lengthM', type: 'number', label: 'Length', unit: 'm', max: 1000 };

function evaluateTypedText(field, text) {
  const state = applyTypedText(createFormState({}), field, text);
  return evaluateForm({ getFields: () => [field] }, state, i18n).fields[0];
}

describe('evaluateForm', () => {
  it.each([
    ['', {}, 'Enter a value'],
    ['12abc', {}, 'Enter only a number'],
    ['12abc', { isOptional: true }, 'Enter only a number'],
    ['0', {}, 'Must be more than 0'],
    ['-1', { min: 0 }, 'At least 0\u00a0m'],
    ['1001', {}, 'At most 1,000\u00a0m'],
    ['2,5', { isInteger: true }, 'Enter a whole number'],
    ['4000', { unit: getLengthUnit('nec') }, 'At most 3,280.83\u00a0ft'],
  ])('rejects %j in a field with %j', (text, overrides, expectedError) => {
    expect(evaluateTypedText({ ...lengthField, ...overrides }, text).error).toBe(expectedError);
  });

  it('accepts an empty optional field', () => {
    expect(evaluateTypedText({ ...lengthField, isOptional: true }, ' ').error).toBeNull();
  });

  it('reports the errors of validateInputs', () => {
    const definition = {
      getFields: () => [lengthField],
      validateInputs: () => ({ lengthM: 'Too short' }),
    };

    const form = evaluateForm(definition, createFormState({ lengthM: 1 }), i18n);

    expect(form).toMatchObject({ isValid: false, fields: [{ error: 'Too short' }] });
  });
});

describe('applyTypedText', () => {
  it('converts the typed value to metric', () => {
    expect(
      evaluateTypedText({ ...lengthField, unit: getLengthUnit('nec') }, '100').value,
    ).toBeCloseTo(30.48);
  });

  it.each(['0,28', '-0,28'])('reads %j as negative in a field with a fixed sign', (text) => {
    expect(evaluateTypedText({ ...lengthField, sign: 'negative' }, text).value).toBe(-0.28);
  });

  it('keeps intermediate text as typed', () => {
    expect(evaluateTypedText(lengthField, '-0.0').typedText).toBe('-0.0');
  });
});

describe('commitTypedText', () => {
  it('keeps text that cannot be parsed', () => {
    const state = applyTypedText(createFormState({}), lengthField, '1,2,3');

    expect(commitTypedText(state, lengthField).typedTexts).toEqual({ lengthM: '1,2,3' });
  });
});

describe('applyInputChanges', () => {
  it('drops parsed text, so that a unit change converts the value', () => {
    const state = applyTypedText(createFormState({}), lengthField, '30');

    const nextState = applyInputChanges(state, [evaluateTypedText(lengthField, '30')], {
      standard: 'nec',
    });

    expect(nextState).toEqual({ inputs: { lengthM: 30, standard: 'nec' }, typedTexts: {} });
  });
});

describe('formatInputText', () => {
  it('uses the decimal separator of the language and no grouping', () => {
    expect(formatInputText({ value: 4000.5 }, getI18n('de'))).toBe('4000,5');
  });
});
