import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useAction } from '../../components/hooks/useAction';
import { useLayout } from '../../components/hooks/useLayout';
import { useSelectionResponse } from '../../components/providers/SelectionProvider';
import { useI18n, useServices } from '../../components/providers/ServicesProvider';
import { LabelPhoto } from '../../components/scan/LabelPhoto';
import { LabelScanStatus } from '../../components/scan/LabelScanStatus';
import { useCameraPermission } from '../../components/scan/useCameraPermission';
import { useLabelRecognition } from '../../components/scan/useLabelRecognition';
import { ScreenFrame } from '../../components/Screen';
import { CENTERED_COLUMN_STYLE, SPACING } from '../../components/theme/metrics';
import { DARK_THEME } from '../../components/theme/themes';
import { ThemeContext } from '../../components/theme/useTheme';
import { CameraControls } from './CameraControls';
import { FrameGuide } from './FrameGuide';

const MAX_FONT_SCALE_FOR_ADVICE = 1.3;

/** Photographs a label and returns `{ text, imageUri }`. It is dark in both color schemes. */
export function ScanScreen({ navigation }) {
  const { t } = useI18n();
  const { CameraView } = useServices();
  const { fontScale } = useLayout();
  const isFocused = useIsFocused();
  const submitSelection = useSelectionResponse();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const [startCamera] = useAction(requestPermission, 'scan.errors.cameraFailed');
  const recognition = useLabelRecognition((result) => {
    // The user can go back while the recognizer runs.
    if (navigation.isFocused()) {
      submitSelection(result);
    }
  });

  useEffect(() => {
    startCamera();
  }, [startCamera]);

  const { pendingImageUri, hasFailed, isBusy } = recognition;
  const isRecognizing = pendingImageUri !== null;
  const isCameraDenied = permission === 'denied';
  const isCameraShown = permission === 'granted' && cameraState !== 'failed';
  const controls = (
    <CameraControls
      isCameraReady={cameraState === 'ready'}
      isBusy={isBusy}
      isTorchOn={isTorchOn}
      onPickPhoto={recognition.pickPhoto}
      onTakePhoto={() => recognition.recognizePhoto(() => cameraRef.current?.takePicture())}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused ? <StatusBar style="light" /> : null}
      <ScreenFrame title={t('common.home.scan')} footer={controls}>
        {isCameraShown ? (
          <>
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
            <FrameGuide />
          </>
        ) : null}
        {cameraState === 'failed' ? (
          <ScrollView contentContainerStyle={styles.failure}>
            <EmptyState
              icon="camera-off-outline"
              title={t('scan.errors.cameraFailed')}
              message={t('scan.cameraFailedMessage')}
              action={{
                label: t('common.actions.retry'),
                onPress: () => setCameraState('starting'),
              }}
            />
          </ScrollView>
        ) : null}
        {isRecognizing ? (
          <LabelPhoto imageUri={pendingImageUri} resizeMode="contain" style={styles.photo} />
        ) : null}
        <View style={styles.status}>
          <LabelScanStatus
            scan={{ isRecognizing, hasFailed, isCameraDenied, openSettings }}
            isCompact={fontScale > MAX_FONT_SCALE_FOR_ADVICE}
          />
        </View>
      </ScreenFrame>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  photo: { position: 'absolute', inset: 0, borderRadius: 0 },
  status: { ...CENTERED_COLUMN_STYLE, position: 'absolute', bottom: 0, padding: SPACING.lg },
});
