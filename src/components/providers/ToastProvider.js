import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useLayout } from '../hooks/useLayout';
import { Text } from '../Text';
import { CENTERED_COLUMN_STYLE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 12000;
const FOOTER_CLEARANCE = 76;
const MIN_MESSAGE_WIDTH = 140;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const { fontScale } = useLayout();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, action) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => ({ message, action, key: (previous?.key ?? 0) + 1 }));
    return () => setToast((current) => (current?.action === action ? null : current));
  }, []);

  function dismissToast() {
    setToast((current) => (current === toast ? null : current));
  }

  function runToastAction() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={dismissToast}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <View style={styles.content}>
            <Text
              variant="note"
              color="onResultCard"
              style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
            >
              {toast.message}
            </Text>
            {toast.action ? (
              <Touchable onPress={runToastAction} style={styles.action}>
                <Text variant="label" color="primary">
                  {toast.action.label}
                </Text>
              </Touchable>
            ) : null}
          </View>
        </Snackbar>
      ) : null}
    </ToastContext>
  );
}

/**
 * Returns showToast(message, action), where the optional action is `{ label, onPress }`.
 * showToast returns a function that dismisses the toast with that action.
 */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  // Snackbar adds the bottom inset itself.
  wrapper: { ...CENTERED_COLUMN_STYLE, bottom: FOOTER_CLEARANCE },
  snackbar: { borderRadius: RADIUS.field, marginHorizontal: SPACING.lg },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // With flexShrink, Yoga would ignore flexBasis and never wrap the action.
  message: { flexGrow: 1, maxWidth: '100%' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    marginVertical: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
