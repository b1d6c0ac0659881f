import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../theme/metrics';

const SETTLE_DELAY_MS = 500;

/**
 * Adopts a new height of its children only after input has paused and the keyboard has closed, so
 * that the fields below do not move under the user's finger. The children are always current.
 *
 * @param {*} props.activityKey A change of this value restarts the delay.
 */
export function SettlingView({ activityKey, children }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [contentHeight, setContentHeight] = useState(null);
  const [height, setHeight] = useState(null);

  useEffect(() => {
    if (isKeyboardVisible || contentHeight === height) {
      return undefined;
    }
    const timer = setTimeout(() => setHeight(contentHeight), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activityKey, contentHeight, height, isKeyboardVisible]);

  function recordContentHeight({ nativeEvent: { layout } }) {
    // A screen that is covered by another reports a height of 0.
    if (layout.height > 0) {
      setContentHeight(layout.height);
      setHeight((currentHeight) => currentHeight ?? layout.height);
    }
  }

  return (
    <View style={[styles.container, height !== null && { height }]}>
      <View
        onLayout={recordContentHeight}
        style={[styles.content, height !== null && styles.detachedContent]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { gap: SPACING.md },
  detachedContent: { position: 'absolute', top: 0, left: 0, right: 0 },
});
