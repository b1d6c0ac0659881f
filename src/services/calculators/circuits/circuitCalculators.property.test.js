import * as fc from 'fast-check';
import { COUNTRY_CODES } from '../../calculations/countries';
import { evaluateForm } from '../../forms/evaluateForm';
import { formatInputText, getFieldChanges, isNumericField } from '../../forms/fieldValues';
import { applyInputChanges, applyTypedText, createFormState } from '../../forms/formState';
import { getI18n } from '../../i18n/getI18n';
import { LANGUAGES } from '../../i18n/languages';
import { buildCalculationReport } from '../../reports/buildCalculationReport';
import { describeResult } from '../describeResult';
import { getCalculator } from '../getCalculator';

const RUN_OPTIONS = { seed: 50549, numRuns: 200 };
const TOOL_IDS = ['voltageDrop', 'voltageRise', 'cableBreaker', 'powerCurrent', 'busbar'];
const TYPED_TEXTS = [
  '',
  '0',
  '0,5',
  '0.9',
  '3',
  '12',
  '21',
  '48',
  '65',
  '81',
  '150',
  '249',
  '252',
  '254',
  '440',
  '999',
  '5000',
  '90000',
];

const settingsArbitrary = fc.record({
  region: fc.constantFrom('EU', 'US'),
  countryCode: fc.constantFrom(null, ...COUNTRY_CODES),
  defaultConductor: fc.constantFrom('Cu', 'Al'),
  language: fc.constantFrom(...LANGUAGES),
});
const editsArbitrary = fc.array(fc.record({ fieldIndex: fc.nat(), valueIndex: fc.nat() }), {
  maxLength: 30,
  size: 'max',
});

function selectItem(items, index) {
  return items[index % items.length];
}

function applyEdit(state, fields, { fieldIndex, valueIndex }) {
  const field = selectItem(
    fields.filter(({ type }) => type !== 'picker'),
    fieldIndex,
  );
  if (field.alternative && valueIndex % 4 === 0) {
    return applyInputChanges(state, fields, field.alternative.changes);
  }
  if (isNumericField(field)) {
    return applyTypedText(state, field, selectItem(TYPED_TEXTS, valueIndex));
  }
  const option = field.options ? selectItem(field.options, valueIndex) : { value: !field.value };
  return applyInputChanges(state, fields, option.changes ?? getFieldChanges(field, option.value));
}

/** Generates valid inputs by editing the default form; an edit that invalidates it is undone. */
function generateValidForms(calculator) {
  return fc.tuple(settingsArbitrary, editsArbitrary).map(([settings, edits]) => {
    const i18n = getI18n(settings.language);
    let state = createFormState(calculator.getDefaultValues(settings));
    for (const edit of edits) {
      const nextState = applyEdit(state, evaluateForm(calculator, state, i18n).fields, edit);
      state = evaluateForm(calculator, nextState, i18n).isValid ? nextState : state;
    }
    return { inputs: state.inputs, language: settings.language };
  });
}

beforeEach(() => {
  // A missing translation or placeholder is reported through console.error.
  jest.spyOn(console, 'error').mockImplementation((message) => {
    throw new Error(message);
  });
});

describe.each(TOOL_IDS)('the %s calculator', (toolId) => {
  const calculator = getCalculator(toolId);
  const forms = fc.sample(generateValidForms(calculator), RUN_OPTIONS);

  it('opens without a warning or failure under any settings', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        const { status } = calculator.calculateResult(calculator.getDefaultValues(settings));

        expect(['ok', null]).toContain(status);
      }),
      RUN_OPTIONS,
    );
  });

  it('prints no missing or infinite value', () => {
    for (const { inputs, language } of forms) {
      const result = calculator.calculateResult(inputs);

      const { body } = buildCalculationReport(calculator, { inputs, result }, getI18n(language));

      expect(JSON.stringify(body.flat().filter(Boolean))).not.toMatch(
        /NaN|Infinity|∞|undefined|\bnull\b/,
      );
    }
  });

  it('returns a result that survives storage as JSON', () => {
    for (const { inputs } of forms) {
      const result = calculator.calculateResult(inputs);

      expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
    }
  });

  it('offers only fixes that leave a valid form without their finding', () => {
    for (const { inputs, language } of forms) {
      const i18n = getI18n(language);
      const { findings } = describeResult(
        calculator,
        inputs,
        calculator.calculateResult(inputs),
        i18n,
      );

      const unresolvedFindings = findings.filter(({ code, fix }) => {
        const fixedInputs = { ...inputs, ...fix };
        const isResolved =
          evaluateForm(calculator, { inputs: fixedInputs }, i18n).isValid &&
          calculator
            .calculateResult(fixedInputs)
            .findings.every((finding) => finding.code !== code);
        return fix && !isResolved;
      });

      expect(unresolvedFindings).toEqual([]);
    }
  });
});

describe.each(['voltageDrop', 'voltageRise', 'cableBreaker'])('the units of %s', (toolId) => {
  const calculator = getCalculator(toolId);
  const i18n = getI18n('en');

  function switchStandard(state) {
    const { fields } = evaluateForm(calculator, state, i18n);
    const field = fields.find(({ id }) => id === 'standard');
    return applyInputChanges(
      state,
      fields,
      getFieldChanges(field, field.value === 'iec' ? 'nec' : 'iec'),
    );
  }

  function readForm(state) {
    const numericFields = evaluateForm(calculator, state, i18n).fields.filter(isNumericField);
    return {
      texts: numericFields.map((field) => formatInputText(field, i18n)),
      result: calculator.calculateResult(state.inputs),
    };
  }

  it('can be switched and switched back without any change', () => {
    fc.assert(
      fc.property(generateValidForms(calculator), ({ inputs }) => {
        const state = createFormState(inputs);

        expect(readForm(switchStandard(switchStandard(state)))).toEqual(readForm(state));
      }),
      RUN_OPTIONS,
    );
  });
});
