import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DOUBLE_TAP_ZOOM, FIT_ZOOM, transformImage } from '../../services/documents/zoom';

const ANIMATION = { duration: 180 };
const TAP_TOLERANCE_DP = 24;

/**
 * Returns the pinch, drag and double-tap gesture of an image, which runs on the UI thread, and the
 * style that applies it.
 *
 * @param {object} layout See transformImage.
 */
export function useImageZoom(layout) {
  const transform = useSharedValue({ zoom: FIT_ZOOM, x: 0, y: 0 });
  const [zoom, setZoom] = useState(FIT_ZOOM);

  function changeZoom(targetZoom, focus) {
    const current = transform.get();
    const target = transformImage(current, { scale: targetZoom / current.zoom, focus }, layout);
    transform.set(withTiming(target, ANIMATION));
    setZoom(targetZoom);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const step = { scale: scaleChange, focus: { x: focalX, y: focalY } };
      transform.set(transformImage(transform.get(), step, layout));
    })
    .onEnd(() => scheduleOnRN(setZoom, transform.get().zoom));
  const drag = Gesture.Pan()
    .enabled(zoom > FIT_ZOOM)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(transformImage(transform.get(), { shift: { x: changeX, y: changeY } }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE_DP)
    .runOnJS(true)
    .onStart(({ x, y }) => changeZoom(zoom > FIT_ZOOM ? FIT_ZOOM : DOUBLE_TAP_ZOOM, { x, y }));

  const imageStyle = useAnimatedStyle(() => {
    const { zoom: scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), imageStyle, zoom, changeZoom };
}
