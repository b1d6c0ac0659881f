import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useI18n } from '../providers/ServicesProvider';

/** @param {object} props.scan The result of useLabelScan. */
export function LabelScanButtons({ scan }) {
  const { t } = useI18n();
  return (
    <ButtonRow>
      <Button
        icon="line-scan"
        label={t('scan.scan')}
        isDisabled={scan.isRecognizing}
        onPress={scan.scanLabel}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('scan.fromPhotos')}
        isDisabled={scan.isRecognizing}
        onPress={scan.pickLabelPhoto}
      />
    </ButtonRow>
  );
}
