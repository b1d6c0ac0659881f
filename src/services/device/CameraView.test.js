import { render, screen } from '@testing-library/react-native';
import { CameraView as NativeCameraView } from 'expo-camera';
import { createRef } from 'react';
import { CameraView } from './CameraView';

function renderNativeProps(props) {
  render(<CameraView {...props} />);
  return screen.UNSAFE_getByType(NativeCameraView).props;
}

describe('CameraView', () => {
  it('switches the torch of the back camera', () => {
    expect(renderNativeProps({ isTorchOn: true })).toMatchObject({
      facing: 'back',
      enableTorch: true,
    });
  });

  it('calls onReady when the camera is ready', () => {
    const onReady = jest.fn();

    renderNativeProps({ onReady }).onCameraReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('reports a mount error as an Error', () => {
    const onError = jest.fn();

    renderNativeProps({ onError }).onMountError({ message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });

  it('returns the URI of a picture', async () => {
    const picture = { uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 };
    jest.spyOn(NativeCameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
    const ref = createRef();
    render(<CameraView ref={ref} />);

    expect(await ref.current.takePicture()).toEqual({ uri: picture.uri });
  });
});
