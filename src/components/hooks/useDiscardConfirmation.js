import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../providers/DialogProvider';
import { useI18n } from '../providers/ServicesProvider';

/**
 * Asks before the user leaves a screen with unsaved input.
 * Returns allowLeaving(), to call after a successful save and before navigating.
 */
export function useDiscardConfirmation(hasUnsavedInput) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
