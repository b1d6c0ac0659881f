import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useCameraPermission } from './useCameraPermission';
import { useLabelRecognition } from './useLabelRecognition';

/**
 * Provides Scan and From photos to a screen, which renders LabelScanStatus with the returned
 * object. The permission is requested before the camera opens, so that a denial leaves the user on
 * the screen with the typed search.
 *
 * @param {(result: { text: string, imageUri: string }) => void} onResult
 */
export function useLabelScan(onResult, { shouldScanOnMount = false } = {}) {
  const requestSelection = useSelectionRequest();
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const recognition = useLabelRecognition(onResult);

  const [scanLabel] = useAction(async () => {
    if (recognition.isBusy) {
      return;
    }
    Keyboard.dismiss();
    recognition.clearFailure();
    if (await requestPermission()) {
      requestSelection('Scan', {}, onResult);
    }
  }, 'scan.errors.cameraFailed');

  useEffect(() => {
    if (shouldScanOnMount) {
      scanLabel();
    }
  }, [shouldScanOnMount, scanLabel]);

  return {
    scanLabel,
    pickLabelPhoto: recognition.pickPhoto,
    clearFailure: recognition.clearFailure,
    openSettings,
    isCameraDenied: permission === 'denied',
    isRecognizing: recognition.pendingImageUri !== null,
    hasFailed: recognition.hasFailed,
  };
}
