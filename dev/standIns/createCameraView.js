import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/**
 * Returns a stand-in for CameraView that shows previewSource.
 *
 * @param {() => Promise<string | Uint8Array>} options.readPhoto Content of a captured photo.
 */
export function createCameraView({
  faults,
  disk,
  previewSource = null,
  readPhoto = async () => 'photo',
}) {
  return function CameraView({ ref, style, isTorchOn, onReady, onError }) {
    const reportMount = useEffectEvent(() => {
      if (faults.shouldFail('cameraMountFails')) {
        onError?.(new Error('Injected fault: cameraMountFails'));
      } else {
        onReady?.();
      }
    });
    useEffect(() => reportMount(), []);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        faults.throwIfFailing('cameraCaptureFails', 'diskFull');
        return { uri: disk.writeCacheFile(await readPhoto(), 'jpg') };
      },
    }));

    return (
      <View testID="camera-view" style={[styles.camera, isTorchOn && styles.torch, style]}>
        {previewSource ? (
          <Image source={previewSource} resizeMode="contain" style={styles.preview} />
        ) : null}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#3B3F44' },
  torch: { backgroundColor: '#7A7D80' },
  preview: { width: '86%', height: '86%' },
});
