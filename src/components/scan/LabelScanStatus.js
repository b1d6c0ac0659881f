import { Banner } from '../Banner';
import { ProgressCard } from '../ProgressCard';
import { useI18n } from '../providers/ServicesProvider';

/**
 * The progress, the failure or the permission message of scan. Renders nothing otherwise.
 *
 * @param {boolean} [props.isCompact] Omits the failure's advice, which would cover a camera preview.
 */
export function LabelScanStatus({ scan, isCompact = false }) {
  const { t } = useI18n();

  if (scan.isRecognizing) {
    return <ProgressCard title={t('scan.recognizing')} message={t('scan.recognizingMessage')} />;
  }
  if (scan.hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="text-recognition"
        title={t('scan.errors.noText')}
        message={isCompact ? null : t('scan.noTextMessage')}
      />
    );
  }
  if (scan.isCameraDenied) {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={t('scan.deniedTitle')}
        message={t('scan.deniedMessage')}
        action={{ label: t('scan.openSettings'), onPress: scan.openSettings }}
      />
    );
  }
  return null;
}
