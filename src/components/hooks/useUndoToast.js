import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useI18n } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';

/**
 * Returns showUndoToast(message, onUndo). The toast closes when the screen loses focus, because
 * the next screen would not show the undone change.
 */
export function useUndoToast() {
  const { t } = useI18n();
  const showToast = useToast();
  const dismissToastRef = useRef(null);
  useFocusEffect(useCallback(() => () => dismissToastRef.current?.(), []));

  return function showUndoToast(message, onUndo) {
    dismissToastRef.current = showToast(message, {
      label: t('common.actions.undo'),
      onPress: onUndo,
    });
  };
}
