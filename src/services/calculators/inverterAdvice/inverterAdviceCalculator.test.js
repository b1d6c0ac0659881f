import { createTestEntry } from '../../../../test/catalog/entries';
import { getI18n } from '../../i18n/getI18n';
import { inverterAdviceCalculator } from './inverterAdviceCalculator';

const { calculateResult, getDefaultValues, getResultRows } = inverterAdviceCalculator;

/** 5.16 kWp in Germany: the standard size is 4 kW, and the single-phase limit 4.6 kVA. */
function createInputs(specs) {
  return {
    ...getDefaultValues({ region: 'EU', countryCode: 'DE' }),
    inverter: createTestEntry({ kind: 'inverter', specs }),
    acPowerW: specs.acPowerW,
  };
}

describe('Inverter Advice with a chosen inverter', () => {
  it('reports a single-phase inverter above the limit', () => {
    const { findings } = calculateResult(createInputs({ acPowerW: 6000, phaseCount: 1 }));

    expect(findings).toMatchObject([{ code: 'aboveSinglePhaseLimit' }]);
  });

  it('does not apply the single-phase limit to a three-phase inverter', () => {
    expect(calculateResult(createInputs({ acPowerW: 6000, phaseCount: 3 })).findings).toEqual([]);
  });

  it("has the chosen inverter's DC/AC ratio as its primary row", () => {
    const inputs = createInputs({ acPowerW: 3000 });

    const [firstRow] = getResultRows(inputs, calculateResult(inputs), getI18n('en'));

    expect(firstRow).toMatchObject({ role: 'primary', value: '1.72' });
  });
});
