import { EmptyState } from './EmptyState';
import { useI18n } from './providers/ServicesProvider';

/** The state of a list whose query matches nothing. action is `{ label, onPress }`. */
export function NoMatchState({ message, action }) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.saved.noMatchTitle')}
      message={message}
      action={{ variant: 'secondary', ...action }}
    />
  );
}
