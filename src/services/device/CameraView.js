import { CameraView as NativeCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The back camera. ref.takePicture() may be called only after onReady. */
export function CameraView({ ref, style, isTorchOn, onReady, onError }) {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri } = await nativeRef.current.takePictureAsync();
      return { uri };
    },
  }));

  return (
    <NativeCameraView
      ref={nativeRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
