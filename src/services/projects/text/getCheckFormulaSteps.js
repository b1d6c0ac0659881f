import { rateCable } from '../../calculations/cableRating';
import { SOLAR_INSULATION } from '../../calculations/iecRating';
import { getAmpacityStep } from '../../calculators/circuits/sizingFormulaSteps';
import { getCalculator } from '../../calculators/getCalculator';
import { getInitialInputs } from '../../calculators/getInitialInputs';
import { evaluateForm } from '../../forms/evaluateForm';
import { getCheckTool } from '../getCheckTool';

function getCalculatorSteps({ toolId, inputs: handedInputs }, settings, i18n) {
  const calculator = getCalculator(toolId);
  const inputs = getInitialInputs(calculator, { settings, drafts: {}, handedInputs });
  return evaluateForm(calculator, { inputs }, i18n).isValid
    ? calculator.getFormulaSteps(inputs, calculator.calculateResult(inputs), i18n)
    : [];
}

/** Returns the formulas behind a check, as its calculator shows them; empty if it has none. */
export function getCheckFormulaSteps(check, { system, settings }, i18n) {
  const { code, status, values } = check;
  if (status === null) {
    return [];
  }
  if (code === 'dcAmpacity') {
    return [
      getAmpacityStep(
        { standard: system.standard, insulation: SOLAR_INSULATION },
        values.rating,
        i18n,
      ),
    ];
  }
  if (code === 'acAmpacity' || code === 'cableProtection') {
    return [getAmpacityStep(values.cable, rateCable(values.cable), i18n)];
  }
  const tool = getCheckTool(check, system);
  // Cable & breaker selects a cable of its own, so its other formulas are not those of the check.
  return tool === null || tool.toolId === 'cableBreaker'
    ? []
    : getCalculatorSteps(tool, settings, i18n);
}
