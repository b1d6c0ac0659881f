import { Banner } from '../Banner';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ProgressCard } from '../ProgressCard';
import { useI18n } from '../providers/ServicesProvider';

function getStatusTitle({ isRecognizing, hasFailed, isCameraDenied }, t) {
  if (isRecognizing) {
    return t('scan.recognizing');
  }
  if (hasFailed) {
    return t('scan.errors.noText');
  }
  return isCameraDenied ? t('scan.deniedTitle') : null;
}

/** The progress, the failure or the permission message of scan. Renders nothing otherwise. */
export function LabelScanStatus({ scan }) {
  const { t } = useI18n();
  const title = getStatusTitle(scan, t);
  useAnnouncement(title);

  if (scan.isRecognizing) {
    return <ProgressCard title={title} message={t('scan.recognizingMessage')} />;
  }
  if (scan.hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="text-recognition"
        title={title}
        message={t('scan.noTextMessage')}
      />
    );
  }
  if (scan.isCameraDenied) {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={title}
        message={t('scan.deniedMessage')}
        action={{ label: t('scan.openSettings'), onPress: scan.openSettings }}
      />
    );
  }
  return null;
}
