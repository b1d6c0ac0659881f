import { useRef, useState } from 'react';
import { getErrorMessage } from '../../services/errors/getErrorMessage';
import { useI18n } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';
import { useStableCallback } from './useStableCallback';

/**
 * Wraps an async user action. A call while it runs is ignored; a failure shows a Retry toast.
 *
 * @param {Function} action Retry calls its latest version with the same arguments.
 * @param {string} [errorKey] Translation key shown for an error that is not an AppError.
 * @returns {[runAction: Function, isRunning: boolean]}
 */
export function useAction(action, errorKey) {
  const i18n = useI18n();
  const showToast = useToast();
  const callAction = useStableCallback(action);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await callAction(...actionArguments);
    } catch (error) {
      showToast(getErrorMessage(error, i18n, errorKey), {
        label: i18n.t('common.actions.retry'),
        onPress: () => runAction(...actionArguments),
      });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [useStableCallback(runAction), isRunning];
}
