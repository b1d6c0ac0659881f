import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useShareReport } from '../hooks/useShareReport';
import { useStableCallback } from '../hooks/useStableCallback';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useI18n, useRecord } from '../providers/ServicesProvider';

const FooterButtons = memo(function FooterButtons({ isDisabled, isSharing, onShare, onSave }) {
  const { t } = useI18n();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('common.actions.pdf')}
        isDisabled={isDisabled}
        isBusy={isSharing}
        onPress={onShare}
      />
      <Button
        icon="bookmark-outline"
        label={t('common.actions.save')}
        isDisabled={isDisabled}
        onPress={onSave}
      />
    </ButtonRow>
  );
});

/**
 * PDF and Save of a tool's screen. The route param calculationId names the saved record.
 *
 * @param {?object} props.result null disables both buttons.
 * @param {(calculation: { inputs, result, name, projectName }, i18n) => object} props.buildReport
 */
export function CalculationFooter({ toolId, inputs, result, buildReport }) {
  const navigation = useNavigation();
  const requestSelection = useSelectionRequest();
  const record = useRecord('calculations', useRoute().params?.calculationId);
  const project = useRecord('projects', record?.projectId);

  const [shareReport, isSharing] = useShareReport(({ i18n }) =>
    buildReport({ inputs, result, name: record?.name, projectName: project?.name }, i18n),
  );

  const openSaveScreen = useStableCallback(() => {
    const params = {
      calculation: { tool: toolId, inputs, outputs: result },
      calculationId: record?.id,
    };
    requestSelection('SaveCalculation', params, (calculationId) =>
      navigation.setParams({ calculationId }),
    );
  });

  return (
    <FooterButtons
      isDisabled={!result}
      isSharing={isSharing}
      onShare={shareReport}
      onSave={openSaveScreen}
    />
  );
}
