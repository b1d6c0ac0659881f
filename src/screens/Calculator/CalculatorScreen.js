import { CalculatorLayout } from '../../components/calculator/CalculatorLayout';
import { useCalculatorForm } from '../../components/calculator/useCalculatorForm';
import { useI18n } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { getCalculator } from '../../services/calculators/getCalculator';
import { getTool } from '../../services/calculators/tools';

export function CalculatorScreen({ route }) {
  const { t } = useI18n();
  const showToast = useToast();
  const calculator = getCalculator(route.params.toolId);
  const form = useCalculatorForm(calculator, route.params);

  function resetForm() {
    const previousInputs = form.inputs;
    form.resetToDefaults();
    showToast(t('common.calculator.wasReset'), {
      label: t('common.actions.undo'),
      onPress: () => form.actions.resetInputs(previousInputs),
    });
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
