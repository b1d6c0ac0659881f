import { createTestEntry } from '../../../../test/catalog/entries';
import { evaluateForm } from '../../forms/evaluateForm';
import { getFieldChanges } from '../../forms/fieldValues';
import { getI18n } from '../../i18n/getI18n';
import { describeResult } from '../describeResult';
import { getCalculator } from '../getCalculator';
import { getDefaultsKey, getInitialInputs } from '../getInitialInputs';

const i18n = getI18n('en');

/** Evaluates a tool's default inputs in region EU with changes applied. */
function openForm(toolId, changes) {
  const calculator = getCalculator(toolId);
  const inputs = { ...calculator.getDefaultValues({ region: 'EU' }), ...changes };
  const { fields } = evaluateForm(calculator, { inputs }, i18n);
  const getField = (fieldId) => fields.find((field) => field.id === fieldId);
  return {
    getField,
    setValue: (fieldId, value) => ({ ...inputs, ...getFieldChanges(getField(fieldId), value) }),
    getView: () => describeResult(calculator, inputs, calculator.calculateResult(inputs), i18n),
  };
}

function createInverter(specs) {
  return createTestEntry({ kind: 'inverter', specs });
}

describe('the system field', () => {
  it('replaces a default voltage and limit', () => {
    expect(openForm('voltageDrop').setValue('system', 'ac1')).toMatchObject({
      voltageV: 230,
      limitPercent: 3,
    });
  });

  it('keeps a typed voltage and limit', () => {
    const typedValues = { voltageV: 24, limitPercent: 2.5 };

    expect(openForm('voltageDrop', typedValues).setValue('system', 'ac1')).toMatchObject(
      typedValues,
    );
  });

  it('labels a three-phase voltage as line-to-line', () => {
    expect(openForm('voltageDrop', { system: 'ac3' }).getField('voltageV').label).toBe(
      'Line-to-line voltage',
    );
  });

  it("lists the country's supplies first", () => {
    const { options } = openForm('voltageRise', { countryCode: 'BR' }).getField('supply');

    expect(options.slice(0, 2).map((option) => option.changes.voltageV)).toEqual([220, 127]);
  });
});

describe('the load field', () => {
  it('switches from current to the same power', () => {
    expect(openForm('voltageDrop').getField('currentA').alternative.changes).toMatchObject({
      loadInput: 'power',
      powerW: 4000,
    });
  });

  it.each(['voltageDrop', 'voltageRise', 'powerCurrent', 'busbar'])(
    'of %s refuses a power above 1,000 A',
    (toolId) => {
      const form = openForm(toolId, { loadInput: 'power', powerW: 500000 });

      expect(form.getField('powerW').error).toMatch(/more than 1,000.A/);
    },
  );

  it('refuses an inverter power typed in kW', () => {
    expect(openForm('voltageRise', { powerW: 5 }).getField('powerW').error).toMatch(/^Enter watts/);
  });
});

describe('the size cards', () => {
  it('keep 4 mm² between 12 and 10 AWG under NEC units', () => {
    const { options } = openForm('voltageDrop', { standard: 'nec' }).getField('sizeCards');

    expect(options.slice(1, 4).map((option) => option.label)).toEqual(['12', '4 mm²', '10']);
  });

  it('fail a size within the limit that still trips the inverter', () => {
    const { options } = openForm('voltageRise', { gridVoltageV: 252 }).getField('sizeCards');

    expect(options.slice(2, 4).map((option) => option.caption.status)).toEqual(['fail', 'ok']);
  });
});

describe('the voltage drop result', () => {
  it('gives no maximum length for an overloaded cable', () => {
    const { statRows } = openForm('voltageDrop', { currentA: 100 }).getView();

    expect(statRows[2]).toMatchObject({ label: 'Max. length', value: '–' });
  });

  it('does not display a value above the limit as equal to it', () => {
    // The drop is 1.00125%.
    expect(openForm('voltageDrop', { lengthM: 45 }).getView()).toMatchObject({
      primaryRow: { value: '1.01' },
      statusLabel: 'Just over limit',
    });
  });
});

describe('the findings', () => {
  it.each([
    ['voltageDrop', { currentA: 100 }, ['overloaded']],
    ['voltageRise', { lengthM: 40, gridVoltageV: 249 }, ['inverterTrips']],
    ['voltageRise', { lengthM: 40, gridVoltageV: 254 }, ['inverterTrips', 'overLimit']],
    ['busbar', { mainBreakerA: 225 }, ['mainExceedsBusbar']],
  ])('of %s with %j offer one fix per input', (toolId, changes, expectedCodes) => {
    const { findings } = openForm(toolId, changes).getView();

    expect(findings.map((finding) => finding.code)).toEqual(expectedCodes);
  });

  it('link to Cable & breaker if no size carries the current', () => {
    const { findings } = openForm('voltageDrop', { currentA: 400 }).getView();

    expect(findings[0].link).toMatchObject({ toolId: 'cableBreaker', inputs: { currentA: 400 } });
  });
});

describe('a hand-over', () => {
  it.each([
    ['cableBreaker', { breakerRule: 'none' }],
    ['busbar', { busbarA: 125, mainBreakerA: 100 }],
  ])('to %s keeps the last %j', (toolId, keptInputs) => {
    const calculator = getCalculator(toolId);
    const settings = { region: 'EU' };
    const inputs = { ...calculator.getDefaultValues(settings), ...keptInputs };
    const drafts = { [toolId]: { defaultsKey: getDefaultsKey(settings), inputs } };

    expect(
      getInitialInputs(calculator, { settings, drafts, handedInputs: { currentA: 20 } }),
    ).toMatchObject(keptInputs);
  });
});

describe('the inverter field', () => {
  it('sets the phases, voltage and maximum current', () => {
    const inverter = createInverter({ phaseCount: 3, acPowerW: 10000, maxAcCurrentA: 16.9 });

    expect(openForm('voltageRise').setValue('inverter', inverter)).toMatchObject({
      system: 'ac3',
      voltageV: 400,
      loadInput: 'current',
      currentA: 16.9,
    });
  });

  it('sets the power if the current is unknown', () => {
    const inputs = openForm('voltageRise', { loadInput: 'current' }).setValue(
      'inverter',
      createInverter({ acPowerW: 5000 }),
    );

    expect(inputs).toMatchObject({ loadInput: 'power', powerW: 5000 });
  });

  it('asks for an unknown maximum current', () => {
    const form = openForm('voltageRise', { inverter: createInverter({ acPowerW: 5000 }) });

    expect(form.getField('powerW').hint).toMatch(/max\. current/);
  });

  it('asks to check an unknown number of phases', () => {
    const form = openForm('voltageRise', { inverter: createInverter({ acPowerW: 5000 }) });

    expect(form.getField('system').hint).toMatch(/number of phases/);
  });

  describe('with microinverters', () => {
    const branch = {
      inverter: createInverter({ inverterType: 'micro', phaseCount: 1, maxAcCurrentA: 1.5 }),
      loadInput: 'current',
      currentA: 1.5,
      inverterCount: 12,
    };

    it('multiplies the current by their number', () => {
      expect(openForm('voltageRise', branch).getView().nextTools[0].inputs.currentA).toBe(18);
    });

    it.each(['voltageRise', 'busbar'])('labels the current in %s as that of one', (toolId) => {
      expect(openForm(toolId, branch).getField('currentA').label).toBe('Current, each');
    });

    it('offers the number that fits a busbar', () => {
      const { findings } = openForm('busbar', {
        ...branch,
        busbarA: 100,
        mainBreakerA: 100,
      }).getView();

      expect(findings[0].fix).toEqual({ inverterCount: 10 });
    });
  });
});

describe('the measured grid voltage', () => {
  it('is refused if it does not belong to the supply', () => {
    expect(openForm('voltageRise', { gridVoltageV: 410 }).getField('gridVoltageV').error).toMatch(
      /184.V to 299.V/,
    );
  });

  it('sets the basis of the displayed voltages', () => {
    const { statRows } = openForm('voltageRise', {
      system: 'ac3',
      voltageV: 400,
      gridVoltageV: 250,
    }).getView();

    expect(statRows[2]).toMatchObject({
      label: 'Max. grid L–N',
      value: expect.stringMatching(/^252\.7/),
    });
  });

  it('tightens the limit for Cable & breaker to the margin before a trip', () => {
    const { nextTools } = openForm('voltageRise', { lengthM: 30, gridVoltageV: 252 }).getView();

    expect(nextTools[0].inputs.limitPercent).toBe(0.43);
  });
});

describe('the grouping of Cable & breaker', () => {
  it('carries circuits over to the NEC conductor count', () => {
    expect(
      openForm('cableBreaker', { circuitCount: 3, standard: 'nec' }).getField('conductorCount')
        .value,
    ).toBe(6);
  });

  it('carries conductors over to the IEC circuit count', () => {
    expect(
      openForm('cableBreaker', { standard: 'nec' }).setValue('conductorCount', 7).circuitCount,
    ).toBe(4);
  });
});

describe('the country of Cable & breaker', () => {
  it("shows Spain's 125% in the ampacity step", () => {
    const { formulaSteps } = openForm('cableBreaker', { countryCode: 'ES' }).getView();

    expect(formulaSteps[1].substitution).toMatch(/23.A ≥ 1\.25 × 16.A$/);
  });

  it('can be cleared, which removes its rules', () => {
    const belgianForm = openForm('cableBreaker', {
      countryCode: 'BE',
      currentA: 20,
      lengthM: 5,
      installationMethod: 'C',
    });

    const clearedForm = openForm('cableBreaker', belgianForm.setValue('countryCode', null));

    expect([belgianForm, clearedForm].map((form) => form.getView().primaryRow.value)).toEqual([
      '4',
      '2.5',
    ]);
  });
});

describe('Power / current', () => {
  it('turns the result into an input when another quantity is calculated', () => {
    expect(openForm('powerCurrent').setValue('derivedQuantity', 'powerW').currentA).toBe(16);
  });

  it('refuses a derived voltage above 1,500 V', () => {
    const form = openForm('powerCurrent', { derivedQuantity: 'voltageV', currentA: 1 });

    expect(form.getField('powerW').error).toMatch(/more than 1,500.V/);
  });
});
