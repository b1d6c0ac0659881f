import { convertPower } from '../../calculations/power';

export const QUANTITIES = {
  currentA: { unit: 'A', labelKey: 'circuits.fields.current.label' },
  powerW: { unit: 'W', labelKey: 'circuits.fields.power.label' },
  voltageV: { unit: 'V', labelKey: 'circuits.fields.voltage.label' },
};
const SYMBOLS = { powerW: 'P', voltageV: 'U', currentA: 'I', powerFactor: 'cos φ' };

/** Writes P = k × U × I × cos φ solved for derivedQuantity; getOperand gives each operand's text. */
function writeExpression(system, derivedQuantity, getOperand) {
  const factors = [
    ...(system === 'ac3' ? ['√3'] : []),
    ...['voltageV', 'currentA'].filter((quantity) => quantity !== derivedQuantity).map(getOperand),
    ...(system === 'dc' ? [] : [getOperand('powerFactor')]),
  ];
  const product = factors.join(' × ');
  if (derivedQuantity === 'powerW') {
    return product;
  }
  return `${getOperand('powerW')} / ${factors.length > 1 ? `(${product})` : product}`;
}

/** @param {object} circuit system, powerFactor, powerW, voltageV and currentA. */
export function getPowerFormulaStep(circuit, derivedQuantity, { t, formatNumber, formatQuantity }) {
  const { unit, labelKey } = QUANTITIES[derivedQuantity];
  const writeEquation = (getOperand) =>
    `${SYMBOLS[derivedQuantity]} = ${writeExpression(circuit.system, derivedQuantity, getOperand)}`;
  const equation = writeEquation((name) => formatNumber(circuit[name], { decimals: 3 }));
  return {
    label: t(labelKey),
    formula: writeEquation((name) => SYMBOLS[name]),
    substitution: `${equation} = ${formatQuantity(circuit[derivedQuantity], unit)}`,
  };
}

/** Returns the step from the entered power to its current, or no step if a current was entered. */
export function getLoadFormulaSteps({ loadInput, system, voltageV, powerW, powerFactor }, i18n) {
  if (loadInput !== 'power') {
    return [];
  }
  const load = { system, voltageV, powerW, powerFactor };
  return [getPowerFormulaStep({ ...load, ...convertPower(load) }, 'currentA', i18n)];
}
