import { FormulaCard } from '../../components/calculator/FormulaCard';
import { NextToolList } from '../../components/calculator/NextToolList';
import { useI18n, useSettings } from '../../components/providers/ServicesProvider';
import { getCalculator } from '../../services/calculators/getCalculator';
import { getInitialInputs } from '../../services/calculators/getInitialInputs';
import { evaluateForm } from '../../services/forms/evaluateForm';

/** Cable & breaker selects a cable of its own, so its formulas are not those of the check. */
const TOOL_ID_WITHOUT_FORMULAS = 'cableBreaker';

/** The formulas of the calculator behind a check, and a link that opens it with the same values. */
export function CheckCalculation({ tool }) {
  const i18n = useI18n();
  const settings = useSettings();
  const calculator = getCalculator(tool.toolId);
  const inputs = getInitialInputs(calculator, { settings, drafts: {}, handedInputs: tool.inputs });
  const hasFormulas =
    tool.toolId !== TOOL_ID_WITHOUT_FORMULAS && evaluateForm(calculator, { inputs }, i18n).isValid;
  return (
    <>
      {hasFormulas ? (
        <FormulaCard
          steps={calculator.getFormulaSteps(inputs, calculator.calculateResult(inputs), i18n)}
        />
      ) : null}
      <NextToolList
        nextTools={[{ ...tool, description: i18n.t('projects.detail.toolDescription') }]}
      />
    </>
  );
}
