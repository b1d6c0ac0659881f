import { useState } from 'react';
import { recognizeImageText } from '../../services/ocr/recognizeImageText';
import { discardFile } from '../../services/storage/storedFiles';
import { useAction } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStableCallback } from '../hooks/useStableCallback';
import { useI18n, useServices } from '../providers/ServicesProvider';

/**
 * Recognizes one photo at a time and calls onResult({ text, imageUri }).
 * recognizePhoto(getPhoto) takes an async function that returns `{ uri }`, or null if cancelled.
 */
export function useLabelRecognition(onResult) {
  const { t } = useI18n();
  const services = useServices();
  const reportResult = useStableCallback(onResult);
  const [pendingImageUri, setPendingImageUri] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? t('scan.errors.noText') : null);

  const [recognizePhoto, isBusy] = useAction(async (getPhoto) => {
    const photo = await getPhoto();
    if (!photo) {
      return;
    }
    setHasFailed(false);
    setPendingImageUri(photo.uri);
    const text = await recognizeImageText(services, photo.uri).catch(() => null);
    setPendingImageUri(null);
    if (text === null) {
      setHasFailed(true);
      await discardFile(services.files, photo.uri);
      return;
    }
    services.haptics.playLightImpact();
    reportResult({ text, imageUri: photo.uri });
  }, 'scan.errors.photoFailed');

  return {
    recognizePhoto,
    pickPhoto: () => recognizePhoto(services.pickers.pickImage),
    clearFailure: () => setHasFailed(false),
    pendingImageUri,
    hasFailed,
    isBusy,
  };
}
