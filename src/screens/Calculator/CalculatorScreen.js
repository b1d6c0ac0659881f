import { CalculatorLayout } from '../../components/calculator/CalculatorLayout';
import { useCalculatorForm } from '../../components/calculator/useCalculatorForm';
import { useUndoToast } from '../../components/hooks/useUndoToast';
import { useI18n } from '../../components/providers/ServicesProvider';
import { getCalculator } from '../../services/calculators/getCalculator';
import { getTool } from '../../services/calculators/tools';

export function CalculatorScreen({ route }) {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const calculator = getCalculator(route.params.toolId);
  const form = useCalculatorForm(calculator, route.params);

  function resetForm() {
    const previousInputs = form.inputs;
    form.resetToDefaults();
    showUndoToast(t('common.calculator.wasReset'), () => form.actions.resetInputs(previousInputs));
  }

  return (
    <CalculatorLayout
      calculator={calculator}
      form={form}
      title={t(getTool(calculator.id).nameKey)}
      headerAction={{ icon: 'restore', label: t('common.actions.reset'), onPress: resetForm }}
    />
  );
}
