import { useFocusEffect } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TipBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCalculatorForm } from '../../components/calculator/useCalculatorForm';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useLayout } from '../../components/hooks/useLayout';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { ADVICE_STEPS } from '../../services/calculators/pvAdvice/adviceSteps';
import { AnswerField } from './AnswerField';
import { PresetList } from './PresetList';
import { StepProgress } from './StepProgress';

/** A form field with its message and the action, if any, that resolves its error. */
function StandardField({ field, actions }) {
  const actionFields =
    field.error && field.errorAction
      ? [{ id: 'errorAction', type: 'button', ...field.errorAction }]
      : [];
  return <FieldGroup fields={[field, ...actionFields]} actions={actions} />;
}

function getFieldComponent(field) {
  if (field.isMainAnswer) {
    return AnswerField;
  }
  return field.type === 'presets' ? PresetList : StandardField;
}

/** One question of Quick PV Advice. Each step is a route, so Android's back button goes back one. */
export function AdviceStepScreen({ route }) {
  const { t } = useI18n();
  const { contentWidth } = useLayout();
  const openRoute = useOpenRoute();
  const { stepIndex } = route.params;
  const step = ADVICE_STEPS[stepIndex];
  const stepCount = ADVICE_STEPS.length;
  const isLastStep = stepIndex === stepCount - 1;
  const form = useCalculatorForm(step, {});
  const hasOpenedNextStepRef = useRef(false);
  // Later steps change the shared draft while this screen stays mounted below them. After Help or
  // the location picker the form is kept instead, because invalid answers are not in the draft.
  useFocusEffect(
    useStableCallback(() => {
      if (hasOpenedNextStepRef.current) {
        hasOpenedNextStepRef.current = false;
        form.reloadDraft();
      }
    }),
  );
  useAnnouncement(form.fields.find((field) => field.error)?.error);

  function openNextRoute() {
    hasOpenedNextStepRef.current = true;
    if (isLastStep) {
      openRoute('AdviceResult', { inputs: form.inputs });
    } else {
      openRoute('AdviceStep', { stepIndex: stepIndex + 1 });
    }
  }

  return (
    <Screen
      title={t('common.tools.pvAdvice')}
      helpTopicId="pvAdvice"
      pinned={<StepProgress stepIndex={stepIndex} stepCount={stepCount} />}
      footer={
        <Button
          label={isLastStep ? t('advice.steps.showAdvice') : t('common.actions.next')}
          trailingIcon="arrow-right"
          isDisabled={!form.isValid}
          onPress={openNextRoute}
        />
      }
    >
      <View style={styles.heading}>
        <Text variant="note" color="textSecondary">
          {t('advice.steps.progress', { stepNumber: stepIndex + 1, stepCount })}
        </Text>
        <Text role="heading" variant="question" availableWidth={contentWidth}>
          {t(step.getQuestionKey(form.inputs))}
        </Text>
      </View>
      <View style={styles.fields}>
        {form.fields.map((field) => {
          const Field = getFieldComponent(field);
          return <Field key={field.id} field={field} actions={form.actions} />;
        })}
      </View>
      <TipBanner message={t(step.getTipKey(form.inputs))} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginTop: SPACING.sm },
  fields: { gap: SPACING.md },
});
