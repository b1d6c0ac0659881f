import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressCard } from '../../components/ProgressCard';
import { useI18n } from '../../components/providers/ServicesProvider';

/** The progress of a useEquipmentImport, or the reason why it rejected a file. */
export function ImportStatus({ fileImport }) {
  const { t } = useI18n();
  const { isImporting, fileName, progress, rejectionMessage } = fileImport;

  if (isImporting) {
    return (
      <ProgressCard title={t('equipment.import.running')} message={fileName} progress={progress}>
        <Button
          variant="secondary"
          isCompact
          label={t('common.actions.cancel')}
          onPress={fileImport.cancelImport}
        />
      </ProgressCard>
    );
  }
  return rejectionMessage ? (
    <Banner
      tone="fail"
      icon="file-alert-outline"
      title={t('equipment.import.rejected', { name: fileName })}
      message={rejectionMessage}
    />
  ) : null;
}
