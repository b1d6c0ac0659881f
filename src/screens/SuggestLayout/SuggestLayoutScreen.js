import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { LiveResultScreen } from '../../components/calculator/LiveResultScreen';
import { useAction } from '../../components/hooks/useAction';
import { useDialogs } from '../../components/providers/DialogProvider';
import {
  useI18n,
  useRecord,
  useServices,
  useStores,
} from '../../components/providers/ServicesProvider';
import { FindingBanner } from '../../components/results/FindingBanner';
import { previewLayout } from '../../services/projects/editors/previewLayout';
import { removesMeasuredString } from '../../services/projects/projectEdits';
import { useLayoutForm } from './useLayoutForm';

/** Adds an inverter with a suggested layout or, with the param inverterId, replaces one. */
export function SuggestLayoutScreen({ navigation, route }) {
  const { projectId, inverterId } = route.params;
  const i18n = useI18n();
  const { t } = i18n;
  const { haptics } = useServices();
  const { updateRecord } = useStores().projects.getState();
  const { requestConfirmation } = useDialogs();
  const project = useRecord('projects', projectId);
  const { form, system } = useLayoutForm(project, inverterId);
  const { inputs, isValid } = form;
  const preview = useMemo(
    () => (isValid ? previewLayout({ system, inverterId }, inputs, i18n) : null),
    [system, inverterId, inputs, isValid, i18n],
  );
  const formFix = preview?.formFix;

  function confirmReplacement() {
    return (
      !removesMeasuredString(project, preview.system) ||
      requestConfirmation({
        title: t('projects.layout.replaceTitle'),
        message: t('projects.layout.replaceMessage'),
        confirmLabel: t('projects.layout.replaceConfirm'),
        isDestructive: true,
      })
    );
  }

  const [saveLayout, isSaving] = useAction(async () => {
    if (navigation.isFocused() && preview?.system && (await confirmReplacement())) {
      await updateRecord(projectId, { system: preview.system });
      haptics.playLightImpact();
      navigation.popTo('Project', { projectId });
    }
  }, 'common.errors.saveFailed');

  return (
    <LiveResultScreen
      title={t('projects.layout.title')}
      helpTopicId="projects"
      footer={
        <Button
          icon="check"
          label={t(inverterId ? 'projects.layout.replace' : 'projects.layout.use')}
          isDisabled={!preview?.system}
          isBusy={isSaving}
          onPress={saveLayout}
        />
      }
      form={form}
      view={preview?.view ?? null}
      resultDetails={
        formFix ? (
          <Button
            variant="secondary"
            label={formFix.label}
            onPress={() => form.actions.applyChanges(formFix.changes)}
          />
        ) : (
          preview?.findings.map((finding, index) => <FindingBanner key={index} finding={finding} />)
        )
      }
    />
  );
}
