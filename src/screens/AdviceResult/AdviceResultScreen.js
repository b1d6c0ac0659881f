import { CalculatorLayout } from '../../components/calculator/CalculatorLayout';
import { useCalculatorForm } from '../../components/calculator/useCalculatorForm';
import { useI18n } from '../../components/providers/ServicesProvider';
import { pvAdviceCalculator } from '../../services/calculators/pvAdvice/pvAdviceCalculator';

export function AdviceResultScreen({ navigation, route }) {
  const { t } = useI18n();
  const form = useCalculatorForm(pvAdviceCalculator, route.params);
  return (
    <CalculatorLayout
      calculator={pvAdviceCalculator}
      form={form}
      title={t('advice.result.title')}
      headerAction={{
        icon: 'home-outline',
        label: t('common.actions.home'),
        onPress: () => navigation.popTo('Home'),
      }}
      hasChartsFirst
    />
  );
}
