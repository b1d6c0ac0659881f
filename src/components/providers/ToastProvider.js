import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../Text';
import { CENTERED_COLUMN_STYLE, RADIUS, SPACING } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 12000;
const FOOTER_CLEARANCE = 76;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, action) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => ({ message, action, key: (previous?.key ?? 0) + 1 }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={toast.action ? { ...toast.action, labelStyle: TEXT_STYLES.label } : undefined}
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <Text variant="note" color="onResultCard">
            {toast.message}
          </Text>
        </Snackbar>
      ) : null}
    </ToastContext>
  );
}

/** Returns showToast(message, action), where the optional action is `{ label, onPress }`. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  // Snackbar adds the bottom inset itself.
  wrapper: { ...CENTERED_COLUMN_STYLE, bottom: FOOTER_CLEARANCE },
  snackbar: { borderRadius: RADIUS.field, marginHorizontal: SPACING.lg },
});
